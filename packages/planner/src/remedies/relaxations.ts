// The ways to loosen a problem for jobs that do not fit it, from the gentlest to the boldest.
import { breakOf, missingSkills, windowsOf } from '../model/problem';
import { keepsLimits, scheduleRoute } from '../route/schedule';
import type { Problem, Route } from '../types';
import { applyChanges, type Change } from './changes';

export interface Relaxation {
  reloads?: boolean;
  /** Seconds added to the hours and the longest day of each vehicle, and to the jobs' last windows. */
  day?: number;
  window?: number;
  /** A share of each capacity that is added to it. */
  capacity?: number;
  /** Whether the jobs' releases are waived. */
  release?: boolean;
  /** Whether their skills are. Those that no vehicle has always are. */
  skills?: boolean;
}

const EXTRA_SECONDS = [900, 3600, 3 * 3600, Infinity];
const EXTRA_CAPACITY = [0.1, 0.5, Infinity];

const ALL_TIME = { reloads: true, day: Infinity, window: Infinity };
const ALL_LIMITS = { ...ALL_TIME, capacity: Infinity, release: true };

export const NO_RELEASE: Relaxation = { release: true };

/** Time is easier to find than a bigger van. What does not fit the last of a stage fits none of it. */
export const STAGES: Relaxation[][] = [
  [
    {},
    { reloads: true },
    ...EXTRA_SECONDS.flatMap(extra => [
      { day: extra },
      { window: extra },
      { reloads: true, day: extra },
      { reloads: true, day: extra, window: extra },
    ]),
  ],
  EXTRA_CAPACITY.map(capacity => ({ capacity })),
  [NO_RELEASE],
  EXTRA_SECONDS.map(extra => ({
    capacity: Infinity,
    day: extra,
    window: extra,
  })),
  [ALL_LIMITS, { ...ALL_LIMITS, skills: true }],
];

/** No later than the horizon, unless it already is. */
const postponed = (
  { horizon = Infinity }: Problem,
  time: number,
  extra: number
) => Math.max(time, Math.min(time + extra, horizon));

function relaxVehicle(
  problem: Problem,
  { reloads, day, capacity }: Relaxation,
  route: Route,
  vehicle: number
) {
  const van = problem.vehicles[vehicle]!;
  // A reload, or a break that longer hours make room for, can spoil the route that a van has.
  const suits = (change: Change) =>
    keepsLimits(scheduleRoute(applyChanges(problem, [change]), vehicle, route));
  const changes: Change[] = [];
  if (reloads && !van.reload && van.possibleReload) {
    const change = { kind: 'reloads', vehicle } as const;
    if (!van.underWay || suits(change)) changes.push(change);
  }
  if (day) {
    const change = {
      kind: 'hours',
      vehicle,
      to: postponed(problem, van.hours.to, day),
    } as const;
    if (!van.break || breakOf(van) || suits(change)) changes.push(change);
    changes.push({
      kind: 'longest-day',
      vehicle,
      maxDuration: (van.maxDuration ?? Infinity) + day,
    });
  }
  if (capacity) {
    const more = (limit: number) =>
      capacity === Infinity ? Infinity : limit * (1 + capacity);
    changes.push({
      kind: 'capacity',
      vehicle,
      capacity: van.capacity?.map(more) ?? [],
    });
  }
  return changes;
}

/** The problem with these jobs and every vehicle loosened. Valid `routes` stay valid. */
export function relax(
  problem: Problem,
  relaxation: Relaxation,
  routes: readonly Route[],
  jobs: number[][]
) {
  const { window, release, skills } = relaxation;
  const changes = routes.flatMap((route, vehicle) =>
    relaxVehicle(problem, relaxation, route, vehicle)
  );
  for (const stop of window ? jobs.flat() : []) {
    const last = windowsOf(problem.stops[stop]!).at(-1);
    if (last)
      changes.push({
        kind: 'window',
        stop,
        to: postponed(problem, last.to, window!),
      });
  }
  const relaxed = applyChanges(problem, changes);
  for (const job of jobs) {
    const waivesSkills = skills || lacksSkills(problem, job);
    for (const stop of job) {
      relaxed.stops[stop] = {
        ...relaxed.stops[stop]!,
        ...(release && { release: undefined }),
        ...(waivesSkills && { skills: undefined }),
      };
    }
  }
  return relaxed;
}

/** Whether no vehicle has the skills for all of a job's stops. */
export const lacksSkills = ({ stops, vehicles }: Problem, job: number[]) =>
  vehicles.every(vehicle =>
    job.some(stop => missingSkills(vehicle, stops[stop]!).length > 0)
  );
