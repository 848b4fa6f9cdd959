// The money that was collected on visits.
import type { Payment } from '@vanward/shared';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import { visits } from '../../db/schema';
import { readOrganisation } from '../rows/organisationRows';

const amount = sql`(${visits.outcome} ->> 'amountCollected')::bigint`;
const mistake = sql<boolean>`${visits.mistakeReason} is not null`;

/** Money counts whatever became of its task, unless the office entered it and the driver's own word has replaced that. */
const counts = sql`${amount} > 0 and (not (${visits.byOffice} and ${visits.recorded}) or ${mistake})`;

const paymentsWhere = (name: string, filter?: SQL) =>
  prepared(db =>
    db
      .select({
        id: sql<string>`${visits.endEventId}`,
        taskId: visits.taskId,
        title: visits.title,
        driverId: visits.driverId,
        date: visits.date,
        amount: sql`${amount}`.mapWith(Number),
        method: sql<Payment['method']>`${visits.outcome} ->> 'paymentMethod'`,
        mistake,
      })
      .from(visits)
      .where(
        and(
          eq(visits.orgId, sql.placeholder('orgId')),
          between(visits.date, sql.placeholder('from'), sql.placeholder('to')),
          filter,
          counts
        )
      )
      .orderBy(visits.endedAt)
      .prepare(name)
  );

const ofFirm = paymentsWhere('payments_of_firm');
const ofDriver = paymentsWhere(
  'payments_of_driver',
  eq(visits.driverId, sql.placeholder('driverId'))
);

export const listDriverPayments = (
  db: Queryable,
  range: { orgId: string; driverId: string; from: string; to: string }
): Promise<Payment[]> => ofDriver(db).execute(range);

export async function listPayments(db: Queryable, orgId: string, date: string) {
  const [{ currency }, payments] = await Promise.all([
    readOrganisation(db, orgId),
    ofFirm(db).execute({ orgId, from: date, to: date }),
  ]);
  return { currency, payments };
}
