// Reading a caller's problem, with its defaults.
import type { Interval, Matrix, Problem, Route, Stop, Vehicle } from '../types';

/** Stands in a route wherever the vehicle reloads. */
export const RELOAD = -1;

/** Sums of fractions may overshoot a limit by this much and still meet it. */
export const TOLERANCE = 1e-6;

export function excess(value: number, limit: number) {
  return value > limit + TOLERANCE ? value - limit : 0;
}

export const stopsIn = (route: Route) => route.filter(step => step !== RELOAD);

export function profileOf(problem: Problem, vehicle: Vehicle) {
  return problem.profiles[vehicle.profile ?? 0]!;
}

/** The open end of a route is no distance from anywhere. */
export function between(matrix: Matrix, from?: number, to?: number) {
  if (from === undefined || to === undefined) return 0;
  return matrix[from * Math.sqrt(matrix.length) + to]!;
}

/** The break, if the hours leave room for it, with a window that opens no sooner than they do. */
export function breakOf({ break: wanted, hours }: Vehicle) {
  if (!wanted || wanted.window.to < hours.from) return undefined;
  const { duration, window } = wanted;
  const from = Math.max(window.from, hours.from);
  if (from + duration > hours.to) return undefined;
  return { duration, window: { from, to: window.to } };
}

/** In order, and with those that overlap joined. */
export function windowsOf({ windows = [] }: Stop) {
  if (windows.length < 2) return windows;
  const joined: Interval[] = [];
  for (const { from, to } of windows.toSorted((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

/** Goods that are aboard wait for nothing. */
export const releaseOf = ({ release = -Infinity, aboard }: Stop) =>
  aboard === undefined ? release : -Infinity;

export const loadedAtOf = ({ underWay, hours }: Vehicle) =>
  Math.min(underWay?.loadedAt ?? Infinity, hours.from);

export const hasLoad = ({ delivery = [], pickup = [] }: Stop) =>
  [...delivery, ...pickup].some(amount => amount > 0);

export const missingSkills = ({ skills }: Vehicle, stop: Stop) =>
  stop.skills?.filter(skill => !skills?.includes(skill)) ?? [];

/** The stops of the job that `stop` is part of, pickup first. */
export function jobOf({ stops }: Problem, stop: number) {
  const { drop } = stops[stop]!;
  if (drop !== undefined) return [stop, drop];
  const pickup = stops.findIndex(other => other.drop === stop);
  return pickup < 0 ? [stop] : [pickup, stop];
}

/** The route less any pair that is not in it whole and pickup first. */
export function withWholePairs({ stops }: Problem, route: Route) {
  if (route.length === 0) return route;
  const positions = new Map(route.map((step, position) => [step, position]));
  const broken = new Set<number>();
  stops.forEach(({ drop }, pickup) => {
    if (drop === undefined) return;
    const first = positions.get(pickup) ?? Infinity;
    if (first > (positions.get(drop) ?? -1)) broken.add(pickup).add(drop);
  });
  return route.filter(step => !broken.has(step));
}
