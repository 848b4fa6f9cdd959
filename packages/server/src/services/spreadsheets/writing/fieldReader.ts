// Reads only the fields that an export shows. Whole rows take several times as long, in PostgreSQL and here.
import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { dateReviver, rowFinder } from '../../../db/bulk';
import { onlyRow, prepared, type Queryable } from '../../../db/database';

/** Like `rowFinder`, within one organisation. The rows come in the order of their keys. */
export function fieldReader<
  Table extends PgTable,
  Key extends keyof Table['$inferSelect'] & string,
  Field extends keyof Table['$inferSelect'] & string,
>(
  statementName: string,
  table: Table,
  key: Key[],
  fields: Field[],
  order?: PgColumn[]
) {
  type Row = Table['$inferSelect'];
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const { lookUp } = rowFinder(table, ['orgId', ...key], order);
  const revive = dateReviver(table);
  const selected = sql.raw(fields.map(field => `found."${field}"`).join());
  const lists = key.map(
    name =>
      sql`unnest(${sql.placeholder(name)}::${sql.raw(columns[name]!.getSQLType())}[]) as ${sql.identifier(name)}`
  );
  const given = sql`select ${sql.placeholder('orgId')}::uuid as "orgId", ${sql.join(lists, sql`, `)}`;
  const statement = prepared(db =>
    db
      .select({
        rows: sql<Record<string, unknown>[]>`coalesce(json_agg(shown), '[]')`,
      })
      .from(sql`(select ${selected} from ${lookUp(db, given)}) shown`)
      .prepare(statementName)
  );

  return async (db: Queryable, orgId: string, keys: Pick<Row, Key>[]) => {
    const values = Object.fromEntries(
      key.map(name => [name, keys.map(row => row[name])])
    );
    const { rows } = onlyRow(await statement(db).execute({ ...values, orgId }));
    return rows.map(revive) as Pick<Row, Field>[];
  };
}

export type RowOf<Reader extends (...args: never[]) => Promise<unknown[]>> =
  Awaited<ReturnType<Reader>>[number];
