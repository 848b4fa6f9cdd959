// Takes a new pair's halves back from the drivers that automatic dispatch gave them singly, so that it places them together.
import { dateIn } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { loadHistories } from '../rows/eventRows';
import { loadTasks, type TaskEdit, type TaskRow } from '../rows/taskRows';
import { nextVersion, withFields } from './buildTask';

/** A pair stays where it is if a person chose a driver for either half, or either is locked or started. */
export async function releaseNewPairs(
  { tx, orgId, now, uses }: OrgChange,
  timezone: string,
  edits: TaskEdit[]
) {
  if (!uses.autoDispatch) return edits;
  const today = dateIn(now, timezone);
  const byId = new Map(edits.map(edit => [edit.after.id, edit]));
  const links = edits.filter(
    ({ before, after }) =>
      after.pickupId &&
      after.pickupId !== before?.pickupId &&
      !byId.has(after.pickupId) &&
      after.driverId === (before?.driverId ?? null)
  );
  if (links.length === 0) return edits;

  const pickupIds = links.map(({ after }) => after.pickupId!);
  const [pickups, histories] = await Promise.all([
    loadTasks(tx, orgId, pickupIds),
    loadHistories(tx, orgId, [
      ...pickupIds,
      ...links.map(({ after }) => after.id),
    ]),
  ]);
  const wasDispatched = ({ id }: TaskRow) =>
    histories.get(id)?.findLast(event => event.changes.driverId)?.via?.kind ===
    'auto_dispatch';
  const isFree = (half: TaskRow) =>
    half.date === today &&
    !half.locked &&
    (half.state === 'unassigned' ||
      (half.state === 'assigned' && wasDispatched(half)));
  const released = (half: TaskRow) =>
    withFields(half, { driverId: null }, timezone, now);

  for (const { before, after } of links) {
    const pickup = pickups.get(after.pickupId!);
    if (!pickup || !isFree(pickup) || !isFree(after)) continue;
    byId.set(after.id, { before, after: released(after) });
    if (pickup.driverId)
      byId.set(pickup.id, {
        before: pickup,
        after: nextVersion(released(pickup), now),
      });
  }
  return [...byId.values()];
}
