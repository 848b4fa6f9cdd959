// Keeps a pair whole when one of its halves is tried again.
import { randomUUID } from 'node:crypto';
import {
  isDelivered,
  isMistake,
  isOpen,
  isSameValue,
  leftAboard,
  remainderOf,
  restOf,
  routeKey,
} from '@vanward/shared';
import { and, eq, gte } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { loadTask, type TaskEdit, type TaskRow } from '../rows/taskRows';
import { nextVersion, withFields } from './buildTask';
import { findDrops, loadOpenDrops } from './linkedTasks';
import { nextTry, triedAs } from './nextTry';
import { saveTasks } from './saveTasks';

/** The latest try of a drop's pickup, where the earlier ones did not bring these goods. */
async function loadLatestPickup({ tx, orgId }: OrgChange, drop: TaskRow) {
  const fellShort = (pickup: TaskRow) =>
    !isDelivered(pickup) || isDelivered(drop);
  let pickup = await loadTask(tx, orgId, drop.pickupId!);
  while (pickup.retriedAsId && fellShort(pickup))
    pickup = await loadTask(tx, orgId, pickup.retriedAsId);
  return pickup;
}

/** A driver's mistake is never refused, so a next try that cannot join its pickup stands alone. */
export async function pickupIdFor(
  change: OrgChange,
  last: TaskRow,
  next: TaskRow
) {
  if (!last.pickupId) return null;
  const pickup = await loadLatestPickup(change, last);
  const isTaken = (await loadOpenDrops(change, [pickup])).length > 0;
  const isApart =
    isOpen(pickup.state) &&
    next.date <= pickup.date &&
    routeKey(next) !== routeKey(pickup);
  return isTaken || (isApart && isMistake(last)) ? null : pickup.id;
}

/** A pickup's drops, with those of its next tries that were cancelled. */
async function loadDrops({ tx, orgId }: OrgChange, pickup: TaskRow) {
  const calledOff = await tx
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        gte(tasks.date, pickup.date),
        eq(tasks.state, 'cancelled'),
        eq(tasks.retryOfId, pickup.id)
      )
    );
  return findDrops(
    tx,
    [pickup, ...calledOff].map(({ id }) => ({ orgId, pickupId: id }))
  );
}

/** The part of a drop's items that its pickup collected and no drop has yet delivered. */
function itemsAboard(pickup: TaskRow, drop: TaskRow, drops: TaskRow[]) {
  const aboard = leftAboard(pickup.outcome?.items ?? [], drops);
  const listed = drop.items.filter(({ id }) =>
    pickup.items.some(item => item.id === id)
  );
  return remainderOf(drop.items, remainderOf(listed, aboard));
}

function relink(drop: TaskRow, pickup: TaskRow, timezone: string): TaskEdit {
  const { id: pickupId, driverId, date, createdAt: now } = pickup;
  const fields = { pickupId, ...(drop.date <= date && { driverId, date }) };
  const after = nextVersion(withFields(drop, fields, timezone, now), now);
  return { before: drop, after };
}

/**
 * Gives a pickup's next try its drop. An open drop with nothing to deliver
 * moves over. The rest of a pickup otherwise gets a new drop, and the first
 * one keeps what was collected.
 */
export async function dropForNextTry(
  change: OrgChange,
  { memberId, timezone }: Actor,
  last: TaskRow,
  next: TaskRow
): Promise<TaskEdit[]> {
  if (last.type !== 'pickup') return [];
  const { now } = change;
  const drops = await loadDrops(change, last);
  const drop =
    drops.findLast(({ state }) => isOpen(state)) ??
    drops.findLast(task => task.state !== 'cancelled' && !task.retriedAsId);
  if (!drop) return [];
  const hasGoods = isDelivered(last) && drop.pickupId === last.id;
  const items = hasGoods ? itemsAboard(last, drop, drops) : [];
  if (isOpen(drop.state) && items.length === 0)
    return [relink(drop, next, timezone)];
  if (!isDelivered(last)) return [];

  const day =
    drop.date > next.date
      ? { date: drop.date }
      : { date: next.date, driverId: next.driverId };
  const copy = {
    ...(await nextTry(change, drop, { ...day, id: randomUUID() }, timezone)),
    pickupId: next.id,
    goodsWithId: null,
    loaded: null,
  };
  if (isDelivered(drop) ? restOf(drop).length > 0 : items.length === 0)
    return triedAs(drop, copy);

  // Saved apart, as an edit of a pair's items would rewrite the pickup's too.
  if (!isDelivered(drop) && !isSameValue(items, drop.items))
    await saveTasks(change, memberId, [
      { before: drop, after: { ...nextVersion(drop, now), items } },
    ]);
  const rest = { items: next.items, load: next.load, weight: next.weight };
  const after = { ...copy, ...rest, amountDue: null, retryOfId: last.id };
  return [{ before: null, after }];
}
