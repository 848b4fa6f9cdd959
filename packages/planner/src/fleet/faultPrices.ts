// Steers the prices of lateness and overload, so that the search keeps to the edge of what is valid.
import { scaleOf, type Scale } from '../search/anneal';
import { FORBIDDEN, type Prices } from '../search/prices';
import { CROWD } from '../search/steps/ruin';
import type { Search } from '../search/search';

/** In the mean cost of a stop, for a fault the size of that stop. */
const FIRST_PRICE = 30;
const LEAST_PRICE = 0.1;

const PRICE_STEP = 0.06;

/** With this share of the stops left out, a fault competes with an absence and not with a detour. */
const OVERFULL_SHARE = 0.2;

/** How much more often than wanted each fault was seen, as a share of the iterations. */
interface Surfeit {
  late: number;
  overloaded: number;
}

export function openFaultPrices({ model, solution, prices, absent }: Search) {
  const { cost, work, load } = scaleOf(solution);
  const isOverfull =
    absent.length > Math.max(CROWD, OVERFULL_SHARE * model.stopCount);
  const price = FIRST_PRICE * (isOverfull ? prices.absence : cost);
  prices.warp = price / work;
  prices.overload = price / load;
}

function steer(price: number, surfeit: number, unit: number) {
  const steered = price * (1 + PRICE_STEP * surfeit);
  return Math.min(Math.max(steered, LEAST_PRICE * unit), FORBIDDEN);
}

export function steerFaultPrices(
  prices: Prices,
  { cost, work, load }: Scale,
  { late, overloaded }: Surfeit
) {
  prices.warp = steer(prices.warp, late, cost / work);
  prices.overload = steer(prices.overload, overloaded, cost / load);
}
