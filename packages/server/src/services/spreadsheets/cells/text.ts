// A cell's text: cleaned on the way in, and kept from becoming a formula on the way out.
import { stripVTControlCharacters } from 'node:util';
import { t, type ImportProblem } from '@vanward/shared';

const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;
/** Shops and scripts stop Excel from dropping leading zeros with '0123 or ="0123". */
const MARKED_DIGITS = /^'+\d[\d -]*$/;
const QUOTED_DIGITS = /^="([\d +-]*)"$/;
const BLANK = /^(|[-–—?]+|#?n\/a|null|none|nan|tbc|tbd)$/i;
const QUOTED_LENGTH = 40;

const needsGuard = (text: string) =>
  FORMULA.test(text) || MARKED_DIGITS.test(text);

export const guardText = (text: string) =>
  needsGuard(text) ? `'${text}` : text;

export const tidyText = (text: string) =>
  stripVTControlCharacters(text)
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[^\P{Cc}\n\t]|[\p{Cs}\u200b\ufeff\u202a-\u202e]/gu, '')
    .trim();

export function cleanCell(cell: string) {
  const text = cell && tidyText(cell);
  return text.startsWith("'") && needsGuard(text)
    ? text.slice(1)
    : text.replace(QUOTED_DIGITS, '$1');
}

/** Empty, or what people type to say so. */
export const isBlank = (text: string) => BLANK.test(text);

export const shorten = (text: string, length: number) =>
  text.length > length
    ? `${text.slice(0, length - 1).replace(/\p{Cs}/u, '')}…`
    : text;

export const quote = (text: string) =>
  t('“{text}”', { text: shorten(text, QUOTED_LENGTH) });

/** Why a cell cannot be read, in words for the dispatcher. */
export class CellProblem extends Error {
  constructor(
    message: string,
    readonly kind: ImportProblem['kind'] = 'cell'
  ) {
    super(message);
  }
}

const MAX_VALUE_LENGTH = 100;

/** The form in which numbers, dates and times are matched. */
export function plain(text: string) {
  if (text.length > MAX_VALUE_LENGTH)
    throw new CellProblem(
      t('{cell} is too long for this column.', { cell: quote(text) })
    );
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[–—−‐]/g, '-')
    .replace(/\s+/g, ' ');
}
