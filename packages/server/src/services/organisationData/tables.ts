// Works out from the schema which rows are an organisation's, so that a new table is downloaded and deleted with the rest.
import { eq, getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, PgTable, type PgColumn } from 'drizzle-orm/pg-core';
import * as schema from '../../db/schema';

const { members, organisations } = schema;

const list = (columns: PgColumn[]) => sql.join(columns, sql`, `);

/** The rows that each row must have: by its foreign keys, or by a `memberId` that is too busy to have one. */
function parentsOf(table: PgTable) {
  const { memberId } = getTableColumns(table);
  return [
    ...getTableConfig(table).foreignKeys.map(key => key.reference()),
    ...(memberId
      ? [
          {
            columns: [memberId],
            foreignTable: members,
            foreignColumns: [members.id],
          },
        ]
      : []),
  ].filter(({ columns }) => columns.every(column => column.notNull));
}

/** Undefined for a table that belongs to the server as a whole. */
function rowsOf(table: PgTable, orgId: string): SQL | undefined {
  if (table === organisations) return eq(organisations.id, orgId);
  const own = getTableColumns(table).orgId;
  if (own) return eq(own, orgId);
  for (const { columns, foreignTable, foreignColumns } of parentsOf(table)) {
    const parents = rowsOf(foreignTable, orgId);
    if (parents)
      return sql`(${list(columns)}) in (select ${list(foreignColumns)} from ${foreignTable} where ${parents})`;
  }
  return undefined;
}

/** Every table with rows of an organisation, and the condition that finds this one's. */
export const tablesOf = (orgId: string) =>
  Object.values<unknown>(schema)
    .filter(value => is(value, PgTable))
    .flatMap(table => {
      const where = rowsOf(table, orgId);
      return where ? { table, where } : [];
    });

/** Selects the `key` and `mime` of each of its stored files, which are named by columns called `…storageKey`. */
export function filesOf(orgId: string) {
  const selects = tablesOf(orgId).flatMap(({ table, where }) => {
    const columns = getTableColumns(table);
    return Object.entries(columns)
      .filter(([name]) => /storageKey$/i.test(name))
      .map(
        ([, key]) =>
          sql`select ${key}::text as key, ${columns.mime ?? sql`null`} as mime from ${table} where ${where} and ${key} is not null`
      );
  });
  return sql.join(selects, sql` union `);
}

export type StoredFile = { key: string; mime: string | null };
