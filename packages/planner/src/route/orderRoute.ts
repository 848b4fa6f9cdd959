// Reorders one route. Every stop stays in, and lateness has a penalty instead of being forbidden.
import { fillRoutes } from '../fleet/fill';
import { checkProblem } from '../model/checkProblem';
import { freeJobs, Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import { stopsIn, withWholePairs } from '../model/problem';
import { copyNetwork } from '../model/roads';
import { scaleOf, step, temperatureAt } from '../search/anneal';
import { Meter } from '../search/budget';
import { surveyLegs } from '../search/steps/legs';
import { solutionFrom } from '../search/state/moves';
import { FORBIDDEN, lenientPenalties } from '../search/penalties';
import { seededRandom } from '../search/random';
import { acceptedPrice, reprice, Search } from '../search/search';
import { drivingCost, readRoute } from '../search/state/solution';
import type { Budget, Problem, Route } from '../types';
import { isolate } from './isolate';
import { misloadOf, scheduleRoute, type Schedule } from './schedule';
import { Shortlist } from './shortlist';

export interface Ordering {
  order: number[];
  schedule: Schedule;
}

export interface Orderings {
  current: Ordering;
  /**
   * Neither longer nor later than `current`: the fewest late stops, then the least lateness,
   * then the shortest distance.
   */
  best: Ordering;
  /** False when `best` is the current order. */
  improved: boolean;
  /** Longer than `current`, but with fewer late stops than `best`. */
  punctual: Ordering | null;
  /** Longer or later than `current`, but the vehicle can carry it, and cannot carry `best`. */
  fitting: Ordering | null;
}

/** Each round of annealing takes the next penalties, from punctual at any cost to merely short. */
const LATENESS_PENALTIES = [1000, 3, 30, 0.3, 10, 1, 100, 0.03];
const OVERLOAD_PENALTIES = [1e6, 5, 1e4];
const STEPS_PER_STOP = 20;

function explore(alone: Problem, shortlist: Shortlist, budget: Budget) {
  const meter = new Meter(budget);
  const model = new Model(alone, copyNetwork(alone));
  const jobs = freeJobs(model);
  // Pairs that are the wrong way round are put in afresh.
  const start = [withWholePairs(alone, shortlist.current.order)];
  const penalties = Object.assign(lenientPenalties(), { absence: FORBIDDEN });
  const routes = fillRoutes(model, start, jobs, penalties);
  shortlist.consider(routes[0]!);

  const solution = solutionFrom(model, routes);
  const search = new Search(solution, penalties, {
    jobs,
    neighbours: findNeighbours(model, jobs),
    random: seededRandom(budget.seed ?? 0),
  });
  const steps = STEPS_PER_STOP * model.stopCount;

  for (let round = 0; meter.spent() < 1; round++) {
    const scale = scaleOf(solution);
    const lateness = LATENESS_PENALTIES[round % LATENESS_PENALTIES.length]!;
    const overload = OVERLOAD_PENALTIES[round % OVERLOAD_PENALTIES.length]!;
    penalties.warp = (lateness * scale.cost) / scale.work;
    penalties.overload = overload * scale.cost;
    reprice(search);
    surveyLegs(search);
    for (let i = 0; i < steps && meter.spent() < 1; i++, meter.iterations++) {
      const priceBefore = acceptedPrice(search);
      step(search, temperatureAt(scale, i / steps));
      if (
        acceptedPrice(search) !== priceBefore &&
        shortlist.couldGainFrom(drivingCost(solution))
      )
        shortlist.consider(readRoute(model, solution.next, 0));
      shortlist.tryVariation(search.random);
    }
  }
}

/**
 * `order` holds the stops that may move, as they stand. Reloads may move, come or go. To keep the
 * first stop first, make it the vehicle's start place.
 */
export function orderRoute(
  problem: Problem,
  vehicle: number,
  order: Route,
  budget: Budget
): Orderings {
  checkProblem(problem);
  const { alone, inward, outward } = isolate(problem, vehicle, stopsIn(order));
  const shortlist = new Shortlist(alone, inward(order));
  if (alone.stops.length > 1) explore(alone, shortlist, budget);

  const describe = (entry: { order: Route }) => {
    const order = outward(entry.order);
    return { order, schedule: scheduleRoute(problem, vehicle, order) };
  };
  const { current, best, mostPunctual, fitting } = shortlist;
  const savesWindows =
    mostPunctual.schedule.lateStops < best.schedule.lateStops;
  return {
    current: describe(current),
    best: describe(best),
    improved: best !== current,
    punctual: savesWindows ? describe(mostPunctual) : null,
    fitting: fitting && misloadOf(best.schedule) > 0 ? describe(fitting) : null,
  };
}
