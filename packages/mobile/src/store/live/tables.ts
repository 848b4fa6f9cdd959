// Rows by key, updated so that equal rows and untouched tables keep their identity.
import { freeze } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import isEqual from 'fast-deep-equal';
import { shallowEqual } from 'react-redux';

export type Table<Row> = Record<string, Row>;

/** Most rows of a whole answer are held already, and comparing is much quicker than copying. Immer looks into nothing frozen. */
const entriesFor = <Row>(
  table: Table<Row>,
  rows: Row[],
  keyOf: (row: Row) => string
) =>
  rows.map(row => {
    const key = keyOf(row);
    const held = table[key];
    const kept =
      held && isEqual(held, row) ? held : copyWithStructuralSharing(held, row);
    return [key, freeze(kept)] as const;
  });

export function replaceRows<Row>(
  table: Table<Row>,
  rows: Row[],
  keyOf: (row: Row) => string
): Table<Row> {
  const replaced = Object.fromEntries(entriesFor(table, rows, keyOf));
  return shallowEqual(table, replaced) ? table : replaced;
}

export function mergeRows<Row>(
  table: Table<Row>,
  rows: Row[],
  keyOf: (row: Row) => string
): Table<Row> {
  const changed = entriesFor(table, rows, keyOf).filter(
    ([key, row]) => row !== table[key]
  );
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
