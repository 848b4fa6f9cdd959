// What a change to a driver means for their tasks and routes.
import { addDays, OPEN_STATES, toIso } from '@vanward/shared';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { routes, tasks } from '../../db/schema';
import type { OrgChange } from '../live/changeOrg';
import { recordShiftChange } from '../locations/shifts';
import { nextVersion, withDriver } from './edits';
import { saveTasks } from './save';

/** Ends their shift and returns their open tasks to Unassigned. */
export async function releaseDriver(
  change: OrgChange,
  byMemberId: string,
  driverId: string
) {
  const { tx, now } = change;
  await recordShiftChange(change, driverId, false, now);
  const open = await tx
    .select()
    .from(tasks)
    .where(
      and(eq(tasks.driverId, driverId), inArray(tasks.state, [...OPEN_STATES]))
    );
  await saveTasks(
    change,
    byMemberId,
    open.map(before => ({
      before,
      after: nextVersion(withDriver(before, null, now), now),
    }))
  );
}

/** After a change of vehicle, start or end. Past days keep the figures that they had. */
export async function remeasureDriverRoutes(
  { tx, seq, now }: OrgChange,
  driverId: string
) {
  // No zone's today is earlier than yesterday in UTC.
  const earliestToday = addDays(toIso(now), -1);
  await tx
    .update(routes)
    .set({ measured: false, seq })
    .where(
      and(
        eq(routes.driverId, driverId),
        gte(routes.date, earliestToday),
        sql`cardinality(${routes.taskIds}) > 0`
      )
    );
}
