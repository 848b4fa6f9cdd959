// One row for each imported map area. Only the current one is served.
import { sql } from 'drizzle-orm';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const areas = pgTable(
  'areas',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    name: text('name').notNull(),
    /** Names the area's folder, and its tiles' addresses in browser caches. */
    key: uuid('key').notNull().defaultRandom(),
    /** The layout of the files in that folder. */
    format: integer('format').notNull().default(1),
    /** West, south, east, north; null until the import has finished. */
    bounds: jsonb('bounds').$type<[number, number, number, number]>(),
    hasRoads: boolean('has_roads').notNull().default(false),
    current: boolean('current').notNull().default(false),
    importedAt: timestamp('imported_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
  },
  table => [
    uniqueIndex('areas_one_current')
      .on(table.current)
      .where(sql`${table.current}`),
  ]
);
