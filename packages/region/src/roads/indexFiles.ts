// The travel-time index as it lies on disk: one file of road shapes, and one file for each vehicle.
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { packFigures, packInts } from './packing';
import { DAMAGED_INDEX } from './types';
import type { RoadVehicle } from './vehicles';

/** The bundler writes an enum's value in place, which makes dividing by it quick. */
export const enum Ticks {
  perSecond = 100,
}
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

/** A vehicle's part as it is stored and searched. What is seldom read is packed tightest. */
export const packVehicle = ({
  arcTimes,
  arcMetres,
  arcMiddles,
  laneCosts,
  laneTimes,
  ...plain
}: VehicleArrays) => ({
  ...plain,
  arcFigures: packFigures(arcTimes, arcMetres),
  packedMiddles: packInts(arcMiddles),
  packedLaneCosts: packInts(laneCosts),
  packedLaneTimes: packInts(laneTimes),
});
export type VehicleIndex = ReturnType<typeof packVehicle>;

type Parts = { shapes: ShapeArrays } & Record<RoadVehicle, VehicleIndex>;

const FORMAT = 2;
/** Format 1 holds `VehicleArrays`, which are packed each time that they are read. */
const READABLE_FORMATS = [1, FORMAT];
const ARRAY_TYPES = { Int32Array, Uint16Array, Uint8Array };
/** A file begins with its contents in JSON, padded to this length, and ends with a checksum. */
const CONTENTS_BYTES = 1024;
const CHECKSUM_BYTES = 4;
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

/** The checksum comes last, so the contents are believed only if they account for the whole file. */
function readContents(text: string, fileBytes: number) {
  try {
    const contents = JSON.parse(text) as Contents;
    const listedBytes = contents.arrays
      .map(([, type, length]) => length * ARRAY_TYPES[type].BYTES_PER_ELEMENT)
      .reduce((sum, bytes) => sum + bytes + paddingAfter(bytes), 0);
    const isSound =
      READABLE_FORMATS.includes(contents.format) &&
      CONTENTS_BYTES + listedBytes + CHECKSUM_BYTES === fileBytes;
    return isSound ? contents : undefined;
  } catch {
    return undefined;
  }
}

async function readArrays(handle: FileHandle) {
  let checksum = 0;
  async function take(length: number) {
    const piece = Buffer.alloc(length);
    if (length === 0) return piece;
    await handle.read(piece, 0, length);
    checksum = crc32(piece, checksum);
    return piece;
  }

  const { size } = await handle.stat();
  const contents = readContents((await take(CONTENTS_BYTES)).toString(), size);
  if (!contents) return undefined;
  const arrays: Record<string, NodeJS.TypedArray> = {};
  for (const [name, type, length] of contents.arrays) {
    const bytes = length * ARRAY_TYPES[type].BYTES_PER_ELEMENT;
    const { buffer } = await take(bytes + paddingAfter(bytes));
    arrays[name] = new ARRAY_TYPES[type](buffer, 0, length);
  }
  const found = checksum;
  const isWhole = found === (await take(CHECKSUM_BYTES)).readUInt32LE();
  return isWhole ? { format: contents.format, arrays } : undefined;
}

export async function readIndexPart<Part extends keyof Parts>(
  folder: string,
  part: Part
) {
  const file = fileOf(folder, part);
  const handle = await open(file).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? damaged(file) : error;
  });
  const stored = await readArrays(handle).finally(() => handle.close());
  if (!stored) throw damaged(file);
  const { format, arrays } = stored;
  const isReady = format === FORMAT || part === 'shapes';
  return (
    isReady ? arrays : packVehicle(arrays as VehicleArrays)
  ) as Parts[Part];
}
