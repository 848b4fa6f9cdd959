// Spends a fleet's budget: rounds of annealing, recombination between them, and a last cooling.
import { createPool } from '../recombine/pool';
import { recombine } from '../recombine/recombine';
import { solutionFrom } from '../search/state/moves';
import { Search } from '../search/search';
import { readRoutes } from '../search/state/solution';
import type { Route } from '../types';
import { runBatch, snapshot, type Limits, type Run } from './batch';
import { openPenalties } from './steering';

/** The share of the budget for rounds. The rest cools the best plan to the end. */
const ROUNDS_UNTIL = 0.9;

/** How far a round cools if another follows. Little changes below that. */
const ROUND_DEPTH = 0.75;

/** In a larger plan, routes from different times seldom fit together. */
const MOST_STOPS_POOLED = 500;
const RECOMBINATIONS = 4;

/** A small problem gains more from cooling many times, and a large one from cooling slowly. */
const roundLength = (stops: number) => Math.max(10 * stops, stops ** 3 / 300);

/** A round that would leave too little for another cools by the budget instead, and is the last. */
function annealRound(run: Run) {
  const { meter } = run;
  const length = roundLength(run.search.sweep.length);
  const began = { iterations: meter.iterations, spent: meter.spent() };
  for (let spent = began.spent; spent < ROUNDS_UNTIL; spent = meter.spent()) {
    const byLength =
      (ROUND_DEPTH * (meter.iterations - began.iterations)) / length;
    const byBudget =
      (ROUNDS_UNTIL * (spent - began.spent)) / (ROUNDS_UNTIL - began.spent);
    if (byLength >= ROUND_DEPTH && byBudget < ROUND_DEPTH) return;
    const cooled = Math.max(Math.min(byLength, ROUND_DEPTH), byBudget);
    runBatch(run, cooled);
  }
}

function restartFrom(run: Run, routes: Route[]) {
  const { model, penalties } = run.search;
  run.search = new Search(solutionFrom(model, routes), penalties, run.search);
  run.best = snapshot(run.search);
}

/** Gives the routes of the best valid solution. The search must start from a valid one. */
export function improve(search: Search, limits: Limits) {
  const { meter } = limits;
  const { model } = search;
  const isPooled =
    model.vans.length > 1 && model.stopCount <= MOST_STOPS_POOLED;
  const pool = isPooled ? createPool(model) : undefined;
  const run: Run = {
    ...limits,
    search,
    best: snapshot(search),
    pool,
    reported: 0,
  };
  const bestRoutes = () => readRoutes(model, run.best.next);
  const stage = () =>
    Math.floor((RECOMBINATIONS * meter.spent()) / ROUNDS_UNTIL);
  openPenalties(search);

  while (meter.spent() < ROUNDS_UNTIL) {
    const stageBefore = stage();
    annealRound(run);
    if (pool && stage() > stageBefore && meter.spent() < 1) {
      restartFrom(run, bestRoutes());
      restartFrom(run, recombine(pool, run.search, meter));
    }
  }
  run.pool = undefined;
  restartFrom(run, bestRoutes());
  while (meter.spent() < 1) runBatch(run, meter.spent());
  return bestRoutes();
}
