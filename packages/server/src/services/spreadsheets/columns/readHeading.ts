// Reads a heading as a phrase with qualifiers: which fields it may name, and for which end of the trip.
import { PLACE_FIELDS } from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import { RULED_FIELDS, ruleOf, type RuledField } from './fieldRules';
import { headingWords, MAX_HEADING_LENGTH } from './headingWords';
import type { Word } from './vocabulary';

export type Side = 'drop' | 'pickup' | 'billing';

export interface HeadingMatch {
  /** The phrase's place among its field's. */
  rank: number;
  /** How well the words beside the phrase suit. It outweighs `rank`, and lower is better. */
  tier: number;
  /** It counts only where the cells bear it out. */
  vague: boolean;
  side?: Side;
}

export interface HeadingReading {
  words: Set<Word>;
  /** The words that we do not know, such as "Store" in "Store address". */
  unknown: string;
  matches: Map<RuledField, HeadingMatch>;
}

/** Where the van goes beats a bare heading, which beats where the goods or the bill come from. */
export const TIER = {
  drop: 0,
  shipping: 1,
  bare: 2,
  client: 3,
  unknown: 4,
  elsewhere: 5,
};

/** The first that a heading has decides, so a "billing contact" is no client's. */
const QUALIFIERS: [words: Word[], tier: number, side?: Side][] = [
  [['billing', 'invoice'], TIER.elsewhere, 'billing'],
  [['delivery', 'recipient'], TIER.drop, 'drop'],
  [['pickup', 'sender'], TIER.elsewhere, 'pickup'],
  [['shipping'], TIER.shipping, 'drop'],
  [['client', 'buyer', 'company'], TIER.client],
];
/** Beside a place, these name the ends of a trip. */
const PLACE_QUALIFIERS: typeof QUALIFIERS = [
  ...QUALIFIERS.slice(0, 1),
  [['from'], TIER.elsewhere, 'pickup'],
  ...QUALIFIERS.slice(1),
  [['to'], TIER.drop, 'drop'],
];
/** "Invoice no." is the order's number, "Pickup" a yes or no, and "Cash to collect" is paid at the drop. */
const WITHOUT_SIDE: RuledField[] = [
  'reference',
  'type',
  'isPickup',
  'amountDue',
];

const wordsIn = (text = '') => (text.match(/\w+/g) ?? []) as Word[];

const GRAMMAR = RULED_FIELDS.map(field => ({
  field,
  isPlace: PLACE_FIELDS.includes(field),
  beside: new Set<Word>(['first', ...wordsIn(ruleOf(field).beside)]),
  phrases: ruleOf(field)
    .headings.split(/,\s*/)
    .map(phrase => ({
      words: wordsIn(phrase),
      vague: phrase.endsWith('?'),
      alone: phrase.startsWith('='),
    })),
}));

function matchWords(words: Set<Word>, unknown: string): HeadingReading {
  const matches = new Map<RuledField, HeadingMatch>();
  const all = [...words];
  for (const { field, isPlace, beside, phrases } of GRAMMAR) {
    // Only a place shows by its cells that an unknown word has not changed the meaning.
    if (unknown && !isPlace) continue;
    const rank = phrases.findIndex(
      phrase =>
        phrase.words.every(word => words.has(word)) &&
        all.every(
          word =>
            phrase.words.includes(word) || (!phrase.alone && beside.has(word))
        )
    );
    const phrase = phrases[rank];
    if (!phrase) continue;
    const [qualifiers = [], tier = TIER.bare, side] =
      (isPlace ? PLACE_QUALIFIERS : QUALIFIERS).find(([group]) =>
        group.some(word => words.has(word))
      ) ?? [];
    const sided = !WITHOUT_SIDE.includes(field);
    // A phrase that names the client, such as "client name", is ranked for that already.
    const isRanked =
      !side && phrase.words.some(word => qualifiers.includes(word));
    matches.set(field, {
      rank,
      tier: Math.max(
        sided && !isRanked ? tier : TIER.bare,
        unknown && !side ? TIER.unknown : 0
      ),
      vague: phrase.vague || !!unknown,
      side: sided ? side : undefined,
    });
  }
  return { words, unknown, matches };
}

const BRACKETED = /[([（].*[)\]）]/;

/** Brackets may hold a qualifier, as in "City (Billing)", or only a remark, as in "Driver (name or e-mail)". */
function read(heading: string) {
  const { words, unknown } = headingWords(heading);
  const whole = matchWords(words, unknown);
  if (!BRACKETED.test(heading) || (whole.matches.size > 0 && !unknown))
    return whole;
  const outside = headingWords(heading.replace(BRACKETED, ' '));
  for (const word of [
    'billing',
    'invoice',
    'pickup',
    'sender',
    'office',
  ] as const)
    if (words.has(word)) outside.words.add(word);
  return matchWords(outside.words, outside.unknown);
}

const readings = new LRUCache<string, HeadingReading>({
  max: 2_000,
  memoMethod: read,
});

export const readHeading = (heading: string) =>
  readings.memo(heading.slice(0, MAX_HEADING_LENGTH));

/** Orders the matches of one field, the surest first. */
export const bySureness = (a: HeadingMatch, b: HeadingMatch) =>
  a.tier - b.tier || a.rank - b.rank;
