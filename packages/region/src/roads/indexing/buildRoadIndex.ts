// Builds the travel-time index from Valhalla's graph. It keeps a thread busy for a long while.
import { mkdir } from 'node:fs/promises';
import Flatbush from 'flatbush';
import { readGraph, type RoadGraph } from '../graph/readGraph';
import { ACCESS_BITS } from '../graph/records';
import {
  packVehicle,
  writeIndexPart,
  type ShapeArrays,
  type VehicleArrays,
} from '../indexFiles';
import type { RoadVehicle } from '../vehicles';
import { buildHierarchy } from './hierarchy/buildHierarchy';
import { markKerbs } from './kerbs';
import { rankRoads } from './order/rankRoads';
import { buildTurnGraph } from './turnGraph';

/** Vehicles that use much the same roads share one ranking of them. */
const FLEETS: RoadVehicle[][] = [['car', 'truck'], ['bicycle']];

function indexShapes({
  shapeStarts,
  coordinates,
  roadMetres,
}: RoadGraph): ShapeArrays {
  const boxes = new Flatbush(roadMetres.length, undefined, Int32Array);
  for (let road = 0; road < roadMetres.length; road++) {
    let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = shapeStarts[road]!; at < shapeStarts[road + 1]!; at += 2) {
      south = Math.min(south, coordinates[at]!);
      north = Math.max(north, coordinates[at]!);
      west = Math.min(west, coordinates[at + 1]!);
      east = Math.max(east, coordinates[at + 1]!);
    }
    boxes.add(west, south, east, north);
  }
  boxes.finish();
  return {
    shapeStarts,
    coordinates,
    roadMetres,
    boxes: new Uint8Array(boxes.data),
  };
}

function roadsFor(graph: RoadGraph, vehicles: RoadVehicle[]) {
  const bits = vehicles.reduce((all, vehicle) => all | ACCESS_BITS[vehicle], 0);
  return graph.roadMetres
    .map((_, road) => road)
    .filter(road => {
      const { access, oppositeAccess } = graph.edge(graph.laneEdges[2 * road]!);
      return (access | oppositeAccess) & bits;
    });
}

function indexVehicle(
  graph: RoadGraph,
  vehicle: RoadVehicle,
  order: Int32Array
): VehicleArrays {
  const turnGraph = buildTurnGraph(graph, vehicle, order);
  const { lanes, costs, times } = turnGraph;
  const roadVertices = new Int32Array(graph.roadMetres.length).fill(-1);
  for (let vertex = lanes.length - 1; vertex >= 0; vertex--)
    roadVertices[lanes[vertex]! >> 1] = vertex;
  return {
    lanes,
    laneCosts: costs,
    laneTimes: times,
    kerbs: markKerbs(graph, turnGraph, vehicle),
    roadVertices,
    ...buildHierarchy(turnGraph),
  };
}

export async function buildRoadIndex(
  graphFolder: string,
  folder: string,
  onProgress?: (share: number) => void
): Promise<void> {
  const graph = await readGraph(graphFolder);
  await mkdir(folder, { recursive: true });
  await writeIndexPart(folder, 'shapes', indexShapes(graph));
  let done = 0;
  for (const vehicles of FLEETS) {
    const order = rankRoads(graph, roadsFor(graph, vehicles));
    for (const vehicle of vehicles) {
      await writeIndexPart(
        folder,
        vehicle,
        packVehicle(indexVehicle(graph, vehicle, order))
      );
      onProgress?.(++done / FLEETS.flat().length);
    }
  }
}
