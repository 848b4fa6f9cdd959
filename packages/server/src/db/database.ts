// The database, transactions and prepared statements.
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../config/log';
import { memoize } from '../memoize';
import { openPool, type PoolSettings } from './pool';

/** The pool, or one connection inside a transaction. */
export type Queryable = NodePgDatabase & { $client: Pick<pg.Pool, 'query'> };
export type Database = NodePgDatabase & { $client: pg.Pool };

const casing = 'snake_case';

export const openDatabase = (settings: PoolSettings, log: Log): Database =>
  drizzle({ client: openPool(settings, log), casing });

/**
 * Builds a hot statement once for the pool and once for each connection:
 * `const byId = prepared(db => db.select()….prepare('name'))`, then `byId(tx).execute({ id })`.
 */
export const prepared = <Statement>(build: (db: Queryable) => Statement) =>
  memoize(build);

const overConnection = memoize((client: pg.PoolClient): Queryable =>
  drizzle({ client, casing })
);

/** Unlike `db.transaction`, it hands out the same object for a connection each time, so `prepared` can reuse its work. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
  begin = 'begin'
) {
  const client = await db.$client.connect();
  try {
    // Not waiting saves a round trip. Should it fail, `work` must not go on outside a transaction.
    client.query(begin).catch(() => client.end());
    const result = await work(overConnection(client));
    // After a failed statement that `work` did not hear of, PostgreSQL rolls back without a word.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT')
      throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    // It fails only on a lost connection, which the pool discards.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

/** The row of a statement that always yields one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** A connection outside the pool, for work that holds it for long. */
export const ownConnection = (db: Database, options?: pg.ClientConfig) =>
  new pg.Client({ ...db.$client.options, ...options });
