// How shares, delays and ratings are written.
import {
  formatCount,
  formatDuration,
  NO_DATA,
  plural,
  type DelayBand,
} from '@vanward/shared';

/** In per cent. */
export const shareOf = (part: number, whole: number) =>
  whole === 0 ? null : (100 * part) / whole;

export const formatShare = (share: number | null) =>
  share === null ? NO_DATA : `${Number(share.toFixed(1))}%`;

export const formatTenths = (value: number | null) =>
  value?.toFixed(1) ?? NO_DATA;

export function formatDelay(seconds: number | null) {
  if (seconds === null) return NO_DATA;
  const time = formatDuration(Math.abs(seconds));
  if (Math.abs(seconds) < 60) return 'As planned';
  return seconds > 0 ? `${time} behind` : `${time} ahead`;
}

export const DELAY_LABELS: Record<DelayBand, string> = {
  early: 'Over 15 min ahead',
  as_planned: 'Within 15 min of the plan',
  over_15: '15 to 30 min behind',
  over_30: '30 to 60 min behind',
  over_60: 'Over an hour behind',
};

export const formatStars = (stars: number) =>
  plural(stars, { one: '1 star', other: count => `${count} stars` });

export const formatVisits = (visits: number) =>
  plural(visits, { one: '1 visit', other: count => `${count} visits` });

export const describeOnTime = (onTime: number, arrivals: number) =>
  arrivals === 0
    ? 'No timed arrivals'
    : plural(arrivals, {
        one: `${onTime} of 1 timed arrival`,
        other: count => `${formatCount(onTime)} of ${count} timed arrivals`,
      });

export const describeFailed = (failed: number, finished: number) =>
  finished === 0
    ? 'No finished tasks'
    : plural(finished, {
        one: `${failed} of 1 finished task`,
        other: count => `${formatCount(failed)} of ${count} finished tasks`,
      });
