// Finds a stop's place on the road.
import Flatbush from 'flatbush';
import { Kerb, type ShapeArrays, type VehicleIndex } from '../indexFiles';
import { MAX_WALK_M, type RoadPoint } from '../types';

export interface Spot {
  road: number;
  /** Whole metres from the start of the road's shape. */
  alongM: number;
  /** The corner of the shape that comes just after it, as an index into the coordinates. */
  nextCorner: number;
  /** In millionths of a degree. */
  lat: number;
  lng: number;
  /** Those of the lanes in which the vehicle may stand, lowest first. */
  vertices: number[];
}

const METRES_PER_UNIT = 0.111_195;
const SEARCH_RADII_M = [25, 100, MAX_WALK_M];

/** Any road within reach that is fit to stop on beats any that is not, and being cut off is the greater flaw. */
function handicapM(marks: number, { underWay }: RoadPoint) {
  const cutOff = marks & Kerb.joined ? 0 : 2;
  const noStopping = marks & Kerb.noStopping && !underWay ? 1 : 0;
  return (cutOff + noStopping) * MAX_WALK_M;
}

export class SpotFinder {
  private readonly boxes: Flatbush;

  constructor(
    private readonly shapes: ShapeArrays,
    private readonly roads: VehicleIndex
  ) {
    this.boxes = Flatbush.from(shapes.boxes.buffer, shapes.boxes.byteOffset);
  }

  find(point: RoadPoint): Spot | undefined {
    const [lat, lng] = [point.lat * 1e6, point.lng * 1e6];
    const narrowing = Math.cos((point.lat * Math.PI) / 180);
    let best;
    let bestScore = Infinity;
    for (const radiusM of SEARCH_RADII_M) {
      const tall = radiusM / METRES_PER_UNIT;
      const wide = tall / narrowing;
      for (const road of this.boxes.search(
        lng - wide,
        lat - tall,
        lng + wide,
        lat + tall
      )) {
        if (this.roads.roadVertices[road]! < 0) continue;
        const foot = this.footOn(road, lat, lng, narrowing);
        if (foot.awayM > Math.min(radiusM, bestScore)) continue;
        const { vertices, marks } = this.standOn(road, foot.isOnRight);
        const score = foot.awayM + handicapM(marks, point);
        if (score < bestScore) [best, bestScore] = [{ foot, vertices }, score];
      }
      if (bestScore <= radiusM) break;
    }
    return best && this.spotAt(best.foot, best.vertices, narrowing);
  }

  /** The road's nearest point, as a share of the way from one corner to the next. */
  private footOn(road: number, lat: number, lng: number, narrowing: number) {
    const { shapeStarts, coordinates } = this.shapes;
    let [least, nextCorner, share, isOnRight] = [Infinity, 0, 0, true];
    for (
      let at = shapeStarts[road]! + 2;
      at < shapeStarts[road + 1]!;
      at += 2
    ) {
      const north = coordinates[at]! - coordinates[at - 2]!;
      const east = (coordinates[at + 1]! - coordinates[at - 1]!) * narrowing;
      const doorNorth = lat - coordinates[at - 2]!;
      const doorEast = (lng - coordinates[at - 1]!) * narrowing;
      const ahead =
        (doorNorth * north + doorEast * east) /
        (north * north + east * east || 1);
      const along = Math.max(0, Math.min(1, ahead));
      const squared =
        (doorNorth - along * north) ** 2 + (doorEast - along * east) ** 2;
      if (squared >= least) continue;
      least = squared;
      nextCorner = at;
      share = along;
      isOnRight = doorEast * north >= doorNorth * east;
    }
    const awayM = Math.sqrt(least) * METRES_PER_UNIT;
    return { road, nextCorner, share, isOnRight, awayM };
  }

  /** Where the vehicle may stand on the road, and the marks of those lanes together. */
  private standOn(road: number, isOnRight: boolean) {
    const { roadVertices, lanes, kerbs } = this.roads;
    const anyLane = { vertices: [] as number[], marks: 0 };
    const atKerb = { vertices: [] as number[], marks: 0 };
    for (let vertex = roadVertices[road]!; vertex < lanes.length; vertex++) {
      if (lanes[vertex]! >> 1 !== road) break;
      const isAlong = lanes[vertex] === 2 * road;
      const doorSide = isOnRight === isAlong ? Kerb.onRight : Kerb.onLeft;
      for (const stand of kerbs[vertex]! & doorSide
        ? [anyLane, atKerb]
        : [anyLane]) {
        stand.vertices.push(vertex);
        stand.marks |= kerbs[vertex]!;
      }
    }
    const isCutOff = anyLane.marks & ~atKerb.marks & Kerb.joined;
    return atKerb.vertices.length === 0 || isCutOff ? anyLane : atKerb;
  }

  private spotAt(
    {
      road,
      nextCorner,
      share,
    }: { road: number; nextCorner: number; share: number },
    vertices: number[],
    narrowing: number
  ): Spot {
    const { shapeStarts, coordinates, roadMetres } = this.shapes;
    let [before, whole] = [0, 0];
    for (
      let at = shapeStarts[road]! + 2;
      at < shapeStarts[road + 1]!;
      at += 2
    ) {
      const north = coordinates[at]! - coordinates[at - 2]!;
      const east = (coordinates[at + 1]! - coordinates[at - 1]!) * narrowing;
      const length = Math.sqrt(north * north + east * east);
      if (at === nextCorner) before = whole + share * length;
      whole += length;
    }
    const partWay = (at: number) =>
      coordinates[at - 2]! + share * (coordinates[at]! - coordinates[at - 2]!);
    return {
      road,
      alongM: Math.round((roadMetres[road]! * before) / (whole || 1)),
      nextCorner,
      lat: partWay(nextCorner),
      lng: partWay(nextCorner + 1),
      vertices,
    };
  }
}

/** The indexes of the spots that exist, in the order of the hierarchy's tree, which keeps neighbours together. */
export function inTreeOrder(spots: (Spot | undefined)[]) {
  // Sorting numbers is far quicker than comparing spots, so each index rides below its vertex.
  const keys: number[] = [];
  spots.forEach((spot, index) => {
    if (spot) keys.push(spot.vertices[0]! * spots.length + index);
  });
  return Array.from(
    Float64Array.from(keys).sort(),
    key => (key % spots.length) | 0
  );
}
