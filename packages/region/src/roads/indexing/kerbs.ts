// Marks where a vehicle can pull up for a door.
import type { RoadGraph } from '../graph/readGraph';
import { ACCESS_BITS, RoadClass, type Edge } from '../graph/records';
import { Kerb } from '../indexFiles';
import type { RoadVehicle } from '../vehicles';
import type { TurnGraph } from './turnGraph';

/** A smaller piece of network is a gated yard or a gap in the map. A larger one is an island. */
const LEAST_JOINED_LANES = 1000;
const EXPRESSWAY_KMH = 70;

/** For each vertex, the size of the set in which every one can be reached from every other (Tarjan's method). */
function pieceSizes({ lanes, firstTurns, turns: { heads } }: TurnGraph) {
  const perVertex = () => new Int32Array(lanes.length);
  const [sizes, seenAt, earliest] = [perVertex(), perVertex(), perVertex()];
  const [path, unsettled] = [perVertex(), perVertex()];
  const nextTurns = firstTurns.slice();
  let [clock, unsettledCount] = [0, 0];
  for (let root = 0; root < lanes.length; root++) {
    let length = 0;
    if (!seenAt[root]) path[length++] = root;
    while (length > 0) {
      const vertex = path[length - 1]!;
      if (!seenAt[vertex]) {
        seenAt[vertex] = earliest[vertex] = ++clock;
        unsettled[unsettledCount++] = vertex;
      }
      if (nextTurns[vertex]! < firstTurns[vertex + 1]!) {
        const head = heads[nextTurns[vertex]!]!;
        if (!seenAt[head]) {
          path[length++] = head;
          continue;
        }
        if (!sizes[head])
          earliest[vertex] = Math.min(earliest[vertex]!, earliest[head]!);
        nextTurns[vertex]!++;
        continue;
      }
      length--;
      if (earliest[vertex] !== seenAt[vertex]) continue;
      const first = unsettled.lastIndexOf(vertex, unsettledCount - 1);
      for (let at = first; at < unsettledCount; at++)
        sizes[unsettled[at]!] = unsettledCount - first;
      unsettledCount = first;
    }
  }
  return sizes;
}

const isExpressway = (edge: Edge) =>
  edge.roadClass === RoadClass.motorway ||
  (edge.roadClass === RoadClass.trunk &&
    edge.speedKmh >= EXPRESSWAY_KMH &&
    !(edge.oppositeAccess & ACCESS_BITS.car));

const hasNoDoors = (edge: Edge) =>
  edge.isTunnel ||
  edge.isBridge ||
  edge.isFerry ||
  edge.isSlipRoad ||
  isExpressway(edge);

export function markKerbs(
  graph: RoadGraph,
  turnGraph: TurnGraph,
  vehicle: RoadVehicle
): Uint8Array {
  const sizes = pieceSizes(turnGraph);
  const largest = sizes.reduce((most, size) => Math.max(most, size), 0);
  const enough = Math.min(largest, LEAST_JOINED_LANES);
  return new Uint8Array(sizes.length).map((_, vertex) => {
    const id = graph.laneEdges[turnGraph.lanes[vertex]!]!;
    const edge = graph.edge(id);
    let marks = sizes[vertex]! >= enough ? Kerb.joined : 0;
    if (hasNoDoors(edge)) marks |= Kerb.noStopping;
    if (vehicle === 'truck' && edge.roadClass <= RoadClass.secondary) {
      const { drivesOnRight } = graph.junction(graph.edgeEnds[id]!);
      marks |= drivesOnRight ? Kerb.onRight : Kerb.onLeft;
    }
    return marks;
  });
}
