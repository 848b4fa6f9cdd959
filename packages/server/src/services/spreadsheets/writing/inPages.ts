// Reads a long export's rows a page at a time.
import { Readable } from 'node:stream';

/** Small enough that writing one holds up no other request. */
const PAGE_SIZE = 250;

/** The next page is read while this one is written. */
export function inPages<Key, Row>(
  keys: Key[],
  load: (page: Key[]) => Promise<Row[]>
): AsyncIterable<Row[]> {
  const pages = Array.from(
    { length: Math.ceil(keys.length / PAGE_SIZE) },
    (_, page) => keys.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)
  );
  return Readable.from(pages).map(load, { concurrency: 2 });
}
