// How many stops a driver has, and whether that is on a day off.
import { t } from '@vanward/shared';

export function describeStops(stops: number, off = false) {
  if (!off)
    return t('{count, plural, one {# stop} other {# stops}}', { count: stops });
  if (stops === 0) return t('Day off');
  return t('{count, plural, one {# stop, but off} other {# stops, but off}}', {
    count: stops,
  });
}
