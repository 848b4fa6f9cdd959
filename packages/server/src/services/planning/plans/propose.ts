// Plan day: works out a proposal, with the figures before and after, and changes no route.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  taskIdsOf,
  toIso,
  type PlannedRoute,
  type PlanRequest,
  type PlanTotals,
  type Proposal,
} from '@vanward/shared';
import pLimit from 'p-limit';
import type { ServerContext } from '../../../context';
import type { PlanRecord } from '../../../db/schema';
import { inSnapshot } from '../../../db/snapshot';
import type { Actor } from '../../actor';
import { withProgress } from '../../progress';
import { LARGE } from '../../turns/turns';
import { taskFingerprint, driverFingerprint } from '../fingerprints';
import { assessDay, type Assessment } from '../measuring/measureDay';
import { momentOf, waitingTasksOf, type DriverDay } from '../driverDays';
import { enterStage, type PlanJob } from './job';
import { storePlan } from './planRows';
import { layoutOf } from './rearrange';
import { solveFleet } from './solveFleet';
import { loadWorkload } from './workload';

const ROUTES_AT_ONCE = 2;

const totalsOf = ({ figures, lateCount, lateS }: Assessment): PlanTotals => ({
  stopCount: figures.legs.length,
  distanceM: figures.distanceM,
  durationS: figures.durationS,
  lateCount,
  lateS,
});

function addUp(parts: PlanTotals[]): PlanTotals {
  const sum = (key: keyof PlanTotals) =>
    parts.reduce((total, part) => total + part[key], 0);
  return {
    stopCount: sum('stopCount'),
    distanceM: sum('distanceM'),
    durationS: sum('durationS'),
    lateCount: sum('lateCount'),
    lateS: sum('lateS'),
  };
}

function drawRoutes(job: PlanJob, present: DriverDay[], planned: DriverDay[]) {
  const { context, moment, signal } = job;
  const report = enterStage(job, 'drawing');
  return pLimit(ROUTES_AT_ONCE).map(
    present,
    async (day, index): Promise<PlannedRoute> => {
      signal.throwIfAborted();
      const before = await assessDay(context.roads, day, moment);
      const after = await assessDay(context.roads, planned[index]!, moment);
      report((index + 1) / present.length);
      return {
        driverId: day.driver.id,
        taskIds: taskIdsOf(after.steps),
        steps: after.steps,
        legs: after.figures.legs,
        returnLegs: after.figures.returnLegs,
        polyline: after.figures.polyline,
        estimated: after.figures.estimated,
        arrivals: [...after.forecast.arrivals].map(
          ([taskId, { atMs, lateS }]) => ({
            taskId,
            at: toIso(atMs),
            lateS,
          })
        ),
        before: totalsOf(before),
        after: totalsOf(after),
      };
    }
  );
}

function recordOf(
  present: DriverDay[],
  planned: DriverDay[],
  routes: PlannedRoute[]
): PlanRecord {
  const fingerprints = planned.flatMap(day => [
    [day.driver.id, driverFingerprint(day.driver)] as const,
    ...waitingTasksOf(day).map(
      task => [task.id, taskFingerprint(task)] as const
    ),
  ]);
  const breaks = routes.flatMap(({ driverId, steps }) =>
    steps.flatMap(({ kind }, index) =>
      kind === 'break' ? [[driverId, index] as const] : []
    )
  );
  return {
    version: 1,
    breaks: Object.fromEntries(breaks),
    before: layoutOf(present),
    after: layoutOf(planned),
    fingerprints: Object.fromEntries(fingerprints),
  };
}

async function makeProposal(job: PlanJob, orgId: string): Promise<Proposal> {
  const { context, request, signal } = job;
  const { id = randomUUID(), date } = request;
  const workload = await inSnapshot(context.db, db =>
    loadWorkload(db, orgId, request)
  );
  const stopCount = workload.days.reduce(
    (count, day) => count + day.waiting.length,
    workload.unassigned.length
  );
  const { days, unplanned } = await context.turns.ifLarge(
    stopCount > LARGE.stops,
    { orgId, signal },
    () => solveFleet(job, workload)
  );
  const routes = await drawRoutes(job, workload.days, days);
  const record = recordOf(workload.days, days, routes);
  await storePlan(context, { orgId, id, date, record });
  return {
    id,
    date,
    routes,
    unplanned,
    before: addUp(routes.map(route => route.before)),
    after: addUp(routes.map(route => route.after)),
    estimated: routes.some(route => route.estimated),
    changed: !isDeepStrictEqual(record.before, record.after),
  };
}

/** A plan reads its day only when its turn comes, so one that waits holds no memory and does not go stale. */
export function proposePlan(
  context: ServerContext,
  actor: Actor,
  request: PlanRequest,
  signal: AbortSignal
) {
  const { orgId } = actor;
  return withProgress(context, { orgId, id: request.id }, report => {
    const moment = momentOf(context, actor);
    const job = { context, request, moment, signal, report };
    enterStage(job, 'queue');
    return context.turns.plans.run({ orgId, signal }, () =>
      makeProposal({ ...job, moment: momentOf(context, actor) }, orgId)
    );
  });
}
