// Answers with JSON, sparing the many small answers the work of preparing to compress them.
import compression from 'compression';
import type { Request, Response } from 'express';

const COMPRESS_FROM_BYTES = 4096;

export const compress = compression({ threshold: COMPRESS_FROM_BYTES });

export function sendJson(
  request: Request,
  response: Response,
  answer: unknown
) {
  if (answer === undefined) {
    response.end();
    return;
  }
  const body = JSON.stringify(answer);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length < COMPRESS_FROM_BYTES) response.end(body);
  else void compress(request, response, () => response.end(body));
}
