// What each organisation chose for the columns of the spreadsheets that it imports.
import type { ImportColumns } from '@vanward/shared';
import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { orgReference } from './organisations';

export const importLayouts = pgTable(
  'import_layouts',
  {
    orgId: orgReference(),
    /** A hash of the sheet's headings. */
    key: text().notNull(),
    columns: jsonb().$type<ImportColumns>().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.key] })]
);
