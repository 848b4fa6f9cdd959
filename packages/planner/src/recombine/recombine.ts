// Builds a cheaper plan out of routes that the search found at different times.
import type { Meter } from '../search/budget';
import type { Search } from '../search/search';
import { UNROUTED } from '../search/state/solution';
import { partition, type Candidate } from './partition';
import {
  collectRoutes,
  pricedRoute,
  thin,
  type Pool,
  type PricedRoute,
} from './pool';
import { findDuals, reducedCostOf } from './duals';

/** The most promising routes are tried alone first, since each gain prunes the wider trials. */
const FIRST_WIDTH = 125;
const MOST_BRANCHES = 3000;

/** A route promises more if its reduced cost is low, and if it was seen in a cheap solution. */
const COMPANY_WEIGHT = 0.3;
const doubtOf = ({ route, reducedCost }: Candidate) =>
  reducedCost + COMPANY_WEIGHT * route.seenAt;

/** Gives each van's route, in a plan that serves the same stops as `search` and is no dearer. */
export function recombine(pool: Pool, search: Search, meter: Meter) {
  const { model, solution } = search;
  // The routes in hand may have been thinned out since they were seen.
  pool.seenPrices.fill(0);
  collectRoutes(pool, search);
  const routes = thin(pool).filter(({ stops }) =>
    stops.every(stop => solution.routeOf[stop] !== UNROUTED)
  );
  const plan = model.vans
    .map((_, route) => pricedRoute(search, route))
    .filter(({ stops }) => stops.length > 0);
  const duals = findDuals(model, routes, plan, meter);
  const rate = (route: PricedRoute) => ({
    route,
    reducedCost: reducedCostOf(route, duals),
  });
  const ranked = routes.map(rate).sort((a, b) => doubtOf(a) - doubtOf(b));

  let best = plan.map(rate);
  let branches = 0;
  const mayGoOn = () => branches++ < MOST_BRANCHES && meter.spent() < 1;
  for (let width = FIRST_WIDTH; mayGoOn(); width *= 2) {
    best = partition(model, ranked.slice(0, width), best, mayGoOn);
    if (width >= ranked.length) break;
  }
  return model.vans.map(({ kind }) => {
    const index = best.findIndex(({ route }) => route.kind === kind);
    return index < 0 ? [] : best.splice(index, 1)[0]!.route.order;
  });
}
