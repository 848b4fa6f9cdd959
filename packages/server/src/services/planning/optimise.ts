// Optimise: the best order of one driver's waiting stops that is neither longer nor later than the present one.
import { isDeepStrictEqual } from 'node:util';
import {
  applyChange,
  dateIn,
  isOpen,
  isTask,
  MESSAGES,
  OPTIMISE_MAX_TASKS,
  OPTIMISE_MIN_TASKS,
  routeKey,
  routeOn,
  t,
  taskIdsOf,
  toMillis,
  type Moment,
  type Optimisation,
  type optimiseApi,
  type ParsedInput,
  type Point,
  type RouteStep,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { ApiError, conflict } from '../errors';
import { changeOrg } from '../../db/changeOrg';
import { showRoute, writeRoute } from '../rows/routeRows';
import { checkRouteVersions } from '../tasks/moves';
import { compareOrders } from './compareOrders';
import { taskFingerprint, driverFingerprint } from './fingerprints';
import {
  measureDay,
  type Assessment,
  type Figures,
} from './measuring/measureDay';
import {
  lastFixOf,
  loadDriverDay,
  momentOf,
  waitingTasksOf,
  type DriverDay,
} from './driverDays';

function checkSize({ tasks }: DriverDay) {
  const open = tasks.filter(task => isOpen(task.state)).length;
  const [min, max] = [OPTIMISE_MIN_TASKS, OPTIMISE_MAX_TASKS];
  if (open >= min && open <= max) return;
  throw new ApiError(422, 'task_count', () =>
    open > max
      ? t(
          'Optimise needs {min, number} to {max, number} open tasks, and this route has {count, number}. Plan day orders longer routes.',
          { min, max, count: open }
        )
      : t(
          'Optimise needs {min, number} to {max, number} open tasks, and this route has {count, number}',
          { min, max, count: open }
        )
  );
}

/** Where orders are measured from. With an `origin`, only what lies ahead of it counts. */
function chooseStart(
  day: DriverDay,
  { nowMs, timezone }: Moment
): { start: Optimisation['start']; origin?: Point } {
  const { driver, date, begun } = day;
  const fix = date === dateIn(nowMs, timezone) ? lastFixOf(driver) : null;
  if (!fix) {
    const { lat, lng } =
      driver.startPlace ?? begun.find(isTask) ?? waitingTasksOf(day)[0]!;
    const kind = driver.startPlace ? 'start_place' : 'first_task';
    return { start: { kind, lat, lng, fixAgeS: null } };
  }
  const { lat, lng, at } = fix;
  const fixAgeS = Math.max(0, Math.round((nowMs - toMillis(at)) / 1000));
  return {
    start: { kind: 'last_fix', lat, lng, fixAgeS },
    origin: fix,
  };
}

/** Everything that the order was worked out from. */
const groundsOf = ({ driver, route, begun, waiting }: DriverDay) => [
  route?.version,
  driverFingerprint(driver),
  [begun, waiting].map(stops =>
    stops.map(stop => isTask(stop) && taskFingerprint(stop))
  ),
];

const saveOrder = (
  context: ServerContext,
  seen: DriverDay,
  { steps, ...figures }: Figures & { steps: RouteStep[] },
  moment: Moment
) =>
  changeOrg(context, seen.driver.orgId, async change => {
    const day = await loadDriverDay(change.tx, change.orgId, seen.route!);
    if (!isDeepStrictEqual(groundsOf(day), groundsOf(seen)))
      throw conflict('stale_route', MESSAGES.notOptimised);
    const route = day.route!;
    const board = {
      tasks: Object.fromEntries(day.tasks.map(task => [task.id, task])),
      routes: { [routeKey(route)]: showRoute(route) },
      drivers: { [route.driverId]: day.driver },
    };
    const orders = [{ ...route, steps }];
    const ordered = routeOn(applyChange(board, { orders }, moment), route);
    const saved = {
      ...route,
      ...figures,
      steps: ordered.steps,
      version: ordered.version,
      pace: seen.pace,
      measured: true,
      optimisedAt: change.now,
      seq: change.seq,
    };
    writeRoute(change, saved);
    return showRoute(saved);
  });

async function optimiseDay(
  context: ServerContext,
  day: DriverDay,
  moment: Moment,
  signal: AbortSignal
): Promise<Optimisation> {
  const { start, origin } = chooseStart(day, moment);
  const { current, chosen, alternative } = await compareOrders(
    context,
    day,
    moment,
    { origin, signal }
  );
  signal.throwIfAborted();
  const summarise = ({
    steps,
    figures,
    lateCount,
    brokenLimits,
  }: Assessment) => ({
    taskIds: taskIdsOf(steps),
    steps,
    distanceM: figures.distanceM,
    durationS: figures.durationS,
    lateCount,
    brokenLimits,
  });
  const order = summarise(chosen);
  const wholeDay = origin
    ? await measureDay(context.roads, chosen.day)
    : chosen.figures;
  const { polyline, estimated, legs } = chosen.figures;
  return {
    ...order,
    polyline,
    estimated,
    alreadyBest: chosen === current,
    previousTaskIds: taskIdsOf(current.steps),
    previousSteps: current.steps,
    previousDistanceM: current.figures.distanceM,
    previousDurationS: current.figures.durationS,
    previousLateCount: current.lateCount,
    start,
    alternative: alternative ? summarise(alternative) : null,
    offRoadTaskIds: legs.filter(leg => leg.offRoad).map(leg => leg.taskId),
    route: await saveOrder(
      context,
      day,
      { ...wholeDay, steps: order.steps },
      moment
    ),
  };
}

export async function optimiseRoute(
  context: ServerContext,
  actor: Actor,
  request: ParsedInput<typeof optimiseApi.optimise>['body'],
  signal: AbortSignal
) {
  const { orgId } = actor;
  const day = await inSnapshot(context.db, async tx => {
    await checkRouteVersions({ tx, orgId }, request.routes);
    return loadDriverDay(tx, orgId, request);
  });
  checkSize(day);
  try {
    return await optimiseDay(context, day, momentOf(context, actor), signal);
  } catch (cause) {
    signal.throwIfAborted();
    const { status, code } =
      cause instanceof ApiError ? cause : { status: 503, code: 'unavailable' };
    throw new ApiError(status, code, MESSAGES.notOptimised, { cause });
  }
}
