// A dispatcher's change to the board: how it looks before the server answers, and what takes it back.
import {
  daysBetween,
  isOpen,
  placeBefore,
  shiftDays,
  stateWithDriver,
  type Member,
  type Move,
  type Route,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import type { Table } from '../live/tables';

type Versioned = Pick<Task, 'id' | 'version'>;
type DriverDay = Pick<Task, 'driverId' | 'date'>;

export type BoardChange =
  | { moves: Move[]; routes?: Versioned[] }
  | {
      task: Versioned;
      fields: Partial<TaskFields>;
      /** Its place in the route that it joins, if not the end. */
      beforeTaskId?: string;
    };

export interface Board {
  tasks: Table<Task>;
  /** Each route's task ids. Read them with `orderOf`. */
  orders: Table<readonly string[]>;
}

const NO_STOPS: readonly string[] = [];
const keyOf = ({ driverId, date }: DriverDay) => `${driverId} ${date}`;

export const versioned = ({ id, version }: Versioned) => ({ id, version });
export const orderOf = (board: Board, day: DriverDay) =>
  board.orders[keyOf(day)] ?? NO_STOPS;
export const stopsOf = (board: Board, day: DriverDay) =>
  orderOf(board, day).flatMap(id => board.tasks[id] ?? []);

/** The active drivers, then whoever no longer drives but has stops on one of those days. */
export const driversOn = (
  board: Board,
  drivers: readonly Member[],
  members: Table<Member>,
  dates: readonly string[]
) => [
  ...drivers,
  ...Object.values(members).filter(
    member =>
      !drivers.includes(member) &&
      dates.some(
        date => orderOf(board, { driverId: member.id, date }).length > 0
      )
  ),
];

export const unassignedOn = (board: Board, date: string) =>
  Object.values(board.tasks).filter(
    task => !task.driverId && task.date === date
  );

const titles = new Intl.Collator('en', { numeric: true });

/** The order in which unassigned tasks are listed. */
export const byEntry = (a: Task, b: Task) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  titles.compare(a.title, b.title);

/** A saved task arrives a moment before its routes, and must be in exactly one of them even then. */
export function boardOf(tasks: Table<Task>, routes: readonly Route[]): Board {
  const orders: Table<string[]> = {};
  for (const route of routes) {
    orders[keyOf(route)] = route.taskIds.filter(
      id =>
        tasks[id]?.driverId === route.driverId && tasks[id].date === route.date
    );
  }
  const placed = new Set(Object.values(orders).flat());
  for (const task of Object.values(tasks)) {
    if (task.driverId && !placed.has(task.id))
      (orders[keyOf(task)] ??= []).push(task.id);
  }
  return { tasks, orders };
}

function edited(
  task: Task,
  fields: Partial<TaskFields>,
  timezone: string
): Task {
  const { date = task.date, driverId = task.driverId } = fields;
  const days = daysBetween(task.date, date);
  const shift = (end: string | null) =>
    end && days ? shiftDays(end, days, timezone) : end;
  return {
    ...task,
    windowStart: shift(task.windowStart),
    windowEnd: shift(task.windowEnd),
    ...fields,
    date,
    driverId,
    state: driverId === task.driverId ? task.state : stateWithDriver(driverId),
    // The version that the server will give it, which the next change must name.
    version: task.version + 1,
  };
}

const namedIn = (change: BoardChange) =>
  'fields' in change ? [change.task] : change.moves.flatMap(move => move.tasks);

/** Every task and route version on which the change depends. */
export const versionsIn = (change: BoardChange) => [
  ...namedIn(change),
  ...(('routes' in change && change.routes) || []),
];

const tasksNamed = (board: Board, named: Versioned[]) =>
  named.flatMap(({ id }) => board.tasks[id] ?? []);

export function withChange(
  board: Board,
  change: BoardChange,
  timezone: string
): Board {
  // With a task at another version, the change has either arrived already or will be refused.
  if (
    namedIn(change).some(
      ({ id, version }) => board.tasks[id]?.version !== version
    )
  )
    return board;

  const next = { tasks: { ...board.tasks }, orders: { ...board.orders } };
  const place = (from: Task, to: Task, beforeTaskId?: string | null) => {
    next.orders[keyOf(from)] = orderOf(next, from).filter(id => id !== from.id);
    if (to.driverId)
      next.orders[keyOf(to)] = placeBefore(
        orderOf(next, to),
        [to.id],
        beforeTaskId
      );
  };

  if ('fields' in change) {
    for (const from of tasksNamed(board, [change.task])) {
      const to = edited(from, change.fields, timezone);
      next.tasks[to.id] = to;
      if (keyOf(to) !== keyOf(from)) place(from, to, change.beforeTaskId);
    }
    return next;
  }
  for (const { tasks, driverId, date, beforeTaskId } of change.moves) {
    for (const from of tasksNamed(board, tasks)) {
      const to = edited(from, { driverId, date }, timezone);
      if (keyOf(to) !== keyOf(from)) next.tasks[to.id] = to;
      place(from, to, beforeTaskId);
    }
  }
  return next;
}

/** The moves that bring `tasks` to their places in `order`: each run goes in front of the stop that stays behind it. */
function movesInto(
  { driverId, date }: DriverDay,
  order: readonly string[],
  tasks: readonly Task[]
) {
  const moving = new Map(tasks.map(task => [task.id, versioned(task)]));
  const moves: Move[] = [];
  let run: Versioned[] = [];
  for (const id of [...order, null]) {
    const task = id && moving.get(id);
    if (task) run.push(task);
    else if (run.length > 0) {
      moves.push({ tasks: run, driverId, date, beforeTaskId: id });
      run = [];
    }
  }
  return moves;
}

/** Gives a route another order, unless it has changed since that version. */
export const reorderTo = (
  board: Board,
  route: Route,
  order: readonly string[]
): BoardChange => ({
  moves: movesInto(
    route,
    order,
    stopsOf(board, route).filter(task => isOpen(task.state))
  ),
  routes: [versioned(route)],
});

/** The change that restores `board` once `change` has been made to it. */
export function reverseOf(
  board: Board,
  change: BoardChange,
  timezone: string
): BoardChange {
  const after = withChange(board, change, timezone);
  if ('fields' in change) {
    const { id, version } = change.task;
    const task = board.tasks[id];
    const before = Object.entries(task ?? {});
    const routeLeft =
      task && !orderOf(after, task).includes(id)
        ? orderOf(board, task)
        : NO_STOPS;
    return {
      beforeTaskId: routeLeft[routeLeft.indexOf(id) + 1],
      task: { id, version: version + 1 },
      fields: Object.fromEntries(
        before.filter(([name]) => name in change.fields)
      ),
    };
  }

  const moved = tasksNamed(board, namedIn(change));
  const sources = new Map(moved.map(task => [keyOf(task), task]));
  const moves = [...sources].flatMap(([key, source]) => {
    const ids = moved.filter(task => keyOf(task) === key).map(task => task.id);
    const order = source.driverId ? orderOf(board, source) : ids;
    return movesInto(
      source,
      order,
      ids.flatMap(id => after.tasks[id] ?? [])
    );
  });
  return { moves };
}
