// Shares stops among vehicles and orders them, within every window, capacity and working day.
import { buildModel, type Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import { checkProblem } from '../model/problem';
import { Meter } from '../search/budget';
import { solutionFrom } from '../search/state/moves';
import { strictPrices } from '../search/prices';
import { seededRandom } from '../search/random';
import { insertAbsent } from '../search/steps/recreate';
import { reprice, Search, type Setting } from '../search/search';
import { routesOf, sum } from '../search/state/solution';
import type { Budget, Problem, Watcher } from '../types';
import { explain, type Unplanned } from './explain';
import { improve } from './improve';

export interface Plan {
  /** For each vehicle, its stops in order, the locked ones included. */
  routes: number[][];
  unplanned: Unplanned[];
}

/** Leaving a stop out costs as much as this many of the dearest leg. */
const ABSENCE_IN_LEGS = 100;

/** At 1, a second of work moved to an idle van from an average one is worth two of driving. */
const EVENNESS = 2;

/** A second that a van is out is worth this much driving, so that stops for any time go before a long wait. */
const SPAN_IN_DRIVING = 0.25;

/** A last try to fit a stop in, and its explanation, take this many times as long as the first try. */
const EXPLAINING_IN_TRIES = 4;

function priceEvenWork(search: Search) {
  const { model, solution, prices } = search;
  const costOfSecond = sum(solution.cost) / sum(solution.legTime) || 1;
  const work = sum(solution.work) || 1;
  prices.unevenness = (EVENNESS * costOfSecond * model.vans.length) / work;
  prices.span = SPAN_IN_DRIVING * costOfSecond;
  // More than any one stop can add, even with all the work on one van.
  prices.absence += 4 * prices.unevenness * (work + sum(model.service)) ** 2;
  prices.absence +=
    prices.span * (Math.max(...model.opens) - Math.min(...model.opens));
  reprice(search);
}

/** Starts a search from valid routes, and adds every stop that fits them. */
function fillRoutes(model: Model, routes: number[][], setting: Setting) {
  const search = new Search(
    solutionFrom(model, routes),
    strictPrices(),
    setting
  );
  insertAbsent(search);
  return search;
}

export function planFleet(
  problem: Problem,
  budget: Budget,
  watcher: Watcher = {}
): Plan {
  const meter = new Meter(budget);
  checkProblem(problem);
  const model = buildModel(problem);
  let routes = model.vans.map(van => van.locked);

  if (model.vans.length > 0 && model.freeStops.length > 0) {
    const neighbours = findNeighbours(model);
    const random = seededRandom(budget.seed ?? 0);
    const before = meter.elapsed();
    const search = fillRoutes(model, routes, { neighbours, random });
    const timeToTry = (meter.elapsed() - before) / model.freeStops.length;
    const timeToExplain = EXPLAINING_IN_TRIES * timeToTry;
    search.prices.absence =
      ABSENCE_IN_LEGS * Math.max(1, ...model.roads.map(roads => roads.dearest));
    if (problem.goal === 'even-work') priceEvenWork(search);
    routes = improve(search, { meter, watcher, timeToExplain });
    if (routes.flat().length < model.stopCount) {
      routes = routesOf(model, fillRoutes(model, routes, search).solution.next);
    }
  }

  const planned = new Set(routes.flat());
  const absent = model.freeStops.filter(stop => !planned.has(stop));
  const byVehicle = problem.vehicles.map(vehicle => vehicle.locked ?? []);
  model.vans.forEach((van, route) => (byVehicle[van.vehicle] = routes[route]!));
  return { routes: byVehicle, unplanned: explain(model, routes, absent) };
}
