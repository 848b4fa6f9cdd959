// The order that each route had before an import, so that Undo gives tasks their places back.
import { routeKey, type RouteDay } from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import type { ImportedRoute } from '../../../db/schema';
import { loadRoutes, type RouteRow } from '../../rows/routeRows';

async function presentVersions({ tx }: OrgChange, days: RouteDay[]) {
  const routes = await loadRoutes(tx, days);
  return new Map(routes.map(route => [routeKey(route), route.version]));
}

/** Those of the routes that have changed since they were loaded. */
export async function changedRoutes(change: OrgChange, before: RouteRow[]) {
  const versions = await presentVersions(change, before);
  return before.flatMap((route): ImportedRoute[] => {
    const { driverId, date, steps } = route;
    const version = versions.get(routeKey(route))!;
    return version === route.version
      ? []
      : [{ driverId, date, steps, version }];
  });
}

/** A route that one import saves twice goes back to its first order, unless someone changed it between the two. */
export function joinRoutes(earlier: ImportedRoute[], later: ImportedRoute[]) {
  const byKey = new Map(earlier.map(route => [routeKey(route), route]));
  for (const route of later) {
    const first = byKey.get(routeKey(route));
    const { steps } = first?.version === route.version - 1 ? first : route;
    byKey.set(routeKey(route), { ...route, steps });
  }
  return [...byKey.values()];
}

/** Those that are still as the import left them. */
export async function untouchedRoutes(
  change: OrgChange,
  routes: ImportedRoute[]
) {
  const versions = await presentVersions(change, routes);
  return routes.filter(
    route => versions.get(routeKey(route)) === route.version
  );
}
