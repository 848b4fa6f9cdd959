// Adds jobs to valid routes: a first plan, the search for a better one, and the last touches.
import type { Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import type { Meter } from '../search/budget';
import { seededRandom } from '../search/random';
import { acceptedPrice, Search } from '../search/search';
import { solutionFrom } from '../search/state/moves';
import { bestOffer } from '../search/steps/recreate';
import type { Problem, Route, Watcher } from '../types';
import { absentFrom, fillRoutes, openRoutes } from './fill';
import { finish } from './finish';
import { firstPenalties, penaltiesFor } from './goals';
import { improve } from './improve';

/** The last tries to fit a job in, and its explanation, take this many times as long as the first try. */
const EXPLAINING_IN_TRIES = 12;

/** Beyond this many jobs, the search is too short to untangle a first plan whose routes each cross the whole map. */
const MOST_JOBS_UNSORTED = 1000;

interface Effort {
  meter: Meter;
  seed?: number;
  watcher?: Watcher;
}

/** The jobs that would fit no van even if it had nothing but its locked stops. */
function hopelessOf(model: Model, absent: number[]) {
  if (absent.length === 0) return new Set<number>();
  const bare = openRoutes(
    model,
    model.vans.map(van => van.locked)
  );
  return new Set(absent.filter(job => !bestOffer(bare, job)));
}

/** Near places have near numbers, so in their order each van fills up in one district. */
function inFirstOrder({ place, jobs: { priority } }: Model, jobs: number[]) {
  if (jobs.length <= MOST_JOBS_UNSORTED) return jobs;
  return jobs.toSorted(
    (a, b) => priority[b]! - priority[a]! || place[a]! - place[b]!
  );
}

/** `start` and the result have a route for each van. */
export function searchFleet(
  problem: Problem,
  model: Model,
  start: Route[],
  jobs: number[],
  { meter, seed = 0, watcher = {} }: Effort
) {
  const before = meter.elapsed();
  let routes = fillRoutes(
    model,
    start,
    inFirstOrder(model, jobs),
    firstPenalties()
  );
  const timeToTry = (meter.elapsed() - before) / jobs.length;
  const hopeless = hopelessOf(model, absentFrom(routes, jobs));
  const hopeful = jobs.filter(job => !hopeless.has(job));
  const solution = solutionFrom(model, routes);
  const penalties = penaltiesFor(problem.goal, solution);

  if (hopeful.length > 0) {
    const search = new Search(solution, penalties, {
      jobs: hopeful,
      neighbours: findNeighbours(model, hopeful),
      random: seededRandom(seed),
    });
    routes = improve(search, {
      meter,
      watcher,
      timeToExplain: EXPLAINING_IN_TRIES * timeToTry,
      hopeless: hopeless.size,
    });
  }
  routes = finish(problem, model, routes, jobs);
  return {
    routes,
    price: acceptedPrice(openRoutes(model, routes, jobs, penalties)),
  };
}
