// Writes CSV that Excel opens with its accents intact, and in which no text runs as a formula.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import { Readable } from 'node:stream';
import {
  DEFAULT_LOCALE,
  importFieldLabels,
  inLocale,
  MEGABYTE,
} from '@vanward/shared';
import { stringify } from 'csv-stringify/sync';
import { guardText } from '../cells/text';

type Cell = string | number | boolean | null | undefined;

/** Each heading with the way to its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

/** The same columns, for rows that hold what they show as a part. */
export const columnsOfPart = <Row, Part>(
  columns: CsvColumns<Part>,
  partOf: (row: Row) => Part
): CsvColumns<Row> =>
  Object.fromEntries(
    Object.entries(columns).map(([heading, cell]) => [
      heading,
      (row: Row) => cell(partOf(row)),
    ])
  );

/** Those that an import knows, in English whoever asks. */
export const HEADINGS = inLocale(DEFAULT_LOCALE, importFieldLabels);

const lines = (records: Cell[][], bom = false) =>
  stringify(records, {
    bom,
    record_delimiter: 'windows',
    // Where Excel parts cells at semicolons, a bare one would start a new, unguarded cell.
    quoted_match: /[;\t\r\n]/,
    cast: { string: guardText, boolean: value => (value ? 'Yes' : 'No') },
  });

/** `pages` is a list of lists of rows, or a generator that is asked for more as the reader keeps up. */
export function writeCsv<Row>(
  columns: CsvColumns<Row>,
  pages: Iterable<Row[]> | AsyncIterable<Row[]>
) {
  const cells = Object.values(columns);
  const cellsOf = (row: Row) => cells.map(cell => cell(row));
  async function* chunks() {
    yield lines([Object.keys(columns)], true);
    for await (const rows of pages) yield lines(rows.map(cellsOf));
  }
  return Readable.from(chunks(), {
    objectMode: false,
    highWaterMark: MEGABYTE,
  });
}
