// An index file as format 1 laid it out.
import { crc32 } from 'node:zlib';

export function inFormat1(held: Record<string, NodeJS.TypedArray>) {
  const arrays = Object.entries(held).map(([name, array]) => [
    name,
    array.constructor.name,
    array.length,
  ]);
  const body = Buffer.concat([
    Buffer.from(JSON.stringify({ format: 1, arrays }).padEnd(1024)),
    ...Object.values(held).flatMap(({ buffer, byteLength }) => [
      Buffer.from(buffer, 0, byteLength),
      Buffer.alloc(-byteLength & 7),
    ]),
  ]);
  return Buffer.concat([body, Buffer.from(Uint32Array.of(crc32(body)).buffer)]);
}
