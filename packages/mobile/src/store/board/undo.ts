// The way back from a change, worked out from the board as it was seen and from the server's answer.
import {
  changeBack,
  isSameOrder,
  reloadsIn,
  routeKey,
  routeOn,
  type Route,
  type Task,
} from '@vanward/shared';
import type { Table } from '../live/tables';
import type { GuardedChange, Records } from './routeGuards';

/** What the server answers a change with. */
export interface SavedRecords {
  tasks: Task[];
  routes: Route[];
}

/** By a task's id or a route's key. */
export type Versions = Record<string, number>;

export interface Undo {
  /** The server keeps the way back from a plan, and needs only the routes of `reverse`. */
  planId?: string;
  reverse: GuardedChange;
  /** The versions that the change replaced. */
  replaced: Versions;
}

export const versionsOf = ({ tasks, routes }: SavedRecords): Versions =>
  Object.fromEntries([
    ...tasks.map(task => [task.id, task.version] as const),
    ...routes.map(route => [routeKey(route), route.version] as const),
  ]);

/** An answer also holds routes that were only read, such as that of a drop's finished pickup. What is new in those is someone else's. */
function routesReached(
  change: GuardedChange,
  before: Records,
  saved: SavedRecords
) {
  const crossed = saved.tasks.flatMap(task => {
    const was = before.tasks[task.id] ?? task;
    return routeKey(was) === routeKey(task) ? [] : [was, task];
  });
  const keys = new Set([...change.routes, ...crossed].map(routeKey));
  return saved.routes.filter(route => keys.has(routeKey(route)));
}

/**
 * Undefined if nothing was changed. A record that is more than one version on
 * holds someone else's change too. Such a route keeps its order, and such a
 * task makes the undo stale.
 */
export function undoOf(
  change: GuardedChange,
  before: Records,
  saved: SavedRecords
): Undo | undefined {
  const reached = routesReached(change, before, saved);
  const after: Records = { tasks: {}, routes: {} };
  const replaced: Versions = {};
  for (const task of saved.tasks) {
    const { version } = before.tasks[task.id] ?? task;
    if (task.version === version) continue;
    after.tasks[task.id] = { ...task, version: version + 1 };
    replaced[task.id] = task.version - 1;
  }
  for (const route of reached) {
    const { version } = routeOn(before, route);
    if (route.version <= version + 1) after.routes[routeKey(route)] = route;
    if (route.version > version) replaced[routeKey(route)] = route.version - 1;
  }

  const { edits, orders } = changeBack(before, after);
  if (!edits?.length && !orders?.length) return undefined;
  const routes = reached.map(({ driverId, date, version }) => ({
    driverId,
    date,
    version,
  }));
  return { reverse: { edits, orders, routes }, replaced };
}

/** Each version that an undo names, by its key. */
const versionsNamedBy = ({ reverse: { edits = [], routes } }: Undo) =>
  new Map<string, { version: number }>([
    ...edits.map(edit => [edit.id, edit] as const),
    ...routes.map(route => [routeKey(route), route] as const),
  ]);

/**
 * Undoing a change brings back the records that it replaced, under new
 * versions. This gives such versions to an undo that named the old ones, in
 * place. One that names any other version stays stale.
 */
export function renumber(undo: Undo, from: Versions, to: Versions) {
  for (const [key, named] of versionsNamedBy(undo)) {
    if (named.version === from[key]) named.version = to[key] ?? named.version;
  }
}

/**
 * The routes whose one new version did nothing but take in tasks as they were
 * created. An undo may pass over that, and places those tasks afresh. On a van
 * that has left, this could put their goods ahead of the reload that fetches them.
 */
export function raisedByNewTasks(held: Table<Route>, heard: SavedRecords) {
  const newIds = new Set(
    heard.tasks.filter(task => task.version === 1).map(task => task.id)
  );
  return heard.routes.filter(({ id, version, steps, departedAt }) => {
    const was = held[id];
    if (was?.version !== version - 1) return false;
    if (departedAt && reloadsIn(steps).length > 0) return false;
    const older = steps.filter(
      step =>
        step.kind !== 'task' ||
        !newIds.has(step.taskId) ||
        was.taskIds.includes(step.taskId)
    );
    return isSameOrder(older, was.steps);
  });
}
