// Everything that a table says by itself, before the database is asked about any of it.
import {
  dropFieldOf,
  type ImportColumn,
  type ImportFix,
} from '@vanward/shared';
import { decimalMarkIn, durationUnitOf } from '../cells/numbers';
import { ruleOf } from '../columns/fieldRules';
import type { Table } from '../columns/findTable';
import { cellGatherer } from '../columns/gatherCells';
import { readHeading } from '../columns/readHeading';
import { NOTICES } from '../notices';
import { gatherOrders } from './gatherOrders';
import { hasBothEnds, stopCells } from './pickups';
import { readDetails, readTotalLoad } from './readDetails';
import { readPlace } from './readPlace';
import { readSchedules, type Calendar } from './readSchedules';
import { complain, hasProblemIn, type SheetRow } from './sheetRow';

function decimalMarkOf({ separator }: Table, rows: SheetRow[]) {
  const marks = new Set(
    rows.flatMap(({ cells }) =>
      [cells.lat, cells.lng, cells.load, cells.durationMin].flatMap(
        text => decimalMarkIn(text) ?? []
      )
    )
  );
  if (!separator || (separator === ',' && marks.size === 0)) return '.';
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** The row is also read as the sheet has it, which is what the next import is compared with. */
function applyFix(row: SheetRow, fix: ImportFix) {
  row.unfixed = structuredClone(row);
  row.fix = fix;
  Object.assign(row.cells, fix.cells);
  if (fix.place) Object.assign(row, { fields: { ...fix.place }, problems: [] });
}

/** Holds the rows that an open question about a column bears on. */
function holdForQuestions(rows: SheetRow[], columns: ImportColumn[]) {
  for (const { field, question } of columns) {
    if (!field || !question) continue;
    const isUnfit = (row: SheetRow) => {
      const cell = row.cells[field];
      return (
        !!cell &&
        !ruleOf(dropFieldOf(field)).fits?.(cell) &&
        !hasProblemIn(row, field)
      );
    };
    for (const row of question.code === 'unfit' ? rows.filter(isUnfit) : rows)
      complain(row, field, question.message, 'columns');
  }
}

export function readRows(
  table: Table,
  columns: ImportColumn[],
  fixes: ImportFix[],
  calendar: Calendar
) {
  const fields = columns.map(column => column.field);
  const { gather, headingOf } = cellGatherer(table, fields);
  const rows = gatherOrders(table, gather, calendar.defaultDate);
  const habits = {
    decimalMark: decimalMarkOf(table, rows),
    durationUnit: durationUnitOf(headingOf.durationMin),
  };
  const [lngAt = -1, latAt = -1] = [/l(on|ng)/i, /lat/i].map(word =>
    headingOf.coordinates?.search(word)
  );
  const order = {
    numberFirst: fields.indexOf('houseNumber') < fields.indexOf('address'),
    postcodeFirst: fields.indexOf('postcode') < fields.indexOf('town'),
    longitudeFirst: lngAt >= 0 && lngAt < latAt,
  };
  const notices = new Set<string>();
  const fixesByRow = new Map(fixes.map(fix => [fix.row, fix]));
  for (const row of rows) {
    if (hasBothEnds(row.cells)) notices.add(NOTICES.pickupsLeftOut);
    row.cells = stopCells(row.cells);
    const fix = fixesByRow.get(row.number);
    if (fix) applyFix(row, fix);
  }

  const readings = [...rows, ...rows.flatMap(row => row.unfixed ?? [])];
  for (const row of readings) {
    if (!row.fix?.place) readPlace(row, order);
    readDetails(row, habits);
    if (readTotalLoad(row, habits)) notices.add(NOTICES.loadsRounded);
  }
  const dateQuestion = readSchedules(readings, calendar);
  holdForQuestions(rows, columns);

  const { matches } = readHeading(headingOf.address ?? '');
  const usualType =
    matches.get('address')?.side === 'pickup'
      ? ('pickup' as const)
      : ('delivery' as const);
  return { rows, headingOf, usualType, dateQuestion, notices: [...notices] };
}
