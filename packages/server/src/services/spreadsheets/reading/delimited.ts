// Reads CSV and its cousins, with whichever separator makes the most sense of the headings.
import { t } from '@vanward/shared';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { cleanCell } from '../cells/text';
import { findHeadings } from '../columns/findTable';
import {
  LAST_ROW,
  MAX_FILLED_ROWS,
  notASpreadsheet,
  OPENING_ROWS,
  SheetRefusal,
  tooMany,
  type Grid,
  type GridRow,
} from './grid';

/** The first wins a tie, so a lone column of addresses keeps its commas. */
const SEPARATORS = ['\t', ';', '|', ','];
const OPENING_LENGTH = 50_000;
const MAX_ROW_LENGTH = 200_000;
const QUOTED = / ?"[^"]*"/g;

function split(text: string, separator: string, options: Options): Grid {
  const rows: GridRow[] = [];
  parse(text, {
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    ltrim: true,
    // Copied cells are not quoted, so there the text may go on after a closing mark.
    rtrim: separator !== '\t',
    max_record_size: MAX_ROW_LENGTH,
    raw: true,
    on_record(line, { records, empty_lines }) {
      const { record, raw } = line as unknown as {
        record: string[];
        raw: string;
      };
      if (records > LAST_ROW || rows.length > MAX_FILLED_ROWS)
        throw tooMany('rows');
      const cells = record.map(cleanCell);
      if (cells.some(Boolean))
        rows.push({
          number: records + empty_lines,
          cells,
          splitsText:
            separator !== '\t' &&
            raw.replace(QUOTED, '').trimEnd().includes(`${separator} `),
        });
      return null;
    },
    ...options,
  });
  return { rows, separator };
}

function fitOf(separator: string, opening: string) {
  const grid = split(opening, separator, {
    to: OPENING_ROWS,
    skip_records_with_error: true,
  });
  const { row, known } = findHeadings(grid);
  const columnsRow = row ?? (separator === ',' ? undefined : grid.rows[0]);
  return { separator, known, width: columnsRow?.cells.length ?? 0 };
}

export function readDelimited(text: string) {
  const opening = text.slice(0, OPENING_LENGTH);
  const unprintable = opening.match(/[^\P{Cc}\s\0]|\ufffd/gu)?.length ?? 0;
  if (unprintable > opening.length / 20) throw notASpreadsheet();

  const [best] = SEPARATORS.map(separator => fitOf(separator, opening)).sort(
    (a, b) => b.known - a.known || b.width - a.width
  );
  try {
    return split(text, best!.separator, {});
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new SheetRefusal(
      t(
        'Row {row} has a quotation mark that is out of place or never closed.',
        { row }
      )
    );
  }
}
