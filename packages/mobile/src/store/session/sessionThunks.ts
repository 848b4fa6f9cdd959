// Signing in and out, and keeping the account current.
import { accountApi, authApi, type Credentials } from '@vanward/shared';
import { sessionEnded } from '../events';
import type { AppThunk } from '../types';
import { accountReceived, signedIn } from './sessionSlice';

export const signIn =
  (credentials: Credentials): AppThunk =>
  async (dispatch, _, { http }) => {
    dispatch(signedIn(await http.call(authApi.signIn, { body: credentials })));
  };

export const refreshAccount =
  (): AppThunk =>
  async (dispatch, getState, { http }) => {
    const { token } = getState().session;
    if (!token) return;
    const account = await http.call(accountApi.get, {});
    if (token === getState().session.token) dispatch(accountReceived(account));
  };

/** Works offline too: the token is forgotten whether or not the server hears. */
export const signOut =
  (): AppThunk<void> =>
  (dispatch, _, { http }) => {
    http.call(authApi.signOut, {}).catch(() => undefined);
    dispatch(sessionEnded({ byServer: false }));
  };
