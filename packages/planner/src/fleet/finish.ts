// What holds of every plan, however short its search: urgent jobs first, no idle reload, nothing out that fits.
import { jobAt } from '../model/jobs';
import type { Model } from '../model/model';
import { RELOAD } from '../model/problem';
import { keepsLimits, scheduleRoute } from '../route/schedule';
import type { Problem, Route } from '../types';
import { absentFrom, fillRoutes } from './fill';

function isValidRoute(problem: Problem, vehicle: number, route: Route) {
  const schedule = scheduleRoute(problem, vehicle, route);
  return keepsLimits(schedule) && schedule.missingLegs === 0;
}

function withoutIdleReloads(problem: Problem, model: Model, routes: Route[]) {
  return model.vans.map(({ vehicle }, index) => {
    let route = routes[index]!;
    for (let position = route.length - 1; position >= 0; position--) {
      if (route[position] !== RELOAD) continue;
      const shorter = route.toSpliced(position, 1);
      if (isValidRoute(problem, vehicle, shorter)) route = shorter;
    }
    return route;
  });
}

/** Puts each job with a priority into a route that would fit it without its other jobs, and takes those out. */
function makeRoom(
  problem: Problem,
  model: Model,
  routes: Route[],
  absent: number[]
) {
  const { priority, isRequired } = model.jobs;
  const urgent = absent.filter(job => priority[job]! > 0);
  if (urgent.length === 0) return routes;

  function stays(step: number) {
    if (step === RELOAD) return true;
    const job = jobAt(model.jobs, step);
    return isRequired[job] || priority[job]! > 0;
  }
  const cleared = model.vans.map(({ vehicle }, index) => {
    const route = routes[index]!.filter(stays);
    return isValidRoute(problem, vehicle, route) ? route : routes[index]!;
  });
  return fillRoutes(
    model,
    withoutIdleReloads(problem, model, cleared),
    urgent
  ).map((route, index) =>
    urgent.some(job => route.includes(job)) ? route : routes[index]!
  );
}

export function finish(
  problem: Problem,
  model: Model,
  searched: Route[],
  jobs: number[]
) {
  let routes = withoutIdleReloads(problem, model, searched);
  while (absentFrom(routes, jobs).length > 0) {
    const filled = fillRoutes(model, routes, jobs);
    routes = makeRoom(problem, model, filled, absentFrom(filled, jobs));
    routes = withoutIdleReloads(problem, model, routes);
    if (routes.every((route, van) => route === filled[van])) break;
  }
  return routes;
}
