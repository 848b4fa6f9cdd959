// The hours in which a driver can be booked, in seconds into the date.
import { secondsInto, workingDay } from '@vanward/shared';
import type { DriverDay } from '../planning/driverDays';
import { ORDINARY_DAY_S } from '../planning/solving/ordinaryDays';

/** A driver without set hours works an ordinary day. */
export function hoursOf({ driver, date }: DriverDay, timezone: string) {
  const { startMs, endMs } = workingDay(driver, date, timezone);
  const from = secondsInto(date, startMs);
  return { from, to: endMs ? secondsInto(date, endMs) : from + ORDINARY_DAY_S };
}
