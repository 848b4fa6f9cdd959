// The type with which a new task starts: the one that most of the firm's work has.
import { TASK_TYPES, type Task } from '@vanward/shared';

const LEAST_TASKS = 5;

/** Undefined where the tasks are too few to tell. */
export function usualType(tasks: readonly Pick<Task, 'type'>[]) {
  if (tasks.length < LEAST_TASKS) return undefined;
  return (
    TASK_TYPES.find(
      type => tasks.filter(task => task.type === type).length > tasks.length / 2
    ) ?? 'delivery'
  );
}
