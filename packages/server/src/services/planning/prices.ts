// What a move would cost, before it is made: at each place in one route, or with each driver.
import type { Insertion } from '@vanward/planner';
import {
  formatCount,
  formatDuration,
  isOpen,
  MAX_PRICED_ROUTE_STOPS,
  type MovePrice,
  type optimiseApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { conflict, invalidField } from '../errors';
import type { MatrixSource } from '../roads/types';
import { onDate } from '../tasks/buildTask';
import { loadTask, loadTasks, requireTask, showTasks } from '../rows/taskRows';
import {
  idsOf,
  listDrivers,
  loadRound,
  loadRounds,
  type Round,
} from './rounds';
import type { price } from './solving/planner.worker';
import { poseProblem } from './solving/problem';
import { momentOf, outsetOf, type Moment, type Outset } from './timing';

const canBePriced = (round: Round) =>
  round.waiting.length <= MAX_PRICED_ROUTE_STOPS;

/** The round's waiting stops, followed by those of `moved` that are new to it. */
async function poseMove(
  roads: MatrixSource,
  outset: Outset,
  moved: Task[],
  { timezone }: Moment
) {
  const { round } = outset;
  const byId = new Map(
    [...round.waiting, ...moved].map(task => [task.id, task])
  );
  const tasks = [...byId.values()];
  const { problem, matrices } = await poseProblem(roads, {
    date: round.date,
    timezone,
    outsets: [outset],
    tasks,
  });
  return {
    driverId: round.driver.id,
    route: { problem, current: [...round.waiting.keys()] },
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
  const { round, moved } = await inSnapshot(context.db, async db => {
    const stored = await loadTasks(db, actor.orgId, move.taskIds);
    const rows = [...new Set(move.taskIds)].map(id =>
      onDate(requireTask(stored, id), move.date, actor.timezone)
    );
    return {
      round: await loadRound(db, actor.orgId, move),
      moved: await showTasks(db, rows),
    };
  });
  if (!canBePriced(round)) {
    throw invalidField(
      'driverId',
      `Moves are priced in routes of up to ${MAX_PRICED_ROUTE_STOPS} open stops`
    );
  }
  const moment = momentOf(context, actor);
  const { route, taskIds, estimated } = await poseMove(
    context.roads,
    outsetOf(round, moment),
    moved,
    moment
  );
  const prices = await context.solver.ask('price', {
    ...route,
    moved: moved.map(task => taskIds.indexOf(task.id)),
  });
  return { prices: prices.map(found => showPrice(found, taskIds)), estimated };
}

function obstacleOf({
  fits,
  addedOverload,
  addedLateness,
  addedOvertime,
}: Insertion) {
  if (fits) return null;
  if (addedOverload > 0) return `${formatCount(addedOverload)} over capacity`;
  return addedLateness > 0
    ? `Adds ${formatDuration(addedLateness)} of lateness`
    : `Adds ${formatDuration(addedOvertime)} past working hours`;
}

/** For each driver, their round without the task, and then the task. */
async function poseOffers(
  { roads }: ServerContext,
  rounds: Round[],
  task: Task,
  moment: Moment
) {
  const isOther = ({ id }: Task) => id !== task.id;
  const outsets = rounds.map(({ started, waiting, ...round }) =>
    outsetOf(
      {
        ...round,
        started: started.filter(isOther),
        waiting: waiting.filter(isOther),
      },
      moment
    )
  );
  const pathOf = ({ place, round }: Outset) =>
    [place, ...round.waiting, round.driver.endPlace].filter(
      point => point !== null
    );

  const posed = [];
  for (const vehicle of new Set(rounds.map(({ driver }) => driver.vehicle))) {
    const alike = outsets.filter(
      ({ round }) => round.driver.vehicle === vehicle
    );
    const detours = await roads.detours(task, alike.map(pathOf), vehicle);
    for (const outset of alike)
      posed.push(await poseMove(detours, outset, [task], moment));
  }
  return posed;
}

/** Those whom the task fits come first, by the driving that it adds; then the rest, by how nearly it fits. */
export async function rankDrivers(
  context: ServerContext,
  actor: Actor,
  taskId: string
) {
  const { orgId } = actor;
  const { task, rounds } = await inSnapshot(context.db, async db => {
    const row = await loadTask(db, orgId, taskId);
    const drivers = await listDrivers(db, orgId);
    return {
      task: onlyRow(await showTasks(db, [row])),
      rounds: await loadRounds(db, orgId, drivers, row.date),
    };
  });
  if (!isOpen(task.state))
    throw conflict('task_closed', 'This task is closed, so it needs no driver');

  const posed = await poseOffers(
    context,
    rounds.filter(canBePriced),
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
        obstacle: obstacleOf(insertion),
      };
    }),
    estimated: posed.some(({ estimated }) => estimated),
  };
}
