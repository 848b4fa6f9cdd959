// Everything that a sheet of clients says by itself. Its rows are read as those of tasks are.
import {
  WEEKDAYS,
  type ClientColumn,
  type ClientSheetChoices,
  type ImportColumn,
  type Locale,
  type OpeningHours,
} from '@vanward/shared';
import { CellProblem, isBlank } from '../cells/text';
import { findTable } from '../columns/findTable';
import { NOTICES } from '../notices';
import { openSheet } from '../reading/openSheet';
import { readRows } from '../rows/readRows';
import type { Calendar } from '../rows/readSchedules';
import { complain, type SheetRow } from '../rows/sheetRow';
import { settleClientColumns } from './clientColumns';
import { readDayHours, readWeekHours } from './readHours';

export interface ClientSheetJob {
  locale: Locale;
  source: Uint8Array;
  choices: ClientSheetChoices;
  calendar: Calendar;
}

export interface ReadClient extends SheetRow {
  openingHours?: OpeningHours;
}

/** These rows have neither weights nor amounts. */
const NO_GOODS = { weightUnit: 'kg', currency: 'XXX' };

/** Once any day has hours, a day without them is closed. */
function hoursIn(cellUnder: (field: ClientColumn) => string, today: string) {
  const week = readWeekHours(cellUnder('hours'), today);
  const open = WEEKDAYS.flatMap(day => {
    const cell = cellUnder(`hours${day}`);
    const spans = isBlank(cell) ? week[day] : readDayHours(cell, today);
    return spans?.length ? [[day, spans] as const] : [];
  });
  return open.length > 0 ? Object.fromEntries(open) : undefined;
}

export async function readClientSheet({
  source,
  choices: { columns: chosen, ...choices },
  calendar,
}: ClientSheetJob) {
  const { grid, sheets } = await openSheet(source, choices);
  const table = findTable(grid, false);
  const columns = settleClientColumns(table, calendar.today, chosen);
  const asForTasks = columns.map(column =>
    column.field?.startsWith('hours') ? { ...column, field: null } : column
  );
  const rows: ReadClient[] = readRows(
    table,
    asForTasks as ImportColumn[],
    [],
    calendar,
    NO_GOODS
  ).rows;

  const lines = new Map(table.rows.map(line => [line.number, line.cells]));
  const places = new Map(columns.map(({ field }, index) => [field, index]));
  for (const row of rows) {
    const cells = lines.get(row.number)!;
    try {
      row.openingHours = hoursIn(
        field => cells[places.get(field) ?? -1] ?? '',
        calendar.today
      );
    } catch (error) {
      if (!(error instanceof CellProblem)) throw error;
      complain(row, 'window', error.message);
    }
  }

  const {
    name: sheet = null,
    encoding = null,
    guessedWords = [],
    hiddenRows,
  } = table;
  const notices = [
    guessedWords.length > 0 ? NOTICES.checkLetters(guessedWords) : [],
    hiddenRows > 0 ? NOTICES.hiddenRows(hiddenRows) : [],
  ].flat();
  return { rows, columns, sheets, sheet, encoding, notices };
}
