// The types of the store, for slices, thunks and listeners.
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Device } from '../device/types';
import type { Http } from '../services/http';
import type { ConnectionState } from './connectionSlice';
import type { InHandState } from './driver/inHandSlice';
import type { LiveState } from './live/liveSlice';
import type { LocaleState } from './locale/localeSlice';
import type { SliceRegistry } from './persistence/sliceRegistry';
import type { PreferencesState } from './preferencesSlice';
import type { SessionState } from './session/sessionSlice';
import type { SignInState } from './session/signInSlice';

/** A slice that is added later declares itself here, by module augmentation. */
export interface RootState {
  session: SessionState;
  signIn: SignInState;
  preferences: PreferencesState;
  connection: ConnectionState;
  live: LiveState;
  locale: LocaleState;
  inHand: InHandState;
}

/** What thunks and listeners are handed. */
export interface StoreParts {
  device: Device;
  http: Http;
  slices: SliceRegistry;
  listen: TypedStartListening<RootState, AppDispatch, StoreParts>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreParts, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreParts,
  UnknownAction
>;
