// Webhooks, and their deliveries: one table is both the queue and the log.
import { DELIVERY_FAULTS, WEBHOOK_EVENTS } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { apiKeys, orgReference } from './organisations';

export const webhooks = pgTable(
  'webhooks',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: orgReference(),
    keyId: uuid().references(() => apiKeys.id, { onDelete: 'cascade' }),
    /** The sender whose tasks alone it carries, if its key is a shop's. */
    shopId: uuid(),
    url: text().notNull(),
    /** Stored as it is, because every delivery is signed with it. */
    secret: text().notNull(),
    failingSince: instant(),
    pausedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [index('webhooks_org').on(table.orgId)]
);

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: 'cascade' }),
    /** A version 7 UUID, so ids sort in the order of queueing. */
    id: uuid().notNull(),
    taskId: uuid(),
    type: text({ enum: WEBHOOK_EVENTS }).notNull(),
    timestamp: instant().notNull(),
    data: jsonb().$type<Record<string, unknown>>().notNull(),
    createdAt: instant().notNull(),
    /** A process claims it by moving this on, so that it comes due again if that process dies. */
    dueAt: instant(),
    tries: integer().notNull(),
    /** Failed tries since it was last queued, which choose the next delay. */
    failures: integer().notNull(),
    triedAt: instant(),
    status: integer(),
    fault: text({ enum: DELIVERY_FAULTS }),
    delivered: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.webhookId, table.id] }),
    index('webhook_deliveries_due')
      .on(table.webhookId, table.dueAt, table.id)
      .where(askedFor(table.dueAt)),
    index('webhook_deliveries_undelivered')
      .on(table.webhookId, table.id)
      .where(sql`not ${table.delivered}`),
  ]
);
