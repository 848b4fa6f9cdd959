// Which tasks, visits, ratings or routes a range and a driver take in.
import type { AnalyticsFilter } from '@vanward/shared';
import { and, between, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export const matchesFilter = (
  table: Record<'orgId' | 'date' | 'driverId', PgColumn>,
  orgId: string,
  { from, to, driverId }: AnalyticsFilter
) =>
  and(
    eq(table.orgId, orgId),
    between(table.date, from, to),
    driverId ? eq(table.driverId, driverId) : undefined
  );
