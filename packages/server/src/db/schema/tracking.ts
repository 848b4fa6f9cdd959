// Tracking links. A task can have several, since a stored hash cannot give a link out again.
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsToTask, taskColumns } from './tasks';

export const trackingLinks = pgTable(
  'tracking_links',
  {
    tokenHash: text().primaryKey(),
    ...taskColumns(),
    /** A shop may not follow a driver, so its links never show the van. */
    byShop: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    belongsToTask(table),
    index('tracking_links_task').on(table.orgId, table.taskId),
  ]
);
