// Tries to account for every typed word, supposing that a given entry is meant.
// If some word cannot be accounted for, there is no reading.
import { nameKey, spellingsOf } from '../../text/phrases';
import { postcodeKey } from '../../text/postcodes';
import { numberKey } from '../../text/houseNumbers';
import { tokenise } from '../../text/tokens';
import type { Doubt, Entry } from '../../types';
import { COST } from './costs';
import { addsDirection, nameCost } from './matchName';
import { overlap, type Span, type Stretch } from './query';
import { readRemainder, type Piece, type Remainder } from './remainder';
import { notesAmong } from './strays';
import {
  mentionsFitting,
  postcodeCost,
  type Mention,
  type Setting,
} from './whereabouts';

export interface Reading {
  entry: Entry;
  span: Stretch & Pick<Span, 'open'>;
  cost: number;
  understood: boolean;
  doubt?: Doubt;
  /** A town or postcode that was typed bears it out. */
  placed: boolean;
  number?: string;
  numberFirst?: boolean;
  /** The number is also a postcode here, and stands only if there is such a house. */
  onlyIfMapped?: boolean;
  postcode?: string;
  /** Flats and notes, to stay in the label. */
  extras: Piece[];
}

/** Words that could be the entry's name. */
interface Fit {
  span: Span;
  cost: number;
}

interface Supposition extends Fit {
  entry: Entry;
  postcodesFirst: boolean;
}

function remainderAround(
  { entry, span, postcodesFirst }: Supposition,
  mentions: Mention[],
  { query, postcodes, remainders }: Setting
): Remainder {
  const { street } = entry;
  const ownStreet =
    street &&
    query.spans.find(
      other => !overlap(other, span) && other.short === nameKey(street)
    );
  // A place's number stands beside its street.
  const name = ownStreet || span;
  const towns = [
    ...mentions.map(mention => mention.span),
    ...(ownStreet ? [span] : []),
  ];
  const isPostcode = (text: string) =>
    postcodes.some(({ names }) => names[0] === postcodeKey(text));
  const key = `${[name, ...towns].map(({ start, end }) => `${start}-${end}`).join()} ${postcodesFirst}`;
  const remainder =
    remainders.get(key) ??
    readRemainder(query.text, { name, towns, isPostcode, postcodesFirst });
  remainders.set(key, remainder);

  const isFinished = (text: string) =>
    !query.typing ||
    !query.text.endsWith(text) ||
    !entry.postcodes.some(own => own !== text && own.startsWith(text));
  return {
    ...remainder,
    postcodes: remainder.postcodes.filter(isFinished),
    flats: remainder.flats.filter(({ text }) => isFinished(text)),
  };
}

/** Leaves out what follows the town, which is a county or a country. */
function worthKeeping(
  span: Span,
  mentions: Mention[],
  flats: Piece[],
  notes: Piece[]
): Piece[] {
  const townEnd = Math.min(
    ...mentions.map(mention =>
      mention.span.start > span.start ? mention.span.end : Infinity
    )
  );

  return [...flats, ...notes.filter(({ start }) => start < townEnd)].sort(
    (a, b) => a.start - b.start
  );
}

/** "Aldham Castle" says where it is as well as "Castle, Aldham" does. */
const bearsTownName = ({ entry, span }: Supposition, { mentions }: Setting) =>
  entry.kind === 'place' &&
  mentions.some(
    mention =>
      overlap(mention.span, span) &&
      entry.towns.includes(mention.locality.names[0]!)
  );

function doubtAbout(
  { entry, span, cost }: Supposition,
  postcodeCosts: number[]
): Doubt | undefined {
  if (postcodeCosts.includes(COST.otherPostcode)) return 'postcode';
  return cost >= COST.directionAdded &&
    entry.names.flatMap(spellingsOf).some(name => addsDirection(span, name))
    ? 'compass'
    : undefined;
}

