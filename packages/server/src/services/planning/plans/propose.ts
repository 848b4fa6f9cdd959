// Plan day: works out a proposal, with the figures before and after, and changes no route.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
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
import { demandsOf, equipmentOf } from '../fingerprints';
import { assessRound, type Assessment } from '../measuring/measureRound';
import { idsOf, listWith, type Round } from '../rounds';
import { momentOf } from '../timing';
import { enterStage, type PlanJob } from './job';
import { storePlan } from './planRows';
import { shareOut } from './shareOut';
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

function drawRoutes(job: PlanJob, present: Round[], planned: Round[]) {
  const { context, moment, signal } = job;
  const report = enterStage(job, 'drawing');
  return pLimit(ROUTES_AT_ONCE).map(
    present,
    async (round, index): Promise<PlannedRoute> => {
      signal.throwIfAborted();
      const before = await assessRound(context.roads, round, moment);
      const after = await assessRound(context.roads, planned[index]!, moment);
      report((index + 1) / present.length);
      return {
        driverId: round.driver.id,
        taskIds: listWith(round, after.round.waiting),
        polyline: after.figures.polyline,
        estimated: after.figures.estimated,
        arrivals: [...after.arrivals].map(([taskId, { atMs, lateS }]) => ({
          taskId,
          at: toIso(atMs),
          lateS,
        })),
        before: totalsOf(before),
        after: totalsOf(after),
      };
    }
  );
}

function recordOf(present: Round[], planned: Round[]): PlanRecord {
  const layoutOf = (rounds: Round[]) =>
    Object.fromEntries(
      rounds.map(round => [round.driver.id, idsOf(round.waiting)])
    );
  const fingerprints = planned.flatMap(({ driver, waiting }) => [
    [driver.id, equipmentOf(driver)] as const,
    ...waiting.map(task => [task.id, demandsOf(task)] as const),
  ]);
  return {
    version: 1,
    before: layoutOf(present),
    after: layoutOf(planned),
    fingerprints: Object.fromEntries(fingerprints),
  };
}

export async function proposePlan(
  context: ServerContext,
  actor: Actor,
  request: PlanRequest,
  signal: AbortSignal
): Promise<Proposal> {
  const { orgId } = actor;
  const { id = randomUUID(), date } = request;
  const workload = await inSnapshot(context.db, db =>
    loadWorkload(db, orgId, request)
  );
  return withProgress(context, { orgId, id: request.id }, async report => {
    const moment = momentOf(context, actor);
    const job = { context, request, moment, signal, report };
    enterStage(job, 'queue');
    const { rounds, unplanned } = await context.solver.inTurn(() =>
      shareOut(job, workload)
    );
    const routes = await drawRoutes(job, workload.rounds, rounds);
    const record = recordOf(workload.rounds, rounds);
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
  });
}
