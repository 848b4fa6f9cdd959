// A plan's figures in words.
import {
  clockTimeIn,
  plural,
  formatCount,
  formatDistance,
  formatDuration,
  type DistanceUnit,
  type PlannedRoute,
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

/** From the first arrival to the last. */
export function describeSpan({ arrivals }: PlannedRoute, timezone: string) {
  const ends = [arrivals[0], arrivals.at(-1)].flatMap(arrival =>
    arrival ? clockTimeIn(arrival.at, timezone) : []
  );
  return [...new Set(ends)].join('–');
}
