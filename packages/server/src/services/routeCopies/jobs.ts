// A day's work as jobs, and which of them another day has already.
import { groupBy } from '@vanward/region';
import { isDelivered } from '@vanward/shared';
import { ERASED_ADDRESS, type TaskRow } from '../rows/taskRows';

/** A task, with its pickup if that is on the same day. */
export interface Job {
  task: TaskRow;
  pickup?: TaskRow;
}

export const stopsOf = ({ task, pickup }: Job) =>
  pickup ? [pickup, task] : [task];

export const driverOf = ({ task, pickup }: Job) => (pickup ?? task).driverId;

/** An order that was tried twice in the day counts once, and whole. */
function isOtherTry(task: TaskRow, ofDay: Map<unknown, TaskRow>) {
  const last = ofDay.get(task.retryOfId);
  if (last && isDelivered(last)) return true;
  return ofDay.has(task.retriedAsId) && !isDelivered(task);
}

const byId = (tasks: TaskRow[]) =>
  new Map<unknown, TaskRow>(tasks.map(task => [task.id, task]));

export function jobsAmong(day: TaskRow[]): Job[] {
  const ordered = byId(
    day.filter(
      task => task.state !== 'cancelled' && task.address !== ERASED_ADDRESS
    )
  );
  const tasks = [...ordered.values()].filter(
    task => !isOtherTry(task, ordered)
  );
  const pickups = byId(tasks);
  const pickupIds = new Set(tasks.map(task => task.pickupId));
  return tasks
    .filter(task => !pickupIds.has(task.id))
    .map(task => {
      const pickup = pickups.get(task.pickupId);
      // After a failed drop, a pickup may have been given another.
      pickups.delete(task.pickupId);
      return { task, pickup };
    });
}

const orderKey = ({ task }: Job) =>
  task.standingOrderId && `${task.standingOrderId} ${task.type}`;

const likenessKey = (job: Job) =>
  JSON.stringify(
    stopsOf(job).map(stop => [
      stop.type,
      stop.title,
      stop.address,
      stop.clientName,
    ])
  );

/** Matches jobs one to one with those of the same standing order, or else with the same title, client and addresses. */
export function findTwins(jobs: Job[], others: Job[]) {
  const twins = new Map<Job, Job>();
  for (const keyOf of [orderKey, likenessKey]) {
    const taken = new Set(twins.values());
    const free = groupBy(
      others.filter(job => !taken.has(job)),
      keyOf
    );
    for (const job of jobs) {
      const key = !twins.has(job) && keyOf(job);
      const candidates = (key && free.get(key)) || [];
      const own = candidates.findIndex(
        other => driverOf(other) === driverOf(job)
      );
      const [twin] = candidates.splice(Math.max(0, own), 1);
      if (twin) twins.set(job, twin);
    }
  }
  return twins;
}