function read(supposition: Supposition, setting: Setting): Reading[] {
  const { entry, span, cost } = supposition;
  const mentions = mentionsFitting(entry, span, setting);
  const { number, numberFirst, numberInDoubt, flats, postcodes, strays } =
    remainderAround(supposition, mentions, setting);
  const otherwise = numberInDoubt
    ? read({ ...supposition, postcodesFirst: true }, setting)
    : [];
  if (
    entry.kind !== 'street' &&
    number &&
    numberKey(number) !== numberKey(entry.number ?? '')
  )
    return otherwise;

  const town = mentions.some(
    ({ locality }) =>
      locality.kind === 'town' || entry.towns.includes(locality.names[0]!)
  );
  const local =
    town || mentions.some(({ locality }) => locality.kind === 'district');
  const postcodeCosts = postcodes.map(postcode =>
    postcodeCost(postcode, entry, setting, local)
  );
  const postcode = postcodeCosts.some(each => each <= COST.nearbyPostcode);
  const costs = [
    cost,
    ...mentions.map(mention => mention.cost),
    ...postcodeCosts,
  ];
  // Half a name in the next town is more likely a street that the map lacks.
  const isLookalike =
    cost >= COST.typeLeftOut &&
    mentions.some(mention => mention.cost >= COST.neighbouringTown);
  if (
    isLookalike ||
    costs.includes(Infinity) ||
    costs.filter(each => each >= COST.typo).length > 1
  )
    return otherwise;

  const notes = notesAmong(strays, entry, setting.profile, {
    nameStart: span.start,
    number: Boolean(number),
    town,
    postcode,
  });
  // With half a name, unknown words are more likely the rest of another.
  if (
    !notes ||
    (notes.length > 0 && cost >= COST.typeLeftOut && cost !== COST.typo)
  )
    return otherwise;

  const extraCost =
    notes.flatMap(({ text }) => tokenise(text)).length * COST.strayWord +
    flats.length * COST.wording +
    (entry.kind === 'place' ? COST.place : 0);
  const reading = {
    entry,
    span,
    cost: costs.reduce((sum, each) => sum + each, extraCost),
    understood:
      costs.every(each => each < COST.otherPostcode) &&
      !notes.some(({ text }) => /\d/.test(text)),
    doubt: doubtAbout(supposition, postcodeCosts),
    placed:
      local || postcode || numberInDoubt || bearsTownName(supposition, setting),
    number,
    numberFirst,
    onlyIfMapped: numberInDoubt,
    postcode: postcodes[0],
    extras: worthKeeping(span, mentions, flats, notes),
  };
  return [
    reading,
    ...otherwise.map(other => ({ ...other, cost: other.cost + COST.wording })),
  ];
}

/** A town, district or postcode on its own. With anything unknown beside it, it is no answer. */
export function localityReadings(setting: Setting): Reading[] {
  const { mentions, postcodes, query } = setting;
  const named = mentions
    .filter(({ locality }) => locality.kind !== 'region')
    .flatMap(({ locality, span, cost }) =>
      read({ entry: locality, span, cost, postcodesFirst: true }, setting)
    );
  const alone = postcodes.filter(
    ({ names }) => names[0] === postcodeKey(query.text)
  );
  const span = { start: 0, end: query.text.length, open: false };
  return [
    ...named.filter(({ cost }) => cost < COST.neighbouringTown),
    ...alone.map(entry => ({
      entry,
      span,
      cost: 0,
      understood: true,
      placed: true,
      extras: [],
    })),
  ];
}

/** Gives the best readings of the query for an entry. Entries that share a name share the work. */
export function readerOf(setting: Setting): (entry: Entry) => Reading[] {
  const fits = new Map<string, (Fit & { strict: boolean })[]>();
  const fitsOf = (name: string) => {
    const costOf = (span: Span, loosely: boolean) =>
      Math.min(
        ...spellingsOf(name).map(phrase => nameCost(span, phrase, loosely))
      );
    const found =
      fits.get(name) ??
      setting.query.spans.flatMap(span => {
        const cost = costOf(span, true);
        return cost < Infinity
          ? [{ span, cost, strict: costOf(span, false) < Infinity }]
          : [];
      });
    fits.set(name, found);
    return found;
  };

  return entry => {
    const readings: Reading[] = [];
    for (const { span, cost, strict } of entry.names
      .flatMap(fitsOf)
      .sort((a, b) => a.cost - b.cost)) {
      if (readings.some(reading => reading.cost <= cost)) break;
      readings.push(
        ...read({ entry, span, cost, postcodesFirst: false }, setting).filter(
          ({ number }) => strict || !number
        )
      );
    }
    return readings;
  };
}
