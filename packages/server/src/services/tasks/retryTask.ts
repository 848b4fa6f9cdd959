// A linked new task that tries a failed one again, sends the rest of a partial one, or replaces a mistake.
import { randomUUID } from 'node:crypto';
import {
  isDelivered,
  isMissed,
  isMistake,
  loadedAs,
  onDate,
  oneWindow,
  restOf,
  routeKey,
  windowsToCome,
  totalQuantity,
  type ParsedInput,
  type taskApi,
} from '@vanward/shared';
import { and, eq, gte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { documents, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import {
  loadTasks,
  requireTask,
  showTask,
  showTasks,
  type TaskRow,
} from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { freshRecord, nextVersion, rowWith, withFields } from './buildTask';
import { loadOpenDrops } from './linkedTasks';

async function copyDocuments(
  { tx, orgId }: OrgChange,
  fromTaskId: string,
  taskId: string
) {
  const attached = await tx
    .select()
    .from(documents)
    .where(and(eq(documents.orgId, orgId), eq(documents.taskId, fromTaskId)));
  if (attached.length === 0) return;
  await tx
    .insert(documents)
    .values(attached.map(row => ({ ...row, id: randomUUID(), taskId })));
}

type Retry = ParsedInput<typeof taskApi.retry>['body'];

function secondTry(
  change: OrgChange,
  failed: TaskRow,
  { id, date, driverId = null, windowStart, windowEnd }: Retry,
  timezone: string
): TaskRow {
  const { now } = change;
  const shown = showTask(failed);
  const redated = onDate(shown, date, timezone);
  const leavesGoods =
    failed.pickupId && routeKey(failed) !== routeKey({ driverId, date });
  const copy = {
    ...rowWith(failed, shown, redated),
    ...freshRecord(change, driverId),
    id,
    retryOfId: failed.id,
    // Its goods are still aboard, unless they are the ones that were lacking.
    loaded: isDelivered(failed) ? null : loadedAs(failed, id),
    clientNote: failed.clientNote,
    locked: failed.locked && driverId === failed.driverId,
    goodsWithId: leavesGoods ? failed.driverId : null,
  };
  // What replaces a mistake is the same booking, and may be late for it.
  if (isMistake(failed) && date === failed.date)
    return { ...copy, toldSlot: failed.toldSlot };
  const windows =
    windowStart === undefined && windowEnd === undefined
      ? windowsToCome(redated, now.getTime())
      : oneWindow(windowStart ?? null, windowEnd ?? null);
  return withFields(copy, windows, timezone, now);
}

/** The drop of a failed pickup goes with the next try, also from a try that was cancelled. */
async function relinkDrops(
  change: OrgChange,
  failed: TaskRow,
  { id: pickupId, driverId, date }: TaskRow,
  timezone: string
) {
  if (failed.type !== 'pickup') return [];
  const { tx, orgId, now } = change;
  const calledOff = await tx
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        gte(tasks.date, failed.date),
        eq(tasks.retryOfId, failed.id)
      )
    );
  return (await loadOpenDrops(change, [failed, ...calledOff])).map(before => {
    const fields = { pickupId, ...(before.date <= date && { driverId, date }) };
    const after = nextVersion(withFields(before, fields, timezone, now), now);
    return { before, after };
  });
}

/** The pickup for a drop's next try: the latest try of its own, where the earlier ones did not bring these goods. */
async function pickupIdFor(change: OrgChange, drop: TaskRow) {
  let pickupId = drop.pickupId;
  while (pickupId) {
    const stored = await loadTasks(change.tx, change.orgId, [pickupId]);
    const pickup = requireTask(stored, pickupId);
    const fellShort =
      isMissed(pickup) || isMistake(pickup) || isDelivered(drop);
    if (!fellShort || !pickup.retriedAsId) break;
    pickupId = pickup.retriedAsId;
  }
  return pickupId;
}

/** The rest takes its share of the load, and whatever is still owed. */
function restFields(partial: TaskRow) {
  const items = restOf(partial);
  const share = totalQuantity(items) / totalQuantity(partial.items);
  const owed =
    (partial.amountDue ?? 0) - (partial.outcome?.amountCollected ?? 0);
  return {
    items,
    load: Math.ceil(partial.load * share),
    weight: Math.round(partial.weight * share * 1000) / 1000,
    amountDue: owed > 0 ? owed : null,
  };
}

export async function saveNextTry(
  change: OrgChange,
  actor: Actor,
  last: TaskRow,
  request: Retry
) {
  const { timezone } = actor;
  const isRest = isDelivered(last);
  const next = {
    ...secondTry(change, last, request, timezone),
    ...(isRest && restFields(last)),
    pickupId: await pickupIdFor(change, last),
  };
  const saved = await applyEdits(change, actor, [
    { before: null, after: next },
    {
      before: last,
      after: { ...nextVersion(last, change.now), retriedAsId: next.id },
    },
    ...(isRest ? [] : await relinkDrops(change, last, next, timezone)),
  ]);
  await copyDocuments(change, last.id, next.id);
  return onlyRow(saved);
}

export const retryTask = (
  context: ServerContext,
  actor: Actor,
  failedId: string,
  request: Retry
) =>
  changeOrg(context, actor.orgId, async change => {
    const { id } = request;
    const stored = await loadTasks(change.tx, actor.orgId, [failedId, id]);
    const failed = requireTask(stored, failedId);
    const existing = stored.get(id);
    if (existing?.retryOfId === failedId)
      return onlyRow(await showTasks(change.tx, [existing]));
    if (existing)
      throw conflict('id_taken', 'Another task already has that id');
    if (
      failed.state !== 'failed' &&
      !isMistake(failed) &&
      restOf(failed).length === 0
    )
      throw conflict(
        'not_failed',
        'Only a task that failed or left items undelivered can be tried again'
      );
    if (failed.retriedAsId)
      throw conflict(
        'already_retried',
        'This task is already being tried again'
      );
    return saveNextTry(change, actor, failed, request);
  });
