// Where a job goes best in one route: the cheapest place that fits, or else where it does the least harm.
import { secondsInto } from '@vanward/shared';
import { excess } from '@vanward/shared/schedule';
import { TIME_LIMITS } from '../solving/agreement';
import { DOOR_COST_S } from '../solving/problem';
import type { Gaps } from './gaps';
import {
  findOpenings,
  isHarmless,
  leastHarmFirst,
  reloadSeconds,
  stopsWith,
  type Harm,
  type Opening,
} from './openings';
import type { Trial } from './RoutePricer';

/** The first nearly always fits. Only a longest day or a new reload can fail many. */
const MOST_TRIED = 25;
const LOAD_LIMITS = ['over_capacity', 'over_weight', 'not_ready'];

export interface Placing extends Harm {
  opening: Opening;
  trial: Trial;
  /** The part of its delay that lies past the end of an ordinary day, which is no limit on the board. */
  overtimeS: number;
}

/** What places and drivers are compared by, in seconds of driving. */
export interface Goal {
  /** Gives a quick cost for each of a route's openings. */
  estimate(gaps: Gaps): (opening: Opening) => number;
  cost(gaps: Gaps, placing: Placing): number;
}

export const LEAST_TIME: Goal = {
  estimate: () => opening => opening.addedS,
  cost: (gaps, { opening }) => opening.addedS + reloadSeconds(gaps, opening),
};

function tryOpening(gaps: Gaps, opening: Opening): Placing {
  const { route, job, timing, endsBy } = gaps;
  const { waiting, date, driver } = route.day;
  const trial = route.try(stopsWith(waiting, job, opening));
  const end = trial.forecast.steps.at(-1)!.endMs;
  const overtimeS = driver.workHours
    ? 0
    : Math.floor(excess(secondsInto(date, end), Math.max(endsBy, timing.end)));
  let [overload, delayS] = [0, overtimeS];
  for (const limit of trial.price.brokenLimits) {
    if (LOAD_LIMITS.includes(limit.code)) overload += route.worseningOf(limit);
    if (TIME_LIMITS.includes(limit.code)) delayS += route.worseningOf(limit);
  }
  // The board only estimates the drive from a live position, while the opening knows its roads.
  return {
    opening,
    trial,
    overload,
    overtimeS,
    delayS: delayS || opening.delayS,
  };
}

export function bestPlace(gaps: Gaps, goal: Goal) {
  const { promising, leastHarmful } = findOpenings(gaps);
  const estimate = goal.estimate(gaps);
  const costs = promising.map(
    opening => estimate(opening) + opening.addedCalls * DOOR_COST_S
  );
  const tried: Placing[] = [];
  while (tried.length < Math.min(promising.length, MOST_TRIED)) {
    let cheapest = 0;
    for (let index = 1; index < costs.length; index++)
      if (costs[index]! < costs[cheapest]!) cheapest = index;
    costs[cheapest] = Infinity;
    const placing = tryOpening(gaps, promising[cheapest]!);
    if (isHarmless(placing)) return placing;
    tried.push(placing);
  }
  if (leastHarmful) tried.push(tryOpening(gaps, leastHarmful));
  return tried.sort(leastHarmFirst)[0]!;
}
