// Jobs, what they put in a van, and which van already holds it.
import { isTask, loadsOf, type Load, type Task } from '@vanward/shared';
import { memoize } from '../../../memoize';
import type { DayStart } from '../driverDays';

/** One task, or a pickup and then its drop. */
export type Job = Task[];

/** In the order of their first tasks. A drop whose pickup is not among the tasks is a job of its own. */
export function jobsIn(tasks: Task[]): Job[] {
  const drops = new Map(
    tasks.filter(task => task.pickupId).map(task => [task.pickupId, task])
  );
  const pickupIds = new Set<string | null>(
    tasks.filter(task => drops.has(task.id)).map(task => task.id)
  );
  return tasks
    .filter(task => !pickupIds.has(task.pickupId))
    .map(task => (drops.has(task.id) ? [task, drops.get(task.id)!] : [task]));
}

export const isUrgent = (job: Job) =>
  job.some(task => task.priority === 'urgent');

const peakLoadOf = (job: Job) =>
  loadsOf({ begun: [], waiting: job }, job).peakLoad;
const loadOfTask = memoize((task: Task) => peakLoadOf([task]));

export const loadOfJob = (job: Job) =>
  job.length === 1 ? loadOfTask(job[0]!) : peakLoadOf(job);

/** The planner's two units. */
export const amountsOf = ({ load, weight }: Load) => [load, weight];

/** Those of the tasks whose goods are in the van, each with its load: deliveries that it left with, which it makes before it reloads, and drops whose pickup its driver has begun. */
export function goodsAboard({ day, loaded }: DayStart, tasks: Task[]) {
  const loadedIds = new Set(loaded.map(task => task.id));
  const possible = tasks.filter(
    task => task.pickupId || loadedIds.has(task.id)
  );
  if (possible.length === 0) return [];
  const waitingIds = new Set(day.waiting.filter(isTask).map(task => task.id));
  const behind = new Map<string | null, Task>(
    day.tasks
      .filter(task => !waitingIds.has(task.id))
      .map(task => [task.id, task])
  );
  return possible.flatMap(task => {
    const pickup = behind.get(task.pickupId);
    if (pickup)
      return { task, load: loadOfJob([pickup, task]), thisTrip: false };
    return loadedIds.has(task.id)
      ? { task, load: loadOfJob([task]), thisTrip: true }
      : [];
  });
}
