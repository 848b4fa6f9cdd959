// The long calls that are running, so that any process can say how far one has got.
import { pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orgReference } from './organisations';

export const longCalls = pgTable(
  'long_calls',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    startedAt: instant().notNull(),
    stage: text().notNull(),
    share: real().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] })]
);
