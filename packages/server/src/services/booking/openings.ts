// The places in one route at which a job may fit, found from the route's slack without timing each in full.
import {
  isTask,
  loadsOf,
  RELOAD,
  secondsInto,
  timesOf,
  workingDay,
  type Point,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import { latenessAt, serviceStart } from '@vanward/shared/schedule';
import {
  fromDepot,
  type DayStart,
  type DriverDay,
} from '../planning/driverDays';
import type { Assessment } from '../planning/measuring/measureDay';
import { ORDINARY_DAY_S } from '../planning/solving/ordinaryDays';
import type { Travel } from '../planning/solving/Travel';

/** Times are seconds into the date. */
export interface Opening {
  addedS: number;
  /** Between these, work on the job's last task can begin. */
  earliest: number;
  latest: number;
  /** The waiting stops, with the job among them. */
  stops: () => RouteStop[];
}

/** A driver without set hours works an ordinary day. */
export function hoursOf({ driver, date }: DriverDay, timezone: string) {
  const { startMs, endMs } = workingDay(driver, date, timezone);
  const from = secondsInto(date, startMs);
  return { from, to: endMs ? secondsInto(date, endMs) : from + ORDINARY_DAY_S };
}

export const canCarry = (
  { capacity, maxWeight }: DriverDay['driver'],
  job: Task[],
  aboard = { load: 0, weight: 0 }
) =>
  job.every(
    ({ load, weight }) =>
      (!load || aboard.load + load <= (capacity ?? Infinity)) &&
      (!weight || aboard.weight + weight <= (maxWeight ?? Infinity))
  );

/** The way to each waiting stop, and then the way home. Places are those of `travel`. */
function gapsOf(
  { day, place, freeMs, current }: DayStart,
  { forecast, situation }: Assessment,
  travel: Travel
) {
  const { driver, date, waiting } = day;
  const drive = travel.drivesOf(day);
  const indexOf = (point: Point | null) => point && travel.placeOf(point);
  const places = [
    place,
    ...waiting.map(stop => (isTask(stop) ? stop : driver.startPlace)),
    driver.endPlace,
  ].map(indexOf);
  const steps = forecast.steps.slice(current ? 1 : 0);
  const breakIndex = steps.findIndex(step => step.kind === 'break');
  const [pause] = breakIndex < 0 ? [] : steps.splice(breakIndex, 1);
  const { ahead } = loadsOf(day, day.tasks);

  const gaps = [...waiting, undefined].map((next, index) => ({
    next,
    from: places[index] ?? null,
    to: places[index + 1] ?? null,
    // A van with no stops stays at home.
    directS:
      situation.tasks.length > 0 ? drive(places[index], places[index + 1]) : 0,
    serviceS: next ? (steps[index]!.endMs - steps[index]!.startMs) / 1000 : 0,
    aboard: ahead[index]!,
    free: secondsInto(date, steps[index - 1]?.endMs ?? freeMs),
    /** The latest arrival at its end that makes nothing late, or later. */
    dueBy: hoursOf(day, situation.timezone).to,
  }));
  for (let index = waiting.length - 1; index >= 0; index--) {
    const [gap, onward, stop] = [
      gaps[index]!,
      gaps[index + 1]!,
      waiting[index]!,
    ];
    const breakS =
      pause && breakIndex === index + 1
        ? (pause.endMs - pause.startMs) / 1000
        : 0;
    const closes = isTask(stop) ? timesOf(stop).windows.at(-1)!.to : Infinity;
    gap.dueBy = Math.min(
      Math.max(closes, secondsInto(date, steps[index]!.startMs)),
      onward.dueBy - onward.directS - breakS - gap.serviceS
    );
  }
  return gaps;
}
type Gap = ReturnType<typeof gapsOf>[number];

/** Where and when the van is free, and the driving added so far. */
type Van = Pick<Gap, 'from' | 'free'> & { addedS: number };

const endsTrip = ({ next }: Gap) => !next || !isTask(next);

export function findOpenings(
  start: DayStart,
  before: Assessment,
  travel: Travel,
  job: Task[]
): Opening[] {
  const { day, loadedMs } = start;
  const { driver, waiting } = day;
  const gaps = gapsOf(start, before, travel);
  const drive = travel.drivesOf(day);
  const task = job.at(-1)!;
  const door = travel.placeOf(task);
  const { service: doorS } = timesOf(task);
  const full = gaps.filter(gap => !canCarry(driver, job, gap.aboard));
  const hasRoom = (gap: Gap) => !full.includes(gap);

  /** The task in that gap, for a van that may have made a detour on the way. */
  function inGap(
    gap: Gap,
    stops: Opening['stops'],
    { from, free, addedS }: Van = { from: gap.from, free: gap.free, addedS: 0 }
  ): Opening {
    const [there, onward] = [drive(from, door), drive(door, gap.to)];
    return {
      addedS: addedS + there + onward - gap.directS,
      earliest: free + there,
      latest: gap.dueBy - onward - doorS,
      stops,
    };
  }

  function withPickupIn(first: Gap, firstIndex: number) {
    const pickup = job[0]!;
    const { windows, service } = timesOf(pickup);
    const place = travel.placeOf(pickup);
    const there = drive(first.from, place);
    const begins = serviceStart(first.free + there, windows);
    if (latenessAt(begins, windows) > 0) return [];
    const openings: Opening[] = [];
    let van: Van = { from: place, free: begins + service, addedS: there };
    for (
      let index = firstIndex;
      gaps[index] && hasRoom(gaps[index]!);
      index++
    ) {
      const gap = gaps[index]!;
      const stops = () =>
        waiting.toSpliced(index, 0, task).toSpliced(firstIndex, 0, pickup);
      openings.push(inGap(gap, stops, van));
      const driveS = drive(van.from, gap.to);
      if (van.free + driveS > gap.dueBy) break;
      van = {
        from: gap.to,
        free: Math.max(
          van.free + driveS + gap.serviceS,
          gaps[index + 1]?.free ?? 0
        ),
        addedS: van.addedS + driveS - gap.directS,
      };
    }
    return openings;
  }
  if (job.length > 1) return gaps.flatMap(withPickupIn);

  const depot =
    driver.reloadMin !== null && fromDepot(day, job).length > 0
      ? driver.startPlace
      : null;
  const openings = gaps.flatMap((gap, index) => {
    const tripStart = gaps.slice(0, index).findLastIndex(endsTrip) + 1;
    const tripEnd = index + gaps.slice(index).findIndex(endsTrip);
    const carried =
      task.type === 'pickup'
        ? gaps.slice(index, tripEnd + 1)
        : gaps.slice(tripStart, index + 1);
    const leftWithout = depot && loadedMs !== null && tripStart === 0;
    return carried.every(hasRoom) && !leftWithout
      ? inGap(gap, () => waiting.toSpliced(index, 0, task))
      : [];
  });
  if (depot && day.tasks.length > 0) {
    const [last, from] = [gaps.at(-1)!, travel.placeOf(depot)];
    const addedS = drive(last.from, from);
    const free = last.free + addedS + driver.reloadMin! * 60;
    openings.push(
      inGap(last, () => [...waiting, RELOAD, task], { from, free, addedS })
    );
  }
  return openings;
}
