// One iteration of simulated annealing, and the cooling that drives it.
import { crossOver } from './crossing';
import { below, fraction } from './random';
import { recreate } from './recreate';
import { ruin } from './ruin';
import { accept, priceChange, type Search } from './search';
import { sum, undoChanges, type Solution } from './solution';

/** The first and last temperatures, in the mean cost of a stop. */
const HOT = 1.3;
const COLD = 0.02;

const CROSSINGS_TRIED = 4;

/** How much dearer the next solution may be: more, the hotter it is. */
function drawAllowance(search: Search, temperature: number) {
  return -temperature * Math.log(fraction(search.random));
}

function settle(search: Search, isAccepted: boolean) {
  if (isAccepted) accept(search);
  else undoChanges(search.solution);
}

export function step(search: Search, temperature: number) {
  const { model, prices, random } = search;
  if (search.usedRoutes > 1) {
    const allowance = drawAllowance(search, temperature);
    for (let i = 0; i < CROSSINGS_TRIED; i++) {
      if (crossOver(search, below(random, model.stopCount), allowance)) {
        settle(search, priceChange(search) < allowance);
      }
    }
  }
  const refund = ruin(search) * prices.absence;
  settle(search, recreate(search, refund + drawAllowance(search, temperature)));
}

/** What the mean stop adds to a solution. Temperatures and prices are multiples of these. */
export function scaleOf({ size, cost, work, load }: Solution) {
  const stops = size.reduce((total, count) => total + count, 0);
  const meanOf = (totals: Float64Array) => {
    const mean = sum(totals) / (stops || 1);
    return mean > 0 ? mean : 1;
  };
  return { cost: meanOf(cost), work: meanOf(work), load: meanOf(load) };
}

/** Falls geometrically as `cooled` goes from 0 to 1. */
export function temperatureAt(meanCost: number, cooled: number) {
  return meanCost * HOT * (COLD / HOT) ** cooled;
}
