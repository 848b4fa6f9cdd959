// Days, times and weeks as the current locale writes them.
import { Info } from 'luxon';
import {
  addDays,
  clockTimeIn,
  dateIn,
  weekdayOf,
  WEEKDAYS,
  type Instant,
  type Weekday,
} from '../time';
import { perLocale } from './currentLocale';

const formatter = (options: Intl.DateTimeFormatOptions) =>
  perLocale(
    locale => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })
  );

const day = 'numeric';
const year = 'numeric';

/** The examples are British. */
const DATE_STYLES = {
  /** 7 */
  day: formatter({ day }),
  /** Thu */
  weekday: formatter({ weekday: 'short' }),
  /** Thursday */
  longWeekday: formatter({ weekday: 'long' }),
  /** Thu 7 */
  weekdayAndDay: formatter({ weekday: 'short', day }),
  /** Jan */
  month: formatter({ month: 'short' }),
  /** January */
  longMonth: formatter({ month: 'long' }),
  /** January 2027 */
  monthAndYear: formatter({ month: 'long', year }),
  /** 7 Jan */
  short: formatter({ day, month: 'short' }),
  /** 7 Jan 2027 */
  shortWithYear: formatter({ day, month: 'short', year }),
  /** 7 Jan 2027, or all figures where words would not fit a narrow field. */
  compact: formatter({ dateStyle: 'medium' }),
  /** Thu 7 Jan */
  medium: formatter({ weekday: 'short', day, month: 'short' }),
  /** Thu, 7 Jan 2027 */
  mediumWithYear: formatter({ weekday: 'short', day, month: 'short', year }),
  /** 7 January */
  long: formatter({ day, month: 'long' }),
  /** 7 January 2027 */
  longWithYear: formatter({ day, month: 'long', year }),
  /** Thursday 7 January */
  full: formatter({ weekday: 'long', day, month: 'long' }),
  /** Thursday, 7 January 2027 */
  fullWithYear: formatter({ weekday: 'long', day, month: 'long', year }),
};
export type DateStyle = keyof typeof DATE_STYLES;

export const formatDate = (date: string, style: DateStyle = 'medium') =>
  DATE_STYLES[style]().format(new Date(date));

/** 1 January 2024 was a Monday. */
export const formatWeekday = (
  weekday: Weekday | number,
  style: 'weekday' | 'longWeekday' = 'weekday'
) => formatDate(`2024-01-0${weekday}`, style);

const clock = formatter({ timeStyle: 'short' });

export const hasTwelveHourClock = perLocale(
  () => clock().resolvedOptions().hour12 === true
);

/** A day has few minutes, and a board shows thousands of times. */
const writtenTimes = perLocale((): Record<string, string> => ({}));

/** An 'HH:mm' as people read it: "14:05" or "2:05 PM", which no line break parts. */
export const formatClockTime = (clockTime: string) =>
  (writtenTimes()[clockTime] ??= clock()
    .format(new Date(`2024-01-01T${clockTime}Z`))
    .replace(/\s/g, '\u00a0'));

export const formatTime = (instant: Instant, zone: string) =>
  formatClockTime(clockTimeIn(instant, zone));

const hourAlone = formatter({ hour: 'numeric' });

/** An 'HH:mm' on an axis, where a 12-hour clock has room only for "2 PM" and, between the hours, "2:15". */
export function formatAxisTime(clockTime: string) {
  if (!hasTwelveHourClock()) return formatClockTime(clockTime);
  const [hour, minute] = clockTime.split(':');
  return minute === '00'
    ? hourAlone().format(new Date(`2024-01-01T${clockTime}Z`))
    : `${Number(hour) % 12 || 12}:${minute}`;
}

/** "7 Jan 2027, 14:05". */
export const formatDateTime = (instant: Instant, zone: string) =>
  `${formatDate(dateIn(instant, zone), 'shortWithYear')}, ${formatTime(instant, zone)}`;

/** From the locale's first day of the week. */
export const weekdaysInOrder = perLocale((locale): readonly Weekday[] => {
  const first = Info.getStartOfWeek({ locale }) - 1;
  return [...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)];
});

/** The first day of that day's week on the reader's calendar. Rules use `mondayOf`. */
export const startOfWeek = (date: string) =>
  addDays(date, -weekdaysInOrder().indexOf(weekdayOf(date)));
