// Runs the board's shared rules on stored tasks: loads what a change touches, and gives back what to save.
import {
  isSameValue,
  JOB_FIELDS,
  placeTasks,
  routeKey,
  taskIdsOf,
  WINDOW_FIELDS,
  type Board,
  type Moment,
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
import { byRule, rowWith } from './buildTask';
import { loadOpenDrops } from './linkedTasks';

interface Reach {
  /** As stored. */
  tasks: TaskRow[];
  /** The routes that they may join, and the pickups that they may be linked to. */
  days: RouteDay[];
  pickupIds: string[];
  /** What was edited, and read, before the rule runs. */
  edits?: TaskEdit[];
  routes?: RouteRow[];
}

const tableOf = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  Object.fromEntries(items.map(item => [keyOf(item), item]));

async function loadDrivers({ tx, orgId }: OrgChange, days: RouteDay[]) {
  const ids = [...new Set(days.flatMap(day => day.driverId ?? []))];
  const isNamed = and(eq(members.orgId, orgId), inArray(members.id, ids));
  return ids.length > 0 ? selectMembers(tx, isNamed) : [];
}

/** Gives what to save for the board to become what `rule` makes of it. The caller vouches that the days' drivers are its firm's. */
export async function runOnBoard(
  change: OrgChange,
  timezone: string,
  reach: Reach,
  rule: (board: Board, moment: Moment) => Board
) {
  const { tx, orgId, now } = change;
  const linkedIds = reach.tasks.flatMap(task => task.pickupId ?? []);
  const [pickups, drops] = await Promise.all([
    loadTasks(tx, orgId, [...reach.pickupIds, ...linkedIds]),
    loadOpenDrops(change, reach.tasks),
  ]);
  const named = [...reach.tasks, ...pickups.values(), ...drops];
  const rows = byId(named);
  const days = [...named, ...reach.days];
  const [routes, drivers] = await Promise.all([
    loadRoutes(tx, days, reach.routes),
    loadDrivers(change, days),
  ]);
  const otherIds = routes
    .flatMap(route => taskIdsOf(route.steps))
    .filter(id => !rows.has(id));
  for (const [id, row] of await loadTasks(tx, orgId, otherIds))
    rows.set(id, row);

  const board: Board = {
    tasks: tableOf(
      [...rows.values()].map(row => showTask(row)),
      task => task.id
    ),
    routes: tableOf(routes.map(showRoute), routeKey),
    drivers: tableOf(drivers, driver => driver.id),
  };
  const next = byRule(() => rule(board, { timezone, nowMs: now.getTime() }));

  const edits = new Map(reach.edits?.map(edit => [edit.after.id, edit]));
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

/** Any other edit leaves every route and every other task as it is, or adds a plain task to the end of one. */
function needsPlacing({ before, after }: TaskEdit) {
  const { driverId, pickupId, windowStart, windowEnd, load, weight } = after;
  if (!before)
    return (
      pickupId || (driverId && (windowStart || windowEnd || load || weight))
    );
  const mayBeLinked = pickupId || after.type === 'pickup';
  return (
    (mayBeLinked &&
      JOB_FIELDS.some(name => !isSameValue(before[name], after[name]))) ||
    routeKey(before) !== routeKey(after) ||
    before.pickupId !== pickupId ||
    before.type !== after.type ||
    WINDOW_FIELDS.some(name => Number(before[name]) !== Number(after[name]))
  );
}

/** Gives the edits, with those of pairs that follow them, and the routes with each task in its place. */
export function placeEdits(
  change: OrgChange,
  timezone: string,
  edits: TaskEdit[],
  routes: RouteRow[]
) {
  if (!edits.some(needsPlacing)) return { edits, routes };
  const edited = edits.map(edit => showTask(edit.after));
  const reach = {
    tasks: edits.flatMap(edit => edit.before ?? []),
    days: edited,
    pickupIds: edited.flatMap(task => task.pickupId ?? []),
    edits,
    routes,
  };
  return runOnBoard(change, timezone, reach, (board, moment) =>
    placeTasks(board, edited, moment)
  );
}
