// What a firm's pace is learnt from, what was learnt, and its answers to suggested pins.
import { VEHICLES, type VehiclePace } from '@vanward/shared';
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
import { orgReference } from './organisations';

/** The drive to each timed visit of the last weeks, beside the map's time for it. */
export const drives = pgTable(
  'drives',
  {
    orgId: orgReference(),
    taskId: uuid().notNull(),
    visitNumber: integer().notNull(),
    /** The end of that visit. */
    at: instant().notNull(),
    vehicle: text({ enum: VEHICLES }).notNull(),
    /** From 0, which begins Monday. */
    hourOfWeek: integer().notNull(),
    /** Null for a drive that teaches nothing. */
    seconds: integer(),
    mapSeconds: integer().notNull(),
    estimated: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.taskId, table.visitNumber] }),
    index('drives_by_time').on(table.orgId, table.at).where(askedFor(table.at)),
  ]
);

export interface WeekOfPaces extends VehiclePace {
  /** For each hour of the week: its pace, and how much of the firm's driving falls in it. */
  hours: [pace: number, weight: number][];
}

export const learntPaces = pgTable('learnt_paces', {
  orgId: orgReference().primaryKey(),
  vehicles: jsonb().$type<WeekOfPaces[]>().notNull(),
});

export const pinAnswers = pgTable(
  'pin_answers',
  {
    orgId: orgReference(),
    /** A digest of the address and the pin that it had. */
    key: text().notNull(),
    kept: boolean().notNull(),
    at: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.key] })]
);
