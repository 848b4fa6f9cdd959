// A route's steps, and its stops: the same list with each task in full, and without the break.
import type { RouteStep } from '../api/work/routes';
import type { Task } from '../api/work/tasks';

export type Reload = Extract<RouteStep, { kind: 'reload' }>;
export type RouteStop = Task | Reload;

export const RELOAD: Reload = { kind: 'reload' };

/** Names a route, or a day's unassigned tasks. */
export type RouteDay = Pick<Task, 'driverId' | 'date'>;
export const routeKey = ({ driverId, date }: RouteDay) => `${driverId}/${date}`;

export const isTask = (stop: RouteStop): stop is Task =>
  (stop as Task).id !== undefined;

export const taskStep = (taskId: string): RouteStep => ({
  kind: 'task',
  taskId,
});

export const stepOf = (stop: RouteStop) =>
  isTask(stop) ? taskStep(stop.id) : stop;

export const taskIdsOf = (steps: readonly RouteStep[]) =>
  steps.filter(step => step.kind === 'task').map(step => step.taskId);

/** Tasks that the steps do not name go last. */
export function stopsIn(steps: readonly RouteStep[], tasks: readonly Task[]) {
  const stops: RouteStop[] = [];
  // Most callers have the tasks in order already, and then none is looked up.
  let inOrder = 0;
  let unplaced: Map<string, Task> | undefined;
  const theRest = () =>
    (unplaced ??= new Map(tasks.slice(inOrder).map(task => [task.id, task])));
  for (const step of steps) {
    if (step.kind === 'reload') stops.push(step);
    if (step.kind !== 'task') continue;
    const isNext = !unplaced && tasks[inOrder]?.id === step.taskId;
    const task = isNext ? tasks[inOrder++] : theRest().get(step.taskId);
    if (task) stops.push(task);
    unplaced?.delete(step.taskId);
  }
  return stops.concat([...theRest().values()]);
}

/** The tasks of the first trip. */
export function untilReload(stops: readonly RouteStop[]) {
  const end = stops.findIndex(stop => !isTask(stop));
  return stops.slice(0, end < 0 ? undefined : end).filter(isTask);
}

export const withoutBreak = (steps: readonly RouteStep[]) =>
  steps.filter(step => step.kind !== 'break');

/** The break has no place of its own, so it makes no difference. */
export function isSameOrder(a: readonly RouteStep[], b: readonly RouteStep[]) {
  const nameOf = (step: RouteStep) =>
    step.kind === 'task' ? step.taskId : step.kind;
  const [one, other] = [withoutBreak(a), withoutBreak(b)];
  return (
    one.length === other.length &&
    one.every((step, index) => nameOf(step) === nameOf(other[index]!))
  );
}

export const isWaiting = (stop: RouteStop) =>
  isTask(stop) ? stop.state === 'assigned' : !stop.doneAt;

/** Under way or finished. A cancelled task is neither this nor waiting. */
export const isBegun = (stop: RouteStop) =>
  !isWaiting(stop) && !(isTask(stop) && stop.state === 'cancelled');

/** No waiting stop stands above one that is under way or finished. */
export function withBegunFirst(stops: readonly RouteStop[]) {
  const first = stops.findIndex(isWaiting);
  const tail = first < 0 ? [] : stops.slice(first);
  return [
    ...stops.slice(0, stops.length - tail.length),
    ...tail.filter(isBegun),
    ...tail.filter(stop => !isBegun(stop)),
  ];
}

/** A reload needs a trip before it and a task after it. With `awaitsTasks`, one may end the route, as when it has just been added by hand. */
export function withoutIdleReloads(
  stops: readonly RouteStop[],
  { hasLeft, awaitsTasks }: Record<'hasLeft' | 'awaitsTasks', boolean>
) {
  const waiting = stops.filter(isWaiting);
  let position = -1;
  return stops.filter(stop => {
    if (!isWaiting(stop)) return true;
    position++;
    if (isTask(stop)) return true;
    const next = waiting[position + 1];
    const endsTrip = hasLeft || waiting.slice(0, position).some(isTask);
    return endsTrip && (next ? isTask(next) : awaitsTasks);
  });
}
