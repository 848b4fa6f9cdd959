// Each mail that an organisation sends to someone outside it, and what became of it.
import { MAIL_KINDS, MAIL_STATUSES } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { invites, orgReference } from './organisations';
import { belongsToTask } from './tasks';

export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: orgReference(),
    kind: text({ enum: MAIL_KINDS }).notNull(),
    recipient: text().notNull(),
    /** The recipient is a phone number. */
    byText: boolean().notNull().default(false),
    /** Of the link in it, by which its recipient can opt out for good. */
    linkHash: text().unique('mails_link'),
    taskId: uuid(),
    /** Renewing an invite replaces its mail. */
    inviteId: uuid()
      .references(() => invites.id, { onDelete: 'cascade' })
      .unique('mails_invite'),
    /** A recipient gets one mail of a kind for a task and occasion. */
    occasion: text(),
    status: text({ enum: MAIL_STATUSES }).notNull().default('waiting'),
    createdAt: instant().notNull(),
    statusAt: instant().notNull(),
  },
  table => [
    belongsToTask(table),
    index('mails_waiting')
      .on(table.orgId)
      .where(sql`${table.status} = 'waiting'`),
    uniqueIndex('mails_once').on(
      table.orgId,
      table.taskId,
      table.kind,
      table.occasion,
      table.recipient
    ),
  ]
);

/** The addresses and numbers that want no more messages from an organisation. */
export const optOuts = pgTable(
  'opt_outs',
  {
    orgId: orgReference(),
    recipient: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.recipient] })]
);
