// Brings a standing order's unstarted tasks up to date with its terms.
import {
  isUnstarted,
  typedDuration,
  UNSET_FIELDS,
  withClientDetails,
  type OrderTerms,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import {
  changedNames,
  followedChanges,
  pickFields,
} from '../tasks/followedChanges';
import { loadClients } from '../rows/clientRows';
import { readOrganisation } from '../rows/organisationRows';
import { loadDays, writeDays, type OrderRow } from '../rows/standingOrderRows';
import { loadTasks, showTask } from '../rows/taskRows';
import { updateTasks, type TaskUpdate } from '../tasks/updateTasks';
import { taskIdsOfDay, tasksOfDay } from './dayChanges';
import { inClockTimes, onClockOf, stopFieldsOf, type Half } from './stopFields';

/** Tasks that were due before `since` stay as they are. */
export async function followOrder(
  change: OrgChange,
  actor: Actor,
  order: OrderRow,
  before: OrderTerms,
  since = ''
) {
  const { tx, orgId } = change;
  const { timezone } = actor;
  const days = await loadDays(tx, [order]);
  const [tasks, clients, { requirements }] = await Promise.all([
    loadTasks(tx, orgId, days.flatMap(taskIdsOfDay)),
    loadClients(
      tx,
      orgId,
      [before, order.terms].flatMap(terms => [
        terms.clientId,
        terms.pickup?.clientId,
      ])
    ),
    readOrganisation(tx, orgId),
  ]);

  function givenBy(terms: OrderTerms, half: Half, date: string) {
    const own = stopFieldsOf(terms, half, date);
    const client = clients.get(own.clientId);
    const { durationMin = null, ...said } = client
      ? withClientDetails(own, client)
      : own;
    return { ...UNSET_FIELDS, ...requirements[own.type], ...said, durationMin };
  }

  const updates: TaskUpdate[] = [];
  for (const day of days) {
    for (const { half, task } of tasksOfDay(day, tasks)) {
      if (!isUnstarted(task)) continue;
      const [was, now] = [
        givenBy(before, half, day.date),
        givenBy(order.terms, half, day.date),
      ];
      const changed = changedNames(was, now);
      const outdated = { ...day.outdated[half] };
      if (day.date < since) {
        day.outdated[half] = { ...pickFields(was, changed), ...outdated };
        continue;
      }
      const fields = followedChanges(
        {
          ...inClockTimes(showTask(task), timezone),
          durationMin: typedDuration(task),
        },
        { ...was, ...outdated },
        now,
        changed
      );
      updates.push({ ...onClockOf(task.date, fields, timezone), id: task.id });
      for (const name of changed) delete day.outdated[half]?.[name];
    }
  }
  await writeDays(tx, days);
  await updateTasks(change, actor, updates);
}
