// One trip: where two labels meet, and the lanes that lead there and on.
import { findArc, LEAVING, REACHING } from '../arcs';
import { NO_WAY, TICKS_PER_SECOND, type Hierarchy } from '../indexFiles';
import {
  BELOW,
  COST,
  HUB_SIZE,
  METRES,
  TIME,
  VERTEX,
  type Label,
} from './labels';

export const toSeconds = (ticks: number) =>
  ((ticks + TICKS_PER_SECOND / 2) / TICKS_PER_SECOND) | 0;

/** Of equal hubs the highest wins, as in `Buckets`, so that a leg is the very trip that a table gave. */
export function bestTrip(hierarchy: Hierarchy, from: Label, to: Label) {
  const { depths, arcCosts, arcTimes, arcMetres } = hierarchy;
  let best = { cost: NO_WAY, out: 0, into: 0, loop: -1 };
  let into = to.length - HUB_SIZE;
  for (let out = from.length - HUB_SIZE; out >= 0; out -= HUB_SIZE) {
    const hub = from[out + VERTEX]!;
    while (into > 0 && to[into + VERTEX]! > hub) into -= HUB_SIZE;
    if (to[into + VERTEX] !== hub) continue;
    let cost = from[out + COST]! + to[into + COST]!;
    let loop = -1;
    // Only a spot further back in the same lane seems to cost less than nothing. The way there is round the block.
    if (cost < 0) {
      loop = findArc(hierarchy, hub, LEAVING, depths[hub]!);
      cost = loop < 0 ? NO_WAY : cost + arcCosts[loop]!;
    }
    if (cost < best.cost) best = { cost, out, into, loop };
  }
  if (best.cost === NO_WAY) return undefined;
  const total = (figure: number, ofArcs: Int32Array) =>
    from[best.out + figure]! +
    to[best.into + figure]! +
    (best.loop < 0 ? 0 : ofArcs[best.loop]!);
  return {
    ...best,
    time: total(TIME, arcTimes),
    metres: total(METRES, arcMetres),
  };
}
type FoundTrip = NonNullable<ReturnType<typeof bestTrip>>;

/** From a hub of the label down to the spot's own lane. */
function descent(label: Label, hub: number) {
  const vertices = [label[hub + VERTEX]!];
  for (let at = hub; label[hub + BELOW]! >= 0; at -= HUB_SIZE) {
    if (label[at + VERTEX] !== label[hub + BELOW]) continue;
    vertices.push(label[at + VERTEX]!);
    hub = at;
  }
  return vertices;
}

/** Every vertex of the trip, in the order driven. */
export function verticesOf(
  hierarchy: Hierarchy,
  from: Label,
  to: Label,
  trip: FoundTrip
) {
  const { depths, arcMiddles } = hierarchy;
  // A stack, with the next vertex to reach on top.
  const ahead = [
    ...descent(to, trip.into).reverse(),
    ...descent(from, trip.out).slice(trip.loop < 0 ? 1 : 0),
  ];
  const driven = [ahead.pop()!];
  while (ahead.length > 0) {
    const [here, next] = [driven[driven.length - 1]!, ahead[ahead.length - 1]!];
    const arc =
      here <= next
        ? findArc(hierarchy, here, LEAVING, depths[next]!)
        : findArc(hierarchy, next, REACHING, depths[here]!);
    if (arcMiddles[arc]! >= 0) ahead.push(arcMiddles[arc]!);
    else driven.push(ahead.pop()!);
  }
  return driven;
}
