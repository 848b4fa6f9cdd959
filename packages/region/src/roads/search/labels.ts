// A spot's label gives the way up to each of its ancestors, or down from each. The best trip between
// two spots leads over an ancestor of both, which is called its hub.
import { LEAVING, REACHING, type Direction } from '../arcs';
import { NO_WAY, type ShapeArrays, type VehicleArrays } from '../indexFiles';
import type { Spot } from './spots';

/** Four numbers for each ancestor, by its depth. A hub is known by where its numbers begin. */
export type Label = Int32Array;
export const enum Hub {
  cost,
  time,
  metres,
  /** The next hub on the way down to the spot, or -1 on the spot's own lane. */
  below,
  size,
}

export interface Place {
  spot: Spot;
  /** The vertices from the root down to the spot's lowest. */
  ancestors: Int32Array;
  leaving: Label;
  reaching: Label;
}

function climb(
  { firstArcs, arcDepths, arcCosts, arcTimes, arcMetres }: VehicleArrays,
  ancestors: Int32Array,
  label: Label,
  direction: Direction
) {
  for (let depth = ancestors.length - 1; depth >= 0; depth--) {
    const hub = depth * Hub.size;
    const cost = label[hub + Hub.cost]!;
    if (cost === NO_WAY) continue;
    const below = label[hub + Hub.below]!;
    if (below >= 0) {
      const arc = label[hub + Hub.time]!;
      label[hub + Hub.time] = label[below + Hub.time]! + arcTimes[arc]!;
      label[hub + Hub.metres] = label[below + Hub.metres]! + arcMetres[arc]!;
    }
    const list = 2 * ancestors[depth]! + direction;
    for (
      let arc = firstArcs[list]!, end = firstArcs[list + 1]!;
      arc < end;
      arc++
    ) {
      const higher = arcDepths[arc]! * Hub.size;
      const onward = (cost + arcCosts[arc]!) | 0;
      if (onward >= label[higher + Hub.cost]!) continue;
      label[higher + Hub.cost] = onward;
      label[higher + Hub.below] = hub;
      // A better arc may yet be found, so for now the time's place holds only which arc this was.
      label[higher + Hub.time] = arc;
    }
  }
}

export function placeAt(
  shapes: ShapeArrays,
  roads: VehicleArrays,
  spot: Spot
): Place {
  const { lanes, laneCosts, laneTimes, depths, parents } = roads;
  const count = depths[spot.vertices[0]!]! + 1;
  const memory = new Int32Array(count * (2 * Hub.size + 1));
  const leaving = memory.subarray(0, count * Hub.size);
  const reaching = memory.subarray(count * Hub.size, -count);
  const ancestors = memory.subarray(-count);
  for (let depth = count - 1, vertex = spot.vertices[0]!; depth >= 0; depth--) {
    ancestors[depth] = vertex;
    vertex = parents[vertex]!;
    leaving[depth * Hub.size + Hub.cost] = reaching[
      depth * Hub.size + Hub.cost
    ] = NO_WAY;
  }

  const length = shapes.roadMetres[spot.road]!;
  for (const vertex of spot.vertices) {
    const metres = lanes[vertex]! & 1 ? length - spot.alongM : spot.alongM;
    const cost = Math.round((laneCosts[vertex]! * metres) / length);
    const time = Math.round((laneTimes[vertex]! * metres) / length);
    const hub = depths[vertex]! * Hub.size;
    reaching.set([cost, time, metres, -1], hub);
    // A vertex stands for the start of its lane, so leaving from further on is a head start.
    // A trip has no trail behind it yet, and so leaves from the lane's plain vertex only.
    if (vertex === 0 || lanes[vertex - 1] !== lanes[vertex])
      leaving.set([-cost, -time, -metres, -1], hub);
  }
  climb(roads, ancestors, leaving, LEAVING);
  climb(roads, ancestors, reaching, REACHING);
  return { spot, ancestors, leaving, reaching };
}

/** How many ancestors two places have in common. */
export function sharedAncestors(
  { ancestors: ours }: Place,
  { ancestors: theirs }: Place
) {
  let [least, most] = [0, Math.min(ours.length, theirs.length)];
  while (least < most) {
    const depth = (least + most) >> 1;
    if (ours[depth] === theirs[depth]) least = depth + 1;
    else most = depth;
  }
  return least;
}
