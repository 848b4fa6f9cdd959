// Runs the board's shared rules on stored tasks: loads what a change touches, and gives back what to save.
import {
  isSameValue,
  JOB_FIELDS,
  placeTasks,
  routeKey,
  taskIdsOf,
  WINDOW_FIELDS,
  type Board,
  type RouteDay,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { members } from '../../db/schema';
import type { RouteOrder } from '../routes/arrange';
import { selectMembers } from '../rows/memberRows';
import { loadRoutes, showRoute, type RouteRow } from '../rows/routeRows';
import {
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
}

interface Placed {
  edits: TaskEdit[];
  routes?: RouteRow[];
  orders?: RouteOrder[];
}

const tableOf = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  Object.fromEntries(items.map(item => [keyOf(item), item]));

async function loadDrivers({ tx, orgId }: OrgChange, days: RouteDay[]) {
  const ids = [...new Set(days.flatMap(day => day.driverId ?? []))];
  const isNamed = and(eq(members.orgId, orgId), inArray(members.id, ids));
  return ids.length > 0 ? selectMembers(tx, isNamed) : [];
}

/** The caller vouches that the days' drivers are of its organisation. */
export async function loadBoard(change: OrgChange, reach: Reach) {
  const { tx, orgId } = change;
  const linkedIds = reach.tasks.flatMap(task => task.pickupId ?? []);
  const [pickups, drops] = await Promise.all([
    loadTasks(tx, orgId, [...reach.pickupIds, ...linkedIds]),
    loadOpenDrops(change, reach.tasks),
  ]);
  const named = [...reach.tasks, ...pickups.values(), ...drops];
  const rows = new Map(named.map(row => [row.id, row]));
  const days = [...named, ...reach.days];
  const [routes, drivers] = await Promise.all([
    loadRoutes(tx, days),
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

  /** What to save for the stored tasks and the routes to become `next`. */
  function changesTo(next: Board) {
    const orders = Object.values(next.routes).filter(
      route => route !== board.routes[routeKey(route)]
    );
    const edits = [...rows].flatMap(([id, before]): TaskEdit[] => {
      const after = rowWith(before, board.tasks[id]!, next.tasks[id]!);
      return after === before ? [] : [{ before, after }];
    });
    return { edits, routes, orders };
  }
  return { board, changesTo };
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
export async function placeEdits(
  change: OrgChange,
  timezone: string,
  edits: TaskEdit[]
): Promise<Placed> {
  if (!edits.some(needsPlacing)) return { edits };
  const { board, changesTo } = await loadBoard(change, {
    tasks: edits.flatMap(edit => edit.before ?? []),
    days: edits.map(edit => edit.after),
    pickupIds: edits.flatMap(edit => edit.after.pickupId ?? []),
  });
  const shown = edits.map(edit => showTask(edit.after));
  const moment = { timezone, nowMs: change.now.getTime() };
  const next = byRule(() => placeTasks(board, shown, moment));

  const own = new Map(
    edits.map(({ before, after }, index) => [
      after.id,
      { before, after: rowWith(after, shown[index]!, next.tasks[after.id]!) },
    ])
  );
  const placed = changesTo(next);
  const followers = placed.edits.filter(edit => !own.has(edit.after.id));
  return { ...placed, edits: [...own.values(), ...followers] };
}
