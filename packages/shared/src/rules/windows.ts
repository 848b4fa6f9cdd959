// A task's one or two windows.
import { formatClockTime } from '../i18n/dates';
import { t } from '../i18n/translate';
import { clockTimeIn, toMillis, type Instant } from '../time';

interface Windows {
  windowStart?: Instant | null;
  windowEnd: Instant | null;
  secondWindowStart?: Instant | null;
  secondWindowEnd?: Instant | null;
}

export const WINDOW_FIELDS = [
  'windowStart',
  'windowEnd',
  'secondWindowStart',
  'secondWindowEnd',
] as const;

/** The moments that belong to a task's date, and keep their clock times when it moves. */
export const TIME_FIELDS = [...WINDOW_FIELDS, 'readyAt'] as const;

/** The end of its last window, after which an arrival is late. */
export const windowsEnd = (task: Windows) =>
  task.secondWindowStart ? (task.secondWindowEnd ?? null) : task.windowEnd;

export function secondsLate(task: Windows, atMs: number) {
  const end = windowsEnd(task);
  return end ? Math.max(0, Math.ceil((atMs - toMillis(end)) / 1000)) : 0;
}

/** Takes each end as 'HH:mm'. */
export function formatClockSpan(start?: string | null, end?: string | null) {
  if (start && end) return `${formatClockTime(start)}–${formatClockTime(end)}`;
  if (start) return t('From {time}', { time: formatClockTime(start) });
  return end ? t('By {time}', { time: formatClockTime(end) }) : null;
}

const formatSpan = (zone: string, ...ends: (Instant | null | undefined)[]) =>
  formatClockSpan(...ends.map(time => (time ? clockTimeIn(time, zone) : null)));

/** "09:00–12:00", "From 09:00", "By 12:00", "09:00–12:00, 14:00–16:00", or null without a window. */
export function formatWindow(task: Windows, zone: string) {
  const first = formatSpan(zone, task.windowStart, task.windowEnd);
  const second = formatSpan(zone, task.secondWindowStart, task.secondWindowEnd);
  return second ? `${first}, ${second}` : first;
}

type StoredWindows = Record<(typeof WINDOW_FIELDS)[number], string | null>;

export const oneWindow = (
  windowStart: string | null,
  windowEnd: string | null
): StoredWindows => ({
  windowStart,
  windowEnd,
  secondWindowStart: null,
  secondWindowEnd: null,
});

/** Those of a task's windows that have not closed by then. */
export function windowsToCome(
  task: StoredWindows,
  nowMs: number
): StoredWindows {
  const { windowStart, windowEnd, secondWindowStart, secondWindowEnd } = task;
  if (secondsLate(task, nowMs) > 0) return oneWindow(null, null);
  return windowEnd && toMillis(windowEnd) < nowMs
    ? oneWindow(secondWindowStart, secondWindowEnd)
    : { windowStart, windowEnd, secondWindowStart, secondWindowEnd };
}
