// Why a stop was left out and what would fit it, in a dispatcher's words.
import type { Cause, Change, Unplanned } from '@vanward/planner';
import {
  clockTimeIn,
  formatCount,
  millisAt,
  MINUTE_MS,
  toIso,
  toMillis,
  type Member,
  type Moment,
  type Task,
  type UnplannedStop,
} from '@vanward/shared';
import type { Posed } from '../solving/problem';
import { MARGIN_S } from './limits';

interface Setting extends Moment {
  date: string;
  problem: Posed['problem'];
  tasks: Task[];
  drivers: Member[];
}

type Changes = Pick<
  UnplannedStop['remedy'],
  'windowEnd' | 'hoursEnd' | 'capacity'
>;

export const explainNoRoad = (task: Task): UnplannedStop => ({
  taskId: task.id,
  cause: 'no_road',
  reason: 'No road on the map leads there',
  remedy: {
    message: 'Move its pin to the nearest street, or assign it by hand',
    driverId: null,
    windowEnd: null,
    hoursEnd: null,
    capacity: null,
  },
});

function changesFor(
  stop: number,
  remedy: Change[],
  vehicle: number,
  { date, problem, tasks }: Setting
): Changes {
  const arrival = remedy.find(change => change.kind === 'window')?.to;
  const hoursEnd = remedy.find(change => change.kind === 'hours')?.to;
  const { place, service } = problem.stops[stop]!;
  const { windowEnd } = tasks[place]!;
  const nextMinute = (seconds: number) =>
    toIso(Math.ceil(millisAt(date, seconds) / MINUTE_MS) * MINUTE_MS);

  const neededEnd = arrival ? nextMinute(arrival + MARGIN_S) : null;
  // The planner's window may be only the end of the ordinary day.
  const missesOwn = neededEnd && windowEnd && neededEnd > windowEnd;
  const overruns = neededEnd && !missesOwn;
  const finish = Math.max(
    hoursEnd ?? problem.vehicles[vehicle]!.hours.to,
    overruns ? arrival! + service : 0
  );
  return {
    windowEnd: missesOwn ? neededEnd : null,
    hoursEnd: hoursEnd || overruns ? nextMinute(finish) : null,
    capacity:
      remedy.find(change => change.kind === 'capacity')?.capacity[0] ?? null,
  };
}

function describeRemedy(name: string, changes: Changes, timezone: string) {
  const [window, hours] = [changes.windowEnd, changes.hoursEnd].map(
    time => time && clockTimeIn(time, timezone)
  );
  const capacity = changes.capacity && formatCount(changes.capacity);
  if (window && hours && capacity)
    return `${name} could take it with a window until ${window}, working hours until ${hours} and a capacity of ${capacity}`;
  if (window && hours)
    return `${name} could take it with a window until ${window} and working hours until ${hours}`;
  if (window && capacity)
    return `${name} could take it with a window until ${window} and a capacity of ${capacity}`;
  if (hours && capacity)
    return `${name} could take it with working hours until ${hours} and a capacity of ${capacity}`;
  if (window) return `${name} could take it with a window until ${window}`;
  if (hours) return `${name} could take it with working hours until ${hours}`;
  if (capacity) return `${name} could take it with a capacity of ${capacity}`;
  return `${name} could take it`;
}

function reasonFor(
  task: Task,
  cause: Cause,
  changes: Changes,
  { date, drivers, problem, nowMs }: Setting
): Pick<UnplannedStop, 'cause' | 'reason'> {
  if (cause === 'load') {
    const load = formatCount(task.load);
    const reason = drivers.every(van => task.load > (van.capacity ?? Infinity))
      ? `Its load of ${load} is too heavy for any chosen van`
      : `Its load of ${load} is too heavy for the capacity that is left`;
    return { cause: 'too_heavy', reason };
  }
  if (changes.windowEnd) {
    const reason =
      toMillis(task.windowEnd!) < nowMs
        ? 'Its window has already closed'
        : 'No chosen driver can reach it within its window';
    return { cause: 'window', reason };
  }
  const opensMs = task.windowStart ? toMillis(task.windowStart) : 0;
  return problem.vehicles.every(van => opensMs > millisAt(date, van.hours.to))
    ? { cause: 'window', reason: 'Its window opens after working hours end' }
    : { cause: 'no_hours', reason: 'No chosen driver has hours left for it' };
}

export function explainLeftOut(
  { stops, cause, changes: remedy, vehicle }: Unplanned,
  setting: Setting
): UnplannedStop {
  const stop = stops[0]!;
  const task = setting.tasks[setting.problem.stops[stop]!.place]!;
  if (!remedy) return explainNoRoad(task);
  const driver = setting.drivers[vehicle!]!;
  const changes = changesFor(stop, remedy, vehicle!, setting);
  return {
    taskId: task.id,
    ...reasonFor(task, cause, changes, setting),
    remedy: {
      message: describeRemedy(driver.name, changes, setting.timezone),
      driverId: driver.id,
      ...changes,
    },
  };
}
