// A poll's cursor: how far a client has read, in which life of the database, and for which view.
import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { onlyRow, type Database } from './database';

interface Cursor {
  era: string;
  seq: number;
}

const digest = (text: string) => hash('sha256', text).slice(0, 12);

const eras = new LRUCache<Database, string>({
  max: 16,
  ttl: 1000,
  ignoreFetchAbort: true,
  async fetchMethod(db) {
    const { rows } = await db.execute<{ life: string }>(
      sql`select extract(epoch from pg_postmaster_start_time()) || pg_relation_filepath('change_counters') as life`
    );
    return digest(onlyRow(rows).life);
  },
});

/**
 * After a restore the counters count the same numbers again, so they compare
 * only within one era. Restoring a dump gives their table a new file, and
 * restoring files restarts PostgreSQL; either begins a new era.
 */
export const currentEra = (db: Database) => eras.forceFetch(db);

/** `view` names who is reading and which days. */
export function writeCursor({ era, seq }: Cursor, view: string) {
  const place = `${era}.${seq}`;
  return `${place}.${digest(`${place} ${view}`)}`;
}

/** Null if it is garbled or, where `view` is given, made for another view. */
export function readCursor(
  text: string | undefined,
  view?: string
): Cursor | null {
  const [, era, seq] = text?.match(/^(\w{12})\.(\d{1,15})\./) ?? [];
  if (!era) return null;
  const cursor = { era, seq: Number(seq) };
  return view === undefined || writeCursor(cursor, view) === text
    ? cursor
    : null;
}
