// Keeps plans within the most stops that a route may have, which the planner does not know.
import type { Route, Vehicle } from '@vanward/planner';
import { isTask, MAX_ROUTE_STOPS, RELOAD } from '@vanward/shared';
import { waitingTasksOf, type DriverDay } from '../driverDays';
import { isUrgent, jobsIn, type Job } from '../solving/goods';
import type { Posed } from '../solving/problem';

/** Posed as a skill that every stop needs. A firm's own skills are in lower case. */
const ROOM = 'ROOM';

/** Those of `added` that would take the stored day past the limit, if `planned` were its waiting stops. Urgent ones come out last. */
export function jobsPastLimit(
  stored: DriverDay,
  planned: DriverDay['waiting'],
  added: Job[]
) {
  const behind = stored.tasks.length - waitingTasksOf(stored).length;
  let excess = behind + planned.filter(isTask).length - MAX_ROUTE_STOPS;
  const lastFirst = added
    .toReversed()
    .sort((a, b) => Number(isUrgent(a)) - Number(isUrgent(b)));
  return lastFirst.filter(job => (excess -= job.length) + job.length > 0);
}

export const isClosed = ({ problem }: Posed, van: Vehicle) =>
  !!problem.stops[0]?.skills?.includes(ROOM) && !van.skills?.includes(ROOM);

/** Locks each route that is too long at the limit, and bars its van from other stops. Says whether there was one. */
export function closeFullRoutes(posed: Posed, routes: Route[]) {
  const { stops, vehicles } = posed.problem;
  const full = routes.filter((route, vehicle) => {
    const van = vehicles[vehicle]!;
    const planned = route.map(step => posed.tasks[step] ?? RELOAD);
    const locked = new Set(van.locked);
    const added = route.flatMap(step =>
      locked.has(step) || stops[step]?.aboard !== undefined
        ? []
        : (posed.tasks[step] ?? [])
    );
    const dropped = new Set(
      jobsPastLimit(posed.starts[vehicle]!.day, planned, jobsIn(added)).flat()
    );
    if (dropped.size === 0) return false;

    if (!stops[0]!.skills?.includes(ROOM))
      for (const each of [...stops, ...vehicles])
        each.skills = [...(each.skills ?? []), ROOM];
    van.skills = van.skills!.filter(skill => skill !== ROOM);
    van.locked = posed.routeOf(
      vehicle,
      planned.filter(stop => !isTask(stop) || !dropped.has(stop))
    );
    return true;
  });
  return full.length > 0;
}
