// Recognises an address that has been seen before, without the map's help.
import { wordsOf } from '../text/phrases';
import { fold } from '../text/tokens';
import { tidyQuery } from './reading/query';
import { FLAT } from './reading/remainder';

const isNumber = (word: string) => /^\d{1,3}\D?$/.test(word);

/** The same whatever the case, accents, abbreviations or order of words. */
export function addressKey(address: string): string {
  const text = tidyQuery(address);
  const flats = (text.match(FLAT) ?? []).map(fold);
  const words = [
    ...flats,
    ...wordsOf(text.replace(FLAT, ',')).map(word => word.short),
  ];
  // Numbers keep their order, since "5/12" is not "12/5".
  return [
    ...words.filter(word => !isNumber(word)).sort(),
    ...words.filter(isNumber),
  ].join(' ');
}

/** The same for every flat or unit of one building. */
export const buildingKey = (address: string) =>
  addressKey(tidyQuery(address).replace(FLAT, ','));
