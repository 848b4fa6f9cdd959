// Organisations and who belongs to them.
import {
  DISTANCE_UNITS,
  INVITE_STATUSES,
  KEY_SCOPES,
  ROLES,
  VEHICLES,
  type Checklist,
  type Depot,
  type DiagnosticsReport,
  type DriverProfile,
  type FailReasonChoice,
  type Locale,
  type Member,
  type Organisation,
  type Place,
} from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { changeSeq, instant } from './columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  locale: text().$type<Locale>(),
  distanceUnit: text({ enum: DISTANCE_UNITS }).notNull(),
  locationRetentionDays: integer().notNull().default(90),
  mailTrackingLinks: boolean().notNull().default(false),
  tellRunningLate: boolean().notNull().default(false),
  tellDone: boolean().notNull().default(false),
  tellMissed: boolean().notNull().default(false),
  slotMin: integer().notNull().default(120),
  wording: jsonb().$type<Organisation['wording']>().notNull().default({}),
  showProofToClients: boolean().notNull().default(false),
  phone: text(),
  logoStorageKey: uuid(),
  autoDispatch: boolean().notNull().default(false),
  learnTimes: boolean().notNull().default(true),
  paces: jsonb().$type<Organisation['paces']>().notNull().default({}),
  loadUnit: text().notNull().default(''),
  weightUnit: text().notNull().default('kg'),
  depots: jsonb().$type<Depot[]>().notNull().default([]),
  /** Null stands for the currency of the time zone's country. */
  currency: text(),
  requirements: jsonb()
    .$type<Organisation['requirements']>()
    .notNull()
    .default({}),
  checklists: jsonb().$type<Checklist[]>().notNull().default([]),
  /** Tasks and standing orders may still name these. */
  deletedChecklistIds: jsonb().$type<string[]>().notNull().default([]),
  failReasons: jsonb().$type<FailReasonChoice[]>().notNull().default([]),
  createdAt: instant().notNull(),
  seq: changeSeq(),
});

export const orgReference = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

/** Apart from `organisations`, whose rows every foreign key check locks. */
export const changeCounters = pgTable('change_counters', {
  orgId: orgReference().primaryKey(),
  seq: changeSeq(),
});

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: orgReference(),
    authUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    active: boolean().notNull().default(true),
    leftAt: instant(),
    welcomeFrom: text(),
    colourIndex: integer().notNull(),
    pushDeviceId: text(),
    onShift: boolean().notNull().default(false),
    vehicle: text({ enum: VEHICLES }).notNull().default('car'),
    workHours: jsonb().$type<DriverProfile['workHours']>(),
    workBreak: jsonb().$type<DriverProfile['workBreak']>(),
    capacity: integer(),
    startPlace: jsonb().$type<Place>(),
    endPlace: jsonb().$type<Place>(),
    skills: jsonb().$type<string[]>().notNull().default([]),
    maxWeight: doublePrecision(),
    reloadMin: integer(),
    maxDayMin: integer(),
    phone: text(),
    weekdays: jsonb().$type<Member['weekdays']>().notNull().default({}),
    days: jsonb().$type<Member['days']>().notNull().default({}),
    seq: changeSeq(),
    /** The counter when anything on a driver's phone last changed. */
    listSeq: changeSeq().default(0),
  },
  table => [
    uniqueIndex('members_one_active_membership')
      .on(table.authUserId)
      .where(sql`${table.active}`),
    uniqueIndex('members_user_org').on(table.authUserId, table.orgId),
    index('members_changes').on(table.orgId, table.seq),
  ]
);

export const memberReference = () => uuid().references(() => members.id);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: orgReference(),
    email: text().notNull(),
    name: text(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: INVITE_STATUSES }).notNull().default('pending'),
    invitedBy: memberReference().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    uniqueIndex('invites_one_pending')
      .on(table.email, table.orgId)
      .where(sql`${table.status} = 'pending'`),
    index('invites_org').on(table.orgId),
  ]
);

/** Whoever calls with an API key. It outlives its keys, so that a new one finds the same tasks. */
export const senders = pgTable(
  'senders',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    name: text().notNull(),
    scope: text({ enum: KEY_SCOPES }).notNull(),
  },
  table => [index('senders_org').on(table.orgId)]
);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: orgReference(),
    /** The admin who made it, in whose name it acts. */
    memberId: memberReference().notNull(),
    name: text().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => senders.id),
    secretHash: text().notNull().unique('api_keys_secret'),
    hint: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('api_keys_org').on(table.orgId)]
);

export const diagnostics = pgTable('diagnostics', {
  memberId: memberReference().primaryKey(),
  report: jsonb().$type<DiagnosticsReport>().notNull(),
  reportedAt: instant().notNull(),
});
