// Where one more stop goes best in each vehicle's route, and what it adds there.
import { checkProblem, excess } from '../model/problem';
import type { Problem } from '../types';
import { delayOf, totalsOf } from './schedule';

export interface Insertion {
  vehicle: number;
  /** The index that the stop takes in the route. */
  position: number;
  /** Within capacity, and nothing gets later past a window or the hours. */
  fits: boolean;
  /** Seconds of driving and service. */
  addedTime: number;
  addedDistance: number;
  addedLateStops: number;
  addedLateness: number;
  addedOvertime: number;
  addedOverload: number;
}

const addedDelay = (insertion: Insertion) =>
  excess(insertion.addedLateness + insertion.addedOvertime, 0);

/** Those that fit, by the time that they add; then the rest, by how nearly they fit. */
export const bestInsertionFirst = (a: Insertion, b: Insertion) =>
  a.addedOverload - b.addedOverload ||
  addedDelay(a) - addedDelay(b) ||
  a.addedTime - b.addedTime;

function insertionsInto(
  problem: Problem,
  vehicle: number,
  route: readonly number[],
  stop: number
) {
  const measure = (order: readonly number[]) =>
    totalsOf(problem, problem.vehicles[vehicle]!, order);
  const before = measure(route);
  const insertions: Insertion[] = [];
  for (let position = 0; position <= route.length; position++) {
    const after = measure(route.toSpliced(position, 0, stop));
    if (after.missingLegs > before.missingLegs) continue;
    const addedOverload = excess(after.overload, before.overload);
    insertions.push({
      vehicle,
      position,
      fits: !addedOverload && !excess(delayOf(after), delayOf(before)),
      addedTime: after.driving - before.driving + problem.stops[stop]!.service,
      addedDistance: after.distance - before.distance,
      addedLateStops: after.lateStops - before.lateStops,
      addedLateness: after.lateness - before.lateness,
      addedOvertime: after.overtime - before.overtime,
      addedOverload,
    });
  }
  return insertions;
}

/**
 * One insertion for each vehicle with a road to the stop, best first.
 * `routes[v]` is vehicle v's current order, without the stop.
 */
export function rankInsertions(
  problem: Problem,
  routes: readonly (readonly number[])[],
  stop: number
): Insertion[] {
  checkProblem(problem);
  return routes
    .flatMap((route, vehicle) =>
      insertionsInto(problem, vehicle, route, stop)
        .sort(bestInsertionFirst)
        .slice(0, 1)
    )
    .sort(bestInsertionFirst);
}
