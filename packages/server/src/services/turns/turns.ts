// Each kind of heavy work, and a firm's share of it in one server process.
import { t } from '@vanward/shared';
import { FairQueue, type Turn } from './FairQueue';
import { giveWay } from './giveWay';

/** Each job of these kinds keeps a core busy, and holds much memory. */
export const HEAVY_JOBS_AT_ONCE = 2;
const heavy = { atOnce: HEAVY_JOBS_AT_ONCE, atOnceForFirm: 1 };

/** Above these sizes, a job is large. */
export const LARGE = { stops: 250, sheetBytes: 100_000, pixels: 5e6 };

/** The database pool bounds these in all. The share keeps one firm from holding all of it. */
const pooled = {
  atOnce: Infinity,
  atOnceForFirm: 2,
  waitingForFirm: 2000,
  refusal: () =>
    t(
      'Your organisation is asking for too much at once. Try again in a moment.'
    ),
};

const openQueues = () => ({
  /** A large plan, PDF, import or picture takes this turn after its own, so a firm runs one of them at a time. */
  large: new FairQueue({
    ...heavy,
    waitingForFirm: 10,
    refusal: pooled.refusal,
  }),
  plans: new FairQueue({
    ...heavy,
    waitingForFirm: 5,
    refusal: () =>
      t(
        'Your organisation has too many plans waiting. Try again when one has finished.'
      ),
  }),
  /** Optimise, the price of a move, and the best driver for a task. */
  questions: new FairQueue({
    atOnce: 4,
    atOnceForFirm: 1,
    waitingForFirm: 100,
    refusal: () =>
      t(
        'Your organisation is working out too many routes at once. Try again in a moment.'
      ),
  }),
  /** One at a time, so that each task is placed knowing where the last one went. */
  dispatching: new FairQueue({
    atOnce: 4,
    atOnceForFirm: 1,
    waitingForFirm: 100,
    refusal: () =>
      t('Your organisation has too many tasks waiting for a driver.'),
  }),
  measuring: new FairQueue({
    atOnce: 3,
    atOnceForFirm: 2,
    waitingForFirm: 100,
    refusal: () =>
      t('Your organisation has too many routes waiting to be measured.'),
  }),
  pdfs: new FairQueue({
    ...heavy,
    waitingForFirm: 20,
    refusal: () =>
      t('Your organisation has too many PDFs waiting. Try again in a moment.'),
  }),
  imports: new FairQueue({
    ...heavy,
    waitingForFirm: 10,
    refusal: () =>
      t(
        'Your organisation has too many imports waiting. Try again when one has finished.'
      ),
  }),
  /** Two at once leave half of Node's four helper threads for files and compression. */
  pictures: new FairQueue({
    ...heavy,
    waitingForFirm: 100,
    refusal: () =>
      t(
        'Your organisation has too many pictures waiting. Try again in a moment.'
      ),
  }),
  /** A large body is not read into memory until its turn. */
  uploads: new FairQueue({
    atOnce: 9,
    atOnceForFirm: 3,
    waitingForFirm: 100,
    refusal: () =>
      t(
        'Your organisation has too many uploads waiting. Try again in a moment.'
      ),
  }),
  downloads: new FairQueue({
    atOnce: 8,
    atOnceForFirm: 2,
    waitingForFirm: 10,
    refusal: () =>
      t(
        'Your organisation has too many downloads under way. Try again when one has finished.'
      ),
  }),
  reads: new FairQueue(pooled),
  polls: new FairQueue(pooled),
  /** Only for claiming and noting deliveries. Nothing holds a turn while a receiver answers. */
  webhooks: new FairQueue(pooled),
  /** Batches that arrive together share a statement, so more of them may run. */
  locations: new FairQueue({ ...pooled, atOnceForFirm: 4 }),
  /** One holds the firm's lock and one is ready to take it. The rest wait here, without a connection. */
  writes: new FairQueue({
    ...pooled,
    refusal: () =>
      t(
        'Your organisation has too many changes waiting to be saved. Try again in a moment.'
      ),
  }),
});
export type QueueName = keyof ReturnType<typeof openQueues>;

export function openTurns() {
  const queues = openQueues();
  return {
    ...queues,
    ifLarge: <Result>(
      isLarge: boolean,
      turn: Turn,
      work: () => Promise<Result>
    ) => (isLarge ? queues.large.run(turn, work) : work()),
    /** Call it between the slices of long work on the event loop. */
    giveWay: (orgId: string) => giveWay(Object.values(queues), orgId),
  };
}
export type Turns = ReturnType<typeof openTurns>;
