// Keeps a pair whole when one of its halves is tried again.
import { randomUUID } from 'node:crypto';
import {
  isDelivered,
  isMistake,
  isOpen,
  isSameValue,
  remainderOf,
  restOf,
  routeKey,
  type Item,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import type { TaskRow } from '../rows/taskRows';
import { nextVersion, withFields } from './buildTask';
import type { TaskEdit } from './changeRecord';
import { findDrops, loadLatestTry, loadOpenDrops } from './linkedTasks';
import { nextTry, triedAs } from './nextTry';
import { saveTasks } from './saveTasks';

/** A drop's next try belongs to the latest try of its pickup. A driver's mistake is never refused, so one that cannot join it stands alone. */
export async function withLatestPickup(
  change: OrgChange,
  last: TaskRow,
  next: TaskRow
): Promise<TaskRow> {
  if (!next.pickupId) return next;
  const pickup = await loadLatestTry(change.tx, change.orgId, next.pickupId);
  const isTaken = (await loadOpenDrops(change, [pickup])).length > 0;
  const isApart =
    isOpen(pickup.state) &&
    next.date <= pickup.date &&
    routeKey(next) !== routeKey(pickup);
  if (isTaken || (isApart && isMistake(last)))
    return { ...next, pickupId: null };
  const drop = { ...next, pickupId: pickup.id };
  if (pickup.state === 'completed') return drop;
  return {
    ...drop,
    goodsWithId: null,
    flags: isOpen(pickup.state) ? [] : ['pickup_missed'],
  };
}

/** The part of a drop's items that its pickup collected and no drop has yet delivered. */
function itemsAboard(pickup: TaskRow, drop: TaskRow, drops: TaskRow[]) {
  if (!isDelivered(pickup)) return [];
  const aboard = drops
    .filter(isDelivered)
    .reduce<Item[]>(
      (left, { outcome, items }) => remainderOf(left, outcome?.items ?? items),
      pickup.outcome?.items ?? []
    );
  const listed = drop.items.filter(({ id }) =>
    pickup.items.some(item => item.id === id)
  );
  return remainderOf(drop.items, remainderOf(listed, aboard));
}

function relink(drop: TaskRow, pickup: TaskRow, timezone: string): TaskEdit {
  const { id: pickupId, driverId, date, createdAt: now } = pickup;
  const fields = { pickupId, ...(drop.date <= date && { driverId, date }) };
  const after = nextVersion(withFields(drop, fields, timezone, now), now);
  const flags = drop.flags.filter(flag => flag !== 'pickup_missed');
  return { before: drop, after: { ...after, flags, goodsWithId: null } };
}

/**
 * Gives a pickup's next try its drop. A drop with nothing to deliver moves
 * over, or is tried again if it has closed. One that has goods keeps those,
 * and the rest gets a drop of its own.
 */
export async function dropForNextTry(
  change: OrgChange,
  { memberId, timezone }: Actor,
  last: TaskRow,
  next: TaskRow
): Promise<TaskEdit[]> {
  if (last.type !== 'pickup') return [];
  const { tx, orgId, now } = change;
  const drops = await findDrops(tx, [{ orgId, pickupId: last.id }]);
  const drop =
    drops.find(({ state }) => isOpen(state)) ??
    drops.findLast(task => task.state !== 'cancelled' && !task.retriedAsId);
  if (!drop || (isDelivered(drop) && !isDelivered(last))) return [];
  const items = itemsAboard(last, drop, drops);
  if (isOpen(drop.state) && items.length === 0)
    return [relink(drop, next, timezone)];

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
