// Which tasks or visits a range and a driver take in.
import type { AnalyticsFilter } from '@vanward/shared';
import { and, between, eq } from 'drizzle-orm';
import type { tasks, visits } from '../../db/schema';

export const matchesFilter = (
  table: typeof tasks | typeof visits,
  orgId: string,
  { from, to, driverId }: AnalyticsFilter
) =>
  and(
    eq(table.orgId, orgId),
    between(table.date, from, to),
    driverId ? eq(table.driverId, driverId) : undefined
  );
