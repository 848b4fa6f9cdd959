// What adjustments make of a driver's date and of a task.
import {
  adjustDriver,
  isTask,
  subjectOf,
  type Adjustment,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import type { DriverDay } from '../driverDays';
import type { Workload } from '../plans/workload';

/** Of several adjustments to one limit, the last stands. Skills add up. */
export function mergeAdjustments(adjustments: Adjustment[]) {
  const merged = new Map<string, Adjustment>();
  for (const next of adjustments) {
    const key = `${next.kind} ${subjectOf(next)}`;
    const earlier = merged.get(key);
    const addsSkills = earlier?.kind === 'skills' && next.kind === 'skills';
    merged.set(
      key,
      addsSkills
        ? { ...next, skills: [...earlier.skills, ...next.skills] }
        : next
    );
  }
  return [...merged.values()];
}

export function timesFor(task: Task, adjustments: Adjustment[]) {
  const lastEnd = task.secondWindowStart ? 'secondWindowEnd' : 'windowEnd';
  const times: Partial<
    Pick<TaskFields, typeof lastEnd | 'readyAt' | 'outsideHours'>
  > = {};
  for (const own of adjustments.filter(found => subjectOf(found) === task.id)) {
    if (own.kind === 'window') times[lastEnd] = own.at;
    if (own.kind === 'ready') times.readyAt = own.at;
    if (own.kind === 'outside_hours') times.outsideHours = true;
  }
  return times;
}

const adjustTask = (task: Task, adjustments: Adjustment[]): Task => ({
  ...task,
  ...timesFor(task, adjustments),
});

export function adjustDay(
  day: DriverDay,
  adjustments: Adjustment[],
  timezone: string
): DriverDay {
  const { driver, date, tasks, waiting } = day;
  return {
    ...day,
    driver: adjustDriver(driver, date, adjustments, timezone),
    tasks: tasks.map(task => adjustTask(task, adjustments)),
    waiting: waiting.map(stop =>
      isTask(stop) ? adjustTask(stop, adjustments) : stop
    ),
  };
}

export const adjustWorkload = <Adjusted extends Workload>(
  workload: Adjusted,
  adjustments: Adjustment[]
): Adjusted => ({
  ...workload,
  days: workload.days.map(day =>
    adjustDay(day, adjustments, workload.firm.timezone)
  ),
  unassigned: workload.unassigned.map(task => adjustTask(task, adjustments)),
});
