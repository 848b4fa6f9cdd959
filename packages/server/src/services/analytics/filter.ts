// Which tasks, visits or routes a range and a driver take in.
import type { AnalyticsFilter } from '@vanward/shared';
import { and, between, eq } from 'drizzle-orm';
import type { routes, tasks, visits } from '../../db/schema';

export const matchesFilter = (
  table: typeof tasks | typeof visits | typeof routes,
  orgId: string,
  { from, to, driverId }: AnalyticsFilter
) =>
  and(
    eq(table.orgId, orgId),
    between(table.date, from, to),
    driverId ? eq(table.driverId, driverId) : undefined
  );
