// Routes with their tasks. Planning reads the same thousands again and again, so only those that have changed are fetched.
import {
  routeKey,
  splitStops,
  stopsIn,
  taskIdsOf,
  type RouteProgress,
  type Task,
} from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isAnyOfFew } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import { routes, tasks } from '../../db/schema';
import { sumOf } from '../learning/estimate';
import { findRoutes, type RouteRow } from '../rows/routeRows';
import {
  isDrivenTo,
  loadTasks,
  showTask,
  type TaskRow,
} from '../rows/taskRows';

interface StoredTask {
  task: Task;
  isDrivenTo: boolean;
  characters: number;
  rowVersion?: string;
}

interface Versions {
  ofRoute: string;
  /** Each task's id, an equals sign and its version, with semicolons between them. */
  ofTasks: string;
}

interface StoredRoute extends RouteProgress {
  route: RouteRow;
  tasks: Task[];
  stored: StoredTask[];
  versions: Versions;
}

/** About 8,000 ordinary tasks, with their routes. */
const KNOWN_CHARACTERS = 13e6;

const known = new LRUCache<string, StoredRoute>({
  maxSize: KNOWN_CHARACTERS,
  sizeCalculation: ({ route, stored }) =>
    JSON.stringify(route).length + sumOf(stored, task => task.characters),
});

/** With PostgreSQL's own name for one version of a row. `seq` alone would be given again after a rollback. */
const rowVersionOf = (table: typeof routes | typeof tasks) =>
  sql<string>`concat(${table}.seq, ' ', ${table}.xmin, ${table}.ctid)`;

/** Outside a transaction, a row may have changed since its version was read. */
const isOfRow = ({ seq }: { seq: number }, rowVersion = '') =>
  rowVersion.startsWith(`${seq} `);

const versionsOfDay = prepared(db => {
  const ofTasks = db
    .select({
      all: sql`coalesce(string_agg(concat(${tasks}.id, '=', ${rowVersionOf(tasks)}), ';'), '')`,
    })
    .from(tasks)
    .where(
      and(eq(tasks.driverId, routes.driverId), eq(tasks.date, routes.date))
    );
  return db
    .select({
      driverId: routes.driverId,
      ofRoute: rowVersionOf(routes),
      ofTasks: sql<string>`${ofTasks}`,
    })
    .from(routes)
    .where(
      and(
        isAnyOfFew(routes.driverId, 'driverIds'),
        eq(routes.date, sql.placeholder('date'))
      )
    )
    .prepare('route_versions_of_day');
});

function storeTask(
  row: TaskRow,
  routeIndex: number,
  rowVersion?: string
): StoredTask {
  const task = showTask(row, routeIndex);
  return {
    task,
    isDrivenTo: isDrivenTo(row),
    characters: JSON.stringify(task).length,
    rowVersion: isOfRow(row, rowVersion) ? rowVersion : undefined,
  };
}

/** Each task of the route with its version, and with what was last read of it if that still holds. */
function listTasks(route: RouteRow, { ofTasks }: Versions) {
  const rowVersions = new Map(
    ofTasks.split(';').map(entry => entry.split('=') as [string, string])
  );
  const earlier = new Map(
    known.get(routeKey(route))?.stored.map(last => [last.task.id, last])
  );
  return taskIdsOf(route.steps).map(id => {
    const [rowVersion, last] = [rowVersions.get(id), earlier.get(id)];
    const stillHolds = rowVersion && last?.rowVersion === rowVersion;
    return { id, rowVersion, last: stillHolds ? last : undefined };
  });
}

function storeRoute(route: RouteRow, versions: Versions, stored: StoredTask[]) {
  const drivenTo = stored.filter(one => one.isDrivenTo).map(one => one.task);
  const whole: StoredRoute = {
    route,
    tasks: stored.map(one => one.task),
    stored,
    versions,
    ...splitStops(stopsIn(route.steps, drivenTo)),
  };
  if (isOfRow(route, versions.ofRoute) && stored.every(one => one.rowVersion))
    known.set(routeKey(route), whole);
  return whole;
}

/**
 * By driver, exactly as `db` sees them. Others are given the same objects, so none may be altered.
 * The caller vouches that the drivers are of its organisation.
 */
export async function loadStoredRoutes(
  db: Queryable,
  { orgId, date }: { orgId: string; date: string },
  driverIds: string[]
) {
  const found = new Map<string, StoredRoute>();
  const changed = new Map<string, Versions>();
  for (const versions of await versionsOfDay(db).execute({ driverIds, date })) {
    const { driverId, ofRoute, ofTasks } = versions;
    const last = known.get(routeKey({ driverId, date }));
    if (last?.versions.ofRoute === ofRoute && last.versions.ofTasks === ofTasks)
      found.set(driverId, last);
    else changed.set(driverId, versions);
  }

  const keys = [...changed.keys()].map(driverId => ({ driverId, date }));
  const fresh = (await findRoutes(db, keys)).map(route => {
    const versions = changed.get(route.driverId)!;
    return { route, versions, listed: listTasks(route, versions) };
  });
  const rows = await loadTasks(
    db,
    orgId,
    fresh.flatMap(({ listed }) =>
      listed.filter(({ last }) => !last).map(({ id }) => id)
    )
  );
  for (const { route, versions, listed } of fresh) {
    const stored = listed.map(({ id, rowVersion, last }, routeIndex) => {
      if (!last) return storeTask(rows.get(id)!, routeIndex, rowVersion);
      return last.task.routeIndex === routeIndex
        ? last
        : { ...last, task: { ...last.task, routeIndex } };
    });
    found.set(route.driverId, storeRoute(route, versions, stored));
  }
  return found;
}
