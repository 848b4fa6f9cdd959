// What happens to the app as a whole. Any slice or listener may respond.
import { createAction } from '@reduxjs/toolkit';
import type { Changes } from '@vanward/shared';

export interface DateRange {
  from: string;
  to: string;
}

/** By signing out, or because the server no longer accepts the session. */
export const sessionEnded = createAction<{ byServer: boolean }>(
  'app/sessionEnded'
);

/** One answer of the poll. A driver's has no range. */
export const changesReceived = createAction<
  Changes & { range: DateRange | null }
>('app/changesReceived');

/** A screen failed to draw, with the error's message. */
export const screenFailed = createAction<string>('app/screenFailed');
