// The one way to write anything that a poll reports.
import type { HistoryEntry } from '@vanward/shared';
import { eq, exists, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import type { JobData, JobName } from '../jobs/queue';
import { isAnyOfFew } from './bulk';
import { inTransaction, onlyRow, prepared, type Queryable } from './database';
import { changeCounters, members, organisations, webhooks } from './schema';

export interface OrgChange {
  tx: Queryable;
  orgId: string;
  /** The server has a channel for texts. */
  canText: boolean;
  /** Stamp it on every row that polls should pick up. */
  seq: number;
  now: Date;
  via: HistoryEntry['via'];
  /** The drivers whose lists it changes. The writers in `services/rows` add to it. */
  driverIds: Set<string>;
  /** The webhooks for which it queues deliveries. */
  webhookIds: Set<string>;
  /** When each visit ended whose time at the door it sets or takes back. */
  timedVisits: Date[];
  /** Read with the counter, so that a firm pays no statement for what it does not use. */
  uses: { webhooks: boolean; autoDispatch: boolean; learning: boolean };
  /** Queues one job for each item. They exist if, and only if, the change commits. A higher priority runs sooner. */
  enqueue<Name extends JobName>(
    name: Name,
    items: JobData[Name][],
    priorities?: number[]
  ): Promise<void>;
}

const firmsSetting = (db: Queryable, on: PgColumn) =>
  sql<boolean>`${db.select({ on }).from(organisations).where(eq(organisations.id, changeCounters.orgId))}`;

const raiseCounter = prepared(db =>
  db
    .update(changeCounters)
    .set({ seq: sql`${changeCounters.seq} + 1` })
    .where(eq(changeCounters.orgId, sql.placeholder('orgId')))
    .returning({
      seq: changeCounters.seq,
      webhooks: exists(
        db
          .select({ id: webhooks.id })
          .from(webhooks)
          .where(eq(webhooks.orgId, changeCounters.orgId))
      ).mapWith(Boolean),
      autoDispatch: firmsSetting(db, organisations.autoDispatch),
      learning: firmsSetting(db, organisations.learnTimes),
    })
    .prepare('raise_change_counter')
);

const raiseListSeqs = prepared(db =>
  db
    .update(members)
    .set({ listSeq: sql`${sql.placeholder('seq')}` })
    .where(isAnyOfFew(members.id, 'ids'))
    .prepare('raise_list_seqs')
);

/**
 * Runs `work` in a transaction that first locks and raises the organisation's
 * counter. Its writes therefore happen one at a time and commit in counter
 * order, so a poll cannot skip one. Never upload, mail or solve inside it.
 * A new organisation inserts itself and its counter in `create`.
 */
export async function changeOrg<Result>(
  context: ServerContext,
  orgId: string,
  work: (change: OrgChange) => Promise<Result>,
  create?: (tx: Queryable) => Promise<void>
) {
  const { db, clock, changes, jobs, sms, turns, via = null } = context;
  const driverIds = new Set<string>();
  const webhookIds = new Set<string>();
  const timedVisits: Date[] = [];
  const queued = new Set<JobName>();
  async function write(tx: Queryable) {
    await create?.(tx);
    const { seq, ...uses } = onlyRow(await raiseCounter(tx).execute({ orgId }));
    const result = await work({
      tx,
      orgId,
      canText: !!sms,
      seq,
      now: clock.now(),
      via,
      driverIds,
      webhookIds,
      timedVisits,
      uses,
      async enqueue(name, items, priorities) {
        if (items.length === 0) return;
        queued.add(name);
        await jobs.enqueueIn(tx, name, items, priorities);
      },
    });
    await Promise.all([
      driverIds.size > 0 &&
        raiseListSeqs(tx).execute({ seq, ids: [...driverIds] }),
      context.beforeCommit?.(tx, result),
    ]);
    return { seq, result };
  }
  const { seq, result } = await turns.writes.run({ orgId }, () =>
    inTransaction(db, write)
  );
  for (const topic of [orgId, ...driverIds]) changes.publish(topic, seq);
  for (const name of queued) jobs.wakeWorker(name);
  for (const id of webhookIds) changes.emit('deliveries', { id, orgId });
  for (const endedAt of timedVisits) changes.emit('timed', { orgId, endedAt });
  return result;
}
