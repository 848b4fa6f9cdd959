// Keeps a completed task's flag true as its required photo arrives late or is removed.
import { isDelivered } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { loadHistories } from '../rows/eventRows';
import { listProofs } from '../rows/fileRows';
import { loadTask, touchTask, type TaskRow } from '../rows/taskRows';

/** A photo that was skipped stays flagged, as a later one may have been taken elsewhere. */
export async function notePhotoAdded(
  change: OrgChange,
  task: TaskRow,
  memberId: string
) {
  const flags = task.flags.filter(flag => flag !== 'photo_missing');
  const wasAwaited =
    flags.length < task.flags.length && !task.outcome?.skipped.photo;
  if (wasAwaited && task.driverId === memberId)
    await touchTask(change, task.id, { flags });
}

export async function notePhotoRemoved(change: OrgChange, taskId: string) {
  const { tx, orgId } = change;
  const task = await loadTask(tx, orgId, taskId);
  if (
    !task.photoRequired ||
    !isDelivered(task) ||
    task.flags.includes('photo_missing')
  )
    return;
  const [proofs, histories] = await Promise.all([
    listProofs(tx, orgId, [taskId]),
    loadHistories(tx, orgId, [taskId]),
  ]);
  const removedIds = (histories.get(taskId) ?? []).map(
    event => event.changes.photo?.from
  );
  const hasAnother =
    proofs.some(
      ({ kind, uploadedBy }) => kind === 'photo' && uploadedBy === task.driverId
    ) || task.outcome?.photoIds.some(id => !removedIds.includes(id));
  if (!hasAnother)
    await touchTask(change, taskId, {
      flags: [...task.flags, 'photo_missing'],
      reviewed: false,
    });
}
