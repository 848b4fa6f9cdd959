// Making and revoking tracking links, and when they lapse.
import {
  addDays,
  DAY_MS,
  instantAt,
  isDelivered,
  toMillis,
  type Moment,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { trackingLinks } from '../../db/schema';
import { readOrganisation } from '../rows/organisationRows';
import { hashSecret, makeSecret } from '../secrets';
import { loadTask, type TaskRow } from '../rows/taskRows';

const GRACE_MS = 2 * DAY_MS;

/** Until two days after the task closes or its day ends; a link made later gets two days of its own. */
export function isWorking(
  link: { createdAt: Date },
  task: TaskRow,
  { nowMs, timezone }: Moment
) {
  const overAt =
    task.closedAt ?? instantAt(addDays(task.date, 1), '00:00', timezone);
  return (
    nowMs < Math.max(toMillis(overAt), toMillis(link.createdAt)) + GRACE_MS
  );
}

/** A link follows a failed task to the one that tries it again. */
export async function loadLatestTry(db: Queryable, orgId: string, id: string) {
  let task = await loadTask(db, orgId, id);
  while (task.retriedAsId && !isDelivered(task))
    task = await loadTask(db, orgId, task.retriedAsId);
  return task;
}

/** Its own links, and those of earlier tries, which lead to it. */
async function leadsTo(db: Queryable, task: TaskRow) {
  const ids = [task.id];
  for (let tried = task; tried.retryOfId; ids.push(tried.id))
    tried = await loadTask(db, task.orgId, tried.retryOfId);
  return and(
    eq(trackingLinks.orgId, task.orgId),
    inArray(trackingLinks.taskId, ids)
  );
}

export async function createTrackingLink(
  { db, clock, settings }: ServerContext,
  orgId: string,
  taskId: string,
  { byShop = false } = {}
) {
  await loadTask(db, orgId, taskId);
  const token = makeSecret();
  await db.insert(trackingLinks).values({
    tokenHash: hashSecret(token),
    orgId,
    taskId,
    byShop,
    createdAt: clock.now(),
  });
  return { token, url: `${settings.PUBLIC_URL}/track/${token}` };
}

export async function countTrackingLinks(
  { db, clock }: ServerContext,
  orgId: string,
  taskId: string
) {
  const task = await loadTask(db, orgId, taskId);
  const links = await db
    .select()
    .from(trackingLinks)
    .where(await leadsTo(db, task));
  const latest = await loadLatestTry(db, orgId, taskId);
  const { timezone } = await readOrganisation(db, orgId);
  const moment = { timezone, nowMs: clock.now().getTime() };
  return {
    count: links.filter(link => isWorking(link, latest, moment)).length,
  };
}

export async function revokeTrackingLinks(
  { db }: ServerContext,
  orgId: string,
  taskId: string
) {
  await db
    .delete(trackingLinks)
    .where(await leadsTo(db, await loadTask(db, orgId, taskId)));
}
