// Reading a caller's problem: its defaults, and the checks that it must pass.
import type { Interval, Matrix, Problem, Vehicle } from '../types';

/** Sums of fractions may overshoot a limit by this much and still meet it. */
export const TOLERANCE = 1e-6;

export function excess(value: number, limit: number) {
  return value > limit + TOLERANCE ? value - limit : 0;
}

export function profileOf(problem: Problem, vehicle: Vehicle) {
  return problem.profiles[vehicle.profile ?? 0]!;
}

/** The open end of a route is no distance from anywhere. */
export function between(matrix: Matrix, from?: number, to?: number) {
  if (from === undefined || to === undefined) return 0;
  return matrix[from * Math.sqrt(matrix.length) + to]!;
}

export function breakOf({ break: pause, hours }: Vehicle) {
  if (!pause || pause.window.to < hours.from) return undefined;
  const earliestEnd = Math.max(pause.window.from, hours.from) + pause.duration;
  return earliestEnd <= hours.to ? pause : undefined;
}

function demand(condition: boolean, message: string) {
  if (!condition) throw new RangeError(message);
}

const isIndex = (index: number | undefined, length: number) =>
  index === undefined ||
  (Number.isInteger(index) && index >= 0 && index < length);

const isAmount = (amount = 0) => Number.isFinite(amount) && amount >= 0;

const isInterval = (interval?: Interval) =>
  !interval || (Number.isFinite(interval.from) && interval.from <= interval.to);

/** Throws a RangeError that names the first fault. */
export function checkProblem({ profiles, stops, vehicles }: Problem) {
  const cells = profiles[0]?.durations.length ?? 0;
  const places = Math.sqrt(cells);
  for (const { durations, distances, costs = durations } of profiles) {
    demand(
      Number.isInteger(places) &&
        [durations, distances, costs].every(({ length }) => length === cells),
      'The matrices must be square and of one size.'
    );
  }
  stops.forEach(({ place, service, load, window }, index) => {
    const name = `Stop ${index}`;
    demand(isIndex(place, places), `${name} lies outside the matrices.`);
    demand(isAmount(service), `${name} has an invalid service time.`);
    demand(isAmount(load), `${name} has an invalid load.`);
    demand(isInterval(window), `${name} has an invalid window.`);
  });
  vehicles.forEach((vehicle, index) => {
    const name = `Vehicle ${index}`;
    const { profile = 0, start, end, hours, capacity = 0, aboard } = vehicle;
    demand(isIndex(profile, profiles.length), `${name} has no profile.`);
    demand(
      isIndex(start, places) && isIndex(end, places),
      `${name} starts or ends outside the matrices.`
    );
    demand(isInterval(hours), `${name} has invalid hours.`);
    demand(
      isInterval(vehicle.break?.window) && isAmount(vehicle.break?.duration),
      `${name} has an invalid break.`
    );
    demand(capacity >= 0 && isAmount(aboard), `${name} has an invalid load.`);
  });
  const locked = vehicles.flatMap(vehicle => vehicle.locked ?? []);
  demand(
    locked.every(stop => isIndex(stop, stops.length)) &&
      new Set(locked).size === locked.length,
    'Each locked stop must exist and be locked once.'
  );
}
