// Signing in and out, and keeping the account current.
import {
  accountApi,
  authApi,
  systemApi,
  type Credentials,
} from '@vanward/shared';
import { createHttp } from '../../services/http';
import { sessionEnded } from '../events';
import type { AppThunk } from '../types';
import { accountReceived, serverChosen, signedIn } from './sessionSlice';

/** Adopts an address only if a Vanward server answers there. */
export const connectTo =
  (serverUrl: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { device }) => {
    const http = createHttp({
      files: device.files,
      readSession: () => ({ serverUrl, token: null }),
    });
    const health = await http.call(systemApi.health, {}).catch(() => null);
    if (health?.product !== 'vanward') return false;
    dispatch(serverChosen(serverUrl));
    return true;
  };

export const signIn =
  (credentials: Credentials): AppThunk =>
  async (dispatch, _, { http }) => {
    dispatch(signedIn(await http.call(authApi.signIn, { body: credentials })));
  };

export const refreshAccount =
  (): AppThunk =>
  async (dispatch, getState, { http }) => {
    const { session } = getState();
    if (!session.token) return;
    const account = await http.call(accountApi.get, {});
    // Whatever changed the session meanwhile is newer than this answer.
    if (session === getState().session) dispatch(accountReceived(account));
  };

/** Works offline too: the token is forgotten whether or not the server hears. */
export const signOut =
  (): AppThunk<void> =>
  (dispatch, _, { http }) => {
    http.call(authApi.signOut, {}).catch(() => undefined);
    dispatch(sessionEnded({ byServer: false }));
  };
