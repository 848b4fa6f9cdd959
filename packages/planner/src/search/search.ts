// Everything that one run of ruin and recreate works on.
import type { Model } from '../model/model';
import type { Neighbours } from '../model/neighbours';
import { append, nodeList, type NodeList } from './state/nodeList';
import { priceOfRoute, type Prices } from './prices';
import type { Random } from './random';
import {
  keepChanges,
  overloadOf,
  UNROUTED,
  type Solution,
} from './state/solution';

export interface Setting {
  neighbours: Neighbours;
  random: Random;
}

export class Search implements Setting {
  readonly model: Model;
  readonly neighbours: Neighbours;
  readonly random: Random;
  /** The free stops, near ones together. Taken in turn, they find their roads still in the cache. */
  readonly sweep: Int32Array;
  steps = 0;
  /** The stops that this iteration is to insert, and the keys that they are sorted by. */
  readonly pending: NodeList;
  readonly sortKeys: Float64Array;

  // Legs that a stop may be inserted into, each named by the node that it leaves.
  readonly allLegs: NodeList;
  /** Made in this iteration. */
  readonly freshLegs: NodeList;
  /** Gathered for the stop in hand. */
  readonly nearbyLegs: NodeList;
  /** These can pass close to a stop without touching any of its neighbours. */
  readonly longLegs: NodeList;
  /** One empty route of each kind. */
  readonly spareLegs: NodeList;
  usedRoutes = 0;

  // The solution as last accepted.
  readonly routePrices: Float64Array;
  absent: number[];
  readonly lateRoutes: number[] = [];
  readonly overloadedRoutes: number[] = [];

  constructor(
    readonly solution: Solution,
    readonly prices: Prices,
    { neighbours, random }: Setting
  ) {
    const { model, routeOf } = solution;
    const { stopCount, nodeCount, vans, freeStops, place } = model;
    this.model = model;
    this.neighbours = neighbours;
    this.random = random;
    this.sweep = Int32Array.from(freeStops).sort(
      (a, b) => place[a]! - place[b]!
    );
    this.pending = nodeList(stopCount);
    this.sortKeys = new Float64Array(stopCount);

    this.allLegs = nodeList(nodeCount);
    for (let stop = 0; stop < stopCount; stop++) append(this.allLegs, stop);
    for (const { head } of vans) append(this.allLegs, head);
    this.freshLegs = nodeList(4 * nodeCount);
    this.nearbyLegs = nodeList(6 * nodeCount);
    this.longLegs = nodeList(nodeCount);
    this.spareLegs = nodeList(vans.length);

    this.routePrices = new Float64Array(vans.length);
    this.absent = freeStops.filter(stop => routeOf[stop] === UNROUTED);
    reprice(this);
  }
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
    change += priceOfRoute(solution, prices, rows[i]!) - routePrices[rows[i]!]!;
  }
  return change;
}
