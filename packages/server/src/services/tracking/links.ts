// Making and revoking tracking links, and when they lapse.
import { addDays, DAY_MS, toMillis } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { trackingLinks } from '../../db/schema';
import { hashSecret, makeSecret } from '../secrets';
import { loadTask, type TaskRow } from '../rows/taskRows';

const GRACE_MS = 2 * DAY_MS;

/** Until two days after the task closes or its day ends; a link made later gets two days of its own. */
export function isWorking(link: { createdAt: Date }, task: TaskRow, now: Date) {
  const overAt = task.closedAt ?? addDays(task.date, 1);
  return (
    toMillis(now) <
    Math.max(toMillis(overAt), toMillis(link.createdAt)) + GRACE_MS
  );
}

const isLinkOf = ({ orgId, id }: TaskRow) =>
  and(eq(trackingLinks.orgId, orgId), eq(trackingLinks.taskId, id));

export async function createTrackingLink(
  { db, clock, settings }: ServerContext,
  orgId: string,
  taskId: string
) {
  await loadTask(db, orgId, taskId);
  const token = makeSecret();
  await db.insert(trackingLinks).values({
    tokenHash: hashSecret(token),
    orgId,
    taskId,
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
  const links = await db.select().from(trackingLinks).where(isLinkOf(task));
  return {
    count: links.filter(link => isWorking(link, task, clock.now())).length,
  };
}

export async function revokeTrackingLinks(
  { db }: ServerContext,
  orgId: string,
  taskId: string
) {
  await db
    .delete(trackingLinks)
    .where(isLinkOf(await loadTask(db, orgId, taskId)));
}
