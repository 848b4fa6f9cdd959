// The change that undoes another.
import type { BoardChange } from '../../api/work/routes';
import { taskFieldsSchema, type Task } from '../../api/work/tasks';
import { isSameOrder, routeKey } from '../routeSteps';
import { TIME_FIELDS } from '../windows';
import { routeOn, type Board } from './board';
import { differencesFrom, typedDuration } from './editTask';

function fieldsBack(before: Task, after: Task) {
  const names = Object.keys(differencesFrom(after, before)).filter(
    name => name in taskFieldsSchema.shape && name !== 'durationMin'
  );
  // A new date would otherwise take the times with it.
  if (before.date !== after.date) names.push(...TIME_FIELDS);
  // An address that comes without its pin would be looked up.
  if (before.address !== after.address) names.push('lat', 'lng');
  const durationMin = typedDuration(before);
  return {
    ...Object.fromEntries(
      names.map(name => [name, before[name as keyof Task]])
    ),
    ...(durationMin !== typedDuration(after) && { durationMin }),
  };
}

/** Restores every task's fields, and every route's order with its reloads. It names the tasks' versions in `after`. */
export function changeBack(
  before: Pick<Board, 'tasks' | 'routes'>,
  after: Pick<Board, 'tasks' | 'routes'>
): BoardChange {
  const edits = Object.values(after.tasks).flatMap(task => {
    const was = before.tasks[task.id];
    if (!was || was.version === task.version) return [];
    return {
      id: task.id,
      version: task.version,
      fields: fieldsBack(was, task),
    };
  });
  // A task that gets its window back would otherwise look for a better place than it had.
  const retimed = new Set(
    edits
      .filter(edit => TIME_FIELDS.some(name => name in edit.fields))
      .map(edit => routeKey(before.tasks[edit.id]!))
  );
  const orders = Object.values(after.routes).flatMap(route => {
    const { driverId, date, steps } = routeOn(before, route);
    const stands =
      isSameOrder(steps, route.steps) && !retimed.has(routeKey(route));
    return stands ? [] : { driverId, date, steps };
  });
  return { edits, orders };
}
