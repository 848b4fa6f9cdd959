// Stored rows as the board that the shared rules work on, and what they make of it as rows again.
import {
  routeKey,
  taskIdsOf,
  type Board,
  type RouteDay,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { members } from '../../db/schema';
import { selectMembers } from '../rows/memberRows';
import { loadRoutes, showRoute, type RouteRow } from '../rows/routeRows';
import {
  byId,
  loadTasks,
  showTask,
  type TaskEdit,
  type TaskRow,
} from '../rows/taskRows';
import { rowWith } from './buildTask';
import { loadOpenDrops } from './linkedTasks';

const tableOf = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  Object.fromEntries(items.map(item => [keyOf(item), item]));

async function loadDrivers({ tx, orgId }: OrgChange, days: RouteDay[]) {
  const ids = [...new Set(days.flatMap(day => day.driverId ?? []))];
  const isNamed = and(eq(members.orgId, orgId), inArray(members.id, ids));
  return ids.length > 0 ? selectMembers(tx, isNamed) : [];
}

/**
 * The tasks with their other halves and their whole routes. `targets` are the routes that they may join,
 * whose drivers the caller vouches for, and the pickups that they may be linked to.
 */
export async function loadBoard(
  change: OrgChange,
  tasks: TaskRow[],
  targets: (RouteDay & { pickupId?: string | null })[],
  known?: RouteRow[]
) {
  const { tx, orgId } = change;
  const pickupIds = [...targets, ...tasks].flatMap(task => task.pickupId ?? []);
  const [pickups, drops] = await Promise.all([
    loadTasks(tx, orgId, pickupIds),
    loadOpenDrops(change, tasks),
  ]);
  const rows = byId([...tasks, ...pickups.values(), ...drops]);
  const days = [...rows.values(), ...targets];
  const [routes, drivers] = await Promise.all([
    loadRoutes(tx, days, known),
    loadDrivers(change, days),
  ]);
  const otherIds = routes
    .flatMap(route => taskIdsOf(route.steps))
    .filter(id => !rows.has(id));
  for (const [id, row] of await loadTasks(tx, orgId, otherIds))
    rows.set(id, row);

  const shown = Array.from(rows.values(), row => showTask(row));
  const board: Board = {
    tasks: tableOf(shown, task => task.id),
    routes: tableOf(routes.map(showRoute), routeKey),
    drivers: tableOf(drivers, driver => driver.id),
  };
  return { rows, routes, board };
}

/** What to save for the stored board to become `next`. The tasks in `made` were edited before they were placed. */
export function changesBetween(
  { rows, routes, board }: Awaited<ReturnType<typeof loadBoard>>,
  next: Board,
  made: TaskEdit[] = []
) {
  const edits = new Map(made.map(edit => [edit.after.id, edit]));
  for (const [id, before] of rows)
    if (!edits.has(id) && next.tasks[id] !== board.tasks[id])
      edits.set(id, { before, after: before });
  return {
    edits: Array.from(edits.values(), ({ before, after }) => ({
      before,
      after: rowWith(after, showTask(after), next.tasks[after.id]!),
    })),
    routes,
    orders: Object.values(next.routes).filter(
      route => route !== board.routes[routeKey(route)]
    ),
  };
}
