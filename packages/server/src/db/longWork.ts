// Work on whole tables, in a transaction that takes nothing from the pool and has an hour for each call.
import { sql, type SQL } from 'drizzle-orm';
import type { Log } from '../config/log';
import { inTransaction, openDatabase, type Queryable } from './database';
import { LONG_WORK_TIMEOUT_S, type PoolSettings } from './pool';

const PAGE_ROWS = sql.raw('500');

export async function inLongTransaction<Result>(
  { settings, log }: { settings: PoolSettings; log: Log },
  work: (tx: Queryable) => Promise<Result>,
  begin?: string
) {
  const db = openDatabase(
    { ...settings, DATABASE_TIMEOUT_S: LONG_WORK_TIMEOUT_S },
    log
  );
  try {
    return await inTransaction(db, work, begin);
  } finally {
    await db.$client.end();
  }
}

/** Reads a result of any size a page at a time. A transaction reads one such at once. */
export async function* readPages<Row extends Record<string, unknown>>(
  tx: Queryable,
  query: SQL
) {
  await tx.execute(sql`declare pages no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute<Row>(sql`fetch ${PAGE_ROWS} from pages`);
    if (rows.length === 0) break;
    yield rows;
  }
  await tx.execute(sql`close pages`);
}
