// The jobs that no search could fit, and why.
import {
  missingSkills,
  timesOf,
  type LeftOutCause,
  type Task,
} from '@vanward/shared';
import type { DriverDay } from '../driverDays';
import type { Job } from '../solving/goods';
import { termsOf } from '../solving/terms';
import type { Workload } from './workload';

export const isAbleTo =
  (job: Job) =>
  ({ driver }: DriverDay) =>
    job.every(task => missingSkills(task, driver).length === 0);

/** A pickup whose goods are not ready until its windows have closed. */
export function isReadyTooLate(task: Task) {
  const { from, to } = termsOf(task).windows.at(-1)!;
  return from > to;
}

export const isClientClosed = (task: Task) => timesOf(task).clientClosed;

/** An unassigned drop waits for a dispatcher if its pickup was missed, or made by a driver who is not in the plan. */
function lacksGoods(
  task: Task,
  { closedPickups }: Workload,
  working: DriverDay[]
) {
  if (task.driverId) return false;
  if (task.flags.includes('pickup_missed')) return !task.reviewed;
  const pickup = closedPickups.get(task.pickupId);
  return !!pickup && !working.some(day => day.driver.id === pickup.driverId);
}

export function setAsideFrom(
  jobs: Job[],
  workload: Workload,
  isRoadless: (task: Task) => boolean
) {
  const { days } = workload;
  const working = days.filter(day => !day.driver.off);
  function causeOf(job: Job): LeftOutCause | undefined {
    if (lacksGoods(job[0]!, workload, working)) return 'no_goods';
    if (job.some(isRoadless)) return 'no_road';
    if (!working.some(isAbleTo(job)) && days.some(isAbleTo(job)))
      return 'day_off';
    if (working.length === 0) return 'skills';
    if (job.some(isClientClosed) && !job.some(task => timesOf(task).promised))
      return 'client_closed';
    return job.some(isReadyTooLate) ? 'window' : undefined;
  }
  return jobs.flatMap(tasks => {
    const cause = causeOf(tasks);
    return cause ? { tasks, cause } : [];
  });
}
