// A driver's day in the scheduler's terms: seconds from the date's midnight in UTC.
import type { Task } from '../../api/work/tasks';
import { toMillis, type Instant } from '../../time';
import { openTimesOf } from '../clients/openingHours';
import type { Interval, ItineraryStop } from '../schedule';
import type { WorkingDay } from '../workingDay';

export const secondsInto = (date: string, instant: Instant) =>
  (toMillis(instant) - toMillis(date)) / 1000;

export const millisAt = (date: string, seconds: number) =>
  toMillis(date) + Math.round(seconds * 1000);

/** A pickup cannot begin before its goods are ready, even if that makes it late. */
function windowsOf(task: Task) {
  const at = (instant: string | null, otherwise: number) =>
    instant ? secondsInto(task.date, instant) : otherwise;
  const ready = at(task.type === 'pickup' ? task.readyAt : null, -Infinity);
  const windowOf = (start: string | null, end: string | null): Interval => ({
    from: Math.max(ready, at(start, -Infinity)),
    to: at(end, Infinity),
  });
  const first = windowOf(task.windowStart, task.windowEnd);
  if (!task.secondWindowStart) return [first];
  const second = windowOf(task.secondWindowStart, task.secondWindowEnd);
  return first.from > first.to ? [second] : [first, second];
}

/** The parts of the windows in which the client is open. */
function whileOpen(task: Task, windows: Interval[]) {
  const open = openTimesOf(task);
  if (!open) return windows;
  return windows
    .flatMap(({ from, to }) =>
      open.map(({ start, end }) => ({
        from: Math.max(from, secondsInto(task.date, start)),
        to: Math.min(to, secondsInto(task.date, end)),
      }))
    )
    .filter(({ from, to }) => from <= to);
}

/** The parts of the windows that the client was told. There are none once the task has left that slot. */
function withinSlot({ date, toldSlot }: Task, windows: Interval[]) {
  if (!toldSlot || toldSlot.date !== date) return [];
  const start = secondsInto(date, toldSlot.start);
  const end = secondsInto(date, toldSlot.end);
  const last = windows.at(-1)!;
  // A slot that was given because these windows would be missed takes their place.
  if (toldSlot.missedEnd && secondsInto(date, toldSlot.missedEnd) === last.to)
    return [{ from: Math.max(start, last.from), to: end }];
  return windows
    .filter(({ from, to }) =>
      from === to ? start <= from && to <= end : start < to && from < end
    )
    .map(({ from, to }) => ({
      from: Math.max(from, start),
      to: Math.min(to, end),
    }));
}

interface TaskTimes extends ItineraryStop {
  windows: Interval[];
  /** Its client is closed throughout its windows, which then stand as they are. */
  clientClosed: boolean;
  /** Its client has been told a slot, to which the windows are cut. */
  promised: boolean;
}

/** Placing one task times its route many times over, and reading dates is slow. */
const known = new WeakMap<Task, TaskTimes>();

export function timesOf(task: Task) {
  let times = known.get(task);
  if (!times) {
    const { date, type, readyAt, durationMin } = task;
    const waitsAtDepot = readyAt && type !== 'pickup';
    const own = windowsOf(task);
    const open = whileOpen(task, own);
    const booked = open.length > 0 ? open : own;
    const told = withinSlot(task, booked);
    times = {
      service: durationMin * 60,
      windows: told.length > 0 ? told : booked,
      promised: told.length > 0,
      clientClosed: open.length === 0 && own.some(({ from, to }) => from <= to),
      release: waitsAtDepot ? secondsInto(date, readyAt) : undefined,
    };
    known.set(task, times);
  }
  return times;
}

/** The last moment at which work may start, by its windows, opening hours and slot. It may be infinite. */
export const dueByMs = (task: Task) =>
  millisAt(task.date, timesOf(task).windows.at(-1)!.to);

export const secondsPastDue = (task: Task, atMs: number) =>
  Math.max(0, Math.ceil((atMs - dueByMs(task)) / 1000));

export const breakIn = (day: WorkingDay, date: string) =>
  day.break
    ? {
        duration: day.break.lengthMs / 1000,
        window: {
          from: secondsInto(date, day.break.earliestMs),
          to: secondsInto(date, day.break.latestMs),
        },
      }
    : undefined;
