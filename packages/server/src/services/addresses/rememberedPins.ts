// Remembering, listing and forgetting pins. One is remembered only when someone asks for that.
import { searchAddresses } from '@vanward/region';
import { haversineM, t, type Place, type RememberedPin } from '@vanward/shared';
import { and, desc, eq, like, ne, sql } from 'drizzle-orm';
import {
  inTransaction,
  onlyRow,
  type Database,
  type Queryable,
} from '../../db/database';
import { rememberedPins } from '../../db/schema';
import { invalidField, notFound } from '../errors';
import { keyOf, openingOf } from './pins';
import { openScope } from './scope';

type PinRow = typeof rememberedPins.$inferSelect;

const MAX_LISTED = 100;
/** A pin moved further than this from one of several answers may be meant for none of them. */
const MAX_CORRECTION_M = 1_000;

const showPin = ({
  key,
  address,
  lat,
  lng,
  savedAt,
}: PinRow): RememberedPin => ({
  key,
  address,
  lat,
  lng,
  savedAt: savedAt.toISOString(),
});

/** The map's answer that a pin corrects, so that other ways of typing that address find the pin too. */
async function answerCorrected(db: Queryable, place: Place) {
  const scope = await openScope(db, place);
  const [best, next] = scope
    ? await searchAddresses(place.address, scope, false)
    : [];
  if (!best?.understood) return undefined;
  const stoodAlone = !next || next.cost > best.cost;
  return stoodAlone || haversineM(best, place) <= MAX_CORRECTION_M
    ? best
    : undefined;
}

/** An address has one pin, however it was typed. */
async function forgetOtherSpellings(
  tx: Queryable,
  { orgId, key, correctsKey }: PinRow
) {
  if (!correctsKey) return;
  await tx
    .delete(rememberedPins)
    .where(
      and(
        eq(rememberedPins.orgId, orgId),
        eq(rememberedPins.correctsKey, correctsKey),
        ne(rememberedPins.key, key)
      )
    );
}

export const isInWords = (address: string) => /\p{L}/u.test(openingOf(address));

export async function rememberPin(db: Database, orgId: string, place: Place) {
  const opening = openingOf(place.address);
  if (!isInWords(place.address))
    throw invalidField('address', () => t('Enter the address in words'));
  const corrected = await answerCorrected(db, place);
  const pin = {
    ...place,
    opening,
    correctsKey: corrected ? keyOf(corrected.identity) : null,
    savedAt: sql`clock_timestamp()`,
  };
  return inTransaction(db, async tx => {
    const saved = onlyRow(
      await tx
        .insert(rememberedPins)
        .values({ orgId, key: keyOf(place.address), ...pin })
        .onConflictDoUpdate({
          target: [rememberedPins.orgId, rememberedPins.key],
          set: pin,
        })
        .returning()
    );
    await forgetOtherSpellings(tx, saved);
    return showPin(saved);
  });
}

export async function listPins(db: Queryable, orgId: string, search = '') {
  const matching = and(
    eq(rememberedPins.orgId, orgId),
    like(rememberedPins.opening, `%${openingOf(search)}%`)
  );
  const [rows, total] = await Promise.all([
    db
      .select()
      .from(rememberedPins)
      .where(matching)
      .orderBy(desc(rememberedPins.savedAt))
      .limit(MAX_LISTED),
    db.$count(rememberedPins, matching),
  ]);
  return { pins: rows.map(showPin), total };
}

export const forgetPin = (db: Database, orgId: string, key: string) =>
  inTransaction(db, async tx => {
    const [pin] = await tx
      .delete(rememberedPins)
      .where(and(eq(rememberedPins.orgId, orgId), eq(rememberedPins.key, key)))
      .returning();
    if (!pin) throw notFound('pin');
    await forgetOtherSpellings(tx, pin);
  });
