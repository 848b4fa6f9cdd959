// A task's window as the editor holds it: two clock times, and the days on which they fall.
import {
  addDays,
  clockTimeIn,
  clockTimeSchema,
  dateIn,
  daysBetween,
  instantAt,
  withError,
} from '@vanward/shared';
import { z } from 'zod';
import {
  endsAtEarlierTime,
  type TaskWindow,
} from '../../../../helpers/taskWindow';

export const windowValuesSchema = z.object({
  windowStart: clockTimeSchema.nullable(),
  windowEnd: clockTimeSchema.nullable(),
  windowDays: z.object({
    /** Days from the task's date to the start, for work at night. */
    toStart: z.int(),
    /** Days from the start to the end. Read it with `midnightsIn`. */
    toEnd: z.int(),
    /** The end of a stored window that lasts a day or more. */
    longEnd: z.string().nullable(),
  }),
});
export type WindowValues = z.infer<typeof windowValuesSchema>;

export const SAME_DAY = { toStart: 0, toEnd: 0, longEnd: null };

/** Two typed times that are in order fall on one day, whatever was ticked before they were corrected. */
export function midnightsIn(values: WindowValues) {
  const { windowStart, windowEnd, windowDays } = values;
  const mayPassMidnight =
    !windowStart ||
    endsAtEarlierTime(values) ||
    windowEnd === windowDays.longEnd;
  return mayPassMidnight ? windowDays.toEnd : 0;
}

/** For any schema that has a window's values. */
export const windowOrderCheck = z.refine<WindowValues>(
  values => !endsAtEarlierTime(values) || midnightsIn(values) > 0,
  {
    path: ['windowEnd'],
    ...withError('The window cannot end before it starts'),
    // A fault in another field would otherwise hide this one.
    when: ({ value }) => windowValuesSchema.safeParse(value).success,
  }
);

export function toWindowValues(
  task: TaskWindow,
  timezone: string
): WindowValues {
  const dayOf = (instant: string | null) =>
    instant ? daysBetween(task.date, dateIn(instant, timezone)) : 0;
  const start = task.windowStart && clockTimeIn(task.windowStart, timezone);
  const end = task.windowEnd && clockTimeIn(task.windowEnd, timezone);
  const toStart = dayOf(task.windowStart);
  const toEnd = end ? dayOf(task.windowEnd) - toStart : 0;
  const isLong = toEnd > 0 && !!start && !!end && end >= start;
  return {
    windowStart: start,
    windowEnd: end,
    windowDays: { toStart, toEnd, longEnd: isLong ? end : null },
  };
}

export function toWindow(
  date: string,
  values: WindowValues,
  timezone: string
): TaskWindow {
  const { toStart } = values.windowDays;
  const at = (time: string | null, day: number) =>
    time && instantAt(addDays(date, day), time, timezone);
  return {
    date,
    windowStart: at(values.windowStart, toStart),
    windowEnd: at(values.windowEnd, toStart + midnightsIn(values)),
  };
}
