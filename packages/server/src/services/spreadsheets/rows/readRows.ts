// Everything that a table says by itself, before the database is asked about any of it.
import type { ImportColumns, ImportFix } from '@vanward/shared';
import { decimalMarkIn, durationUnitOf } from '../cells/numbers';
import { quote, shorten } from '../cells/text';
import type { Table } from '../columns/findTable';
import { cellGatherer } from '../columns/gatherCells';
import { fieldsNamedBy, isAboutPickup } from '../columns/rankHeading';
import { gatherOrders } from './gatherOrders';
import { readDetails, readTotalLoad } from './readDetails';
import { readPlace } from './readPlace';
import { readSchedules, type Calendar } from './readSchedules';
import type { SheetRow } from './sheetRow';

const EXAMPLE_LENGTH = 60;
const ROUNDED = 'Loads are whole numbers, so fractions were rounded up.';
const PICKUPS_LEFT =
  'Each row became a stop at its drop-off. Its pickup address was left out.';
const checkLetters = (words: string[]) =>
  `Check the letters in ${words.map(quote).join(', ')}. If they are wrong, save the file as CSV UTF-8.`;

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

function applyFix(row: SheetRow, { cells, place }: ImportFix) {
  Object.assign(row.cells, cells);
  if (place)
    Object.assign(row, {
      fields: { ...place },
      pinSettled: true,
      problems: [],
    });
}

const describeColumns = ({ headings, rows }: Table, columns: ImportColumns) =>
  headings.map((heading, index) => ({
    heading: shorten(heading, EXAMPLE_LENGTH),
    example: shorten(
      rows.find(row => row.cells[index])?.cells[index] ?? '',
      EXAMPLE_LENGTH
    ),
    field: columns[index] ?? null,
  }));

export function readRows(
  table: Table,
  chosen: ImportColumns,
  fixes: ImportFix[],
  calendar: Calendar
) {
  const { gather, headingOf } = cellGatherer(table.headings, chosen);
  const rows = gatherOrders(table, gather);
  const habits = {
    decimalMark: decimalMarkOf(table, rows),
    durationUnit: durationUnitOf(headingOf.durationMin),
  };
  const order = {
    numberFirst: chosen.indexOf('houseNumber') < chosen.indexOf('address'),
    postcodeFirst: chosen.indexOf('postcode') < chosen.indexOf('town'),
  };
  const fixesByRow = new Map(fixes.map(fix => [fix.row, fix]));
  const notices = new Set<string>();
  if (table.guessedWords?.length) notices.add(checkLetters(table.guessedWords));

  for (const row of rows) {
    const fix = fixesByRow.get(row.number);
    if (fix) applyFix(row, fix);
    if (!row.pinSettled) readPlace(row, order);
    readDetails(row, habits);
    if (readTotalLoad(row, habits)) notices.add(ROUNDED);
  }
  const dateQuestion = readSchedules(rows, calendar);

  const columns = describeColumns(table, chosen);
  const leftOut = columns.filter(({ field, example }) => example && !field);
  if (
    leftOut.some(
      ({ heading }) =>
        isAboutPickup(heading) && fieldsNamedBy(heading).has('address')
    )
  )
    notices.add(PICKUPS_LEFT);
  const usualType = isAboutPickup(headingOf.address ?? '')
    ? ('pickup' as const)
    : ('delivery' as const);
  return {
    rows,
    columns,
    headingOf,
    usualType,
    dateQuestion,
    notices: [...notices],
  };
}
