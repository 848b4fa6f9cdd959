// One iteration of simulated annealing, and the cooling that drives it.
import { TOLERANCE } from '../model/problem';
import { crossOver, swapTrips } from './steps/crossing';
import { below, fraction } from './random';
import { recreate } from './steps/recreate';
import { ruin } from './steps/ruin';
import { accept, priceChange, type Search } from './search';
import { drivingCost, sum, undoChanges, type Solution } from './state/solution';

// Temperatures are in the mean cost of a stop.
/** The first temperature for short routes, what each further stop of a route adds, and its limit. */
const LEAST_HOT = 0.5;
const SHORT_ROUTE = 10;
const HEAT_PER_STOP = 0.1;
const MOST_HOT = 6;

const COLD = 0.025;

/** One route gets enough iterations to settle even its smallest differences. */
const COLD_FOR_ONE_ROUTE = 0.002;

/** Where skills bar vans from stops, a district changes vans only by way of much dearer plans. */
const HEAT_OF_BARS = 6;
const MOST_BARRED = 0.5;

/** Crossings are tried at random among the next stops of the sweep. */
const CROSSING_REACH = 16;
const CROSSINGS_TRIED = 2;

/** How much dearer the next solution may be: more, the hotter it is. */
function drawAllowance(search: Search, temperature: number) {
  return -temperature * Math.log(fraction(search.random));
}

function settle(search: Search, isAccepted: boolean) {
  if (isAccepted) accept(search);
  else undoChanges(search.solution);
  return isAccepted;
}

/** Says whether any change was accepted. */
export function step(search: Search, temperature: number) {
  const { model, penalties, random, sweep } = search;
  let hasCrossed = false;
  search.steps++;
  if (search.usedRoutes > 1) {
    const allowance = drawAllowance(search, temperature);
    for (let i = 0; i < CROSSINGS_TRIED; i++) {
      const turn = search.steps + below(random, CROSSING_REACH);
      if (!crossOver(search, sweep[turn % sweep.length]!, allowance)) continue;
      if (settle(search, priceChange(search) < allowance)) hasCrossed = true;
    }
    if (
      (model.hasReloads || model.hasUnlikeVans) &&
      swapTrips(search, allowance)
    ) {
      if (settle(search, priceChange(search) < allowance)) hasCrossed = true;
    }
  }
  const refund = ruin(search) * penalties.absence;
  const allowance = refund + drawAllowance(search, temperature);
  return settle(search, recreate(search, allowance)) || hasCrossed;
}

/** What the mean stop adds to a solution. Temperatures and penalties are multiples of these. */
export interface Scale {
  cost: number;
  work: number;
  stopsPerRoute: number;
  routes: number;
  barredShare: number;
}

export function scaleOf(solution: Solution): Scale {
  const { size, work } = solution;
  let stops = 0;
  let routes = 0;
  for (let route = 0; route < size.length; route++) {
    stops += size[route]!;
    if (size[route]! > 0) routes++;
  }
  return {
    cost: positiveMean(drivingCost(solution), stops),
    work: positiveMean(sum(work), stops),
    stopsPerRoute: positiveMean(stops, routes),
    routes,
    barredShare: solution.model.barredShare,
  };
}

function positiveMean(total: number, count: number) {
  return total > TOLERANCE && count > 0 ? total / count : 1;
}

/** Falls geometrically as `cooled` goes from 0 to 1. Long routes need more heat to change shape. */
export function temperatureAt(
  { cost, stopsPerRoute, routes, barredShare }: Scale,
  cooled: number
) {
  const extra = HEAT_PER_STOP * Math.max(0, stopsPerRoute - SHORT_ROUTE);
  const hot = Math.min(LEAST_HOT + extra, MOST_HOT);
  const cold = routes > 1 ? COLD : COLD_FOR_ONE_ROUTE;
  const heat = 1 + HEAT_OF_BARS * Math.min(barredShare, MOST_BARRED);
  return heat * cost * hot * (cold / hot) ** cooled;
}
