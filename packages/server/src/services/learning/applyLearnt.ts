// Brings the work that lies ahead up to date with what is learnt. No version changes, so no one's edit is made stale.
import { addDays, dateIn, isDayOver } from '@vanward/shared';
import { and, eq, gte, ne, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import { changeOrg } from '../../db/changeOrg';
import { members, routes, tasks } from '../../db/schema';
import { inSlices } from '../../slices';
import { selectMembers } from '../rows/memberRows';
import { remeasureRoutes } from '../rows/routeRows';
import { rewriteTasks } from '../rows/taskRows';
import { loadUsualDurations } from './durations';
import { loadPaces, routePace } from './paces';

interface Firm {
  orgId: string;
  timezone: string;
  learnTimes: boolean;
}

/** Over a half, or an estimate near 4.5 minutes would keep rewriting every task. */
const DRIFT_MIN = 0.6;
/** Few, as a driver's step may wait for them, and a type's new time reaches every standing order's tasks. */
const TASKS_AT_ONCE = 250;

const followsLearning = and(
  sql`${tasks.state} in ('unassigned', 'assigned')`,
  not(tasks.durationTyped)
)!;
const kindOfStop = sql<string>`concat(${tasks.type}, ${tasks.clientId})`;

async function setDuration(
  context: ServerContext,
  { orgId, learnTimes }: Firm,
  kinds: string[],
  durationMin: number
) {
  const isOutdated = and(
    followsLearning,
    isAmong(kindOfStop, kinds),
    ne(tasks.durationMin, durationMin)
  );
  const rows = await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.orgId, orgId), isOutdated))
    .orderBy(tasks.date, tasks.driverId);
  const ids = rows.map(row => row.id);
  for (const slice of inSlices(ids, TASKS_AT_ONCE)) {
    if (context.changes.closed) return;
    await changeOrg(context, orgId, async change => {
      // It was switched meanwhile, which has queued another run.
      if (change.uses.learnTimes !== learnTimes) return;
      await rewriteTasks(change, and(isAmong(tasks.id, slice), isOutdated)!, {
        durationMin,
      });
    });
    await context.turns.giveWay(orgId);
  }
}

export async function applyDurations(context: ServerContext, firm: Firm) {
  const { type, clientId, durationMin } = tasks;
  const stops = await context.db
    .selectDistinct({ type, clientId, durationMin, kind: kindOfStop })
    .from(tasks)
    .where(and(eq(tasks.orgId, firm.orgId), followsLearning));
  const usualFor = await loadUsualDurations(context.db, firm, stops);
  const kindsByMinutes = new Map<number, string[]>();
  for (const stop of stops) {
    const { exactMin, durationMin: minutes } = usualFor(stop);
    if (Math.abs(exactMin - stop.durationMin) < DRIFT_MIN) continue;
    if (!kindsByMinutes.has(minutes)) kindsByMinutes.set(minutes, []);
    kindsByMinutes.get(minutes)!.push(stop.kind);
  }
  for (const [minutes, kinds] of kindsByMinutes)
    await setDuration(context, firm, kinds, minutes);
}

/** A day that is over keeps the figures that it had. */
export async function applyPaces(
  context: ServerContext,
  { orgId, timezone }: Firm
) {
  const { db, clock } = context;
  const moment = { nowMs: clock.now().getTime(), timezone };
  const yesterday = addDays(dateIn(moment.nowMs, timezone), -1);
  const { id, driverId, date, pace } = routes;
  const coming = await db
    .select({ id, driverId, date, pace })
    .from(routes)
    .where(
      and(
        eq(routes.orgId, orgId),
        gte(date, yesterday),
        sql`${routes.steps} <> '[]'`
      )
    );
  const paces = await loadPaces(db, orgId);
  const team = await selectMembers(db, eq(members.orgId, orgId));
  const drivers = new Map(team.map(member => [member.id, member]));
  const outdated = coming.filter(route => {
    const driver = drivers.get(route.driverId)!;
    return (
      !isDayOver(driver, route.date, moment) &&
      routePace(paces, driver, route.date) !== route.pace
    );
  });
  if (outdated.length === 0) return;

  await changeOrg(context, orgId, change => remeasureRoutes(change, outdated));
}
