// One statement for requests that arrive close together, with an answer for each.
import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { memoize } from '../memoize';
import type { Queryable } from './database';

/** A larger batch would keep one of PostgreSQL's processes busy while all of its callers wait. */
const MAX_BATCH_SIZE = 16;

/**
 * A batch holds the items that arrive while the batch before it runs, so a lone
 * item waits for nothing. `run` answers in the order of its items.
 */
export function batched<Item, Answer>(
  run: (db: Queryable, items: readonly Item[]) => Promise<Answer[]>,
  { longestWaitMs }: { longestWaitMs: number }
) {
  const loaderOf = memoize((db: Queryable) => {
    let last: Promise<unknown> = Promise.resolve();
    return new DataLoader<Item, Answer>(items => (last = run(db, items)), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn(start) {
        void Promise.race([
          Promise.allSettled([last]),
          sleep(longestWaitMs),
        ]).then(() => setImmediate(start));
      },
    });
  });
  return (db: Queryable, item: Item) => loaderOf(db).load(item);
}
