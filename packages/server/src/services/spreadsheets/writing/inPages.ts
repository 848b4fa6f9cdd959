// Reads a long export's rows a page at a time.
import { Readable } from 'node:stream';
import { t } from '@vanward/shared';
import { inSlices } from '../../../slices';
import { invalidField } from '../../errors';

export const MAX_EXPORT_ROWS = 500_000;

/** Small enough that writing one holds up no other request. */
const PAGE_SIZE = 250;

/** The next page is read while this one is written. */
export function inPages<Key, Row>(
  keys: Key[],
  load: (page: Key[]) => Promise<Row[]>
): AsyncIterable<Row[]> {
  if (keys.length > MAX_EXPORT_ROWS)
    throw invalidField('to', () =>
      t('An export can hold {max, number} rows. Choose fewer days.', {
        max: MAX_EXPORT_ROWS,
      })
    );
  const pages = inSlices(keys, PAGE_SIZE);
  return Readable.from(pages).map(load, { concurrency: 2 });
}
