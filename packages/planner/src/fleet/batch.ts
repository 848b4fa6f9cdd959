// A few iterations at one temperature, which note the best valid plan and pool the routes.
import { collectRoutes, type Pool } from '../recombine/pool';
import { scaleOf, step, temperatureAt } from '../search/anneal';
import type { Meter } from '../search/budget';
import { surveyLegs } from '../search/steps/legs';
import { acceptedPrice, isValid, reprice, type Search } from '../search/search';
import { drivingCost } from '../search/state/solution';
import type { Watcher } from '../types';
import { steerPenalties } from './steering';

/** Iterations between two looks at the clock, the penalties and the temperature. */
const BATCH = 16;

/** How often each fault is wanted. A pool gains from the valid routes of a faulty plan too. */
const FAULTY_SHARE = 0.3;
const FAULTY_SHARE_WITH_POOL = 0.5;
/** Skills and reloads leave few valid ways from one plan to another. */
const FAULTY_SHARE_WHEN_TIGHT = 0.75;

/** Where skills bar vans from stops, cheap faults early on let whole districts change vans. */
const FAULTY_SHARE_WHILE_HOT = 0.95;
const HOT_UNTIL = 0.5;

/** The routes of a hotter search are too poor to pool. */
const POOLED_FROM = 0.15;

const PROGRESS_STEP = 0.01;

export interface Limits {
  meter: Meter;
  watcher: Watcher;
  /** Milliseconds that each job left out will take after the search. */
  timeToExplain: number;
  /** How many jobs are left out beyond those of the search. */
  hopeless: number;
}

/** One call's work on a fleet. */
export interface Run extends Limits {
  search: Search;
  best: ReturnType<typeof snapshot>;
  pool: Pool | undefined;
  /** The share of the budget at the last report of progress. */
  reported: number;
}

export function snapshot(search: Search) {
  return {
    next: search.solution.next.slice(),
    price: acceptedPrice(search),
    cost: drivingCost(search.solution),
    unplanned: search.absent.length,
  };
}

function consultWatcher(run: Run) {
  const { meter, watcher, best } = run;
  if (watcher.shouldStop?.()) return meter.stop();
  const share = meter.spent();
  if (share < run.reported + PROGRESS_STEP) return;
  run.reported = share;
  watcher.onProgress?.({
    share,
    cost: best.cost,
    unplanned: best.unplanned + run.hopeless,
  });
}

function faultyShareWanted({ search, pool, best }: Run, cooled: number) {
  if (!pool) return FAULTY_SHARE;
  const { barredShare, hasReloads } = search.model;
  const isHot = cooled < Math.min(barredShare, HOT_UNTIL);
  const isTight = hasReloads || barredShare > 0;
  if (!isTight || best.unplanned > 0) return FAULTY_SHARE_WITH_POOL;
  return isHot ? FAULTY_SHARE_WHILE_HOT : FAULTY_SHARE_WHEN_TIGHT;
}

export function runBatch(run: Run, cooled: number) {
  const { search, pool } = run;
  const scale = scaleOf(search.solution);
  // Dearer driving takes more heat, though less so towards the end, when the work must settle too.
  const heat = search.penalties.driving ** (1 - cooled / 2);
  const temperature = heat * temperatureAt(scale, cooled);
  reprice(search);
  surveyLegs(search);

  const wanted = faultyShareWanted(run, cooled);
  const surfeit = { late: -wanted, overloaded: -wanted };
  for (let i = 0; i < BATCH; i++) {
    const hasMoved = step(search, temperature);
    if (search.lateRoutes.length > 0) surfeit.late += 1 / BATCH;
    if (search.overloadedRoutes.length > 0) surfeit.overloaded += 1 / BATCH;
    if (!hasMoved) continue;
    if (pool && cooled > POOLED_FROM) collectRoutes(pool, search);
    if (isValid(search) && acceptedPrice(search) < run.best.price) {
      run.best = snapshot(search);
    }
  }
  steerPenalties(search.penalties, scale, surfeit);
  run.meter.iterations += BATCH;
  run.meter.reserved = run.timeToExplain * (run.best.unplanned + run.hopeless);
  consultWatcher(run);
}
