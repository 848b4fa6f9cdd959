// What tasks are found by. It is apart from `tasks`, where every step would write to its index.
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { orgReference } from './organisations';
import { belongsToTask, taskColumns } from './tasks';

/** New entries wait in a list that every search reads whole, and that the write which fills it must merge. */
const PENDING_LIST_KB = 512;

export const searchEntries = pgTable(
  'search_entries',
  {
    ...taskColumns(),
    date: date().notNull(),
    /** Hashes, which narrow a search to a few rows. `words` then decides. */
    keys: integer().array().notNull(),
    words: text().notNull(),
    /** Set where the shop that sent the task may not see its client's details. */
    shopWords: text(),
  },
  table => [
    // With `orgId` first, PostgreSQL might take this for a search and read the whole firm.
    primaryKey({ columns: [table.taskId, table.orgId] }),
    belongsToTask(table),
    index('search_entries_by_key')
      .using('gin', table.keys)
      .with({ gin_pending_list_limit: PENDING_LIST_KB }),
  ]
);

/** Days whose tasks an earlier release stored, and which have no entries yet. */
export const unindexedDays = pgTable(
  'unindexed_days',
  { orgId: orgReference(), date: date().notNull() },
  table => [primaryKey({ columns: [table.orgId, table.date] })]
);
