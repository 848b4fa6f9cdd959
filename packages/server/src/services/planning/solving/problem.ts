// Turns drivers and tasks into the planner's problem: places, matrices and seconds.
import {
  breakIn,
  loadsOf,
  secondsInto,
  workingDay,
  type Instant,
  type Point,
  type Task,
} from '@vanward/shared';
import type { Interval, Problem, Stop, Vehicle } from '@vanward/planner';
import type { TableOptions } from '@vanward/region';
import type { Roads, TravelMatrix } from '../../roads/types';
import type { DayStart } from '../driverDays';

interface Question {
  date: string;
  timezone: string;
  /** Vehicle `i` of the problem is start `i`. */
  starts: DayStart[];
  /** Stop `i` and place `i` of the problem are task `i`. */
  tasks: Task[];
}

interface PosedStop extends Stop {
  windows: [Interval];
}

/** The planner counts whole seconds from the date's midnight in UTC. */
export const wholeSecondsInto = (date: string, instant: Instant) =>
  Math.round(secondsInto(date, instant));

function limitsOf({ day, freeMs }: DayStart, timezone: string) {
  const { driver, date, begun, tasks } = day;
  const working = workingDay(driver, date, timezone);
  const { endMs } = working;
  const aboard = loadsOf({ begun, waiting: [] }, tasks).ahead[0]!.load;
  return {
    hours: {
      from: wholeSecondsInto(date, freeMs),
      to: endMs ? wholeSecondsInto(date, Math.max(freeMs, endMs)) : Infinity,
    },
    capacity: [Math.max(0, (driver.capacity ?? Infinity) - aboard)],
    break: breakIn(working, date),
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
): PosedStop {
  const usualArrivals = fleet.vehicles.map(
    van => van.hours.from + driveSeconds(fleet, van, van.start, place)
  );
  const to = task.windowEnd ? wholeSecondsInto(date, task.windowEnd) : Infinity;
  const from = task.windowStart
    ? wholeSecondsInto(date, task.windowStart)
    : Math.min(to, ...usualArrivals);
  return {
    place,
    service: task.durationMin * 60,
    delivery: [task.load],
    windows: [{ from, to }],
  };
}

/** The van's usual start, or sooner if it could not otherwise be at one of these stops as it opens. */
const departureFor = (
  stops: PosedStop[],
  van: Vehicle,
  fleet: Omit<Problem, 'stops'>
) =>
  Math.min(
    van.hours.from,
    ...stops.map(
      stop =>
        stop.windows[0].from - driveSeconds(fleet, van, van.start, stop.place)
    )
  );

export async function poseProblem(
  roads: Roads,
  { date, timezone, starts, tasks }: Question,
  { onProgress, ...options }: TableOptions = {}
) {
  const points: Point[] = [...tasks];
  const placeOf = (point: Point | null) =>
    point ? points.push(point) - 1 : undefined;
  const kinds = [...new Set(starts.map(({ day }) => day.driver.vehicle))];
  const vehicles = starts.map((start): Vehicle => ({
    ...limitsOf(start, timezone),
    profile: kinds.indexOf(start.day.driver.vehicle),
    start: placeOf(start.place),
    end: placeOf(start.day.driver.endPlace),
  }));

  const matrices: TravelMatrix[] = [];
  for (const [done, kind] of kinds.entries()) {
    matrices.push(
      await roads.matrix(points, kind, {
        ...options,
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
    const earliest = wholeSecondsInto(date, starts[index]!.earliestMs);
    van.hours.from = Math.max(earliest, departureFor(timed, van, fleet));
  });
  return { problem: { ...fleet, stops }, matrices };
}
export type Posed = Awaited<ReturnType<typeof poseProblem>>;
