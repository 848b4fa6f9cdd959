// Puts left-out jobs into a plan as it stands, and finds what must change on that day for them to fit.
import { isTask, subjectOf, type Adjustment } from '@vanward/shared';
import type { Layout } from '../../../db/schema';
import { idsOf, type DriverDay } from '../driverDays';
import type { PlanJob } from '../plans/job';
import { poseWorkload, type Ground } from '../plans/poseWorkload';
import { jobsPastLimit } from '../plans/routeLimit';
import { isAbleTo, isClientClosed, isReadyTooLate } from '../plans/setAside';
import { solveUntilAgreed } from '../solving/agreement';
import type { Job } from '../solving/goods';
import { termsOf } from '../solving/terms';
import { adjustDay, adjustWorkload, mergeAdjustments } from './adjust';
import { adjustmentsFor, windowEndFor } from './fromChanges';

interface Remedy {
  days: DriverDay[];
  adjustments: Adjustment[];
  /** Those of the jobs that are now in, each with its day. */
  placed: Map<Job, DriverDay>;
}

/** What must change before the planner can try the jobs at all. */
function preparationsFor(jobs: Job[], { days }: Ground): Adjustment[] {
  const unserved = jobs.filter(
    job => !days.some(day => !day.driver.off && isAbleTo(job)(day))
  );
  const calledIn = days.filter(day => unserved.some(job => isAbleTo(job)(day)));
  return [
    ...calledIn.map(
      ({ driver }) => ({ kind: 'call_in', driverId: driver.id }) as const
    ),
    ...jobs
      .flat()
      .filter(isClientClosed)
      .map(task => ({ kind: 'outside_hours' as const, taskId: task.id })),
    ...jobs
      .flat()
      .filter(isReadyTooLate)
      .map(task => ({
        kind: 'window' as const,
        taskId: task.id,
        at: windowEndFor(task.date, termsOf(task).windows.at(-1)!.from),
      })),
  ];
}

async function insert(
  planJob: PlanJob,
  ground: Ground,
  standing: Layout,
  jobs: Job[]
): Promise<Remedy> {
  const { context, moment, signal } = planJob;
  const prepared = preparationsFor(jobs, ground);
  const posed = poseWorkload(
    planJob,
    adjustWorkload(ground, prepared),
    standing
  );
  const { problem } = posed;
  const wanted = new Set(idsOf(jobs.flat()));
  const stops = posed.tasks.flatMap((task, stop) =>
    wanted.has(task.id) ? stop : []
  );

  const { days, needed } = await solveUntilAgreed(posed, async () => {
    signal.throwIfAborted();
    const standingRoutes = problem.vehicles.map(van => van.locked!);
    const { routes, changes } = await context.solver.insertJobs({
      problem,
      routes: standingRoutes,
      stops,
    });
    const needed = adjustmentsFor(posed, changes);
    return {
      needed,
      days: posed
        .daysWith(routes)
        .map(day => adjustDay(day, needed, moment.timezone)),
    };
  });
  const dayOf = new Map(
    days.flatMap(day => day.waiting.filter(isTask).map(task => [task.id, day]))
  );
  const placed = new Map(
    jobs.flatMap(job =>
      dayOf.has(job[0]!.id) ? [[job, dayOf.get(job[0]!.id)!]] : []
    )
  );
  const used = new Set(
    [...placed].flatMap(([job, day]) => [day.driver.id, ...idsOf(job)])
  );
  return {
    days: posed.allDays(days),
    adjustments: mergeAdjustments([
      ...prepared.filter(found => used.has(subjectOf(found))),
      ...needed,
    ]),
    placed,
  };
}

/** The jobs that stay out after all: those that overfill a route, or go to a driver without the skills when another has them. */
function wronglyPlaced({ placed, days: planned }: Remedy, { days }: Ground) {
  return days.flatMap((day, index) => {
    const added = [...placed].flatMap(([job, { driver }]) =>
      driver.id === day.driver.id ? [job] : []
    );
    return [
      ...added.filter(job => !isAbleTo(job)(day) && days.some(isAbleTo(job))),
      ...jobsPastLimit(day, planned[index]!.waiting, added),
    ];
  });
}

export async function findRemedy(
  planJob: PlanJob,
  ground: Ground,
  standing: Layout,
  jobs: Job[]
): Promise<Remedy> {
  const remedy = await insert(planJob, ground, standing, jobs);
  const wrong = wronglyPlaced(remedy, ground);
  if (wrong.length === 0) return remedy;
  const others = [...remedy.placed.keys()].filter(job => !wrong.includes(job));
  return findRemedy(planJob, ground, standing, others);
}
