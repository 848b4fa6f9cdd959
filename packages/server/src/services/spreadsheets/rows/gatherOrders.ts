// One row for each order: a shop's export gives an order a further line for each item.
import { t, type ImportCells, type ImportField } from '@vanward/shared';
import { itemCellOf } from '../cells/items';
import type { Table } from '../columns/findTable';
import { readHeading } from '../columns/readHeading';
import type { GridRow } from '../reading/grid';
import { complain, type SheetRow } from './sheetRow';

interface Order {
  row: SheetRow;
  /** What each of its lines says about its goods. */
  items: Set<string>;
}

/** What each item may add to its order, and how it is joined on. */
const PER_ITEM = { load: ' + ', weight: ' + ', items: '\n', notes: '\n' };

const GOODS_WORDS = ['item', 'items', 'sku', 'barcode', 'description'] as const;

/** Makes one cell of a line's item, quantity and barcode. A lone quantity is both the item's and the load. */
export function withItemCell(line: ImportCells, loadHeading = ''): ImportCells {
  const { itemQuantity, barcode, ...cells } = line;
  if (cells.items === undefined && barcode === undefined) return cells;
  const { words } = readHeading(loadHeading);
  const loadCountsItems = words.has('quantity') && !words.has('parcels');
  const count = itemQuantity ?? (loadCountsItems ? cells.load : '');
  return { ...cells, items: itemCellOf({ ...line, itemQuantity: count }) };
}

function addItem(item: ImportCells, order: ImportCells) {
  const isNew = {
    load: true,
    weight: true,
    items: true,
    notes: !order.notes?.includes(item.notes ?? ''),
  };
  for (const field of ['load', 'weight', 'items', 'notes'] as const)
    if (item[field] && isNew[field])
      order[field] = [order[field], item[field]]
        .filter(Boolean)
        .join(PER_ITEM[field]);
}

/** A further item leaves the address to its first line, or names other goods. Otherwise the order was entered twice. */
function isItemOf({ row, items }: Order, cells: ImportCells, goods: string) {
  const agrees = (Object.keys(cells) as ImportField[]).every(
    field =>
      field in PER_ITEM || !cells[field] || cells[field] === row.cells[field]
  );
  return (
    agrees && (!items.has(goods) || (!!row.cells.address && !cells.address))
  );
}

/** A separator typed inside a cell pushes the rest of its row one column along. One left at a row's end pushes nothing. */
function overflowTest({ headings, rows }: Table) {
  const shortest = Math.min(...rows.map(row => row.cells.length));
  const usual = Math.max(headings.length, rows.length > 1 ? shortest : 0);
  return ({ cells, splitsText }: GridRow) =>
    (splitsText && cells.length > usual) ||
    cells.findLastIndex(Boolean) >= headings.length;
}

export function gatherOrders(
  table: Table,
  gather: (cells: string[]) => ImportCells,
  defaultDate: string
) {
  const overflows = overflowTest(table);
  const aboutGoods = table.headings.map(heading => {
    const { words } = readHeading(heading);
    return GOODS_WORDS.some(word => words.has(word));
  });
  const rows: SheetRow[] = [];
  const orders = new Map<string | undefined, Order>();
  for (const line of table.rows) {
    const cells = gather(line.cells);
    const goods = line.cells
      .filter((cell, index) => cell && aboutGoods[index])
      .join();
    const order = orders.get(cells.reference);
    if (order && isItemOf(order, cells, goods)) {
      addItem(cells, order.row.cells);
      order.items.add(goods);
      continue;
    }
    const row: SheetRow = {
      number: line.number,
      cells,
      fields: {},
      day: defaultDate,
      problems: [],
    };
    if (overflows(line))
      complain(
        row,
        'address',
        t(
          'This row has more cells than there are headings. A cell that holds “{separator}” needs quotation marks around it.',
          { separator: table.separator! }
        )
      );
    if (cells.reference)
      orders.set(cells.reference, { row, items: new Set([goods]) });
    rows.push(row);
  }
  return rows;
}
