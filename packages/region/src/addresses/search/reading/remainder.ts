// Reads what is left of the text once the street and the towns are known:
// the house number, flats, postcodes and words that belong to none of them.
import { least } from '../../lists';
import {
  LETTERED_POSTCODE,
  POSSIBLE_POSTCODE,
  POSTCODE,
} from '../../text/postcodes';
import type { Stretch } from './query';

export interface Piece {
  text: string;
  start: number;
  /** No comma or number parts it from the name, so it may be more of that name. */
  touchesName?: boolean;
  /** The same for a town that it comes before, as "New" does in "New Baltimore". */
  leadsTown?: boolean;
}

export interface Remainder {
  number?: string;
  numberFirst: boolean;
  /** The number may as well be the postcode. */
  numberInDoubt: boolean;
  flats: Piece[];
  postcodes: string[];
  strays: Piece[];
}

// What has been read is overwritten, letter for letter, so that positions hold.
const NAME = '§';
const TOWN = '¶';

const DASH_AS_COMMA = /(?<!\d) [-–] | [-–] (?!\d{1,3}\b)/g;

const FLAT_WORDS = `flat apartment apt apto appartement appt app unit suite ste room rm floor level building bldg block
  top tür stiege wohnung whg etage étage stock og haus gebäude bâtiment bat piso planta puerta esc escalera escalier
  interno int scala piano sala andar bloco depto bus bte boîte lgh lok m кв`;
const FLOOR_WORDS =
  'floor fl stock og etage étage piso andar piano sal th tv mf';
const LONE_WORDS =
  'basement rear upstairs downstairs eg ug dg erdgeschoss hinterhaus vorderhaus rdc bajo izq dcha';

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;
const START = String.raw`(?<![\p{L}\d])`;
const END = String.raw`(?![\p{L}\d])`;

