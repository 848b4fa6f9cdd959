// Puts an organisation's remembered pins in place of the map's.
import { createHash } from 'node:crypto';
import { addressKey, fold, withKnownDoor, type Match } from '@vanward/region';
import { and, desc, eq, isNull, like, sql } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import { rememberedPins } from '../../db/schema';

type Pin = typeof rememberedPins.$inferSelect;

type PinnedMatch = Match & { pinKey?: string };

export interface Search {
  text: string;
  matches: Match[];
}

const OPENING_LENGTH = 100;
const MIN_TYPED = 4;
const MAX_OFFERED = 3;

export const keyOf = (address: string) =>
  createHash('sha256').update(addressKey(address)).digest('base64url');
export const openingOf = (address: string) =>
  [...fold(address)].slice(0, OPENING_LENGTH).join('');

const pinsByKey = prepared(db => {
  const keys = sql`any(${sql.placeholder('keys')})`;
  return db
    .select()
    .from(rememberedPins)
    .where(
      and(
        eq(rememberedPins.orgId, sql.placeholder('orgId')),
        sql`(${rememberedPins.key} = ${keys} or ${rememberedPins.correctsKey} = ${keys})`
      )
    )
    .orderBy(desc(rememberedPins.savedAt))
    .prepare('pins_by_key');
});

const toMatch = (
  { key, address, lat, lng }: Pin,
  label = address
): PinnedMatch => ({
  pinKey: key,
  label,
  identity: address,
  building: address,
  lat,
  lng,
  precision: 'house',
  understood: true,
  pinpointed: true,
  cost: -Infinity,
  rank: -Infinity,
});

function withPins(
  { text, matches }: Search,
  pinFor: (address: string) => Pin | undefined
): PinnedMatch[] {
  const own = pinFor(text);
  const corrected: PinnedMatch[] = [];
  const others: PinnedMatch[] = [];
  for (const match of matches) {
    // A flat shares its building's pin, but a street's says nothing of the houses on it.
    const pin =
      pinFor(match.identity) ??
      (/\d/.test(match.building) ? pinFor(match.building) : undefined);
    if (!pin) others.push(match);
    else if (pin === own) corrected.push(toMatch(pin, match.label));
    else others.push({ ...withKnownDoor(match, pin), pinKey: pin.key });
  }
  if (own && corrected.length === 0)
    corrected.push(
      toMatch(own, openingOf(text) === own.opening ? own.address : text)
    );
  return [...corrected.slice(0, 1), ...others.sort((a, b) => a.rank - b.rank)];
}

/** Each search's matches with the organisation's pins in place of the map's. */
export async function applyPins(
  db: Queryable,
  orgId: string,
  searches: Search[]
): Promise<PinnedMatch[][]> {
  const addresses = searches.flatMap(({ text, matches }) => [
    text,
    ...matches.flatMap(({ identity, building }) => [identity, building]),
  ]);
  const keys = new Map(
    Array.from(new Set(addresses), address => [address, keyOf(address)])
  );
  const pins = await pinsByKey(db).execute({ orgId, keys: [...keys.values()] });
  const newest = (key?: string | null) =>
    pins.find(pin => key && (pin.key === key || pin.correctsKey === key));
  const pinFor = (address: string) => {
    const pin = newest(keys.get(address));
    return newest(pin?.correctsKey) ?? pin;
  };
  return searches.map(search => withPins(search, pinFor));
}

/** Remembered addresses that the map does not know, and that start with what has been typed so far. */
export async function pinsStartingWith(
  db: Queryable,
  orgId: string,
  typed: string
): Promise<PinnedMatch[]> {
  const opening = openingOf(typed);
  if (opening.length < MIN_TYPED) return [];
  const pins = await db
    .select()
    .from(rememberedPins)
    .where(
      and(
        eq(rememberedPins.orgId, orgId),
        isNull(rememberedPins.correctsKey),
        like(rememberedPins.opening, `${opening}_%`)
      )
    )
    .orderBy(desc(rememberedPins.savedAt))
    .limit(MAX_OFFERED);
  return pins.map(pin => toMatch(pin));
}
