// Reading and writing route rows.
import type { Route } from '@vanward/shared';
import { rowFinder, rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { routes } from '../../db/schema';

export type RouteRow = typeof routes.$inferSelect;

export interface DriverDay {
  driverId: string | null;
  date: string;
}

export const routeKey = ({ driverId, date }: DriverDay) =>
  `${driverId}/${date}`;

const findRoutes = rowFinder(routes, ['driverId', 'date']);

/** The caller vouches that the drivers are of its organisation. */
export function loadRoutes(
  db: Queryable,
  days: DriverDay[]
): Promise<RouteRow[]> {
  const distinct = new Map(days.map(day => [routeKey(day), day]));
  return findRoutes(
    db,
    [...distinct.values()].flatMap(({ driverId, date }) =>
      driverId ? { driverId, date } : []
    )
  );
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
