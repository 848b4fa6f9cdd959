// Reads a number as it is typed in the current locale, or as the app itself prints it.
import { formatMoney, formatTenths, perLocale } from '@vanward/shared';

const GROUPED =
  /^(?<whole>[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](?<fraction>\d*))?$/;
const UNGROUPED = /^(?<whole>\d*)(?:(?<mark>[.,])(?<fraction>\d*))?$/;
/** "1.200" and "1,200" are each 1200 in some places and 1.2 in others. */
const DOUBTFUL = /^[1-9]\d{0,2}([.,])\d{3}$/;

const decimalMark = perLocale(() => formatTenths(0).charAt(1));
// Taken from money, since Austria writes its points only there.
const groupMark = perLocale(
  () => /0(\D)000/.exec(formatMoney(10_000, 'JPY'))?.[1]
);

interface Digits {
  whole: string;
  fraction?: string;
  /** The decimal mark, if it is the number's only mark. */
  mark?: string;
}

/** Nothing for what is no number, or could be two. `inThousandths` is for where three decimals are the rule. */
export function digitsOf(text: string, inThousandths = false) {
  const readAs = (pattern: RegExp) =>
    pattern.exec(text)?.groups as Digits | undefined;
  const [, doubtfulMark] = DOUBTFUL.exec(text) ?? [];
  if (!doubtfulMark) return readAs(GROUPED) ?? readAs(UNGROUPED);
  if (doubtfulMark === decimalMark() || inThousandths) return readAs(UNGROUPED);
  return doubtfulMark === groupMark() ? readAs(GROUPED) : undefined;
}

export const numberOf = ({ whole, fraction = '' }: Digits) =>
  Number(`${whole.replace(/\D/g, '')}.${fraction}`);

function readSigned(typed: string, takesMark: (mark: string) => boolean) {
  const text = typed.trim();
  if (text === '') return null;
  const digits = digitsOf(text.replace(/^[-+]/, ''));
  if (!digits || (digits.mark && !takesMark(digits.mark))) return NaN;
  return text.startsWith('-') ? -numberOf(digits) : numberOf(digits);
}

/** Null for nothing, and NaN for what is no number, as "1,2" is in English. */
export const readTypedNumber = (typed: string) =>
  readSigned(typed, mark => mark === decimalMark());

/** A phone's decimal keypad has only one mark, which may be another locale's. */
export const readTypedDecimal = (typed: string) =>
  readSigned(typed, () => true);

/** For a text box, which would misread "1.125" in German. Takes a number, or its digits with a point. */
export const writeTypedNumber = (value: number | string) =>
  String(value).replace('.', decimalMark());
