// Reading the rows that belong to some tasks.
import type { Queryable } from '../../db/database';

type TaskKey = { orgId: string; taskId: string };

/** Makes a reader that gives every task its list of rows, empty if it has none. */
export const groupedByTask =
  <Row extends TaskKey>(
    find: (db: Queryable, keys: TaskKey[]) => Promise<Row[]>
  ) =>
  async (db: Queryable, orgId: string, taskIds: string[]) => {
    const groups = new Map(taskIds.map(id => [id, [] as Row[]]));
    const keys = [...groups.keys()].map(taskId => ({ orgId, taskId }));
    for (const row of await find(db, keys)) groups.get(row.taskId)?.push(row);
    return groups;
  };
