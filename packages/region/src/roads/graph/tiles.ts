// Finds Valhalla's graph tiles and reads their headers, as `baldr/graphtileheader.h` lays them out.
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The one release whose layout we have checked. `package.json` pins the builder to it. */
const KNOWN_VERSION = '3.9.2';
export const HEADER_BYTES = 272;
/** A graph that has no levels keeps every road on this one. */
const STREET_LEVEL = 2;

/** Gives the way to read the bit fields of one 64-bit word. */
export function fieldsAt(bytes: Buffer, at: number) {
  const word = bytes.readBigUInt64LE(at);
  return (from: number, width: number) =>
    Number(BigInt.asUintN(width, word >> BigInt(from)));
}

function decodeHeader(header: Buffer) {
  const [identity, counts] = [fieldsAt(header, 0), fieldsAt(header, 40)];
  return {
    level: identity(0, 3),
    id: identity(3, 22),
    hasWideEdges: identity(63, 1) === 1,
    west: header.readFloatLE(8),
    south: header.readFloatLE(12),
    version: /^[\d.]*/.exec(header.toString('latin1', 16, 32))![0],
    junctionCount: counts(0, 21),
    edgeCount: counts(21, 21),
    limitCount: fieldsAt(header, 72)(0, 24),
    bansFrom: header.readUInt32LE(96),
    bansTo: header.readUInt32LE(100),
    shapesFrom: header.readUInt32LE(104),
    bytes: header.readUInt32LE(224),
  };
}

export type Tile = ReturnType<typeof decodeHeader> & { file: string };

async function readHeader(file: string): Promise<Tile> {
  const handle = await open(file);
  const [{ buffer }, { size }] = await Promise.all([
    handle.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, 0),
    handle.stat(),
  ]).finally(() => handle.close());
  const header = decodeHeader(buffer);
  const isKnown =
    header.version === KNOWN_VERSION &&
    header.level === STREET_LEVEL &&
    header.bytes === size &&
    !header.hasWideEdges;
  if (!isKnown) {
    throw new Error(
      `${file} has an unknown layout. Only whole tiles that Valhalla ${KNOWN_VERSION} built without levels can be read.`
    );
  }
  return { ...header, file };
}

export async function listTiles(folder: string): Promise<Tile[]> {
  const tiles = [];
  for (const name of (await readdir(folder, { recursive: true })).sort()) {
    if (name.endsWith('.gph')) tiles.push(await readHeader(join(folder, name)));
  }
  return tiles;
}

/** A road runs from one junction to the next, and has an edge for each direction. */
export const countRoads = (tiles: Tile[]) =>
  tiles.reduce((sum, tile) => sum + tile.edgeCount, 0) / 2;
