// Everything that a table says by itself, before the database is asked about any of it.
import { groupBy } from '@vanward/region';
import {
  dropFieldOf,
  type ImportColumn,
  type ImportFix,
  type Organisation,
} from '@vanward/shared';
import {
  decimalMarkIn,
  durationUnitOf,
  moneyReader,
  weightUnitOf,
} from '../cells/numbers';
import { ruleOf } from '../columns/fieldRules';
import type { Table } from '../columns/findTable';
import { cellGatherer } from '../columns/gatherCells';
import { readHeading } from '../columns/readHeading';
import { NOTICES } from '../notices';
import { gatherOrders, withItemCell } from './gatherOrders';
import { stopsOf } from './pickups';
import { readDetails, readTotalLoad } from './readDetails';
import { readPlace } from './readPlace';
import { readSchedules, type Calendar } from './readSchedules';
import { complain, hasProblemIn, type SheetRow } from './sheetRow';

function decimalMarkOf({ separator }: Table, rows: SheetRow[]) {
  const marks = new Set(
    rows.flatMap(({ cells }) =>
      [
        cells.lat,
        cells.lng,
        cells.load,
        cells.weight,
        cells.durationMin,
        cells.amountDue,
      ].flatMap(text => decimalMarkIn(text) ?? [])
    )
  );
  if (!separator || (separator === ',' && marks.size === 0)) return '.';
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** A fixed row is also read as the sheet has it, which is what the next import is compared with. */
function applyFixes(stops: SheetRow[], fixes: ImportFix[]) {
  for (const stop of stops) stop.unfixed = structuredClone(stop);
  for (const fix of fixes) {
    const stop = stops.find(({ half }) => half === fix.half) ?? stops.at(-1)!;
    stop.fix = fix;
    Object.assign(stop.cells, fix.cells);
    if (fix.place)
      Object.assign(stop, {
        fields: { ...stop.fields, ...fix.place },
        problems: [],
      });
    const { reference } = fix.cells ?? {};
    if (reference !== undefined)
      for (const { cells } of stops) cells.reference = reference;
  }
}

/** Holds the rows that an open question about a column bears on. */
function holdForQuestions(rows: SheetRow[], columns: ImportColumn[]) {
  for (const { field, question } of columns) {
    if (!field || !question) continue;
    const own = dropFieldOf(field);
    const isUnfit = (row: SheetRow) => {
      const cell = row.cells[own];
      return !!cell && !ruleOf(own).fits?.(cell) && !hasProblemIn(row, own);
    };
    for (const row of question.code === 'unfit' ? rows.filter(isUnfit) : rows)
      complain(row, field, question.message, 'columns');
  }
}

export function readRows(
  table: Table,
  columns: ImportColumn[],
  fixes: ImportFix[],
  calendar: Calendar,
  { weightUnit, currency }: Pick<Organisation, 'weightUnit' | 'currency'>
) {
  const fields = columns.map(column => column.field);
  const { gather, headingOf } = cellGatherer(table, fields);
  const jobs = gatherOrders(
    table,
    line => withItemCell(gather(line), headingOf.load),
    calendar.defaultDate
  ).map(stopsOf);
  const rows = jobs.flat();
  const decimalMark = decimalMarkOf(table, rows);
  const habits = {
    decimalMark,
    readMoney: moneyReader(currency, decimalMark),
    durationUnit: durationUnitOf(headingOf.durationMin),
    weightUnits: { column: weightUnitOf(headingOf.weight), firm: weightUnit },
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
  if (rows.length > jobs.length) notices.add(NOTICES.pairs());
  const fixesByRow = groupBy(fixes, fix => fix.row);
  const readings = [...jobs];
  for (const stops of jobs) {
    const own = fixesByRow.get(stops[0]!.number);
    if (!own) continue;
    applyFixes(stops, own);
    readings.push(stops.map(stop => stop.unfixed!));
  }

  for (const row of readings.flat()) {
    if (!row.fix?.place) readPlace(row, order);
    readDetails(row, habits);
    if (readTotalLoad(row, habits)) notices.add(NOTICES.loadsRounded());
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
