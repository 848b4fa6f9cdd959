// Changing the firm's closed days, and seeing first what that would do.
import { t, workDayFor, type ClosedDays } from '@vanward/shared';
import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { closedDays, standingDays, standingOrders } from '../../db/schema';
import { inSlices } from '../../slices';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { loadDays, loadOrders } from '../rows/standingOrderRows';
import { loadCalendar } from './calendar';
import { runStandingOrders } from './dailyRun';
import { findDayChanges, showAffected, type DayChange } from './dayChanges';

const ORDERS_READ_AT_ONCE = 100;

export async function previewClosedDays(
  { db, clock }: ServerContext,
  actor: Actor,
  closed: ClosedDays
) {
  const { orgId } = actor;
  const { today } = await loadCalendar(db, actor, clock.now());
  const { orderId, date, taskOn, pickupOn } = standingDays;
  const isOfFirm = eq(standingDays.orgId, orgId);
  const placed = await db
    .selectDistinct({ date, taskOn })
    .from(standingDays)
    .where(and(isOfFirm, isNotNull(taskOn)));
  const dates = placed
    .filter(day => workDayFor(closed, day.date, today) !== day.taskOn)
    .map(day => day.date);
  const touched = await db
    .selectDistinct({ orderId })
    .from(standingDays)
    .where(and(isOfFirm, or(inArray(date, dates), ne(pickupOn, taskOn))));

  const changes: DayChange[] = [];
  for (const slice of inSlices(touched, ORDERS_READ_AT_ONCE)) {
    const orders = [
      ...(
        await loadOrders(
          db,
          orgId,
          slice.map(row => row.orderId)
        )
      ).values(),
    ];
    changes.push(
      ...(await findDayChanges(db, orders, await loadDays(db, orders), {
        today,
        closed,
      }))
    );
  }
  return showAffected(changes);
}

/** Answers once the tasks have followed. If the server stops first, the next hourly run finishes the work. */
export async function setClosedDays(
  context: ServerContext,
  actor: Actor,
  given: ClosedDays
) {
  const { orgId } = actor;
  const saved = { ...given, version: given.version + 1 };
  await changeOrg(context, orgId, async ({ tx, now }) => {
    const { today, closed } = await loadCalendar(tx, actor, now);
    if (given.version !== closed.version)
      throw conflict('stale', () =>
        t('The closed days changed; review and retry')
      );
    await tx
      .insert(closedDays)
      .values({ orgId, ...saved })
      .onConflictDoUpdate({ target: closedDays.orgId, set: saved });
    await tx
      .update(standingOrders)
      .set({ nextRunOn: today })
      .where(eq(standingOrders.orgId, orgId));
  });
  await runStandingOrders(context, orgId, actor.memberId);
  return saved;
}
