// Moves the limits that given routes already break to where they stand, so that no added stop makes them worse.
import { breakOf, RELOAD } from '../model/problem';
import { applyChanges, limitsPassed, loadedWith } from '../remedies/changes';
import {
  keepsLimits,
  misloadOf,
  scheduleRoute,
  type Schedule,
} from '../route/schedule';
import type { Problem, Route } from '../types';

/** The present trip is taken to be as the route has it, with its goods aboard. */
function putAboard(
  problem: Problem,
  vehicle: number,
  route: Route,
  { firstTripLoad }: Schedule
): Problem {
  const trip = route.includes(RELOAD)
    ? route.slice(0, route.indexOf(RELOAD))
    : route;
  const van = problem.vehicles[vehicle]!;
  const loaded = loadedWith(van, firstTripLoad);
  return {
    ...problem,
    stops: problem.stops.map((stop, index) => {
      if (trip.includes(index))
        return { ...stop, aboard: vehicle, thisTrip: true };
      return route.includes(index) ? { ...stop, thisTrip: false } : stop;
    }),
    vehicles: problem.vehicles.with(vehicle, {
      ...van,
      underWay: van.underWay && { ...van.underWay, loaded },
    }),
  };
}

function tolerateRoute(
  problem: Problem,
  route: Route,
  vehicle: number
): Problem {
  const schedule = scheduleRoute(problem, vehicle, route);
  if (keepsLimits(schedule)) return problem;

  const loaded =
    misloadOf(schedule) > schedule.overload
      ? putAboard(problem, vehicle, route, schedule)
      : problem;
  const eased = applyChanges(
    loaded,
    limitsPassed(loaded, vehicle, scheduleRoute(loaded, vehicle, route))
  );
  const { full, break: wanted } = problem.vehicles[vehicle]!;
  eased.vehicles[vehicle] = {
    ...eased.vehicles[vehicle]!,
    // Longer hours must not make room for a break that the route was timed without.
    break: breakOf(problem.vehicles[vehicle]!) && wanted,
    // Nor may other stops come to use what only these were allowed.
    full: full || schedule.overload > 0,
    locked: route,
  };
  return eased;
}

/** `routes[v]` is vehicle v's. One that breaks a limit is locked as it is. */
export const tolerate = (problem: Problem, routes: readonly Route[]) =>
  routes.reduce(tolerateRoute, problem);
