// How much of a search's time or iterations is spent.
import type { Budget } from '../types';

/** Gives the share of the budget spent after some iterations, from 0 to 1. */
export type Meter = (iterations: number) => number;

export function startMeter({
  iterations = Infinity,
  milliseconds = Infinity,
}: Budget): Meter {
  const startedAt = performance.now();
  // The rest is for writing up the result, and for a pause of the garbage collector.
  const searchTime = Math.max(0.8 * milliseconds, 0.99 * milliseconds - 10);
  return done => {
    const elapsed = performance.now() - startedAt;
    if (done >= iterations || elapsed >= searchTime) return 1;
    return Math.max(done / iterations, elapsed / searchTime);
  };
}
