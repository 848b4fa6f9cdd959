// Rows by key, updated so that equal rows and untouched tables keep their identity.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

export type Table<Row> = Record<string, Row>;

export const replaceRows = <Row>(
  table: Table<Row>,
  rows: Row[],
  keyOf: (row: Row) => string
): Table<Row> =>
  copyWithStructuralSharing(
    table,
    Object.fromEntries(rows.map(row => [keyOf(row), row]))
  );

export function mergeRows<Row>(
  table: Table<Row>,
  rows: Row[],
  keyOf: (row: Row) => string
): Table<Row> {
  const changed = rows
    .map(
      row =>
        [keyOf(row), copyWithStructuralSharing(table[keyOf(row)], row)] as const
    )
    .filter(([key, row]) => row !== table[key]);
  return changed.length > 0
    ? { ...table, ...Object.fromEntries(changed) }
    : table;
}

export function withoutRows<Row>(
  table: Table<Row>,
  keys: string[]
): Table<Row> {
  const gone = new Set(keys.filter(key => key in table));
  if (gone.size === 0) return table;
  return Object.fromEntries(
    Object.entries(table).filter(([key]) => !gone.has(key))
  );
}
