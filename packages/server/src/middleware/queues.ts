// Which queue a call waits in. Plans, polls and writes take their turns inside their services.
import {
  changesApi,
  clientSheetApi,
  fileApi,
  importApi,
  isWrite,
  locationApi,
  MEGABYTE,
  optimiseApi,
  organisationApi,
  planApi,
  type Endpoint,
} from '@vanward/shared';
import type { Request } from 'express';
import type { QueueName } from '../services/turns/turns';

export type Queue = QueueName | null;

const QUEUE_OF_CALL = new Map<Endpoint, Queue>([
  [changesApi.poll, null],
  [planApi.propose, null],
  [planApi.remedy, null],
  [locationApi.send, 'locations'],
  [fileApi.addProof, 'pictures'],
  [organisationApi.setLogo, 'pictures'],
  [importApi.preview, 'imports'],
  [importApi.previewPasted, 'imports'],
  [importApi.save, 'imports'],
  [clientSheetApi.preview, 'imports'],
  [clientSheetApi.save, 'imports'],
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
