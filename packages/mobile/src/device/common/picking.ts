// What the phone's and the browser's pickers share: results, wording and photo size.
import type { PickedFile, PickResult } from '../types';

/** Enough to read a parcel's label, at a few hundred kilobytes. */
export const PHOTO_MAX_PIXELS = 2000;
export const PHOTO_QUALITY = 0.8;

export const CANCELLED: PickResult = { status: 'cancelled' };

export const UNREADABLE: PickResult = {
  status: 'failed',
  message: 'That file could not be opened. Choose another.',
};

export const picked = ([first, ...rest]: PickedFile[]): PickResult =>
  first ? { status: 'picked', files: [first, ...rest] } : CANCELLED;
