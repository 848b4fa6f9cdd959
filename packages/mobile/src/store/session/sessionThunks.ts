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
import { loadLocale } from '../locale/loadLocale';
import { memberLocale } from '../locale/localeSlice';
import { serverNow } from '../serverNow';
import type { AppThunk } from '../types';
import { accountReceived, serverChosen, signedIn } from './sessionSlice';
import { codeRequested, signOutQueued, signOutSent } from './signInSlice';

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

export const requestCode =
  (email: string): AppThunk =>
  async (dispatch, getState, { http }) => {
    const answer = await http.call(authApi.requestCode, { body: { email } });
    const askedAtMs = serverNow(getState());
    dispatch(codeRequested({ ...answer, email, askedAtMs }));
  };

export const signIn =
  (credentials: Credentials): AppThunk =>
  async (dispatch, _, { device, http }) => {
    const account = await http.call(authApi.signIn, { body: credentials });
    // Their first screen is then already in their own language.
    await loadLocale(memberLocale(account, device), device);
    dispatch(signedIn(account));
  };

export const refreshAccount =
  (): AppThunk =>
  async (dispatch, getState, { http }) => {
    const { session } = getState();
    if (!session.token) return;
    const account = await http.call(accountApi.get, {});
    const latest = getState().session;
    if (latest === session) dispatch(accountReceived(account));
    // What changed the session meanwhile may be newer than this answer, yet not the whole account.
    else if (latest.token === session.token) await dispatch(refreshAccount());
  };

/** Offline, the token is forgotten at once, and the session is ended by its id when the server can be reached. */
export const signOut =
  (): AppThunk<void> =>
  (dispatch, getState, { http }) => {
    const { serverUrl, account } = getState().session;
    const ending = { serverUrl, sessionId: account?.sessionId ?? '' };
    dispatch(signOutQueued(ending));
    http.call(authApi.signOut, {}).then(
      () => dispatch(signOutSent(ending)),
      () => undefined
    );
    dispatch(sessionEnded({ byServer: false }));
  };

export const sendSignOuts =
  (): AppThunk =>
  async (dispatch, getState, { device }) => {
    await Promise.allSettled(
      getState().signIn.unsentSignOuts.map(async ending => {
        const { serverUrl, sessionId } = ending;
        await asStranger(device, serverUrl).call(authApi.endSession, {
          body: { sessionId },
        });
        dispatch(signOutSent(ending));
      })
    );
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
    await loadLocale(memberLocale(next, device), device);
    await onBeforeSignOut();
    dispatch(signOut());
    dispatch(signedIn(next));
    return true;
  };
