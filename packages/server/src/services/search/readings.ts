// The ways in which a search can be meant, best first.
import { fold } from '@vanward/region';
import { PHONE_RUN, phoneKeys, startKey, wordKey } from './keys';
import { LEAST_PHONE_END, nationalForms, phonesIn } from './phones';
import { codeWordOf, PHONE_MARK, typedWordsOf } from './words';

/** An entry matches if it has the keys, and its words are LIKE all of some patterns and any of others. */
export interface Reading {
  keys: string[];
  allOf: string[];
  anyOf: string[];
}

const MAX_WORDS = 16;
/** Callers say these before a name, which is seldom stored with them or is spelt otherwise. */
const TITLE =
  /^(mrs?|ms|miss|dr|herr|frau|m|mme|mlle|monsieur|madame|sra?|senora?|ste?|sainte?)$/;

const asWholeWords = (words: string[]): Reading => ({
  keys: words.map(wordKey),
  allOf: words.map(word => `% ${word} %`),
  anyOf: ['%'],
});

const asWordStarts = (words: string[]): Reading => ({
  keys: words.map(startKey),
  allOf: words.map(word => `% ${word}%`),
  anyOf: ['%'],
});

function asPhone(phone: string, part: 'end' | 'any'): Reading[] {
  const digits = phone.replace('+', '');
  if (digits.length < (part === 'end' ? LEAST_PHONE_END : PHONE_RUN)) return [];
  const forms = [
    { rest: digits, leads: ['%'] },
    ...nationalForms(phone, digits),
  ];
  const tail = part === 'end' ? ' %' : '%';
  return [
    {
      // Every form ends with the last one.
      keys: phoneKeys(forms.at(-1)!.rest),
      allOf: [],
      anyOf: forms.flatMap(({ rest, leads }) =>
        leads.map(lead => `%${PHONE_MARK}${lead}${rest}${tail}`)
      ),
    },
  ];
}

export function readingsOf(query: string): Reading[] {
  const words = typedWordsOf(query).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const [phone = ''] = /\p{L}/u.test(query) ? [] : phonesIn(query);
  const joined = fold(query);
  const untitled = words.filter(
    (word, at) => at === words.length - 1 || !TITLE.test(word)
  );
  return [
    asWholeWords([codeWordOf(query)]),
    ...asPhone(phone, 'end'),
    asWholeWords(words),
    asWordStarts(words),
    ...asPhone(phone, 'any'),
    ...(joined === words[0] ? [] : [asWordStarts([joined])]),
    ...(untitled.length < words.length ? [asWordStarts(untitled)] : []),
  ];
}
