// Lets long work share its thread: every few milliseconds it stands aside for other questions, and can be stopped.
import { setImmediate } from 'node:timers/promises';
import type { TableOptions } from '../types';

const SLICE_MS = 5;

export class Pacer {
  private done = 0;
  private sliceEnd = performance.now() + SLICE_MS;

  constructor(
    private readonly steps: number,
    private readonly options: TableOptions = {}
  ) {}

  /** Says whether it is time to stand aside. */
  advance(steps: number): boolean {
    this.done += steps;
    return performance.now() > this.sliceEnd;
  }

  async standAside(): Promise<void> {
    this.options.onProgress?.(this.done / this.steps);
    await setImmediate();
    this.options.signal?.throwIfAborted();
    this.sliceEnd = performance.now() + SLICE_MS;
  }

  /** Each item is one step. */
  async map<Item, Result>(
    items: readonly Item[],
    work: (item: Item, index: number) => Result
  ): Promise<Result[]> {
    const results = [];
    for (let index = 0; index < items.length; index++) {
      results.push(work(items[index]!, index));
      if (this.advance(1)) await this.standAside();
    }
    return results;
  }
}
