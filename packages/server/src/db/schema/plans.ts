// Day plans, kept for a while so that any process can report, apply or undo them.
import { PLAN_STAGES } from '@vanward/shared';
import {
  date,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orgReference } from './organisations';

/** Each chosen driver's waiting tasks in order. */
export type Layout = Record<string, string[]>;

export interface PlanRecord {
  version: 1;
  before: Layout;
  after: Layout;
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
    stage: text({ enum: PLAN_STAGES }).notNull().default('waiting'),
    share: real().notNull().default(0),
    /** Null until the proposal is ready. */
    record: jsonb().$type<PlanRecord>(),
    outcome: text({ enum: ['applied', 'undone'] }),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] })]
);
