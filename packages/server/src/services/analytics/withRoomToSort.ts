// Reads at one moment, with memory for a year's rows, which would spill to disk at the default of 4 MB.
import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database';
import { inSnapshot } from '../../db/snapshot';

export const withRoomToSort = <Result>(
  db: Database,
  read: (snapshot: Queryable) => Promise<Result>
) =>
  inSnapshot(db, async snapshot => {
    await snapshot.execute(sql`set local work_mem = '64MB'`);
    return read(snapshot);
  });
