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

interface Visit {
  stop: Stop;
  atMs: number;
  /** The driver is there before the window opens. */
  early: boolean;
}

type Rest = NonNullable<WorkingDay['rest']>;

/** With any break on the way to the stop `before`. */
function visitInTurn(
  stops: Stop[],
  progress: Progress,
  drive: Drive,
  rest?: Rest & { before: Stop }
) {
  return stops.map((stop): Visit => {
    const { place, freeMs } = progress;
    const driveMs = drive(place, stop);
    const readyMs =
      stop === rest?.before
        ? Math.max(freeMs + driveMs, rest.earliestMs) + rest.lengthMs
        : freeMs + driveMs;
    const atMs = Math.max(readyMs, opensAt(stop));
    progress = { place: stop, freeMs: atMs + workMs(stop) };
    return { stop, atMs, early: readyMs < atMs };
  });
}

const sumOf = (visits: Visit[], figure: (visit: Visit) => number) =>
  visits.reduce((sum, visit) => sum + figure(visit), 0);
const lateness = ({ stop, atMs }: Visit) => secondsLate(stop, atMs);
const arrival = ({ atMs }: Visit) => atMs;

/** As in a plan: the least lateness, then the soonest end. Then the soonest arrivals. */
const bestFirst = (a: Visit[], b: Visit[]) =>
  sumOf(a, lateness) - sumOf(b, lateness) ||
  a.at(-1)!.atMs - b.at(-1)!.atMs ||
  sumOf(a, arrival) - sumOf(b, arrival);

/** The break goes as late as it may, or into an earlier wait if that is better. */
function visitWithRest(
  stops: Stop[],
  progress: Progress,
  drive: Drive,
  rest: Rest | null
) {
  const unrested = visitInTurn(stops, progress, drive);
  if (!rest) return unrested;
  const last = unrested.findIndex(
    ({ stop, atMs }) => atMs + workMs(stop) > rest.latestMs
  );
  const [best = unrested] = unrested
    .slice(0, last + 1)
    .filter(({ early }, index) => early || index === last)
    .map(({ stop }) =>
      visitInTurn(stops, progress, drive, { ...rest, before: stop })
    )
    .sort(bestFirst);
  return best;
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
    ...visitWithRest(waiting, progress, drive, restIsDue ? day.rest : null)
  );
  return new Map(
    visits.map(({ stop, atMs }) => [
      stop.id,
      { atMs: Math.round(atMs), lateS: secondsLate(stop, Math.round(atMs)) },
    ])
  );
}
