// Makes, moves and cancels the tasks of standing orders, inside one change.
import { randomUUID } from 'node:crypto';
import { addDays, type OrderTerms } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import {
  loadDays,
  writeDays,
  writeOrders,
  type OrderRow,
} from '../rows/standingOrderRows';
import { cancelled } from '../tasks/buildTask';
import { createTasks } from '../tasks/createTasks';
import { saveTasks } from '../tasks/saveTasks';
import { updateTasks } from '../tasks/updateTasks';
import { loadCalendar } from './calendar';
import { findDayChanges, lastDateToSee, type DayChange } from './dayChanges';
import { HALVES, onClockOf, stopFieldsOf } from './stopFields';

const withTaskIds = (change: DayChange): DayChange => ({
  ...change,
  day: {
    ...change.day,
    taskId: randomUUID(),
    pickupId: change.day.pickupOn && randomUUID(),
  },
});

const draftsFor = ({ order, day }: DayChange, timezone: string) =>
  HALVES.flatMap(half => {
    const [id, date] = [day[`${half}Id`], day[`${half}On`]];
    if (!id || !date) return [];
    return {
      ...onClockOf(date, stopFieldsOf(order.terms, half, day.date), timezone),
      id,
      date,
      pickupId: half === 'task' ? day.pickupId : null,
      standingOrderId: order.id,
    };
  });

/** A moved task is planned afresh with the rest of its new day. */
async function moveTasks(change: OrgChange, actor: Actor, days: DayChange[]) {
  const updates = days
    .flatMap(day => day.moves ?? [])
    .flatMap(({ task, to }) =>
      to ? { id: task.id, date: to, driverId: null, locked: false } : []
    );
  if (updates.length === 0) return;
  try {
    await updateTasks(change, actor, updates);
  } catch (error) {
    // One that was paired by hand with another day's task may be unable to move. It stays, and holds up no other.
    if (!(error instanceof ApiError)) throw error;
    if (days.length > 1)
      for (const day of days) await moveTasks(change, actor, [day]);
  }
}

/** Writes the orders too. `before` is what a single order's terms were until now. */
export async function runOrders(
  change: OrgChange,
  actor: Actor,
  orders: OrderRow[],
  before?: OrderTerms
) {
  const { tx, now } = change;
  const calendar = await loadCalendar(tx, actor, now);
  const found = await findDayChanges(
    tx,
    orders,
    await loadDays(tx, orders),
    calendar,
    before
  );
  const changes = found.map(each => (each.makes ? withTaskIds(each) : each));
  const [last, nextRunOn] = [
    lastDateToSee(calendar),
    addDays(calendar.today, 1),
  ];
  await writeOrders(
    tx,
    orders.map(order => ({
      ...order,
      nextRunOn,
      seenUntil: order.seenUntil > last ? order.seenUntil : last,
    }))
  );
  await writeDays(
    tx,
    changes.map(({ day }) => day)
  );

  const moves = changes.flatMap(each => each.moves ?? []);
  const cancellations = moves.flatMap(({ task, to }) =>
    to ? [] : { before: task, after: cancelled(task, now) }
  );
  const drafts = changes
    .filter(each => each.makes)
    .flatMap(each => draftsFor(each, actor.timezone));
  if (cancellations.length > 0)
    await saveTasks(change, actor.memberId, cancellations);
  await moveTasks(change, actor, changes);
  if (drafts.length > 0) await createTasks(change, actor, drafts);
}
