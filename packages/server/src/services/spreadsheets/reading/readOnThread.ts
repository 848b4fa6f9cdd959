// Hands a file to a reading thread, which has only so much time and memory.
import type { Log } from '../../../config/log';
import { ApiError } from '../../errors';
import { Threads } from '../../threads';
import { HEAVY_JOBS_AT_ONCE } from '../../turns/turns';
import type readSheet from './sheet.worker';
import type { SheetJob } from './sheet.worker';

const WORKER = new URL('./sheet.worker.ts', import.meta.url);
const PATIENCE_MS = 60_000;
const STATUSES = { unreadable: 422, too_large: 413 };

/** An idle thread does not keep the process alive, so there is nothing to close. */
let threads: Threads | undefined;

async function run(job: SheetJob, log: Log, hangUp: AbortSignal) {
  threads ??= new Threads(WORKER, log, {
    minThreads: 0,
    maxThreads: HEAVY_JOBS_AT_ONCE,
    idleTimeout: 600_000,
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  });
  const timeUp = AbortSignal.timeout(PATIENCE_MS);
  try {
    return await threads.run<Awaited<ReturnType<typeof readSheet>>>(job, {
      signal: AbortSignal.any([timeUp, hangUp]),
    });
  } catch (error) {
    if (
      !timeUp.aborted &&
      (error as { code?: string }).code !== 'ERR_WORKER_OUT_OF_MEMORY'
    )
      throw error;
    throw new ApiError(
      413,
      'too_large',
      'This file is too heavy to read. Save its one sheet as CSV.'
    );
  }
}

export async function readOnThread(
  job: SheetJob,
  log: Log,
  hangUp: AbortSignal
) {
  const { reading, refusal } = await run(job, log, hangUp);
  if (refusal)
    throw new ApiError(STATUSES[refusal.code], refusal.code, refusal.message);
  return reading;
}
