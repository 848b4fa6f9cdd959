// What each task's row said when it was last imported.
import { and, eq, type SQL } from 'drizzle-orm';
import { isAmong, rowWriter } from '../../../db/bulk';
import type { Queryable } from '../../../db/database';
import { importedRows, tasks, type RowDigests } from '../../../db/schema';
import type { TaskRow } from '../../rows/taskRows';

export interface KnownTask {
  stored: TaskRow;
  /** Null for a task that no kept import has named. */
  lastImport: RowDigests | null;
}

export const KNOWN_TASK = { stored: tasks, lastImport: importedRows.digests };
export const OF_TASK = and(
  eq(importedRows.orgId, tasks.orgId),
  eq(importedRows.taskId, tasks.id)
);

export const findKnownTasks = (
  db: Queryable,
  orgId: string,
  ...conditions: (SQL | undefined)[]
): Promise<KnownTask[]> =>
  db
    .select(KNOWN_TASK)
    .from(tasks)
    .leftJoin(importedRows, OF_TASK)
    .where(and(eq(tasks.orgId, orgId), ...conditions));

const writeRows = rowWriter(importedRows, [
  importedRows.orgId,
  importedRows.taskId,
]);

/** Null digests forget the task's row. */
export async function keepDigests(
  tx: Queryable,
  orgId: string,
  rows: { taskId: string; digests: RowDigests | null }[]
) {
  await writeRows(
    tx,
    rows.flatMap(({ taskId, digests }) =>
      digests ? { orgId, taskId, digests } : []
    )
  );
  const forgotten = rows.flatMap(row => (row.digests ? [] : row.taskId));
  if (forgotten.length > 0)
    await tx
      .delete(importedRows)
      .where(
        and(
          eq(importedRows.orgId, orgId),
          isAmong(importedRows.taskId, forgotten)
        )
      );
}
