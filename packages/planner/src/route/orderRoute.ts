// Reorders one route. Every stop stays in, and lateness has a price instead of being forbidden.
import { buildModel } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import { checkProblem, profileOf } from '../model/problem';
import { scaleOf, step, temperatureAt } from '../search/anneal';
import { Meter } from '../search/budget';
import { surveyLegs } from '../search/steps/legs';
import { solutionFrom } from '../search/state/moves';
import { FORBIDDEN, strictPrices } from '../search/prices';
import { seededRandom } from '../search/random';
import { acceptedPrice, reprice, Search } from '../search/search';
import { stopsOf } from '../search/state/solution';
import type { Budget, Problem } from '../types';
import { scheduleRoute, type Schedule } from './schedule';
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
}

/** Each round of annealing takes the next price, from punctual at any cost to merely short. */
const LATENESS_PRICES = [1000, 3, 30, 0.3, 10, 1, 100, 0.03];
const STEPS_PER_STOP = 20;

/** The route as a problem of its own, whose stop i is the route's i-th and whose cost is distance. */
function isolate(
  problem: Problem,
  vehicleIndex: number,
  order: readonly number[]
): Problem {
  const vehicle = problem.vehicles[vehicleIndex]!;
  const profile = profileOf(problem, vehicle);
  return {
    profiles: [{ ...profile, costs: profile.distances }],
    stops: order.map(stop => problem.stops[stop]!),
    vehicles: [{ ...vehicle, profile: 0, locked: [] }],
  };
}

function explore(route: Problem, shortlist: Shortlist, budget: Budget) {
  const meter = new Meter(budget);
  const model = buildModel(route);
  const solution = solutionFrom(model, [model.freeStops]);
  const prices = { ...strictPrices(), overload: 0, absence: FORBIDDEN };
  const search = new Search(solution, prices, {
    neighbours: findNeighbours(model),
    random: seededRandom(budget.seed ?? 0),
  });
  const steps = STEPS_PER_STOP * model.stopCount;

  for (let round = 0; meter.spent() < 1; round++) {
    const scale = scaleOf(solution);
    const price = LATENESS_PRICES[round % LATENESS_PRICES.length]!;
    prices.warp = (price * scale.cost) / scale.work;
    reprice(search);
    surveyLegs(search);
    for (let i = 0; i < steps && meter.spent() < 1; i++, meter.iterations++) {
      const priceBefore = acceptedPrice(search);
      step(search, temperatureAt(scale, i / steps));
      if (acceptedPrice(search) !== priceBefore)
        shortlist.consider(stopsOf(model, solution.next, 0));
      shortlist.tryVariation(search.random);
    }
  }
}

/**
 * `order` holds the stops that may move, as they stand. To keep the first stop first, make it the
 * vehicle's start place.
 */
export function orderRoute(
  problem: Problem,
  vehicle: number,
  order: readonly number[],
  budget: Budget
): Orderings {
  checkProblem(problem);
  const route = isolate(problem, vehicle, order);
  const shortlist = new Shortlist(route);
  if (order.length > 1) explore(route, shortlist, budget);

  const describe = (entry: { order: number[] }) => {
    const stops = entry.order.map(position => order[position]!);
    return { order: stops, schedule: scheduleRoute(problem, vehicle, stops) };
  };
  const { current, best, mostPunctual } = shortlist;
  const savesWindows = mostPunctual.totals.lateStops < best.totals.lateStops;
  return {
    current: describe(current),
    best: describe(best),
    improved: best !== current,
    punctual: savesWindows ? describe(mostPunctual) : null,
  };
}
