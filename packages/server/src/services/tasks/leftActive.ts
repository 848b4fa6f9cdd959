// Tasks that are under way on a day that no one is looking at.
import { isLeftActive } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isUnderWay, members, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { selectMembers } from '../rows/memberRows';
import { showTasks } from '../rows/taskRows';

export async function listLeftActive(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor
) {
  const team = await selectMembers(db, eq(members.orgId, orgId));
  const drivers = new Map(team.map(member => [member.id, member]));
  const underWay = await db
    .select()
    .from(tasks)
    .where(
      and(inArray(tasks.driverId, [...drivers.keys()]), isUnderWay(tasks.state))
    )
    .orderBy(tasks.stateAt);
  const moment = { timezone, nowMs: clock.now().getTime() };
  return showTasks(
    db,
    underWay.filter(task =>
      isLeftActive(task, drivers.get(task.driverId!)!, moment)
    )
  );
}
