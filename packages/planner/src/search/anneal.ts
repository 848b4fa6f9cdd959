// Simulated annealing over ruin and recreate, and the budget that it runs on.
import type { Budget } from '../types';
import { fraction } from './random';
import { recreate } from './recreate';
import { ruin } from './ruin';
import { accept, type Search } from './search';
import { undoChanges, type Solution } from './solution';

/** One iteration. A dearer solution is accepted more often the hotter it is. */
export function step(search: Search, temperature: number) {
  const tolerated = -temperature * Math.log(fraction(search.random));
  const retried = ruin(search);
  const isAccepted = recreate(
    search,
    tolerated + retried * search.prices.absence
  );
  if (isAccepted) accept(search);
  else undoChanges(search.solution);
  return isAccepted;
}

/** Falls geometrically from `hot` to `cold` as `share` goes from 0 to 1. */
export function cool(hot: number, cold: number, share: number) {
  return hot * (cold / hot) ** share;
}

export const sum = (values: Float64Array | Int32Array) =>
  Array.from(values).reduce((total, value) => total + value, 0);

/** What the mean stop adds to a solution. Temperatures and prices are multiples of these. */
export function scaleOf({ size, cost, work, load }: Solution) {
  const stops = sum(size);
  return {
    cost: sum(cost) / stops || 1,
    work: sum(work) / stops || 1,
    load: sum(load) / stops || 1,
  };
}

/** Starts the clock. The function gives the share of the budget spent after some iterations. */
export function startBudget({
  iterations = Infinity,
  milliseconds = Infinity,
}: Budget) {
  const startedAt = performance.now();
  // The rest is for writing up the result, and for a pause of the garbage collector.
  const searchTime = Math.max(0.85 * milliseconds, 0.99 * milliseconds - 10);
  return (done: number) => {
    const elapsed = performance.now() - startedAt;
    if (done >= iterations || elapsed >= searchTime) return 1;
    return Math.max(done / iterations, elapsed / searchTime);
  };
}
