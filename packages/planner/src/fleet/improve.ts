// Anneals a fleet's routes, letting them break rules at a price, and keeps the best valid ones.
import { scaleOf, step, temperatureAt } from '../search/anneal';
import type { Meter } from '../search/budget';
import { surveyLegs } from '../search/insertion';
import { FORBIDDEN } from '../search/prices';
import { acceptedPrice, isValid, reprice, type Search } from '../search/search';
import { sum } from '../search/solution';
import type { Watcher } from '../types';

/** Iterations between two looks at the clock, the prices and the temperature. */
const BATCH = 16;

/** After each batch, a fault's price moves a step towards the one that makes it this common. */
const FAULTY_SHARE = 0.3;
const PRICE_STEP = 0.06;

/** In the mean cost of a stop, for a fault the size of that stop. */
const FIRST_PRICE = 10;
const LEAST_PRICE = 0.1;

/** While hot and with no stop left out, this share of the routes may have a fault without raising its price. */
const TOLERATED_SHARE = 0.1;
const TOLERATED_UNTIL = 0.8;

const PROGRESS_STEP = 0.01;

function snapshot(search: Search) {
  return {
    next: search.solution.next.slice(),
    price: acceptedPrice(search),
    cost: sum(search.solution.cost),
    unplanned: search.absent.length,
  };
}

type Snapshot = ReturnType<typeof snapshot>;

function adjust(price: number, faultyIterations: number, unit: number) {
  const factor = 1 + PRICE_STEP * (faultyIterations / BATCH - FAULTY_SHARE);
  return Math.min(Math.max(price * factor, LEAST_PRICE * unit), FORBIDDEN);
}

function runBatch(search: Search, cooled: number, best: Snapshot) {
  const { prices, lateRoutes, overloadedRoutes } = search;
  const scale = scaleOf(search.solution);
  const temperature = temperatureAt(scale.cost, cooled);
  surveyLegs(search);
  const leeway = search.absent.length > 0 ? 0 : 1 - cooled / TOLERATED_UNTIL;
  const tolerated = Math.max(0, TOLERATED_SHARE * search.usedRoutes * leeway);

  let late = 0;
  let overloaded = 0;
  for (let i = 0; i < BATCH; i++) {
    step(search, temperature);
    if (lateRoutes.length > tolerated) late++;
    if (overloadedRoutes.length > tolerated) overloaded++;
    if (isValid(search) && acceptedPrice(search) < best.price)
      best = snapshot(search);
  }
  prices.warp = adjust(prices.warp, late, scale.cost / scale.work);
  prices.overload = adjust(
    prices.overload,
    overloaded,
    scale.cost / scale.load
  );
  reprice(search);
  return best;
}

/** Gives the links of the best valid solution. The search must start from a valid one. */
export function improve(
  search: Search,
  meter: Meter,
  { onProgress, shouldStop }: Watcher
) {
  const { model, prices } = search;
  let best = snapshot(search);
  const scale = scaleOf(search.solution);
  prices.warp = (FIRST_PRICE * scale.cost) / scale.work;
  prices.overload = (FIRST_PRICE * scale.cost) / scale.load;
  reprice(search);
  surveyLegs(search);

  // A small problem gains more from cooling several times than from cooling slowly.
  const roundLength = BATCH + model.stopCount ** 2 * (search.usedRoutes || 1);
  let roundBegan = { done: 0, spent: 0 };
  let reported = 0;
  for (let done = 0; !shouldStop?.(); done += BATCH) {
    const spent = meter(done);
    if (spent === 1) break;
    if (done - roundBegan.done > roundLength) roundBegan = { done, spent };
    const cooled = Math.max(
      (done - roundBegan.done) / roundLength,
      (spent - roundBegan.spent) / (1 - roundBegan.spent)
    );
    best = runBatch(search, cooled, best);
    if (spent < reported + PROGRESS_STEP) continue;
    reported = spent;
    onProgress?.({ share: spent, cost: best.cost, unplanned: best.unplanned });
  }
  return best.next;
}
