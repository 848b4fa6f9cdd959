// The detours of one pair's stops in each leg of one route, which show the few places worth pricing.
import { NONE } from '../../model/jobs';
import { TOLERANCE } from '../../model/problem';
import type { Van } from '../../model/vans';
import { append, nodeList, type NodeList } from './nodeList';
import type { Solution } from './solution';
import { later, sooner, travelTime } from './timetable';

export class PairDetours {
  // By leg.
  readonly pickup: Float64Array;
  readonly drop: Float64Array;
  readonly both: Float64Array;
  /** The least price of the drop in this leg or a later one. */
  readonly cheapestDrop: Float64Array;
  /** The least price of the pair with its pickup in this leg. */
  readonly cheapestPair: Float64Array;
  /** The legs in which the pickup is worth trying. */
  readonly promising: NodeList;

  constructor(nodeCount: number) {
    this.pickup = new Float64Array(nodeCount);
    this.drop = new Float64Array(nodeCount);
    this.both = new Float64Array(nodeCount);
    this.cheapestDrop = new Float64Array(nodeCount).fill(Infinity);
    this.cheapestPair = new Float64Array(nodeCount);
    this.promising = nodeList(nodeCount);
  }
}

/**
 * Finds the legs that could cost less than `limit`. It goes through the route backwards, so that
 * the cheapest drop after each leg is known on reaching it.
 */
export function measureDetours(
  detours: PairDetours,
  solution: Solution,
  van: Van,
  pickup: number,
  warpPenalty: number,
  limit: number
) {
  const { model, previous, legCost } = solution;
  const { place, placeCount, opens, closes, service } = model;
  const { costs, costsInto } = van.roads;
  const earliest = solution.timetable.earliest.time;
  const latest = solution.timetable.latest.time;
  const drop = model.jobs.dropOf[pickup]!;
  const pickupRow = place[pickup]! * placeCount;
  const dropRow = place[drop]! * placeCount;
  const ride = service[pickup]! + travelTime(model, van, pickup, drop);
  const pickupCloses =
    sooner(closes[pickup]!, closes[drop]! - ride) + TOLERANCE;
  const pickedUp = opens[pickup]! + service[pickup]! - TOLERANCE;
  const dropCloses = closes[drop]! + TOLERANCE;
  const dropped =
    later(opens[drop]!, opens[pickup]! + ride) + service[drop]! - TOLERANCE;

  detours.promising.count = 0;
  for (let to = van.tail; to !== van.head; to = previous[to]!) {
    if (warpPenalty * (pickedUp - latest[to]!) >= limit) return;
    const from = previous[to]!;
    const cheapestLater = detours.cheapestDrop[to]!;
    const dropLate =
      warpPenalty *
      later(0, later(earliest[from]! - dropCloses, dropped - latest[to]!));
    const fromDrop = costs[dropRow + place[to]!]! - legCost[from]!;
    detours.drop[from] = costsInto[dropRow + place[from]!]! + fromDrop;
    detours.cheapestDrop[from] = sooner(
      cheapestLater,
      detours.drop[from]! + dropLate
    );

    if (warpPenalty * (earliest[from]! - pickupCloses) >= limit) continue;
    const toPickup = costsInto[pickupRow + place[from]!]!;
    const alone = toPickup + costs[pickupRow + place[to]!]! - legCost[from]!;
    const both = toPickup + costs[pickupRow + place[drop]!]! + fromDrop;
    const least = sooner(both + dropLate, alone + cheapestLater);
    if (least >= limit) continue;
    detours.pickup[from] = alone;
    detours.both[from] = both;
    detours.cheapestPair[from] = least;
    append(detours.promising, from);
  }
}

/** Takes the most promising leg off the list, or gives `NONE` if none could cost less than `limit`. */
export function takeMostPromising(
  { promising, cheapestPair }: PairDetours,
  limit: number
) {
  const { nodes } = promising;
  let best = NONE;
  for (let i = 0, least = limit; i < promising.count; i++) {
    if (cheapestPair[nodes[i]!]! >= least) continue;
    least = cheapestPair[nodes[i]!]!;
    best = i;
  }
  if (best === NONE) return NONE;
  const leg = nodes[best]!;
  nodes[best] = nodes[--promising.count]!;
  return leg;
}
