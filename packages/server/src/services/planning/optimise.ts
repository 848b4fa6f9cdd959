// Optimise: the best order of one driver's waiting stops that is neither longer nor later than the present one.
import { isDeepStrictEqual } from 'node:util';
import {
  isActive,
  MESSAGES,
  OPTIMISE_MAX_TASKS,
  OPTIMISE_MIN_TASKS,
  toMillis,
  type Optimisation,
  type Route,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { ApiError, conflict } from '../errors';
import { changeOrg } from '../../db/changeOrg';
import { setRouteOrder } from '../tasks/moves';
import { compareOrders } from './compareOrders';
import { demandsOf, equipmentOf } from './fingerprints';
import {
  measureRound,
  type Assessment,
  type Figures,
} from './measuring/measureRound';
import { listWith, loadRound, type Round } from './rounds';
import { lastFixOf, momentOf, type Moment } from './timing';

function checkSize({ started, waiting }: Round) {
  const open =
    waiting.length + started.filter(stop => isActive(stop.state)).length;
  if (open >= OPTIMISE_MIN_TASKS && open <= OPTIMISE_MAX_TASKS) return;
  const advice =
    open > OPTIMISE_MAX_TASKS ? '. Plan day orders longer routes.' : '';
  throw new ApiError(
    422,
    'task_count',
    `Optimise needs ${OPTIMISE_MIN_TASKS} to ${OPTIMISE_MAX_TASKS} open tasks, and this route has ${open}${advice}`
  );
}

/** Where orders are measured from, and the part of the round that lies after that. */
function chooseStart(
  round: Round,
  { today, nowMs }: Moment
): { start: Optimisation['start']; ahead: Round } {
  const { driver, date, started, waiting } = round;
  const fix = date === today ? lastFixOf(driver) : null;
  if (!fix) {
    const { lat, lng } = driver.startPlace ?? started[0] ?? waiting[0]!;
    const kind = driver.startPlace ? 'start_place' : 'first_task';
    return { start: { kind, lat, lng, fixAgeS: null }, ahead: round };
  }
  const { lat, lng, at } = fix;
  const fixAgeS = Math.max(0, Math.round((nowMs - toMillis(at)) / 1000));
  return {
    start: { kind: 'last_fix', lat, lng, fixAgeS },
    ahead: {
      ...round,
      driver: { ...driver, startPlace: { lat, lng, address: '' } },
      started: started.filter(stop => isActive(stop.state)),
    },
  };
}

/** Everything that the order was worked out from. */
const groundsOf = ({ driver, route, started, waiting }: Round) => [
  route?.version,
  equipmentOf(driver),
  started.map(demandsOf),
  waiting.map(demandsOf),
];

const saveOrder = (
  context: ServerContext,
  seen: Round,
  taskIds: string[],
  figures: Figures
) =>
  changeOrg(context, seen.driver.orgId, async change => {
    const route = seen.route!;
    const round = await loadRound(change.tx, change.orgId, route);
    if (!isDeepStrictEqual(groundsOf(round), groundsOf(seen)))
      throw conflict('stale_route', MESSAGES.notOptimised);
    return setRouteOrder(change, route, taskIds, {
      figures,
      optimisedAt: change.now,
    });
  });

async function optimiseRound(
  context: ServerContext,
  round: Round,
  moment: Moment
): Promise<Optimisation> {
  const { start, ahead } = chooseStart(round, moment);
  const { current, chosen, punctual } = await compareOrders(
    context,
    ahead,
    moment
  );
  const summarise = ({
    round: { waiting },
    figures,
    lateCount,
  }: Assessment) => ({
    taskIds: listWith(round, waiting),
    distanceM: figures.distanceM,
    durationS: figures.durationS,
    lateCount,
  });
  const order = summarise(chosen);
  const wholeDay =
    ahead === round
      ? chosen.figures
      : await measureRound(context.roads, {
          ...round,
          waiting: chosen.round.waiting,
        });
  const { polyline, estimated, legs } = chosen.figures;
  return {
    ...order,
    polyline,
    estimated,
    alreadyBest: chosen === current,
    previousTaskIds: listWith(round, round.waiting),
    previousDistanceM: current.figures.distanceM,
    previousDurationS: current.figures.durationS,
    previousLateCount: current.lateCount,
    start,
    alternative: punctual ? summarise(punctual) : null,
    offRoadTaskIds: legs.filter(leg => leg.offRoad).map(leg => leg.taskId),
    route: await saveOrder(context, round, order.taskIds, wholeDay),
  };
}

export async function optimiseRoute(
  context: ServerContext,
  actor: Actor,
  day: Pick<Route, 'driverId' | 'date'>
) {
  const round = await inSnapshot(context.db, db =>
    loadRound(db, actor.orgId, day)
  );
  checkSize(round);
  try {
    return await optimiseRound(context, round, momentOf(context, actor));
  } catch (cause) {
    const { status, code } =
      cause instanceof ApiError ? cause : { status: 503, code: 'unavailable' };
    throw new ApiError(status, code, MESSAGES.notOptimised, { cause });
  }
}
