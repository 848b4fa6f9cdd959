// Answers with JSON, compressed if it is large.
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { memoize } from '../memoize';

export const COMPRESS_FROM_BYTES = 4096;

const compress = promisify(gzip);

function encode(answer: unknown) {
  const plain = JSON.stringify(answer);
  let compressed: Promise<Buffer> | undefined;
  return { plain, compressed: () => (compressed ??= compress(plain)) };
}

const encodeOnce = memoize(encode);

/** A frozen answer may go to thousands, and is encoded once for them all. */
export async function sendJson(
  request: Request,
  response: Response,
  answer: unknown
) {
  const { plain, compressed } =
    answer instanceof Object && Object.isFrozen(answer)
      ? encodeOnce(answer)
      : encode(answer);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (plain.length < COMPRESS_FROM_BYTES || !request.acceptsEncodings('gzip'))
    response.end(plain);
  else response.setHeader('Content-Encoding', 'gzip').end(await compressed());
}
