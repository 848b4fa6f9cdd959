// Places the stops that must stay planned, before any other, breaking their limits as little as it can.
import { byVehicle, freeJobs, Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import type { Network } from '../model/roads';
import { scaleOf, step, temperatureAt } from '../search/anneal';
import type { Meter } from '../search/budget';
import { lenientPenalties } from '../search/penalties';
import { seededRandom } from '../search/random';
import { isValid, Search } from '../search/search';
import { readRoutes } from '../search/state/solution';
import { surveyLegs } from '../search/steps/legs';
import { insertAbsent } from '../search/steps/recreate';
import { addReloads } from '../search/steps/reloads';
import type { Problem } from '../types';
import { openRoutes } from './fill';

/** The search for fewer faults ends at whichever comes first. */
const STEPS_PER_JOB = 200;
const MOST_OF_BUDGET = 0.4;

const STEPS_PER_SURVEY = 16;

function lessenFaults(opened: Search, meter: Meter) {
  const { model, solution, penalties, absent } = opened;
  const jobs = opened.jobs.filter(job => !absent.includes(job));
  const search = new Search(solution, penalties, {
    jobs,
    neighbours: findNeighbours(model, jobs),
    random: seededRandom(0),
  });
  const scale = scaleOf(solution);
  const steps = STEPS_PER_JOB * jobs.length;
  for (let i = 0; i < steps && !isValid(search); i++, meter.iterations++) {
    if (meter.spent() > MOST_OF_BUDGET) return;
    if (i % STEPS_PER_SURVEY === 0) surveyLegs(search);
    step(search, temperatureAt(scale, i / steps));
  }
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
    model.vans.map(van => van.locked),
    freeJobs(model).filter(job => model.jobs.isRequired[job]),
    lenientPenalties()
  );
  for (const route of model.vans.keys()) addReloads(search, route);
  insertAbsent(search);
  if (!isValid(search)) lessenFaults(search, meter);

  const locked = problem.vehicles.map(vehicle => vehicle.locked ?? []);
  return byVehicle(model, readRoutes(model, search.solution.next), locked);
}
