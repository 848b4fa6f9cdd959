// Hands a file to a reading thread, which has only so much time and memory.
import { t } from '@vanward/shared';
import type { Log } from '../../../config/log';
import { alreadyWorded, ApiError } from '../../errors';
import { Threads } from '../../threads';
import { HEAVY_JOBS_AT_ONCE } from '../../turns/turns';
import type { SheetRefusal } from './grid';
import type * as worker from './sheet.worker';

type Readers = typeof worker;

const WORKER = new URL('./sheet.worker.ts', import.meta.url);
const PATIENCE_MS = 60_000;
const STATUSES = { unreadable: 422, too_large: 413 };

/** An idle thread does not keep the process alive, so there is nothing to close. */
let threads: Threads | undefined;

interface Answer<Reading> {
  reading?: Reading;
  refusal?: Pick<SheetRefusal, 'code' | 'message'>;
}

async function run<Reading>(
  name: string,
  job: object,
  log: Log,
  hangUp: AbortSignal
) {
  threads ??= new Threads(WORKER, log, {
    minThreads: 0,
    maxThreads: HEAVY_JOBS_AT_ONCE,
    idleTimeout: 600_000,
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  });
  const timeUp = AbortSignal.timeout(PATIENCE_MS);
  try {
    return await threads.run<Answer<Reading>>(job, {
      name,
      signal: AbortSignal.any([timeUp, hangUp]),
    });
  } catch (error) {
    if (
      !timeUp.aborted &&
      (error as { code?: string }).code !== 'ERR_WORKER_OUT_OF_MEMORY'
    )
      throw error;
    throw new ApiError(413, 'too_large', () =>
      t('This file is too heavy to read. Save its one sheet as CSV.')
    );
  }
}

const onThread =
  <Name extends keyof Readers>(name: Name) =>
  async (job: Parameters<Readers[Name]>[0], log: Log, hangUp: AbortSignal) => {
    type Reading = Awaited<ReturnType<Readers[Name]>>['reading'];
    const { reading, refusal } = await run<Reading>(name, job, log, hangUp);
    if (refusal)
      throw alreadyWorded(STATUSES[refusal.code], refusal.code, refusal);
    return reading!;
  };

export const readOnThread = onThread('default');
export const readClientsOnThread = onThread('readClients');
