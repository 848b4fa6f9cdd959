// Makes the sea. OpenStreetMap holds only coastlines, each with the water on its
// right, and an extract cuts them off at its edge.
import { isClosed, joinLines, ringContains } from '../osm/rings';
import type { Position } from '../osm/types';
import type { Bounds } from './RoadSurvey';

/** How far beyond the roads the sea is drawn. */
const OFFING_DEGREES = 0.15;
/** Bridges and tunnels lie in the sea, but never this share of all roads. */
const FLOODED_SHARE = 0.2;

/** A stretch of coast, and how far clockwise round the frame each end lies. */
interface Shore {
  path: Position[];
  start: number;
  end: number;
}

/** Clockwise from the north-west, so that corner `n` lies `n` sides round. */
const cornersOf = ([west, south, east, north]: Bounds): Position[] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

/** The nearest spot on the frame, and its place round it from 0 to 4. */
function onFrame(position: Position, [west, south, east, north]: Bounds) {
  const x = Math.min(east, Math.max(west, position[0]));
  const y = Math.min(north, Math.max(south, position[1]));
  const across = (x - west) / (east - west);
  const up = (y - south) / (north - south);
  const sides: { gap: number; spot: Position; round: number }[] = [
    { gap: north - y, spot: [x, north], round: across },
    { gap: east - x, spot: [east, y], round: 2 - up },
    { gap: y - south, spot: [x, south], round: 3 - across },
    { gap: x - west, spot: [west, y], round: 3 + up },
  ];
  return sides.reduce((nearest, side) =>
    side.gap < nearest.gap ? side : nearest
  );
}

/** The parts of a coast within the frame, each led out to the frame at both ends. */
function shoresOf(coast: Position[], frame: Bounds): Shore[] {
  const inside = coast.map(
    ([x, y]) => x > frame[0] && y > frame[1] && x < frame[2] && y < frame[3]
  );
  const shores: Shore[] = [];
  for (let first = inside.indexOf(true); first >= 0;) {
    const exit = inside.indexOf(false, first);
    const past = exit < 0 ? coast.length : exit;
    const from = onFrame(coast[first - 1] ?? coast[first]!, frame);
    const to = onFrame(coast[past] ?? coast[past - 1]!, frame);
    const path = [from.spot, ...coast.slice(first, past), to.spot];
    shores.push({ path, start: from.round, end: to.round });
    first = inside.indexOf(true, past);
  }
  return shores;
}

/** From where one shore ends, the water's edge follows the frame clockwise to the next. */
function closeAlongFrame(shores: Shore[], frame: Bounds): Position[][] {
  const corners = cornersOf(frame);
  const unused = new Set(shores);
  const rings: Position[][] = [];
  for (const first of unused) {
    const parts: Position[][] = [];
    for (let shore = first; unused.delete(shore);) {
      const { path, end } = shore;
      const ahead = (other: Shore) => (other.start - end + 4) % 4;
      shore = [...unused].reduce(
        (a, b) => (ahead(b) < ahead(a) ? b : a),
        first
      );
      parts.push(path);
      for (let corner = Math.ceil(end); corner < end + ahead(shore); corner++) {
        parts.push([corners[corner % 4]!]);
      }
    }
    rings.push([...parts.flat(), first.path[0]!]);
  }
  return rings;
}

function seaWithin(mainland: Position[][], frame: Bounds): Position[][] {
  if (mainland.length === 0)
    return [[...cornersOf(frame), cornersOf(frame)[0]!]];
  return closeAlongFrame(
    mainland.flatMap(coast => shoresOf(coast, frame)),
    frame
  );
}

/**
 * Rings of sea, and of the islands to be drawn over it. A broken coastline can
 * turn the sea inside out, so a sea that covers the `roads` is not drawn.
 */
export function seaAndIslands(
  coastlines: Position[][],
  bounds: Bounds,
  roads: Position[]
) {
  if (coastlines.length === 0) return { sea: [], islands: [] };
  const coasts = joinLines(coastlines);
  const islands = coasts.filter(isClosed);
  const mainland = coasts.filter(coast => !isClosed(coast));

  const covers = (rings: Position[][], road: Position) =>
    rings.some(ring => ringContains(ring, road));
  const ashore = roads.filter(road => !covers(islands, road));
  const [west, south, east, north] = bounds;
  const sea = [OFFING_DEGREES, 0]
    .map(pad =>
      seaWithin(mainland, [west - pad, south - pad, east + pad, north + pad])
    )
    .find(
      rings =>
        ashore.filter(road => covers(rings, road)).length <=
        roads.length * FLOODED_SHARE
    );
  return { sea: sea ?? [], islands };
}
