// Coordinates by element id, in pages on disk, so that memory stays flat however
// large the extract is. Ids must arrive in rising order.
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';

const PAGE_VALUES = 1024;
const CACHE_BYTES = 96 * 1024 * 1024;

interface Page {
  ids: Float64Array;
  /** Entry `i` holds the values from `starts[i]` up to `starts[i + 1]`. */
  starts: Int32Array;
  values: Int32Array;
}

function viewPage(buffer: ArrayBuffer, entries: number): Page {
  return {
    ids: new Float64Array(buffer, 0, entries),
    starts: new Int32Array(buffer, entries * 8, entries + 1),
    values: new Int32Array(buffer, entries * 12 + 4),
  };
}

/** The last index whose value is at most `id`, or -1. */
function floorIndex(sorted: ArrayLike<number>, id: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! <= id) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export class CoordinateStore {
  private readonly descriptor: number;
  private readonly firstIds: number[] = [];
  private readonly entryCounts: number[] = [];
  private readonly offsets = [0];
  private readonly cache = new LRUCache<number, Page>({
    maxSize: CACHE_BYTES,
    sizeCalculation: page => page.ids.buffer.byteLength,
  });
  private ids: number[] = [];
  private starts = [0];
  private values: number[] = [];

  constructor(file: string) {
    this.descriptor = openSync(file, 'w+');
  }

  add(id: number, values: readonly number[]): void {
    for (const value of values) this.values.push(value);
    this.ids.push(id);
    this.starts.push(this.values.length);
    if (this.values.length >= PAGE_VALUES) this.writePage();
  }

  get(id: number): Int32Array | undefined {
    if (this.ids.length > 0) this.writePage();
    const pageIndex = floorIndex(this.firstIds, id);
    if (pageIndex < 0) return undefined;
    const page = this.cache.get(pageIndex) ?? this.readPage(pageIndex);
    const entry = floorIndex(page.ids, id);
    if (page.ids[entry] !== id) return undefined;
    return page.values.subarray(page.starts[entry], page.starts[entry + 1]);
  }

  close(): void {
    closeSync(this.descriptor);
  }

  private writePage(): void {
    const { ids, starts, values } = this;
    const bytes = new Uint8Array(ids.length * 12 + 4 + values.length * 4);
    const page = viewPage(bytes.buffer, ids.length);
    page.ids.set(ids);
    page.starts.set(starts);
    page.values.set(values);
    writeFileSync(this.descriptor, bytes);

    this.firstIds.push(ids[0]!);
    this.entryCounts.push(ids.length);
    this.offsets.push(this.offsets.at(-1)! + bytes.length);
    this.ids = [];
    this.starts = [0];
    this.values = [];
  }

  private readPage(index: number): Page {
    const offset = this.offsets[index]!;
    const bytes = new Uint8Array(this.offsets[index + 1]! - offset);
    readSync(this.descriptor, bytes, 0, bytes.length, offset);
    const page = viewPage(bytes.buffer, this.entryCounts[index]!);
    this.cache.set(index, page);
    return page;
  }
}
