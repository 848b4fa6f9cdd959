// One piece of work for all who ask at the same moment, with an answer for each.
import DataLoader from 'dataloader';
import { remembered } from '../remembered';

/** `run` answers in the order of the asks. Only asks with the same `scope`, such as a transaction, go together. */
export function together<Scope extends object, Ask, Answer>(
  run: (scope: Scope, asks: readonly Ask[]) => Promise<Answer[]>,
  options?: DataLoader.Options<Ask, Answer>
) {
  const loaderOf = remembered(
    (scope: Scope) =>
      new DataLoader(asks => run(scope, asks), { cache: false, ...options })
  );
  return (scope: Scope, ask: Ask) => loaderOf(scope).load(ask);
}

/** Gathers the requests that one turn of the event loop has read. A lone one waits for nothing. */
export const ACROSS_REQUESTS = {
  batchScheduleFn: setImmediate,
  maxBatchSize: 50,
};
