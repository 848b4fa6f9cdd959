// Several reads that see the database at one moment.
import { inTransaction, type Database, type Queryable } from './database';

const BEGIN = {
  name: 'begin_snapshot',
  text: 'begin isolation level repeatable read, read only',
};

export const inSnapshot = <Result>(
  db: Database,
  read: (snapshot: Queryable) => Promise<Result>
) => inTransaction(db, read, BEGIN);
