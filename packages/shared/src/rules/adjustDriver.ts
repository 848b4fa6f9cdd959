// What a plan's adjustments make of a driver's date.
import type { DayException, Member } from '../api/people/team';
import { subjectOf, type Adjustment } from '../api/planning/adjustments';
import { clockTimeIn } from '../time';
import { driverOn } from './workingDay';

/** What changes in the driver's date. One without set hours has none to extend, and just works later. */
export function exceptionFor(
  driver: Member,
  adjustments: Adjustment[],
  timezone: string
) {
  const { id, workHours, skills } = driver;
  const exception: DayException = {};
  for (const own of adjustments.filter(found => subjectOf(found) === id)) {
    if (own.kind === 'call_in') exception.off = false;
    if (own.kind === 'reloads') exception.reloadMin = own.minutes;
    if (own.kind === 'longest_day') exception.maxDayMin = own.minutes;
    if (own.kind === 'capacity') exception.capacity = own.amount;
    if (own.kind === 'weight') exception.maxWeight = own.amount;
    if (own.kind === 'skills')
      exception.skills = [...new Set([...skills, ...own.skills])];
    if (own.kind === 'hours' && workHours)
      exception.workHours = {
        ...workHours,
        end: clockTimeIn(own.at, timezone),
      };
  }
  return exception;
}

export function adjustDriver(
  member: Member,
  date: string,
  adjustments: Adjustment[],
  timezone: string
) {
  const driver = driverOn(member, date);
  const exception = exceptionFor(driver, adjustments, timezone);
  const days = {
    [date]: { ...driver.days[date], off: driver.off, ...exception },
  };
  return driverOn({ ...driver, days }, date);
}
