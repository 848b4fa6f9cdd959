// Whether a driver's break can be taken within their usual working hours.
import type { DriverProfile } from '../api/people/team';
import { DAY_MINUTES, isOvernight, minuteOfClock } from './clockTimes';

export function breakFitsHours({
  workHours,
  workBreak,
}: Pick<DriverProfile, 'workHours' | 'workBreak'>) {
  if (!workHours || !workBreak) return true;
  const overnight = isOvernight(workHours);
  const end = minuteOfClock(workHours.end) + (overnight ? DAY_MINUTES : 0);
  const breakDay =
    overnight && workBreak.latest < workHours.start ? DAY_MINUTES : 0;
  const soonest = Math.max(
    minuteOfClock(workHours.start),
    breakDay + minuteOfClock(workBreak.earliest)
  );
  return (
    soonest <= breakDay + minuteOfClock(workBreak.latest) &&
    soonest + workBreak.minutes <= end
  );
}
