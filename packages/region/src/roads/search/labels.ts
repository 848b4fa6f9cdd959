// A spot's label gives the way up to each of its ancestors, or down from each. The best trip between
// two spots leads over an ancestor of both, which is called its hub.
import { LEAVING, REACHING, type Direction } from '../arcs';
import { NO_WAY, type ShapeArrays, type VehicleIndex } from '../indexFiles';
import { intAt, metresOf, timeOf } from '../packing';
import type { Spot } from './spots';

/** A hub is known by its depth. */
export interface Label {
  costs: Int32Array;
  /** For each hub, the last arc of its way. */
  steps: Int32Array;
  /** The numbers of `Way` for each hub that a best trip can lead over. Choosing among hubs reads none of them. */
  ways: Int32Array;
}
export const enum Way {
  time,
  metres,
  size,
}

export interface Place {
  spot: Spot;
  /** The vertices from the root down to the spot's lowest. */
  ancestors: Int32Array;
  leaving: Label;
  reaching: Label;
}

/** A step is one number: the depth of its arc's lower end, and below these bits the arc's place in that end's list. */
const enum Step {
  bits = 15,
  none = -1,
}

/** The next hub on the way down to the spot, or -1 on the spot's own lane. */
export const hubBelow = (step: number) => step >> Step.bits;

/** Nearly every hub that can be ruled out is ruled out by one of its cheapest few arcs, which end its list. */
const ARCS_CONSULTED = 3;

/** Whether the hub is better reached from a higher one, so that no best trip leads over it. */
function isOutdone(
  { firstArcs, arcDepths, arcCosts }: VehicleIndex,
  costs: Int32Array,
  cost: number,
  oppositeList: number
) {
  const end = firstArcs[oppositeList + 1]!;
  const first = Math.max(firstArcs[oppositeList]!, end - ARCS_CONSULTED);
  let signs = 0;
  for (let arc = first; arc < end; arc++)
    signs |= costs[arcDepths[arc]!]! + arcCosts[arc]! - cost;
  return signs < 0;
}

/** No processor can guess which arcs will be better, so a mask chooses in place of a branch. */
function relax(
  { firstArcs, arcDepths, arcCosts }: VehicleIndex,
  { costs, steps }: Label,
  hub: number,
  list: number
) {
  const cost = costs[hub]!;
  const first = firstArcs[list]!;
  const toStep = ((hub << Step.bits) - first) | 0;
  for (let arc = first, end = firstArcs[list + 1]!; arc < end; arc++) {
    const higher = arcDepths[arc]!;
    const known = costs[higher]!;
    const step = steps[higher]!;
    const change = (cost + arcCosts[arc]! - known) | 0;
    const ifBetter = change >> 31;
    costs[higher] = (known + (change & ifBetter)) | 0;
    steps[higher] = step ^ ((step ^ (toStep + arc)) & ifBetter);
  }
}

function climb(
  roads: VehicleIndex,
  ancestors: Int32Array,
  label: Label,
  direction: Direction
) {
  const { costs, steps } = label;
  for (let hub = ancestors.length - 1; hub >= 0; hub--) {
    const cost = costs[hub]!;
    const list = (ancestors[hub]! << 1) | direction;
    if (cost === NO_WAY || isOutdone(roads, costs, cost, list ^ 1))
      steps[hub] = Step.none;
    else relax(roads, label, hub, list);
  }
  measureWays(roads, ancestors, label, direction);
}

/** In a pass of its own, the processor can wait for many arcs' figures at once. */
function measureWays(
  { firstArcs, arcFigures }: VehicleIndex,
  ancestors: Int32Array,
  { steps, ways }: Label,
  direction: Direction
) {
  for (let hub = ancestors.length - 1; hub >= 0; hub--) {
    const step = steps[hub]!;
    if (step === Step.none) continue;
    const below = hubBelow(step);
    const first = firstArcs[(ancestors[below]! << 1) | direction]!;
    const arc = (first + step - (below << Step.bits)) | 0;
    const way = hub * Way.size;
    const before = below * Way.size;
    ways[way + Way.time] = ways[before + Way.time]! + timeOf(arcFigures, arc);
    ways[way + Way.metres] =
      ways[before + Way.metres]! + metresOf(arcFigures, arc);
  }
}

function startAt(
  { costs, steps, ways }: Label,
  hub: number,
  cost: number,
  time: number,
  metres: number
) {
  costs[hub] = cost;
  steps[hub] = Step.none;
  ways[hub * Way.size + Way.time] = time;
  ways[hub * Way.size + Way.metres] = metres;
}

export function placeAt(
  shapes: ShapeArrays,
  roads: VehicleIndex,
  spot: Spot
): Place {
  const { lanes, packedLaneCosts, packedLaneTimes, depths, parents } = roads;
  const count = depths[spot.vertices[0]!]! + 1;
  const memory = new Int32Array(count * (1 + 2 * (2 + Way.size)));
  let taken = 0;
  const take = (perHub: number) =>
    memory.subarray(taken, (taken += perHub * count));
  const ancestors = take(1);
  const takeLabel = (): Label => ({
    costs: take(1).fill(NO_WAY),
    steps: take(1),
    ways: take(Way.size),
  });
  const [leaving, reaching] = [takeLabel(), takeLabel()];
  for (let depth = count - 1, vertex = spot.vertices[0]!; depth >= 0; depth--) {
    ancestors[depth] = vertex;
    vertex = parents[vertex]!;
  }

  const length = shapes.roadMetres[spot.road]!;
  for (const vertex of spot.vertices) {
    const metres = lanes[vertex]! & 1 ? length - spot.alongM : spot.alongM;
    const cost = Math.round((intAt(packedLaneCosts, vertex) * metres) / length);
    const time = Math.round((intAt(packedLaneTimes, vertex) * metres) / length);
    startAt(reaching, depths[vertex]!, cost, time, metres);
    // A vertex stands for the start of its lane, so leaving from further on is a head start.
    // A trip has no trail behind it yet, and so leaves from the lane's plain vertex only.
    if (vertex === 0 || lanes[vertex - 1] !== lanes[vertex])
      startAt(leaving, depths[vertex]!, -cost, -time, -metres);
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
