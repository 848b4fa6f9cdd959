// Ranks roads for the index. Dead ends and plain stretches come lowest, and the few roads that
// link one half of the area to the other come highest.
import type { RoadGraph } from '../../graph/readGraph';
import { RoadClass } from '../../graph/records';
import { dissect, type Skeleton } from './dissect';

/** Trimming stops once a round removes less than this share of the roads. */
const LEAST_TRIM = 0.01;

/**
 * Ranks dead ends and loops, and one of each two roads that merely continue each other, whose
 * partner then stands for both in `ends`. No road is touched twice in a round, which keeps the tree shallow.
 */
function trim(
  roads: Int32Array,
  ends: Int32Array,
  junctionCount: number,
  rank: (road: number) => void
) {
  const degrees = new Int32Array(junctionCount);
  /** All of a junction's lanes in one number, so that of two, either gives the other. */
  const mixed = new Int32Array(junctionCount);
  for (const road of roads) {
    for (let lane = 2 * road; lane <= 2 * road + 1; lane++) {
      degrees[ends[lane]!]!++;
      mixed[ends[lane]!]! ^= lane;
    }
  }

  const touched = new Uint8Array(ends.length / 2);
  function isTrimmedAt(lane: number) {
    const junction = ends[lane]!;
    if (degrees[junction] === 1 || junction === ends[lane ^ 1]) return true;
    const onward = mixed[junction]! ^ lane;
    if (degrees[junction] !== 2 || touched[onward >> 1]) return false;
    touched[onward >> 1] = 1;
    ends[onward] = ends[lane ^ 1]!;
    return true;
  }

  let left = 0;
  for (const road of roads) {
    if (
      !touched[road] &&
      (isTrimmedAt(2 * road) || isTrimmedAt(2 * road + 1))
    ) {
      touched[road] = 1;
      rank(road);
    } else roads[left++] = road;
  }
  return roads.subarray(0, left);
}

/** The junctions that are left, numbered afresh. */
function skeletonOf(
  graph: RoadGraph,
  roads: Int32Array,
  ends: Int32Array
): Skeleton {
  const { firstEdges, edgeEnds, laneEdges, shapeStarts, coordinates } = graph;
  const nodes = new Int32Array(firstEdges.length).fill(-1);
  let count = 0;
  const linkEnds = new Int32Array(roads.length * 2).map((_, end) => {
    const junction = ends[2 * roads[end >> 1]! + (end & 1)]!;
    if (nodes[junction]! < 0) nodes[junction] = count++;
    return nodes[junction]!;
  });

  const [norths, easts] = [new Float64Array(count), new Float64Array(count)];
  const narrowing = Math.cos((coordinates[0]! / 1e6) * (Math.PI / 180));
  laneEdges.forEach((edge, lane) => {
    const node = nodes[edgeEnds[edge]!]!;
    if (node < 0) return;
    const road = lane >> 1;
    const corner = lane & 1 ? shapeStarts[road]! : shapeStarts[road + 1]! - 2;
    norths[node] = coordinates[corner]!;
    easts[node] = coordinates[corner + 1]! * narrowing;
  });
  return { linkEnds, norths, easts };
}

/** Gives the same roads, from the least important to the most. */
export function rankRoads(graph: RoadGraph, roads: Int32Array): Int32Array {
  const order = new Int32Array(roads.length);
  let ranked = 0;
  const rank = (road: number) => (order[ranked++] = road);

  const ends = graph.laneEdges.map(edge => graph.edgeEnds[edge]!);
  let left: Int32Array = roads.slice();
  for (let before = Infinity; left.length < before * (1 - LEAST_TRIM);) {
    before = left.length;
    left = trim(left, ends, graph.firstEdges.length, rank);
  }

  // Within a cut, main roads rank highest: they carry most trips, and so make the rest dispensable.
  const obscurity = left.map(road => {
    const { roadClass, isLocalOnly } = graph.edge(graph.laneEdges[2 * road]!);
    return roadClass + (isLocalOnly ? RoadClass.residential : 0);
  });
  const mainFirst = (a: number, b: number) => obscurity[a]! - obscurity[b]!;
  let unranked = order.length;
  dissect(skeletonOf(graph, left, ends), links => {
    for (const link of links.sort(mainFirst)) order[--unranked] = left[link]!;
  });
  return order;
}
