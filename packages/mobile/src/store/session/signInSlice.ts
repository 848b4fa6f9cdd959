// What a device must remember while nobody is signed in: the code that it waits for, and sign-outs yet to be sent.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { authApi, EndpointOutput } from '@vanward/shared';
import { serverChosen, signedIn } from './sessionSlice';

export type AwaitedCode = EndpointOutput<typeof authApi.requestCode> & {
  email: string;
  askedAtMs: number;
};

/** It holds no token, so whoever uses the device next cannot get back in with it. */
interface SignOut {
  serverUrl: string | null;
  sessionId: string;
}

export interface SignInState {
  awaitedCode: AwaitedCode | null;
  unsentSignOuts: SignOut[];
}

const initialState: SignInState = { awaitedCode: null, unsentSignOuts: [] };

const forgetCode = (state: SignInState) => ({ ...state, awaitedCode: null });

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    codeRequested(state, { payload }: PayloadAction<AwaitedCode>) {
      state.awaitedCode = payload;
    },
    signOutQueued(state, { payload }: PayloadAction<SignOut>) {
      state.unsentSignOuts.push(payload);
    },
    signOutSent(state, { payload }: PayloadAction<SignOut>) {
      state.unsentSignOuts = state.unsentSignOuts.filter(
        ({ sessionId }) => sessionId !== payload.sessionId
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, forgetCode).addCase(serverChosen, forgetCode),
  selectors: { selectAwaitedCode: state => state.awaitedCode },
});

export const { codeRequested, signOutQueued, signOutSent } =
  signInSlice.actions;
export const { selectAwaitedCode } = signInSlice.selectors;
