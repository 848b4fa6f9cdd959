// The valid routes that the search has passed through, kept to be recombined.
import type { Model } from '../model/model';
import { excess, stopsIn } from '../model/problem';
import { below, seededRandom } from '../search/random';
import type { Search } from '../search/search';
import { readRoute, sum } from '../search/state/solution';
import type { Route } from '../types';

const ROUTES_KEPT = 2000;
const THINNED_AT = 4 * ROUTES_KEPT;
const HASHES = 2 ** 30;

export interface PricedRoute {
  stops: number[];
  /** The same, with its reloads. */
  order: Route;
  /** The kind of van that drives it. */
  kind: number;
  price: number;
  /** The price of the cheapest solution that had it. */
  seenAt: number;
}

export interface Pool {
  /** By a hash of the kind and the set of stops. A clash only costs the pool a route. */
  routes: Map<number, PricedRoute>;
  stopHashes: Int32Array;
  /** Each van's price when its route was last looked at. */
  seenPrices: Float64Array;
}

export function createPool(model: Model): Pool {
  const random = seededRandom(0);
  return {
    routes: new Map(),
    stopHashes: new Int32Array(model.nodeCount).map((_, node) =>
      node < model.stopCount ? below(random, HASHES) : 0
    ),
    seenPrices: new Float64Array(model.vans.length),
  };
}

export function pricedRoute(
  { model, solution, routePrices }: Search,
  route: number
): PricedRoute {
  const order = readRoute(model, solution.next, route);
  return {
    stops: stopsIn(order),
    order,
    kind: model.vans[route]!.kind,
    price: routePrices[route]!,
    seenAt: sum(routePrices),
  };
}

function hashOf(
  { stopHashes }: Pool,
  { model, solution }: Search,
  route: number
) {
  const { next } = solution;
  const { head, tail, kind } = model.vans[route]!;
  let hash = kind;
  for (let stop = next[head]!; stop !== tail; stop = next[stop]!) {
    hash = (hash + stopHashes[stop]!) & (HASHES - 1);
  }
  return hash;
}

/** Adds the valid routes that are new, keeping the cheapest order of each set of stops. */
export function collectRoutes(pool: Pool, search: Search) {
  const { solution, routePrices } = search;
  for (let route = 0; route < routePrices.length; route++) {
    const price = routePrices[route]!;
    if (price === pool.seenPrices[route]) continue;
    pool.seenPrices[route] = price;
    const faults = solution.warp[route]! + solution.overload[route]!;
    if (solution.size[route] === 0 || faults > 0) continue;

    const hash = hashOf(pool, search, route);
    const known = pool.routes.get(hash);
    if (!known || excess(known.price, price) > 0) {
      pool.routes.set(hash, pricedRoute(search, route));
    } else known.seenAt = Math.min(known.seenAt, sum(routePrices));
  }
  if (pool.routes.size > THINNED_AT) thin(pool);
}

/** Forgets all but the routes of the cheapest solutions, and gives those. */
export function thin({ routes }: Pool) {
  const prices = Float64Array.from(
    [...routes.values()].map(route => route.seenAt)
  );
  const dearest = prices.sort()[ROUTES_KEPT] ?? Infinity;
  routes.forEach(({ seenAt }, hash) => {
    if (seenAt >= dearest) routes.delete(hash);
  });
  return [...routes.values()];
}
