// Everything that one run of ruin and recreate works on.
import type { Model } from '../model/model';
import type { Neighbours } from '../model/neighbours';
import { priceOfRoute, type Prices } from './prices';
import type { Random } from './random';
import { keepChanges, overloadOf, UNROUTED, type Solution } from './solution';

export interface Search {
  model: Model;
  neighbours: Neighbours;
  prices: Prices;
  random: Random;
  solution: Solution;
  /** The stops that this iteration is to insert. */
  pending: Int32Array;
  pendingCount: number;
  /** A node or route is marked when its entry equals `mark`, so raising it clears them all. */
  mark: number;
  nodeMarks: Int32Array;
  routeMarks: Int32Array;

  // The rest describes the solution as last accepted.
  routePrices: Float64Array;
  price: number;
  absent: number[];
  /** One empty route of each kind. */
  spareRoutes: number[];
  usedRoutes: number;
  lateRoutes: number;
  overloadedRoutes: number;
}

type Setting = Pick<Search, 'neighbours' | 'prices' | 'random'>;

export function createSearch(solution: Solution, setting: Setting): Search {
  const { model, routeOf } = solution;
  const search = {
    model,
    neighbours: setting.neighbours,
    prices: setting.prices,
    random: setting.random,
    solution,
    pending: new Int32Array(model.stopCount),
    pendingCount: 0,
    mark: 0,
    nodeMarks: new Int32Array(model.nodeCount),
    routeMarks: new Int32Array(model.vans.length),
    routePrices: new Float64Array(model.vans.length),
    price: Infinity,
    absent: model.freeStops.filter(stop => routeOf[stop] === UNROUTED),
    spareRoutes: [],
    usedRoutes: 0,
    lateRoutes: 0,
    overloadedRoutes: 0,
  };
  accept(search);
  return search;
}

/** What the changed routes have gained in price since the solution was last accepted. */
export function priceChange({ solution, prices, routePrices }: Search) {
  const { rows, count } = solution.changedRoutes;
  let change = 0;
  for (let i = 0; i < count; i++) {
    change += priceOfRoute(solution, prices, rows[i]!) - routePrices[rows[i]!]!;
  }
  return change;
}

function listAbsent(search: Search) {
  const { pending, pendingCount, solution } = search;
  for (let i = 0; i < pendingCount; i++) {
    const stop = pending[i]!;
    const index = search.absent.indexOf(stop);
    const isAbsent = solution.routeOf[stop] === UNROUTED;
    if (isAbsent && index < 0) search.absent.push(stop);
    if (!isAbsent && index >= 0) search.absent.splice(index, 1);
  }
  search.pendingCount = 0;
}

/** Makes the solution the one to return to. Also needed after the prices change. */
export function accept(search: Search) {
  const { model, solution, prices, routePrices, routeMarks } = search;
  keepChanges(solution);
  listAbsent(search);

  const mark = ++search.mark;
  let price = prices.absence * search.absent.length;
  search.spareRoutes = [];
  search.usedRoutes = search.lateRoutes = search.overloadedRoutes = 0;
  for (let route = 0; route < model.vans.length; route++) {
    if (solution.size[route] === 0) {
      const { kind } = model.vans[route]!;
      if (routeMarks[kind] !== mark) search.spareRoutes.push(route);
      routeMarks[kind] = mark;
      routePrices[route] = 0;
      continue;
    }
    price += routePrices[route] = priceOfRoute(solution, prices, route);
    search.usedRoutes++;
    if (solution.warp[route]! > 0) search.lateRoutes++;
    if (overloadOf(solution, route) > 0) search.overloadedRoutes++;
  }
  search.price = price;
}
