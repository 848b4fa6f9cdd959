// A route's tasks, in its order.
import type { Queryable } from '../../db/database';
import { loadTasks, showTasks } from '../rows/taskRows';
import type { RouteRow } from '../rows/routeRows';

export async function loadStops(db: Queryable, route: RouteRow) {
  const rows = await loadTasks(db, route.orgId, route.taskIds);
  return showTasks(
    db,
    route.taskIds.flatMap(id => rows.get(id) ?? []),
    [route]
  );
}
