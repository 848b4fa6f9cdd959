// Has the planner share a workload among its drivers.
import type { Problem } from '@vanward/planner';
import type { Member, Task } from '@vanward/shared';
import { startOf, waitingTasksOf } from '../driverDays';
import { poseProblem, wholeSecondsInto } from '../solving/problem';
import { enterStage, type PlanJob } from './job';
import { explainLeftOut, explainNoRoad } from './leftOut';
import { keepMargins, keepOrdinaryDays, keepToRoads } from './limits';
import type { Workload } from './workload';

const LEAST_SEARCH_MS = 50;
const SEARCH_MS_PER_STOP = 4;

const hasNothingSet = ({ workHours, capacity, startPlace }: Member) =>
  !workHours && !capacity && !startPlace;

/** A stop's place is its index in `tasks`. */
async function poseWorkload(job: PlanJob, { days, unassigned }: Workload) {
  const { context, request, moment, signal } = job;
  const { date, scope } = request;
  const staysPut = (task: Task) =>
    !!task.driverId && (task.locked || scope === 'unassigned');
  const tasks = [...days.flatMap(waitingTasksOf), ...unassigned];
  const starts = days.map(day => startOf(day, moment));
  const posed = await poseProblem(
    context.roads,
    { date, timezone: moment.timezone, starts, tasks },
    { signal, onProgress: enterStage(job, 'roads') }
  );
  const roadless = keepToRoads(posed, tasks.map(staysPut));
  keepMargins(posed);
  keepOrdinaryDays(
    posed,
    starts.map(({ freeMs }) => wholeSecondsInto(date, freeMs))
  );

  const { problem } = posed;
  problem.vehicles.forEach((van, index) => {
    const isTheirs = (task: Task) =>
      task.driverId === days[index]!.driver.id && staysPut(task);
    van.locked = problem.stops.flatMap(({ place }, stop) =>
      isTheirs(tasks[place]!) ? stop : []
    );
  });
  return { tasks, problem, roadless: roadless.map(place => tasks[place]!) };
}

function budgetFor({ stops, vehicles }: Problem) {
  const free = stops.length - vehicles.flatMap(van => van.locked ?? []).length;
  return { milliseconds: LEAST_SEARCH_MS + SEARCH_MS_PER_STOP * free };
}

/** Gives each day with its new waiting stops, and the stops left out. */
export async function solveFleet(job: PlanJob, workload: Workload) {
  const { tasks, problem, roadless } = await poseWorkload(job, workload);
  const drivers = workload.days.map(day => day.driver);
  const even = job.request.goal === 'even_work';
  const { routes, unplanned } = await job.context.solver.plan(
    {
      problem: { ...problem, goal: even ? 'even-work' : 'least-driving' },
      budget: budgetFor(problem),
      fairShares: !even && drivers.every(hasNothingSet),
    },
    { signal: job.signal, onProgress: enterStage(job, 'search') }
  );
  const setting = {
    ...job.moment,
    date: job.request.date,
    problem,
    tasks,
    drivers,
  };
  return {
    days: workload.days.map((day, van) => ({
      ...day,
      waiting: routes[van]!.map((stop): Task => ({
        ...tasks[problem.stops[stop]!.place]!,
        state: 'assigned',
      })),
    })),
    unplanned: [
      ...roadless.map(explainNoRoad),
      ...unplanned.map(leftOut => explainLeftOut(leftOut, setting)),
    ],
  };
}
