// The folded forms of a client's details, by which they are sorted, found and told from duplicates.
import { fold, withDigraphs } from '@vanward/region';
import type { ClientRow } from '../rows/clientRows';

type Keys = Pick<ClientRow, 'nameKey' | 'searchText' | 'likenesses'>;

/** The end of a phone number is the same with or without its country code. */
const PHONE_END = 8;
const NAME_START = 4;
/** Three decimals of a degree are about a hundred metres. */
const SPOT_DECIMALS = 3;
const MAX_SEARCH_WORDS = 8;

const wordsOf = (text: string) =>
  text
    .split(/[\s,/]+/)
    .map(fold)
    .filter(Boolean);
const digitsOf = (phone: string | null) => phone?.replace(/\D/g, '') ?? '';

/** Each must occur somewhere in a client's `searchText`. They hold only letters and digits. */
export function searchWordsOf(query: string) {
  const digits = digitsOf(query);
  return digits.length >= PHONE_END && !/\p{L}/u.test(query)
    ? [digits.slice(-PHONE_END)]
    : wordsOf(query).slice(0, MAX_SEARCH_WORDS);
}

export function keysOf(client: Omit<ClientRow, keyof Keys>): Keys {
  const { name, number, formerNumbers, address, email, lat, lng } = client;
  const nameKey = fold(name);
  const phone = digitsOf(client.phone);
  const texts = [
    name,
    number,
    ...formerNumbers,
    address,
    email ?? '',
    phone,
  ].join(' ');
  const spot = `${lat.toFixed(SPOT_DECIMALS)},${lng.toFixed(SPOT_DECIMALS)}`;
  const contacts = [phone.slice(-PHONE_END), email].filter(Boolean);
  return {
    nameKey,
    searchText: [
      ...new Set([texts, withDigraphs(texts)].flatMap(wordsOf)),
    ].join(' '),
    // A chain's branches share a name, and a tower's tenants a spot, so one likeness alone says nothing.
    likenesses: [
      `${spot} ${nameKey.slice(0, NAME_START)}`,
      ...contacts.flatMap(contact => [
        `${spot} ${contact}`,
        `${nameKey} ${contact}`,
      ]),
    ],
  };
}
