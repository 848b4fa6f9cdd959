// A completion that was a mistake stays completed, and a new task takes its place.
import type { Task } from '../../api/work/tasks';
import { shortHash } from './shortHash';

export const isMistake = ({ flags }: Pick<Task, 'flags'>) =>
  flags.includes('mistake');

/** Whether its work counts as done. */
export const isDelivered = (task: Pick<Task, 'state' | 'flags'>) =>
  task.state === 'completed' && !isMistake(task);

/** Derived, so that a driver with no connection and a dispatcher who both mark a mistake mean the same new task. */
export const replacementIdOf = (taskId: string) =>
  shortHash(taskId).toString(16).padStart(8, '0') + taskId.slice(8);

export const replacementDateOf = (
  { date }: Pick<Task, 'date'>,
  today: string
) => (date < today ? today : date);
