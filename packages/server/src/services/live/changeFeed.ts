// Tells every server process which organisations have changed, through PostgreSQL's LISTEN and NOTIFY.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { Log } from '../../config/log';
import { ownConnection, type Database } from '../../db/database';

const CHANNEL = 'vanward_changes';
const RECONNECT_MS = 1000;
const BETWEEN_BATCHES_MS = 10;

/**
 * A hint only: a missed notice delays a poll until its hold ends, and loses nothing.
 * Notices follow the commit in batches, because a NOTIFY inside a transaction
 * makes all organisations commit one at a time.
 */
export class ChangeFeed extends EventEmitter<{ change: [orgId: string] }> {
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
        const [orgId, seq] = payload?.split(' ') ?? [];
        if (orgId && processId !== rows[0]?.pid) this.hear(orgId, Number(seq));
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
  publish(orgId: string, seq: number) {
    this.unannounced.set(orgId, this.hear(orgId, seq));
    void this.announce();
  }

  /** Whether a change after `seq` has been heard of. */
  hasPassed(orgId: string, seq: number) {
    return (this.lastHeard.get(orgId) ?? 0) > seq;
  }

  /** Calls `waiter` at each change of the organisation, and on closing, until the returned function is called. */
  watch(orgId: string, waiter: () => void) {
    const waiters = this.waiters.get(orgId) ?? new Set();
    this.waiters.set(orgId, waiters.add(waiter));
    return () => {
      if (waiters.delete(waiter) && waiters.size === 0)
        this.waiters.delete(orgId);
    };
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnection);
    this.wakeAll();
    await this.connection?.end();
  }

  /** Gives the highest counter so far, as notices may overtake each other. */
  private hear(orgId: string, seq: number) {
    const highest = Math.max(seq, this.lastHeard.get(orgId) ?? 0);
    this.lastHeard.set(orgId, highest);
    this.wake(orgId);
    return highest;
  }

  private wake(orgId: string) {
    for (const waiter of [...(this.waiters.get(orgId) ?? [])]) waiter();
    this.emit('change', orgId);
  }

  private wakeAll() {
    for (const orgId of [...this.waiters.keys()]) this.wake(orgId);
  }

  private async announce() {
    if (this.announcing) return;
    this.announcing = true;
    while (this.connection && this.unannounced.size > 0) {
      const notices = [...this.unannounced].map(notice => notice.join(' '));
      this.unannounced.clear();
      await this.connection
        .query('select pg_notify($1, notice) from unnest($2::text[]) notice', [
          CHANNEL,
          notices,
        ])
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
