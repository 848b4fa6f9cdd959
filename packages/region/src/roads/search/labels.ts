// A spot's label lists its hubs: the ancestors over which its cheapest trips lead, with the figures
// of getting there, or of coming from there. The best trip between two spots is over a hub of both.
import { LEAVING, type Direction } from '../arcs';
import { NO_WAY, type ShapeArrays, type VehicleArrays } from '../indexFiles';
import type { Spot } from './spots';

/** Hubs by rising vertex, each as `HUB_SIZE` numbers. */
export type Label = Int32Array;
export const VERTEX = 0;
export const COST = 1;
export const TIME = 2;
export const METRES = 3;
/** The next vertex on the way down to the spot, or -1 on the spot's own lane. */
export const BELOW = 4;
export const HUB_SIZE = 5;

export interface Place {
  spot: Spot;
  leaving: Label;
  reaching: Label;
}

export class Labeller {
  // All by depth in the tree.
  private readonly ancestors: Int32Array;
  private readonly costs: Int32Array;
  private readonly times: Int32Array;
  private readonly metres: Int32Array;
  private readonly lastArcs: Int32Array;
  private readonly lastDepths: Int32Array;
  private readonly reached: Int32Array;

  constructor(
    private readonly shapes: ShapeArrays,
    private readonly roads: VehicleArrays
  ) {
    const byDepth = () => new Int32Array(2 ** 16);
    this.ancestors = byDepth();
    this.costs = byDepth();
    this.times = byDepth();
    this.metres = byDepth();
    this.lastArcs = byDepth();
    this.lastDepths = byDepth();
    this.reached = byDepth();
  }

  label(spot: Spot, direction: Direction): Label {
    const lowest = spot.vertices[0]!;
    this.costs.fill(NO_WAY, 0, this.roads.depths[lowest]! + 1);
    for (const vertex of spot.vertices) this.seed(spot, vertex, direction);
    return this.write(
      this.dropDetours(this.climb(lowest, direction), direction)
    );
  }

  /** A vertex stands for the start of its lane, so a vehicle that leaves from further on has a head start. */
  private seed({ road, alongM }: Spot, vertex: number, direction: Direction) {
    const { lanes, laneCosts, laneTimes, depths } = this.roads;
    if (direction === LEAVING && lanes[vertex - 1] === lanes[vertex]) return;
    const length = this.shapes.roadMetres[road]!;
    const metres = lanes[vertex]! & 1 ? length - alongM : alongM;
    const sign = direction === LEAVING ? -1 : 1;
    const depth = depths[vertex]!;
    this.costs[depth] =
      sign * Math.round((laneCosts[vertex]! * metres) / length);
    this.times[depth] =
      sign * Math.round((laneTimes[vertex]! * metres) / length);
    this.metres[depth] = sign * metres;
    this.lastArcs[depth] = -1;
  }

  /** Gives the number of ancestors reached, whose depths it lists from the lowest. */
  private climb(lowest: number, direction: Direction) {
    const { parents, depths, firstArcs, arcDepths, arcCosts } = this.roads;
    const { ancestors, costs, lastArcs, lastDepths, reached } = this;
    let count = 0;
    let vertex = lowest;
    for (
      let depth = depths[lowest]!;
      depth >= 0;
      depth--, vertex = parents[vertex]!
    ) {
      const cost = costs[depth]!;
      if (cost === NO_WAY) continue;
      ancestors[depth] = vertex;
      reached[count++] = depth;
      const list = 2 * vertex + direction;
      for (
        let arc = firstArcs[list]!, end = firstArcs[list + 1]!;
        arc < end;
        arc++
      ) {
        const higher = arcDepths[arc]!;
        const onward = (cost + arcCosts[arc]!) | 0;
        if (onward >= costs[higher]!) continue;
        costs[higher] = onward;
        lastArcs[higher] = arc;
        lastDepths[higher] = depth;
      }
    }
    return count;
  }

  /** An ancestor that is cheaper by way of a higher one is the hub of no best trip. Gives the number left. */
  private dropDetours(count: number, direction: Direction) {
    const { firstArcs, arcDepths, arcCosts } = this.roads;
    const { ancestors, costs, reached } = this;
    for (let at = count - 1; at >= 0; at--) {
      const depth = reached[at]!;
      const list = 2 * ancestors[depth]! + 1 - direction;
      const cost = costs[depth]!;
      for (
        let arc = firstArcs[list]!, end = firstArcs[list + 1]!;
        arc < end;
        arc++
      ) {
        const rival = (costs[arcDepths[arc]!]! + arcCosts[arc]!) | 0;
        if (rival >= cost) continue;
        costs[depth] = rival;
        reached[at] = -1;
        break;
      }
    }
    let left = 0;
    for (let at = 0; at < count; at++)
      if (reached[at]! >= 0) reached[left++] = reached[at]!;
    return left;
  }

  private write(count: number): Label {
    const { arcTimes, arcMetres } = this.roads;
    const { ancestors, costs, times, metres, lastArcs, lastDepths, reached } =
      this;
    const label = new Int32Array(count * HUB_SIZE);
    for (let at = 0; at < count; at++) {
      const depth = reached[at]!;
      const arc = lastArcs[depth]!;
      const below = lastDepths[depth]!;
      if (arc >= 0) {
        times[depth] = times[below]! + arcTimes[arc]!;
        metres[depth] = metres[below]! + arcMetres[arc]!;
      }
      const hub = at * HUB_SIZE;
      label[hub + VERTEX] = ancestors[depth]!;
      label[hub + COST] = costs[depth]!;
      label[hub + TIME] = times[depth]!;
      label[hub + METRES] = metres[depth]!;
      label[hub + BELOW] = arc < 0 ? -1 : ancestors[below]!;
    }
    return label;
  }
}
