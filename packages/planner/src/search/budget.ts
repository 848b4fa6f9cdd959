// How much of a search's time or iterations is spent.
import type { Budget } from '../types';

export class Meter {
  /** Counted by the search. */
  iterations = 0;
  /** Milliseconds kept back for work that follows the search, up to two thirds of the time. */
  reserved = 0;
  private readonly startedAt = performance.now();
  private readonly mostIterations: number;
  private time: number;

  constructor({ iterations = Infinity, milliseconds = Infinity }: Budget) {
    this.mostIterations = iterations;
    // The rest is for writing up the result, and for a pause of the garbage collector.
    this.time = Math.max(0.85 * milliseconds, 0.99 * milliseconds - 8);
  }

  /** From 0 to 1. */
  spent() {
    const { iterations, mostIterations, time, reserved } = this;
    const searchTime = Math.max(time - reserved, time / 3);
    const elapsed = this.elapsed();
    if (iterations >= mostIterations || elapsed >= searchTime) return 1;
    return Math.max(iterations / mostIterations, elapsed / searchTime);
  }

  elapsed() {
    return performance.now() - this.startedAt;
  }

  stop() {
    this.time = 0;
  }
}
