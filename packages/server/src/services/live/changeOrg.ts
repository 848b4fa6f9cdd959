// The one way to write anything that a poll reports.
import { eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  inTransaction,
  onlyRow,
  prepared,
  type Queryable,
} from '../../db/database';
import { changeCounters } from '../../db/schema';

export interface OrgChange {
  tx: Queryable;
  orgId: string;
  /** Stamp it on every row that polls should pick up. */
  seq: number;
  now: Date;
}

export const raiseCounters = (db: Queryable, which: SQL) =>
  db
    .update(changeCounters)
    .set({ seq: sql`${changeCounters.seq} + 1` })
    .where(which)
    .returning();

const raiseCounter = prepared(db =>
  raiseCounters(db, eq(changeCounters.orgId, sql.placeholder('orgId'))).prepare(
    'raise_change_counter'
  )
);

/**
 * Runs `work` in a transaction that first locks and raises the organisation's
 * counter. Its writes therefore happen one at a time and commit in counter
 * order, so a poll cannot skip one. Never upload, mail or solve inside it.
 */
export async function changeOrg<Result>(
  { db, clock, changes }: ServerContext,
  orgId: string,
  work: (change: OrgChange) => Promise<Result>
) {
  const committed = await inTransaction(db, async tx => {
    const { seq } = onlyRow(await raiseCounter(tx).execute({ orgId }));
    return { seq, result: await work({ tx, orgId, seq, now: clock.now() }) };
  });
  changes.publish(orgId, committed.seq);
  return committed.result;
}
