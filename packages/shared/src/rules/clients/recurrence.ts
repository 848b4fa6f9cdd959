// The dates of a standing order: when it is due, and the day on which each of its tasks then stands.
import type { ClosedDays, Period } from '../../api/clients/closedDays';
import type { Recurrence } from '../../api/clients/standingOrders';
import type { Member } from '../../api/people/team';
import { addDays, daysBetween, weekdayOf } from '../../time';
import { driverOn } from '../workingDay';

export const LAST_WEEK = 5;
/** Far enough to find the next date of any rhythm. */
const SEARCH_DAYS = 800;
const LONGEST_LEAVE_DAYS = 31;

export const NEVER_CLOSED: ClosedDays = {
  version: 0,
  weekdays: [],
  weekdayOrders: 'after',
  closures: [],
};

export const dayOfMonth = (date: string) => Number(date.slice(8));
export const weekOfMonth = (date: string) => Math.ceil(dayOfMonth(date) / 7);
export const weekdayNumber = (date: string) => Number(weekdayOf(date));

const isWithin = (date: string) => (period: Period) =>
  period.from <= date && date <= period.to;

const isAmongLastDays = (date: string, days: number) =>
  dayOfMonth(addDays(date, days)) < dayOfMonth(date);

/** By its rhythm and start alone. */
export function isDueOn({ rhythm, weekdays, from }: Recurrence, date: string) {
  if (date < from) return false;
  if (rhythm.kind === 'month_day')
    return (
      dayOfMonth(date) === rhythm.day ||
      (dayOfMonth(date) < rhythm.day && isAmongLastDays(date, 1))
    );
  if (!weekdays.includes(weekdayNumber(date))) return false;
  if (rhythm.kind === 'month_week')
    return rhythm.week === LAST_WEEK
      ? isAmongLastDays(date, 7)
      : weekOfMonth(date) === rhythm.week;
  const sinceFirstMonday = daysBetween(from, date) + weekdayNumber(from) - 1;
  return Math.floor(sinceFirstMonday / 7) % rhythm.every === 0;
}

export const pauseOn = ({ pauses }: Recurrence, date: string) =>
  pauses.find(isWithin(date));

export const hasEndedBy = ({ until }: Recurrence, date: string) =>
  until !== null && until < date;

export const isStoppedOn = (order: Recurrence, date: string) =>
  hasEndedBy(order, date) || !!pauseOn(order, date);

/** What becomes of that day's orders, or undefined on an open day. */
export const closureRuleOn = (closed: ClosedDays, date: string) =>
  closed.closures.find(isWithin(date))?.orders ??
  (closed.weekdays.includes(weekdayNumber(date))
    ? closed.weekdayOrders
    : undefined);

/** The date itself if the firm is open then, or else the nearest open day in that direction. */
export function openDayFrom(closed: ClosedDays, date: string, step: 1 | -1) {
  let day = date;
  while (closureRuleOn(closed, day)) {
    const closure = closed.closures.find(isWithin(day));
    day = addDays(closure?.[step > 0 ? 'to' : 'from'] ?? day, step);
  }
  return day;
}

/** The first open day from that date on which some driver works. If none does for a month, the first open day. */
export function staffedDayFrom(
  closed: ClosedDays,
  drivers: readonly Member[],
  date: string
) {
  const first = openDayFrom(closed, date, 1);
  for (let ahead = 0; ahead <= LONGEST_LEAVE_DAYS; ahead++) {
    const day = addDays(first, ahead);
    const isStaffed = drivers.some(driver => !driverOn(driver, day).off);
    if (isStaffed && !closureRuleOn(closed, day)) return day;
  }
  return first;
}

/** The day on which work that is due on that date is done, or null if it is skipped. None moves into the past. */
export function workDayFor(closed: ClosedDays, date: string, today: string) {
  const rule = closureRuleOn(closed, date);
  if (!rule) return date;
  if (rule === 'skip') return null;
  const before = openDayFrom(closed, date, -1);
  return rule === 'before' && before >= today
    ? before
    : openDayFrom(closed, date, 1);
}

/** The same for one order, which has nothing during its pauses or after its end. */
export function taskDayFor(
  order: Recurrence,
  closed: ClosedDays,
  date: string,
  today: string
) {
  const day = isStoppedOn(order, date) ? null : workDayFor(closed, date, today);
  return day && !pauseOn(order, day) ? day : null;
}

/** The days of the order's next few tasks. */
export function nextTaskDays(
  order: Recurrence,
  closed: ClosedDays,
  today: string,
  count: number
) {
  const first = order.from > today ? order.from : today;
  const days: string[] = [];
  for (let ahead = 0; ahead < SEARCH_DAYS && days.length < count; ahead++) {
    const date = addDays(first, ahead);
    const day = isDueOn(order, date) && taskDayFor(order, closed, date, today);
    if (day) days.push(day);
  }
  return days.sort();
}
