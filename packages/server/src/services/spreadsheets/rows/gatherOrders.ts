// One row for each order: a shop's export gives an order a further line for each item.
import type { ImportCells, ImportField } from '@vanward/shared';
import type { Table } from '../columns/findTable';
import { complain, type SheetRow } from './sheetRow';

/** What each item may add to its order, and how it is joined on. */
const PER_ITEM = { load: ' + ', notes: '\n' };

function addItem(item: ImportCells, order: ImportCells) {
  const isNew = { load: true, notes: !order.notes?.includes(item.notes ?? '') };
  for (const field of ['load', 'notes'] as const)
    if (item[field] && isNew[field])
      order[field] = [order[field], item[field]]
        .filter(Boolean)
        .join(PER_ITEM[field]);
}

const isItemOf = (item: ImportCells, order: ImportCells) =>
  (Object.keys(item) as ImportField[]).every(
    field => field in PER_ITEM || !item[field] || item[field] === order[field]
  );

/** A separator typed inside a cell pushes the rest of its row one column along. */
function overflowTest({ separator, headings, rows }: Table) {
  const shortest = Math.min(...rows.map(row => row.cells.length));
  const usual =
    separator === '\t'
      ? Infinity
      : Math.max(headings.length, rows.length > 1 ? shortest : 0);
  return (cells: string[]) =>
    cells.length > usual || cells.findLastIndex(Boolean) >= headings.length;
}

export function gatherOrders(
  table: Table,
  gather: (cells: string[]) => ImportCells
) {
  const overflows = overflowTest(table);
  const rows: SheetRow[] = [];
  const orders = new Map<
    string | undefined,
    { row: SheetRow; line: string[] }
  >();
  for (const { number, cells: line } of table.rows) {
    const cells = gather(line);
    const order = orders.get(cells.reference);
    // A line repeated whole is a slip rather than another item, and is reported as a duplicate.
    if (
      order &&
      isItemOf(cells, order.row.cells) &&
      line.join() !== order.line.join()
    ) {
      addItem(cells, order.row.cells);
      continue;
    }
    const row: SheetRow = {
      number,
      cells,
      fields: {},
      window: {},
      pinSettled: false,
      problems: [],
    };
    if (overflows(line))
      complain(
        row,
        'address',
        `This row has more cells than there are headings. A cell that holds “${table.separator}” needs quotation marks around it.`
      );
    if (cells.reference && !order) orders.set(cells.reference, { row, line });
    rows.push(row);
  }
  return rows;
}
