// Builds the store on a device, and restores what it kept there.
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  freeze,
  type Middleware,
} from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import type { Device } from '../device/types';
import { createHttp } from '../services/http';
import { connectionSlice } from './connectionSlice';
import { inHandSlice } from './driver/inHandSlice';
import { keepSessionWhileInHand } from './driver/keepSessionWhileInHand';
import { sessionEnded } from './events';
import { liveSlice } from './live/liveSlice';
import { followLocale } from './locale/followLocale';
import { localeSlice } from './locale/localeSlice';
import { LIVE_FORMAT, SESSION_FORMAT } from './persistence/migrations';
import { createSliceRegistry } from './persistence/sliceRegistry';
import { preferencesSlice } from './preferencesSlice';
import { queryCache } from './queryCache';
import { serverChosen, sessionSlice } from './session/sessionSlice';
import { signInSlice } from './session/signInSlice';
import type { AppDispatch, AppStore, RootState, StoreParts } from './types';

/** Immer would otherwise go through every stored task at the first action. */
const frozenOnRestore = createTransform(null, stored => freeze(stored));

export async function openStore(device: Device) {
  // The parts and the store need each other, so the parts are filled in second.
  const parts = {} as StoreParts;
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreParts
  >({ extra: parts });
  const reducer = combineSlices(queryCache, inHandSlice, localeSlice);
  const store = configureStore({
    reducer,
    middleware: defaults =>
      // Both checks walk the whole state on every action, which a busy day makes slow.
      defaults({
        thunk: { extraArgument: parts },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(
          keepSessionWhileInHand as Middleware,
          listeners.middleware as Middleware
        )
        .concat(queryCache.middleware),
  }) as unknown as AppStore;

  const slices = createSliceRegistry(store, reducer, device);
  const http = createHttp({
    files: device.files,
    readSession: () => store.getState().session,
    onUnauthorised: () => store.dispatch(sessionEnded({ byServer: true })),
  });
  Object.assign(parts, {
    device,
    http,
    slices,
    listen: listeners.startListening,
  } satisfies StoreParts);

  await Promise.all([
    slices.addPersisted(sessionSlice, {
      ...SESSION_FORMAT,
      secret: true,
      blacklist: ['expired'],
    }),
    slices.addPersisted(signInSlice, { version: 1 }),
    slices.addPersisted(preferencesSlice, { version: 1 }),
    slices.addPersisted(connectionSlice, {
      version: 1,
      whitelist: ['clockOffsetMs'],
    }),
    slices.addPersisted(liveSlice, {
      ...LIVE_FORMAT,
      blacklist: ['wantedRange'],
      transforms: [frozenOnRestore],
      throttle: 100,
      cache: true,
    }),
  ]);
  if (
    device.serverUrl &&
    device.serverUrl !== store.getState().session.serverUrl
  ) {
    store.dispatch(serverChosen(device.serverUrl));
  }
  await store.dispatch(followLocale());
  return store;
}
