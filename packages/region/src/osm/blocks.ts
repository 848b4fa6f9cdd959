// Walks the blocks of an .osm.pbf file. The parser's own stream throws outside
// any promise on a bad file, so the framing is read here and only blocks go to it.
import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { ExtractError } from './ExtractError';
import type { Tags } from './types';

export interface RelationMember {
  type: OsmElement['type'];
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: RelationMember[] }
);

interface Frame {
  type: string;
  start: number;
  length: number;
}

// Both limits are the format's own.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const FAULTS = {
  unreadable: 'cannot be read. Check the path and its permissions.',
  foreign: 'is not an OpenStreetMap extract in the .osm.pbf format.',
  truncated: 'is cut short, as by an interrupted download. Download it again.',
  damaged: 'is damaged. Download it again.',
};

function fault(file: string, kind: keyof typeof FAULTS, cause?: unknown) {
  return new ExtractError(`${basename(file)} ${FAULTS[kind]}`, { cause });
}

async function readAt(handle: FileHandle, start: number, length: number) {
  const { buffer } = await handle.read(Buffer.alloc(length), 0, length, start);
  return buffer;
}

function decodeFrame(header: Buffer, start: number): Frame | undefined {
  try {
    return new PbfReader(header).readFields<Frame>(
      (field, frame, pbf) => {
        if (field === 1) frame.type = pbf.readString();
        if (field === 3) frame.length = pbf.readVarint();
      },
      { type: '', start, length: 0 }
    );
  } catch {
    return undefined;
  }
}

/** Skims the whole file first, so that a bad one is refused before any work. */
async function listFrames(handle: FileHandle, file: string): Promise<Frame[]> {
  const stats = await handle.stat();
  if (!stats.isFile() || stats.size < 4) throw fault(file, 'foreign');

  const frames: Frame[] = [];
  for (let offset = 0; offset < stats.size;) {
    const malformed = offset === 0 ? 'foreign' : 'damaged';
    const headerBytes = (await readAt(handle, offset, 4)).readUInt32BE();
    if (headerBytes > MAX_HEADER_BYTES) throw fault(file, malformed);
    const start = offset + 4 + headerBytes;
    if (start > stats.size) throw fault(file, 'truncated');

    const header = await readAt(handle, offset + 4, headerBytes);
    const frame = decodeFrame(header, start);
    if (!frame?.type.startsWith('OSM')) throw fault(file, malformed);
    offset = start + frame.length;
    if (offset > stats.size) throw fault(file, 'truncated');
    if (frame.type === 'OSMData') frames.push(frame);
  }
  return frames;
}

async function decodeBlock(blob: Buffer): Promise<OsmElement[]> {
  const { raw, zipped } = new PbfReader(blob).readFields<{
    raw?: Uint8Array;
    zipped?: Uint8Array;
  }>((field, found, pbf) => {
    if (field === 1) found.raw = pbf.readBytes();
    if (field === 3) found.zipped = pbf.readBytes();
  }, {});
  const block = raw
    ? Buffer.from(raw)
    : await promisify(inflate)(zipped ?? blob, {
        maxOutputLength: MAX_BLOCK_BYTES,
      });
  return parse(block, { withTags: true }) as OsmElement[];
}

/** Each block's elements, with the share of the file read so far. */
export async function* readBlocks(
  file: string
): AsyncGenerator<{ elements: OsmElement[]; share: number }> {
  const handle = await open(file).catch((cause: unknown) => {
    throw fault(file, 'unreadable', cause);
  });
  try {
    const frames = await listFrames(handle, file);
    for (const [index, { start, length }] of frames.entries()) {
      const blob = await readAt(handle, start, length);
      const elements = await decodeBlock(blob).catch((cause: unknown) => {
        throw fault(file, 'damaged', cause);
      });
      yield { elements, share: (index + 1) / frames.length };
    }
  } finally {
    await handle.close();
  }
}
