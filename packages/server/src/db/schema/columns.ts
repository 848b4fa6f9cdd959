// Column types that many tables use.
import { sql } from 'drizzle-orm';
import { bigint, timestamp, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The organisation's change counter when the row last changed. Polls select by it. */
export const changeSeq = () => bigint({ mode: 'number' }).notNull();

/**
 * Always true, but keeps an index from queries that do not name the column.
 * Planning on a nearly empty table, PostgreSQL would take it for look-ups by id.
 */
export const askedFor = (column: AnyPgColumn) => sql`${column} is not null`;
