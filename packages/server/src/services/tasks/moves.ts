// A dispatcher's change to the board: edits, moves and whole orders, all made or none.
import {
  applyChange,
  MESSAGES,
  routeKey,
  tasksNamedIn,
  type BoardChange,
  type RouteDay,
  type RouteVersions,
  type TaskChanges,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { rowFinder } from '../../db/bulk';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { routes } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { loadRoutes, showRoute } from '../rows/routeRows';
import {
  loadTasks,
  requireTask,
  showTasks,
  type TaskRow,
} from '../rows/taskRows';
import { completeEdits } from './applyEdits';
import { byRule, staleTask } from './buildTask';
import { checkDrivers } from './checks';
import { pinsForNewAddresses } from './movePins';
import { saveTasks } from './saveTasks';
import { changesBetween, loadBoard } from './storedBoard';

const findRoutes = rowFinder(routes, ['orgId', 'id']);

export async function checkRouteVersions(
  { tx, orgId }: Pick<OrgChange, 'tx' | 'orgId'>,
  expected: RouteVersions = []
) {
  const found = await Promise.all([
    findRoutes(
      tx,
      expected.flatMap(route => ('id' in route ? { orgId, id: route.id } : []))
    ),
    loadRoutes(
      tx,
      expected.filter(route => 'date' in route)
    ),
  ]);
  const versions = new Map<string, number>();
  for (const row of found.flat().filter(route => route.orgId === orgId))
    versions.set(row.id, row.version).set(routeKey(row), row.version);
  const isStale = expected.some(
    route =>
      route.version !==
      ('id' in route
        ? versions.get(route.id)
        : (versions.get(routeKey(route)) ?? 0))
  );
  if (isStale) throw conflict('stale_route', MESSAGES.routeChanged);
}

/** Every route and pickup that a task is sent to on its way, and the routes that are given an order. */
function targetsOf(request: BoardChange, stored: Map<string, TaskRow>) {
  const { edits = [], moves = [], orders = [] } = request;
  const latest = new Map<string, RouteDay>(stored);
  function reach(id: string, to: TaskChanges) {
    const from = latest.get(id)!;
    const { driverId = from.driverId, date = from.date } = to;
    latest.set(id, { driverId, date });
    return { driverId, date, pickupId: to.pickupId };
  }
  return [
    ...edits.map(edit => reach(edit.id, edit.fields)),
    ...moves.flatMap(move => move.tasks.map(task => reach(task.id, move))),
    ...orders,
  ];
}

/** Gives the named tasks, any that followed them, and the routes that they left or joined. */
export async function applyBoardChange(
  change: OrgChange,
  { memberId, timezone }: Pick<Actor, 'memberId' | 'timezone'>,
  request: BoardChange
) {
  const { tx, orgId } = change;
  const { moves = [], orders = [] } = request;
  const fields = request.edits?.map(edit => edit.fields) ?? [];
  const named = tasksNamedIn(request);
  const stored = await loadTasks(
    tx,
    orgId,
    named.map(task => task.id)
  );
  if (named.some(task => requireTask(stored, task.id).version !== task.version))
    throw staleTask();
  await Promise.all([
    checkRouteVersions(change, request.routes),
    checkDrivers(
      change,
      [...fields, ...moves, ...orders].flatMap(part => part.driverId ?? [])
    ),
  ]);

  const targets = targetsOf(request, stored);
  const loaded = await loadBoard(change, [...stored.values()], targets);
  const moment = { timezone, nowMs: change.now.getTime() };
  const next = byRule(() => applyChange(loaded.board, request, moment));
  const placed = changesBetween(loaded, next);
  const edits = await completeEdits(change, timezone, placed.edits);
  const saved = await saveTasks(change, memberId, edits, placed);
  const rows = [...new Map([...stored, ...saved.rows]).values()];
  return {
    tasks: await showTasks(tx, rows, saved.routes),
    routes: saved.routes.map(showRoute),
  };
}

export async function moveTasks(
  context: ServerContext,
  actor: Actor,
  request: BoardChange
) {
  const pins = await pinsForNewAddresses(
    context.db,
    actor.orgId,
    request.edits ?? []
  );
  const edits = request.edits?.map(edit => ({
    ...edit,
    fields: { ...edit.fields, ...pins.get(edit.id) },
  }));
  return changeOrg(context, actor.orgId, change =>
    applyBoardChange(change, actor, { ...request, edits })
  );
}
