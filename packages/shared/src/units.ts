// Distances, durations and sizes as people read them.
import { perLocale } from './i18n/currentLocale';
import { t } from './i18n/translate';
import { formatCount, formatTenths } from './i18n/numbers';
import { unitNames } from './i18n/unitNames';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Shown where nothing was measured, which is not the same as zero. */
export const NO_DATA = '—';

export const MEGABYTE = 1024 * 1024;

const METRES_IN: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export const inUnit = (metres: number, unit: DistanceUnit) =>
  metres / METRES_IN[unit];

export function formatDistance(metres: number | null, unit: DistanceUnit) {
  if (metres === null) return NO_DATA;
  const value = inUnit(metres, unit);
  return `${value < 100 ? formatTenths(value) : formatCount(Math.round(value))} ${unit}`;
}

const METRES_IN_FOOT = 0.3048;

/** For a walk's length: in metres or feet while those are few. */
export function formatShortDistance(metres: number, unit: DistanceUnit) {
  const small = Math.round(unit === 'km' ? metres : metres / METRES_IN_FOOT);
  if (small >= 1000) return formatDistance(metres, unit);
  return unit === 'km' ? `${small} m` : t('{feet} ft', { feet: small });
}

export function formatDuration(seconds: number | null) {
  if (seconds === null) return NO_DATA;
  if (seconds > 0 && seconds < 59.5)
    return t('{seconds} s', { seconds: Math.round(seconds) });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('{minutes} min', { minutes });
  const hours = formatCount(Math.floor(minutes / 60));
  return minutes % 60
    ? t('{hours} h {minutes} min', { hours, minutes: minutes % 60 })
    : t('{hours} h', { hours });
}

export const formatBytes = (bytes: number) =>
  bytes < MEGABYTE
    ? t('{size} KB', { size: Math.ceil(bytes / 1024) })
    : t('{size, number} MB', { size: Number((bytes / MEGABYTE).toFixed(1)) });

const pluralRules = perLocale(locale => new Intl.PluralRules(locale));

/** "12.5 kg", "40 crates", "1 crate", or "40" for a firm that has named no unit. */
export function formatAmount(amount: number, unit: string) {
  const { one, many } = unitNames(unit);
  const name = pluralRules().select(amount) === 'one' ? one : many;
  return `${formatCount(amount)} ${name}`.trimEnd();
}

export type LoadUnits = Record<'loadUnit' | 'weightUnit', string>;

/** "40 crates, 12.5 kg", or nothing for no goods. */
export function formatLoad(
  { load, weight }: Record<'load' | 'weight', number>,
  { loadUnit, weightUnit }: LoadUnits
) {
  const amounts = [
    load > 0 && formatAmount(load, loadUnit),
    weight > 0 && formatAmount(weight, weightUnit),
  ];
  return amounts.filter(Boolean).join(', ');
}
