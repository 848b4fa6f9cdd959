// Shares stops among vehicles and orders them, within every window, capacity and working day.
import { buildModel, type Model } from '../model/model';
import { dearestLeg, findNeighbours } from '../model/neighbours';
import { checkProblem } from '../model/problem';
import { scaleOf, startBudget, sum } from '../search/anneal';
import { solutionFrom } from '../search/moves';
import { FORBIDDEN } from '../search/prices';
import { seededRandom } from '../search/random';
import { insertAbsent } from '../search/recreate';
import { accept, createSearch, type Search } from '../search/search';
import { stopsOf } from '../search/solution';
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

const routesOf = (model: Model, next: Int32Array) =>
  model.vans.map((_, route) => stopsOf(model, next, route));

function priceUnevenness(search: Search) {
  const { model, solution, prices } = search;
  const costOfSecond = sum(solution.cost) / sum(solution.legTime) || 1;
  const work = sum(solution.work) || 1;
  prices.unevenness = (EVENNESS * costOfSecond * model.vans.length) / work;
  // More than any one stop can add, even with all the work on one van.
  prices.absence +=
    4 * prices.unevenness * (work + scaleOf(solution).work) ** 2;
  accept(search);
}

/** Starts a search from valid routes, and adds every stop that fits them. */
function fillRoutes(
  model: Model,
  routes: number[][],
  setting: Parameters<typeof createSearch>[1]
) {
  setting.prices.warp = setting.prices.overload = FORBIDDEN;
  const search = createSearch(solutionFrom(model, routes), setting);
  insertAbsent(search);
  return search;
}

export function planFleet(
  problem: Problem,
  budget: Budget,
  watcher: Watcher = {}
): Plan {
  const spentAfter = startBudget(budget);
  checkProblem(problem);
  const model = buildModel(problem);
  let routes = model.vans.map(van => van.locked);

  if (model.vans.length > 0 && model.freeStops.length > 0) {
    const absence = ABSENCE_IN_LEGS * (dearestLeg(model) || 1);
    const search = fillRoutes(model, routes, {
      neighbours: findNeighbours(model),
      prices: { warp: FORBIDDEN, overload: FORBIDDEN, absence, unevenness: 0 },
      random: seededRandom(budget.seed ?? 0),
    });
    if (problem.goal === 'even-work') priceUnevenness(search);
    routes = routesOf(model, improve(search, spentAfter, watcher));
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
