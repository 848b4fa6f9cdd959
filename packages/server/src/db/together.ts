// One piece of work for all who ask at the same time, with an answer for each.
import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { memoize } from '../memoize';

const MOST_REQUESTS = 50;

/** Answers in the order of the asks, which all have one `scope`, such as a transaction. */
type Run<Scope, Ask, Answer> = (
  scope: Scope,
  asks: readonly Ask[]
) => Promise<Answer[]>;

function eachScope<Scope extends object, Ask, Answer>(
  open: (scope: Scope) => DataLoader<Ask, Answer>
) {
  const loaderOf = memoize(open);
  return (scope: Scope, ask: Ask) => loaderOf(scope).load(ask);
}

/** Gathers the asks that are made before the event loop moves on. */
export const together = <Scope extends object, Ask, Answer>(
  run: Run<Scope, Ask, Answer>
) =>
  eachScope(
    (scope: Scope) =>
      new DataLoader<Ask, Answer>(asks => run(scope, asks), { cache: false })
  );

/** Gathers the asks that arrive while the batch before runs: the busier, the larger. A lone one waits for nothing. */
export const acrossRequests = <Scope extends object, Ask, Answer>(
  run: Run<Scope, Ask, Answer>,
  { longestWaitMs }: { longestWaitMs: number }
) =>
  eachScope((scope: Scope) => {
    let last: Promise<unknown> = Promise.resolve();
    return new DataLoader<Ask, Answer>(asks => (last = run(scope, asks)), {
      cache: false,
      maxBatchSize: MOST_REQUESTS,
      batchScheduleFn(start) {
        void Promise.race([
          Promise.allSettled([last]),
          sleep(longestWaitMs),
        ]).then(() => setImmediate(start));
      },
    });
  });
