// Answers with JSON, compressed if it is large.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { MEGABYTE } from '@vanward/shared';
import type { Request, Response } from 'express';
import { memoize } from '../memoize';
import { inSlices } from '../slices';

export const COMPRESS_FROM_BYTES = 4096;

const ITEMS_AT_ONCE = 500;

const compress = promisify(gzip);

const isLongList = (value: unknown): value is unknown[] =>
  Array.isArray(value) && value.length > ITEMS_AT_ONCE;

/** An answer's long lists are written a slice at a time, so that it holds up no other request. */
async function toJson(answer: object) {
  if (!Object.values(answer).some(isLongList))
    return Buffer.from(JSON.stringify(answer));
  const pieces: Buffer[] = [];
  const write = (text: string) => pieces.push(Buffer.from(text));
  for (const [name, value] of Object.entries(answer)) {
    if (value === undefined) continue;
    write(`${pieces.length > 0 ? ',' : '{'}${JSON.stringify(name)}:`);
    if (!isLongList(value)) write(JSON.stringify(value));
    else {
      for (const [index, slice] of inSlices(value, ITEMS_AT_ONCE).entries()) {
        write((index > 0 ? ',' : '[') + JSON.stringify(slice).slice(1, -1));
        await letOthersRun();
      }
      write(']');
    }
  }
  write('}');
  return Buffer.concat(pieces);
}

async function encode(answer: object) {
  const plain = await toJson(answer);
  // A large answer must not hold a helper thread for long.
  const level = plain.length > MEGABYTE ? constants.Z_BEST_SPEED : undefined;
  let compressed: Promise<Buffer> | undefined;
  return {
    plain,
    compressed: () => (compressed ??= compress(plain, { level })),
  };
}

const encodeOnce = memoize(encode);

/** A frozen answer may go to thousands, and is encoded once for them all. */
export async function sendJson(
  request: Request,
  response: Response,
  answer: object
) {
  const { plain, compressed } = await (Object.isFrozen(answer)
    ? encodeOnce(answer)
    : encode(answer));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (plain.length < COMPRESS_FROM_BYTES || !request.acceptsEncodings('gzip'))
    response.end(plain);
  else response.setHeader('Content-Encoding', 'gzip').end(await compressed());
}
