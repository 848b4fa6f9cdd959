// Where and when a driver is free for their waiting stops, and the times of those stops in any order.
import type { Point } from '../../api/fields';
import type { Task } from '../../api/work/tasks';
import { dateIn, HOUR_MS, MINUTE_MS, toMillis } from '../../time';
import { isFresh } from '../presence';
import { isTask, type RouteStop } from '../routeSteps';
import { serviceStart, timeRoute, type Itinerary } from '../schedule';
import { isActive } from '../taskStates';
import { driverOn, workingDay } from '../workingDay';
import { driveTimes, type DriveTimes } from './driveTimes';
import { breakIn, millisAt, secondsInto, timesOf } from './itinerary';
import { workedAt, type RouteSituation } from './situation';

/** An older fix is from another day's work. */
const FIX_LASTS_MS = 12 * HOUR_MS;

/** The task under way. */
interface CurrentStop {
  task: Task;
  leftMs: number;
  /** Null where nothing says where the driver set off from. It may have passed without word from them. */
  dueMs: number | null;
  startMs: number;
}

export interface VehicleStart {
  place: Point | null;
  freeMs: number;
  /** Before `freeMs` for a driver without set hours, who leaves early for an early window. */
  earliestMs: number;
  /** Null until the van has left. */
  departedMs: number | null;
  current?: CurrentStop;
}

const placeOf = ({ driver }: RouteSituation, stop?: RouteStop) =>
  stop && isTask(stop) ? stop : driver.startPlace;

/** A drive is reckoned from the last known place: a fix from about its Start or later, else the stop before, else any fix of the day. */
function approach(
  situation: RouteSituation,
  task: Task,
  previous: RouteStop | undefined,
  drive = driveTimes(situation)
): CurrentStop {
  const { date, nowMs, position } = situation;
  const sinceMs = toMillis(task.stateAt);
  if (task.state !== 'en_route')
    return { task, leftMs: sinceMs, dueMs: sinceMs, startMs: sinceMs };

  const before = situation.origin ?? placeOf(situation, previous);
  const saysWhere =
    position &&
    (isFresh(position, sinceMs) ||
      (!before && sinceMs - toMillis(position.at) < FIX_LASTS_MS));
  const fix = saysWhere ? position : null;
  const from = fix ?? before;
  const leftMs = Math.max(sinceMs, fix ? toMillis(fix.at) : 0);
  const dueMs = leftMs + drive(from, task) * 1000;
  const arrival = secondsInto(date, Math.max(nowMs, dueMs));
  const startMs = millisAt(date, serviceStart(arrival, timesOf(task).windows));
  return { task, leftMs, dueMs: from && dueMs, startMs };
}

export function vehicleStart(
  situation: RouteSituation,
  begun: readonly RouteStop[],
  drive?: DriveTimes
): VehicleStart {
  const { date, timezone, nowMs, driver, position, route } = situation;
  const latest = begun.at(-1);
  const departedMs = begun[0]
    ? toMillis(route?.departedAt ?? workedAt(begun[0]))
    : null;

  if (latest && isTask(latest) && isActive(latest.state)) {
    const current = approach(situation, latest, begun.at(-2), drive);
    const doneMs = current.startMs + latest.durationMin * MINUTE_MS;
    const freeMs = Math.max(nowMs, doneMs);
    return { place: latest, freeMs, earliestMs: freeMs, departedMs, current };
  }

  const today = dateIn(nowMs, timezone);
  const { startMs, endMs } = workingDay(driver, date, timezone);
  const atWork = driver.onShift && date <= today;
  const isOut = date <= today && (latest || (atWork && endMs === null));
  const freeMs = isOut ? nowMs : Math.max(nowMs, startMs);
  const fix = atWork && position && isFresh(position, nowMs) ? position : null;
  return {
    place: fix ?? situation.origin ?? placeOf(situation, latest),
    freeMs,
    earliestMs: endMs === null ? nowMs : freeMs,
    departedMs: isOut ? departedMs : null,
  };
}

/** Gives the function that times waiting stops from where the route stands. */
export function openTimetable(
  situation: RouteSituation,
  begun: readonly RouteStop[]
) {
  const { date, timezone } = situation;
  const { reloadMin, maxDayMin } = driverOn(situation.driver, date);
  const day = workingDay(situation.driver, date, timezone);
  const drive = driveTimes(situation);
  const start = vehicleStart(situation, begun, drive);
  const free = secondsInto(date, start.freeMs);
  const earliest = secondsInto(date, start.earliestMs);
  const [end, departedAt] = [day.endMs, start.departedMs].map(ms =>
    ms === null ? undefined : secondsInto(date, ms)
  );
  const reload = { reload: true, service: (reloadMin ?? 0) * 60 };
  const dueBreak = breakIn(day, date);

  function departureFor(first: RouteStop | undefined, firstDrive: number) {
    if (!first || !isTask(first)) return free;
    const { from, to } = timesOf(first).windows[0]!;
    const due = Number.isFinite(from) ? from : to;
    return Math.max(earliest, Math.min(free, due - firstDrive));
  }

  function itineraryOf(stops: readonly RouteStop[]): Itinerary {
    const drives: number[] = [];
    let from = start.place;
    for (const stop of stops) {
      drives.push(drive(from, stop));
      from = placeOf(situation, stop);
    }
    drives.push(drive(from));
    return {
      stops: stops.map(stop => (isTask(stop) ? timesOf(stop) : reload)),
      drives,
      hours: { from: departureFor(stops[0], drives[0]!), to: end ?? Infinity },
      break: dueBreak,
      maxDuration: maxDayMin ? maxDayMin * 60 : undefined,
      departedAt,
    };
  }
  const time = (stops: readonly RouteStop[]) => timeRoute(itineraryOf(stops));
  return { start, drive, departureFor, itineraryOf, time };
}
