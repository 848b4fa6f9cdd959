// The connection pool, with a time limit on every call.
import { Socket } from 'node:net';
import pg from 'pg';
import type { Log } from '../config/log';

export interface PoolSettings {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  DATABASE_TIMEOUT_S: number;
}

/** For migrations, a map import and deleting a firm, which work on whole tables. */
export const LONG_WORK_TIMEOUT_S = 3600;

/** PostgreSQL cancels a slow statement itself. If not even that is heard by this much later, the socket is dead. */
const SILENCE_MS = 2000;

/** node-postgres gives this no code. */
const SILENT_SOCKET = 'Query read timeout';

/** Sends the statements of one tick in one packet. node-postgres corks its socket only for one prepared statement at a time. */
class GatheringSocket extends Socket {
  override write(...args: [Uint8Array]) {
    if (!this.writableCorked) {
      this.cork();
      this.uncork();
    }
    return super.write(...args);
  }

  override uncork() {
    process.nextTick(() => super.uncork());
  }
}

export function openPool(settings: PoolSettings, log: Log) {
  const timeoutMs = settings.DATABASE_TIMEOUT_S * 1000;
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    application_name: 'vanward',
    connectionTimeoutMillis: 15_000,
    // A new connection must prepare and plan every statement again.
    idleTimeoutMillis: 120_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Statements sent together take one round trip, and a call that times out closes its connection.
    pipeline: true,
    query_timeout: timeoutMs + SILENCE_MS,
    // Set by statement, since PgBouncer refuses them as start-up parameters. The second frees the locks of a dead socket.
    onConnect: client =>
      client.query(
        `set statement_timeout = ${timeoutMs}; set idle_in_transaction_session_timeout = ${timeoutMs}`
      ),
    stream() {
      const socket = new GatheringSocket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
  });
  // An unheard error from a cut connection would end the process, whether it is idle or in use.
  const report = (err: Error) => log.warn({ err }, 'Database connection lost');
  pool.on('connect', client => client.on('error', report));
  pool.on('error', () => undefined);
  // A failover silences every socket at once. Finding that out one by one would cost a time limit each.
  pool.on('release', (error?: Error) => {
    if (error?.message !== SILENT_SOCKET) return;
    for (const socket of sockets) socket.destroy();
  });
  return pool;
}
