// Hangs ranked roads in a tree. Taken by rising rank, each road adopts the pieces of network that it joins.
import type { RoadGraph } from '../../graph/readGraph';

function adopt(
  { firstEdges, edgeEnds, laneEdges }: RoadGraph,
  order: Int32Array
) {
  const parents = new Int32Array(order.length).fill(-1);
  const tops = parents.map((_, rank) => rank);
  const lastAt = new Int32Array(firstEdges.length).fill(-1);
  order.forEach((road, rank) => {
    for (let lane = 2 * road; lane <= 2 * road + 1; lane++) {
      const junction = edgeEnds[laneEdges[lane]!]!;
      let top = lastAt[junction]!;
      lastAt[junction] = rank;
      if (top < 0) continue;
      while (tops[top] !== top) top = tops[top] = tops[tops[top]!]!;
      if (top !== rank) parents[top] = tops[top] = rank;
    }
  });
  return parents;
}

/** Lists the roads with each straight after its descendants, and gives the place of each one's parent, or -1. */
export function nestRoads(graph: RoadGraph, order: Int32Array) {
  const parentRanks = adopt(graph, order);
  const sizes = new Int32Array(order.length).fill(1);
  parentRanks.forEach((parent, rank) => {
    if (parent >= 0) sizes[parent]! += sizes[rank]!;
  });

  const roads = new Int32Array(order.length);
  const parents = new Int32Array(order.length);
  const places = new Int32Array(order.length);
  /** Each road's children fill the places before its own, from the back. */
  const filledFrom = new Int32Array(order.length);
  let rootsFrom = order.length;
  for (let rank = order.length - 1; rank >= 0; rank--) {
    const parent = parentRanks[rank]!;
    const place = (parent < 0 ? rootsFrom : filledFrom[parent]!) - 1;
    if (parent < 0) rootsFrom -= sizes[rank]!;
    else filledFrom[parent]! -= sizes[rank]!;
    places[rank] = filledFrom[rank] = place;
    roads[place] = order[rank]!;
    parents[place] = parent < 0 ? -1 : places[parent]!;
  }
  return { roads, parents };
}
