// The travel-time index as it lies on disk: one file of road shapes, and one file for each vehicle.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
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

const FORMAT = 1;
const ARRAY_TYPES = { Int32Array, Uint16Array, Uint8Array };
/** A file begins with its contents in JSON, padded to this length, and ends with a checksum. */
const CONTENTS_BYTES = 1024;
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
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(pieces.reduce((sum, piece) => crc32(piece, sum), 0));
  await writeFile(fileOf(folder, part), [...pieces, checksum], { flush: true });
}

const damaged = (file: string) =>
  new Error(`${file} is missing, damaged or of another version`, {
    cause: DAMAGED_INDEX,
  });

export async function readIndexPart<Part extends keyof Parts>(
  folder: string,
  part: Part
): Promise<Parts[Part]> {
  const file = fileOf(folder, part);
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? damaged(file) : error;
  });
  const isWhole =
    bytes.length > CONTENTS_BYTES &&
    crc32(bytes.subarray(0, -4)) === bytes.readUInt32LE(bytes.length - 4);
  if (!isWhole) throw damaged(file);
  const { format, arrays } = JSON.parse(
    bytes.toString('utf8', 0, CONTENTS_BYTES)
  ) as Contents;
  if (format !== FORMAT) throw damaged(file);

  let at = bytes.byteOffset + CONTENTS_BYTES;
  const views = arrays.map(([name, type, length]) => {
    const view = new ARRAY_TYPES[type](bytes.buffer, at, length);
    at += view.byteLength + paddingAfter(view.byteLength);
    return [name, view];
  });
  return Object.fromEntries(views) as Parts[Part];
}
