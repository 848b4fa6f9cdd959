// How well a heading fits a field, in any case or punctuation and with the usual prefixes.
import { fold } from '@vanward/region';
import { IMPORT_FIELDS, type ImportField } from '@vanward/shared';
import { ABBREVIATIONS, HEADINGS } from './headings';

const MAX_HEADING_LENGTH = 80;
const NO_FIT = 1000;
const PICKUP = /^(pickup|collection)(address)?/;

/** Where the van goes beats a bare heading, which beats where the goods or the bill come from. */
const PREFIXES = [
  {
    pattern:
      /^(dropoff|drop|shipping|shipto|ship|delivery|deliverto|destination|liefer)(address)?/,
    shift: -100,
  },
  {
    pattern:
      /^(task|job|stop|site|address|recipient|customer|client|noof|numberof)/,
    shift: 100,
  },
  { pattern: PICKUP, shift: 200 },
];

/** "Customer ID" is no order number, nor "Shipping type" a kind of task. */
const NEVER_PREFIXED =
  /^(?!task|job).*(id|title)$|^(customer|client|recipient|address|site|ship|delivery).*type$|^(customer|client|site)ref/;

export const headingKey = (heading: string) =>
  fold(heading.slice(0, MAX_HEADING_LENGTH).replaceAll('#', 'no'));

const withoutUnit = (heading: string) =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKC')
    .replace(/[([].*[)\]]/, '')
    .replace(
      /[\s_-](in[\s_])?(min|mins|minutes|h|hrs|hours|s|sec|secs|seconds|kg|lbs?)\W*$/i,
      ''
    );

const speltOut = (heading: string) =>
  heading.replace(
    /\p{L}+/gu,
    word => ABBREVIATIONS.get(word.toLowerCase()) ?? word
  );

const KEYS = new Map(
  IMPORT_FIELDS.map(field => [
    field,
    new Map(HEADINGS[field].split(/\s+/).map((key, rank) => [key, rank])),
  ])
);

function readingsOf(key: string) {
  const readings = [{ key, shift: 0 }];
  if (NEVER_PREFIXED.test(key)) return readings;
  for (const { pattern, shift } of PREFIXES) {
    // Both with and without "address": "dropoff.address" and "dropoff.address.telephone".
    for (const prefix of pattern.exec(key)?.slice(0, 2) ?? [])
      readings.push({ key: key.slice(prefix.length), shift });
  }
  return readings;
}

/** The fields that a heading may stand for, each with a rank. Lower is surer. */
export function fieldsNamedBy(heading: string) {
  const ranks = new Map<ImportField, number>();
  const bare = withoutUnit(heading);
  for (const { key, shift } of [heading, bare, speltOut(bare)]
    .map(headingKey)
    .flatMap(readingsOf)) {
    for (const [field, keys] of KEYS) {
      const rank = keys.get(key);
      if (rank !== undefined)
        ranks.set(field, Math.min(rank + shift, ranks.get(field) ?? NO_FIT));
    }
  }
  return ranks;
}

export const rankHeading = (heading: string, field: ImportField) =>
  fieldsNamedBy(heading).get(field) ?? NO_FIT;

export const isAboutPickup = (heading: string) =>
  PICKUP.test(headingKey(heading));
