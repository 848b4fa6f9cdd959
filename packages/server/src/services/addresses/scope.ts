// Which area to search, and around which point.
import type { SearchScope } from '@vanward/region';
import type { Point } from '@vanward/shared';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import { addressProfiles, areas, members, tasks } from '../../db/schema';
import { openStore } from './store';

const RECENT_TASKS = 51;

const currentArea = prepared(db =>
  db
    .select({ bounds: areas.bounds, profile: addressProfiles })
    .from(areas)
    .innerJoin(addressProfiles, eq(addressProfiles.areaId, areas.id))
    .where(eq(areas.current, true))
    .prepare('address_area')
);

const recentStops = prepared(db =>
  db
    .select({ lat: tasks.lat, lng: tasks.lng })
    .from(tasks)
    .where(eq(tasks.orgId, sql.placeholder('orgId')))
    .orderBy(desc(tasks.seq))
    .limit(RECENT_TASKS)
    .prepare('address_recent_stops')
);

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[values.length >> 1]!;

/** One stray pin cannot move it. */
export const middleOf = (pins: Point[]): Point => ({
  lat: median(pins.map(({ lat }) => lat)),
  lng: median(pins.map(({ lng }) => lng)),
});

/** The middle of the latest tasks; before any task, where a driver starts. */
export async function centreOfWork(
  db: Queryable,
  orgId: string
): Promise<Point | undefined> {
  const stops = await recentStops(db).execute({ orgId });
  if (stops.length > 0) return middleOf(stops);
  const [driver] = await db
    .select({ start: members.startPlace })
    .from(members)
    .where(and(eq(members.orgId, orgId), isNotNull(members.startPlace)))
    .limit(1);
  return driver?.start ?? undefined;
}

/** Undefined while no area is imported. Without `near`, the search centres on the area. */
export async function openScope(
  db: Queryable,
  near: Point | undefined
): Promise<SearchScope | undefined> {
  const [area] = await currentArea(db).execute();
  if (!area) return undefined;
  const [west, south, east, north] = area.bounds ?? [0, 0, 0, 0];
  return {
    store: openStore(db, area.profile.areaId),
    profile: area.profile,
    near: near ?? { lat: (south + north) / 2, lng: (west + east) / 2 },
  };
}
