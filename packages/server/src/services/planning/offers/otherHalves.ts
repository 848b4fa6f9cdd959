// The tasks that move along with others.
import { isOpen } from '@vanward/shared';
import type { Queryable } from '../../../db/database';
import { loadTasks, type TaskRow } from '../../rows/taskRows';
import { loadOpenDrops } from '../../tasks/linkedTasks';

/** The open pickups and drops that are paired with these tasks, on any day. */
export async function loadOtherHalves(
  tx: Queryable,
  orgId: string,
  rows: TaskRow[]
) {
  const pickups = await loadTasks(
    tx,
    orgId,
    rows.flatMap(row => row.pickupId ?? [])
  );
  const drops = await loadOpenDrops({ tx, orgId }, rows);
  return [...pickups.values(), ...drops].filter(row => isOpen(row.state));
}
