// Where one more job goes best in each vehicle's route, and what it adds there.
import { fillRoutes } from '../fleet/fill';
import { tolerate } from '../fleet/tolerate';
import { checkProblem } from '../model/checkProblem';
import { Model } from '../model/model';
import { excess, jobOf, missingSkills, stopsIn } from '../model/problem';
import { copyNetwork } from '../model/roads';
import { lenientPenalties } from '../search/penalties';
import type { Problem, Route } from '../types';
import { isolate } from './isolate';
import { misloadOf, scheduleRoute } from './schedule';

export interface Insertion {
  vehicle: number;
  /** With the job, and any reload that it needs. */
  route: Route;
  /** The index of the job's first stop in that route. */
  position: number;
  /** The vehicle has the skills, and nothing goes further past a limit. */
  fits: boolean;
  lacksSkills: boolean;
  /** Seconds of driving, service and reloading. */
  addedTime: number;
  addedDistance: number;
  addedLateStops: number;
  addedLateness: number;
  /** Past the hours and the longest day. */
  addedOvertime: number;
  addedOverload: number;
}

const addedDelay = ({
  addedLateness,
  addedOvertime,
}: Pick<Insertion, 'addedLateness' | 'addedOvertime'>) =>
  excess(addedLateness + addedOvertime, 0);

/** Those that fit, by the time that they add; then the rest, by how nearly they fit. */
export const bestInsertionFirst = (a: Insertion, b: Insertion) =>
  Number(a.lacksSkills) - Number(b.lacksSkills) ||
  a.addedOverload - b.addedOverload ||
  addedDelay(a) - addedDelay(b) ||
  a.addedTime - b.addedTime;

/** The route with the job in its cheapest valid place, or else where it does the least harm. Null without a road. */
function withJob(
  problem: Problem,
  vehicle: number,
  route: Route,
  job: number[]
) {
  const { alone, inward, outward } = isolate(
    problem,
    vehicle,
    [...job, ...stopsIn(route)],
    'durations'
  );
  const routes = [inward(route)];
  const tolerant = tolerate(alone, routes);
  const van = { ...tolerant.vehicles[0]!, locked: [], full: false };
  const model = new Model({ ...tolerant, vehicles: [van] }, copyNetwork(alone));
  const valid = fillRoutes(model, routes, [0]);
  const [found] = valid[0]!.includes(0)
    ? valid
    : fillRoutes(model, valid, [0], lenientPenalties());
  return found!.includes(0) ? outward(found!) : null;
}

function insertionInto(
  problem: Problem,
  vehicle: number,
  current: Route,
  job: number[]
): Insertion[] {
  const route = withJob(problem, vehicle, current, job);
  if (!route) return [];
  const before = scheduleRoute(problem, vehicle, current);
  const after = scheduleRoute(problem, vehicle, route);
  const added = {
    addedTime: after.driving + after.service - before.driving - before.service,
    addedDistance: after.distance - before.distance,
    addedLateStops: after.lateStops - before.lateStops,
    addedLateness: after.lateness - before.lateness,
    addedOvertime:
      after.overtime +
      after.excessDuration -
      before.overtime -
      before.excessDuration,
    addedOverload: excess(misloadOf(after), misloadOf(before)),
  };
  const lacksSkills = job.some(
    stop =>
      missingSkills(problem.vehicles[vehicle]!, problem.stops[stop]!).length > 0
  );
  const fits = !lacksSkills && !added.addedOverload && !addedDelay(added);
  const position = route.indexOf(job[0]!);
  return [{ vehicle, route, position, fits, lacksSkills, ...added }];
}

/**
 * One insertion for each vehicle with a road to the job of `stop`, best first.
 * `routes[v]` is vehicle v's route as it stands, without that job.
 */
export function rankInsertions(
  problem: Problem,
  routes: readonly Route[],
  stop: number
): Insertion[] {
  checkProblem(problem);
  const job = jobOf(problem, stop);
  return routes
    .flatMap((route, vehicle) => insertionInto(problem, vehicle, route, job))
    .sort(bestInsertionFirst);
}
