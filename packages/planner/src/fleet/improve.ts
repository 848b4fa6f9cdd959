// Anneals a fleet's routes, letting them break rules at a price, and keeps the best valid ones.
import { cool, scaleOf, step, sum } from '../search/anneal';
import { accept, type Search } from '../search/search';
import { tune } from '../tune';
import type { Watcher } from '../types';

const HOT = tune('HOT', 2);
const COLD = tune('COLD', 0.05);
const BATCH = 16;
const REVIEW = tune('REV', 128);
const VALID_SHARE = tune('VALID', 0.5);
const RISE = tune('RISE', 1.2);
const FIRST_PRICE = tune('P0', 10);
const LEAST_PRICE = tune('PMIN', 0.1);
const ROUND = tune('ROUND', 3);

export const stats = { iterations: 0 };

/** Gives the links of the best valid solution. The search must start from a valid one. */
export function improve(
  search: Search,
  spentAfter: (iterations: number) => number,
  watcher: Watcher
) {
  const { solution, prices, model } = search;
  const scale = scaleOf(solution);
  const best = {
    next: solution.next.slice(),
    costs: solution.cost.slice(),
    price: search.price,
    unplanned: search.absent.length,
  };
  prices.warp = (FIRST_PRICE * scale.cost) / scale.work;
  prices.overload = (FIRST_PRICE * scale.cost) / scale.load;
  accept(search);

  const roundLength = ROUND * model.stopCount ** 2 * search.usedRoutes;
  let roundStart = 0;
  let roundSpent = 0;
  let punctual = 0;
  let light = 0;
  let reported = 0;
  let done = 0;
  for (
    let spent = spentAfter(0);
    spent < 1 && !watcher.shouldStop?.();
    spent = spentAfter(done)
  ) {
    if (done - roundStart > roundLength) {
      roundStart = done;
      roundSpent = spent;
    }
    const share = Math.max(
      (done - roundStart) / roundLength || 0,
      (spent - roundSpent) / (1 - roundSpent)
    );
    const temperature = scale.cost * cool(HOT, COLD, share);
    for (let i = 0; i < BATCH; i++) {
      step(search, temperature);
      if (search.lateRoutes === 0) punctual++;
      if (search.overloadedRoutes === 0) light++;
      if (
        search.price < best.price &&
        search.lateRoutes + search.overloadedRoutes === 0
      ) {
        best.next.set(solution.next);
        best.costs.set(solution.cost);
        best.price = search.price;
        best.unplanned = search.absent.length;
      }
    }
    done += BATCH;
    if (done % REVIEW === 0) {
      prices.warp = Math.min(
        1e30,
        Math.max(
          (LEAST_PRICE * scale.cost) / scale.work,
          prices.warp * RISE ** (2 * (VALID_SHARE - punctual / REVIEW))
        )
      );
      prices.overload = Math.min(
        1e30,
        Math.max(
          (LEAST_PRICE * scale.cost) / scale.load,
          prices.overload * RISE ** (2 * (VALID_SHARE - light / REVIEW))
        )
      );
      punctual = light = 0;
      accept(search);
    }
    if (spent >= reported + 0.01) {
      reported = spent;
      watcher.onProgress?.({
        share: spent,
        cost: sum(best.costs),
        unplanned: best.unplanned,
      });
    }
  }
  stats.iterations = done;
  return best.next;
}
