// Puts given jobs into given routes, with whatever changes of limits that takes.
import { absentFrom, openRoutes } from '../fleet/fill';
import { searchFleet } from '../fleet/searchFleet';
import { tolerate } from '../fleet/tolerate';
import { checkProblem, checkRoutes } from '../model/checkProblem';
import { byVan, byVehicle, Model } from '../model/model';
import { jobOf, stopsIn } from '../model/problem';
import { copyNetwork, type Network } from '../model/roads';
import { Meter } from '../search/budget';
import { bestOffer } from '../search/steps/recreate';
import type { Problem, Route } from '../types';
import {
  applyChanges,
  changesNeeded,
  mergeChanges,
  type Change,
} from './changes';
import { relax, STAGES, type Relaxation } from './relaxations';

/** Counted in iterations, so that the same question always gets the same answer. */
const ITERATIONS_PER_JOB = 200;
const MOST_ITERATIONS = 2000;

interface Progress {
  /** With `changes` made. */
  problem: Problem;
  routes: Route[];
  changes: Change[];
  /** Those that are still out. */
  jobs: number[][];
}

function open(
  { problem, routes, jobs }: Progress,
  network: Network,
  relaxation: Relaxation
) {
  const vehicles = problem.vehicles.map((vehicle, index) => ({
    ...vehicle,
    locked: routes[index],
  }));
  const relaxed = relax({ ...problem, vehicles }, relaxation, routes, jobs);
  const model = new Model(relaxed, network);
  const search = openRoutes(model, byVan(model, routes));
  const fitting = jobs
    .map(job => job[0]!)
    .filter(job => bestOffer(search, job));
  return { relaxed, model, fitting };
}

/** Inserts the jobs that fit under one relaxation, and keeps only as much of it as they use. */
function insertUnder(
  progress: Progress,
  network: Network,
  relaxation: Relaxation
): Progress {
  const { problem, routes: before } = progress;
  const { relaxed, model, fitting } = open(progress, network, relaxation);
  if (fitting.length === 0) return progress;

  const iterations = Math.min(
    ITERATIONS_PER_JOB * (fitting.length - 1),
    MOST_ITERATIONS
  );
  const found = searchFleet(relaxed, model, byVan(model, before), fitting, {
    meter: new Meter({ iterations }),
  });
  const changes: Change[] = [];
  const routes = byVehicle(model, found.routes, before).map(
    (route, vehicle) => {
      const added = absentFrom([before[vehicle]!], stopsIn(route));
      if (added.length === 0) return before[vehicle]!;
      changes.push(...changesNeeded(problem, relaxed, vehicle, route, added));
      return route;
    }
  );
  const planned = new Set(routes.flat());
  return {
    problem: applyChanges(problem, changes),
    routes,
    changes: mergeChanges([...progress.changes, ...changes]),
    jobs: progress.jobs.filter(job => !planned.has(job[0]!)),
  };
}

/**
 * Adds the jobs of `stops` to `routes`, of which there is one for each vehicle. The other stops keep
 * their vehicles and their order, and none gets later past a limit. `changes` is all that this
 * needs. A stop is in `leftOut` only if it has no road, or no time before the horizon.
 */
export function insertJobs(
  problem: Problem,
  routes: readonly Route[],
  stops: readonly number[]
) {
  checkProblem(problem);
  checkRoutes(problem, routes);
  const network = copyNetwork(problem);
  const firstStops = new Set(stops.map(stop => jobOf(problem, stop)[0]!));
  let progress: Progress = {
    problem: tolerate(problem, routes),
    routes: [...routes],
    changes: [],
    jobs: absentFrom(routes, [...firstStops]).map(stop => jobOf(problem, stop)),
  };
  for (const stage of STAGES) {
    if (open(progress, network, stage.at(-1)!).fitting.length === 0) continue;
    for (const relaxation of stage) {
      if (progress.jobs.length > 0)
        progress = insertUnder(progress, network, relaxation);
    }
  }
  return {
    routes: progress.routes,
    changes: progress.changes,
    leftOut: progress.jobs.flat(),
  };
}
