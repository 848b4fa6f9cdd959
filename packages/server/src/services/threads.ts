// Pools of threads for work that would hold up the event loop.
import { t } from '@vanward/shared';
import { Piscina } from 'piscina';
import type { Log } from '../config/log';
import { ApiError } from './errors';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];
type JobOptions = Parameters<Piscina['run']>[1];

// Piscina gives these no code.
const LOST_THREAD = /^worker exited|^Terminating worker thread/;

/** From source, a thread must register tsx for itself: `--import tsx` acts on the main thread only. */
function threadArguments(worker: URL) {
  if (worker.pathname.endsWith('.js')) return [];
  const tsx = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  // eslint-disable-next-line words/untranslated -- Code.
  const preamble = `import { register } from ${tsx}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(preamble)}`];
}

/** A thread that dies costs only the jobs that were counting on it. */
export class Threads {
  private pool?: Piscina;

  constructor(
    private readonly worker: URL,
    private readonly log: Log,
    private readonly options: PoolOptions
  ) {
    this.pool = this.open();
  }

  private open() {
    const pool = new Piscina({
      filename: this.worker.href,
      execArgv: threadArguments(this.worker),
      ...this.options,
    });
    // Piscina starts no thread for the queue of one that dies, and after a death
    // in start-up keeps none ready. So a pool left with no thread is replaced.
    pool.on('workerDestroy', () =>
      setImmediate(() => {
        if (this.pool === pool && pool.threads.length === 0) void this.close();
      })
    );
    return pool.on('error', (err: unknown) =>
      this.log.warn({ err }, 'A thread stopped')
    );
  }

  async run<Result>(job: unknown, options?: JobOptions) {
    const pool = (this.pool ??= this.open());
    try {
      return (await pool.run(job, options)) as Result;
    } catch (cause) {
      if (!LOST_THREAD.test((cause as Error).message)) throw cause;
      throw new ApiError(
        503,
        'unavailable',
        () => t('The server was interrupted. Try again in a moment.'),
        { retryAfterS: 1, cause }
      );
    }
  }

  async close() {
    const { pool } = this;
    this.pool = undefined;
    await pool?.destroy();
  }
}
