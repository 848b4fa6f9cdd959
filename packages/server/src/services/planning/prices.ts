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
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { conflict, invalidField } from '../errors';
import { onDate } from '../tasks/edits';
import { loadTask, loadTasks, requireTask, showTasks } from '../tasks/taskRows';
import {
  idsOf,
  listDrivers,
  loadRound,
  loadRounds,
  type Round,
} from './rounds';
import type { price } from './solving/planner.worker';
import { poseProblem } from './solving/problem';
import { momentOf, outsetOf, type Moment } from './timing';

const DRIVERS_AT_ONCE = 3;

const canBePriced = (round: Round) =>
  round.waiting.length <= MAX_PRICED_ROUTE_STOPS;

/** The round's waiting stops, followed by those of `moved` that are new to it. */
async function poseMove(
  { roads }: ServerContext,
  round: Round,
  moved: Task[],
  moment: Moment
) {
  const byId = new Map(
    [...round.waiting, ...moved].map(task => [task.id, task])
  );
  const tasks = [...byId.values()];
  const { problem, matrices } = await poseProblem(roads, {
    date: round.date,
    timezone: moment.timezone,
    outsets: [outsetOf(round, moment)],
    tasks,
  });
  return {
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
  const { route, taskIds, estimated } = await poseMove(
    context,
    round,
    moved,
    momentOf(context, actor)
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

async function askDriver(
  context: ServerContext,
  round: Round,
  task: Task,
  moment: Moment
) {
  const isOther = ({ id }: Task) => id !== task.id;
  const without = {
    ...round,
    started: round.started.filter(isOther),
    waiting: round.waiting.filter(isOther),
  };
  const { route, taskIds, estimated } = await poseMove(
    context,
    without,
    [task],
    moment
  );
  const { insertion, ...found } = await context.solver.ask('offer', {
    ...route,
    stop: without.waiting.length,
  });
  const offer = {
    ...showPrice(found, taskIds),
    driverId: round.driver.id,
    obstacle: obstacleOf(insertion),
  };
  return { offer, insertion, estimated };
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

  const moment = momentOf(context, actor);
  const answers = await pLimit(DRIVERS_AT_ONCE).map(
    rounds.filter(canBePriced),
    round => askDriver(context, round, task, moment)
  );
  const delayOf = ({ addedLateness, addedOvertime }: Insertion) =>
    Math.max(0, addedLateness + addedOvertime);
  answers.sort(
    ({ insertion: a }, { insertion: b }) =>
      a.addedOverload - b.addedOverload ||
      delayOf(a) - delayOf(b) ||
      a.addedTime - b.addedTime
  );
  return {
    offers: answers.map(answer => answer.offer),
    estimated: answers.some(answer => answer.estimated),
  };
}
