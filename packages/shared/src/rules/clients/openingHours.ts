// A client's opening hours on one date.
import type { OpeningHours, OpenSpan } from '../../api/clients/openingHours';
import type { Task } from '../../api/work/tasks';
import { t } from '../../i18n/translate';
import { addDays, instantAt, weekdayOf, type Weekday } from '../../time';
import { formatWeekday, weekdaysInOrder } from '../../i18n/dates';
import { formatClockSpan } from '../windows';

/** The times of its date at which the task's client is open, or null if hours do not bind it. */
export function openTimesOf({ openingHours, outsideHours, date }: Task) {
  if (!openingHours || outsideHours) return null;
  const { week, timezone } = openingHours;
  const timesOn = (day: string) =>
    (week[weekdayOf(day)] ?? []).map(({ start, end }) => ({
      start: instantAt(day, start, timezone),
      end: instantAt(end > start ? day : addDays(day, 1), end, timezone),
    }));
  const midnight = instantAt(date, '00:00', timezone);
  return [
    ...timesOn(addDays(date, -1)).filter(({ end }) => end > midnight),
    ...timesOn(date),
  ];
}

/** "08:00–12:00, 14:00–18:00", or empty for a closed day. */
export const formatOpenSpans = (spans: OpenSpan[] = []) =>
  spans.map(({ start, end }) => formatClockSpan(start, end)).join(', ');

/** "Open 08:00–12:00" for the task's date, or null if its client has no hours. */
export function describeHoursOn({
  openingHours,
  date,
}: Pick<Task, 'date'> & { openingHours?: { week: OpeningHours } | null }) {
  if (!openingHours) return null;
  const hours = formatOpenSpans(openingHours.week[weekdayOf(date)]);
  return hours ? t('Open {hours}', { hours }) : t('Closed on this day');
}

/** A line for each run of open weekdays with the same hours, such as "Mon–Fri 08:00–18:00". */
export function describeWeekHours(week: OpeningHours) {
  const runs: { first: Weekday; last: Weekday; hours: string }[] = [];
  for (const day of weekdaysInOrder()) {
    const [run, hours] = [runs.at(-1), formatOpenSpans(week[day])];
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, last: day, hours });
  }
  return runs
    .filter(run => run.hours)
    .map(
      ({ first, last, hours }) =>
        `${[...new Set([first, last])].map(day => formatWeekday(day)).join('–')} ${hours}`
    );
}
