// A reducer's state as it was before the action, free of Immer's drafts.
import { isDraft, original, type Draft } from '@reduxjs/toolkit';

export const snapshot = <State>(state: Draft<State>) =>
  (isDraft(state) ? original(state) : state) as State;
