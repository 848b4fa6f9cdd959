// What must happen for standing orders' tasks to match their dates, pauses and the firm's closed days.
import { groupBy } from '@vanward/region';
import {
  addDays,
  DAYS_AHEAD,
  daysBetween,
  isDueOn,
  isStoppedOn,
  isUnstarted,
  MAX_AFFECTED_LISTED,
  MAX_CLOSURE_DAYS,
  openDayFrom,
  taskDayFor,
  type AffectedTasks,
  type ClosedDays,
  type OrderTerms,
} from '@vanward/shared';
import type { Queryable } from '../../db/database';
import type { DayRow, OrderRow } from '../rows/standingOrderRows';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import { HALVES } from './stopFields';

export interface Calendar {
  today: string;
  closed: ClosedDays;
}

export interface DayChange {
  order: OrderRow;
  /** As it is to be stored. */
  day: DayRow;
  /** Its tasks are to be made. */
  makes?: boolean;
  /** Each of its tasks that is to move, or without a date to be cancelled. */
  moves?: { task: TaskRow; to: string | null }[];
}

const later = (one: string, other: string) => (one > other ? one : other);
const horizonOf = (today: string) => addDays(today, DAYS_AHEAD);

/** Closed days just past the horizon count too, since their orders may move to before them. */
export function lastDateToSee({ today, closed }: Calendar) {
  const horizon = horizonOf(today);
  const reopening = openDayFrom(closed, addDays(horizon, 1), 1);
  return addDays(
    horizon,
    Math.min(daysBetween(horizon, reopening) - 1, MAX_CLOSURE_DAYS)
  );
}

export const newDay = (order: OrderRow, date: string): DayRow => ({
  orgId: order.orgId,
  orderId: order.id,
  date,
  due: true,
  taskOn: null,
  pickupOn: null,
  taskId: null,
  pickupId: null,
  outdated: {},
});

/** The order's days, with the dates after `seenUntil` as its rhythm now has them. */
function reviseDays(order: OrderRow, stored: DayRow[], dates: string[]) {
  const days = new Map(stored.map(day => [day.date, day]));
  for (const date of new Set([...dates, ...days.keys()])) {
    if (date <= order.seenUntil || date < dates[0]!) continue;
    const [day, due] = [days.get(date), isDueOn(order.terms, date)];
    if (due !== (day?.due ?? false))
      days.set(date, { ...(day ?? newDay(order, date)), due });
  }
  return [...days.values()];
}

/** The days on which that date's task and pickup belong. */
export function placeOf(
  terms: OrderTerms,
  day: DayRow,
  { closed, today }: Calendar
) {
  const taskOn = day.due ? taskDayFor(terms, closed, day.date, today) : null;
  if (!taskOn || !terms.pickup) return { taskOn, pickupOn: null };
  const pickupOn = openDayFrom(
    closed,
    addDays(taskOn, -(terms.pickup.daysBefore ?? 0)),
    -1
  );
  return {
    taskOn,
    pickupOn: pickupOn === day.pickupOn ? pickupOn : later(pickupOn, today),
  };
}

/** The past is left as it was. */
function isMisplaced(order: OrderRow, day: DayRow, calendar: Calendar) {
  const { today } = calendar;
  const { taskOn, pickupOn } = placeOf(order.terms, day, calendar);
  if ((day.taskOn ?? day.date) < today || (taskOn ?? today) < today)
    return false;
  return taskOn !== day.taskOn || pickupOn !== day.pickupOn;
}

export const tasksOfDay = (day: DayRow, tasks: Map<string, TaskRow>) =>
  HALVES.flatMap(half => {
    const task = tasks.get(day[`${half}Id`] ?? '');
    return task ? { half, task } : [];
  });

export const taskIdsOfDay = ({ pickupId, taskId }: DayRow) =>
  [pickupId ?? [], taskId ?? []].flat();

