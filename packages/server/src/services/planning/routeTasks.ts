// The tasks of routes. Planning reads the same thousands again and again, so only those that have changed are fetched.
import { taskIdsOf, type Task } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isAnyOfFew } from '../../db/bulk';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import type { RouteRow } from '../rows/routeRows';
import { isDrivenTo, loadTasks, showTask } from '../rows/taskRows';

interface RouteTask {
  task: Task;
  isDrivenTo: boolean;
  rowVersion?: string;
}

/** About 8,000 ordinary tasks. */
const KNOWN_CHARACTERS = 10e6;

const known = new LRUCache<string, RouteTask>({
  maxSize: KNOWN_CHARACTERS,
  sizeCalculation: ({ task }) => JSON.stringify(task).length,
});

/** By id, PostgreSQL's own name for one version of a row. `seq` alone would be given again after a rollback. */
const versionsOfDay = prepared(db =>
  db
    .select({
      versions: sql<
        Partial<Record<string, string>>
      >`coalesce(json_object_agg(${tasks.id}, concat(${tasks.seq}, ' ', xmin, ctid)), '{}')`,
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
  const { versions } = onlyRow(
    await versionsOfDay(db).execute({ driverIds, date })
  );
  const found = new Map<string, RouteTask>();
  const missing = new Map<string, number>();
  for (const route of routes) {
    taskIdsOf(route.steps).forEach((id, routeIndex) => {
      const last = known.get(id);
      const stillHolds =
        last?.task.routeIndex === routeIndex &&
        last.task.orgId === orgId &&
        last.rowVersion !== undefined &&
        last.rowVersion === versions[id];
      if (stillHolds) found.set(id, last);
      else missing.set(id, routeIndex);
    });
  }

  for (const [id, row] of await loadTasks(db, orgId, [...missing.keys()])) {
    const fresh = {
      task: showTask(row, missing.get(id)),
      isDrivenTo: isDrivenTo(row),
      rowVersion: versions[id],
    };
    known.set(id, fresh);
    found.set(id, fresh);
  }
  return found;
}
