// Honours the Idempotency-Key header, which makes any write safe to send twice.
import { createHash } from 'node:crypto';
import { IDEMPOTENCY_HEADER, isWrite, type Endpoint } from '@vanward/shared';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { writeOnce } from '../services/idempotency';
import { localeOf } from './locale';

/** Call it once the body has been read. */
export async function withIdempotency(
  context: ServerContext,
  { endpoint, isOneChange }: { endpoint: Endpoint; isOneChange?: boolean },
  request: Request,
  handle: (context: ServerContext) => unknown
) {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (!key || !isWrite(endpoint)) return await handle(context);
  const { headers, method, originalUrl, file } = request;
  const digest = createHash('sha256')
    .update(JSON.stringify([headers.authorization, key, method, originalUrl]))
    .update(JSON.stringify([request.body]))
    .update(file?.buffer ?? '')
    .digest();
  return writeOnce(context, digest, handle, {
    isOneChange,
    locale: localeOf(request),
  });
}
