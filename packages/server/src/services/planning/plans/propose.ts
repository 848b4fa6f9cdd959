// Plan day: works out a proposal, with the figures before and after, and changes no route.
import { randomUUID } from 'node:crypto';
import {
  addUpTotals,
  t,
  type Adjustment,
  type PlanRequest,
  type Proposal,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { inSnapshot } from '../../../db/snapshot';
import type { Actor } from '../../actor';
import { invalidField } from '../../errors';
import { withProgress } from '../../progress';
import { LARGE } from '../../turns/turns';
import { momentOf } from '../driverDays';
import { adjustWorkload, mergeAdjustments } from '../remedies/adjust';
import { explainLeftOut } from '../remedies/explainLeftOut';
import { findRemedy } from '../remedies/findRemedy';
import { jobsIn } from '../solving/goods';
import { drawRoutes } from './drawRoutes';
import { enterStage, type PlanJob } from './job';
import { loadPlan, storePlan } from './planRows';
import { measureWorkload, type Ground } from './poseWorkload';
import { layoutOf } from './rearrange';
import { changesAnything, recordOf } from './record';
import { madeBeforeUpgrade } from './refusals';
import { solveFleet, type Solved } from './solveFleet';
import { checkStillHolds } from './stillHolds';
import { loadWorkload, tasksOf, type Workload } from './workload';

type Solve = (
  ground: Ground
) => Promise<{ solved: Solved; adjustments: Adjustment[] }>;

function makeProposal(
  job: PlanJob,
  workload: Workload,
  solve: Solve
): Promise<Proposal> {
  const { context, request, signal } = job;
  const { id = randomUUID(), date } = request;
  const orgId = workload.firm.id;
  return context.turns.ifLarge(
    tasksOf(workload).length > LARGE.stops,
    { orgId, signal },
    async () => {
      const ground = await measureWorkload(job, workload);
      const { solved, adjustments } = await solve(ground);
      const [routes, explained] = await Promise.all([
        drawRoutes(job, workload.days, solved.days),
        explainLeftOut(job, adjustWorkload(ground, adjustments), solved),
      ]);
      const outcome = { routes, ...explained, adjustments };
      const record = recordOf(request, workload, solved.days, outcome);
      await storePlan(context, { orgId, id, date, record });
      return {
        id,
        date,
        ...outcome,
        before: addUpTotals(routes.map(route => route.before)),
        after: addUpTotals(routes.map(route => route.after)),
        estimated: routes.some(route => route.estimated),
        changed: changesAnything(record),
      };
    }
  );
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
    const jobNow = () => ({
      context,
      request,
      moment: momentOf(context, actor),
      locale: actor.locale,
      signal,
      report,
    });
    enterStage(jobNow(), 'queue');
    return context.turns.plans.run({ orgId, signal }, async () => {
      const job = jobNow();
      const workload = await inSnapshot(context.db, db =>
        loadWorkload(db, orgId, request)
      );
      return makeProposal(job, workload, async ground => ({
        solved: await solveFleet(job, ground),
        adjustments: [],
      }));
    });
  });
}

interface RemedyRequest {
  planId: string;
  taskIds: string[];
}

/** What a remedy builds on: the plan's routes and adjustments, or once it is applied, the day as it now is. */
const loadStanding = (
  context: ServerContext,
  actor: Actor,
  { planId, taskIds }: RemedyRequest
) =>
  inSnapshot(context.db, async tx => {
    const { orgId } = actor;
    const plan = await loadPlan({ tx, orgId }, planId);
    const { choices, leftOutIds, after, adjustments = [] } = plan.record;
    if (!choices) throw madeBeforeUpgrade();
    const leftOut = new Set(leftOutIds);
    if (!taskIds.every(id => leftOut.has(id)))
      throw invalidField('taskIds', () =>
        t('Choose tasks that this plan leaves out')
      );

    const isApplied = plan.outcome === 'applied';
    if (!isApplied)
      await checkStillHolds({ tx, orgId }, plan, momentOf(context, actor));
    const request: PlanRequest = {
      ...choices,
      date: plan.date,
      ...(isApplied && { scope: 'unassigned' }),
    };
    const workload = await loadWorkload(tx, orgId, request);
    const known = new Set([
      ...leftOut,
      ...(isApplied ? [] : Object.values(after).flat()),
    ]);
    return {
      request,
      workload: {
        ...workload,
        unassigned: workload.unassigned.filter(task => known.has(task.id)),
      },
      standing: isApplied ? layoutOf(workload.days) : after,
      earlier: isApplied ? [] : adjustments,
    };
  });

/** A new proposal: that plan with the tasks put in, and with any other left-out task that then fits. */
export const proposeRemedy = (
  context: ServerContext,
  actor: Actor,
  asked: RemedyRequest,
  signal: AbortSignal
) =>
  context.turns.plans.run({ orgId: actor.orgId, signal }, async () => {
    const { request, workload, standing, earlier } = await loadStanding(
      context,
      actor,
      asked
    );
    const job = {
      context,
      request,
      moment: momentOf(context, actor),
      locale: actor.locale,
      signal,
    };
    const order = new Map(asked.taskIds.map((id, index) => [id, index]));
    return makeProposal(job, workload, async ground => {
      const adjusted = adjustWorkload(ground, earlier);
      const jobs = jobsIn(tasksOf(adjusted))
        .filter(tasks => tasks.some(task => order.has(task.id)))
        .sort(([a], [b]) => (order.get(a!.id) ?? 0) - (order.get(b!.id) ?? 0));
      const remedy = await findRemedy(job, adjusted, standing, jobs);
      const adjustments = mergeAdjustments([...earlier, ...remedy.adjustments]);
      const solved = await solveFleet(
        job,
        adjustWorkload(ground, adjustments),
        layoutOf(remedy.days)
      );
      return { solved, adjustments };
    });
  });
