// What is kept of a proposal, so that it can be applied, undone or built on.
import { isDeepStrictEqual } from 'node:util';
import type { PlannedRoute, PlanRequest, Proposal } from '@vanward/shared';
import type { PlanRecord } from '../../../db/schema';
import type { DriverDay } from '../driverDays';
import { driverFingerprint, taskFingerprint } from '../fingerprints';
import { layoutOf } from './rearrange';
import { tasksOf, type Workload } from './workload';

export const breaksOf = (routes: Pick<PlannedRoute, 'driverId' | 'steps'>[]) =>
  routes.flatMap(({ driverId, steps }) =>
    steps.flatMap(({ kind }, index) =>
      kind === 'break' ? [[driverId, index] as const] : []
    )
  );

export const changesAnything = ({ before, after, adjustments }: PlanRecord) =>
  !isDeepStrictEqual(before, after) || !!adjustments?.length;

/** `workload` is as stored, without the adjustments. */
export function recordOf(
  { driverIds, scope, goal }: PlanRequest,
  workload: Workload,
  planned: DriverDay[],
  {
    routes,
    unplanned,
    adjustments,
  }: Pick<Proposal, 'routes' | 'unplanned' | 'adjustments'>
): PlanRecord {
  const { days } = workload;
  return {
    version: 1,
    breaks: Object.fromEntries(breaksOf(routes)),
    before: layoutOf(days),
    after: layoutOf(planned),
    fingerprints: Object.fromEntries([
      ...days.map(
        ({ driver }) => [driver.id, driverFingerprint(driver)] as const
      ),
      ...tasksOf(workload).map(
        task => [task.id, taskFingerprint(task)] as const
      ),
    ]),
    atDepot: days.flatMap(({ driver, begun }) =>
      begun.length > 0 ? [] : driver.id
    ),
    choices: { driverIds, scope, goal },
    leftOutIds: unplanned.map(stop => stop.taskId),
    adjustments,
  };
}
