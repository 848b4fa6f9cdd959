// Reading and writing route rows.
import type { Route } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import { rowWriter } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import { routes } from '../../db/schema';

export type RouteRow = typeof routes.$inferSelect;

export interface DriverDay {
  driverId: string | null;
  date: string;
}

export const routeKey = ({ driverId, date }: DriverDay) =>
  `${driverId}/${date}`;

const routesByDay = prepared(db =>
  db
    .select()
    .from(routes)
    .where(
      sql`(${routes.driverId}, ${routes.date}) in (select * from unnest(
        ${sql.placeholder('driverIds')}::uuid[], ${sql.placeholder('dates')}::date[]))`
    )
    .prepare('routes_by_driver_day')
);

/** The caller vouches that the drivers are of its organisation. */
export async function loadRoutes(
  db: Queryable,
  days: DriverDay[]
): Promise<RouteRow[]> {
  const driven = days.filter(day => day.driverId);
  if (driven.length === 0) return [];
  return routesByDay(db).execute({
    driverIds: driven.map(day => day.driverId),
    dates: driven.map(day => day.date),
  });
}

export const writeRoutes = rowWriter(routes, [routes.id]);

export const showRoute = ({
  orgId: _orgId,
  seq: _seq,
  ...row
}: RouteRow): Route => ({
  ...row,
  optimisedAt: row.optimisedAt?.toISOString() ?? null,
});
