// Keeps every standing order a fortnight ahead, a few orders at a time so that no driver's step waits long.
import { groupBy } from '@vanward/region';
import {
  addDays,
  dateIn,
  DAYS_AHEAD,
  DEFAULT_LOCALE,
  UNSTARTED_STATES,
} from '@vanward/shared';
import {
  and,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  min,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import {
  organisations,
  standingDays,
  standingOrders,
  tasks,
} from '../../db/schema';
import type { Actor } from '../actor';
import { readOrganisation } from '../rows/organisationRows';
import { runOrders } from './runOrders';

const ORDERS_AT_ONCE = 12;
/** A change of time zone can bring yesterday back. */
const PAST_DAYS_KEPT = 2;

/** A closed day may have moved its last task past its end. */
const mayHaveTasks = (today: string) =>
  or(
    isNull(standingOrders.until),
    gte(standingOrders.until, addDays(today, -DAYS_AHEAD))
  );

/** Gives whether more orders may be waiting. The firm's lock keeps two processes from taking the same ones. */
async function runNextOrders(change: OrgChange, byMemberId?: string) {
  const { tx, orgId, seq, now } = change;
  const { timezone, locale } = await readOrganisation(tx, orgId);
  const today = dateIn(now, timezone);
  const orders = await tx
    .select()
    .from(standingOrders)
    .where(
      and(
        eq(standingOrders.orgId, orgId),
        lte(standingOrders.nextRunOn, today),
        mayHaveTasks(today)
      )
    )
    .limit(ORDERS_AT_ONCE);
  for (const [memberId, theirs] of groupBy(
    orders,
    order => byMemberId ?? order.memberId
  )) {
    const actor: Actor = {
      memberId,
      orgId,
      role: 'dispatcher',
      timezone,
      locale: locale ?? DEFAULT_LOCALE,
      seq,
      listSeq: 0,
    };
    await runOrders(change, actor, theirs);
  }
  return orders.length === ORDERS_AT_ONCE;
}

/** A past date is never made again, so its row is needed only while its task can still be changed. */
function forgetPastDays(db: Queryable, orgId: string, today: string) {
  const { date, taskOn, taskId } = standingDays;
  const itsUnstartedTask = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        eq(tasks.id, taskId),
        inArray(tasks.state, UNSTARTED_STATES)
      )
    );
  return db
    .delete(standingDays)
    .where(
      and(
        eq(standingDays.orgId, orgId),
        lt(sql`greatest(${date}, ${taskOn})`, addDays(today, -PAST_DAYS_KEPT)),
        notExists(itsUnstartedTask)
      )
    );
}

/** Without `byMemberId`, each order acts in the name of whoever last changed it. */
export async function runStandingOrders(
  context: ServerContext,
  orgId: string,
  byMemberId?: string
) {
  const { db, clock, turns } = context;
  // The firm may have been deleted since this was queued.
  if (!(await db.$count(organisations, eq(organisations.id, orgId)))) return;
  const via = { kind: byMemberId ? 'client_list' : 'standing_order' } as const;
  while (
    await changeOrg({ ...context, via }, orgId, change =>
      runNextOrders(change, byMemberId)
    )
  )
    await turns.giveWay(orgId);
  await forgetPastDays(db, orgId, dateIn(clock.now(), 'utc'));
}

/** Queues a run for each firm whose orders have not yet had one on its own today. */
export async function queueStandingOrders({ db, clock, jobs }: ServerContext) {
  const now = clock.now();
  const firms = await db
    .select({
      orgId: organisations.id,
      timezone: organisations.timezone,
      nextRunOn: min(standingOrders.nextRunOn),
    })
    .from(standingOrders)
    .innerJoin(organisations, eq(organisations.id, standingOrders.orgId))
    .where(mayHaveTasks(dateIn(now, 'utc')))
    .groupBy(organisations.id);
  for (const { orgId, timezone, nextRunOn } of firms)
    if (nextRunOn! <= dateIn(now, timezone))
      await jobs.enqueue('standing-orders', { orgId });
}
