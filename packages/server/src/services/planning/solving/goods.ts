// Jobs, what they put in a van, and which van already holds it.
import { isTask, loadsOf, type Load, type Task } from '@vanward/shared';
import type { DayStart } from '../driverDays';

/** One task, or a pickup and then its drop. */
export type Job = Task[];

/** In the order of their first tasks. A drop whose pickup is not among the tasks is a job of its own. */
export function jobsIn(tasks: Task[]): Job[] {
  const ids = new Set<string | null>(tasks.map(task => task.id));
  const drops = new Map(tasks.map(task => [task.pickupId, task]));
  return tasks
    .filter(task => !ids.has(task.pickupId))
    .map(task => (drops.has(task.id) ? [task, drops.get(task.id)!] : [task]));
}

export const isUrgent = (job: Job) =>
  job.some(task => task.priority === 'urgent');

export const loadOfJob = (job: Job) =>
  loadsOf({ begun: [], waiting: job }, job).peakLoad;

/** The planner's two units. */
export const amountsOf = ({ load, weight }: Load) => [load, weight];

/** Those of the tasks whose goods are in the van, each with its load: deliveries that it left with, which it makes before it reloads, and drops whose pickup its driver has begun. */
export function goodsAboard({ day, loaded }: DayStart, tasks: Task[]) {
  const loadedIds = new Set(loaded.map(task => task.id));
  const waitingIds = new Set(day.waiting.filter(isTask).map(task => task.id));
  const behind = new Map<string | null, Task>(
    day.tasks
      .filter(task => !waitingIds.has(task.id))
      .map(task => [task.id, task])
  );
  return tasks.flatMap(task => {
    const pickup = behind.get(task.pickupId);
    if (pickup)
      return { task, load: loadOfJob([pickup, task]), thisTrip: false };
    return loadedIds.has(task.id)
      ? { task, load: loadOfJob([task]), thisTrip: true }
      : [];
  });
}
