// Tells every server process which organisations have changed, through PostgreSQL's LISTEN and NOTIFY.
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Log } from '../../config/log';
import { ownConnection, type Database } from '../../db/database';

const CHANNEL = 'vanward_changes';
const RECONNECT_MS = 1000;

/**
 * A hint only: a missed notice delays a poll until its hold ends, and loses nothing.
 * Notices follow the commit in batches, because a NOTIFY inside a transaction
 * makes all organisations commit one at a time.
 */
export class ChangeFeed extends EventEmitter<{ change: [orgId: string] }> {
  private readonly waiters = new Map<string, Set<() => void>>();
  private readonly unannounced = new Set<string>();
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
        if (payload && processId !== rows[0]?.pid) this.wake(payload);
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
  publish(orgId: string) {
    this.wake(orgId);
    this.unannounced.add(orgId);
    void this.announce();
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
      const orgIds = [...this.unannounced];
      this.unannounced.clear();
      await this.connection
        .query('select pg_notify($1, id) from unnest($2::text[]) id', [
          CHANNEL,
          orgIds,
        ])
        .catch((err: unknown) =>
          this.log.warn({ err }, 'A change was not announced')
        );
    }
    this.announcing = false;
  }

  private reconnect() {
    this.connection = null;
    if (!this.closed)
      this.reconnection = setTimeout(() => void this.listen(), RECONNECT_MS);
  }
}
