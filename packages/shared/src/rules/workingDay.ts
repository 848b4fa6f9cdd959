// A driver's hours and break on one date, as moments.
import type { DriverProfile } from '../api/people/team';
import { addDays, instantAt, MINUTE_MS, toMillis } from '../time';

/** When a driver without working hours is taken to set out. */
const USUAL_START = '08:00';

export interface WorkingDay {
  startMs: number;
  /** Null without working hours. */
  endMs: number | null;
  rest: { earliestMs: number; latestMs: number; lengthMs: number } | null;
}

export function workingDay(
  { workHours, workBreak }: Pick<DriverProfile, 'workHours' | 'workBreak'>,
  date: string,
  timezone: string
): WorkingDay {
  const at = (clockTime: string, nextDay = false) =>
    toMillis(instantAt(nextDay ? addDays(date, 1) : date, clockTime, timezone));
  const overnight = !!workHours && workHours.end <= workHours.start;
  const restsNextDay =
    overnight && !!workBreak && workBreak.latest < workHours.start;
  return {
    startMs: at(workHours?.start ?? USUAL_START),
    endMs: workHours && at(workHours.end, overnight),
    rest: workBreak && {
      earliestMs: at(workBreak.earliest, restsNextDay),
      latestMs: at(workBreak.latest, restsNextDay),
      lengthMs: workBreak.minutes * MINUTE_MS,
    },
  };
}
