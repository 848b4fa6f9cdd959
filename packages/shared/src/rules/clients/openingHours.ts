// A client's opening hours on one date.
import type { Task } from '../../api/work/tasks';
import { addDays, instantAt, weekdayOf } from '../../time';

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
