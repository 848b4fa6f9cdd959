// Ties the store to the world while the app runs: the network, the foreground and the session.
import { AppState } from 'react-native';
import {
  connectionLost,
  foregroundChanged,
  selectForeground,
  selectOffline,
} from './connectionSlice';
import { pruneFileCache } from './fileCache';
import { liveSlice } from './live/liveSlice';
import { reloadRequested, startPolling } from './live/polling';
import { sendLeftoverWork } from './outbox/sendLeftoverWork';
import { queryCache } from './queryCache';
import { selectMember, sessionSlice } from './session/sessionSlice';
import { refreshAccount, sendSignOuts } from './session/sessionThunks';
import type { AppThunk } from './types';

const RESEND_SIGN_OUTS_MS = 30_000;

export const startLifecycle =
  (): AppThunk<() => void> =>
  (dispatch, getState, { device, listen, slices }) => {
    const noteForeground = () =>
      dispatch(foregroundChanged(AppState.currentState !== 'background'));
    noteForeground();
    const appState = AppState.addEventListener('change', noteForeground);
    // Work that cannot be read now stays on disk for the next launch.
    const sendLeftovers = () =>
      dispatch(sendLeftoverWork()).catch(() => undefined);
    // Offline, the stored account serves.
    const readAccount = () => dispatch(refreshAccount()).catch(() => undefined);
    const resendSignOuts = () => void dispatch(sendSignOuts());
    const resending = setInterval(resendSignOuts, RESEND_SIGN_OUTS_MS);
    resendSignOuts();

    const stops = [
      () => appState.remove(),
      () => clearInterval(resending),
      dispatch(startPolling()),
      device.connectivity.subscribe(online => {
        if (online) resendSignOuts();
        else dispatch(connectionLost());
        if (selectOffline(getState())) dispatch(reloadRequested());
      }),
      listen({
        predicate: (_, state, before) =>
          selectOffline(before) && !selectOffline(state),
        effect: () => void dispatch(queryCache.internalActions.onOnline()),
      }),
      // The poll does not bring a language that they chose on another device.
      listen({
        predicate: (_, state, before) =>
          selectForeground(state) && !selectForeground(before),
        effect: readAccount,
      }),
      listen({
        predicate: (_, state, before) =>
          state.session.token !== before.session.token ||
          selectMember(state)?.id !== selectMember(before)?.id,
        async effect() {
          dispatch(queryCache.util.resetApiState());
          void dispatch(pruneFileCache());
          void sendLeftovers();
          slices.abandonUnreadable();
          await Promise.allSettled([sessionSlice, liveSlice].map(slices.saved));
        },
      }),
    ];
    void dispatch(pruneFileCache());
    void sendLeftovers();
    void readAccount();
    return () => stops.forEach(stop => stop());
  };
