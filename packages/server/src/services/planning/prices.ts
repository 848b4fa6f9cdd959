// What a move would cost, before it is made: at each place in one route, or with each driver.
import type { Insertion } from '@vanward/planner';
import {
  formatCount,
  formatDuration,
  isOpen,
  isTask,
  MAX_PRICED_ROUTE_STOPS,
  onDate,
  type DriverOffer,
  type Moment,
  type MovePrice,
  type optimiseApi,
  type ParsedInput,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { conflict, invalidField } from '../errors';
import type { Roads } from '../roads/types';
import { loadTask, loadTasks, requireTask, showTask } from '../rows/taskRows';
import {
  idsOf,
  listDrivers,
  loadDriverDay,
  loadDriverDays,
  momentOf,
  startOf,
  waitingTasksOf,
  type DayStart,
  type DriverDay,
} from './driverDays';
import type { price } from './solving/planner.worker';
import { poseProblem } from './solving/problem';

const canBePriced = (day: DriverDay) =>
  day.waiting.length <= MAX_PRICED_ROUTE_STOPS;

/** The day's waiting stops, followed by those of `moved` that are new to it. */
async function poseMove(
  roads: Roads,
  start: DayStart,
  moved: Task[],
  { timezone }: Moment
) {
  const { day } = start;
  const waiting = waitingTasksOf(day);
  const byId = new Map([...waiting, ...moved].map(task => [task.id, task]));
  const tasks = [...byId.values()];
  const path = [start.place, ...waiting, day.driver.endPlace].filter(
    point => point !== null
  );
  const { problem, matrices } = await poseProblem(
    roads,
    { date: day.date, timezone, starts: [start], tasks },
    { insertion: { stops: moved, path } }
  );
  return {
    driverId: day.driver.id,
    route: { problem, current: [...waiting.keys()] },
    taskIds: idsOf(tasks),
    estimated: matrices.some(matrix => matrix.estimated),
  };
}

const showPrice = (
  { beforeStop, addedS, addedM, lateStops }: ReturnType<typeof price>[number],
  taskIds: string[]
): MovePrice => ({
  beforeTaskId: beforeStop === undefined ? null : taskIds[beforeStop]!,
  addedS,
  addedM,
  lateTaskIds: lateStops.map(stop => taskIds[stop]!),
});

export async function priceMove(
  context: ServerContext,
  actor: Actor,
  move: ParsedInput<typeof optimiseApi.price>['body']
) {
  const { day, moved } = await inSnapshot(context.db, async db => {
    const stored = await loadTasks(db, actor.orgId, move.taskIds);
    const moved = [...new Set(move.taskIds)].map(id =>
      onDate(showTask(requireTask(stored, id)), move.date, actor.timezone)
    );
    return {
      day: await loadDriverDay(db, actor.orgId, move),
      moved,
    };
  });
  if (!canBePriced(day)) {
    throw invalidField(
      'driverId',
      `Moves are priced in routes of up to ${MAX_PRICED_ROUTE_STOPS} open stops`
    );
  }
  const moment = momentOf(context, actor);
  const { route, taskIds, estimated } = await poseMove(
    context.roads,
    startOf(day, moment),
    moved,
    moment
  );
  const prices = await context.solver.ask('price', {
    ...route,
    moved: moved.map(task => taskIds.indexOf(task.id)),
  });
  return { prices: prices.map(found => showPrice(found, taskIds)), estimated };
}

function obstacleOf(
  insertion: Insertion
): Pick<DriverOffer, 'obstacle' | 'obstacleCode'> {
  const { fits, addedOverload, addedLateness, addedOvertime } = insertion;
  if (fits) return { obstacleCode: null, obstacle: null };
  if (addedOverload > 0) {
    const obstacle = `${formatCount(addedOverload)} over capacity`;
    return { obstacleCode: 'over_capacity', obstacle };
  }
  if (addedLateness > 0) {
    const obstacle = `Adds ${formatDuration(addedLateness)} of lateness`;
    return { obstacleCode: 'late', obstacle };
  }
  const obstacle = `Adds ${formatDuration(addedOvertime)} past working hours`;
  return { obstacleCode: 'overtime', obstacle };
}

/** For each driver, their day without the task, and then the task. */
function poseOffers(
  { roads }: ServerContext,
  days: DriverDay[],
  task: Task,
  moment: Moment
) {
  const isOther = (stop: RouteStop) => !isTask(stop) || stop.id !== task.id;
  const starts = days.map(({ tasks, begun, waiting, ...day }) =>
    startOf(
      {
        ...day,
        tasks: tasks.filter(isOther),
        begun: begun.filter(isOther),
        waiting: waiting.filter(isOther),
      },
      moment
    )
  );
  return Promise.all(
    starts.map(start => poseMove(roads, start, [task], moment))
  );
}

/** Those whom the task fits come first, by the driving that it adds; then the rest, by how nearly it fits. */
export async function rankDrivers(
  context: ServerContext,
  actor: Actor,
  taskId: string
) {
  const { orgId } = actor;
  const { task, days } = await inSnapshot(context.db, async db => {
    const row = await loadTask(db, orgId, taskId);
    const drivers = await listDrivers(db, orgId);
    return {
      task: showTask(row),
      days: await loadDriverDays(db, orgId, drivers, row.date),
    };
  });
  if (!isOpen(task.state))
    throw conflict('task_closed', 'This task is closed, so it needs no driver');

  const posed = await poseOffers(
    context,
    days.filter(canBePriced),
    task,
    momentOf(context, actor)
  );
  const offers = await context.solver.ask(
    'offers',
    posed.map(({ route }) => route)
  );
  return {
    offers: offers.map(({ routeIndex, insertion, ...found }) => {
      const { driverId, taskIds } = posed[routeIndex]!;
      return {
        ...showPrice(found, taskIds),
        driverId,
        ...obstacleOf(insertion),
      };
    }),
    estimated: posed.some(({ estimated }) => estimated),
  };
}
