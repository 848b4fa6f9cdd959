// Standing orders, what they have made for each date, and the firm's closed days.
import type { ClosedDays, OrderTerms, TaskFields } from '@vanward/shared';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { memberReference, orgReference } from './organisations';

export const standingOrders = pgTable(
  'standing_orders',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    terms: jsonb().$type<OrderTerms>().notNull(),
    /** These three repeat `terms`, to be searched by. */
    clientId: uuid().notNull(),
    pickupClientId: uuid(),
    until: date(),
    /** Who last changed it, and in whose name it makes tasks. */
    memberId: memberReference().notNull(),
    /** Each date up to this one has been looked at, and has a row in `standing_days` if it was due. */
    seenUntil: date().notNull(),
    /** The day on which it next needs to make, move or cancel tasks. */
    nextRunOn: date().notNull(),
    version: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index('standing_orders_by_client').on(table.clientId),
    index('standing_orders_by_pickup_client')
      .on(table.pickupClientId)
      .where(askedFor(table.pickupClientId)),
    index('standing_orders_next_run')
      .on(table.orgId, table.nextRunOn)
      .where(askedFor(table.nextRunOn)),
  ]
);

/** One row for each date on which an order was due, which is why no date is made twice. */
export const standingDays = pgTable(
  'standing_days',
  {
    orgId: uuid().notNull(),
    orderId: uuid().notNull(),
    date: date().notNull(),
    /** False once the order's rhythm no longer has this date. */
    due: boolean().notNull(),
    /** The days on which the order last put the task and its pickup. On any other, they were moved by hand. */
    taskOn: date(),
    pickupOn: date(),
    taskId: uuid(),
    pickupId: uuid(),
    /** What the order gave them before a change that applied only to later days. */
    outdated: jsonb()
      .$type<Partial<Record<'task' | 'pickup', Partial<TaskFields>>>>()
      .notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.orderId, table.date] }),
    foreignKey({
      name: 'standing_days_order',
      columns: [table.orgId, table.orderId],
      foreignColumns: [standingOrders.orgId, standingOrders.id],
    }).onDelete('cascade'),
  ]
);

export const closedDays = pgTable('closed_days', {
  orgId: orgReference().primaryKey(),
  version: integer().notNull(),
  weekdays: jsonb().$type<ClosedDays['weekdays']>().notNull(),
  weekdayOrders: text().$type<ClosedDays['weekdayOrders']>().notNull(),
  closures: jsonb().$type<ClosedDays['closures']>().notNull(),
});
