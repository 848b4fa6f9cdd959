// Which tasks a range and a driver take in.
import type { AnalyticsFilter } from '@vanward/shared';
import { and, between, eq } from 'drizzle-orm';
import { tasks } from '../../db/schema';

export const matchesFilter = (
  orgId: string,
  { from, to, driverId }: AnalyticsFilter
) =>
  and(
    eq(tasks.orgId, orgId),
    between(tasks.date, from, to),
    driverId ? eq(tasks.driverId, driverId) : undefined
  );
