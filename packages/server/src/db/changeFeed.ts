// Tells every server process what has changed, through PostgreSQL's LISTEN and NOTIFY.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { Log } from '../config/log';
import { ownConnection, type Database } from './database';

const CHANNEL = 'vanward_changes';
const RECONNECT_MS = 1000;
const BETWEEN_BATCHES_MS = 10;

/**
 * A topic is the id of an organisation or of a driver.
 * A hint only: a missed notice delays a poll until its hold ends, and loses nothing.
 * Notices follow the commit in batches, because a NOTIFY inside a transaction
 * makes all organisations commit one at a time.
 */
export class ChangeFeed extends EventEmitter<{
  change: [topic: string];
  /** Heard only in the process that queued them. */
  deliveries: [webhook: { id: string; orgId: string }];
  /** Heard only in the process that wrote it. */
  timed: [visit: { orgId: string; endedAt: Date }];
}> {
  private readonly waiters = new Map<string, Set<() => void>>();
  private readonly unannounced = new Map<string, number>();
  private readonly lastHeard = new LRUCache<string, number>({ max: 10_000 });
  private connection: pg.Client | null = null;
  private announcing = false;
  private reconnection?: NodeJS.Timeout;
  closed = false;

  constructor(
    private readonly db: Database,
    private readonly log: Log
  ) {
    super();
  }

  async listen() {
    const connection = ownConnection(this.db);
    connection.on('error', err =>
      this.log.warn({ err }, 'Live updates interrupted')
    );
    connection.once('end', () => this.reconnect());
    try {
      await connection.connect();
      const { rows } = await connection.query<{ pid: number }>(
        'select pg_backend_pid() as pid'
      );
      connection.on('notification', ({ processId, payload }) => {
        const [topic, seq] = payload?.split(' ') ?? [];
        if (topic && processId !== rows[0]?.pid) this.hear(topic, Number(seq));
      });
      await connection.query(`listen ${CHANNEL}`);
      this.connection = connection;
      if (this.closed) await connection.end();
      this.wakeAll();
      void this.announce();
    } catch (err) {
      this.log.warn({ err }, 'Live updates could not connect');
      await connection.end();
    }
  }

  /** Call after the commit. */
  publish(topic: string, seq: number) {
    this.unannounced.set(topic, this.hear(topic, seq));
    void this.announce();
  }

  /** Whether a change after `seq` has been heard of. */
  hasPassed(topic: string, seq: number) {
    return (this.lastHeard.get(topic) ?? 0) > seq;
  }

  /** Calls `waiter` at each change of the topic, and on closing, until the returned function is called. */
  watch(topic: string, waiter: () => void) {
    const waiters = this.waiters.get(topic) ?? new Set();
    this.waiters.set(topic, waiters.add(waiter));
    return () => {
      if (waiters.delete(waiter) && waiters.size === 0)
        this.waiters.delete(topic);
    };
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnection);
    this.wakeAll();
    await this.connection?.end();
  }

  /** Gives the highest counter so far, as notices may overtake each other. */
  private hear(topic: string, seq: number) {
    const highest = Math.max(seq, this.lastHeard.get(topic) ?? 0);
    this.lastHeard.set(topic, highest);
    this.wake(topic);
    return highest;
  }

  private wake(topic: string) {
    for (const waiter of [...(this.waiters.get(topic) ?? [])]) waiter();
    this.emit('change', topic);
  }

  private wakeAll() {
    for (const topic of [...this.waiters.keys()]) this.wake(topic);
  }

  private async announce() {
    if (this.announcing) return;
    this.announcing = true;
    while (this.connection && this.unannounced.size > 0) {
      const notices = [...this.unannounced].map(notice => notice.join(' '));
      this.unannounced.clear();
      await this.connection
        .query({
          name: 'announce',
          text: 'select pg_notify($1, notice) from unnest($2::text[]) notice',
          values: [CHANNEL, notices],
        })
        .catch((err: unknown) =>
          this.log.warn({ err }, 'A change was not announced')
        );
      await sleep(BETWEEN_BATCHES_MS);
    }
    this.announcing = false;
  }

  private reconnect() {
    this.connection = null;
    if (!this.closed)
      this.reconnection = setTimeout(() => void this.listen(), RECONNECT_MS);
  }
}
