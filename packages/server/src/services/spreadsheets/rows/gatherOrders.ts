// One row for each order: a shop's export gives an order a further line for each item.
import type { ImportCells, ImportField } from '@vanward/shared';
import type { Table } from '../columns/findTable';
import { complain, type SheetRow } from './sheetRow';

const addsOnlyLoad = (item: ImportCells, order: ImportCells) =>
  (Object.keys(item) as ImportField[]).every(
    field => field === 'load' || !item[field] || item[field] === order[field]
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
      addsOnlyLoad(cells, order.row.cells) &&
      line.join() !== order.line.join()
    ) {
      if (cells.load)
        order.row.cells.load = [order.row.cells.load, cells.load]
          .filter(Boolean)
          .join(' + ');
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
