// What Optimise did, in words.
import {
  formatDistance,
  formatDuration,
  reloadsIn,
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

export function describeLength(result: Optimisation, unit: DistanceUnit) {
  const distance = formatDistance(result.distanceM, unit);
  const duration = formatDuration(result.durationS);
  const age = formatAge(0, (result.start.fixAgeS ?? 0) * 1000);
  return {
    last_fix: `${distance} and ${duration} from the last position (${age}).`,
    start_place: `${distance} and ${duration} from the driver’s start place.`,
    first_task: `${distance} and ${duration} from the first task.`,
  }[result.start.kind];
}

export function describeAlternative(
  result: Optimisation,
  other: NonNullable<Optimisation['alternative']>,
  unit: DistanceUnit
) {
  const addedM = Math.max(0, other.distanceM - result.distanceM);
  const rescued = result.lateCount - other.lateCount;
  const added = formatDistance(addedM, unit);
  if (rescued > 0)
    return {
      price: `${rescued} more on time, +${added}`,
      reason: 'A longer order misses fewer windows',
      summary: 'Switched to the more punctual order',
    };
  return {
    price:
      rescued < 0
        ? `Fits the van, +${added}, ${-rescued} more late`
        : `Fits the van, +${added}`,
    reason:
      reloadsIn(other.steps).length > reloadsIn(result.steps).length
        ? 'The driver goes back to reload'
        : 'Another order has less aboard at once',
    summary: 'Switched to the order that fits the van',
  };
}
