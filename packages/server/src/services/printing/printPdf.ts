// Hands a PDF's content to a printing thread.
import type { Locale } from '@vanward/shared';
import type { Log } from '../../config/log';
import { Threads } from '../threads';
import { HEAVY_JOBS_AT_ONCE } from '../turns/turns';
import type * as documents from './pdf.worker';

const WORKER = new URL('./pdf.worker.ts', import.meta.url);

/** An idle thread does not keep the process alive, so there is nothing to close. */
let threads: Threads | undefined;

/** Aborting asks the thread to stop. Ending it would make the next PDF wait for a new one to load its fonts. */
export async function printPdf<Name extends keyof typeof documents>(
  { log, signal, locale }: { log: Log; signal: AbortSignal; locale: Locale },
  name: Name,
  content: Parameters<(typeof documents)[Name]>[0]['content']
) {
  signal.throwIfAborted();
  threads ??= new Threads(WORKER, log, {
    minThreads: 0,
    maxThreads: HEAVY_JOBS_AT_ONCE,
    idleTimeout: 600_000,
  });
  const stop = new Int8Array(new SharedArrayBuffer(1));
  signal.addEventListener('abort', () => Atomics.store(stop, 0, 1));
  const pdf = await threads.run<Uint8Array>(
    { locale, content, stop },
    { name }
  );
  signal.throwIfAborted();
  return Buffer.from(pdf);
}
