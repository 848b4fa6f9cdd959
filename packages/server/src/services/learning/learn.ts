// One round of learning for a firm. It can be repeated at will.
import { DAY_MS, TASK_TYPES } from '@vanward/shared';
import { and, eq, exists, gte, inArray, isNotNull, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { drives, organisations, visits } from '../../db/schema';
import { applyDurations, applyPaces } from './applyLearnt';
import { recordDrives } from './drives';
import { learnPaces } from './learnPaces';

const DRIVES_KEPT_MS = 8 * 7 * DAY_MS;

const oldestKept = ({ clock }: ServerContext) =>
  new Date(clock.now().getTime() - DRIVES_KEPT_MS);

/** New visits are looked for from `sinceMs` on. */
export async function learn(
  context: ServerContext,
  orgId: string,
  sinceMs = 0
) {
  const { db } = context;
  const { id, timezone, learnTimes, paces } = organisations;
  const [firm] = await db
    .select({ orgId: id, timezone, learnTimes, paces })
    .from(organisations)
    .where(eq(id, orgId));
  if (!firm) return;

  const oldest = oldestKept(context);
  await db
    .delete(drives)
    .where(and(eq(drives.orgId, orgId), lt(drives.at, oldest)));
  if (firm.learnTimes) {
    await recordDrives(context, firm, new Date(Math.max(sinceMs, +oldest)));
    await learnPaces(db, firm);
  }
  await applyDurations(context, firm);
  await applyPaces(context, firm);
}

/** Catches the visits of an earlier release, and those that a stopped process had not learnt from. */
export async function queueLearning(context: ServerContext) {
  const { db, jobs } = context;
  const timedLately = db
    .select({ type: visits.type })
    .from(visits)
    .where(
      and(
        eq(visits.orgId, organisations.id),
        inArray(visits.type, TASK_TYPES),
        gte(visits.endedAt, oldestKept(context)),
        isNotNull(visits.doorSeconds)
      )
    );
  const firms = await db
    .select({ orgId: organisations.id })
    .from(organisations)
    .where(and(organisations.learnTimes, exists(timedLately)));
  for (const firm of firms) await jobs.enqueue('learn', firm);
}
