// Puts jobs into routes one after another, and moves nothing else.
import type { Model } from '../model/model';
import { NO_NEIGHBOURS } from '../model/neighbours';
import { Penalties } from '../search/penalties';
import { seededRandom } from '../search/random';
import { Search } from '../search/search';
import { solutionFrom } from '../search/state/moves';
import { readRoutes } from '../search/state/solution';
import { insertAbsent } from '../search/steps/recreate';
import type { Route } from '../types';

/** A search that can price and insert jobs, but not anneal. */
export function openRoutes(
  model: Model,
  routes: readonly Route[],
  jobs: number[] = [],
  penalties = new Penalties()
) {
  return new Search(solutionFrom(model, routes), penalties, {
    jobs,
    neighbours: NO_NEIGHBOURS,
    random: seededRandom(0),
  });
}

/** The routes with each of these jobs that they lack and that fits, in its cheapest place. */
export function fillRoutes(
  model: Model,
  routes: readonly Route[],
  jobs: number[],
  penalties?: Penalties
): Route[] {
  const search = openRoutes(model, routes, jobs, penalties);
  insertAbsent(search);
  return readRoutes(model, search.solution.next);
}

export function absentFrom(routes: readonly Route[], jobs: number[]) {
  const planned = new Set(routes.flat());
  return jobs.filter(job => !planned.has(job));
}
