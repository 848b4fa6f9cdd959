// Hands a PDF's content to the printing thread.
import type { Log } from '../../config/log';
import { Threads } from '../threads';
import type * as documents from './pdf.worker';

const WORKER = new URL('./pdf.worker.ts', import.meta.url);

/** An idle thread does not keep the process alive, so there is nothing to close. */
let threads: Threads | undefined;

export async function printPdf<Name extends keyof typeof documents>(
  log: Log,
  name: Name,
  content: Parameters<(typeof documents)[Name]>[0]
) {
  threads ??= new Threads(WORKER, log, {
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 600_000,
  });
  return Buffer.from(await threads.run<Uint8Array>(content, { name }));
}
