// Changes that add reloads to a route, take them out or carry them over.
import {
  driverOn,
  RELOAD,
  reloadsAndBreak,
  type Board,
  type BoardChange,
  type Route,
  type Task,
} from '@vanward/shared';
import { stepsOf, versioned, withChange } from './changes';

type DriverDay = Pick<Route, 'driverId' | 'date'>;

/** Null stands for the route's end. */
export function withReloadsBefore(
  board: Board,
  day: DriverDay,
  taskIds: (string | null)[]
) {
  const steps = stepsOf(board, day).flatMap(step =>
    step.kind === 'task' && taskIds.includes(step.taskId)
      ? [RELOAD, step]
      : [step]
  );
  return { ...day, steps: taskIds.includes(null) ? [...steps, RELOAD] : steps };
}

/** Reloads are counted from 1. */
export function withoutReload(board: Board, day: DriverDay, number: number) {
  let count = 0;
  const steps = stepsOf(board, day).filter(
    step => step.kind !== 'reload' || ++count !== number
  );
  return { ...day, steps };
}

/** Moves one route's open tasks. A driver who reloads gets them trip by trip, with their reloads. */
export function handOver(
  board: Board,
  tasks: readonly Task[],
  driverId: string | null,
  timezone: string
): BoardChange {
  const move = { tasks: tasks.map(versioned), driverId };
  const [from] = tasks;
  const driver = board.drivers[driverId ?? ''];
  if (
    !from ||
    !driver?.startPlace ||
    driverOn(driver, from.date).reloadMin === null
  )
    return { moves: [move] };
  const tripStarts = reloadsAndBreak(stepsOf(board, from), tasks).flatMap(
    step =>
      step.kind === 'reload' && !step.doneAt ? (step.beforeTaskId ?? []) : []
  );
  if (tripStarts.length === 0) return { moves: [move] };

  const moves = [{ ...move, beforeTaskId: null }];
  const moved = withChange(board, { moves }, timezone);
  const day = { driverId: driver.id, date: from.date };
  return { moves, orders: [withReloadsBefore(moved, day, tripStarts)] };
}
