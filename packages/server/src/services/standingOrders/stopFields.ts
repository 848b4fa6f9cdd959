// Between a standing order's terms, with their clock times, and the fields of one day's task.
import {
  addDays,
  clockTimeIn,
  convertTimes,
  instantAt,
  TIME_FIELDS,
  weekdayOf,
  WINDOW_FIELDS,
  type OrderTerms,
  type Task,
  type TaskFields,
  termsOnWeekday,
  REPEATED_FIELDS,
  JOB_FIELDS,
  oneWindow,
} from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import { pickFields } from '../tasks/followedChanges';

export const HALVES = ['pickup', 'task'] as const;
export type Half = (typeof HALVES)[number];

/** A task's fields with "HH:mm" for each time. */
type ClockFields = Partial<TaskFields>;

const NO_TIMES = { ...oneWindow(null, null), readyAt: null };
const CLIENTS_IF_NULL: string[] = [
  'durationMin',
  'clientName',
  'clientPhone',
  'clientEmail',
];

/** What the order itself says of that half on a date on which it is due. The rest is the client's, or as usual. */
export function stopFieldsOf(terms: OrderTerms, half: Half, date: string) {
  const day = termsOnWeekday(terms, weekdayOf(date));
  const stop =
    half === 'task'
      ? day
      : {
          ...terms.pickup!,
          ...pickFields(day as ClockFields, JOB_FIELDS),
          type: 'pickup' as const,
        };
  const said = Object.entries(
    pickFields(stop as ClockFields, REPEATED_FIELDS)
  ).filter(
    ([name, value]) =>
      value !== undefined && (value !== null || !CLIENTS_IF_NULL.includes(name))
  );
  return {
    ...NO_TIMES,
    ...(Object.fromEntries(said) as ClockFields),
    ...stop.place,
    title: stop.title,
    type: stop.type,
  };
}

/** By "date time zone". Thousands of orders share a few clock times, and reading one is slow. */
const instants = new LRUCache<string, string>({
  max: 2000,
  memoMethod: key => instantAt(...(key.split(' ') as [string, string, string])),
});

/** The same fields with moments on that date. A window's time that is earlier than the one before it is past midnight. */
export function onClockOf<Fields extends ClockFields>(
  date: string,
  fields: Fields,
  timezone: string
): Fields {
  const local = {
    ...NO_TIMES,
    readyAt: fields.readyAt ? `${date} ${fields.readyAt}` : null,
  };
  let [day, latest] = [date, ''];
  for (const name of WINDOW_FIELDS) {
    const time = fields[name];
    if (!time) continue;
    if (time < latest) day = addDays(day, 1);
    local[name] = `${day} ${time}`;
    latest = time;
  }
  const times = convertTimes(local, time =>
    instants.memo(`${time} ${timezone}`)
  );
  return {
    ...fields,
    ...pickFields(
      times,
      TIME_FIELDS.filter(name => name in fields)
    ),
  };
}

export function inClockTimes(task: Task, timezone: string): Task {
  const times = TIME_FIELDS.map(name => [
    name,
    task[name] && clockTimeIn(task[name], timezone),
  ]);
  return { ...task, ...Object.fromEntries(times) };
}
