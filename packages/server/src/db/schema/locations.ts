// Where drivers are and were.
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberReference, orgReference } from './organisations';

/** One row a driver, outside the change counter: a fix wakes no poll. */
export const positions = pgTable(
  'positions',
  {
    memberId: memberReference().primaryKey(),
    orgId: orgReference(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    at: instant().notNull(),
    stillSince: instant().notNull(),
    /** Where they came to rest. Judged from the last fix instead, a crawl would count as parked. */
    stillLat: doublePrecision(),
    stillLng: doublePrecision(),
  },
  table => [index('positions_org').on(table.orgId)]
);

/** A driver was on shift at a moment if their last change before it says so, in whatever order the changes came. */
export const shiftChanges = pgTable(
  'shift_changes',
  {
    memberId: memberReference().notNull(),
    at: instant().notNull(),
    onShift: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.at] })]
);

export const locationPoints = pgTable(
  'location_points',
  {
    // A foreign key would cost a look-up for each point, and none is stored without a shift.
    memberId: uuid().notNull(),
    id: uuid().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    speedMps: doublePrecision(),
    /** Its own time lay in the future, so `at` is when it arrived. */
    retimed: boolean().notNull().default(false),
  },
  table => [
    // In order of time, an upload fills one page of the index. By their random ids, each point would touch its own.
    primaryKey({ columns: [table.memberId, table.at, table.id] }),
    uniqueIndex('location_points_retimed')
      .on(table.memberId, table.id)
      .where(sql`${table.retimed}`),
  ]
);

/** One row a driver. Storing points and drawing conclusions from them both lock it, so neither misses the other. */
export const trails = pgTable('trails', {
  memberId: memberReference().primaryKey(),
  /** A point from before this moment is late: a finished drive or shift may cover it. */
  settledUntil: instant().notNull(),
  /** Points from before this moment have been deleted. */
  erasedUntil: instant(),
});
