// Day plans, kept for a while so that any process can apply or undo them.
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

export interface PlanRecord {
  version: 1;
  before: Layout;
  after: Layout;
  /** By driver, the break's index in the planned route's steps. */
  breaks?: Record<string, number>;
  /** What the plan took each of its tasks and drivers to be, by id. */
  fingerprints: Record<string, string>;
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
