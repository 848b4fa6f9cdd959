// The type with which a new task starts: the one that most of the firm's work has.
import { TASK_TYPES, type Task } from '@vanward/shared';

/** Fewer tasks than this say nothing about the firm. */
const LEAST_TASKS = 3;

export const usualType = (tasks: readonly Pick<Task, 'type'>[]) =>
  TASK_TYPES.find(type => {
    const count = tasks.filter(task => task.type === type).length;
    return count >= LEAST_TASKS && count > tasks.length / 2;
  });
