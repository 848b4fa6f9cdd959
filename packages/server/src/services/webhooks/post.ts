// One try at one delivery: guarded, signed as Standard Webhooks specifies, and limited in time.
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { TLSSocket } from 'node:tls';
import type { DeliveryFault } from '@vanward/shared';
import { Webhook } from 'standardwebhooks';
import type { webhookDeliveries, webhooks } from '../../db/schema';
import { ForbiddenAddress, guardAddress } from './addressGuard';

export type WebhookRow = typeof webhooks.$inferSelect;
export type DeliveryRow = typeof webhookDeliveries.$inferSelect;
export type TryResult = Pick<DeliveryRow, 'status' | 'fault'>;

export const TIMEOUT_MS = 15_000;
const MAX_ANSWER_BYTES = 65_536;

const pooling = { keepAlive: true, timeout: 4000, autoSelectFamily: true };
const AGENTS: Record<string, http.Agent> = {
  'http:': new http.Agent(pooling),
  'https:': new https.Agent(pooling),
};

function signedHeaders(secret: string, id: string, body: string) {
  // Receivers hold this against their own clocks.
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    // eslint-disable-next-line words/untranslated -- A header.
    'user-agent': 'Vanward',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
}

/** Only the status counts. The rest is read so that the connection can be used again. */
async function discard(answer: IncomingMessage) {
  let bytes = 0;
  for await (const chunk of answer as AsyncIterable<Buffer>)
    if ((bytes += chunk.length) > MAX_ANSWER_BYTES) break;
}

/** Follows no redirect, and never rejects. */
export async function postDelivery(
  { url, secret }: Pick<WebhookRow, 'url' | 'secret'>,
  { id, type, timestamp, data }: DeliveryRow,
  allowedHosts: string[],
  stopping?: AbortSignal
): Promise<TryResult> {
  const body = JSON.stringify({ type, timestamp, data });
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  let request: http.ClientRequest | undefined;

  function faultOf(error: unknown): DeliveryFault {
    if (error instanceof ForbiddenAddress) return 'forbidden_address';
    if (timeout.aborted) return 'timed_out';
    const socket = request?.socket as TLSSocket | undefined;
    return socket?.authorizationError ? 'bad_certificate' : 'unreachable';
  }

  try {
    const addresses = await guardAddress(url, allowedHosts);
    request = http.request(url, {
      method: 'POST',
      headers: signedHeaders(secret, id, body),
      agent: AGENTS[new URL(url).protocol],
      lookup: (_host, _options, done) => setImmediate(done, null, addresses),
      signal: stopping ? AbortSignal.any([timeout, stopping]) : timeout,
    });
    // An error may follow the answer, and unheard it would end the process.
    request.on('error', () => undefined).end(body);
    // A receiver that switches protocols closes the request with no answer and no error.
    const [answer] = (await once(request, 'response', { signal: timeout })) as [
      IncomingMessage,
    ];
    await discard(answer).catch(() => undefined);
    const status = answer.statusCode!;
    return { status, fault: status >= 200 && status < 300 ? null : 'refused' };
  } catch (error) {
    return { status: null, fault: faultOf(error) };
  }
}
