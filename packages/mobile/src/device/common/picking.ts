// What the phone's and the browser's pickers share: results, wording and photo size.
import { t } from '@vanward/shared';
import { FileError } from '../FileError';
import type { PickedFile, PickResult } from '../types';

/** Enough to read a parcel's label, at a few hundred kilobytes. */
export const PHOTO_MAX_PIXELS = 2000;
export const PHOTO_QUALITY = 0.8;

/** The pictures that the server takes. HEIC is not among them. */
export const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp'];

export const CANCELLED: PickResult = { status: 'cancelled' };

export const unreadable = (): PickResult => ({
  status: 'failed',
  message: t('That file could not be opened. Choose another.'),
});

/**
 * Reads the chosen files one at a time, as a decoded photo takes tens of
 * megabytes. One that cannot be read is named, and costs none of the others.
 */
export async function readChosen<Chosen>(
  chosen: Chosen[],
  nameOf: (item: Chosen) => string,
  read: (item: Chosen) => PickedFile | Promise<PickedFile>
): Promise<PickResult> {
  const files: PickedFile[] = [];
  const leftOut: string[] = [];
  let withoutFiles = CANCELLED;
  for (const item of chosen) {
    try {
      files.push(await read(item));
    } catch (error) {
      const full = error instanceof FileError && error.code === 'disk-full';
      withoutFiles = full
        ? { status: 'failed', message: error.message }
        : unreadable();
      leftOut.push(
        full
          ? t('{file} was left out: this device is out of storage.', {
              file: nameOf(item),
            })
          : t('{file} was left out: it could not be opened.', {
              file: nameOf(item),
            })
      );
    }
  }
  const [first, ...rest] = files;
  return first
    ? { status: 'picked', files: [first, ...rest], leftOut }
    : withoutFiles;
}
