// Orders that add reloads to a route, or take one out.
import { RELOAD, type Board, type Route } from '@vanward/shared';
import { stepsOf } from './changes';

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
