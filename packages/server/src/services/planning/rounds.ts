// A round is one driver's day as planning sees it: what is started, and what may still move.
import { isActive, toMillis, type Member, type Task } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { members } from '../../db/schema';
import { notFound } from '../errors';
import { loadRoutes, type RouteRow } from '../rows/routeRows';
import { isDrivenTo, loadTasks, showTasks } from '../rows/taskRows';
import { selectMembers } from '../rows/memberRows';

export interface Round {
  driver: Member;
  date: string;
  /** Missing until the driver has had a task that day. */
  route?: RouteRow;
  /** In the order in which they were worked, so a task under way comes last. */
  started: Task[];
  waiting: Task[];
  /** The load that started tasks leave in the van. */
  aboard: number;
}

const inWorkedOrder = (a: Task, b: Task) =>
  Number(isActive(a.state)) - Number(isActive(b.state)) ||
  toMillis(a.stateAt) - toMillis(b.stateAt);

const isAboard = ({ state, type }: Task) =>
  state !== (type === 'pickup' ? 'failed' : 'completed');

export const idsOf = (items: readonly { id: string }[]) =>
  items.map(item => item.id);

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

export async function loadRounds(
  db: Queryable,
  orgId: string,
  drivers: Member[],
  date: string
): Promise<Round[]> {
  const routes = await loadRoutes(
    db,
    drivers.map(driver => ({ driverId: driver.id, date }))
  );
  const rows = await loadTasks(
    db,
    orgId,
    routes.flatMap(route => route.taskIds)
  );
  const shown = await showTasks(
    db,
    [...rows.values()].filter(isDrivenTo),
    routes
  );
  const tasks = new Map(shown.map(task => [task.id, task]));

  return drivers.map(driver => {
    const route = routes.find(({ driverId }) => driverId === driver.id);
    const stops = route?.taskIds.flatMap(id => tasks.get(id) ?? []) ?? [];
    const started = stops.filter(stop => stop.state !== 'assigned');
    return {
      driver,
      date,
      route,
      started: started.sort(inWorkedOrder),
      waiting: stops.filter(stop => stop.state === 'assigned'),
      aboard: started
        .filter(isAboard)
        .reduce((sum, stop) => sum + stop.load, 0),
    };
  });
}

export async function loadRound(
  db: Queryable,
  orgId: string,
  { driverId, date }: { driverId: string; date: string }
) {
  const drivers = await listDrivers(db, orgId, [driverId]);
  const [round] = await loadRounds(db, orgId, drivers, date);
  if (!round) throw notFound('driver');
  return round;
}

/** The route's whole list with other waiting stops. Started and closed tasks keep their places. */
export function listWith(
  { route, waiting }: Round,
  stops: readonly { id: string }[]
) {
  const replaced = new Set(idsOf(waiting));
  const queue = idsOf(stops);
  const filled = (route?.taskIds ?? []).flatMap(id =>
    replaced.has(id) ? (queue.shift() ?? []) : id
  );
  return [...filled, ...queue];
}
