// Reading the rows that belong to some tasks.
import type { Queryable } from '../../db/database';

type TaskKey = { orgId: string; taskId: string };

/** Gives every task its list of rows, empty if it has none. */
export function groupByTask<Row extends { taskId: string }>(
  taskIds: string[],
  rows: Row[]
) {
  const groups = new Map(taskIds.map(id => [id, [] as Row[]]));
  for (const row of rows) groups.get(row.taskId)?.push(row);
  return groups;
}

export const groupedByTask =
  <Row extends TaskKey>(
    find: (db: Queryable, keys: TaskKey[]) => Promise<Row[]>
  ) =>
  async (db: Queryable, orgId: string, taskIds: string[]) => {
    const keys = Array.from(new Set(taskIds), taskId => ({ orgId, taskId }));
    return groupByTask(taskIds, await find(db, keys));
  };
