// Moves entries in and out of the outbox, on disk and in the store together.
import { t } from '@vanward/shared';
import { FileError } from '../../device/FileError';
import { faultNoted } from '../shift/shiftSlice';
import type { AppThunk, RootState } from '../types';
import type { OutboxEntry } from './entries';
import { outboxDisk, type OutboxList } from './outboxDisk';
import { entriesKept, entriesRemoved } from './outboxSlice';
import { TapError } from './TapError';

/** Rises even when the device's clock is set back. */
export const nextOrder = ({ outbox }: RootState) =>
  Math.max(Date.now(), (outbox.work.at(-1)?.order ?? 0) + 1);

const notSaved = (cause: unknown) =>
  new TapError(
    cause instanceof FileError && cause.code === 'disk-full'
      ? t('That was not saved. {reason}', { reason: cause.message })
      : t(
          'That was not saved, because this device could not store it. Try again.'
        ),
    { cause }
  );

/** Resolves once the entries and their files are on disk. Otherwise none of them is kept. */
export const keepEntries =
  (entries: OutboxEntry[], saveFiles?: () => Promise<void>): AppThunk =>
  async (dispatch, getState, { device }) => {
    const { owner } = getState().outbox;
    if (!owner)
      throw new TapError(t('That was not saved. Sign in again first.'));
    const disk = outboxDisk(device, owner);
    try {
      await saveFiles?.();
      for (const entry of entries) await disk.write(entry);
    } catch (cause) {
      await Promise.allSettled(entries.map(disk.remove));
      dispatch(faultNoted(`Could not save to the outbox: ${String(cause)}`));
      throw notSaved(cause);
    }
    dispatch(entriesKept({ owner, entries }));
  };

// Should one of these not reach the disk, the entry is sent again after a restart, which changes nothing.
export const updateEntries =
  (owner: string, entries: OutboxEntry[]): AppThunk =>
  async (dispatch, _, { device }) => {
    dispatch(entriesKept({ owner, entries }));
    await Promise.allSettled(entries.map(outboxDisk(device, owner).write));
  };

/** The disk goes first, or a read meanwhile would take them for another tab's and bring them back. */
export const removeEntries =
  (owner: string, entries: OutboxEntry[]): AppThunk =>
  async (dispatch, _, { device }) => {
    if (entries.length === 0) return;
    await Promise.allSettled(entries.map(outboxDisk(device, owner).remove));
    dispatch(entriesRemoved({ owner, entries }));
  };

/** Adds what an earlier run or another tab has left on disk. Rejects if the disk cannot be read. */
export const restoreEntries =
  (owner: string, list: OutboxList): AppThunk =>
  async (dispatch, getState, { device }) => {
    const heldIds = () => new Set(getState().outbox[list].map(({ id }) => id));
    const { entries, damaged } = await outboxDisk(device, owner).read(
      list,
      heldIds()
    );
    const heldMeanwhile = heldIds();
    dispatch(
      entriesKept({
        owner,
        entries: entries.filter(({ id }) => !heldMeanwhile.has(id)),
      })
    );
    if (damaged > 0)
      dispatch(faultNoted(`Damaged entries in the outbox: ${damaged}`));
  };
