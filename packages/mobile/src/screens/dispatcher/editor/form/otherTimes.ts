// A task's second window and ready time as the editor holds them: clock times, whose days follow from the rest.
import {
  addDays,
  clockTimeIn,
  clockTimeSchema,
  dateIn,
  DAY_MINUTES,
  daysBetween,
  instantAt,
  minuteOfClock,
  type TaskFields,
} from '@vanward/shared';
import { z } from 'zod';
import { midnightsIn, type WindowValues } from './windowValues';

const NAMES = ['secondWindowStart', 'secondWindowEnd', 'readyAt'] as const;
export type OtherTime = (typeof NAMES)[number];

export const otherTimesSchema = z.object({
  secondWindowStart: clockTimeSchema.nullable(),
  secondWindowEnd: clockTimeSchema.nullable(),
  readyAt: clockTimeSchema.nullable(),
  /** Days from the task's date to each stored time, by its name and clock time. It keeps that day until it is typed anew. */
  storedDays: z.record(z.string(), z.int()),
});
type OtherTimes = z.infer<typeof otherTimesSchema>;

const eachTime = <Value>(valueOf: (name: OtherTime) => Value) =>
  Object.fromEntries(NAMES.map(name => [name, valueOf(name)])) as Record<
    OtherTime,
    Value
  >;

/** 22:00 to 02:00 does, but 14:00 to 13:00 is a slip. */
const passesMidnight = (from: string | null, to: string | null) =>
  !!from && !!to && minuteOfClock(from) - minuteOfClock(to) > DAY_MINUTES / 2;

/** Days from the task's date. */
export function dayOfTime(
  values: OtherTimes & WindowValues,
  name: OtherTime
): number {
  const { windowEnd, windowDays, secondWindowStart, storedDays } = values;
  const stored = storedDays[`${name} ${values[name]}`];
  if (stored !== undefined || name === 'readyAt') return stored ?? 0;
  const [day, time] =
    name === 'secondWindowEnd'
      ? [dayOfTime(values, 'secondWindowStart'), secondWindowStart]
      : [windowDays.toStart + midnightsIn(values), windowEnd];
  return day + Number(passesMidnight(time, values[name]));
}

export function toOtherTimes(task: TaskFields, timezone: string): OtherTimes {
  const times = eachTime(
    name => task[name] && clockTimeIn(task[name], timezone)
  );
  const storedDays: OtherTimes['storedDays'] = {};
  for (const name of NAMES) {
    if (task[name])
      storedDays[`${name} ${times[name]}`] = daysBetween(
        task.date,
        dateIn(task[name], timezone)
      );
  }
  return { ...times, storedDays };
}

export const fromOtherTimes = (
  date: string,
  values: OtherTimes & WindowValues,
  timezone: string
) =>
  eachTime(
    name =>
      values[name] &&
      instantAt(addDays(date, dayOfTime(values, name)), values[name], timezone)
  );
