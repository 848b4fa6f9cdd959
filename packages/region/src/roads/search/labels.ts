// A spot's label gives the way up to each of its ancestors, or down from each. The best trip between
// two spots leads over an ancestor of both, which is called its hub.
import { LEAVING, REACHING, type Direction } from '../arcs';
import { NO_WAY, type ShapeArrays, type VehicleIndex } from '../indexFiles';
import { intAt, metresOf, timeOf } from '../packing';
import type { Spot } from './spots';

/**
 * The cost of the way to each hub, which is known by its depth, and then such a list for each number of `Way`.
 * They share one array because V8 checks every array that a loop uses anew on each turn.
 */
export type Label = Int32Array;
export const enum Way {
  /** Its last arc. */
  step = 1,
  /** These two are known only where a best trip can lead over the hub. */
  time,
  metres,
  size,
}

/** Where that list begins. */
export function listOf(label: Label, number: Way) {
  return Math.imul(label.length / Way.size, number);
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
  label: Label,
  cost: number,
  oppositeList: number
) {
  const end = firstArcs[oppositeList + 1]!;
  const first = Math.max(firstArcs[oppositeList]!, end - ARCS_CONSULTED);
  for (let arc = end - 1; arc >= first; arc--)
    if (label[arcDepths[arc]!]! + arcCosts[arc]! < cost) return true;
  return false;
}

/** No processor can guess which arcs will be better, so a mask chooses in place of a branch. */
function relax(
  { firstArcs, arcDepths, arcCosts }: VehicleIndex,
  label: Label,
  hub: number,
  list: number
) {
  const cost = label[hub]!;
  const first = firstArcs[list]!;
  const steps = listOf(label, Way.step);
  const toStep = ((hub << Step.bits) - first) | 0;
  for (let arc = first, end = firstArcs[list + 1]!; arc < end; arc++) {
    const higher = arcDepths[arc]!;
    const known = label[higher]!;
    const step = label[(steps + higher) | 0]!;
    const change = (cost + arcCosts[arc]! - known) | 0;
    const ifBetter = change >> 31;
    label[higher] = (known + (change & ifBetter)) | 0;
    label[(steps + higher) | 0] = step ^ ((step ^ (toStep + arc)) & ifBetter);
  }
}

function climb(
  roads: VehicleIndex,
  ancestors: Int32Array,
  label: Label,
  direction: Direction
) {
  const steps = listOf(label, Way.step);
  for (let hub = (ancestors.length - 1) | 0; hub >= 0; hub--) {
    const cost = label[hub]!;
    const list = (ancestors[hub]! << 1) | direction;
    if (cost === NO_WAY || isOutdone(roads, label, cost, list ^ 1))
      label[steps + hub] = Step.none;
    else relax(roads, label, hub, list);
  }
  measureWays(roads, ancestors, label, direction);
}

/** In a pass of its own, the processor can wait for many arcs' figures at once. */
function measureWays(
  { firstArcs, arcFigures }: VehicleIndex,
  ancestors: Int32Array,
  label: Label,
  direction: Direction
) {
  const steps = listOf(label, Way.step);
  const times = listOf(label, Way.time);
  const metres = listOf(label, Way.metres);
  for (let hub = (ancestors.length - 1) | 0; hub >= 0; hub--) {
    const step = label[steps + hub]!;
    if (step === Step.none) continue;
    const below = hubBelow(step);
    const first = firstArcs[(ancestors[below]! << 1) | direction]!;
    const arc = (first + step - (below << Step.bits)) | 0;
    label[times + hub] = label[times + below]! + timeOf(arcFigures, arc);
    label[metres + hub] = label[metres + below]! + metresOf(arcFigures, arc);
  }
}

function startAt(
  label: Label,
  hub: number,
  cost: number,
  time: number,
  metres: number
) {
  label[hub] = cost;
  label[listOf(label, Way.step) + hub] = Step.none;
  label[listOf(label, Way.time) + hub] = time;
  label[listOf(label, Way.metres) + hub] = metres;
}

export function placeAt(
  shapes: ShapeArrays,
  roads: VehicleIndex,
  spot: Spot
): Place {
  const { lanes, packedLaneCosts, packedLaneTimes, depths, parents } = roads;
  const count = depths[spot.vertices[0]!]! + 1;
  const size = count * Way.size;
  const memory = new Int32Array(2 * size + count).fill(NO_WAY);
  const leaving = memory.subarray(0, size);
  const reaching = memory.subarray(size, 2 * size);
  const ancestors = memory.subarray(2 * size);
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
  let least = 0;
  let most = Math.min(ours.length, theirs.length) | 0;
  while (least < most) {
    const depth = (least + most) >> 1;
    if (ours[depth] === theirs[depth]) least = depth + 1;
    else most = depth;
  }
  return least;
}
