// What a dispatcher should know about how a task was completed or failed.
import {
  amountDiffers,
  checklistOf,
  restOf,
  unmetRequirements,
  type TaskFlag,
} from '@vanward/shared';
import type { TaskRow } from '../rows/taskRows';
import type { Tap } from './actionBatch';

/** Judged by the task as it now is, so that what the phone had not heard of is flagged, and never demanded. */
export function closingFlags({ checklists, proofs }: Tap, closed: TaskRow) {
  const { outcome } = closed;
  const flags: TaskFlag[] = [];
  if (closed.state === 'failed' && outcome?.skipped.photo)
    flags.push('photo_missing');
  if (closed.state !== 'completed') return flags;

  if (restOf(closed).length > 0) flags.push('items_short');
  if (amountDiffers(closed.amountDue, outcome?.amountCollected ?? null))
    flags.push('amount_differs');
  if (outcome?.officeReason) return flags;

  const uploaded = proofs.filter(
    ({ kind, uploadedBy }) => kind === 'photo' && uploadedBy === closed.driverId
  );
  const unmet = unmetRequirements(closed, checklistOf(closed, checklists), {
    ...outcome,
    photoIds: [...(outcome?.photoIds ?? []), ...uploaded.map(({ id }) => id)],
  });
  return [...flags, ...unmet.map(kind => `${kind}_missing` as const)];
}
