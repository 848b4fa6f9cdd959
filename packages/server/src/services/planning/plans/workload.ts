// What one plan works on: the chosen drivers' days and the tasks to share among them.
import {
  isOpen,
  MAX_PLAN_STOPS,
  t,
  type Organisation,
  type PlanRequest,
  type Task,
} from '@vanward/shared';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { tasks } from '../../../db/schema';
import { inSlices } from '../../../slices';
import { ApiError, invalidField } from '../../errors';
import { readOrganisation } from '../../rows/organisationRows';
import { loadTasks, showTask } from '../../rows/taskRows';
import {
  listDrivers,
  loadDriverDays,
  waitingTasksOf,
  type DriverDay,
} from '../driverDays';

export interface Workload {
  firm: Organisation;
  days: DriverDay[];
  unassigned: Task[];
  /** By id, the pickups of that day that are closed while their drops wait. */
  closedPickups: Map<string | null, Pick<Task, 'state' | 'driverId'>>;
}

export const tasksOf = ({
  days,
  unassigned,
}: Pick<Workload, 'days' | 'unassigned'>) => [
  ...days.flatMap(waitingTasksOf),
  ...unassigned,
];

const TASKS_AT_ONCE = 250;

/** Read at once, thousands would hold up every other request. */
async function loadInSlices(db: Queryable, orgId: string, ids: string[]) {
  const loaded: Task[] = [];
  for (const slice of inSlices(ids, TASKS_AT_ONCE)) {
    const rows = await loadTasks(db, orgId, slice);
    loaded.push(...slice.map(id => showTask(rows.get(id)!)));
  }
  return loaded;
}

/** `db` must be one snapshot. */
export async function loadWorkload(
  db: Queryable,
  orgId: string,
  { date, driverIds }: PlanRequest
): Promise<Workload> {
  const drivers = await listDrivers(db, orgId, driverIds);
  if (drivers.length < new Set(driverIds).size)
    throw invalidField('driverIds', () =>
      t('Choose active drivers from your team')
    );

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
    throw new ApiError(422, 'too_many_stops', () =>
      t(
        'A plan takes up to {max, number} stops, and this one has {count, number}. Give some to other drivers or another date first.',
        { max: MAX_PLAN_STOPS, count }
      )
    );
  }

  const days = await loadDriverDays(db, orgId, drivers, date);
  const listed = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isOfDay, isUnassigned))
    .orderBy(tasks.createdAt, tasks.id);
  const unassigned = await loadInSlices(
    db,
    orgId,
    listed.map(({ id }) => id)
  );
  const pickups = await loadTasks(
    db,
    orgId,
    tasksOf({ days, unassigned }).flatMap(task => task.pickupId ?? [])
  );
  return {
    firm: await readOrganisation(db, orgId),
    days,
    unassigned,
    closedPickups: new Map(
      [...pickups].filter(
        ([, pickup]) => pickup.date === date && !isOpen(pickup.state)
      )
    ),
  };
}
