// Making a task, or a pair, the first of a standing order.
import {
  daysBetween,
  isDueOn,
  JOB_FIELDS,
  t,
  type ParsedInput,
  type standingOrderApi,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { pickFields } from '../tasks/followedChanges';
import { clientOfTask } from '../clients/fromTask';
import { conflict } from '../errors';
import { loadClients } from '../rows/clientRows';
import { loadOrders, showOrder, writeDays } from '../rows/standingOrderRows';
import { loadTask, showTask, type TaskRow } from '../rows/taskRows';
import { applyEdits } from '../tasks/applyEdits';
import { nextVersion } from '../tasks/buildTask';
import { loadOtherHalf } from '../tasks/linkedTasks';
import { loadCalendar } from './calendar';
import { newDay, placeOf } from './dayChanges';
import { runOrders } from './runOrders';
import { insertOrder } from './saveOrders';
import { inClockTimes } from './stopFields';
import { stopOfTask } from './stopOfTask';

type Repetition = ParsedInput<typeof standingOrderApi.repeatTask>['body'];

const MAX_DAYS_BEFORE = 7;

export const repeatTask = (
  context: ServerContext,
  actor: Actor,
  taskId: string,
  repetition: Repetition
) =>
  changeOrg(context, actor.orgId, async change => {
    const { tx, orgId, now } = change;
    const named = await loadTask(tx, orgId, taskId);
    const stored = (await loadOrders(tx, orgId, [repetition.id])).get(
      repetition.id
    );
    if (stored) return showOrder(stored);
    const other = await loadOtherHalf(tx, named);
    if (named.standingOrderId || other?.standingOrderId)
      throw conflict('already_repeats', () =>
        t('This task is already part of a standing order')
      );

    const [main, pickup] =
      other && named.type === 'pickup' ? [other, named] : [named, other];
    const { id: clientId } = await clientOfTask(change, actor, main);
    const task = await loadTask(tx, orgId, main.id);
    const clients = await loadClients(tx, orgId, [clientId, pickup?.clientId]);
    const stopOf = (row: TaskRow) => ({
      ...stopOfTask(
        inClockTimes(showTask(row), actor.timezone),
        clients.get(row.clientId)
      ),
      title: row.title,
    });
    const order = await insertOrder(change, actor, {
      ...pickFields(showTask(task), JOB_FIELDS),
      ...stopOf(task),
      clientId,
      type: task.type,
      from: task.date,
      pickup: pickup
        ? {
            ...stopOf(pickup),
            daysBefore: Math.min(
              Math.max(0, daysBetween(pickup.date, task.date)),
              MAX_DAYS_BEFORE
            ),
          }
        : null,
      ...repetition,
    });

    await applyEdits(
      change,
      actor,
      [pickup ?? [], task].flat().map(before => ({
        before,
        after: { ...nextVersion(before, now), standingOrderId: order.id },
      }))
    );
    // It stands for its own date. Where the order would not have put it, it counts as moved there by hand.
    const day = {
      ...newDay(order, task.date),
      due: isDueOn(order.terms, task.date),
    };
    const place = placeOf(order.terms, day, await loadCalendar(tx, actor, now));
    await writeDays(tx, [
      { ...day, ...place, taskId: task.id, pickupId: pickup?.id ?? null },
    ]);
    await runOrders(change, actor, [order]);
    return showOrder(order);
  });
