// What is known about each stored file. The bytes are in the file store.
import { PROOF_KINDS } from '@vanward/shared';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberReference } from './organisations';
import { belongsToTask, taskColumns } from './tasks';

const fileColumns = () => ({
  ...taskColumns(),
  id: uuid().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  storageKey: uuid().notNull(),
  uploadedBy: memberReference().notNull(),
  createdAt: instant().notNull(),
});

export const documents = pgTable(
  'documents',
  { ...fileColumns(), fileName: text().notNull() },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToTask(table),
    index('documents_task').on(table.orgId, table.taskId),
    // A task that is tried again shares its files with the first.
    index('documents_storage_key').on(table.storageKey),
  ]
);

export const proofs = pgTable(
  'proofs',
  {
    ...fileColumns(),
    kind: text({ enum: PROOF_KINDS }).notNull(),
    actionId: uuid(),
    takenAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToTask(table),
    index('proofs_task').on(table.orgId, table.taskId),
    uniqueIndex('proofs_storage_key').on(table.storageKey),
  ]
);
