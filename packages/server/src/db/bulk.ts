// Prepared statements that take any number of rows or keys in one parameter.
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Queryable } from './database';

/** `column` is in the array given for the placeholder `name`. */
export const isAnyOf = (column: PgColumn, name: string) =>
  sql`${column} = any(${sql.placeholder(name)})`;

function rowsFromJson(table: PgTable) {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rows')}) as given(${sql.raw(columns.join())})`;
}

const newValues = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map(key => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ])
  );

/** Inserts whole rows in their order. With a `key`, a row replaces the one that shares it. */
export function rowWriter<Table extends PgTable>(
  table: Table,
  key?: PgColumn[]
) {
  const statement = prepared(db => {
    const insert = db.insert<PgTable>(table).select(rowsFromJson(table));
    const write = key
      ? insert.onConflictDoUpdate({ target: key, set: newValues(table) })
      : insert;
    return write.prepare(`write_${getTableName(table)}`);
  });
  return async (db: Queryable, rows: Table['$inferSelect'][]) => {
    if (rows.length > 0)
      await statement(db).execute({ rows: JSON.stringify(rows) });
  };
}
