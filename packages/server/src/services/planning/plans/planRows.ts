// Keeping a proposal for as long as it might be applied or undone.
import { DAY_MS, t } from '@vanward/shared';
import { and, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { plans, type PlanRecord } from '../../../db/schema';
import { conflict, notFound } from '../../errors';
import type { OrgChange } from '../../../db/changeOrg';

const KEPT_MS = 7 * DAY_MS;

const isPlan = (orgId: string, id: string) =>
  and(eq(plans.orgId, orgId), eq(plans.id, id));

export async function storePlan(
  { db, clock }: ServerContext,
  plan: {
    orgId: string;
    id: string;
    date: string;
    record: PlanRecord;
    createdAt?: Date;
  }
) {
  const createdAt = clock.now();
  const hasLapsed = lt(
    plans.createdAt,
    new Date(createdAt.getTime() - KEPT_MS)
  );
  await db.delete(plans).where(and(eq(plans.orgId, plan.orgId), hasLapsed));
  const { rowCount } = await db
    .insert(plans)
    .values({ createdAt, ...plan })
    .onConflictDoNothing();
  if (!rowCount)
    throw conflict('plan_exists', () =>
      t('Another plan has that id. Use a new one.')
    );
}

export async function loadPlan(
  { tx, orgId }: Pick<OrgChange, 'tx' | 'orgId'>,
  id: string
) {
  const [plan] = await tx.select().from(plans).where(isPlan(orgId, id));
  if (!plan) throw notFound('plan');
  return plan;
}

export type PlanRow = typeof plans.$inferSelect;

export const savePlan = (
  { tx, orgId }: OrgChange,
  id: string,
  changes: Partial<Pick<PlanRow, 'outcome' | 'record'>>
) => tx.update(plans).set(changes).where(isPlan(orgId, id));
