// What follows when someone stops being a driver.
import { OPEN_STATES } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { tasks } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { recordShiftChange } from '../locations/shifts';
import { nextVersion, withDriver } from '../tasks/buildTask';
import { saveTasks } from '../tasks/saveTasks';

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
