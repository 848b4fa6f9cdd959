// Tasks, their history, and what is needed to settle a step that arrives late.
import {
  ACTION_STATUSES,
  PIN_SOURCES,
  PRIORITIES,
  TASK_STATES,
  TASK_TYPES,
  type HistoryEntry,
  type Item,
  type Loaded,
  type Outcome,
  type Task,
  type TaskAction,
  type TaskFlag,
  type ToldSlot,
} from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { askedFor, changeSeq, instant } from './columns';
import { memberReference, orgReference } from './organisations';

/** Spelt out, so that a prepared statement can use the partial index. */
export const isUnderWay = (state: AnyPgColumn) =>
  sql`${state} in ('en_route', 'arrived', 'loading')`;

/** A completion at least this far from its pin may show a better one. */
export const AWAY_FROM_PIN_M = 75;

/** Spelt out for the partial index, too. */
export const isCompletedAway = (
  event: Record<'toState' | 'lat' | 'metresFromPin', AnyPgColumn>
) =>
  sql`${event.toState} = 'completed' and ${event.lat} is not null and ${event.metresFromPin} >= ${sql.raw(String(AWAY_FROM_PIN_M))}`;

/** What a visit keeps of its task, as it stood. */
export const bookingColumns = () => ({
  title: text().notNull(),
  type: text({ enum: TASK_TYPES }).notNull(),
  reference: text(),
  clientId: uuid(),
  clientName: text(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  date: date().notNull(),
  windowStart: instant(),
  windowEnd: instant(),
  secondWindowStart: instant(),
  secondWindowEnd: instant(),
});

/** Clients make the ids, so each is unique only within its organisation. */
export const tasks = pgTable(
  'tasks',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    ...bookingColumns(),
    pinSource: text({ enum: PIN_SOURCES }),
    readyAt: instant(),
    durationMin: integer().notNull(),
    durationTyped: boolean().notNull().default(true),
    load: integer().notNull(),
    weight: doublePrecision().notNull().default(0),
    skills: jsonb().$type<string[]>().notNull().default([]),
    priority: text({ enum: PRIORITIES }).notNull().default('normal'),
    pickupId: uuid(),
    goodsWithId: uuid(),
    notes: text().notNull(),
    clientPhone: text(),
    clientEmail: text(),
    openingHours: jsonb().$type<Task['openingHours']>(),
    outsideHours: boolean().notNull().default(false),
    standingOrderId: uuid(),
    driverId: memberReference(),
    locked: boolean().notNull(),
    items: jsonb().$type<Item[]>().notNull().default([]),
    amountDue: bigint({ mode: 'number' }),
    signatureRequired: boolean().notNull(),
    photoRequired: boolean().notNull().default(false),
    scanRequired: boolean().notNull().default(false),
    checklistId: uuid(),
    state: text({ enum: TASK_STATES }).notNull(),
    stateAt: instant().notNull(),
    signatureKey: uuid(),
    signerName: text(),
    failReason: text(),
    outcome: jsonb().$type<Outcome>(),
    loaded: jsonb().$type<Loaded>(),
    toldSlot: jsonb().$type<ToldSlot>(),
    clientNote: text(),
    flags: jsonb().$type<TaskFlag[]>().notNull().default([]),
    reviewed: boolean().notNull().default(false),
    retryOfId: uuid(),
    retriedAsId: uuid(),
    metadata: jsonb().$type<Task['metadata']>().notNull().default({}),
    senderId: uuid(),
    senderName: text(),
    /** Its sender is limited to its own tasks, and so has references of its own. */
    fromShop: boolean().notNull().default(false),
    dispatchObstacle: text(),
    version: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    seq: changeSeq(),
    /** The counter when its date last changed: only then can it have left a dispatcher's days. */
    redatedSeq: changeSeq().default(0),
    /** The version at which it last changed hands or someone other than its driver changed its state. */
    heldSinceVersion: integer().notNull().default(0),
    /** The version that first asked for a signature. */
    signatureSinceVersion: integer().notNull().default(0),
    /** A Start refused because another task was under way. The phone may have carried on regardless. */
    blockedStart: jsonb().$type<TaskAction>(),
    /** Of the request that created it, by which a repeat is known. */
    draftDigest: text(),
    /** The action whose completion stands. */
    completionId: uuid(),
    /** When it first closed, which a later cancellation does not move. */
    closedAt: instant(),
    /** Its driver had set off when it failed, so their route still passes it. */
    failedUnderWay: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index('tasks_changes')
      .on(table.orgId, table.seq)
      .where(askedFor(table.seq)),
    index('tasks_by_day')
      .on(table.orgId, table.date, table.driverId, table.state)
      .where(askedFor(table.date)),
    index('tasks_open')
      .on(table.orgId, table.date)
      .where(
        sql`${table.state} in ('unassigned', 'assigned') or ${isUnderWay(table.state)}`
      ),
    index('tasks_cancelled')
      .on(table.orgId, table.date)
      .where(sql`${table.state} = 'cancelled'`),
    index('tasks_by_driver')
      .on(table.driverId, table.date)
      .where(sql`${table.driverId} is not null`),
    index('tasks_by_client')
      .on(table.clientId, table.date)
      .where(askedFor(table.clientId)),
    index('tasks_by_sender')
      .on(table.senderId, table.date)
      .where(askedFor(table.senderId)),
    index('tasks_by_pickup').on(table.pickupId).where(askedFor(table.pickupId)),
    uniqueIndex('tasks_one_under_way')
      .on(table.driverId)
      .where(isUnderWay(table.state)),
    index('tasks_reference')
      .on(table.orgId, table.reference)
      .where(
        sql`${table.reference} is not null and ${table.retryOfId} is null`
      ),
  ]
);

