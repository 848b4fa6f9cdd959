// Has the planner share a workload among its drivers.
import type { Plan, Problem } from '@vanward/planner';
import type { Layout } from '../../../db/schema';
import type { DriverDay } from '../driverDays';
import { leftOutJobs } from '../remedies/leftOut';
import { solveUntilAgreed } from '../solving/agreement';
import { enterStage, type PlanJob } from './job';
import { poseWorkload, type Ground, type PosedWorkload } from './poseWorkload';
import { closeFullRoutes } from './routeLimit';

const LEAST_SEARCH_MS = 50;
const SEARCH_MS_PER_STOP = 4;
/** Pairs and reloads make each step of the search dearer, so they double its time, by up to this much. */
const MOST_EXTRA_MS = 1000;
/** The search of a very large day is still gaining fast as that time ends, so stops past this many count twice, up to a limit. */
const LARGE_DAY = { stops: 1000, mostExtraMs: 3500 };

const hasNothingSet = ({ driver }: DriverDay) =>
  !driver.workHours && !driver.capacity && !driver.startPlace;

function budgetFor({ stops, vehicles }: Problem) {
  const locked = new Set(vehicles.flatMap(van => van.locked ?? []));
  const free = stops.filter((_, stop) => !locked.has(stop)).length;
  const usualMs = SEARCH_MS_PER_STOP * free;
  const isIntricate =
    stops.some(stop => stop.drop !== undefined) ||
    vehicles.some(van => van.reload);
  const extraMs = isIntricate ? Math.min(usualMs, MOST_EXTRA_MS) : 0;
  const largeDayMs = Math.min(
    SEARCH_MS_PER_STOP * Math.max(0, free - LARGE_DAY.stops),
    LARGE_DAY.mostExtraMs
  );
  return { milliseconds: LEAST_SEARCH_MS + usualMs + extraMs + largeDayMs };
}

function search(job: PlanJob, posed: PosedWorkload, onlyFills: boolean) {
  const { context, request, signal } = job;
  const onProgress = enterStage(job, 'search');
  const fairShares =
    request.goal === 'least_driving' &&
    !onlyFills &&
    posed.starts.every(({ day }) => hasNothingSet(day));

  return solveUntilAgreed<Plan & { days: DriverDay[] }>(posed, async retry => {
    const vehicles = posed.problem.vehicles.map((van, vehicle) =>
      retry && !retry.delayed.includes(vehicle)
        ? { ...van, locked: retry.last.routes[vehicle] }
        : van
    );
    const problem = { ...posed.problem, vehicles };
    const budget = onlyFills ? { iterations: 1 } : budgetFor(problem);
    const plan = await context.solver.plan(
      { problem, budget, fairShares },
      retry ? { signal } : { signal, onProgress }
    );
    return { ...plan, days: posed.daysWith(plan.routes) };
  });
}

/** Gives each day with its new waiting stops, and the jobs left out. `standing` routes only take what still fits. */
export async function solveFleet(
  job: PlanJob,
  ground: Ground,
  standing?: Layout
) {
  const posed = poseWorkload(job, ground, standing);
  if (posed.starts.length === 0)
    return { days: posed.allDays([]), leftOut: leftOutJobs(posed, []) };
  let plan;
  do plan = await search(job, posed, !!standing);
  while (closeFullRoutes(posed, plan.routes));
  return {
    days: posed.allDays(plan.days),
    leftOut: leftOutJobs(posed, plan.unplanned),
  };
}
export type Solved = Awaited<ReturnType<typeof solveFleet>>;
