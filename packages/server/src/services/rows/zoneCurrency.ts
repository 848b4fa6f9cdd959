// The currency of a firm that has not chosen one.
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';

const BY_COUNTRY: Record<string, string> = countryToCurrency;

// A zone's group may list other countries' zones, so its own name comes last and wins.
const COUNTRIES = new Map([
  ...rawTimeZones.flatMap(({ group, countryCode }) =>
    group.map(name => [name, countryCode] as const)
  ),
  ...rawTimeZones.map(({ name, countryCode }) => [name, countryCode] as const),
]);

export const currencyOfZone = (timezone: string) =>
  BY_COUNTRY[COUNTRIES.get(timezone) ?? ''] ?? 'USD';
