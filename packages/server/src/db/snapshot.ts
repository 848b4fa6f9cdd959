// Several reads that see the database at one moment.
import { inTransaction, type Database, type Queryable } from './database';

export const inSnapshot = <Result>(
  db: Database,
  read: (snapshot: Queryable) => Promise<Result>
) =>
  inTransaction(db, read, 'begin isolation level repeatable read, read only');
