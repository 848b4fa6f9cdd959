// The keys of the search index. Each is looked up whole, so a common one costs no more than a rare one.
import { crc32 } from 'node:zlib';
import { DAY_MS, toMillis } from '@vanward/shared';
import { CODE_MARK, PHONE_MARK } from './words';

const LONGEST_START = 16;
export const PHONE_RUN = 3;
export const WEEK_DAYS = 7;

export const wordKey = (word: string) => `${word} `;
export const startKey = (start: string) => start.slice(0, LONGEST_START);
export const senderKey = (senderId: string) => `sender:${senderId}`;

export const dayNumber = (date: string) => toMillis(date) / DAY_MS;

/** Of the day or the week in which a day falls. */
export const periodKey = (day: number, periodDays: number) =>
  `${periodDays}:${Math.floor(day / periodDays)}`;

/** One for each run of digits, since any part of a number may be typed. */
export const phoneKeys = (digits: string) =>
  Array.from(
    { length: digits.length - PHONE_RUN + 1 },
    (_, at) => PHONE_MARK + digits.slice(at, at + PHONE_RUN)
  );

export function keysOfWord(word: string) {
  if (word.startsWith(PHONE_MARK)) return phoneKeys(word.slice(1));
  const keys = [wordKey(word)];
  if (word.startsWith(CODE_MARK)) return keys;
  for (let start = startKey(word); start; start = start.slice(0, -1))
    keys.push(start);
  return keys;
}

/** Each firm's differ, so that none reads through another's matches. */
export function hashKeys(orgId: string, keys: string[]) {
  const seed = crc32(orgId);
  return [...new Set(keys.map(key => crc32(key, seed) | 0))];
}
