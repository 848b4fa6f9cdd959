// Turns drivers and tasks into the planner's problem: places, matrices and seconds.
import { toMillis, workingDay, type Point, type Task } from '@vanward/shared';
import type { Problem, Stop, Vehicle } from '@vanward/planner';
import type { TableOptions } from '@vanward/region';
import type { MatrixSource, TravelMatrix } from '../../roads/types';
import type { Outset } from '../timing';

interface Question {
  date: string;
  timezone: string;
  /** Vehicle `i` of the problem is outset `i`. */
  outsets: Outset[];
  /** Stop `i` and place `i` of the problem are task `i`. */
  tasks: Task[];
}

/** The planner counts whole seconds from the date's midnight in UTC. */
export const secondsInto = (date: string, instant: string | number) =>
  Math.round((toMillis(instant) - toMillis(date)) / 1000);

export const millisAt = (date: string, seconds: number) =>
  toMillis(date) + seconds * 1000;

function limitsOf({ round, freeMs }: Outset, timezone: string) {
  const { driver, date, aboard } = round;
  const { endMs, rest } = workingDay(driver, date, timezone);
  return {
    hours: {
      from: secondsInto(date, freeMs),
      to: endMs ? secondsInto(date, Math.max(freeMs, endMs)) : Infinity,
    },
    capacity: driver.capacity ?? undefined,
    aboard,
    ...(rest && {
      break: {
        duration: rest.lengthMs / 1000,
        window: {
          from: secondsInto(date, rest.earliestMs),
          to: secondsInto(date, Math.max(rest.earliestMs, rest.latestMs)),
        },
      },
    }),
  };
}

/** No time at all where the route has no start or end place. */
export function driveSeconds(
  { profiles }: Pick<Problem, 'profiles'>,
  { profile = 0 }: Vehicle,
  from?: number,
  to?: number
) {
  if (from === undefined || to === undefined) return 0;
  const { durations } = profiles[profile]!;
  return durations[from * Math.sqrt(durations.length) + to]!;
}

/** A task without a window's start opens when a van would usually reach it, so that it draws no one out early. */
function stopOf(
  task: Task,
  place: number,
  fleet: Omit<Problem, 'stops'>,
  date: string
): Required<Stop> {
  const usualArrivals = fleet.vehicles.map(
    van => van.hours.from + driveSeconds(fleet, van, van.start, place)
  );
  const to = task.windowEnd ? secondsInto(date, task.windowEnd) : Infinity;
  const from = task.windowStart
    ? secondsInto(date, task.windowStart)
    : Math.min(to, ...usualArrivals);
  return {
    place,
    service: task.durationMin * 60,
    load: task.load,
    window: { from, to },
  };
}

/** The van's usual start, or sooner if it could not otherwise be at one of these stops as it opens. */
const departureFor = (
  stops: Required<Stop>[],
  van: Vehicle,
  fleet: Omit<Problem, 'stops'>
) =>
  Math.min(
    van.hours.from,
    ...stops.map(
      stop => stop.window.from - driveSeconds(fleet, van, van.start, stop.place)
    )
  );

export async function poseProblem(
  roads: MatrixSource,
  { date, timezone, outsets, tasks }: Question,
  { signal, onProgress }: TableOptions = {}
) {
  const points: Point[] = [...tasks];
  const placeOf = (point: Point | null) =>
    point ? points.push(point) - 1 : undefined;
  const kinds = [...new Set(outsets.map(({ round }) => round.driver.vehicle))];
  const vehicles = outsets.map((outset): Vehicle => ({
    ...limitsOf(outset, timezone),
    profile: kinds.indexOf(outset.round.driver.vehicle),
    start: placeOf(outset.place),
    end: placeOf(outset.round.driver.endPlace),
  }));

  const matrices: TravelMatrix[] = [];
  for (const [done, kind] of kinds.entries()) {
    matrices.push(
      await roads.matrix(points, kind, {
        signal,
        onProgress: share => onProgress?.((done + share) / kinds.length),
      })
    );
  }
  const profiles = matrices.map(({ seconds, metres }) => ({
    durations: seconds,
    distances: metres,
  }));
  const fleet = { profiles, vehicles };
  const stops = tasks.map((task, place) => stopOf(task, place, fleet, date));

  const timed = stops.filter(
    (_, index) => tasks[index]!.windowStart ?? tasks[index]!.windowEnd
  );
  vehicles.forEach((van, index) => {
    const earliest = secondsInto(date, outsets[index]!.earliestMs);
    van.hours.from = Math.max(earliest, departureFor(timed, van, fleet));
  });
  return { problem: { ...fleet, stops }, matrices };
}
export type Posed = Awaited<ReturnType<typeof poseProblem>>;
