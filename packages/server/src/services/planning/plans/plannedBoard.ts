// A plan that is not applied yet, as a board on which stops can be moved by the usual rules.
import {
  isTask,
  isWaiting,
  routeKey,
  routeOn,
  stepOf,
  stopsIn,
  t,
  taskIdsOf,
  type Board,
  type Moment,
  type Task,
} from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import { conflict, invalidField } from '../../errors';
import { showRoute } from '../../rows/routeRows';
import { showTask } from '../../rows/taskRows';
import { stopsOf, type DriverDay } from '../driverDays';
import { adjustDay } from '../remedies/adjust';
import { loadPlan } from './planRows';
import { isMovable, stopsNamedBy } from './rearrange';
import { checkStillHolds } from './stillHolds';

export const routeDayOf = ({ driver, date }: DriverDay) => ({
  driverId: driver.id,
  date,
});

/** The day with the waiting stops that it has on that board. */
export function dayOn(board: Board, day: DriverDay): DriverDay {
  const { steps } = routeOn(board, routeDayOf(day));
  const tasks = taskIdsOf(steps).map(id => board.tasks[id]!);
  return { ...day, waiting: stopsIn(steps, tasks).filter(isWaiting) };
}

function boardOf(days: DriverDay[]) {
  const board: Board = { tasks: {}, routes: {}, drivers: {} };
  for (const day of days) {
    const stops = stopsOf(day);
    const route = day.route
      ? showRoute(day.route)
      : routeOn(board, routeDayOf(day));
    board.routes[routeKey(route)] = { ...route, steps: stops.map(stepOf) };
    board.drivers[day.driver.id] = day.driver;
    for (const task of stops.filter(isTask)) board.tasks[task.id] = task;
  }
  return board;
}

/** `day` is that of the driver, and `named` the tasks, that a move is about. */
export async function loadPlannedBoard(
  reader: Pick<OrgChange, 'tx' | 'orgId'>,
  planId: string,
  { driverId, taskIds }: { driverId: string; taskIds: string[] },
  moment: Moment
) {
  const plan = await loadPlan(reader, planId);
  if (plan.outcome === 'applied')
    throw conflict('stale_plan', () =>
      t('This plan has been applied. Move its stops on Dispatch.')
    );
  const { after, adjustments = [] } = plan.record;
  const stored = await checkStillHolds(reader, plan, moment);
  const waiting = new Map<string, Task>();
  for (const { task, toId } of stored.transfers) {
    if (toId && isMovable(task))
      waiting.set(task.id, {
        ...showTask(task),
        driverId: toId,
        state: 'assigned',
      });
  }
  const days = stored.days.map(day =>
    adjustDay(
      { ...day, waiting: stopsNamedBy(after[day.driver.id]!, waiting) },
      adjustments,
      moment.timezone
    )
  );
  const day = days.find(({ driver }) => driver.id === driverId);
  if (!day)
    throw invalidField('driverId', () => t('Choose a driver of this plan'));
  if (!taskIds.every(id => waiting.has(id)))
    throw invalidField('taskIds', () =>
      t('Choose planned stops that are not started')
    );
  const board = boardOf(days);
  const named = [...new Set(taskIds)].map(id => board.tasks[id]!);
  return { plan, days, board, day, named };
}
