// What the search minimises: a price, which is the cost plus a penalty for each fault.
import type { Solution } from './state/solution';
import { spanOf } from './state/span';

/** So high that leaving a stop out is cheaper than the smallest fault. */
export const FORBIDDEN = 1e30;

/** As they begin, a job takes any valid place, and no other. */
export class Penalties {
  /** For a second of time warp. */
  warp = FORBIDDEN;
  /** For the mean job's load over capacity. */
  overload = FORBIDDEN;
  /** For a stop left out. */
  absence = 1e20;
  /** For a stop away from its preferred van. */
  stray = 0;
  /** For the square of a route's work. The sum of squares is least when work is even. */
  unevenness = 0;
  /** For a second that a van is out. It is all that waiting costs. */
  span = 0;
  /** What a usual drive adds to the price, for each unit of its cost. */
  driving = 1;
}

/** A job takes the place with the least overload, then the least warp, and any that has a road. */
export const lenientPenalties = () =>
  Object.assign(new Penalties(), { warp: 1e4, overload: 1e10, absence: 1e15 });

export function priceOfRoute(
  solution: Solution,
  penalties: Penalties,
  route: number
) {
  const work = solution.work[route]!;
  return (
    solution.cost[route]! +
    penalties.stray * solution.strays[route]! +
    penalties.unevenness * work * work +
    penalties.span * spanOf(solution, route) +
    penalties.warp * solution.warp[route]! +
    penalties.overload * solution.overload[route]!
  );
}
