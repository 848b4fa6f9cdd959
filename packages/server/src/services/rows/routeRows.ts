// Reading and writing route rows.
import {
  addDays,
  routeKey,
  taskIdsOf,
  toIso,
  type Route,
  type RouteDay,
} from '@vanward/shared';
import { and, eq, gte, sql } from 'drizzle-orm';
import { isAmong, rowFinder, rowsInto } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { routes } from '../../db/schema';

export type RouteRow = typeof routes.$inferSelect;

export const findRoutes = rowFinder(routes, ['driverId', 'date']);

/** The `known` routes, and those of any other days. The caller vouches that the drivers are of its organisation. */
export async function loadRoutes(
  db: Queryable,
  days: RouteDay[],
  known: RouteRow[] = []
) {
  const wanted = new Map(days.map(day => [routeKey(day), day]));
  for (const route of known) wanted.delete(routeKey(route));
  const keys = [...wanted.values()].flatMap(({ driverId, date }) =>
    driverId ? { driverId, date } : []
  );
  return [...known, ...(await findRoutes(db, keys))];
}

export const upsertRoutes = rowsInto(routes, [routes.id]);

export function writeRoute(change: OrgChange, row: RouteRow) {
  change.driverIds.add(row.driverId);
  change.write(upsertRoutes([row]));
}

/** No poll shows a plan, so this wakes no driver. */
export const writePlan = (tx: Queryable, { id, plan }: RouteRow) =>
  tx.update(routes).set({ plan }).where(eq(routes.id, id));

export const showRoute = ({
  orgId: _orgId,
  seq: _seq,
  plan: _plan,
  pace: _pace,
  ...row
}: RouteRow): Route => ({
  ...row,
  taskIds: taskIdsOf(row.steps),
  departedAt: row.departedAt?.toISOString() ?? null,
  optimisedAt: row.optimisedAt?.toISOString() ?? null,
});

export async function remeasureRoutes(
  { tx, seq, driverIds }: OrgChange,
  outdated: Pick<RouteRow, 'id' | 'driverId'>[]
) {
  for (const { driverId } of outdated) driverIds.add(driverId);
  const ids = outdated.map(route => route.id);
  await tx
    .update(routes)
    .set({ measured: false, seq })
    .where(isAmong(routes.id, ids));
}

/** After a change of vehicle, places, hours or break. Past days keep the figures that they had. */
export async function remeasureDriverRoutes(
  { tx, seq, now, driverIds }: OrgChange,
  driverId: string
) {
  // No zone's today is earlier than yesterday in UTC.
  const earliestToday = addDays(toIso(now), -1);
  driverIds.add(driverId);
  await tx
    .update(routes)
    .set({ measured: false, seq })
    .where(
      and(
        eq(routes.driverId, driverId),
        gte(routes.date, earliestToday),
        sql`${routes.steps} <> '[]'`
      )
    );
}
