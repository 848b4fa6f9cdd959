// What one plan works on: the chosen drivers' days and the tasks to share among them.
import {
  formatCount,
  MAX_PLAN_STOPS,
  type PlanRequest,
  type Task,
} from '@vanward/shared';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { tasks } from '../../../db/schema';
import { ApiError, invalidField } from '../../errors';
import { showTasks } from '../../rows/taskRows';
import { listDrivers, loadDriverDays, type DriverDay } from '../driverDays';

export interface Workload {
  days: DriverDay[];
  unassigned: Task[];
}

export async function loadWorkload(
  db: Queryable,
  orgId: string,
  { date, driverIds }: PlanRequest
): Promise<Workload> {
  const drivers = await listDrivers(db, orgId, driverIds);
  if (drivers.length < new Set(driverIds).size)
    throw invalidField('driverIds', 'Choose active drivers from your team');

  const isOfDay = and(eq(tasks.orgId, orgId), eq(tasks.date, date));
  const isUnassigned = eq(tasks.state, 'unassigned');
  const isTheirs = and(
    eq(tasks.state, 'assigned'),
    inArray(tasks.driverId, driverIds)
  );
  const count = await db.$count(
    tasks,
    and(isOfDay, or(isUnassigned, isTheirs))
  );
  if (count > MAX_PLAN_STOPS) {
    throw new ApiError(
      422,
      'too_many_stops',
      `A plan takes up to ${formatCount(MAX_PLAN_STOPS)} stops, and this one has ${formatCount(count)}. ` +
        'Give some to other drivers or another date first.'
    );
  }

  const rows = await db
    .select()
    .from(tasks)
    .where(and(isOfDay, isUnassigned))
    .orderBy(tasks.createdAt, tasks.id);
  return {
    days: await loadDriverDays(db, orgId, drivers, date),
    unassigned: await showTasks(db, rows),
  };
}
