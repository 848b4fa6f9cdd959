// The checks that a caller's problem must pass.
import type { Interval, Load, Problem, Route, Stop, Vehicle } from '../types';
import { hasLoad, RELOAD, stopsIn, withWholePairs } from './problem';

function demand(condition: boolean, message: string) {
  if (!condition) throw new RangeError(message);
}

const isIndex = (index: number | undefined, length: number) =>
  index === undefined ||
  (Number.isInteger(index) && index >= 0 && index < length);

const isAmount = (amount = 0) => Number.isFinite(amount) && amount >= 0;

const isLoad = (load: Load = []) => load.every(isAmount);

const isInterval = (interval?: Interval) =>
  !interval || (Number.isFinite(interval.from) && interval.from <= interval.to);

const areDistinct = (stops: number[]) => new Set(stops).size === stops.length;

function holdEachStopOnce({ stops }: Problem, routes: readonly Route[]) {
  const held = routes.flatMap(stopsIn);
  return held.every(stop => isIndex(stop, stops.length)) && areDistinct(held);
}

const placesIn = ({ profiles }: Problem) =>
  Math.sqrt(profiles[0]?.durations.length ?? 0);

function checkStop(problem: Problem, stop: Stop, name: string) {
  const { stops, vehicles } = problem;
  const { windows = [], release = 0, priority = 0, drop } = stop;
  demand(
    isIndex(stop.place, placesIn(problem)),
    `${name} lies outside the matrices.`
  );
  demand(isAmount(stop.service), `${name} has an invalid service time.`);
  demand(
    isLoad(stop.delivery) && isLoad(stop.pickup),
    `${name} has an invalid load.`
  );
  demand(windows.every(isInterval), `${name} has an invalid window.`);
  demand(Number.isFinite(release), `${name} has an invalid release.`);
  demand(isIndex(priority, Infinity), `${name} has an invalid priority.`);
  demand(
    isIndex(stop.aboard, vehicles.length) &&
      isIndex(stop.preferredVehicle, vehicles.length),
    `${name} names a vehicle that does not exist.`
  );
  if (drop === undefined) return;
  demand(
    isIndex(drop, stops.length),
    `${name} has a drop that does not exist.`
  );
  demand(
    !hasLoad({ ...stop, pickup: [] }) && !hasLoad(stops[drop]!),
    `${name} and its drop can have no load but its pickup.`
  );
}

function checkVehicle(problem: Problem, vehicle: Vehicle, name: string) {
  const { profile = 0, capacity = [], maxDuration = 0, underWay } = vehicle;
  const reload = vehicle.reload ?? vehicle.possibleReload;
  demand(isIndex(profile, problem.profiles.length), `${name} has no profile.`);
  demand(
    [vehicle.start, vehicle.end, reload?.place].every(place =>
      isIndex(place, placesIn(problem))
    ),
    `${name} starts, reloads or ends outside the matrices.`
  );
  demand(
    isInterval(vehicle.hours) &&
      maxDuration >= 0 &&
      Number.isFinite(underWay?.since ?? 0),
    `${name} has invalid hours.`
  );
  demand(
    isInterval(vehicle.break?.window) && isAmount(vehicle.break?.duration),
    `${name} has an invalid break.`
  );
  demand(
    isAmount(reload?.duration) &&
      (!!vehicle.reload || !vehicle.locked?.includes(RELOAD)),
    `${name} has an invalid reload.`
  );
  demand(
    capacity.every(amount => amount >= 0) &&
      isLoad(underWay?.loaded) &&
      isLoad(underWay?.collected),
    `${name} has an invalid load.`
  );
}

/** Throws a RangeError that names the first fault. */
export function checkProblem(problem: Problem) {
  const { profiles, stops, vehicles } = problem;
  const places = placesIn(problem);
  for (const { durations, distances, costs = durations } of profiles) {
    demand(
      Number.isInteger(places) &&
        [durations, distances, costs].every(
          ({ length }) => length === places ** 2
        ),
      'The matrices must be square and of one size.'
    );
  }
  stops.forEach((stop, index) => checkStop(problem, stop, `Stop ${index}`));
  vehicles.forEach((vehicle, index) =>
    checkVehicle(problem, vehicle, `Vehicle ${index}`)
  );
  demand(
    areDistinct(
      stops.flatMap(({ drop }, pickup) =>
        drop === undefined ? [] : [pickup, drop]
      )
    ),
    'A stop can be in only one pair.'
  );
  demand(
    holdEachStopOnce(
      problem,
      vehicles.map(vehicle => vehicle.locked ?? [])
    ),
    'Each locked stop must exist and be locked once.'
  );
  demand(
    holdEachStopOnce(
      problem,
      vehicles.map(vehicle => vehicle.current ?? [])
    ),
    'Each stop of a current route must exist and be in one route.'
  );
}

/** The same for routes that are to stay as they are. */
export function checkRoutes(problem: Problem, routes: readonly Route[]) {
  const { vehicles } = problem;
  demand(
    routes.length === vehicles.length,
    'There must be one route for each vehicle.'
  );
  demand(
    holdEachStopOnce(problem, routes),
    'Each stop of a route must exist and be in one route.'
  );
  routes.forEach((route, index) => {
    demand(
      withWholePairs(problem, route).length === route.length,
      `Route ${index} parts or reverses a pair.`
    );
    demand(
      !!vehicles[index]!.reload || !route.includes(RELOAD),
      `Route ${index} has a reload that its vehicle cannot make.`
    );
  });
}
