// Who is signed in, and to which server.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Account, Organisation } from '@vanward/shared';
import { changesReceived, sessionEnded } from '../events';
import { snapshot } from '../snapshot';

export interface SessionState {
  /** A browser's own origin, or the address that a phone was given. */
  serverUrl: string | null;
  token: string | null;
  account: Account | null;
  /** The server ended the last session, which Sign-in explains. */
  expired: boolean;
}

const initialState: SessionState = {
  serverUrl: null,
  token: null,
  account: null,
  expired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    // A token is never carried to another server.
    serverChosen: (_, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      serverUrl: payload,
    }),
    signedIn(
      state,
      {
        payload: { token, ...account },
      }: PayloadAction<Account & { token: string }>
    ) {
      return { serverUrl: state.serverUrl, token, account, expired: false };
    },
    accountReceived(state, { payload }: PayloadAction<Account>) {
      if (state.token)
        state.account = copyWithStructuralSharing(
          snapshot(state).account,
          payload
        );
    },
    /** The answer to a slow save may arrive in someone else's session. */
    organisationReceived(
      { account },
      { payload }: PayloadAction<Organisation>
    ) {
      if (account?.organisation?.id === payload.id)
        account.organisation = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, ({ serverUrl }, { payload }) => ({
        ...initialState,
        serverUrl,
        expired: payload.byServer,
      }))
      .addCase(changesReceived, (state, { payload }) => {
        const { account } = snapshot(state);
        if (!account) return;
        state.account = copyWithStructuralSharing(account, {
          ...account,
          member:
            payload.members.find(({ id }) => id === account.member?.id) ??
            account.member,
          organisation: payload.organisation ?? account.organisation,
        });
      }),
  selectors: {
    selectAccount: state => state.account,
    selectMember: state => state.account?.member ?? null,
    selectOrganisation: state => state.account?.organisation ?? null,
    selectServerUrl: state => state.serverUrl,
    selectSessionExpired: state => state.expired,
  },
});

export const { serverChosen, signedIn, accountReceived, organisationReceived } =
  sessionSlice.actions;
export const {
  selectAccount,
  selectMember,
  selectOrganisation,
  selectServerUrl,
  selectSessionExpired,
} = sessionSlice.selectors;
