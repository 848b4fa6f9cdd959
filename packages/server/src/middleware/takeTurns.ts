// Which queue a call waits in. Plans, pictures, polls and writes take their turns inside their services.
import {
  changesApi,
  importApi,
  isWrite,
  locationApi,
  MEGABYTE,
  optimiseApi,
  planApi,
  type Endpoint,
} from '@vanward/shared';
import type { Request, Response } from 'express';
import type { Actor } from '../services/actor';
import type { Turns } from '../services/turns/turns';

type Queue = keyof Turns | null;

const QUEUE_OF_CALL = new Map<Endpoint, Queue>([
  [changesApi.poll, null],
  [planApi.propose, null],
  [locationApi.send, 'locations'],
  [importApi.preview, 'imports'],
  [importApi.previewPasted, 'imports'],
  [importApi.save, 'imports'],
  ...Object.values(optimiseApi).map(call => [call, 'questions'] as const),
]);

export function queueOfCall(endpoint: Endpoint): Queue {
  const listed = QUEUE_OF_CALL.get(endpoint);
  if (listed !== undefined) return listed;
  if (endpoint.produces === 'application/pdf') return 'pdfs';
  if (endpoint.path.startsWith('/exports/')) return 'downloads';
  return endpoint.response && !isWrite(endpoint) ? 'reads' : null;
}

/** A chunked or compressed body may be of any size. */
export const queueOfBody = ({ headers }: Request): Queue =>
  Number(headers['content-length']) > MEGABYTE ||
  headers['transfer-encoding'] ||
  headers['content-encoding']
    ? 'uploads'
    : null;

/** Aborts when the caller hangs up, so that work for nobody can stop. */
export function hangUpSignal(response: Response) {
  const controller = new AbortController();
  if (response.closed) controller.abort();
  response.once('close', () => response.writableEnded || controller.abort());
  return controller.signal;
}

/** A caller without a firm has no heavy work to ask for, and waits for nothing. */
export const turnTaker =
  (turns: Turns, actor: Actor | null | undefined, response: Response) =>
  <Result>(queue: Queue, work: () => Promise<Result>) =>
    queue && actor
      ? turns[queue].run(
          { orgId: actor.orgId, signal: hangUpSignal(response) },
          work
        )
      : work();
