// Background work on pg-boss: each job runs in one of the server processes, and again if it fails.
import type { Locale } from '@vanward/shared';
import PgBoss from 'pg-boss';
import type { Log } from '../config/log';
import type { Database, Queryable } from '../db/database';
import { withSchemaLock } from '../db/migrate';

/** Jobs carry ids only, never a secret. */
export interface JobData {
  /** `locale` is that of the request. Jobs from 1.1.0 have none. */
  'mail-code': { codeId: number; locale?: Locale };
  'send-mail': { mailId: string; senderLocale?: Locale };
  'warn-late-clients': Record<string, never>;
  'purge-organisation': { orgId: string };
  'standing-orders': { orgId: string };
  learn: { orgId: string };
  /** It acts in the name of `memberId`. */
  'auto-dispatch': { orgId: string; taskId: string; memberId: string };
  'index-earlier-tasks': Record<string, never>;
  sweep: Record<string, never>;
}
export type JobName = keyof JobData;
export type JobHandlers = {
  [Name in JobName]: (data: JobData[Name]) => Promise<void>;
};

const FOR_HALF_A_DAY = {
  retryLimit: 14,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 120,
};

const RETRIES: Record<
  JobName,
  PgBoss.RetryOptions & { expireInSeconds: number }
> = {
  // Someone is waiting, and the code lasts only ten minutes.
  'mail-code': { retryLimit: 120, retryDelay: 5, expireInSeconds: 60 },
  'send-mail': FOR_HALF_A_DAY,
  'warn-late-clients': { retryLimit: 0, expireInSeconds: 5 * 60 },
  'purge-organisation': { ...FOR_HALF_A_DAY, expireInSeconds: 60 * 60 },
  // The hourly sweep queues it again for as long as any order is behind.
  'standing-orders': { retryLimit: 0, expireInSeconds: 55 * 60 },
  learn: { ...FOR_HALF_A_DAY, expireInSeconds: 30 * 60 },
  'auto-dispatch': { retryLimit: 20, retryDelay: 5, expireInSeconds: 30 },
  'index-earlier-tasks': { ...FOR_HALF_A_DAY, expireInSeconds: 60 * 60 },
  sweep: { retryLimit: 0, expireInSeconds: 55 * 60 },
};

const HOURLY = '17 * * * *';
const EVERY_MINUTE = '* * * * *';

/** A firm's tasks are dispatched one by one, and another firm's wait for the batch to end. */
const batchSizeOf = (name: JobName) => (name === 'auto-dispatch' ? 4 : 10);

const through = ({ $client }: Queryable): PgBoss.Db => ({
  executeSql: (text, values) => $client.query(text, values),
});

export async function openJobQueue(db: Database, log: Log) {
  // Maintenance is what gives a dead process's jobs to another.
  const boss = new PgBoss({ db: through(db), maintenanceIntervalSeconds: 15 });
  boss.on('error', err => log.warn({ err }, 'Background jobs interrupted'));
  const names = Object.keys(RETRIES) as JobName[];
  await withSchemaLock(db, async () => {
    await boss.start();
    for (const name of names) await boss.createQueue(name);
  });
  const workerIds = new Map<JobName, string>();

  /** Saves waiting for the worker's next look at the queue. */
  function wakeWorker(name: JobName) {
    const workerId = workerIds.get(name);
    if (workerId) boss.notifyWorker(workerId);
  }

  async function startWorker<Name extends JobName>(
    name: Name,
    handlers: JobHandlers
  ) {
    const runBatch = async (jobs: PgBoss.JobWithMetadata<JobData[Name]>[]) => {
      // They are chosen by priority, but come in any order.
      jobs.sort((a, b) => b.priority - a.priority);
      const failedIds: string[] = [];
      await Promise.all(
        jobs.map(({ id, data }) =>
          handlers[name](data).catch((err: unknown) => {
            log.warn({ err, job: name }, 'A background job failed');
            failedIds.push(id);
          })
        )
      );
      // Not sooner: pg-boss then completes the whole batch, which would take in a retry under way elsewhere.
      if (failedIds.length > 0) await boss.fail(name, failedIds);
      wakeWorker(name);
    };
    workerIds.set(
      name,
      await boss.work(
        name,
        { batchSize: batchSizeOf(name), includeMetadata: true },
        runBatch
      )
    );
  }

  return {
    /** For a job that follows from no write. Any other is queued by `change.enqueue`. */
    async enqueue<Name extends JobName>(name: Name, data: JobData[Name]) {
      await boss.send(name, data, RETRIES[name]);
      wakeWorker(name);
    },
    async enqueueIn<Name extends JobName>(
      tx: Queryable,
      name: Name,
      items: JobData[Name][],
      priorities?: number[]
    ) {
      await boss.insert(
        // By default each batch's first job goes before any batch's second, so a long one holds up no other.
        items.map((data, index) => ({
          name,
          data,
          priority: priorities?.[index] ?? -index,
          ...RETRIES[name],
        })),
        { db: through(tx) }
      );
    },
    wakeWorker,
    async work(handlers: JobHandlers) {
      for (const name of names) await startWorker(name, handlers);
      await boss.schedule(
        'warn-late-clients',
        EVERY_MINUTE,
        {},
        RETRIES['warn-late-clients']
      );
      await boss.schedule('sweep', HOURLY, {}, RETRIES.sweep);
    },
    close: () => boss.stop({ timeout: 5000 }),
  };
}
export type JobQueue = Awaited<ReturnType<typeof openJobQueue>>;
