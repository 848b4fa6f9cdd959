// The ways in which people type an address. Deliberately shares no code with the search.
import { crc32 } from 'node:zlib';
import type { Point } from '@vanward/shared';

export interface KnownAddress extends Point {
  number: string;
  street: string;
  town?: string;
  postcode?: string;
}

const ABBREVIATIONS = Object.entries({
  'tra(ss|ß)e': 'tr.',
  platz: 'pl.',
  gasse: 'g.',
  Sankt: 'St.',
  Saint: 'St',
  Street: 'St',
  Road: 'Rd',
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Drive: 'Dr',
  Lane: 'Ln',
  Place: 'Pl',
  Court: 'Ct',
  Highway: 'Hwy',
  North: 'N',
  South: 'S',
  East: 'E',
  West: 'W',
});

const isEnglish = (street: string) =>
  /\b(St|Street|Road|Ave|Avenue|Lane|Drive|Place|Court|Way|Boulevard|Highway|Broadway)\b/.test(
    street
  );

const join = (...parts: (string | undefined)[][]) =>
  parts
    .map(words => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');

const clean = ({ number, street, town, postcode }: KnownAddress) =>
  isEnglish(street)
    ? join([number, street], [town, postcode])
    : join([street, number], [postcode, town]);

/** A repeatable choice among `count`, different for each address. */
const choose = (address: KnownAddress, what: string, count: number) =>
  crc32(clean(address) + what) % count;

function reordered(address: KnownAddress) {
  const { number, street, town, postcode } = address;
  const turned = isEnglish(street) ? [street, number] : [number, street];
  const orders = [
    join(turned, [town]),
    join([town], turned),
    join([postcode, town, ...turned]),
  ];
  return orders[choose(address, 'order', orders.length)]!;
}

function withTypo(address: KnownAddress) {
  const { street } = address;
  const places = Array.from(
    street.matchAll(/\p{L}(?=\p{L})/gu),
    ({ index }) => index
  );
  const at = places[choose(address, 'place', places.length)] ?? 0;
  const letter = String.fromCharCode(97 + choose(address, 'letter', 25));
  const [first = '', second = ''] = street.slice(at, at + 2);
  const slips = [
    second,
    second + first,
    letter + second,
    first + letter + second,
    first,
  ];
  const slip = slips[crc32(`${at}${letter}${address.number}`) % slips.length]!;
  return clean({
    ...address,
    street: street.slice(0, at) + slip + street.slice(at + 2),
  });
}

function abbreviated(address: KnownAddress) {
  const shorten = (text: string, [long, short]: [string, string]) =>
    text.replace(new RegExp(`${long}\\b`), short);
  return clean({
    ...address,
    street: ABBREVIATIONS.reduce(shorten, address.street),
  });
}

export const WAYS_OF_TYPING = {
  clean,
  reordered,
  unaccented: (address: KnownAddress) =>
    clean(address)
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .replaceAll('ß', 'ss')
      .toLowerCase(),
  abbreviated,
  'one typo': withTypo,
};
