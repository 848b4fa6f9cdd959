// The board shows what it expects of changes that are still awaited. Only a version that the server gave can vouch for what was seen.
import {
  differencesFrom,
  isSameOrder,
  MESSAGES,
  routeKey,
  routeOn,
  taskFieldsSchema,
  tasksNamedIn,
  type BoardRoute,
  type Task,
} from '@vanward/shared';
import { ApiError } from '../../services/ApiError';
import type { GuardedChange, Records } from './routeGuards';

const predictions = new WeakSet<Task | BoardRoute>();

/** Notes which records are the board's own work. They stay so for whoever holds on to them, as a drag does. */
export function notePredictions(shown: Records, saved: Records) {
  for (const table of ['tasks', 'routes'] as const) {
    if (shown[table] === saved[table]) continue;
    for (const [key, record] of Object.entries<Task | BoardRoute>(shown[table]))
      if (record !== saved[table][key]) predictions.add(record);
  }
}

/** The server works out a duration that nobody typed. */
const isDecided = (name: string) =>
  name === 'state' ||
  (name in taskFieldsSchema.shape && name !== 'durationMin');

/** The server has not made the task as it was shown, so its version may be a colleague's. */
export function isMispredicted(task: Task, saved: Records) {
  if (!predictions.has(task)) return false;
  const real = saved.tasks[task.id];
  return (
    real?.version !== task.version ||
    Object.keys(differencesFrom(real, task)).some(isDecided)
  );
}

const refusal = (code: string, message: string) =>
  new ApiError(409, { error: { code, message } });

function savedRouteLike(route: BoardRoute, saved: Records) {
  if (!predictions.has(route)) return route;
  const real = routeOn(saved, route);
  if (isSameOrder(real.steps, route.steps)) return real;
  throw refusal('stale_route', MESSAGES.routeChanged());
}

/**
 * The server's records that a change is made to, once all changes before it are
 * answered. Refuses one that was decided on a prediction that has not come true.
 */
export function groundsOf(
  change: GuardedChange,
  seen: Records,
  saved: Records
): Records {
  const [tasks, routes] = [{ ...saved.tasks }, { ...saved.routes }];
  for (const { id, version } of tasksNamedIn(change)) {
    const task = seen.tasks[id];
    if (task?.version !== version) continue;
    if (isMispredicted(task, saved))
      throw refusal('stale', MESSAGES.taskChanged());
    tasks[id] = task;
  }
  for (const day of change.routes)
    routes[routeKey(day)] = savedRouteLike(routeOn(seen, day), saved);
  return { tasks, routes };
}
