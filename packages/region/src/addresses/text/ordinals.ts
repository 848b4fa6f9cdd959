// Numbered streets, which are typed and mapped both as "45th" and as "Forty-Fifth".
import { fold } from './tokens';

const UNITS =
  'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const TEENS =
  'tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' '
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const BELOW_HUNDRED = [
  ...UNITS,
  ...TEENS,
  ...TENS.flatMap(ten => [
    ten.replace(/y$/, 'ieth'),
    ...UNITS.map(unit => `${ten} ${unit}`),
  ]),
];
/** In order, from "first". */
const SPELT = [
  ...BELOW_HUNDRED,
  ...['one', 'two'].flatMap(count => [
    `${count} hundredth`,
    ...BELOW_HUNDRED.map(rest => `${count} hundred ${rest}`),
  ]),
];

const VALUES = new Map(SPELT.map((words, index) => [fold(words), index + 1]));
const ORDINAL = new RegExp(
  String.raw`\b(?:(\d{1,3})|(?:(?:one|two)[ -]hundred(?:[ -]and)?[ -]?)?(?:(?:${TENS.join('|')})[ -]?)?[a-z]{0,9})(?:st|nd|rd|th)\b`,
  'gi'
);

/** The text with each English ordinal written the other way. */
export const respellOrdinals = (text: string) =>
  text.replace(ORDINAL, (typed: string, digits?: string) => {
    if (digits) return SPELT[Number(digits) - 1] ?? typed;
    const value = VALUES.get(fold(typed.replace(/\band\b/i, '')));
    return value ? `${value}${typed.slice(-2)}` : typed;
  });
