// When a driver will reach each open stop, given how the day has gone so far.
import type { Point } from '../api/fields';
import type { Position } from '../api/driving/locations';
import type { RouteLeg } from '../api/work/routes';
import type { Task } from '../api/work/tasks';
import type { Member } from '../api/people/team';
import { dateIn, MINUTE_MS, toMillis } from '../time';
import { driveTimes } from './driveTimes';
import { isFresh } from './presence';
import { isActive } from './taskStates';
import { workingDay, type WorkingDay } from './workingDay';

type Stop = Pick<
  Task,
  | 'id'
  | 'lat'
  | 'lng'
  | 'state'
  | 'stateAt'
  | 'durationMin'
  | 'windowStart'
  | 'windowEnd'
>;

export interface ForecastInput {
  date: string;
  timezone: string;
  nowMs: number;
  /** The whole route in order, closed stops too. */
  stops: readonly Stop[];
  /** May be those of an earlier order, while the route is measured again. */
  legs: readonly Pick<RouteLeg, 'taskId' | 'durationS'>[];
  driver: Pick<Member, 'onShift' | 'workHours' | 'workBreak' | 'startPlace'>;
  position?: Pick<Position, 'lat' | 'lng' | 'at'> | null;
}

export interface Arrival {
  /** Never before the window opens. */
  atMs: number;
  /** Past the window's end; 0 when on time. */
  lateS: number;
}

const opensAt = (stop: Stop) =>
  stop.windowStart ? toMillis(stop.windowStart) : -Infinity;
const closesAt = (stop: Pick<Stop, 'windowEnd'>) =>
  stop.windowEnd ? toMillis(stop.windowEnd) : Infinity;
const workMs = (stop: Stop) => stop.durationMin * MINUTE_MS;

export const secondsLate = (stop: Pick<Stop, 'windowEnd'>, atMs: number) =>
  Math.max(0, Math.ceil((atMs - closesAt(stop)) / 1000));

const lastVisited = (stops: readonly Stop[]) =>
  stops
    .filter(({ state }) => state === 'completed' || state === 'failed')
    .sort((a, b) => toMillis(a.stateAt) - toMillis(b.stateAt))
    .at(-1);

/** Where the driver is, and from when they are free to drive on. */
interface Progress {
  place: Point | null;
  freeMs: number;
}

type Drive = ReturnType<typeof driveTimes>;

/** The break goes into a wait that can hold it, or else as late as it may. */
function visitInTurn(
  stops: Stop[],
  { place, freeMs }: Progress,
  drive: Drive,
  rest: WorkingDay['rest']
) {
  return stops.map(stop => {
    const driveMs = drive(place, stop);
    let atMs = Math.max(freeMs + driveMs, opensAt(stop));
    if (rest) {
      const restedMs =
        Math.max(freeMs + driveMs, rest.earliestMs) + rest.lengthMs;
      if (restedMs <= atMs || atMs + workMs(stop) > rest.latestMs) {
        atMs = Math.max(atMs, restedMs);
        rest = null;
      }
    }
    place = stop;
    freeMs = atMs + workMs(stop);
    return { stop, atMs };
  });
}

/** An arrival for each stop not yet reached, by task id. A day that is over has none. */
export function forecastArrivals(input: ForecastInput): Map<string, Arrival> {
  const { date, timezone, nowMs, stops, driver, position } = input;
  const day = workingDay(driver, date, timezone);
  const today = dateIn(nowMs, timezone);
  const current = stops.find(stop => isActive(stop.state));
  const waiting = stops.filter(stop => stop.state === 'assigned');
  if (date < today && !current && nowMs > (day.endMs ?? 0)) return new Map();

  const drive = driveTimes(stops, input.legs, driver.startPlace);
  const visited = lastVisited(stops);
  const atWork = driver.onShift && (date <= today || !!current);
  const fix = atWork && position && isFresh(position, nowMs) ? position : null;
  const place = fix ?? visited ?? driver.startPlace;
  const progress: Progress = { place: current ?? place, freeMs: nowMs };
  const visits = [];

  if (current?.state === 'en_route') {
    const leftMs = Math.max(
      toMillis(current.stateAt),
      fix ? toMillis(fix.at) : 0
    );
    const atMs = Math.max(
      nowMs,
      leftMs + drive(place, current),
      opensAt(current)
    );
    visits.push({ stop: current, atMs });
    progress.freeMs = atMs + workMs(current);
  } else if (current) {
    progress.freeMs = Math.max(
      nowMs,
      toMillis(current.stateAt) + workMs(current)
    );
  } else if (!visited && waiting[0]) {
    // Without set hours, a driver leaves early enough for an early first stop.
    const [first] = waiting;
    const dueMs = first.windowStart ? opensAt(first) : closesAt(first);
    const leaveMs = atWork ? nowMs : dueMs - drive(place, first);
    progress.freeMs = Math.max(
      nowMs,
      driver.workHours ? day.startMs : Math.min(day.startMs, leaveMs)
    );
  }

  const restIsDue =
    day.rest && Math.max(nowMs, day.startMs) <= day.rest.latestMs;
  visits.push(
    ...visitInTurn(waiting, progress, drive, restIsDue ? day.rest : null)
  );
  return new Map(
    visits.map(({ stop, atMs }) => [
      stop.id,
      { atMs: Math.round(atMs), lateS: secondsLate(stop, Math.round(atMs)) },
    ])
  );
}
