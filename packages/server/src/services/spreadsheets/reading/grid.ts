// A sheet as rows of text, and the reasons for which a whole file is refused.
import { IMPORT_LIMITS, t, type TextEncoding } from '@vanward/shared';

export interface GridRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** By a workbook's filter, or by hand. */
  hidden?: boolean;
  /** A separator outside quotation marks has a space after it, as one typed in a sentence does. */
  splitsText?: boolean;
}

/** Empty rows are left out. */
export interface Grid {
  /** A few words whose letters rest on a guess at the file's encoding. */
  guessedWords?: string[];
  /** Where it was chosen or guessed. */
  encoding?: TextEncoding;
  rows: GridRow[];
  /** A workbook's name for the sheet. */
  name?: string;
  /** What parts the cells of a text file. */
  separator?: string;
}

/** How far down the headings are looked for. */
export const OPENING_ROWS = 30;
/** Past any sheet within the limit, however its rows are spaced. */
export const LAST_ROW = 10 * IMPORT_LIMITS.rows;
/** Leaves room for titles, totals and repeated headings. */
export const MAX_FILLED_ROWS = 1.2 * IMPORT_LIMITS.rows;

export class SheetRefusal extends Error {
  constructor(
    message: string,
    readonly code: 'unreadable' | 'too_large' = 'unreadable'
  ) {
    super(message);
  }
}

export const tooMany = (what: 'rows' | 'columns') =>
  new SheetRefusal(
    what === 'rows'
      ? t(
          'This sheet has more than {max, number} rows, which is the limit. Save a smaller part of it.',
          { max: IMPORT_LIMITS.rows }
        )
      : t(
          'This sheet has more than {max, number} columns, which is the limit. Save a smaller part of it.',
          { max: IMPORT_LIMITS.columns }
        ),
    'too_large'
  );

export const notASpreadsheet = () =>
  new SheetRefusal(
    t('This file is not a spreadsheet. Choose a CSV or Excel file.')
  );