export const taskColumns = () => ({
  orgId: uuid().notNull(),
  taskId: uuid().notNull(),
});

export const belongsToTask = (table: {
  orgId: AnyPgColumn;
  taskId: AnyPgColumn;
}) =>
  foreignKey({
    columns: [table.orgId, table.taskId],
    foreignColumns: [tasks.orgId, tasks.id],
  });

/** The record of changes: one row for a task's creation, and for each edit and step. */
export const taskEvents = pgTable(
  'task_events',
  {
    ...taskColumns(),
    /** With `ordinal`, the order of receipt, which the times of taps need not follow. */
    seq: changeSeq(),
    ordinal: integer().notNull(),
    id: uuid().notNull(),
    memberId: memberReference().notNull(),
    byDriver: boolean().notNull(),
    fromState: text({ enum: TASK_STATES }).notNull(),
    toState: text({ enum: TASK_STATES }).notNull(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
    recorded: boolean().notNull(),
    reason: text(),
    signerName: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Outlives `lat` and `lng`, which expire with the driver's points. */
    metresFromPin: integer(),
    created: boolean().notNull().default(false),
    via: jsonb().$type<HistoryEntry['via']>(),
    changes: jsonb().$type<HistoryEntry['changes']>().notNull().default({}),
    /** The task's version afterwards. */
    version: integer().notNull().default(0),
  },
  table => [
    primaryKey({
      columns: [table.orgId, table.taskId, table.seq, table.ordinal],
    }),
    belongsToTask(table),
    index('task_events_driver_steps')
      .on(table.memberId, table.at)
      .where(sql`${table.byDriver}`),
    index('task_events_completed_away')
      .on(table.orgId, table.at)
      .where(isCompletedAway(table)),
    index('task_events_located')
      .on(table.orgId, table.at)
      .where(sql`${table.lat} is not null`),
  ]
);

/** The versions through which a driver held a task that was then taken from them. */
export const pastHoldings = pgTable(
  'past_holdings',
  {
    ...taskColumns(),
    driverId: memberReference().notNull(),
    fromVersion: integer().notNull(),
    /** The first version at which it was no longer theirs. */
    untilVersion: integer().notNull(),
    seq: changeSeq(),
    /** When a poll first told them of it. */
    toldAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.taskId, table.untilVersion] }),
    belongsToTask(table),
    index('past_holdings_untold')
      .on(table.driverId)
      .where(sql`${table.toldAt} is null`),
  ]
);

/** The first answer to each action, given again if it is sent again. */
export const actionResults = pgTable(
  'action_results',
  {
    memberId: memberReference().notNull(),
    id: uuid().notNull(),
    status: text({ enum: ACTION_STATUSES }).notNull(),
    message: text(),
  },
  table => [primaryKey({ columns: [table.memberId, table.id] })]
);
