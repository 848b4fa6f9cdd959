// What clients made of completed visits.
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { memberReference } from './organisations';
import { belongsToTask, taskColumns } from './tasks';

export const ratings = pgTable(
  'ratings',
  {
    ...taskColumns(),
    /** These three are the completing visit's. */
    visitNumber: integer().notNull(),
    driverId: memberReference(),
    date: date().notNull(),
    stars: integer().notNull(),
    comment: text().notNull(),
    ratedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.taskId] }),
    belongsToTask(table),
    index('ratings_by_day')
      .on(table.orgId, table.date, table.driverId, table.stars)
      .where(askedFor(table.date)),
  ]
);
