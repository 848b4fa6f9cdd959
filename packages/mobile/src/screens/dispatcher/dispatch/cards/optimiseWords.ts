// What Optimise did, in words.
import {
  formatDistance,
  formatDuration,
  reloadsIn,
  t,
  type DistanceUnit,
  type Optimisation,
} from '@vanward/shared';
import { formatAge } from '../../../../helpers/words/formatAge';

export function describeOutcome({ alreadyBest, alternative }: Optimisation) {
  if (!alreadyBest) return t('Route optimised');
  return alternative
    ? t('Already the shortest order')
    : t('Already the best order');
}

export function describeSaving(result: Optimisation, unit: DistanceUnit) {
  const savedM = result.previousDistanceM - result.distanceM;
  const savedS = result.previousDurationS - result.durationS;
  const rescued = result.previousLateCount - result.lateCount;
  const gains = [
    savedM >= 100 &&
      t('{distance} shorter', { distance: formatDistance(savedM, unit) }),
    savedS >= 60 &&
      t('{duration} quicker', { duration: formatDuration(savedS) }),
    rescued > 0 &&
      t('{count, plural, one {# more on time} other {# more on time}}', {
        count: rescued,
        context: 'stops',
      }),
  ];
  return gains.filter(Boolean).join(', ') || t('A little shorter');
}

export function describeLength(result: Optimisation, unit: DistanceUnit) {
  const distance = formatDistance(result.distanceM, unit);
  const duration = formatDuration(result.durationS);
  const age = formatAge(0, (result.start.fixAgeS ?? 0) * 1000);
  return {
    last_fix: t(
      '{distance} and {duration} from the last position ({timeAgo}).',
      { distance, duration, timeAgo: age }
    ),
    start_place: t('{distance} and {duration} from the driver’s start place.', {
      distance,
      duration,
    }),
    first_task: t('{distance} and {duration} from the first task.', {
      distance,
      duration,
    }),
  }[result.start.kind];
}

export function describeAlternative(
  result: Optimisation,
  other: NonNullable<Optimisation['alternative']>,
  unit: DistanceUnit
) {
  const addedM = Math.max(0, other.distanceM - result.distanceM);
  const rescued = result.lateCount - other.lateCount;
  const distance = formatDistance(addedM, unit);
  if (rescued > 0)
    return {
      price: t(
        '{count, plural, one {# more on time, +{distance}} other {# more on time, +{distance}}}',
        { count: rescued, distance, context: 'stops' }
      ),
      reason: t('A longer order misses fewer windows'),
      summary: t('Switched to the more punctual order'),
    };
  return {
    price:
      rescued < 0
        ? t(
            '{count, plural, one {Fits the van, +{distance}, # more late} other {Fits the van, +{distance}, # more late}}',
            { count: -rescued, distance, context: 'stops' }
          )
        : t('Fits the van, +{distance}', { distance }),
    reason:
      reloadsIn(other.steps).length > reloadsIn(result.steps).length
        ? t('The driver goes back to reload')
        : t('Another order has less aboard at once'),
    summary: t('Switched to the order that fits the van'),
  };
}
