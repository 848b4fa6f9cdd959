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

  /** Each item is one step. */
  async map<Item, Result>(
    items: readonly Item[],
    work: (item: Item, index: number) => Result
  ): Promise<Result[]> {
    const results = [];
    for (let index = 0; index < items.length; index++, this.done++) {
      if (performance.now() > this.sliceEnd) await this.standAside();
      results.push(work(items[index]!, index));
    }
    return results;
  }

  private async standAside() {
    this.options.onProgress?.(this.done / this.steps);
    await setImmediate();
    this.options.signal?.throwIfAborted();
    this.sliceEnd = performance.now() + SLICE_MS;
  }
}
