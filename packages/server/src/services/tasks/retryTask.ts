// Trying a failed task again, as a linked new task.
import { randomUUID } from 'node:crypto';
import {
  onDate,
  oneWindow,
  routeKey,
  windowsToCome,
  type ParsedInput,
  type taskApi,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { documents } from '../../db/schema';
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
    locked: failed.locked && driverId === failed.driverId,
    goodsWithId: leavesGoods ? failed.driverId : null,
  };
  const windows =
    windowStart === undefined && windowEnd === undefined
      ? windowsToCome(redated, now.getTime())
      : oneWindow(windowStart ?? null, windowEnd ?? null);
  return withFields(copy, windows, timezone, now);
}

/** The drop of a failed pickup goes with the second try. */
async function relinkDrops(
  change: OrgChange,
  failed: TaskRow,
  { id: pickupId, driverId, date }: TaskRow,
  timezone: string
) {
  const { now } = change;
  return (await loadOpenDrops(change, [failed])).map(before => {
    const fields = { pickupId, ...(before.date <= date && { driverId, date }) };
    const after = nextVersion(withFields(before, fields, timezone, now), now);
    const flags = before.flags.filter(flag => flag !== 'pickup_missed');
    return { before, after: { ...after, flags } };
  });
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
    if (failed.state !== 'failed')
      throw conflict('not_failed', 'Only a failed task can be tried again');
    if (failed.retriedAsId)
      throw conflict(
        'already_retried',
        'This task is already being tried again'
      );

    const retry = secondTry(change, failed, request, actor.timezone);
    const saved = await applyEdits(change, actor, [
      { before: null, after: retry },
      {
        before: failed,
        after: { ...nextVersion(failed, change.now), retriedAsId: id },
      },
      ...(await relinkDrops(change, failed, retry, actor.timezone)),
    ]);
    await copyDocuments(change, failedId, id);
    return onlyRow(saved);
  });
