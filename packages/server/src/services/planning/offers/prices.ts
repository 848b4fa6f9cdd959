// What a move would cost at each place in one route. Each is made as the board would make it, and then measured.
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
  type optimiseApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { onlyRow, type Queryable } from '../../../db/database';
import { inSnapshot } from '../../../db/snapshot';
import { mapInSlices } from '../../../slices';
import type { Actor } from '../../actor';
import { invalidField } from '../../errors';
import { loadRoutes, showRoute } from '../../rows/routeRows';
import { loadTasks, requireTask, showTask } from '../../rows/taskRows';
import { idsOf, loadDriverDay, momentOf, type DriverDay } from '../driverDays';
import { dayOn, loadPlannedBoard, routeDayOf } from '../plans/plannedBoard';
import { withDetours } from './Detours';
import { loadOtherHalves } from './otherHalves';
import { placeIn, RoutePricer, type Place } from './RoutePricer';

type PriceRequest = ParsedInput<typeof optimiseApi.price>['body'];

const AT_END: Place = { beforeTaskId: null, beforeReload: false };

async function loadMove(db: Queryable, orgId: string, request: PriceRequest) {
  const stored = await loadTasks(db, orgId, request.taskIds);
  const rows = [...new Set(request.taskIds)].map(id => requireTask(stored, id));
  const halves = await loadOtherHalves(db, orgId, rows);
  const day = await loadDriverDay(db, orgId, request);
  const routes = await loadRoutes(db, rows, day.route && [day.route]);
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

type LoadedMove = Awaited<ReturnType<typeof loadMove>>;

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

/** Gives the waiting stops after the move to a place, or null if it is refused. */
function moverOf({ day, board, named, moving }: LoadedMove, moment: Moment) {
  function moveTo(place?: Place) {
    const move = { ...place, ...routeDayOf(day), tasks: named };
    try {
      return dayOn(applyChange(board, { moves: [move] }, moment), day).waiting;
    } catch (error) {
      if (error instanceof ChangeRefusal) return null;
      throw error;
    }
  }
  const ids = idsOf(named);
  const isNamed = (task: Task) => ids.includes(task.id);
  if (!day.waiting.every(isTask) || !moving.every(isNamed)) return moveTo;

  // With no other half to follow them and no reload to fall idle, the tasks land alike at every place.
  const others = day.waiting.filter(task => !isNamed(task));
  const landed = moveTo(AT_END)?.slice(others.length);
  return (place?: Place) => {
    const index = others.findIndex(task => task.id === place?.beforeTaskId);
    return landed && index >= 0
      ? [...others.slice(0, index), ...landed, ...others.slice(index)]
      : moveTo(place);
  };
}

export async function priceMove(
  context: ServerContext,
  actor: Actor,
  request: PriceRequest
) {
  const moment = momentOf(context, actor);
  const { planId } = request;
  const loaded = await inSnapshot(context.db, db =>
    planId
      ? loadPlannedBoard(
          { tx: db, orgId: actor.orgId },
          planId,
          request,
          moment
        ).then(withOtherHalves)
      : loadMove(db, actor.orgId, request)
  );
  const { day, moving } = loaded;
  if (day.waiting.length > MAX_PRICED_ROUTE_STOPS) {
    throw invalidField('driverId', () =>
      t('Moves are priced in routes of up to {max, number} open stops', {
        max: MAX_PRICED_ROUTE_STOPS,
      })
    );
  }
  const route = onlyRow(
    await withDetours(
      context.roads,
      { days: [day], added: moving, moment },
      detours => new RoutePricer(detours, moment)
    )
  );
  const moveTo = moverOf(loaded, moment);
  function priceAt(place?: Place) {
    const waiting = moveTo(place);
    return (
      waiting && {
        ...(place ?? placeIn(waiting, moving)),
        ...route.try(waiting).price,
      }
    );
  }

  const prices = await mapInSlices(placesIn(day), priceAt);
  return {
    prices: prices.filter(price => price !== null),
    unplaced: priceAt(),
    estimated: route.detours.estimated,
  };
}
