// Reading the documents and proof of tasks.
import type { Proof, TaskDocument } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import { documents, proofs } from '../../db/schema';

export const showDocument = ({
  orgId: _orgId,
  ...row
}: typeof documents.$inferSelect): TaskDocument => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export const showProof = ({
  orgId: _orgId,
  ...row
}: typeof proofs.$inferSelect): Proof => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  takenAt: row.takenAt.toISOString(),
});

const ofTasks = (table: typeof documents | typeof proofs) =>
  and(
    eq(table.orgId, sql.placeholder('orgId')),
    isAnyOf(table.taskId, 'taskIds')
  );

const documentsOfTasks = prepared(db =>
  db
    .select()
    .from(documents)
    .where(ofTasks(documents))
    .orderBy(documents.createdAt, documents.id)
    .prepare('documents_of_tasks')
);

const proofsOfTasks = prepared(db =>
  db
    .select()
    .from(proofs)
    .where(ofTasks(proofs))
    .orderBy(proofs.takenAt, proofs.id)
    .prepare('proofs_of_tasks')
);

export const listDocuments = async (
  db: Queryable,
  orgId: string,
  taskIds: string[]
) => (await documentsOfTasks(db).execute({ orgId, taskIds })).map(showDocument);

export const listProofs = async (
  db: Queryable,
  orgId: string,
  taskIds: string[]
) => (await proofsOfTasks(db).execute({ orgId, taskIds })).map(showProof);
