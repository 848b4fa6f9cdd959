// Holds the planner to the board's times for a van's first drive. The board lets a driver without
// set hours leave early only for their first stop, and estimates the drive from a live position.
import { isTask, openTimetable, type BrokenLimit } from '@vanward/shared';
import type { DayStart, DriverDay } from '../driverDays';
import { driveSeconds, wholeSecondsInto } from './clock';
import type { Posed } from './problem';

const MOST_RETRIES = 3;

export const TIME_LIMITS: BrokenLimit['code'][] = [
  'late',
  'overtime',
  'day_too_long',
];

const isInDoubt = ({ place, earliestMs, freeMs }: DayStart) =>
  earliestMs < freeMs || (!!place && 'underWay' in place);

/** If the board finds the day past a limit and setting out later than the planner did, starts the van that much later. */
function delayStart(posed: Posed, day: DriverDay, vehicle: number) {
  const { problem, travel, date } = posed;
  const [first] = day.waiting;
  if (!first || !isInDoubt(posed.starts[vehicle]!)) return false;
  const { situation, brokenLimits } = travel.assess(day, {
    nowMs: posed.nowMs,
    timezone: posed.timezone,
  });
  if (!brokenLimits.some(({ code }) => TIME_LIMITS.includes(code)))
    return false;

  const van = problem.vehicles[vehicle]!;
  const { start, drive, time } = openTimetable(situation, day.begun);
  const place = travel.placeOf(isTask(first) ? first : day.driver.startPlace!);
  const leaves = Math.min(
    wholeSecondsInto(date, start.freeMs),
    Math.ceil(time(day.waiting).departure)
  );
  const from =
    leaves +
    drive(start.place, first) -
    driveSeconds(problem, van, van.start, place);
  if (from <= van.hours.from) return false;
  van.hours = { from, to: Math.max(from, van.hours.to) };
  return true;
}

/** Solves again while the board disagrees. `days` holds one for each vehicle, and `delayed` the vehicles that now start later. */
export async function solveUntilAgreed<Solved extends { days: DriverDay[] }>(
  posed: Posed,
  solve: (retry?: { last: Solved; delayed: number[] }) => Promise<Solved>
) {
  let last = await solve();
  for (let retries = 0; retries < MOST_RETRIES; retries++) {
    const delayed = last.days.flatMap((day, vehicle) =>
      delayStart(posed, day, vehicle) ? vehicle : []
    );
    if (delayed.length === 0) break;
    last = await solve({ last, delayed });
  }
  return last;
}
