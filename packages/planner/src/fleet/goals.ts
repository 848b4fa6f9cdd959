// The penalties that say what a fleet's plan is for, scaled to a first plan.
import { scaleOf } from '../search/anneal';
import { Penalties } from '../search/penalties';
import { drivingCost, sum, type Solution } from '../search/state/solution';
import type { Problem } from '../types';

/** Leaving a stop out costs as much as this many of the dearest leg. */
const ABSENCE_IN_LEGS = 100;

/** A stop away from its preferred van costs this much of the mean stop's driving. */
const STRAY_IN_STOPS = 0.36;
/** Evening the work pulls harder at a stop than driving does. */
const STRAY_FACTOR_FOR_EVEN_WORK = 4;

/** At 1, a second of work moved to an idle van from an average one is worth two of driving. */
const EVENNESS = 2;
/** Driving is work too, so evening the work makes a usual drive this much dearer. */
const DRIVING_FOR_EVEN_WORK = 1 + 2 * EVENNESS;

/** A second that a van is out is worth this much driving, so that stops for any time go before a long wait. */
const SPAN_IN_DRIVING = 0.25;

function penaliseUnevenWork(penalties: Penalties, solution: Solution) {
  const { vans, service, opens } = solution.model;
  const driving = sum(solution.legTime);
  const costOfSecond =
    (driving > 0 && Math.max(0, drivingCost(solution) / driving)) || 1;
  const work = sum(solution.work) || 1;
  penalties.unevenness = (EVENNESS * costOfSecond * vans.length) / work;
  penalties.stray *= STRAY_FACTOR_FOR_EVEN_WORK;
  penalties.span = SPAN_IN_DRIVING * costOfSecond;
  penalties.driving = DRIVING_FOR_EVEN_WORK;
  // More than any one job can add, even with all the work on one van.
  penalties.absence += 4 * penalties.unevenness * (work + sum(service)) ** 2;
  penalties.absence +=
    penalties.span * (Math.max(...opens) - Math.min(...opens));
}

/** One visit to a door is worth the same driving, whatever the goal. */
export const withDoorsWeighed = (problem: Problem): Problem =>
  problem.goal === 'even-work' && problem.doorCost
    ? { ...problem, doorCost: problem.doorCost * DRIVING_FOR_EVEN_WORK }
    : problem;

export function penaltiesFor(goal: Problem['goal'], solution: Solution) {
  const penalties = new Penalties();
  const dearest = solution.model.roads.map(roads => roads.dearest);
  penalties.absence = ABSENCE_IN_LEGS * Math.max(1, ...dearest);
  penalties.stray = STRAY_IN_STOPS * scaleOf(solution).cost;
  if (goal === 'even-work') penaliseUnevenWork(penalties, solution);
  return penalties;
}

/** A first plan gives each stop to its preferred van wherever it fits. */
export const firstPenalties = () =>
  Object.assign(new Penalties(), { stray: 1e10 });
