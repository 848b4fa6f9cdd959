// Signing in and out, and keeping the account current.
import {
  accountApi,
  authApi,
  systemApi,
  type Credentials,
} from '@vanward/shared';
import type { Device } from '../../device/types';
import { createHttp } from '../../services/http';
import { sessionEnded } from '../events';
import type { AppThunk } from '../types';
import { accountReceived, serverChosen, signedIn } from './sessionSlice';

/** Sends no token, so that a refusal cannot end the session. */
const asStranger = ({ files }: Device, serverUrl: string | null) =>
  createHttp({ files, readSession: () => ({ serverUrl, token: null }) });

/** Adopts an address only if a Vanward server answers there. */
export const connectTo =
  (serverUrl: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { device }) => {
    const http = asStranger(device, serverUrl);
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

/** Signs out only once the link has proved good. False if it was the same person's. */
export const switchByLink =
  (
    link: string,
    onBeforeSignOut: () => Promise<void>
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { device }) => {
    const { serverUrl, account } = getState().session;
    const next = await asStranger(device, serverUrl).call(authApi.signIn, {
      body: { link },
    });
    if (next.email === account?.email) return false;
    await onBeforeSignOut();
    dispatch(signOut());
    dispatch(signedIn(next));
    return true;
  };
