// Day plans, kept for a while so that any process can apply or undo them.
import type {
  Adjustment,
  DayException,
  PlanRequest,
  TaskFields,
} from '@vanward/shared';
import {
  date,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orgReference } from './organisations';

/** Each chosen driver's waiting stops in order: task ids, and "reload". */
export type Layout = Record<string, string[]>;

/** By id, what a plan's adjustments replaced, and with what. */
export interface Replaced {
  days: Record<string, Record<'from' | 'to', DayException>>;
  tasks: Record<string, Record<'from' | 'to', Partial<TaskFields>>>;
}

/** A plan made by release 1 has none of the optional parts. */
export interface PlanRecord {
  version: 1;
  before: Layout;
  after: Layout;
  /** By driver, the break's index in the planned route's steps. */
  breaks?: Record<string, number>;
  /** What the plan took each of its tasks and drivers to be, by id. */
  fingerprints: Record<string, string>;
  /** The drivers whose vans had yet to leave. */
  atDepot?: string[];
  choices?: Pick<PlanRequest, 'driverIds' | 'scope' | 'goal'>;
  leftOutIds?: string[];
  adjustments?: Adjustment[];
  /** Set when it is applied. */
  replaced?: Replaced;
}

export const plans = pgTable(
  'plans',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    date: date().notNull(),
    createdAt: instant().notNull(),
    record: jsonb().$type<PlanRecord>().notNull(),
    outcome: text({ enum: ['applied', 'undone'] }),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] })]
);
