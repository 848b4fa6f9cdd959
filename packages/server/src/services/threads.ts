// Pools of threads for work that would hold up the event loop.
import { Piscina } from 'piscina';
import type { Log } from '../config/log';

/** From source, a thread must register tsx for itself: `--import tsx` acts on the main thread only. */
function threadArguments(worker: URL) {
  if (worker.pathname.endsWith('.js')) return [];
  const tsx = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  const preamble = `import { register } from ${tsx}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(preamble)}`];
}

/** Piscina replaces a thread that dies, and rejects only the job that it held. */
export function openThreads(
  worker: URL,
  log: Log,
  options: ConstructorParameters<typeof Piscina>[0]
) {
  const pool = new Piscina({
    filename: worker.href,
    execArgv: threadArguments(worker),
    ...options,
  });
  return pool.on('error', (err: unknown) =>
    log.warn({ err }, 'A thread stopped')
  );
}
