// Cuts a task's details, and what is typed to find them, into words without case or accents.
import { fold, withDigraphs } from '@vanward/region';

/** A whole reference or barcode, and a phone number, are words that begin with these. */
export const CODE_MARK = '=';
export const PHONE_MARK = '#';

/** Each is a word, as their scripts leave no spaces. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]/gu;
const WORD = /[\p{L}\p{M}\p{N}'’`´]+/gu;
/** "Brien" in "O'Brien", and "432" in "ORD00432". */
const WORD_PART = /[\p{L}\p{M}]{2,}|\d{2,}/gu;
/** "SW1A 1AA" is also typed without its space. */
const POSTCODE = /\b(?=\w{0,3}\d)\w{2,4} \w{2,3}\b/g;

export const withoutLeadingZeros = (word: string) => word.replace(/^0+/, '');

const distinct = (words: string[]) => [...new Set(words)].filter(Boolean);
const foldedOnce = (words: string[]) => distinct(distinct(words).map(fold));
const wordsIn = (text: string) =>
  text.replace(UNSPACED, ' $& ').match(WORD) ?? [];

export const typedWordsOf = (text: string) => foldedOnce(wordsIn(text));

/** Every way in which one of the text's words may be typed. */
export function spellingsOf(text: string) {
  const plain = text.normalize().toLowerCase();
  const written = distinct([
    ...wordsIn(plain),
    ...[WORD_PART, POSTCODE, /\S+/g].flatMap(part => plain.match(part) ?? []),
  ]);
  const words = foldedOnce([...written, ...written.map(withDigraphs)]);
  return distinct([...words, ...words.map(withoutLeadingZeros)]);
}

/** Scanners and spreadsheets disagree about a code's leading zeros. */
export const codeWordOf = (code: string) =>
  CODE_MARK + withoutLeadingZeros(fold(code));
