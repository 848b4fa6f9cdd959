// Recognises an address that has been seen before, without the map's help.
import { wordsOf } from '../text/phrases';
import { tidyQuery } from './query';
import { FLAT } from './remainder';

/** The same whatever the case, accents, abbreviations, order of words or flat. */
export function addressKey(address: string): string {
  const text = tidyQuery(address);
  const withoutFlat = text.replace(FLAT, ',');
  // Where "Unit 4" is the only number, it is the door itself.
  const words = wordsOf(
    /\b\d{1,3}[a-z]?\b|^\W*\d/i.test(withoutFlat) ? withoutFlat : text
  ).map(word => word.short);
  // Numbers keep their order, since "5/12" is not "12/5".
  const isNumber = (word: string) => /^\d{1,3}\D?$/.test(word);
  return [
    ...words.filter(word => !isNumber(word)).sort(),
    ...words.filter(isNumber),
  ].join(' ');
}
