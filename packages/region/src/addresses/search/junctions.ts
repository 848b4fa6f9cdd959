// Where two named streets meet: "High Street & Mill Lane, Aldham".
import { decodeLine, metresBetween, partWay } from '../plane';
import type { LatLng, Match } from '../types';
import type { Answer } from './answers';
import { labelOf } from './labels';
import type { Reading } from './reading/readings';
import type { AddressStore } from './store';

const CORNER_OF =
  /^(?:(?:at |on )?(?:the )?(?:corner|cnr|junction|intersection)(?: of)?|ecke|kreuzung|(?:angle|coin|esquina|cruce)(?: de)?)[ .:]+/i;
const BETWEEN_STREETS =
  / ?[&@/+] ?| (?:and|at|und|ecke|et|angle|y|con|esq(?:uina|\.)?(?: con| a)?) /gi;

/** Streets that meet at a roundabout end about this far apart. */
const MAX_GAP_M = 40;
/** The two halves of a divided road make one junction. */
const SAME_JUNCTION_M = 150;
const MAX_STREETS = 8;
/** A street's own name may hold "and", so more than one cut is tried. */
const MAX_CUTS = 2;

/** Each way to cut the text into two streets, both with the town that follows. */
function streetPairs(typed: string) {
  const [streets = '', ...town] = typed.replace(CORNER_OF, '').split(',');
  return Array.from(streets.matchAll(BETWEEN_STREETS), ({ 0: gap, index }) =>
    [streets.slice(0, index), streets.slice(index + gap.length)].map(street =>
      [street, ...town].join()
    )
  ).slice(0, MAX_CUTS);
}

const streetsAmong = (answers: Answer[]) =>
  answers
    .map(({ reading }) => reading)
    .filter(({ entry, number }) => entry.kind === 'street' && !number)
    .slice(0, MAX_STREETS);

/** More than one where a crescent meets its road at both ends. */
function meetingPoints(first: LatLng[], second: LatLng[]) {
  const close = first
    .flatMap(from =>
      second
        .filter(to => metresBetween(from, to) <= MAX_GAP_M)
        .map(to => ({
          ...partWay(from, to, 0.5),
          gap: metresBetween(from, to),
        }))
    )
    .sort((a, b) => a.gap - b.gap);
  const kept: typeof close = [];
  for (const point of close)
    if (
      point.gap === close[0]!.gap &&
      kept.every(other => metresBetween(other, point) > SAME_JUNCTION_M)
    )
      kept.push(point);
  return kept;
}

async function junctionsOf(
  first: Reading,
  second: Reading,
  store: AddressStore
): Promise<Match[]> {
  const [one, other] = [first.entry, second.entry];
  if (
    one.names[0] === other.names[0] ||
    metresBetween(one, other) > 2 * (one.reachM + other.reachM) + MAX_GAP_M
  )
    return [];
  const pointsOf = async (id: number) =>
    (await store.lines([id])).flatMap(decodeLine);
  const points = await Promise.all([pointsOf(one.id), pointsOf(other.id)]);
  const label = labelOf(
    { ...one, names: [`${one.names[0]} & ${other.names[0]}`] },
    {}
  );
  const cost = first.cost + second.cost;
  return meetingPoints(...points).map(({ lat, lng, gap }) => ({
    label,
    identity: label,
    building: label,
    lat,
    lng,
    // Only a point that both streets share shows that they join, and do not pass on a bridge.
    precision: gap === 0 ? 'place' : 'street',
    pinpointed: gap === 0,
    understood: first.understood && second.understood,
    doubt: first.doubt ?? second.doubt,
    cost,
    rank: cost + gap / MAX_GAP_M,
  }));
}

/** Best first. `search` finds one street. */
export async function findJunctions(
  text: string,
  store: AddressStore,
  search: (text: string) => Promise<Answer[]>
): Promise<Match[]> {
  const found: Match[] = [];
  for (const pair of streetPairs(text)) {
    const [firsts = [], seconds = []] = (
      await Promise.all(pair.map(search))
    ).map(streetsAmong);
    const junctions = await Promise.all(
      firsts.flatMap(first =>
        seconds.map(second => junctionsOf(first, second, store))
      )
    );
    found.push(...junctions.flat());
  }
  return found
    .sort((a, b) => a.rank - b.rank)
    .filter((match, index) =>
      found
        .slice(0, index)
        .every(better => metresBetween(better, match) > SAME_JUNCTION_M)
    );
}
