// One driver's day as planning sees it: what is begun, and what may still move.
import {
  driverOn,
  forPlanning,
  isReadyBy,
  isTask,
  isWaiting,
  loadedAtDepot,
  presentTrip,
  stepOf,
  stopsIn,
  vehicleStart,
  withBegunFirst,
  type Member,
  type Moment,
  type Point,
  type Route,
  type RouteProgress,
  type RouteSituation,
  type Task,
  type VehicleStart,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { members } from '../../db/schema';
import { notFound } from '../errors';
import { loadPaces, routePace } from '../learning/paces';
import { selectMembers } from '../rows/memberRows';
import type { RouteRow } from '../rows/routeRows';
import { loadStoredRoutes } from './storedRoutes';

/** A copy with other `waiting` stops is a proposal for that day. */
export interface DriverDay extends RouteProgress {
  /** With that date's hours and limits. */
  driver: ReturnType<typeof driverOn>;
  date: string;
  /** Missing until the driver has had a task that day. */
  route?: RouteRow;
  /** Those of the stored route, closed ones too. */
  tasks: Task[];
  /** Every drive takes this many times as long as the map says. */
  pace: number;
}

export interface DayStart extends VehicleStart {
  day: DriverDay;
  /** When the van left on the trip that it is on. Null until it leaves. */
  loadedMs: number | null;
  /** The waiting deliveries whose goods it took then. */
  loaded: Task[];
}

export const idsOf = (items: readonly { id: string }[]) =>
  items.map(item => item.id);

export const waitingTasksOf = (day: DriverDay) => day.waiting.filter(isTask);

/** Those of the tasks whose load this van would take on at the depot. */
export const fromDepot = (day: DriverDay, tasks: Task[]) =>
  loadedAtDepot(tasks, day.tasks).filter(
    ({ load, weight }) => load + weight > 0
  );

export const momentOf = (
  { clock }: Pick<ServerContext, 'clock'>,
  { timezone }: Pick<Moment, 'timezone'>
): Moment => ({ nowMs: clock.now().getTime(), timezone });

export const lastFixOf = ({ lastLat, lastLng, lastFixAt }: Member) =>
  lastLat === null || lastLng === null || lastFixAt === null
    ? null
    : { lat: lastLat, lng: lastLng, at: lastFixAt, underWay: true };

/** The active drivers: all of them, or those among `ids`. */
export const listDrivers = (db: Queryable, orgId: string, ids?: string[]) =>
  selectMembers(
    db,
    and(
      eq(members.orgId, orgId),
      eq(members.role, 'driver'),
      eq(members.active, true),
      ids && inArray(members.id, ids)
    )
  );

export async function loadDriverDays(
  db: Queryable,
  orgId: string,
  drivers: Member[],
  date: string
): Promise<DriverDay[]> {
  const paces = await loadPaces(db, orgId);
  const routes = await loadStoredRoutes(db, { orgId, date }, idsOf(drivers));
  return drivers.map(driver => {
    const {
      route,
      tasks = [],
      begun = [],
      waiting = [],
    } = routes.get(driver.id) ?? {};
    const pace = routePace(paces, driver, date);
    return {
      driver: driverOn(driver, date),
      date,
      route,
      tasks,
      pace,
      begun,
      waiting,
    };
  });
}

export async function loadDriverDay(
  db: Queryable,
  orgId: string,
  { driverId, date }: { driverId: string; date: string }
) {
  const drivers = await listDrivers(db, orgId, [driverId]);
  const [day] = await loadDriverDays(db, orgId, drivers, date);
  if (!day) throw notFound('driver');
  return day;
}

/** The whole route, without its break. Begun stops come first, and cancelled ones keep their places. */
export function stopsOf({ route, tasks, waiting }: DriverDay) {
  let used = 0;
  return withBegunFirst(stopsIn(route?.steps ?? [], tasks))
    .map(stop => (isWaiting(stop) ? waiting[used++] : stop))
    .filter(stop => stop !== undefined)
    .concat(waiting.slice(used));
}

type Legs = Pick<Route, 'legs' | 'returnLegs'>;

export const situationWith = (
  { date, driver, route }: DriverDay,
  { nowMs, timezone }: Moment,
  { tasks, steps }: { tasks: Task[]; steps: Route['steps'] },
  measured?: Legs
): RouteSituation => ({
  nowMs,
  timezone,
  date,
  driver,
  position: lastFixOf(driver),
  tasks,
  route: {
    steps,
    legs: measured?.legs ?? [],
    returnLegs: measured?.returnLegs ?? [],
    departedAt: route?.departedAt?.toISOString() ?? null,
  },
});

/** The day as the shared forecast and checks take it, by its stored legs unless others are given. */
export function situationOf(
  day: DriverDay,
  moment: Moment,
  measured: Legs | undefined = day.route
) {
  const stops = stopsOf(day);
  const order = { tasks: stops.filter(isTask), steps: stops.map(stepOf) };
  return situationWith(day, moment, order, measured);
}

export function lastLoading(
  day: DriverDay,
  situation: RouteSituation
): Pick<DayStart, 'loadedMs' | 'loaded'> {
  const trip = presentTrip(situation, day);
  const ready = trip?.tasks.filter(task => isReadyBy(task, trip.leftMs));
  return {
    loadedMs: trip?.leftMs ?? null,
    loaded: ready ? fromDepot(day, ready) : [],
  };
}

export function startOf(
  day: DriverDay,
  moment: Moment,
  origin?: Point
): DayStart {
  const situation = forPlanning({ ...situationOf(day, moment), origin });
  return {
    ...vehicleStart(situation, day.begun),
    day,
    ...lastLoading(day, situation),
  };
}
