// What the parts of a driver's background work tell each other.
import { createAction } from '@reduxjs/toolkit';

/** Send whatever is waiting, without regard to earlier failures. */
export const sendingRequested = createAction('driver/sendingRequested');

/** Enough time has passed for the points gathered so far to go as one batch. */
export const pointsDue = createAction('driver/pointsDue');

/** Half a minute of a shift has passed, in the background too. */
export const shiftTicked = createAction('driver/shiftTicked');
