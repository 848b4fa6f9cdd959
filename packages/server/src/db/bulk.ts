// Prepared statements that take any number of rows or keys in one parameter.
import { hash } from 'node:crypto';
import {
  and,
  eq,
  getTableColumns,
  getTableName,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Queryable } from './database';

/** `column` is in the array given for the placeholder `name`. */
export const isAnyOf = (column: PgColumn, name: string) =>
  sql`${column} = any(${sql.placeholder(name)})`;

/**
 * The same for a statement that is not prepared, where no one plan suits both
 * one value and ten thousand. Unlike `inArray`, it takes any number of values.
 */
export const isAmong = (column: PgColumn | SQL, values: unknown[]) =>
  sql`${column} = any(${sql.param([...new Set(values)])})`;

/** `isAnyOf` for short lists on busy paths. It hides their length, for which PostgreSQL would plan each call anew. */
export const isAnyOfFew = (column: PgColumn, name: string) =>
  sql`${column} = any(array(select unnest(${sql.placeholder(name)}::${sql.raw(column.getSQLType())}[])))`;

type Columns = [key: string, column: PgColumn][];

const columnsOf = (table: PgTable): Columns =>
  Object.entries(getTableColumns(table));

type OptionalKey<Row> = {
  [Key in keyof Row]-?: undefined extends Row[Key] ? Key : never;
}[keyof Row];

/** What a new row has in the columns that need no value. Spread it first: it has every key, which keeps rows of one shape. */
export const defaultsOf = <Table extends PgTable>(table: Table) =>
  ({
    ...Object.fromEntries(
      columnsOf(table).map(([key, column]) => [key, column.default ?? null])
    ),
  }) as Required<
    Pick<Table['$inferInsert'], OptionalKey<Table['$inferInsert']>>
  >;

/** The rows given as JSON for the placeholder `name`, as a table named `given` with those columns. */
function givenRows(columns: Columns, name: string) {
  const definitions = columns.map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`
  );
  return sql`json_to_recordset(${sql.placeholder(name)}) as given(${sql.raw(definitions.join())})`;
}

/** Turns a table's instants, which JSON holds as text, back into dates. */
export function dateReviver<Table extends PgTable>(table: Table) {
  const instants = columnsOf(table).flatMap(([key, column]) =>
    column.dataType === 'date' ? key : []
  );
  return (row: Record<string, unknown>) => {
    for (const key of instants) row[key] &&= new Date(row[key] as string);
    return row as Table['$inferSelect'];
  };
}

/**
 * Finds whole rows with one index look-up for each key. For a list or a plain
 * join, a plan made while the table was small would go on scanning it. A key
 * that is not unique needs the `order` of its rows. Each row comes as one JSON
 * value, which Node reads in half the time that it takes over many columns.
 */
export function rowFinder<
  Table extends PgTable,
  Key extends keyof Table['$inferSelect'],
>(table: Table, key: Key[], order?: PgColumn[]) {
  const columns = columnsOf(table);
  const keyColumns = columns.filter(([field]) => key.includes(field as Key));
  const isGiven = keyColumns.map(([field, column]) =>
    eq(column, sql`given.${sql.identifier(field)}`)
  );
  const fields = Object.fromEntries(
    columns.map(([field, column]) => [field, sql`${column}`.as(field)])
  );
  const revive = dateReviver(table);

  /** The rows as a table named `found`, for the keys in a placeholder or those that a query selects. */
  function lookUp(db: Queryable, keys: string | SQL) {
    // An unknown limit is taken for few keys. For the usual guess of 100, a growing table is planned anew at each call.
    const given =
      typeof keys === 'string'
        ? sql`select * from ${givenRows(keyColumns, keys)} limit (select null::int)`
        : keys;
    const matches = db
      .select(fields)
      .from<PgTable>(table)
      .where(and(...isGiven));
    return sql`(${given}) given cross join lateral ${order ? matches.orderBy(...order) : matches.limit(1)} found`;
  }

  /** The same as one value, so that a statement can read several tables. */
  const asList = (db: Queryable, keys: string | SQL) =>
    sql`(select coalesce(json_agg(found), '[]') from ${lookUp(db, keys)})`.mapWith(
      (rows: Record<string, unknown>[]) => rows.map(revive)
    );

  const statement = prepared(db =>
    db
      .select({ row: sql`to_json(found)`.mapWith(revive) })
      .from(lookUp(db, 'keys'))
      .prepare(`find_${getTableName(table)}_by_${key.join('_')}`)
  );
  async function find(db: Queryable, keys: Pick<Table['$inferSelect'], Key>[]) {
    if (keys.length === 0) return [];
    const found = await statement(db).execute({ keys: JSON.stringify(keys) });
    return found.map(({ row }): Table['$inferSelect'] => row);
  }
  return Object.assign(find, { lookUp, asList });
}

const newValues = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map(key => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ])
  );

interface Statement {
  execute(values: Record<string, unknown>): Promise<unknown>;
}

/** One table's part of a statement. Parts of the same name have the same SQL. */
export interface Write {
  name: string;
  build(
    db: Pick<Queryable, 'insert' | 'update'>
  ): SQLWrapper & { prepare(name: string): Statement };
  values: Record<string, unknown>;
}

/** Inserts whole rows in their order. With a `key`, a row replaces the one that shares it. */
export function rowsInto<Table extends PgTable>(
  table: Table,
  key?: PgColumn[]
) {
  const name = `${key ? 'upsert' : 'insert'}_${getTableName(table)}`;
  const build: Write['build'] = db => {
    const insert = db
      .insert<PgTable>(table)
      .select(sql`select * from ${givenRows(columnsOf(table), name)}`);
    return key
      ? insert.onConflictDoUpdate({ target: key, set: newValues(table) })
      : insert;
  };
  return (rows: Table['$inferSelect'][]): Write | null =>
    rows.length > 0
      ? { name, build, values: { [name]: JSON.stringify(rows) } }
      : null;
}

const statementsOf = prepared(() => new Map<string, Statement>());

/** Makes the writes in one statement, at whose end their foreign keys are checked. */
export function writeAll(db: Queryable, writes: (Write | null)[]) {
  const [main, ...others] = writes.filter(write => write !== null);
  if (!main) return Promise.resolve();
  const names = [main, ...others].map(write => write.name).join();
  let statement = statementsOf(db).get(names);
  if (!statement) {
    const parts = others.map(write =>
      db.$with(write.name, {}).as(write.build(db).getSQL())
    );
    statement = main
      .build(db.with(...parts))
      .prepare(`${main.name}_${hash('sha256', names).slice(0, 12)}`);
    statementsOf(db).set(names, statement);
  }
  const values = {};
  for (const write of [main, ...others]) Object.assign(values, write.values);
  return statement.execute(values);
}

/** `rowsInto`, as a statement of its own. */
export function rowWriter<Table extends PgTable>(
  table: Table,
  key?: PgColumn[]
) {
  const into = rowsInto(table, key);
  return async (db: Queryable, rows: Table['$inferSelect'][]) => {
    await writeAll(db, [into(rows)]);
  };
}
