// One trip: its hub, and the lanes that lead there and on.
import { findArc, LEAVING, REACHING } from '../arcs';
import { NO_WAY, Ticks, type VehicleIndex } from '../indexFiles';
import { intAt, metresOf, timeOf } from '../packing';
import {
  hubBelow,
  listOf,
  sharedAncestors,
  Way,
  type Label,
  type Place,
} from './labels';

export const toSeconds = (ticks: number) =>
  (((ticks + Ticks.perSecond / 2) | 0) / Ticks.perSecond) | 0;

const totalOver = (hub: number, up: Label, down: Label, figure: Way) =>
  up[listOf(up, figure) + hub]! + down[listOf(down, figure) + hub]!;

/** Of equal hubs the highest wins, as in a table, so that a leg is the very trip that the table gave. */
export function bestTrip(roads: VehicleIndex, from: Place, to: Place) {
  const { arcCosts, arcFigures } = roads;
  const { leaving, ancestors } = from;
  const { reaching } = to;
  let cost = NO_WAY | 0;
  let hub = -1;
  let loop = -1;
  for (let depth = 0, end = sharedAncestors(from, to); depth < end; depth++) {
    const sum = (leaving[depth]! + reaching[depth]!) | 0;
    if (sum >= cost || reaching[depth] === NO_WAY) continue;
    // Only a spot further back in the same lane seems to cost less than nothing. The way there is round the block.
    const round =
      sum < 0 ? findArc(roads, ancestors[depth]!, LEAVING, depth) : -1;
    const whole = round < 0 ? sum : sum + arcCosts[round]!;
    if (whole < 0 || whole >= cost) continue;
    cost = whole;
    hub = depth;
    loop = round;
  }
  if (hub < 0) return undefined;
  return {
    cost,
    hub,
    loop,
    time:
      totalOver(hub, leaving, reaching, Way.time) +
      (loop < 0 ? 0 : timeOf(arcFigures, loop)),
    metres:
      totalOver(hub, leaving, reaching, Way.metres) +
      (loop < 0 ? 0 : metresOf(arcFigures, loop)),
  };
}

/** From a hub down to the spot's own lane. */
function descent(label: Label, ancestors: Int32Array, from: number) {
  const steps = listOf(label, Way.step);
  const vertices = [];
  for (let hub = from; hub >= 0; hub = hubBelow(label[steps + hub]!))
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
