// One trip: its hub, and the lanes that lead there and on.
import { findArc, LEAVING, REACHING } from '../arcs';
import { NO_WAY, TICKS_PER_SECOND, type Hierarchy } from '../indexFiles';
import { Hub, sharedAncestors, type Label, type Place } from './labels';

export const toSeconds = (ticks: number) =>
  ((ticks + TICKS_PER_SECOND / 2) / TICKS_PER_SECOND) | 0;

/** Of equal hubs the highest wins, as in a table, so that a leg is the very trip that the table gave. */
export function bestTrip(hierarchy: Hierarchy, from: Place, to: Place) {
  const { arcCosts, arcTimes, arcMetres } = hierarchy;
  const [{ leaving, ancestors }, { reaching }] = [from, to];
  let best = { cost: NO_WAY, hub: 0, loop: -1 };
  for (let depth = 0, end = sharedAncestors(from, to); depth < end; depth++) {
    const hub = depth * Hub.size;
    const [up, down] = [leaving[hub + Hub.cost]!, reaching[hub + Hub.cost]!];
    if (down === NO_WAY) continue;
    let [cost, loop] = [up + down, -1];
    // Only a spot further back in the same lane seems to cost less than nothing. The way there is round the block.
    if (cost < 0) {
      loop = findArc(hierarchy, ancestors[depth]!, LEAVING, depth);
      cost = loop < 0 ? NO_WAY : cost + arcCosts[loop]!;
    }
    if (cost < best.cost) best = { cost, hub, loop };
  }
  const { cost, hub, loop } = best;
  if (cost === NO_WAY) return undefined;
  const total = (figure: number, ofArcs: Int32Array) =>
    leaving[hub + figure]! +
    reaching[hub + figure]! +
    (loop < 0 ? 0 : ofArcs[loop]!);
  return {
    cost,
    hub,
    loop,
    time: total(Hub.time, arcTimes),
    metres: total(Hub.metres, arcMetres),
  };
}

/** From a hub down to the spot's own lane. */
function descent(label: Label, ancestors: Int32Array, from: number) {
  const vertices = [];
  for (let hub = from; hub >= 0; hub = label[hub + Hub.below]!)
    vertices.push(ancestors[hub / Hub.size]!);
  return vertices;
}

/** Every vertex of the trip, in the order driven. */
export function verticesOf(
  hierarchy: Hierarchy,
  from: Place,
  to: Place,
  { hub, loop }: { hub: number; loop: number }
) {
  const { depths, arcMiddles } = hierarchy;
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
        ? findArc(hierarchy, here, LEAVING, depths[next]!)
        : findArc(hierarchy, next, REACHING, depths[here]!);
    if (arcMiddles[arc]! >= 0) ahead.push(arcMiddles[arc]!);
    else driven.push(ahead.pop()!);
  }
  return driven;
}
