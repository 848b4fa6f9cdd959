// Whether what a plan rested on still holds.
import { isDeepStrictEqual } from 'node:util';
import { dateIn, HOUR_MS, untilReload, type Moment } from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import type { PlanRecord } from '../../../db/schema';
import { showTask } from '../../rows/taskRows';
import {
  fromDepot,
  idsOf,
  waitingTasksOf,
  type DriverDay,
} from '../driverDays';
import { driverFingerprint, taskFingerprint } from '../fingerprints';
import type { PlanRow } from './planRows';
import {
  findClash,
  prepareRearrangement,
  stopsNamedBy,
  type Rearrangement,
} from './rearrange';
import { cannotApply, madeBeforeUpgrade, type Obstacle } from './refusals';

/** The plan would have loaded this van with other deliveries than it has left with. */
function leftWithOtherGoods(
  day: DriverDay,
  { from, to, transfers }: Rearrangement
) {
  if (day.begun.length === 0) return false;
  const { id } = day.driver;
  const own = transfers
    .filter(({ fromId, toId }) => fromId === id || toId === id)
    .map(({ task }) => showTask(task));
  const tasks = new Map(own.map(task => [task.id, task]));
  const [taken, planned] = [from, to].map(layout =>
    idsOf(
      fromDepot(
        { ...day, tasks: [...day.tasks, ...own] },
        untilReload(stopsNamedBy(layout[id]!, tasks))
      )
    ).sort()
  );
  return !isDeepStrictEqual(taken, planned);
}

function findChangedInput(
  rearrangement: Rearrangement,
  { fingerprints, atDepot }: PlanRecord
): Obstacle | undefined {
  const { days, transfers } = rearrangement;
  const known = new Set(transfers.map(({ task }) => task.id));
  for (const day of days) {
    const { id, name } = day.driver;
    if (driverFingerprint(day.driver) !== fingerprints[id])
      return { code: 'driver_changed', name };
    if (waitingTasksOf(day).some(task => !known.has(task.id)))
      return { code: 'task_added', name };
    if (atDepot?.includes(id) && leftWithOtherGoods(day, rearrangement))
      return { code: 'van_left', name };
  }
  for (const { task, fromId, toId } of transfers) {
    if (toId && taskFingerprint(task) !== fingerprints[task.id])
      return { code: 'task_changed', name: task.title };
    if (task.locked && fromId && fromId !== toId)
      return { code: 'task_locked', name: task.title };
  }
  return undefined;
}

/** Gives what applying the plan would rearrange, or refuses with what has changed under it. */
export async function checkStillHolds(
  reader: Pick<OrgChange, 'tx' | 'orgId'>,
  { date, record, createdAt }: PlanRow,
  { nowMs, timezone }: Moment
) {
  if (!record.choices) throw madeBeforeUpgrade();
  if (date === dateIn(nowMs, timezone) && nowMs - createdAt.getTime() > HOUR_MS)
    throw cannotApply({ code: 'hour_passed', name: '' });
  const rearrangement = await prepareRearrangement(
    reader,
    date,
    record.before,
    record.after
  );
  const obstacle =
    findClash(rearrangement) ?? findChangedInput(rearrangement, record);
  if (obstacle) throw cannotApply(obstacle);
  return rearrangement;
}
