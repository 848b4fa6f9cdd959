// Has the planner share a workload among its drivers.
import type { Plan, Problem } from '@vanward/planner';
import type { Member, PlanRequest } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { poseProblem, secondsInto } from '../solving/problem';
import { outsetOf, type Moment } from '../timing';
import { explainLeftOut } from './leftOut';
import {
  keepMargins,
  keepOrdinaryDays,
  keepToRoads,
  withFairShares,
} from './limits';
import type { PlanInHand } from './planRows';
import type { Workload } from './workload';

export interface PlanJob {
  context: ServerContext;
  request: PlanRequest;
  moment: Moment;
  signal: AbortSignal;
  plan: PlanInHand;
}

const LEAST_SEARCH_MS = 50;
const SEARCH_MS_PER_STOP = 7;

const hasNothingSet = ({ workHours, capacity, startPlace }: Member) =>
  !workHours && !capacity && !startPlace;

async function poseWorkload(job: PlanJob, { rounds, unassigned }: Workload) {
  const { context, request, moment, signal, plan } = job;
  const { date, scope } = request;
  const tasks = [...rounds.flatMap(round => round.waiting), ...unassigned];
  const outsets = rounds.map(round => outsetOf(round, moment));
  const posed = await poseProblem(
    context.roads,
    { date, timezone: moment.timezone, outsets, tasks },
    { signal, onProgress: plan.enter('roads') }
  );
  const stopOf = new Map(tasks.map((task, stop) => [task, stop]));
  posed.problem.vehicles.forEach((van, index) => {
    van.locked = rounds[index]!.waiting.filter(
      task => task.locked || scope === 'unassigned'
    ).map(task => stopOf.get(task)!);
  });
  keepMargins(posed);
  keepOrdinaryDays(
    posed,
    outsets.map(({ freeMs }) => secondsInto(date, freeMs))
  );
  keepToRoads(posed);
  return { tasks, problem: posed.problem };
}

async function search(
  { context, signal, plan }: PlanJob,
  problem: Problem,
  capShares: boolean
) {
  const { stops, vehicles } = problem;
  const free = stops.length - vehicles.flatMap(van => van.locked ?? []).length;
  const found = await context.solver.plan(
    capShares ? withFairShares(problem) : problem,
    { milliseconds: LEAST_SEARCH_MS + SEARCH_MS_PER_STOP * free },
    { signal, onProgress: plan.enter('searching') }
  );
  if (!capShares || found.unplanned.length === 0) return found;
  // A fair share is no reason to leave a stop out.
  return context.solver.plan(
    keeping(found, problem),
    { iterations: 1 },
    { signal }
  );
}

const keeping = ({ routes }: Plan, problem: Problem): Problem => ({
  ...problem,
  vehicles: problem.vehicles.map((van, index) => ({
    ...van,
    locked: routes[index],
  })),
});

/** Gives each round with its new waiting stops, and the stops left out. */
export async function shareOut(job: PlanJob, workload: Workload) {
  const { tasks, problem } = await poseWorkload(job, workload);
  const drivers = workload.rounds.map(round => round.driver);
  const even = job.request.goal === 'even_work';
  const { routes, unplanned } = await search(
    job,
    { ...problem, goal: even ? 'even-work' : 'least-driving' },
    !even && drivers.every(hasNothingSet)
  );
  const setting = {
    ...job.moment,
    date: job.request.date,
    problem,
    tasks,
    drivers,
  };
  return {
    rounds: workload.rounds.map((round, van) => ({
      ...round,
      waiting: routes[van]!.map(stop => tasks[stop]!),
    })),
    unplanned: unplanned.map(leftOut => explainLeftOut(leftOut, setting)),
  };
}
