// What Optimise did, in words.
import {
  formatDistance,
  formatDuration,
  type DistanceUnit,
  type Optimisation,
} from '@vanward/shared';
import { formatAge } from '../../../../helpers/words/formatAge';

export function describeOutcome({ alreadyBest, alternative }: Optimisation) {
  if (!alreadyBest) return 'Route optimised';
  return alternative ? 'Already the shortest order' : 'Already the best order';
}

export function describeSaving(result: Optimisation, unit: DistanceUnit) {
  const savedM = result.previousDistanceM - result.distanceM;
  const savedS = result.previousDurationS - result.durationS;
  const rescued = result.previousLateCount - result.lateCount;
  const gains = [
    savedM >= 100 && `${formatDistance(savedM, unit)} shorter`,
    savedS >= 60 && `${formatDuration(savedS)} quicker`,
    rescued > 0 && `${rescued} more on time`,
  ];
  return gains.filter(Boolean).join(', ') || 'A little shorter';
}

export function describeStart({ kind, fixAgeS }: Optimisation['start']) {
  if (kind === 'last_fix')
    return `the last position (${formatAge(0, (fixAgeS ?? 0) * 1000)})`;
  return kind === 'start_place' ? 'the driver’s start place' : 'the first task';
}

export function describeAlternative(
  result: Optimisation,
  other: NonNullable<Optimisation['alternative']>,
  unit: DistanceUnit
) {
  const addedM = Math.max(0, other.distanceM - result.distanceM);
  return `${result.lateCount - other.lateCount} more on time, +${formatDistance(addedM, unit)}`;
}
