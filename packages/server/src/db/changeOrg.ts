// The one way to write anything that a poll reports.
import type { HistoryEntry } from '@vanward/shared';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { JobData, JobName } from '../jobs/queue';
import { isAnyOfFew, writeAll, type Write } from './bulk';
import type { ChangeFeed } from './changeFeed';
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
  /** Add the drivers whose lists it changes. */
  driverIds: Set<string>;
  /** How many events it has recorded, since it may save tasks several times. */
  eventCount: number;
  /** The firm's settings that most changes need, read with the counter. */
  uses: Omit<Awaited<ReturnType<typeof lock>>, 'seq'>;
  /** Sends one statement, and does not wait for it. Later statements see its rows, and if it fails the change does. */
  write(...writes: (Write | null)[]): void;
  /** Queues one job for each item. They exist if, and only if, the change commits. A higher priority runs sooner. */
  enqueue<Name extends JobName>(
    name: Name,
    items: JobData[Name][],
    priorities?: number[]
  ): Promise<void>;
  afterCommit: ((changes: ChangeFeed) => unknown)[];
}

/** A change finds a few rows by their keys. At the usual cost, a plan made while a table was small would go on scanning it as it grew. */
const BEGIN = 'begin; set local random_page_cost = 0.1';

const raiseCounter = prepared(db => {
  const { orgId, seq } = changeCounters;
  const { id, autoDispatch, learnTimes, requirements } = organisations;
  return db
    .update(changeCounters)
    .set({ seq: sql`${seq} + 1` })
    .from(organisations)
    .where(and(eq(orgId, sql.placeholder('orgId')), eq(id, orgId)))
    .returning({
      seq,
      autoDispatch,
      learnTimes,
      requirements,
      webhooks: exists(
        db.select().from(webhooks).where(eq(webhooks.orgId, orgId))
      ).mapWith(Boolean),
    })
    .prepare('raise_change_counter');
});

const lock = async (tx: Queryable, orgId: string) =>
  onlyRow(await raiseCounter(tx).execute({ orgId }));

const listSeqsRaised = (ids: string[], seq: number): Write => ({
  name: 'raise_list_seqs',
  values: { ids, seq },
  build: db =>
    db
      .update(members)
      .set({ listSeq: sql`${sql.placeholder('seq')}` })
      .where(isAnyOfFew(members.id, 'ids')),
});

interface Opening<Rows> {
  /** A new organisation inserts itself and its counter. */
  create?(tx: Queryable): Promise<void>;
  /** Travels with the lock, and runs once that is held. */
  read?(tx: Queryable): Promise<Rows>;
}

/**
 * Runs `work` in a transaction that first locks and raises the organisation's
 * counter. Its writes therefore happen one at a time and commit in counter
 * order, so a poll cannot skip one. Never upload, mail or solve inside it.
 */
export async function changeOrg<Result, Rows = undefined>(
  context: ServerContext,
  orgId: string,
  work: (change: OrgChange, rows: Rows) => Promise<Result>,
  { create, read }: Opening<Rows> = {}
) {
  const { db, clock, changes, jobs, sms, turns, via = null } = context;
  let written: Promise<unknown> | undefined;

  async function transact(tx: Queryable) {
    if (create) await create(tx);
    const [{ seq, ...uses }, rows] = await Promise.all([
      lock(tx, orgId),
      read?.(tx),
    ]);
    let raisedCount = 0;
    const change: OrgChange = {
      tx,
      orgId,
      canText: !!sms,
      seq,
      now: clock.now(),
      via,
      driverIds: new Set(),
      eventCount: 0,
      uses,
      afterCommit: [],
      write(...writes) {
        const ids = [...change.driverIds].slice(raisedCount);
        raisedCount += ids.length;
        if (ids.length > 0) writes.push(listSeqsRaised(ids, seq));
        written = Promise.all([written, writeAll(tx, writes)]);
        // Its failure is thrown once the transaction has ended.
        written.catch(() => undefined);
      },
      async enqueue(name, items, priorities) {
        if (items.length === 0) return;
        change.afterCommit.push(() => jobs.wakeWorker(name));
        await jobs.enqueueIn(tx, name, items, priorities);
      },
    };
    const result = await work(change, rows as Rows);
    change.write(context.keepResult?.(change, result) ?? null);
    return { change, result };
  }

  const { change, result } = await turns.writes.run({ orgId }, () =>
    inTransaction(db, transact, BEGIN).finally(() => written)
  );
  for (const topic of [orgId, ...change.driverIds])
    changes.publish(topic, change.seq);
  for (const follow of change.afterCommit) follow(changes);
  return result;
}
