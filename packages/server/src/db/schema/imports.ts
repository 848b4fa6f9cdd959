// What imports leave behind: chosen columns, what each row last said, and what is needed to undo them.
import type {
  ImportColumns,
  ImportedRow,
  ImportSummary,
  Route,
  TaskFields,
} from '@vanward/shared';
import {
  boolean,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orgReference } from './organisations';
import { belongsToTask, taskColumns } from './tasks';

/** A short hash for each part of a row. It tells whether the part has changed, and holds none of its text. */
export type RowDigests = NonNullable<ImportedRow['task']['sheetDigests']>;

/** One task that an import made or changed. */
export interface ImportedTask {
  id: string;
  date: string;
  /** As the import left it. Any other version means that the task has been touched. */
  version: number;
  /** The old values of the fields that it changed. Null for a task that it made. */
  before: Partial<TaskFields> | null;
  digestsBefore: RowDigests | null;
}

/** A route that an import changed: its `steps` before, and the `version` that the import left. */
export type ImportedRoute = Pick<
  Route,
  'driverId' | 'date' | 'steps' | 'version'
>;

export const importLayouts = pgTable(
  'import_layouts',
  {
    orgId: orgReference(),
    /** A hash of the sheet's headings. */
    key: text().notNull(),
    columns: jsonb().$type<ImportColumns>().notNull(),
    emptyColumns: jsonb().$type<number[]>().notNull().default([]),
    /** False if it was chosen before 2.0.0, which offered billing addresses as the place to go. */
    confirmed: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.orgId, table.key] })]
);

/** What a task's row said when it was last imported, before any fix. */
export const importedRows = pgTable(
  'imported_rows',
  { ...taskColumns(), digests: jsonb().$type<RowDigests>().notNull() },
  table => [
    primaryKey({ columns: [table.orgId, table.taskId] }),
    belongsToTask(table),
  ]
);

export const imports = pgTable(
  'imports',
  {
    orgId: orgReference(),
    id: uuid().notNull(),
    name: text(),
    savedAt: instant().notNull(),
    undoneAt: instant(),
    days: jsonb().$type<ImportSummary['days']>().notNull(),
    tasks: jsonb().$type<ImportedTask[]>().notNull(),
    routes: jsonb().$type<ImportedRoute[]>().notNull().default([]),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] })]
);
