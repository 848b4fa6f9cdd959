// Where drivers are and were.
import { doublePrecision, index, pgTable } from 'drizzle-orm/pg-core';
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
  },
  table => [index('positions_org').on(table.orgId)]
);
