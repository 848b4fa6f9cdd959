// Finds the table within a sheet: its headings below any title, and its rows without any totals.
import { IMPORT_LIMITS, t, type ImportField } from '@vanward/shared';
import { utils } from '@e965/xlsx';
import { hashSecret } from '../../secrets';
import { isBlank } from '../cells/text';
import {
  OPENING_ROWS,
  SheetRefusal,
  tooMany,
  type Grid,
  type GridRow,
} from '../reading/grid';
import { headingKey } from './headingWords';
import { readHeading } from './readHeading';

export interface Table extends Grid {
  headings: string[];
  /** Null when the sheet has no headings of its own. */
  layoutKey: string | null;
  /** How many rows the workbook hides, whether or not they are among `rows`. */
  hiddenRows: number;
}

const LOCATING_FIELDS: ImportField[] = [
  'address',
  'postcode',
  'lat',
  'coordinates',
];
const TOTAL =
  /^((grand|sub) ?)?(totals?|sum|summe|gesamt|totaal|totale)\b[\s:\d.,]*$|^```\w*$/i;

const UNIT =
  /^[([]?(min|mins|minutes|h|hrs|hours|s|sec|kg|g|lbs?|pcs|deg|°|hh:mm)[)\]]?$/i;

const hasDigits = (row: GridRow) => row.cells.some(cell => /\d/.test(cell));

/** A cell such as "Delivery" or "Mill Street" is as likely to be data, and surely so in a row that has digits. */
function fieldNamedBy(cell: string, amongData: boolean) {
  const { matches, unknown } = readHeading(cell);
  const named = [...matches].find(([, { vague }]) => !vague || !amongData);
  return named && !unknown ? named[0] : [];
}

function describe(row: GridRow) {
  const amongData = hasDigits(row);
  const fields = new Set<ImportField>(
    row.cells
      .slice(0, IMPORT_LIMITS.columns)
      .flatMap(cell => fieldNamedBy(cell, amongData))
  );
  return {
    row,
    known: fields.size,
    namesPlace: LOCATING_FIELDS.some(field => fields.has(field)),
  };
}

/** Details above the table, such as "Driver:" and "Date:", name fields too, but no place. */
const weightOf = ({ known, namesPlace }: ReturnType<typeof describe>) =>
  namesPlace && known > 1 ? known + IMPORT_LIMITS.columns : known;

const filled = (row: GridRow) => row.cells.filter(Boolean);

/** The row that names the most fields. Unknown headings are told from data by having no digits. */
export function findHeadings({ rows }: Grid): {
  row?: GridRow;
  known: number;
  namesPlace: boolean;
} {
  const opening = rows.slice(0, OPENING_ROWS);
  const [best] = opening
    .map(describe)
    .filter(
      ({ row, known, namesPlace }) =>
        namesPlace || known > (hasDigits(row) ? 1 : 0)
    )
    .sort((a, b) => weightOf(b) - weightOf(a));
  if (best) return best;
  const width = Math.max(...opening.map(row => filled(row).length));
  const first = opening.find(row => filled(row).length > width / 2);
  return {
    row: first && !hasDigits(first) ? first : undefined,
    known: 0,
    namesPlace: false,
  };
}

function isTotal(row: GridRow) {
  const words = row.cells.filter(cell => /[\p{L}`]/u.test(cell));
  return words.length > 0 && words.every(cell => TOTAL.test(cell));
}

const saysNothing = (row: GridRow) =>
  row.cells.every(cell => isBlank(cell) || UNIT.test(cell));

/** A unit in the row below belongs to its heading. */
function headingAt(index: number, top?: GridRow, units?: GridRow) {
  // eslint-disable-next-line words/untranslated -- Headings are read alike in every locale.
  const heading = top?.cells[index] || `Column ${utils.encode_col(index)}`;
  const unit = UNIT.exec(units?.cells[index] ?? '')?.[1];
  return unit ? `${heading} (${unit})` : heading;
}

/** A column without a heading goes by its letter. */
export const shownHeading = (heading: string) =>
  heading.replace(/^Column ([A-Z]{1,2})\b/, (_, letter: string) =>
    t('Column {letter}', { letter })
  );

export function findTable(grid: Grid, includeHidden: boolean): Table {
  const { row: top } = findHeadings(grid);
  const repeatsTop = (row: GridRow) =>
    !!top &&
    row.cells.every((cell, index) => !cell || cell === top.cells[index]);
  const below = grid.rows.filter(row => row.number > (top?.number ?? 0));
  const units = below.slice(0, 1).find(saysNothing);
  const all = below.filter(
    row => !repeatsTop(row) && !isTotal(row) && !saysNothing(row)
  );
  if (all.length === 0)
    throw new SheetRefusal(t('This sheet has no rows below its headings.'));
  const shown = all.filter(row => !row.hidden);
  const rows = includeHidden ? all : shown;
  if (rows.length > IMPORT_LIMITS.rows) throw tooMany('rows');

  // In a text file, cells past the headings are a fault of their row rather than more columns.
  const spanning = top && grid.separator ? [top] : [top ?? [], all].flat();
  const width = Math.max(...spanning.map(row => row.cells.length));
  if (width > IMPORT_LIMITS.columns) throw tooMany('columns');
  return {
    ...grid,
    rows,
    hiddenRows: all.length - shown.length,
    headings: Array.from({ length: width }, (_, index) =>
      headingAt(index, top, units)
    ),
    layoutKey: top ? hashSecret(top.cells.map(headingKey).join()) : null,
  };
}
