// Whether a driver's break can be taken within their usual working hours.
import type { DriverProfile } from '../api/people/team';

const DAY_MIN = 24 * 60;

const minutesOf = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

export function breakFitsHours({
  workHours,
  workBreak,
}: Pick<DriverProfile, 'workHours' | 'workBreak'>) {
  if (!workHours || !workBreak) return true;
  const overnight = workHours.end <= workHours.start;
  const end = minutesOf(workHours.end) + (overnight ? DAY_MIN : 0);
  const breakDay =
    overnight && workBreak.latest < workHours.start ? DAY_MIN : 0;
  const soonest = Math.max(
    minutesOf(workHours.start),
    breakDay + minutesOf(workBreak.earliest)
  );
  return (
    soonest <= breakDay + minutesOf(workBreak.latest) &&
    soonest + workBreak.minutes <= end
  );
}
