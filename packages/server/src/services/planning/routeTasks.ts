// The tasks of routes. Planning reads the same thousands again and again, so only those that have changed are fetched.
import { taskIdsOf, type Task } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isAnyOfFew } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import type { RouteRow } from '../rows/routeRows';
import { isDrivenTo, loadTasks, showTask } from '../rows/taskRows';

interface RouteTask {
  task: Task;
  isDrivenTo: boolean;
  seq: number;
  rowVersion?: string;
}

/** About 8,000 ordinary tasks. */
const KNOWN_CHARACTERS = 10e6;

const known = new LRUCache<string, RouteTask>({
  maxSize: KNOWN_CHARACTERS,
  sizeCalculation: ({ task }) => JSON.stringify(task).length,
});

/** PostgreSQL's own name for one version of a row. `seq` alone would be given again after a rollback. */
const versionsOfDay = prepared(db =>
  db
    .select({
      id: tasks.id,
      seq: tasks.seq,
      rowVersion: sql<string>`xmin::text || ctid`,
    })
    .from(tasks)
    .where(
      and(
        isAnyOfFew(tasks.driverId, 'driverIds'),
        eq(tasks.date, sql.placeholder('date'))
      )
    )
    .prepare('task_versions_of_day')
);

/** By id, exactly as `db` sees them. Others are given the same objects, so none may be altered. */
export async function loadRouteTasks(
  db: Queryable,
  { orgId, date }: { orgId: string; date: string },
  routes: RouteRow[]
) {
  const driverIds = routes.map(route => route.driverId);
  const versions = new Map(
    (await versionsOfDay(db).execute({ driverIds, date })).map(row => [
      row.id,
      row,
    ])
  );
  const found = new Map<string, RouteTask>();
  const missing = new Map<string, number>();
  for (const route of routes) {
    taskIdsOf(route.steps).forEach((id, routeIndex) => {
      const [last, present] = [known.get(id), versions.get(id)];
      const stillHolds =
        last?.task.routeIndex === routeIndex &&
        last.task.orgId === orgId &&
        last.seq === present?.seq &&
        last.rowVersion === present.rowVersion;
      if (stillHolds) found.set(id, last);
      else missing.set(id, routeIndex);
    });
  }

  for (const [id, row] of await loadTasks(db, orgId, [...missing.keys()])) {
    const fresh = {
      task: showTask(row, missing.get(id)),
      isDrivenTo: isDrivenTo(row),
      seq: row.seq,
      rowVersion: versions.get(id)?.rowVersion,
    };
    known.set(id, fresh);
    found.set(id, fresh);
  }
  return found;
}
