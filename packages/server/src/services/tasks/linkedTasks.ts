// The tasks that hang on another: a pair's other half, and the failed task that a second try stands for.
import { isDeepStrictEqual } from 'node:util';
import {
  afterPickup,
  isDelivered,
  isOpen,
  otherHalves,
  type TaskFlag,
} from '@vanward/shared';
import { rowFinder } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import { loadTasks, type TaskEdit, type TaskRow } from '../rows/taskRows';
import type { Step } from '../visits/advanceVisits';
import { nextVersion } from './buildTask';

export const findDrops = rowFinder(
  tasks,
  ['orgId', 'pickupId'],
  [tasks.createdAt]
);

type Firm = Pick<OrgChange, 'tx' | 'orgId'>;

function loadDrops({ tx, orgId }: Firm, rows: TaskRow[]) {
  const pickups = rows.filter(row => row.type === 'pickup');
  const ids = new Set(pickups.map(row => row.id));
  return findDrops(
    tx,
    [...ids].map(pickupId => ({ orgId, pickupId }))
  );
}

export const loadOpenDrops = async (firm: Firm, rows: TaskRow[]) =>
  (await loadDrops(firm, rows)).filter(drop => isOpen(drop.state));

export async function loadOtherHalf(db: Queryable, row: TaskRow) {
  const { id, orgId, type, pickupId } = row;
  if (pickupId) return (await loadTasks(db, orgId, [pickupId])).get(pickupId);
  if (type !== 'pickup') return undefined;
  const drops = await findDrops(db, [{ orgId, pickupId: id }]);
  return otherHalves([row, ...drops]).get(id);
}

/** `pickup` is as it was before the steps. */
function isMadeBefore(pickup: TaskRow, drop: TaskRow, steps: Step[]) {
  const first = steps.find(
    ({ taskId, toState }) =>
      toState === 'completed' && (taskId === pickup.id || taskId === drop.id)
  );
  return pickup.state === 'completed' || first?.taskId === pickup.id;
}

/**
 * The edits, and what follows from those that close a task. A drop learns what
 * became of its pickup, and is flagged if it is completed first, or cancelled
 * with its goods picked up. A failed task whose second try is cancelled can be
 * tried again.
 */
export async function withLinkedEdits(
  change: OrgChange,
  edits: TaskEdit[],
  steps: Step[] = []
) {
  const closing = edits.filter(
    ({ before, after }) => !isOpen(after.state) && after.state !== before?.state
  );
  if (closing.length === 0) return edits;
  const closed = new Map(closing.map(({ after }) => [after.id, after]));
  const [drops, earlier] = await Promise.all([
    loadDrops(change, [...closed.values()]),
    loadTasks(
      change.tx,
      change.orgId,
      closing.flatMap(({ after }) =>
        [after.retryOfId ?? [], after.pickupId ?? []].flat()
      )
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

  const flag = (row: TaskRow, added: TaskFlag) =>
    amend(row, ({ flags }) => ({ flags: [...new Set([...flags, added])] }));

  const halves = otherHalves([
    ...drops.filter(({ id }) => !closed.has(id)),
    ...closed.values(),
  ]);
  for (const drop of drops) {
    const pickup = closed.get(drop.pickupId!)!;
    const now = closed.get(drop.id) ?? drop;
    if (isOpen(now.state)) amend(drop, task => afterPickup(task, pickup));
    const isOnlyDrop = halves.get(pickup.id) === now;
    if (now.state === 'cancelled' && isOnlyDrop && isDelivered(pickup))
      flag(drop, 'cancelled_after_pickup');
  }
  for (const { before, after } of closing) {
    const pickup = earlier.get(after.pickupId ?? '');
    if (
      after.state === 'completed' &&
      pickup &&
      !isMadeBefore(pickup, after, steps)
    )
      flag(before!, 'completed_before_pickup');

    const first = earlier.get(after.retryOfId ?? '');
    const calledOff = after.state === 'cancelled' && before?.state !== 'failed';
    // A second try needs no flag: calling it off brings the failed one back to Attention.
    if (calledOff && !first && pickup && isDelivered(pickup))
      flag(before ?? after, 'cancelled_after_pickup');
    // The drop of a pickup's rest names that pickup, yet does not stand for it.
    if (first?.type === 'pickup' && after.pickupId) continue;
    if (first && (first.retriedAsId ?? after.id) === after.id)
      amend(first, () => ({ retriedAsId: calledOff ? null : after.id }));
  }
  return [...byId.values()];
}
