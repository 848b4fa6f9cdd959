// What holds of every plan, however short its search: urgent jobs first, no idle reload, nothing out that fits.
import { NONE } from '../model/jobs';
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
  const { priority, isRequired, pickupOf } = model.jobs;
  const urgent = absent.filter(job => priority[job]! > 0);
  if (urgent.length === 0) return routes;

  function stays(step: number) {
    if (step === RELOAD) return true;
    const job = pickupOf[step] === NONE ? step : pickupOf[step]!;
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
  let routes = searched;
  for (let before; before !== JSON.stringify(routes);) {
    before = JSON.stringify(routes);
    routes = withoutIdleReloads(problem, model, routes);
    const absent = absentFrom(routes, jobs);
    if (absent.length === 0) break;
    routes = fillRoutes(model, routes, absent);
    routes = makeRoom(problem, model, routes, absentFrom(routes, jobs));
  }
  return routes;
}
