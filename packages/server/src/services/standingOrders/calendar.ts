// The firm's closed days, as they are stored.
import { dateIn, NEVER_CLOSED, type ClosedDays } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { closedDays } from '../../db/schema';
import type { Actor } from '../actor';
import type { Calendar } from './dayChanges';

export async function readClosedDays(
  db: Queryable,
  orgId: string
): Promise<ClosedDays> {
  const { version, weekdays, weekdayOrders, closures } = closedDays;
  const [stored] = await db
    .select({ version, weekdays, weekdayOrders, closures })
    .from(closedDays)
    .where(eq(closedDays.orgId, orgId));
  return stored ?? NEVER_CLOSED;
}

export const loadCalendar = async (
  db: Queryable,
  { orgId, timezone }: Actor,
  now: Date
): Promise<Calendar> => ({
  today: dateIn(now, timezone),
  closed: await readClosedDays(db, orgId),
});
