// A driver's hours, break and limits on one date.
import type { Member } from '../api/people/team';
import { addDays, instantAt, MINUTE_MS, toMillis, weekdayOf } from '../time';
import { isOvernight } from './clockTimes';

/** When a driver without working hours is taken to set out. */
const USUAL_START = '08:00';

/** The driver with that date's hours and limits: a dated exception, else the weekday's, else their usual ones. */
export function driverOn(driver: Member, date: string) {
  const weekday = driver.weekdays[weekdayOf(date)];
  const exception = driver.days[date];
  const off = (exception ?? weekday)?.off ?? false;
  return { ...driver, ...weekday, ...exception, off };
}

/** Takes the driver as `driverOn` gives them, since a date may allow reloads. */
export const canReload = ({ startPlace, reloadMin }: Member) =>
  startPlace !== null && reloadMin !== null;

export interface WorkingDay {
  startMs: number;
  /** Null without working hours. */
  endMs: number | null;
  break: { earliestMs: number; latestMs: number; lengthMs: number } | null;
}

function momentsOf(driver: Member, date: string, timezone: string): WorkingDay {
  const { workHours, workBreak } = driverOn(driver, date);
  const at = (clockTime: string, nextDay = false) =>
    toMillis(instantAt(nextDay ? addDays(date, 1) : date, clockTime, timezone));
  const overnight = !!workHours && isOvernight(workHours);
  const breaksNextDay =
    overnight && !!workBreak && workBreak.latest < workHours.start;
  return {
    startMs: at(workHours?.start ?? USUAL_START),
    endMs: workHours && at(workHours.end, overnight),
    break: workBreak && {
      earliestMs: at(workBreak.earliest, breaksNextDay),
      // An earliest start within the hour that the clocks skip lands an hour later.
      latestMs: Math.max(
        at(workBreak.earliest, breaksNextDay),
        at(workBreak.latest, breaksNextDay)
      ),
      lengthMs: workBreak.minutes * MINUTE_MS,
    },
  };
}

/** Zone look-ups are slow, and every timing of a route needs its day. */
const knownDays = new WeakMap<Member, Record<string, WorkingDay>>();

export function workingDay(driver: Member, date: string, timezone: string) {
  const days = knownDays.get(driver) ?? {};
  knownDays.set(driver, days);
  return (days[`${date} ${timezone}`] ??= momentsOf(driver, date, timezone));
}
