// What a move would cost at each place in one route. Each is made as the board would make it, and then measured.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  applyChange,
  ChangeRefusal,
  isTask,
  isWaiting,
  MAX_PRICED_ROUTE_STOPS,
  otherHalves,
  routeKey,
  t,
  type Board,
  type Moment,
  type Move,
  type MovePrice,
  type optimiseApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
import { inSnapshot } from '../../../db/snapshot';
import type { Actor } from '../../actor';
import { invalidField } from '../../errors';
import { loadRoutes, showRoute } from '../../rows/routeRows';
import { loadTasks, requireTask, showTask } from '../../rows/taskRows';
import {
  loadDriverDay,
  momentOf,
  startOf,
  waitingTasksOf,
  type DriverDay,
} from '../driverDays';
import { dayOn, loadPlannedBoard } from '../plans/plannedBoard';
import { measureInsertion } from '../solving/Travel';
import { loadOtherHalves } from './otherHalves';
import { priceOf } from './priceOf';

type PriceRequest = ParsedInput<typeof optimiseApi.price>['body'];
type Place = Pick<MovePrice, 'beforeTaskId' | 'beforeReload'>;

async function loadMove(db: Queryable, orgId: string, request: PriceRequest) {
  const stored = await loadTasks(db, orgId, request.taskIds);
  const rows = [...new Set(request.taskIds)].map(id => requireTask(stored, id));
  const halves = await loadOtherHalves(db, orgId, rows);
  const day = await loadDriverDay(db, orgId, request);
  const routes = await loadRoutes(db, [request, ...rows]);
  const moving = [...rows, ...halves].map(row => showTask(row));
  const board: Board = {
    tasks: Object.fromEntries(
      [...day.tasks, ...moving].map(task => [task.id, task])
    ),
    routes: Object.fromEntries(
      routes.map(route => [routeKey(route), showRoute(route)])
    ),
    drivers: { [day.driver.id]: day.driver },
  };
  return { day, board, moving, named: moving.slice(0, rows.length) };
}

function withOtherHalves<Loaded extends { board: Board; named: Task[] }>(
  loaded: Loaded
) {
  const { board, named } = loaded;
  const halves = otherHalves(Object.values(board.tasks).filter(isWaiting));
  const others = named.flatMap(task => halves.get(task.id) ?? []);
  return { ...loaded, moving: [...new Set([...named, ...others])] };
}

/** In front of each waiting task, at the end, and then in front of each reload. */
function placesIn({ waiting }: DriverDay): Place[] {
  const ids = [
    ...waiting.map(stop => (isTask(stop) ? stop.id : undefined)),
    null,
  ];
  return [
    ...ids.flatMap(id =>
      id === undefined ? [] : { beforeTaskId: id, beforeReload: false }
    ),
    ...ids.flatMap((id, index) =>
      id === undefined
        ? { beforeTaskId: ids[index + 1] ?? null, beforeReload: true }
        : []
    ),
  ];
}

/** Null if the move is refused. */
function dayAfter(
  day: DriverDay,
  board: Board,
  move: Move,
  moment: Moment
): DriverDay | null {
  try {
    return dayOn(applyChange(board, { moves: [move] }, moment), day);
  } catch (error) {
    if (error instanceof ChangeRefusal) return null;
    throw error;
  }
}

export async function priceMove(
  context: ServerContext,
  actor: Actor,
  request: PriceRequest
) {
  const moment = momentOf(context, actor);
  const { planId } = request;
  const { day, board, moving, named } = await inSnapshot(context.db, db =>
    planId
      ? loadPlannedBoard(
          { tx: db, orgId: actor.orgId },
          planId,
          request,
          moment
        ).then(withOtherHalves)
      : loadMove(db, actor.orgId, request)
  );
  if (day.waiting.length > MAX_PRICED_ROUTE_STOPS) {
    throw invalidField('driverId', () =>
      t('Moves are priced in routes of up to {max, number} open stops', {
        max: MAX_PRICED_ROUTE_STOPS,
      })
    );
  }
  const travel = await measureInsertion(
    context.roads,
    startOf(day, moment),
    [...waitingTasksOf(day), ...moving],
    moving
  );
  const before = travel.assess(day, moment);
  function priceAt(place?: Place) {
    const move = {
      ...place,
      tasks: named,
      driverId: request.driverId,
      date: day.date,
    };
    const after = dayAfter(day, board, move, moment);
    return (
      after && {
        ...priceOf(before, travel.assess(after, moment), moving),
        ...place,
      }
    );
  }

  const prices: MovePrice[] = [];
  for (const place of placesIn(day)) {
    const price = priceAt(place);
    if (price) prices.push(price);
    await nextTurn();
  }
  return { prices, unplaced: priceAt(), estimated: travel.estimated };
}
