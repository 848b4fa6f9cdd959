// Parks records on disk in buckets by name, so that only one bucket at a time is in memory.
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { addTo } from '../lists';
import { nameKey } from '../text/phrases';
import type { AddressRecord } from './records';

const BUCKETS = 256;
const RECORDS_IN_MEMORY = 20_000;

export class Spool {
  size = 0;
  private readonly waiting = new Map<number, AddressRecord[]>();
  private readonly onDisk = new Set<number>();

  constructor(private readonly folder: string) {}

  async add(record: AddressRecord): Promise<void> {
    const key = nameKey(record.names[0]!);
    if (!key) return;
    addTo(this.waiting, crc32(key) % BUCKETS, record);
    if (++this.size % RECORDS_IN_MEMORY === 0) await this.flush();
  }

  /** All the records of one name come in the same batch. */
  async *batches(): AsyncGenerator<AddressRecord[]> {
    let batch: AddressRecord[] = [];
    for (let bucket = 0; bucket < BUCKETS; bucket++) {
      batch = batch.concat(
        await this.read(bucket),
        this.waiting.get(bucket) ?? []
      );
      if (batch.length >= RECORDS_IN_MEMORY) {
        yield batch;
        batch = [];
      }
    }
    if (batch.length > 0) yield batch;
  }

  private async flush(): Promise<void> {
    for (const [bucket, records] of this.waiting) {
      await appendFile(
        join(this.folder, String(bucket)),
        `${JSON.stringify(records)}\n`
      );
      this.onDisk.add(bucket);
    }
    this.waiting.clear();
  }

  private async read(bucket: number): Promise<AddressRecord[]> {
    if (!this.onDisk.has(bucket)) return [];
    const lines = await readFile(join(this.folder, String(bucket)), 'utf8');
    return lines
      .trimEnd()
      .split('\n')
      .flatMap(line => JSON.parse(line) as AddressRecord[]);
  }
}
