// Writes an address the way its country does.
import { countryAt } from '../text/regions';
import type { Entry } from '../types';

const NUMBER_FIRST =
  'US CA GB IE AU NZ ZA IN PK LK SG MY PH TH VN IL SA NG KE GH JM MT FR LU MC MA DZ TN'.split(
    ' '
  );
const POSTCODE_BEFORE_TOWN = 'FR LU MC MA DZ TN MY'.split(' ');
const ENGLISH_STREET = / (?:Street|Road|Lane|Avenue|Drive|Close|Way)$/;

const countries = new WeakMap<Entry, string>();

interface Details {
  number?: string | null;
  postcode?: string | null;
  flats?: string[];
}

export function labelOf(
  entry: Entry,
  { number, postcode, flats = [] }: Details
): string {
  const [name = ''] = entry.names;
  const street = entry.kind === 'street' ? name : entry.street;
  const country = countries.get(entry) ?? countryAt(entry) ?? 'GB';
  countries.set(entry, country);
  const numberFirst =
    NUMBER_FIRST.includes(country) || ENGLISH_STREET.test(street ?? '');
  const townFirst = numberFirst && !POSTCODE_BEFORE_TOWN.includes(country);
  const [town] = entry.towns;
  return [
    entry.kind === 'street'
      ? []
      : [entry.kind === 'postcode' ? name.toUpperCase() : name],
    street ? (numberFirst ? [number, street] : [street, number]) : [],
    [flats.join(', ')],
    townFirst ? [town, postcode] : [postcode, town],
  ]
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** A street that crosses postcodes has none to lend to a house. */
export const onlyPostcode = ({ postcodes }: Entry) =>
  postcodes.length === 1 ? postcodes[0] : undefined;
