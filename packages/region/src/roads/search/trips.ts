// One trip: its hub, and the lanes that lead there and on.
import { findArc, LEAVING, REACHING } from '../arcs';
import { NO_WAY, Ticks, type VehicleIndex } from '../indexFiles';
import { intAt, metresOf, timeOf } from '../packing';
import {
  hubBelow,
  sharedAncestors,
  Way,
  type Label,
  type Place,
} from './labels';

export const toSeconds = (ticks: number) =>
  (((ticks + Ticks.perSecond / 2) | 0) / Ticks.perSecond) | 0;

/** Of equal hubs the highest wins, as in a table, so that a leg is the very trip that the table gave. */
export function bestTrip(roads: VehicleIndex, from: Place, to: Place) {
  const { arcCosts, arcFigures } = roads;
  const [{ leaving, ancestors }, { reaching }] = [from, to];
  let best = { cost: NO_WAY, hub: 0, loop: -1 };
  for (let hub = 0, end = sharedAncestors(from, to); hub < end; hub++) {
    const down = reaching[hub * Way.size + Way.cost]!;
    if (down === NO_WAY) continue;
    let cost = leaving[hub * Way.size + Way.cost]! + down;
    let loop = -1;
    // Only a spot further back in the same lane seems to cost less than nothing. The way there is round the block.
    if (cost < 0) {
      loop = findArc(roads, ancestors[hub]!, LEAVING, hub);
      cost = loop < 0 ? NO_WAY : cost + arcCosts[loop]!;
    }
    if (cost < best.cost) best = { cost, hub, loop };
  }
  const { cost, hub, loop } = best;
  if (cost === NO_WAY) return undefined;
  const total = (figure: Way) =>
    leaving[hub * Way.size + figure]! + reaching[hub * Way.size + figure]!;
  return {
    cost,
    hub,
    loop,
    time: total(Way.time) + (loop < 0 ? 0 : timeOf(arcFigures, loop)),
    metres: total(Way.metres) + (loop < 0 ? 0 : metresOf(arcFigures, loop)),
  };
}

/** From a hub down to the spot's own lane. */
function descent(label: Label, ancestors: Int32Array, from: number) {
  const vertices = [];
  for (
    let hub = from;
    hub >= 0;
    hub = hubBelow(label[hub * Way.size + Way.step]!)
  )
    vertices.push(ancestors[hub]!);
  return vertices;
}

/** Every vertex of the trip, in the order driven. */
export function verticesOf(
  roads: VehicleIndex,
  from: Place,
  to: Place,
  { hub, loop }: { hub: number; loop: number }
) {
  const { depths, packedMiddles } = roads;
  // A stack, with the next vertex to reach on top.
  const ahead = [
    ...descent(to.reaching, to.ancestors, hub).reverse(),
    ...descent(from.leaving, from.ancestors, hub).slice(loop < 0 ? 1 : 0),
  ];
  const driven = [ahead.pop()!];
  while (ahead.length > 0) {
    const here = driven[driven.length - 1]!;
    const next = ahead[ahead.length - 1]!;
    const arc =
      here <= next
        ? findArc(roads, here, LEAVING, depths[next]!)
        : findArc(roads, next, REACHING, depths[here]!);
    const middle = intAt(packedMiddles, arc);
    if (middle >= 0) ahead.push(middle);
    else driven.push(ahead.pop()!);
  }
  return driven;
}