export const FLAT = new RegExp(
  `${START}(?:${[
    String.raw`(?:\d{1,2}(?:st|nd|rd|th|er|e|ème|[.º°ª])|ground|first|second|third|top) ?${anyOf(FLOOR_WORDS)}(?: (?:links|rechts|left|right|flat(?! \d)))?`,
    String.raw`${anyOf(FLAT_WORDS)}(?:\.? ?(?:no\.? ?|#)?\d{1,4}(?:[-/.]\d+|-?\p{L})?|\.? #?\p{L}(?:-?\d+)?)`,
    String.raw`\d{1,2}\.?[º°ª](?: ?(?:\d[ºªa]?|\p{L}))?`,
    // With more digits, it is Florida or Liechtenstein and a postcode.
    String.raw`fl\.? ?\d{1,2}`,
    anyOf(LONE_WORDS),
  ].join('|')})${END}`,
  'giu'
);

/** In "Unit 3/12 High Street", the second number is the house's. */
const UNIT_BEFORE_NUMBER = new RegExp(
  String.raw`${START}(?:unit|flat|apartment|apt|suite|shop)\.? ?\d{1,4}\p{L}?(?= ?[-/] ?\d+\p{L}? ${NAME})`,
  'giu'
);
/** Such a street has its number first, so what follows it is a unit. A county road's is more of its name. */
const NUMBER_FIRST_STREET =
  /(?<!county|state|farm|forest|ranch|co) (?:st|street|rd|road|ave?|avenue|blvd|boulevard|dr|drive|ln|lane|ct|court|pl|place|ter|terrace|cir|circle|way)(?:\.? [nsew]{1,2})?$/i;
const BARE_UNIT = /^(?:\d{1,3}-?\p{L}?|\p{L}-?\d{1,3})$/u;

const NUMBER_SIGN = String.raw`(?:(?:no|nr|num|n\.?[º°]|n)[.:]? ?|# ?)?`;
const number = (letter: string) =>
  String.raw`${START}${NUMBER_SIGN}(?<number>\p{L}?\d{1,6}(?: ?(?:bis(?: ?\p{L})?|ter|quater|hs|bs|1/2|½)|\p{L}{1,4}\d{0,3}| ${letter}\d{0,2})?` +
  String.raw`(?: ?[-–/;+&] ?(?:\d{1,5}\p{L}?|\p{L}{1,4}\d{0,3}))*)${END}`;
// In "100 N Charles Street" the letter is the street's.
const NUMBER_BEFORE = new RegExp(
  String.raw`${number(String.raw`(?![nsew] )\p{L}`)}(?=(?<gap>[ ,.'’"]*)${NAME})`,
  'iu'
);
const NUMBER_AFTER = new RegExp(
  String.raw`(?<=${NAME}(?<gap>[ ,.)"-]*))${number(String.raw`\p{L}`)}`,
  'iu'
);

interface NumberOption extends Stretch {
  number: string;
  doubt: number;
  isPostcode: boolean;
}

interface Known {
  name: Stretch;
  towns: Stretch[];
  isPostcode: (text: string) => boolean;
  /** A number that is one of the area's postcodes is not to be taken for the house's. */
  postcodesFirst: boolean;
}

const overwrite = (text: string, { start, end }: Stretch, mark: string) =>
  text.slice(0, start) + mark.repeat(end - start) + text.slice(end);

const stretchOf = ({ index, 0: text }: RegExpExecArray) => ({
  start: index,
  end: index + text.length,
});

function weighNumber(
  text: string,
  found: RegExpExecArray | null,
  known: Known
): NumberOption[] {
  if (!found?.groups) return [];
  const { number = '', gap = '' } = found.groups;
  const stretch = stretchOf(found);
  const after = stretch.start > known.name.start;
  const apart = gap.includes(',');
  const rest = text.slice(stretch.start);
  const postcode = rest.search(POSTCODE) === 0 ? rest.match(POSTCODE)![0] : '';
  const isPostcode = known.isPostcode(postcode || number);
  const leadsTown =
    postcode && rest.slice(postcode.length).trimStart().startsWith(TOWN);
  const followsTown =
    postcode && text.slice(0, stretch.start).trimEnd().endsWith(TOWN);
  if (isPostcode ? apart || known.postcodesFirst : apart && after && leadsTown)
    return [];

  // Each doubt outweighs all those after it.
  const doubt = [isPostcode, apart, followsTown, after].reduce(
    (sum: number, applies) => sum * 2 + (applies ? 1 : 0),
    0
  );
  return [{ ...stretch, number, doubt, isPostcode }];
}

/** The number beside the name. Where there is one on each side, the other is a postcode or a flat. */
function findNumber(text: string, known: Known): NumberOption | undefined {
  const options = [NUMBER_BEFORE, NUMBER_AFTER].flatMap(pattern =>
    weighNumber(text, pattern.exec(text), known)
  );
  return least(options, ({ doubt }) => doubt);
}

function piecesOf(text: string): Piece[] {
  return Array.from(
    text.matchAll(/[\p{L}\d#](?:[^,§¶()]*[\p{L}\p{M}\d])?/gu),
    ({ 0: piece, index }) => {
      const [before, after] = [
        text.slice(0, index),
        text.slice(index + piece.length),
      ];
      return {
        text: piece,
        start: index,
        touchesName: /§[^,¶(]*$/.test(before) || /^[^,¶):]*§/.test(after),
        leadsTown: /^[ .-]*¶/.test(after),
      };
    }
  );
}

const looksLikeFlat = ({ text, touchesName }: Piece) =>
  /^# ?\w+$/.test(text) ||
  (!touchesName && /^(?:\p{L}?\d{1,3} ?\p{L}?|\p{L})$/u.test(text));

export function readRemainder(typed: string, known: Known): Remainder {
  let text = known.towns.reduce(
    (rest, town) => overwrite(rest, town, TOWN),
    overwrite(typed, known.name, NAME)
  );
  text = text.replace(DASH_AS_COMMA, ' , ');
  const take = (
    pattern: RegExp,
    wanted: (found: string) => boolean = Boolean
  ) => {
    const taken: Piece[] = [];
    text = text.replace(pattern, (found: string, start: number) => {
      if (!wanted(found)) return found;
      taken.push({ text: found, start });
      return ','.repeat(found.length);
    });
    return taken;
  };

  const lettered = take(LETTERED_POSTCODE);
  const flats = [
    ...take(UNIT_BEFORE_NUMBER),
    ...take(FLAT, found => !known.isPostcode(found)),
  ];
  const house = findNumber(text, known);
  if (house) text = overwrite(text, house, ',');
  const postcodes = [
    ...lettered,
    ...take(POSTCODE),
    ...take(POSSIBLE_POSTCODE, known.isPostcode),
  ];
  const pieces = piecesOf(text);
  const { start, end } = known.name;
  const numberFirst = house !== undefined && house.start < start;
  const isUnitAfterName = (piece: Piece) =>
    numberFirst &&
    piece.start > start &&
    BARE_UNIT.test(piece.text) &&
    NUMBER_FIRST_STREET.test(typed.slice(start, end));
  const isFlat = (piece: Piece) =>
    house && (looksLikeFlat(piece) || isUnitAfterName(piece));
  return {
    number: house?.number,
    numberFirst,
    numberInDoubt: Boolean(house?.isPostcode) && postcodes.length === 0,
    flats: [...flats, ...pieces.filter(isFlat)],
    postcodes: postcodes.map(piece => piece.text),
    strays: pieces.filter(piece => !isFlat(piece)),
  };
}
