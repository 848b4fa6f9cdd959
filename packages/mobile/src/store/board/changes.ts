// The board as the app holds it, and how a change looks before the server answers.
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  applyChange,
  ChangeRefusal,
  compareNames,
  routeKey,
  routeOn,
  taskIdsOf,
  taskStep,
  type Board,
  type BoardChange,
  type Member,
  type Moment,
  type Route,
  type RouteDay,
  type RouteStep,
  type Task,
} from '@vanward/shared';
import type { Table } from '../live/tables';

export type { Board, BoardChange };

const NO_STEPS: readonly RouteStep[] = [];
const idsIn = weakMapMemoize(taskIdsOf);

export const versioned = ({ id, version }: Pick<Task, 'id' | 'version'>) => ({
  id,
  version,
});
export const stepsOf = (board: Board, day: RouteDay) =>
  board.routes[routeKey(day)]?.steps ?? NO_STEPS;
export const orderOf = (board: Board, day: RouteDay): readonly string[] =>
  idsIn(stepsOf(board, day));
export const stopsOf = (board: Board, day: RouteDay) =>
  orderOf(board, day).flatMap(id => board.tasks[id] ?? []);

/** Each driver keeps their tasks. They go in one move, so that the rest of a route takes its reloads along. */
export const carryTo = (date: string, tasks: readonly Task[]): BoardChange => ({
  moves: [...new Set(tasks.map(task => task.driverId))].map(driverId => ({
    tasks: tasks.filter(task => task.driverId === driverId).map(versioned),
    driverId,
    date,
  })),
});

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

/** The order in which unassigned tasks are listed. */
export const byEntry = (a: Task, b: Task) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  compareNames(a.title, b.title);

/** A saved task arrives a moment before its routes, and must be in exactly one of them even then. */
export function boardOf(
  tasks: Table<Task>,
  saved: readonly Route[],
  drivers: Table<Member>
): Board {
  const board: Board = { tasks, routes: {}, drivers };
  const placed = new Set<string>();
  for (const route of saved) {
    const key = routeKey(route);
    const isOwn = (task?: Task) => task && routeKey(task) === key;
    const steps = route.steps.filter(
      step => step.kind !== 'task' || isOwn(tasks[step.taskId])
    );
    board.routes[key] =
      steps.length < route.steps.length ? { ...route, steps } : route;
    for (const id of taskIdsOf(steps)) placed.add(id);
  }
  for (const { id, driverId, date } of Object.values(tasks)) {
    if (!driverId || placed.has(id)) continue;
    const route = routeOn(board, { driverId, date });
    const steps = [...route.steps, taskStep(id)];
    board.routes[routeKey(route)] = { ...route, steps };
  }
  return board;
}

/** The board after a change, or why the rules refuse it. */
export function tryChange(board: Board, change: BoardChange, moment: Moment) {
  try {
    return applyChange(board, change, moment);
  } catch (error) {
    if (error instanceof ChangeRefusal) return error;
    throw error;
  }
}

/** A change that the rules refuse shows nothing: it has either arrived already, or the server will say why not. */
export function withChange(board: Board, change: BoardChange, moment: Moment) {
  const after = tryChange(board, change, moment);
  return after instanceof ChangeRefusal ? board : after;
}
