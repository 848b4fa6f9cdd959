// The firm's list of clients.
import {
  PIN_SOURCES,
  type OpeningHours,
  type TaskFields,
} from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { memberReference, orgReference } from './organisations';

interface FormerDetails {
  until: string;
  details: Partial<TaskFields>;
}

export const clients = pgTable(
  'clients',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    number: text().notNull(),
    /** Of the clients who were merged into this one. Order sheets may still use them. */
    formerNumbers: jsonb().$type<string[]>().notNull().default([]),
    /** What tasks were given before each of the last few edits, oldest first. */
    formerDetails: jsonb().$type<FormerDetails[]>().notNull().default([]),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    pinSource: text({ enum: PIN_SOURCES }),
    phone: text(),
    email: text(),
    notes: text().notNull().default(''),
    openingHours: jsonb().$type<OpeningHours>(),
    durationMin: integer(),
    usualDriverId: memberReference(),
    /** The name without case, accents or punctuation, by which the list is sorted. */
    nameKey: text().notNull(),
    /** All that a search looks through, folded in the same way. */
    searchText: text().notNull(),
    /** Two clients who share one of these may be the same. */
    likenesses: text().array().notNull().default([]),
    version: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    uniqueIndex('clients_number').on(sql`lower(${table.number})`, table.orgId),
    index('clients_by_name')
      .on(table.orgId, table.nameKey, table.id)
      .where(askedFor(table.nameKey)),
  ]
);

/** The highest number that a firm has used, so that an erased client's is not given again. */
export const clientCounters = pgTable('client_counters', {
  orgId: orgReference().primaryKey(),
  lastNumber: bigint({ mode: 'number' }).notNull(),
});
