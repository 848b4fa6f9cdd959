// Writes that were sent with an Idempotency-Key, kept for a day so that a repeat gets the first answer.
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const idempotentWrites = pgTable(
  'idempotent_writes',
  {
    /** A digest of the caller's token, their key and the request. */
    id: text().primaryKey(),
    startedAt: instant().notNull(),
    /** Encrypted. Null while the write is running. */
    outcome: text(),
    /** The record that the answer is, and the clients that it names, by which an erasure finds it. */
    subjectIds: text().array().notNull().default([]),
  },
  table => [index().on(table.startedAt)]
);
