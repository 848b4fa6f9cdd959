// What follows when someone stops being a driver.
import { OPEN_STATES } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { tasks } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { recordShiftChange } from '../locations/shifts';
import { readOrganisation } from '../rows/organisationRows';
import { applyBoardChange } from '../tasks/moves';

/** Ends their shift and returns their open tasks to Unassigned. */
export async function releaseDriver(
  change: OrgChange,
  byMemberId: string,
  driverId: string
) {
  const { tx, now } = change;
  await recordShiftChange(change, driverId, false, now);
  const open = await tx
    .select({ id: tasks.id, version: tasks.version })
    .from(tasks)
    .where(
      and(eq(tasks.driverId, driverId), inArray(tasks.state, [...OPEN_STATES]))
    );
  const { timezone } = await readOrganisation(tx, change.orgId);
  await applyBoardChange(
    change,
    { memberId: byMemberId, timezone },
    { moves: [{ tasks: open, driverId: null }] }
  );
}
