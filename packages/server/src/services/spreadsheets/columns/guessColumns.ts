// Guesses what each column holds, from its heading and, where that can mislead, from its cells.
import type { ImportColumns, ImportField } from '@vanward/shared';
import { isBlank } from '../cells/text';
import { cellsSuit, looksLikeAddress, mostly } from './cellsSuit';
import type { Table } from './findTable';
import { HEADINGS } from './headings';
import { fieldsNamedBy, headingKey, isAboutPickup } from './rankHeading';

interface Column {
  heading: string;
  key: string;
  ranks: Map<ImportField, number>;
  values: string[];
  field: ImportField | null;
}

/** These may have several columns: joined, or the first that is filled. */
const REPEATABLE: ImportField[] = [
  'notes',
  'addressExtra',
  'clientPhone',
  'driver',
];
const NEED_NO_ADDRESS: ImportColumns = [
  'id',
  'reference',
  'lat',
  'coordinates',
];
const NAME_PARTS =
  /^(shipping|recipient|customer|client|contact)?(firstname|lastname|surname|vorname|nachname|prenom)$/;
/** Beside a column of notes, these tend to be the office's own rather than the driver's. */
const OFFICE_NOTES = /^(remarks|bemerkungen|remarques)$/;
const BARE_NUMBER = /^(number|no|nr|num|numero|n)$/;

export const isNamePart = (heading: string) =>
  NAME_PARTS.test(headingKey(heading));

function claim(columns: Column[], field: ImportField) {
  const candidates = columns
    .filter(
      column =>
        !column.field && column.ranks.has(field) && cellsSuit(column, field)
    )
    .sort(
      (a, b) =>
        Number(!a.values.length) - Number(!b.values.length) ||
        a.ranks.get(field)! - b.ranks.get(field)!
    );
  const [best, ...others] = candidates;
  if (best) best.field = field;
  if (REPEATABLE.includes(field))
    for (const column of others)
      if (!OFFICE_NOTES.test(column.key)) column.field = field;
  return best;
}

/** "No." beside streets that have no numbers of their own. */
function claimHouseNumber(columns: Column[], street: Column) {
  if (mostly(street.values, value => /\d/.test(value))) return;
  const at = columns.indexOf(street);
  const number = [columns[at + 1], columns[at - 1]].find(
    column => column && BARE_NUMBER.test(column.key)
  );
  if (number) number.field ??= 'houseNumber';
}

function claimAddressByLook(columns: Column[]) {
  if (columns.some(({ field }) => NEED_NO_ADDRESS.includes(field))) return;
  const likely = columns.find(
    column =>
      !column.field &&
      !column.key.startsWith('billing') &&
      mostly(column.values, looksLikeAddress)
  );
  if (likely) likely.field = 'address';
}

export function guessColumns({ headings, rows }: Table): ImportColumns {
  const columns = headings.map((heading, index): Column => ({
    heading,
    key: headingKey(heading),
    ranks: fieldsNamedBy(heading),
    values: rows
      .map(row => row.cells[index] ?? '')
      .filter(cell => !isBlank(cell)),
    field: isNamePart(heading) ? 'clientName' : null,
  }));
  const named = (key: string) => columns.find(column => column.key === key);

  const fromShopify = ['shippingname', 'lineitemname', 'lineitemquantity'].some(
    named
  );
  const orderNumber = fromShopify && named('name');
  if (orderNumber) orderNumber.ranks = new Map([['reference', -Infinity]]);

  const address = claim(columns, 'address');
  // A row with both ends of a trip is a stop at its drop-off, and borrows nothing from the other.
  const usable = columns.filter(
    column =>
      !address ||
      isAboutPickup(address.heading) ||
      !isAboutPickup(column.heading) ||
      column.ranks.has('isPickup')
  );
  for (const field of Object.keys(HEADINGS) as ImportField[])
    if (field !== 'address') claim(usable, field);
  if (address) claimHouseNumber(columns, address);
  else claimAddressByLook(columns);
  return columns.map(column => column.field);
}
