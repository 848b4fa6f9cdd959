// A plan's row, from its first progress to its finished record.
import { DAY_MS, type PlanProgress } from '@vanward/shared';
import { and, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
import { plans, type PlanRecord } from '../../../db/schema';
import { conflict, notFound } from '../../errors';

const KEPT_MS = 7 * DAY_MS;
const REPORT_EVERY_MS = 200;

/** The part of the whole that each stage stands for. */
const SPANS = {
  roads: [0.01, 0.45],
  searching: [0.45, 0.9],
  drawing: [0.9, 0.99],
} as const;

export const isPlan = (orgId: string, id: string) =>
  and(eq(plans.orgId, orgId), eq(plans.id, id));

export async function readProgress(
  db: Queryable,
  orgId: string,
  id: string
): Promise<PlanProgress> {
  const [progress] = await db
    .select({ stage: plans.stage, share: plans.share })
    .from(plans)
    .where(isPlan(orgId, id));
  if (!progress) throw notFound('plan');
  return progress;
}

export async function beginPlan(
  { db, clock, log }: ServerContext,
  plan: { orgId: string; id: string; date: string }
) {
  const { orgId, id } = plan;
  const createdAt = clock.now();
  const lapsedAt = new Date(createdAt.getTime() - KEPT_MS);
  await db
    .delete(plans)
    .where(and(eq(plans.orgId, orgId), lt(plans.createdAt, lapsedAt)));
  const { rowCount } = await db
    .insert(plans)
    .values({ ...plan, createdAt })
    .onConflictDoNothing();
  if (!rowCount)
    throw conflict('plan_exists', 'Another plan has that id. Use a new one.');

  return {
    /** Enters a stage, and gives the function that reports its share done. */
    enter(stage: keyof typeof SPANS) {
      const [from, to] = SPANS[stage];
      let reportedAt = -Infinity;
      const report = (done: number) => {
        if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
        reportedAt = performance.now();
        const share = from + done * (to - from);
        // Reports are not awaited, so one may overtake another.
        db.update(plans)
          .set({ stage, share })
          .where(and(isPlan(orgId, id), lt(plans.share, share)))
          .catch((err: unknown) => log.warn({ err }, 'Progress was not saved'));
      };
      report(0);
      return report;
    },
    finish: (record: PlanRecord) =>
      db
        .update(plans)
        .set({ record, stage: 'drawing', share: 1 })
        .where(isPlan(orgId, id)),
    abandon: () => db.delete(plans).where(isPlan(orgId, id)),
  };
}
export type PlanInHand = Awaited<ReturnType<typeof beginPlan>>;
