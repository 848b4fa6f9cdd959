// The planner's time: whole seconds from the date's midnight in UTC.
import type { Problem, Vehicle } from '@vanward/planner';
import { secondsInto, type Instant } from '@vanward/shared';

export const wholeSecondsInto = (date: string, instant: Instant) =>
  Math.ceil(secondsInto(date, instant));

/** No time at all where the route has no start or end place. */
export function driveSeconds(
  { profiles }: Pick<Problem, 'profiles'>,
  { profile = 0 }: Vehicle,
  from?: number,
  to?: number
) {
  if (from === undefined || to === undefined) return 0;
  const { durations } = profiles[profile]!;
  return durations[from * Math.sqrt(durations.length) + to]!;
}