/** Once either half of a pair has been started, the order leaves both alone. */
function unstartedTasksOf(day: DayRow, tasks: Map<string, TaskRow>) {
  const live = tasksOfDay(day, tasks).filter(
    ({ task }) => task.state !== 'cancelled'
  );
  return live.every(({ task }) => isUnstarted(task)) ? live : [];
}

function changeOf(
  order: OrderRow,
  day: DayRow,
  tasks: Map<string, TaskRow>,
  calendar: Calendar,
  before?: OrderTerms
): DayChange {
  const place = placeOf(order.terms, day, calendar);
  const misplaced = isMisplaced(order, day, calendar);
  if (!day.taskId) {
    const isNear = [day.date, place.taskOn].some(
      date => date && date <= horizonOf(calendar.today)
    );
    const makes = misplaced && !day.taskOn && isNear;
    return makes ? { order, day: { ...day, ...place }, makes } : { order, day };
  }

  const halves = unstartedTasksOf(day, tasks);
  const last = halves.at(-1);
  if (!last) return { order, day };
  if (halves.some(({ half, task }) => task.date !== day[`${half}On`])) {
    // Moved by hand, it gives way only to a new pause or end on the day where it now is.
    const { date } = last.task;
    const isStopped =
      before && isStoppedOn(order.terms, date) && !isStoppedOn(before, date);
    return {
      order,
      day,
      moves: isStopped ? halves.map(({ task }) => ({ task, to: null })) : [],
    };
  }
  if (!misplaced) return { order, day };
  // What the order cancels it can make again, when a pause is lifted. What a person cancelled it cannot.
  const isFreed = !place.taskOn && last.half === 'task';
  return {
    order,
    day: {
      ...day,
      ...place,
      ...(isFreed && { taskId: null, pickupId: null, outdated: {} }),
    },
    moves: halves
      .map(({ half, task }) => ({ task, to: place[`${half}On`] }))
      .filter(({ task, to }) => to !== task.date),
  };
}

/** Writes nothing. `before` is what a single order's terms were until now. */
export async function findDayChanges(
  db: Queryable,
  orders: OrderRow[],
  stored: DayRow[],
  calendar: Calendar,
  before?: OrderTerms
) {
  if (!orders[0]) return [];
  const { today } = calendar;
  const dates = Array.from(
    { length: daysBetween(today, lastDateToSee(calendar)) + 1 },
    (_, ahead) => addDays(today, ahead)
  );
  const byOrder = groupBy(stored, day => day.orderId);
  const all = orders.flatMap(order =>
    reviseDays(order, byOrder.get(order.id) ?? [], dates).map(day => ({
      order,
      day,
    }))
  );
  const unchanged = new Set(stored);
  const inDoubt = all.filter(
    ({ order, day }) =>
      before || !unchanged.has(day) || isMisplaced(order, day, calendar)
  );
  const tasks = await loadTasks(
    db,
    orders[0].orgId,
    inDoubt.flatMap(({ day }) => taskIdsOfDay(day))
  );
  return inDoubt
    .map(({ order, day }) => changeOf(order, day, tasks, calendar, before))
    .filter(({ day, moves }) => !unchanged.has(day) || moves?.length);
}

export function showAffected(changes: DayChange[]): AffectedTasks {
  const moves = changes.flatMap(change => change.moves ?? []);
  const moved = moves.filter(({ to }) => to).length;
  return {
    moved,
    cancelled: moves.length - moved,
    // The list is cut short, and a cancellation matters more than a move.
    tasks: moves
      .sort(
        (a, b) =>
          Number(!!a.to) - Number(!!b.to) ||
          a.task.date.localeCompare(b.task.date)
      )
      .slice(0, MAX_AFFECTED_LISTED)
      .map(({ task: { id, title, clientName, driverId, date }, to }) => ({
        id,
        title,
        clientName,
        driverId,
        date,
        movesTo: to,
      })),
  };
}
