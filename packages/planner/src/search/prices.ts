// What the search minimises: cost, plus a price for each fault.
import { overloadOf, type Solution } from './state/solution';
import { spanOf } from './state/span';

export interface Prices {
  /** For a second of time warp. */
  warp: number;
  /** For a unit of load over capacity. */
  overload: number;
  /** For a stop left out. */
  absence: number;
  /** For the square of a route's work. The sum of squares is least when work is even. */
  unevenness: number;
  /** For a second that a van is out. It is all that waiting costs. */
  span: number;
}

/** So high that leaving a stop out is cheaper than the smallest fault. */
export const FORBIDDEN = 1e30;

/** Prices under which a stop takes any valid place, and no other. */
export function strictPrices(): Prices {
  return {
    warp: FORBIDDEN,
    overload: FORBIDDEN,
    absence: 1e20,
    unevenness: 0,
    span: 0,
  };
}

export function priceOfRoute(
  solution: Solution,
  prices: Prices,
  route: number
) {
  const work = solution.work[route]!;
  return (
    solution.cost[route]! +
    prices.unevenness * work * work +
    prices.span * spanOf(solution, route) +
    prices.warp * solution.warp[route]! +
    prices.overload * overloadOf(solution, route)
  );
}
