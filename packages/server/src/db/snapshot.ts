// Several reads that see the database at one moment.
import { sql } from 'drizzle-orm';
import { inTransaction, type Database, type Queryable } from './database';

export const inSnapshot = <Result>(
  db: Database,
  read: (snapshot: Queryable) => Promise<Result>
) =>
  inTransaction(db, async tx => {
    await tx.execute(
      sql`set transaction isolation level repeatable read, read only`
    );
    return read(tx);
  });
