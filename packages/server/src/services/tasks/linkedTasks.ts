// The tasks that hang on another: a pair's other half, and the failed task that a second try stands for.
import { isDeepStrictEqual } from 'node:util';
import { afterPickup, isOpen } from '@vanward/shared';
import { rowFinder } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { tasks } from '../../db/schema';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import { nextVersion } from './buildTask';
import type { TaskEdit } from './changeRecord';

const findDrops = rowFinder(tasks, ['orgId', 'pickupId'], [tasks.createdAt]);

export async function loadOpenDrops({ tx, orgId }: OrgChange, rows: TaskRow[]) {
  const pickups = rows.filter(row => row.type === 'pickup');
  const ids = new Set(pickups.map(row => row.id));
  const drops = await findDrops(
    tx,
    [...ids].map(pickupId => ({ orgId, pickupId }))
  );
  return drops.filter(drop => isOpen(drop.state));
}

/**
 * The edits, and what follows from those that close a task. A drop learns what
 * became of its pickup, and a failed task whose second try is cancelled can be
 * tried again.
 */
export async function withLinkedEdits(change: OrgChange, edits: TaskEdit[]) {
  const closing = edits.filter(
    ({ before, after }) => !isOpen(after.state) && after.state !== before?.state
  );
  if (closing.length === 0) return edits;
  const closed = new Map(closing.map(({ after }) => [after.id, after]));
  const [drops, firstTries] = await Promise.all([
    loadOpenDrops(change, [...closed.values()]),
    loadTasks(
      change.tx,
      change.orgId,
      closing.flatMap(({ after }) => after.retryOfId ?? [])
    ),
  ]);

  const byId = new Map(edits.map(edit => [edit.after.id, edit]));
  function amend(row: TaskRow, fieldsFor: (task: TaskRow) => Partial<TaskRow>) {
    const task = byId.get(row.id)?.after ?? row;
    const amended = { ...task, ...fieldsFor(task) };
    if (isDeepStrictEqual(amended, task)) return;
    const after = task === row ? nextVersion(amended, change.now) : amended;
    byId.set(row.id, { before: row, after: { ...after, reviewed: false } });
  }

  for (const drop of drops.filter(({ id }) => !closed.has(id)))
    amend(drop, task => afterPickup(task, closed.get(drop.pickupId!)!));
  for (const { before, after } of closing) {
    const first = firstTries.get(after.retryOfId ?? '');
    const calledOff = after.state === 'cancelled' && before?.state !== 'failed';
    if (first && (first.retriedAsId ?? after.id) === after.id)
      amend(first, () => ({ retriedAsId: calledOff ? null : after.id }));
  }
  return [...byId.values()];
}
