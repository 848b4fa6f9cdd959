// A plan's figures in words.
import {
  clockTimeIn,
  plural,
  formatAmount,
  formatCount,
  formatDistance,
  formatDuration,
  MINUTE_MS,
  toMillis,
  type DistanceUnit,
  type Organisation,
  type PlannedRoute,
  type PlannedStep,
  type PlanTotals,
} from '@vanward/shared';

export function describeTotals(totals: PlanTotals, unit: DistanceUnit) {
  const { stopCount, distanceM, durationS, lateCount } = totals;
  if (stopCount === 0) return 'No stops';
  const facts = [
    plural(stopCount, { one: '1 stop', other: count => `${count} stops` }),
    formatDistance(distanceM, unit),
    `${formatDuration(durationS)} driving`,
  ];
  if (lateCount > 0) facts.push(`${formatCount(lateCount)} late`);
  return facts.join(' · ');
}

/** The lines of the comparison, each with the figure that it shows. */
export const measuresIn = (unit: DistanceUnit) =>
  [
    { key: 'stopCount', label: 'Stops', format: formatCount },
    {
      key: 'distanceM',
      label: 'Distance',
      format: (metres: number) => formatDistance(metres, unit),
    },
    { key: 'durationS', label: 'Driving time', format: formatDuration },
    { key: 'lateCount', label: 'Late stops', format: formatCount },
    { key: 'lateS', label: 'Lateness', format: formatDuration },
  ] as const;

/** To the nearest minute, as the board gives its times. */
export const startTimeOf = ({ startAt }: PlannedStep, timezone: string) =>
  clockTimeIn(toMillis(startAt) + MINUTE_MS / 2, timezone);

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
  const against = (amount: number, limit: number | null, unit: string) =>
    limit
      ? `${formatCount(amount)} of ${formatAmount(limit, unit)}`
      : formatAmount(amount, unit);
  return [
    peakLoad.load > 0 && `Load ${against(peakLoad.load, capacity, loadUnit)}`,
    peakLoad.weight > 0 && against(peakLoad.weight, maxWeight, weightUnit),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeReloads({ schedule }: PlannedRoute) {
  const reloads = schedule.filter(step => step.kind === 'reload').length;
  return (
    reloads > 0 &&
    plural(reloads, { one: '1 reload', other: count => `${count} reloads` })
  );
}
