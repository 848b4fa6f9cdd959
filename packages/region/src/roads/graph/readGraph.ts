// Reads Valhalla's tiles into one graph, with junctions and edges numbered across them all.
import { readFile } from 'node:fs/promises';
import { PbfReader } from 'pbf';
import { IntStack } from '../IntStack';
import { Edge, EDGE_WORDS, Junction, JUNCTION_WORDS } from './records';
import { readBans, readLimits, type Limit, type TurnBan } from './signs';
import { HEADER_BYTES, listTiles, type Tile } from './tiles';

export interface RoadGraph {
  junction(id: number): Junction;
  edge(id: number): Edge;
  /** The edges that leave a junction follow one another from here. */
  firstEdges: Int32Array;
  /** The junction that each edge reaches. */
  edgeEnds: Int32Array;
  /** Road `r` has two lanes: `2r` runs along its shape, and `2r + 1` against it. This is each lane's edge. */
  laneEdges: Int32Array;
  roadMetres: Int32Array;
  /** Road `r` has the coordinates from `shapeStarts[r]` up to `shapeStarts[r + 1]`. */
  shapeStarts: Int32Array;
  /** Latitudes and longitudes in turn, in millionths of a degree. */
  coordinates: Int32Array;
  limits: Limit[];
  bans: TurnBan[];
}

/** Valhalla numbers junctions and edges within their tile. */
function numberAcross(tiles: Tile[], count: 'junctionCount' | 'edgeCount') {
  const firsts = new Map<number, number>();
  let total = 0;
  for (const tile of tiles) {
    firsts.set(tile.id, total);
    total += tile[count];
  }
  return {
    total,
    firstIn: (tile: Tile) => firsts.get(tile.id)!,
    /** A reference holds a level, a tile and a number, in 3, 22 and 21 bits. */
    readReference(bytes: Buffer, at: number) {
      const low = bytes.readUInt32LE(at);
      const high = bytes.readUInt16LE(at + 4) & 0x3fff;
      return firsts.get((low >>> 3) & 0x3fffff)! + (low >>> 25) + (high << 7);
    },
  };
}

/** A shape follows its road's way and names, and each coordinate is a step from the one before. */
function readShape(bytes: Buffer, reader: PbfReader, at: number) {
  const sizes = bytes.readUInt32LE(at + 8);
  reader.pos = at + 12 + (sizes & 0xf) * 4;
  const end = reader.pos + ((sizes >>> 4) & 0xffff);
  const shape = [reader.readSVarint(), reader.readSVarint()];
  while (reader.pos < end)
    shape.push(shape[shape.length - 2]! + reader.readSVarint());
  return shape;
}

export async function readGraph(folder: string): Promise<RoadGraph> {
  const tiles = await listTiles(folder);
  const junctions = numberAcross(tiles, 'junctionCount');
  const edges = numberAcross(tiles, 'edgeCount');
  const junctionWords = new Int32Array(junctions.total * JUNCTION_WORDS);
  const edgeWords = new Int32Array(edges.total * EDGE_WORDS);
  const firstEdges = new Int32Array(junctions.total);
  const edgeEnds = new Int32Array(edges.total);
  const roadEdges = new IntStack();
  const shapeStarts = new IntStack();
  const coordinates = new IntStack();

  function readTile(tile: Tile, bytes: Buffer) {
    const firstJunction = junctions.firstIn(tile);
    const firstEdge = edges.firstIn(tile);
    const edgesAt = HEADER_BYTES + tile.junctionCount * JUNCTION_WORDS * 4;
    const limitsAt = edgesAt + tile.edgeCount * EDGE_WORDS * 4;
    new Uint8Array(junctionWords.buffer).set(
      bytes.subarray(HEADER_BYTES, edgesAt),
      firstJunction * JUNCTION_WORDS * 4
    );
    new Uint8Array(edgeWords.buffer).set(
      bytes.subarray(edgesAt, limitsAt),
      firstEdge * EDGE_WORDS * 4
    );

    const reader = new PbfReader(bytes);
    for (let index = 0; index < tile.junctionCount; index++) {
      const start = firstJunction + index;
      const junction = new Junction(junctionWords, start);
      const first = (firstEdges[start] = firstEdge + junction.firstEdge);
      for (let id = first; id < first + junction.edgeCount; id++) {
        const at = edgesAt + (id - firstEdge) * EDGE_WORDS * 4;
        const end = (edgeEnds[id] = junctions.readReference(bytes, at));
        const { followsShape, shapeOffset } = new Edge(edgeWords, id);
        // Each road is met from both ends, and taken from the first.
        if (end === start ? !followsShape : end < start) continue;
        roadEdges.push(id);
        shapeStarts.push(coordinates.length);
        const shape = readShape(bytes, reader, tile.shapesFrom + shapeOffset);
        for (let step = 0; step < shape.length; step += 2) {
          const corner = followsShape ? step : shape.length - 2 - step;
          coordinates.push(shape[corner]!);
          coordinates.push(shape[corner + 1]!);
        }
      }
    }
    return {
      limits: readLimits(bytes.subarray(limitsAt), tile.limitCount, firstEdge),
      bans: readBans(
        bytes.subarray(tile.bansFrom, tile.bansTo),
        edges.readReference
      ),
    };
  }

  const signs = [];
  for (const tile of tiles)
    signs.push(readTile(tile, await readFile(tile.file)));
  shapeStarts.push(coordinates.length);

  const laneEdges = new Int32Array(roadEdges.length * 2);
  const roadMetres = new Int32Array(roadEdges.length);
  roadEdges.toArray().forEach((id, road) => {
    const { metres, oppositeIndex } = new Edge(edgeWords, id);
    roadMetres[road] = Math.max(1, metres);
    laneEdges[2 * road] = id;
    laneEdges[2 * road + 1] = firstEdges[edgeEnds[id]!]! + oppositeIndex;
  });
  return {
    junction: id => new Junction(junctionWords, id),
    edge: id => new Edge(edgeWords, id),
    firstEdges,
    edgeEnds,
    laneEdges,
    roadMetres,
    shapeStarts: shapeStarts.toArray(),
    coordinates: coordinates.toArray(),
    limits: signs.flatMap(({ limits }) => limits),
    bans: signs.flatMap(({ bans }) => bans),
  };
}
