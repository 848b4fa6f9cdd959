// A stop's place in its own day's route, as dispatch sees it too.
import type { Task } from '@vanward/shared';

/** `tasks` are all of the driver's, in route order. */
export const stopNumberOf = (task: Task, tasks: Task[]) =>
  tasks.filter(({ date }) => date === task.date).indexOf(task) + 1;
