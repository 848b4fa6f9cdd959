// The slot that a client is told: choosing it, whether it still holds, and how it narrows.
import type { Slot } from '../../api/messages/toldSlot';
import type { Task } from '../../api/work/tasks';
import { dateIn, MINUTE_MS, toIso, toMillis } from '../../time';
import { formatDate, formatTime } from '../../i18n/dates';
import { t } from '../../i18n/translate';
import type { Forecast } from '../forecast/forecast';
import { millisAt, timesOf } from '../forecast/itinerary';
import { formatWindow } from '../windows';

const between = (startMs: number, endMs: number): Slot => ({
  start: toIso(startMs),
  end: toIso(endMs),
});

const windowsInMs = (task: Task) =>
  timesOf(task).windows.map(({ from, to }) => ({
    from: millisAt(task.date, from),
    to: millisAt(task.date, to),
  }));

/** Null if the client was told none, or the task has since left that day or time. */
export function slotOf(task: Task) {
  if (!task.toldSlot || !timesOf(task).promised) return null;
  const windows = windowsInMs(task);
  return between(windows[0]!.from, windows.at(-1)!.to);
}

export const isInSlot = ({ start, end }: Slot, atMs: number) =>
  toMillis(start) <= atMs && atMs <= toMillis(end);

export const formatSlot = ({ start, end }: Slot, zone: string) =>
  [...new Set([start, end].map(time => formatTime(time, zone)))].join('–');

/** For a message. A night shift's slot may lie after its task's date. */
export const slotValues = (slot: Slot, zone: string) => ({
  date: formatDate(dateIn(slot.start, zone)),
  slot: formatSlot(slot, zone),
});

/** The slot that its client was told, or else its window. */
export function formatDue(task: Task, zone: string) {
  const slot = slotOf(task);
  if (!slot) return formatWindow(task, zone);
  const times = formatSlot(slot, zone);
  return task.toldSlot?.undelivered
    ? t('Not told {slot}', { slot: times })
    : t('Told {slot}', { slot: times });
}

/** When the van sets off, or the present if it has. */
export function setsOffMs({ steps: [first] }: Forecast, nowMs: number) {
  return first
    ? Math.max(nowMs, first.startMs - first.waitMs - first.driveMs)
    : nowMs;
}

export interface Expectation {
  arrivalMs: number;
  /** From `setsOffMs`. */
  fromMs: number;
}

/**
 * Round times, inside the window that the van will reach. Vans run late more
 * often than early, so the arrival lies about a third of the way in.
 */
export function chooseSlot(
  task: Task,
  { arrivalMs, fromMs }: Expectation,
  widthMin: number
) {
  const width = widthMin * MINUTE_MS;
  const step =
    ([30, 15].find(minutes => minutes * 4 <= widthMin) ?? 5) * MINUTE_MS;
  const windows = windowsInMs({ ...task, toldSlot: null });
  const { from, to } = windows.find(window => arrivalMs <= window.to) ?? {
    from: windows.at(-1)!.from,
    to: Infinity,
  };
  const wanted = Math.round((arrivalMs - width / 3) / step) * step;
  const earliest = Math.max(from, Math.floor(fromMs / step) * step);
  const start = Math.max(earliest, Math.min(wanted, to - width));
  return between(start, Math.min(start + width, to));
}

const FINEST_MS = 5 * MINUTE_MS;
/** An arrival may be out by this share of the time that is left. */
const DOUBT = 0.2;

/** The nearer the arrival, the narrower. It stays inside a slot that the van will keep. */
export function narrowSlot(slot: Slot, arrivalMs: number, nowMs: number) {
  const margin = Math.max(FINEST_MS, (arrivalMs - nowMs) * DOUBT);
  const start =
    Math.floor(Math.max(nowMs, arrivalMs - margin) / FINEST_MS) * FINEST_MS;
  const end = Math.ceil((arrivalMs + margin) / FINEST_MS) * FINEST_MS;
  return isInSlot(slot, arrivalMs)
    ? between(
        Math.max(start, toMillis(slot.start)),
        Math.min(end, toMillis(slot.end))
      )
    : between(start, end);
}
