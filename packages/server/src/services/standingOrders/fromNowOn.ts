// "From now on": what was changed on one task goes to its standing order, and so to the tasks after it.
import {
  dayOfMonth,
  hasOwnWindow,
  isDueOn,
  JOB_FIELDS,
  REPEATED_FIELDS,
  t,
  weekdayNumber,
  weekdayOf,
  weekOfMonth,
  WINDOW_FIELDS,
  type OrderTerms,
  type Rhythm,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { pickFields } from '../tasks/followedChanges';
import { conflict } from '../errors';
import { loadClients, type ClientRow } from '../rows/clientRows';
import {
  loadDays,
  loadOrder,
  writeDays,
  type DayRow,
} from '../rows/standingOrderRows';
import { loadTask, showTask } from '../rows/taskRows';
import { taskIdsOfDay } from './dayChanges';
import { changeOrder } from './saveOrders';
import { inClockTimes } from './stopFields';
import { stopOfTask } from './stopOfTask';

type Name = keyof TaskFields;

const WINDOW: readonly Name[] = WINDOW_FIELDS;

/** A weekday that has its own window or load takes the new one, and the other weekdays keep theirs. */
function withFieldsOf(
  terms: OrderTerms,
  day: DayRow,
  task: Task,
  client: ClientRow | undefined,
  changed: Name[]
): OrderTerms {
  const isPickup = task.id === day.pickupId;
  const changesWindow = changed.some(name => WINDOW.includes(name));
  const names = REPEATED_FIELDS.filter(name =>
    WINDOW.includes(name) ? changesWindow : changed.includes(name)
  );
  const weekday = terms.byWeekday[weekdayOf(day.date)];
  const isOfWeekday = (name: Name) =>
    WINDOW.includes(name)
      ? !isPickup && hasOwnWindow(weekday)
      : name in (weekday ?? {});
  const ofOrder = names.filter(name => !isOfWeekday(name));
  const stop = stopOfTask(task, client, ofOrder);
  return {
    ...terms,
    ...pickFields(
      task,
      JOB_FIELDS.filter(name => ofOrder.includes(name))
    ),
    ...(isPickup ? { pickup: { ...terms.pickup!, ...stop } } : stop),
    clientId: (!isPickup && stop.clientId) || terms.clientId,
    type: !isPickup && names.includes('type') ? task.type : terms.type,
    byWeekday: {
      ...terms.byWeekday,
      ...(weekday && {
        [weekdayOf(day.date)]: {
          ...weekday,
          ...pickFields(task, names.filter(isOfWeekday)),
        },
      }),
    },
  };
}

function rhythmThrough(rhythm: Rhythm, date: string): Rhythm {
  if (rhythm.kind === 'month_day') return { ...rhythm, day: dayOfMonth(date) };
  return rhythm.kind === 'month_week'
    ? { ...rhythm, week: weekOfMonth(date) }
    : rhythm;
}

/** The terms with one date's weekday, or day of the month, given up for another's. */
function movedTo(terms: OrderTerms, old: string, date: string): OrderTerms {
  const { [weekdayOf(old)]: own, ...others } = terms.byWeekday;
  const weekdays = terms.weekdays.filter(day => day !== weekdayNumber(old));
  const moved = {
    ...terms,
    weekdays: [...new Set([...weekdays, weekdayNumber(date)])].sort(),
    rhythm: rhythmThrough(terms.rhythm, date),
    byWeekday: { ...(own && { [weekdayOf(date)]: own }), ...others },
  };
  return isDueOn(moved, date) ? moved : { ...moved, from: date };
}

/** The task now stands for its new date, unless that has its own. Its old date stays spent. */
function handOver(day: DayRow, days: DayRow[], date: string): DayRow[] {
  if (days.some(other => other.date === date && other.taskId)) return [];
  const pickupOn = day.pickupOn === day.taskOn ? date : day.pickupOn;
  return [
    { ...day, taskOn: day.date, taskId: null, pickupId: null },
    { ...day, date, taskOn: date, pickupOn },
  ];
}

export const keepFromNowOn = (
  context: ServerContext,
  actor: Actor,
  taskId: string,
  fields: Name[]
) =>
  changeOrg(context, actor.orgId, async change => {
    const { tx, orgId } = change;
    const task = inClockTimes(
      showTask(await loadTask(tx, orgId, taskId)),
      actor.timezone
    );
    const order = await loadOrder(tx, orgId, task.standingOrderId);
    const days = await loadDays(tx, [order]);
    const day = days.find(each => taskIdsOfDay(each).includes(taskId));
    if (!day)
      throw conflict('day_over', () =>
        t("This task's day is over. Change its standing order itself.")
      );

    const client = (await loadClients(tx, orgId, [task.clientId])).get(
      task.clientId
    );
    const terms = withFieldsOf(order.terms, day, task, client, fields);
    const isRedated =
      fields.includes('date') &&
      taskId === day.taskId &&
      task.date !== day.date;
    if (!isRedated) return changeOrder(change, actor, order, terms, day.date);
    await writeDays(tx, handOver(day, days, task.date));
    const since = task.date < day.date ? task.date : day.date;
    return changeOrder(
      change,
      actor,
      order,
      movedTo(terms, day.date, task.date),
      since
    );
  });
