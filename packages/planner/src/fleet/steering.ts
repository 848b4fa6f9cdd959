// Steers the penalties for lateness and overload, so that the search keeps to the edge of what is valid.
import { scaleOf, type Scale } from '../search/anneal';
import { FORBIDDEN, type Penalties } from '../search/penalties';
import { CROWD } from '../search/steps/ruin';
import type { Search } from '../search/search';

/** In the mean cost of a stop, for a fault the size of that stop. */
const FIRST_PENALTY = 30;
const LEAST_PENALTY = 0.1;

const PENALTY_STEP = 0.06;

/** With this share of the stops left out, a fault competes with an absence and not with a detour. */
const OVERFULL_SHARE = 0.2;

/** How much more often than wanted each fault was seen, as a share of the iterations. */
interface Surfeit {
  late: number;
  overloaded: number;
}

export function openPenalties({ model, solution, penalties, absent }: Search) {
  const { cost, work } = scaleOf(solution);
  const isOverfull =
    absent.length > Math.max(CROWD, OVERFULL_SHARE * model.stopCount);
  const penalty = FIRST_PENALTY * (isOverfull ? penalties.absence : cost);
  penalties.warp = penalty / work;
  penalties.overload = penalty;
}

function steer(penalty: number, surfeit: number, unit: number) {
  const steered = penalty * (1 + PENALTY_STEP * surfeit);
  return Math.min(Math.max(steered, LEAST_PENALTY * unit), FORBIDDEN);
}

export function steerPenalties(
  penalties: Penalties,
  { cost, work }: Scale,
  { late, overloaded }: Surfeit
) {
  penalties.warp = steer(penalties.warp, late, cost / work);
  penalties.overload = steer(penalties.overload, overloaded, cost);
}
