// How shares, delays and ratings are written.
import {
  formatDuration,
  formatTenths,
  NO_DATA,
  perLocale,
  t,
  type DelayBand,
} from '@vanward/shared';

/** In per cent. */
export const shareOf = (part: number, whole: number) =>
  whole === 0 ? null : (100 * part) / whole;

const shareFormat = perLocale(
  locale =>
    new Intl.NumberFormat(locale, {
      style: 'percent',
      maximumFractionDigits: 1,
    })
);

export const formatShare = (share: number | null) =>
  share === null ? NO_DATA : shareFormat().format(share / 100);

export const formatAverage = (value: number | null) =>
  value === null ? NO_DATA : formatTenths(value);

export function formatDelay(seconds: number | null) {
  if (seconds === null) return NO_DATA;
  const time = formatDuration(Math.abs(seconds));
  if (Math.abs(seconds) < 60) return t('As planned');
  return seconds > 0
    ? t('{duration} behind', { duration: time })
    : t('{duration} ahead', { duration: time });
}

export const delayLabels = (): Record<DelayBand, string> => ({
  early: t('Over 15 min ahead'),
  as_planned: t('Within 15 min of the plan'),
  over_15: t('15 to 30 min behind'),
  over_30: t('30 to 60 min behind'),
  over_60: t('Over an hour behind'),
});

export const formatStars = (stars: number) =>
  t('{count, plural, one {# star} other {# stars}}', { count: stars });

export const formatVisits = (visits: number) =>
  t('{count, plural, one {# visit} other {# visits}}', { count: visits });

export const describeOnTime = (onTime: number, arrivals: number) =>
  arrivals === 0
    ? t('No timed arrivals')
    : t(
        '{count, plural, one {{onTime, number} of # timed arrival} other {{onTime, number} of # timed arrivals}}',
        { count: arrivals, onTime }
      );

export const describeFailed = (failed: number, finished: number) =>
  finished === 0
    ? t('No finished tasks')
    : t(
        '{count, plural, one {{failed, number} of # finished task} other {{failed, number} of # finished tasks}}',
        { count: finished, failed }
      );
