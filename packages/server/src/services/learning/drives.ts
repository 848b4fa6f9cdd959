// Sets the drive to each timed visit beside the map's time for it. It needs only the taps.
import {
  clockTimeIn,
  dateIn,
  HOUR_MS,
  MINUTE_MS,
  TASK_TYPES,
  toMillis,
  weekdayOf,
} from '@vanward/shared';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lt,
  notExists,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { rowWriter } from '../../db/bulk';
import { changeOrg } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { drives, members, routes, visits } from '../../db/schema';
import { IN_ONE_GO_S } from '../visits/doorTime';

const AT_A_TIME = 200;
/** After a longer pause, the van sets out from its start place. */
const OVERNIGHT_MS = 6 * HOUR_MS;
/** A shorter pause before Start is part of getting away. A longer one is a break or a wait. */
const GETTING_AWAY_MS = 3 * MINUTE_MS;
/** A shorter drive says more about parking than about pace. */
const SHORTEST_MAP_S = 30;
/** No van beats the map by more, so its Start was tapped late. */
const FASTEST_PACE = 0.3;
const SLOWEST_PACE = 8;

function loadNewVisits(db: Queryable, orgId: string, since: Date) {
  const earlier = alias(visits, 'earlier');
  const previous = db
    .select({
      taskId: earlier.taskId,
      number: earlier.number,
      lat: earlier.lat,
      lng: earlier.lng,
      arrivedAt: earlier.arrivedAt,
      endedAt: earlier.endedAt,
    })
    .from(earlier)
    .where(
      and(
        eq(earlier.driverId, visits.driverId),
        lt(earlier.driveEndedAt, visits.driveEndedAt)
      )
    )
    .orderBy(desc(earlier.driveEndedAt))
    .limit(1)
    .as('previous');
  const itsDrive = db
    .select({ at: drives.at })
    .from(drives)
    .where(
      and(
        eq(drives.orgId, visits.orgId),
        eq(drives.taskId, visits.taskId),
        eq(drives.visitNumber, visits.number)
      )
    );
  const { taskId, number, lat, lng, arrivedAt, endedAt } = previous;
  return db
    .select({
      visit: visits,
      previous: { taskId, number, lat, lng, arrivedAt, endedAt },
      vehicle: members.vehicle,
      startPlace: members.startPlace,
      reloadsAt: sql<
        string[] | null
      >`jsonb_path_query_array(${routes.steps}, '$[*].doneAt')`,
    })
    .from(visits)
    .innerJoin(members, eq(members.id, visits.driverId))
    .leftJoin(
      routes,
      and(eq(routes.driverId, visits.driverId), eq(routes.date, visits.date))
    )
    .leftJoinLateral(previous, sql`true`)
    .where(
      and(
        eq(visits.orgId, orgId),
        inArray(visits.type, TASK_TYPES),
        gte(visits.endedAt, since),
        isNotNull(visits.doorSeconds),
        notExists(itsDrive)
      )
    )
    .limit(AT_A_TIME);
}
type NewVisit = Awaited<ReturnType<typeof loadNewVisits>>[number];

/** Where the van came from, and when its work there ended. Null if that is not known. */
function originOf({ visit, previous, startPlace, reloadsAt }: NewVisit) {
  const arrivedMs = Number(visit.arrivedAt);
  const leftMs = Number(previous?.endedAt ?? 0);
  const hasReloaded = reloadsAt
    ?.map(toMillis)
    .some(ms => leftMs <= ms && ms <= arrivedMs);
  if (hasReloaded || arrivedMs - leftMs > OVERNIGHT_MS)
    return startPlace && { place: startPlace, leftMs: null };
  return previous?.arrivedAt ? { place: previous, leftMs } : null;
}

function secondsDriven(
  { startedAt, arrivedAt, windowStart }: NewVisit['visit'],
  leftMs: number | null,
  mapSeconds: number
) {
  if (!startedAt || !arrivedAt || mapSeconds < SHORTEST_MAP_S) return null;
  // A driver who arrives just as the window opens has waited on the way.
  if (windowStart && Math.abs(+arrivedAt - +windowStart) < 2 * MINUTE_MS)
    return null;
  const since = (ms: number) => Math.round((+arrivedAt - ms) / 1000);
  const isPlausible = (seconds: number) =>
    seconds >= mapSeconds * FASTEST_PACE &&
    seconds <= mapSeconds * SLOWEST_PACE;
  const departures = [leftMs ?? +startedAt, +startedAt];
  if (+startedAt - departures[0]! > GETTING_AWAY_MS) departures.reverse();
  return departures.map(since).find(isPlausible) ?? null;
}

/** A Complete that was tapped only at the next door counts that drive as time at its own. */
async function discountLateComplete(
  context: ServerContext,
  { visit, previous }: NewVisit,
  mapSeconds: number
) {
  const betweenMs = Number(visit.arrivedAt) - Number(previous?.endedAt);
  if (
    previous &&
    betweenMs < IN_ONE_GO_S * 1000 &&
    mapSeconds * FASTEST_PACE > IN_ONE_GO_S
  )
    // Other changes rewrite whole visits, so this one too must hold the firm's lock.
    await changeOrg(context, visit.orgId, ({ tx }) =>
      tx
        .update(visits)
        .set({ doorSeconds: null })
        .where(
          and(
            eq(visits.orgId, visit.orgId),
            eq(visits.taskId, previous.taskId),
            eq(visits.number, previous.number)
          )
        )
    );
}

async function measureDrive(
  context: ServerContext,
  timezone: string,
  found: NewVisit
): Promise<typeof drives.$inferSelect> {
  const { visit, vehicle } = found;
  const origin = originOf(found);
  const trip =
    origin && (await context.roads.route([origin.place, visit], vehicle));
  const mapSeconds = trip?.offRoad.length === 0 ? trip.durationS : 0;
  await discountLateComplete(context, found, mapSeconds);
  const seconds = origin && secondsDriven(visit, origin.leftMs, mapSeconds);
  const halfwayMs = Number(visit.arrivedAt) - (seconds ?? 0) * 500;
  return {
    orgId: visit.orgId,
    taskId: visit.taskId,
    visitNumber: visit.number,
    at: visit.endedAt!,
    vehicle,
    hourOfWeek:
      (Number(weekdayOf(dateIn(halfwayMs, timezone))) - 1) * 24 +
      parseInt(clockTimeIn(halfwayMs, timezone)),
    seconds,
    mapSeconds,
    estimated: trip?.estimated ?? false,
  };
}

const writeDrives = rowWriter(drives, [
  drives.orgId,
  drives.taskId,
  drives.visitNumber,
]);

export async function recordDrives(
  context: ServerContext,
  { orgId, timezone }: { orgId: string; timezone: string },
  since: Date
) {
  const { db, turns, changes } = context;
  for (let isMore = true; isMore && !changes.closed;) {
    const found = await loadNewVisits(db, orgId, since);
    const rows = [];
    for (const visit of found)
      rows.push(await measureDrive(context, timezone, visit));
    // Two rounds may overlap, and would deadlock if they wrote in different orders.
    rows.sort((a, b) => +a.at - +b.at || a.taskId.localeCompare(b.taskId));
    await writeDrives(db, rows);
    isMore = found.length === AT_A_TIME;
    await turns.giveWay(orgId);
  }
}
