// An order's items in one cell: a line such as "2 × Chair [4006381333931]" for each, or a list as people type it.
import {
  hasOwnIds,
  MAX_ITEMS,
  t,
  type ImportCells,
  type Item,
} from '@vanward/shared';
import { NIL, v5 as nameBasedId } from 'uuid';
import { readLoad, type DecimalMark } from './numbers';
import { CellProblem, tidyText } from './text';
import { readCode } from './words';

const LONGEST_NAME = 200;
const OWN_LINE = /^(\d[^×]{0,20}) × (.+)$/;
/** A comma parts two items only beside a count, as a name may hold one too. */
const BETWEEN_ITEMS = /[;|]|,(?= ?\d+ ?[x×] )|(?<= [x×] ?\d+),/i;
const COUNT_FIRST = /^(?<count>\d+) ?[x×] (?<name>\D.*)$/i;
const COUNT_LAST = /^(?<name>.*\D) [x×] ?(?<count>\d+)$/i;
const IN_PIECES = /^[\d ,.'’]+(x|pcs?|ea|each|units?|stk|st|uds?)?\.?$/i;

// eslint-disable-next-line words/untranslated -- An item's id is made from its name, and must not depend on who imports it.
const UNNAMED_ITEM = 'Parcel';

/** Empty brackets keep a name that ends in brackets from being read as a barcode. */
function lineOf(count: string | number, name: string, barcode?: string | null) {
  const ending = barcode || name.endsWith(']') ? ` [${barcode ?? ''}]` : '';
  return `${count} × ${name}${ending}`.replace(/\s+/g, ' ');
}

export const writeItems = (items: Item[]) =>
  items
    .map(({ quantity, name, barcode }) => lineOf(quantity, name, barcode))
    .join('\n');

/** What one line of a sheet says in up to three columns, as such a cell. Barcodes with no name are a parcel each. */
export function itemCellOf({
  items = '',
  itemQuantity,
  barcode = '',
}: ImportCells) {
  if (!items)
    return (barcode.match(/[^,;|\s][^,;|\n]*/g) ?? [])
      .map(code => lineOf(1, UNNAMED_ITEM, code.trim()))
      .join('\n');
  const isList = /[\n;]/.test(items) || COUNT_FIRST.test(items);
  const count = /^\d/.test(itemQuantity ?? '') ? itemQuantity : undefined;
  return !barcode && (isList || !count)
    ? items
    : lineOf(count ?? 1, items, barcode);
}

function partsOf(line: string) {
  const [, count, rest = ''] = OWN_LINE.exec(line) ?? [];
  const bracket = rest.endsWith(']') ? rest.lastIndexOf(' [') : -1;
  if (count && bracket > 0)
    return {
      count,
      name: rest.slice(0, bracket),
      barcode: rest.slice(bracket + 2, -1),
    };
  if (count) return { count, name: rest, barcode: '' };
  return line.split(BETWEEN_ITEMS).flatMap(piece => {
    const name = piece.trim();
    return name
      ? {
          count: '1',
          name,
          barcode: '',
          ...(COUNT_FIRST.exec(name) ?? COUNT_LAST.exec(name))?.groups,
        }
      : [];
  });
}

/** Ids follow from names and barcodes, so the same sheet gives the same items each time. A measure, such as 1.5 kg, is one item. */
export function readItems(text: string, mark?: DecimalMark) {
  const items = new Map<string, Item>();
  for (const part of text.split('\n').flatMap(partsOf)) {
    const amount = readLoad(part.count, mark);
    if (amount === 0) continue;
    const isCount = Number.isInteger(amount) && IN_PIECES.test(part.count);
    const fullName = isCount ? part.name : `${part.name} (${part.count})`;
    const name = fullName.slice(0, LONGEST_NAME).replace(/\p{Surrogate}/gu, '');
    const barcode = readCode(part.barcode);
    const id = nameBasedId(Buffer.from(`${name}\n${barcode}`), NIL);
    const quantity = (items.get(id)?.quantity ?? 0) + (isCount ? amount : 1);
    items.set(id, { id, name, quantity, ...(barcode && { barcode }) });
    if (items.size > MAX_ITEMS)
      throw new CellProblem(
        t('A task can list at most {max} items.', { max: MAX_ITEMS })
      );
  }
  return [...items.values()];
}

/** An item that a task already has keeps its id, which its printed label and its place in the van depend on. */
export function withStoredIds(items: Item[], stored: Item[]) {
  const keyOf = ({ name, barcode }: Item) => tidyText(lineOf(1, name, barcode));
  const ids = new Map(stored.map(item => [keyOf(item), item.id]));
  const kept = items.map(item => ({
    ...item,
    id: ids.get(keyOf(item)) ?? item.id,
  }));
  return hasOwnIds(kept) ? kept : items;
}
