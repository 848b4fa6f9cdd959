// Finds addresses: one as it is being typed, or a whole spreadsheet's at once.
import { searchAddresses, type Match } from '@vanward/region';
import {
  haversineM,
  type GeocodeResult,
  type GeocodeVerdict,
} from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { applyPins, pinsStartingWith } from './pins';
import { centreOfWork, openScope } from './scope';

/** Small enough that the work between two statements takes a few milliseconds. */
const ADDRESSES_AT_ONCE = 50;
/** While one waits for the database, the other works. */
const LANES = 2;
/** An answer that costs less than this much more than the best is as likely to be meant. */
const TIE_COST = 0.35;
const SAME_SPOT_M = 100;

export const toResult = ({
  label,
  lat,
  lng,
  precision,
  doubt,
  pinKey,
}: GeocodeResult): GeocodeResult => ({
  label,
  lat: Number(lat.toFixed(7)),
  lng: Number(lng.toFixed(7)),
  precision,
  doubt,
  pinKey,
});

export async function suggestAddresses(
  db: Queryable,
  orgId: string,
  text: string
): Promise<GeocodeResult[]> {
  const scope = await openScope(db, await centreOfWork(db, orgId));
  if (!scope) return [];
  const [matches, remembered] = await Promise.all([
    searchAddresses(text, scope, true),
    pinsStartingWith(db, orgId, text),
  ]);
  const [corrected = []] = await applyPins(db, orgId, [{ text, matches }]);
  const isWhole = corrected[0]?.understood && corrected[0].pinpointed;
  return (
    isWhole ? [...corrected, ...remembered] : [...remembered, ...corrected]
  ).map(toResult);
}

function verdictOn([best, ...others]: Match[]): GeocodeVerdict {
  if (!best) return { quality: 'none', result: null, alternatives: [] };
  const tied = others.some(
    other =>
      other.cost - best.cost < TIE_COST && haversineM(best, other) > SAME_SPOT_M
  );
  const quality = best.understood && best.pinpointed ? 'exact' : 'approximate';
  return {
    quality: tied ? 'ambiguous' : quality,
    result: toResult(best),
    alternatives: others.map(toResult),
  };
}

interface BatchOptions {
  /** The share done, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  giveWay?: () => Promise<void>;
}

/** A verdict for each whole address, in their order. */
export async function geocodeAll(
  db: Queryable,
  orgId: string,
  addresses: string[],
  { onProgress, signal, giveWay }: BatchOptions = {}
): Promise<GeocodeVerdict[]> {
  const near = await centreOfWork(db, orgId);
  const waiting = [...new Set(addresses)];
  const total = waiting.length;
  const verdicts = new Map<string, GeocodeVerdict>();

  async function workThrough() {
    while (waiting.length > 0) {
      signal?.throwIfAborted();
      const texts = waiting.splice(0, ADDRESSES_AT_ONCE);
      const scope = await openScope(db, near);
      const search = async (text: string) => ({
        text,
        matches: scope ? await searchAddresses(text, scope, false) : [],
      });
      const found = await applyPins(
        db,
        orgId,
        await Promise.all(texts.map(search))
      );
      texts.forEach((text, index) =>
        verdicts.set(text, verdictOn(found[index]!))
      );
      onProgress?.(verdicts.size / total);
      await giveWay?.();
    }
  }
  await Promise.all(Array.from({ length: LANES }, workThrough));
  return addresses.map(address => verdicts.get(address)!);
}

export const geocodeOne = async (
  db: Queryable,
  orgId: string,
  address: string
) => (await geocodeAll(db, orgId, [address]))[0]!;
