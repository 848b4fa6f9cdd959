// The versions that a change carries, so that the server refuses it if it would replace something that its maker has not seen.
import {
  isOpen,
  otherHalves,
  routeKey,
  routeOn,
  tasksNamedIn,
  type Board,
  type BoardChange,
  type Moment,
  type Route,
  type RouteDay,
} from '@vanward/shared';
import { versioned, withChange } from './changes';

export type Records = Pick<Board, 'tasks' | 'routes'>;
type RouteGuard = Pick<Route, 'driverId' | 'date' | 'version'>;
export type GuardedChange = Omit<BoardChange, 'routes'> & {
  routes: RouteGuard[];
};

export function guardsFor(board: Records, days: readonly RouteDay[]) {
  const distinct = new Map(days.map(day => [routeKey(day), day]));
  return [...distinct.values()].flatMap<RouteGuard>(({ driverId, date }) =>
    driverId
      ? { driverId, date, version: routeOn(board, { driverId, date }).version }
      : []
  );
}

/** A pair's other half may follow, so an edit of no fields names its version too. */
function withOtherHalves(change: BoardChange, seen: Board): BoardChange {
  const named = new Set(tasksNamedIn(change).map(task => task.id));
  const halves = otherHalves(Object.values(seen.tasks));
  const unnamed = [...named].flatMap(id => {
    const half = halves.get(id);
    return half && isOpen(half.state) && !named.has(half.id)
      ? { ...versioned(half), fields: {} }
      : [];
  });
  return unnamed.length > 0
    ? { ...change, edits: [...(change.edits ?? []), ...unnamed] }
    : change;
}

/** A route that tasks join at no named place is not guarded, so two dispatchers can both give a driver work. */
export function withGuards(wanted: BoardChange, seen: Board): GuardedChange {
  const change = withOtherHalves(wanted, seen);
  const { moves = [], orders = [] } = change;
  const taskIds = [
    ...tasksNamedIn(change).map(task => task.id),
    ...moves.flatMap(move => move.beforeTaskId ?? []),
  ];
  const tasks = taskIds.flatMap(id => seen.tasks[id] ?? []);
  return { ...change, routes: guardsFor(seen, [...tasks, ...orders]) };
}

/** With a route at another version, the change has either arrived already or will be refused. */
export const withGuardedChange = (
  board: Board,
  change: GuardedChange,
  moment: Moment
) =>
  change.routes.every(guard => routeOn(board, guard).version === guard.version)
    ? withChange(board, change, moment)
    : board;

/** The ids of the tasks and the keys of the routes that differ between two boards. */
export const keysChanged = (before: Board, after: Board) =>
  (['tasks', 'routes'] as const).flatMap(table =>
    Object.keys(after[table]).filter(
      key => after[table][key]?.version !== before[table][key]?.version
    )
  );
