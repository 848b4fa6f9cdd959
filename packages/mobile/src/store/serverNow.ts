// The time by the server's clock, in milliseconds.
import { selectClockOffset } from './connectionSlice';
import type { RootState } from './types';

export const serverNow = (state: RootState) =>
  Date.now() + selectClockOffset(state);
