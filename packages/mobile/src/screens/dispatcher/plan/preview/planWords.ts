// A plan's figures in words.
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatTime,
  t,
  type DistanceUnit,
  type Organisation,
  type PlannedRoute,
  type PlannedStep,
  type PlanTotals,
} from '@vanward/shared';
import { againstLimit } from '../../../../components/tasks/loadWords';

export function describeTotals(totals: PlanTotals, unit: DistanceUnit) {
  const { stopCount, distanceM, durationS, lateCount } = totals;
  if (stopCount === 0) return t('No stops');
  const facts = [
    t('{count, plural, one {# stop} other {# stops}}', { count: stopCount }),
    formatDistance(distanceM, unit),
    t('{duration} driving', { duration: formatDuration(durationS) }),
  ];
  if (lateCount > 0)
    facts.push(
      t('{count, plural, one {# late} other {# late}}', {
        count: lateCount,
        context: 'stops',
      })
    );
  return facts.join(' · ');
}

/** The lines of the comparison, each with the figure that it shows. */
export const measuresIn = (unit: DistanceUnit) =>
  [
    { key: 'stopCount', label: t('Stops'), format: formatCount },
    {
      key: 'distanceM',
      label: t('Distance'),
      format: (metres: number) => formatDistance(metres, unit),
    },
    { key: 'durationS', label: t('Driving time'), format: formatDuration },
    { key: 'lateCount', label: t('Late stops'), format: formatCount },
    { key: 'lateS', label: t('Lateness'), format: formatDuration },
  ] as const;

export const startTimeOf = ({ startAt }: PlannedStep, timezone: string) =>
  formatTime(startAt, timezone);

/** From the first step ahead to the last. */
export function describeSpan({ schedule }: PlannedRoute, timezone: string) {
  const ends = [schedule[0], schedule.at(-1)].flatMap(step =>
    step ? startTimeOf(step, timezone) : []
  );
  return [...new Set(ends)].join('–');
}

/** The most that is aboard at once, against each limit that the van has. */
export function describePeakLoad(
  { peakLoad, capacity, maxWeight }: PlannedRoute,
  { loadUnit, weightUnit }: Organisation
) {
  return [
    peakLoad.load > 0 &&
      t('Load {load}', {
        load: againstLimit(peakLoad.load, capacity, loadUnit),
        context: 'noun',
      }),
    peakLoad.weight > 0 && againstLimit(peakLoad.weight, maxWeight, weightUnit),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeReloads({ schedule }: PlannedRoute) {
  const reloads = schedule.filter(step => step.kind === 'reload').length;
  return (
    reloads > 0 &&
    t('{count, plural, one {# reload} other {# reloads}}', { count: reloads })
  );
}
