// The travel-time index as it lies on disk: one file of road shapes, and one file for each vehicle.
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { ArcFigures } from './ArcFigures';
import { PackedInts } from './PackedInts';
import { DAMAGED_INDEX } from './types';
import type { RoadVehicle } from './vehicles';

export const TICKS_PER_SECOND = 100;
/** The cost of a way that does not exist. Two of them still add up within 31 bits. */
export const NO_WAY = 2 ** 30 - 1;

/** What a vertex says about stopping on its lane. */
export const Kerb = {
  /** It can be reached from the area at large, and left again. */
  joined: 1,
  /** No door opens onto it, as in a tunnel or on a motorway. */
  noStopping: 2,
  /** The vehicle can neither turn round here nor park facing the traffic, so it pulls up with the door on this side. */
  onLeft: 4,
  onRight: 8,
};

export type ShapeArrays = Record<
  'shapeStarts' | 'coordinates' | 'roadMetres',
  Int32Array
> & {
  /** A Flatbush of the roads' boxes. */
  boxes: Uint8Array;
};

/**
 * A contraction hierarchy over a `TurnGraph`. The cheapest way between two vertices climbs the tree
 * of `parents` to an ancestor of both, and comes down again. An arc belongs to its lower end,
 * and names the other by its depth in the tree.
 */
export type Hierarchy = {
  parents: Int32Array;
  depths: Uint16Array;
  /** The arcs that leave `v` run from `firstArcs[2v]`, and those that reach it from `firstArcs[2v + 1]`. */
  firstArcs: Int32Array;
  arcDepths: Uint16Array;
  arcCosts: Int32Array;
  arcTimes: Int32Array;
  arcMetres: Int32Array;
  /** The highest vertex that the arc passes over, or a negative number for a plain turn. */
  arcMiddles: Int32Array;
};

export type VehicleArrays = Hierarchy &
  Record<'lanes' | 'laneCosts' | 'laneTimes', Int32Array> & {
    kerbs: Uint8Array;
    /** Each road's lowest vertex, or -1 if it is closed to the vehicle. */
    roadVertices: Int32Array;
  };

type Parts = { shapes: ShapeArrays } & Record<RoadVehicle, VehicleArrays>;

/** These are seldom read, so they are held packed. */
const PACKED = ['arcMiddles', 'laneCosts', 'laneTimes'] as const;
type Packed = (typeof PACKED)[number];

/** A vehicle's part as it is held in memory. */
export type VehicleIndex = Omit<
  VehicleArrays,
  Packed | 'arcTimes' | 'arcMetres'
> &
  Record<Packed, PackedInts> & { arcFigures: ArcFigures };
type HeldParts = { shapes: ShapeArrays } & Record<RoadVehicle, VehicleIndex>;

const FORMAT = 1;
const ARRAY_TYPES = { Int32Array, Uint16Array, Uint8Array };
/** A file begins with its contents in JSON, padded to this length, and ends with a checksum. */
const CONTENTS_BYTES = 1024;
const CHECKSUM_BYTES = 4;
const NUMBERS_AT_ONCE = 2 ** 18;
type Contents = {
  format: number;
  arrays: [name: string, type: keyof typeof ARRAY_TYPES, length: number][];
};

const fileOf = (folder: string, part: keyof Parts) =>
  join(folder, `${part}.index`);
const paddingAfter = (bytes: number) => -bytes & 7;

export async function writeIndexPart<Part extends keyof Parts>(
  folder: string,
  part: Part,
  arrays: Parts[Part]
) {
  const contents = {
    format: FORMAT,
    arrays: Object.entries(arrays).map(([name, array]) => [
      name,
      array.constructor.name,
      array.length,
    ]),
  };
  const pieces = [
    Buffer.from(JSON.stringify(contents).padEnd(CONTENTS_BYTES)),
    ...Object.values(arrays).flatMap(({ buffer, byteOffset, byteLength }) => [
      Buffer.from(buffer, byteOffset, byteLength),
      Buffer.alloc(paddingAfter(byteLength)),
    ]),
  ].filter(piece => piece.length > 0);
  const checksum = Buffer.alloc(CHECKSUM_BYTES);
  checksum.writeUInt32LE(pieces.reduce((sum, piece) => crc32(piece, sum), 0));
  await writeFile(fileOf(folder, part), [...pieces, checksum], { flush: true });
}

const damaged = (file: string) =>
  new Error(`${file} is missing, damaged or of another version`, {
    cause: DAMAGED_INDEX,
  });

/** Reads a file from its start, and never holds more of it than is asked for. */
class Reader {
  private readonly scratch = new Int32Array(NUMBERS_AT_ONCE);
  private at = 0;

  constructor(private readonly handle: FileHandle) {}

  async isWhole() {
    const end = (await this.handle.stat()).size - CHECKSUM_BYTES;
    if (end < CONTENTS_BYTES) return false;
    const bytes = Buffer.from(this.scratch.buffer);
    let checksum = 0;
    while (this.at < end)
      checksum = crc32(
        await this.fill(bytes.subarray(0, end - this.at)),
        checksum
      );
    await this.handle.read(bytes, 0, CHECKSUM_BYTES, end);
    this.at = 0;
    return checksum === bytes.readUInt32LE();
  }

  async fill<Piece extends NodeJS.TypedArray>(piece: Piece) {
    const { byteLength } = piece;
    const { bytesRead } = await this.handle.read(piece, 0, byteLength, this.at);
    if (bytesRead < byteLength)
      throw new Error('An index was only partly read');
    this.at += byteLength + paddingAfter(byteLength);
    return piece;
  }

  async pour(length: number, into: PackedInts | ArcFigures) {
    for (let left = length; left > 0; left -= NUMBERS_AT_ONCE)
      into.add(await this.fill(this.scratch.subarray(0, left)));
    return into;
  }
}

async function readArrays(reader: Reader) {
  if (!(await reader.isWhole())) return undefined;
  const contents = await reader.fill(Buffer.alloc(CONTENTS_BYTES));
  const { format, arrays } = JSON.parse(contents.toString()) as Contents;
  if (format !== FORMAT) return undefined;

  const held: Record<string, unknown> = {};
  for (const [name, type, length] of arrays) {
    if (name === 'arcMetres')
      held.arcFigures = await reader.pour(
        length,
        new ArcFigures(held.arcTimes as Int32Array)
      );
    else if (PACKED.includes(name as Packed))
      held[name] = await reader.pour(length, new PackedInts(length));
    else held[name] = await reader.fill(new ARRAY_TYPES[type](length));
  }
  // The figures have taken over this array.
  delete held.arcTimes;
  return held;
}

export async function readIndexPart<Part extends keyof Parts>(
  folder: string,
  part: Part
): Promise<HeldParts[Part]> {
  const file = fileOf(folder, part);
  const handle = await open(file).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? damaged(file) : error;
  });
  const held = await readArrays(new Reader(handle)).finally(() =>
    handle.close()
  );
  if (!held) throw damaged(file);
  return held as HeldParts[Part];
}
