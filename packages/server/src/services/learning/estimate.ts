// The one estimator: how many times as long as expected something takes.
import { VISITS_TO_LEARN } from '@vanward/shared';

export interface Sample {
  seconds: number;
  expectedS: number;
}

/** A time over this many times the median, or under that share of it, was a late tap or a one-off. */
const OUTLIER_FACTOR = 3;
/** Short times vary by more than their own length. */
const OUTLIER_GRACE_S = 120;
/** Taps are not exact enough to show a smaller difference. */
const LEAST_DIFFERENCE = 0.05;
/** Among hundreds of clients, some would differ by two through chance alone. */
const STANDARD_ERRORS = 2.5;

export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

function withoutOutliers(samples: Sample[]) {
  const ratios = Float64Array.from(
    samples,
    ({ seconds, expectedS }) => seconds / expectedS
  ).sort();
  const median = ratios[ratios.length >> 1]!;
  return samples.filter(
    ({ seconds, expectedS }) =>
      seconds >= (median * expectedS) / OUTLIER_FACTOR &&
      seconds <= median * expectedS * OUTLIER_FACTOR + OUTLIER_GRACE_S
  );
}

/**
 * A mean, because a route's times add up. It leaves `assumed` only where the
 * samples differ from that by more than chance would.
 */
export function estimateRatio(samples: Sample[], assumed: number) {
  if (samples.length < VISITS_TO_LEARN) return assumed;
  const kept = withoutOutliers(samples);
  if (kept.length * 2 < samples.length) return assumed;

  const expected = sumOf(kept, sample => sample.expectedS);
  const ratio = sumOf(kept, sample => sample.seconds) / expected;
  const squares = sumOf(
    kept,
    ({ seconds, expectedS }) => (seconds - ratio * expectedS) ** 2
  );
  const error =
    Math.sqrt((squares * kept.length) / (kept.length - 1)) / expected;
  const doubt = Math.max(STANDARD_ERRORS * error, LEAST_DIFFERENCE * assumed);
  const difference = ratio - assumed;
  // Eased in, so that one more sample never makes the estimate jump.
  return assumed + difference * Math.max(0, 1 - (doubt / difference) ** 4);
}
