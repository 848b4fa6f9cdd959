// Places the stops that must stay planned, before any other, breaking their limits as little as it can.
import { jobAt } from '../model/jobs';
import { byVehicle, freeJobs, Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import { RELOAD, stopsIn, withWholePairs } from '../model/problem';
import type { Network } from '../model/roads';
import type { Van } from '../model/vans';
import { delayOf, misloadOf, scheduleRoute } from '../route/schedule';
import { scaleOf, step, temperatureAt } from '../search/anneal';
import type { Meter } from '../search/budget';
import { lenientPenalties } from '../search/penalties';
import { seededRandom } from '../search/random';
import { isValid, reprice, Search } from '../search/search';
import { hasFault, readRoutes } from '../search/state/solution';
import { surveyLegs } from '../search/steps/legs';
import { insertAbsent } from '../search/steps/recreate';
import { addReloads } from '../search/steps/reloads';
import type { Problem } from '../types';
import { openRoutes } from './fill';

/** The search for fewer faults ends at whichever comes first. */
const STEPS_PER_JOB = 200;
const MOST_OF_BUDGET = 0.6;

const BATCH = 16;

/** For a fault the size of the mean stop, in that stop's cost. It grows as the search cools. */
const FIRST_PENALTY = 10;
const LAST_PENALTY = 1000;

/** The van's locked and required stops as it has them now, if they may stay so. */
function startOf(
  problem: Problem,
  { jobs }: Model,
  { vehicle, locked, barred, reload }: Van
) {
  function stays(step: number) {
    if (step === RELOAD) return reload;
    const job = jobAt(jobs, step);
    return jobs.isRequired[job] && !barred[job];
  }
  const { current = [] } = problem.vehicles[vehicle]!;
  const route = withWholePairs(problem, current.filter(stays));
  const keepsLocks =
    route.filter(step => jobs.isLocked[step]).join() === stopsIn(locked).join();
  return keepsLocks && scheduleRoute(problem, vehicle, route).missingLegs === 0
    ? route
    : locked;
}

/** By the true schedules, since warp passes no delay on. */
function measureFaults(problem: Problem, { model, solution }: Search) {
  const found = {
    routes: readRoutes(model, solution.next),
    misload: 0,
    delay: 0,
  };
  model.vans.forEach(({ vehicle }, route) => {
    if (!hasFault(solution, route)) return;
    const schedule = scheduleRoute(problem, vehicle, found.routes[route]!);
    found.misload += misloadOf(schedule);
    found.delay += delayOf(schedule);
  });
  return found;
}

function lessenFaults(problem: Problem, opened: Search, meter: Meter) {
  const { model, solution, penalties, absent } = opened;
  const jobs = opened.jobs.filter(job => !absent.includes(job));
  const search = new Search(solution, penalties, {
    jobs,
    neighbours: findNeighbours(model, jobs),
    random: seededRandom(0),
  });
  const steps = STEPS_PER_JOB * jobs.length;
  let best = measureFaults(problem, search);
  for (let done = 0; done < steps && !isValid(search); done += BATCH) {
    const cooled = Math.max(done / steps, meter.spent() / MOST_OF_BUDGET);
    if (cooled >= 1) break;
    const scale = scaleOf(solution);
    penalties.overload =
      scale.cost * FIRST_PENALTY * (LAST_PENALTY / FIRST_PENALTY) ** cooled;
    penalties.warp = penalties.overload / scale.work;
    reprice(search);
    surveyLegs(search);
    for (let i = 0; i < BATCH && !isValid(search); i++, meter.iterations++)
      step(search, temperatureAt(scale, cooled));
    const found = measureFaults(problem, search);
    if ((found.misload - best.misload || found.delay - best.delay) <= 0)
      best = found;
  }
  return best.routes;
}

/** Gives each vehicle's route of locked, aboard and required stops, with the reloads that they need. */
export function placeRequired(
  problem: Problem,
  network: Network,
  meter: Meter
) {
  const model = new Model(problem, network);
  const search = openRoutes(
    model,
    model.vans.map(van => startOf(problem, model, van)),
    freeJobs(model).filter(job => model.jobs.isRequired[job]),
    lenientPenalties()
  );
  for (const route of model.vans.keys()) addReloads(search, route);
  insertAbsent(search);
  const routes = isValid(search)
    ? readRoutes(model, search.solution.next)
    : lessenFaults(problem, search, meter);
  return byVehicle(
    model,
    routes,
    problem.vehicles.map(vehicle => vehicle.locked ?? [])
  );
}
