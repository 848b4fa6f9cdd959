// Everything that one run of ruin and recreate works on.
import type { Model } from '../model/model';
import type { Neighbours } from '../model/neighbours';
import { TOLERANCE } from '../model/problem';
import { append, nodeList, type NodeList } from './nodeList';
import { priceOfRoute, type Prices } from './prices';
import type { Random } from './random';
import { keepChanges, overloadOf, UNROUTED, type Solution } from './solution';

export interface Setting {
  neighbours: Neighbours;
  random: Random;
}

export interface Search extends Setting {
  model: Model;
  solution: Solution;
  prices: Prices;
  /** The free stops, near ones together. Taken in turn, they find their roads still in the cache. */
  sweep: Int32Array;
  steps: number;
  /** The stops that this iteration is to insert, and the keys that they are sorted by. */
  pending: NodeList;
  sortKeys: Float64Array;

  // Legs that a stop may be inserted into, each named by the node that it leaves.
  allLegs: NodeList;
  /** Made in this iteration. */
  freshLegs: NodeList;
  /** Gathered for the stop in hand. */
  nearbyLegs: NodeList;
  /** These can pass close to a stop without leaving from any of its neighbours. */
  longLegs: NodeList;
  /** One empty route of each kind. */
  spareLegs: NodeList;
  usedRoutes: number;

  // The solution as last accepted.
  routePrices: Float64Array;
  absent: number[];
  lateRoutes: number[];
  overloadedRoutes: number[];
}

export function createSearch(
  solution: Solution,
  prices: Prices,
  setting: Setting
): Search {
  const { model, routeOf } = solution;
  const { stopCount, nodeCount, vans } = model;
  const search = {
    neighbours: setting.neighbours,
    prices,
    random: setting.random,
    model,
    solution,
    pending: nodeList(stopCount),
    sortKeys: new Float64Array(stopCount),
    allLegs: nodeList(nodeCount),
    freshLegs: nodeList(4 * nodeCount),
    nearbyLegs: nodeList(6 * nodeCount),
    longLegs: nodeList(nodeCount),
    spareLegs: nodeList(vans.length),
    sweep: Int32Array.from(model.freeStops).sort(
      (a, b) => model.place[a]! - model.place[b]!
    ),
    steps: 0,
    usedRoutes: 0,
    routePrices: new Float64Array(vans.length),
    absent: model.freeStops.filter(stop => routeOf[stop] === UNROUTED),
    lateRoutes: [],
    overloadedRoutes: [],
  };
  for (let stop = 0; stop < stopCount; stop++) append(search.allLegs, stop);
  for (const { head } of vans) append(search.allLegs, head);
  reprice(search);
  return search;
}

function setMembership(list: number[], item: number, belongs: boolean) {
  const index = list.length === 0 ? -1 : list.indexOf(item);
  if (belongs && index < 0) list.push(item);
  if (!belongs && index >= 0) list.splice(index, 1);
}

function appraise(search: Search, route: number) {
  const { solution, prices } = search;
  search.routePrices[route] = priceOfRoute(solution, prices, route);
  setMembership(search.lateRoutes, route, solution.warp[route]! > 0);
  setMembership(
    search.overloadedRoutes,
    route,
    overloadOf(solution, route) > 0
  );
}

/** Needed after the prices change. */
export function reprice(search: Search) {
  for (let route = 0; route < search.model.vans.length; route++)
    appraise(search, route);
}

/** Makes the solution as it stands the one to return to. */
export function accept(search: Search) {
  const { solution, pending } = search;
  const { rows, count } = solution.changedRoutes;
  for (let i = 0; i < count; i++) appraise(search, rows[i]!);
  for (let i = 0; i < pending.count; i++) {
    const stop = pending.nodes[i]!;
    setMembership(search.absent, stop, solution.routeOf[stop] === UNROUTED);
  }
  keepChanges(solution);
}

export function isValid({ lateRoutes, overloadedRoutes }: Search) {
  return lateRoutes.length + overloadedRoutes.length === 0;
}

export function acceptedPrice({ prices, absent, routePrices }: Search) {
  let price = prices.absence * absent.length;
  for (let route = 0; route < routePrices.length; route++)
    price += routePrices[route]!;
  return price;
}

/** What the changed routes have gained in price since the solution was last accepted. */
export function priceChange({ solution, prices, routePrices }: Search) {
  const { rows, count } = solution.changedRoutes;
  let change = 0;
  for (let i = 0; i < count; i++) {
    const before = routePrices[rows[i]!]!;
    const after = priceOfRoute(solution, prices, rows[i]!);
    change += after - before;
    if (before < TOLERANCE) change += prices.van;
    if (after < TOLERANCE) change -= prices.van;
  }
  return change;
}
