// A task's window as wall-clock minutes from the start of its day, and the same window at another time.
import {
  addDays,
  clockTimeIn,
  dateIn,
  DAY_MINUTES,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
  type Instant,
  type Task,
} from '@vanward/shared';

export type TaskWindow = Pick<Task, 'date' | 'windowStart' | 'windowEnd'>;

/** How long a window is taken to be when nothing says. */
export const USUAL_WINDOW_MINUTES = 60;

/** Runs past `DAY_MINUTES` after the date's midnight. */
export const minuteOn = (date: string, instant: Instant, zone: string) =>
  (toMillis(`${dateIn(instant, zone)}T${clockTimeIn(instant, zone)}:00Z`) -
    toMillis(date)) /
  MINUTE_MS;

export const clockTimeAt = (minute: number) =>
  toIso(minute * MINUTE_MS).slice(11, 16);

/** The minute by which a window is moved: its start, or its end if that is all it has. */
export function anchorOf(
  { date, windowStart, windowEnd }: TaskWindow,
  zone: string
) {
  const anchor = windowStart ?? windowEnd;
  return anchor === null ? null : minuteOn(date, anchor, zone);
}

/** The window with its anchor at that minute, as long as before and open at the same end. */
export function windowAt(
  task: TaskWindow & Pick<Task, 'durationMin'>,
  date: string,
  minute: number,
  zone: string
): TaskWindow {
  const { windowStart, windowEnd, durationMin } = task;
  const anchor = instantAt(
    addDays(date, Math.floor(minute / DAY_MINUTES)),
    clockTimeAt(minute),
    zone
  );
  if (windowStart && !windowEnd)
    return { date, windowStart: anchor, windowEnd };
  if (windowEnd && !windowStart)
    return { date, windowStart, windowEnd: anchor };

  const lengthMs =
    windowStart && windowEnd
      ? toMillis(windowEnd) - toMillis(windowStart)
      : Math.max(USUAL_WINDOW_MINUTES, durationMin) * MINUTE_MS;
  return {
    date,
    windowStart: anchor,
    windowEnd: toIso(toMillis(anchor) + lengthMs),
  };
}

/** For a window typed as two clock times, which then passes midnight or is a slip. */
export const endsAtEarlierTime = ({
  windowStart,
  windowEnd,
}: Partial<Record<'windowStart' | 'windowEnd', string | null>>) =>
  !!windowStart && !!windowEnd && windowEnd < windowStart;
