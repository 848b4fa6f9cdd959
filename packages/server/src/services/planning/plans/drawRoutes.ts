// A plan's routes as the preview shows them: measured on the roads, and timed as the board will time them.
import {
  taskIdsOf,
  toIso,
  type ForecastStep,
  type PlannedRoute,
  type PlannedStep,
  type PlanTotals,
} from '@vanward/shared';
import pLimit from 'p-limit';
import type { DriverDay } from '../driverDays';
import { assessDay, type Assessment } from '../measuring/measureDay';
import { enterStage, type PlanJob } from './job';

const ROUTES_AT_ONCE = 2;

const totalsOf = ({ figures, lateCount, lateS }: Assessment): PlanTotals => ({
  stopCount: figures.legs.length,
  distanceM: figures.distanceM,
  durationS: figures.durationS,
  lateCount,
  lateS,
});

const showStep = (step: ForecastStep): PlannedStep => ({
  kind: step.kind,
  taskId: step.kind === 'task' ? step.taskId : null,
  driveS: Math.round(step.driveMs / 1000),
  waitS: Math.round(step.waitMs / 1000),
  startAt: toIso(step.startMs),
  endAt: toIso(step.endMs),
  lateS: step.lateS,
  aboard: step.aboard,
});

export function showRoute(after: Assessment): Omit<PlannedRoute, 'before'> {
  const { day, steps, figures, forecast, brokenLimits } = after;
  const { legs, returnLegs, polyline, estimated } = figures;
  const { id: driverId, capacity, maxWeight, off } = day.driver;
  return {
    driverId,
    taskIds: taskIdsOf(steps),
    steps,
    legs,
    returnLegs,
    polyline,
    estimated,
    arrivals: [...forecast.arrivals].map(([taskId, { atMs, lateS }]) => ({
      taskId,
      at: toIso(atMs),
      lateS,
    })),
    schedule: forecast.steps.map(showStep),
    peakLoad: forecast.peakLoad,
    capacity,
    maxWeight,
    off,
    brokenLimits,
    after: totalsOf(after),
  };
}

export function drawRoutes(
  job: PlanJob,
  present: DriverDay[],
  planned: DriverDay[]
) {
  const { context, moment, signal } = job;
  const report = enterStage(job, 'drawing');
  return pLimit(ROUTES_AT_ONCE).map(present, async (day, index) => {
    signal.throwIfAborted();
    const before = await assessDay(context.roads, day, moment);
    const after = await assessDay(context.roads, planned[index]!, moment);
    report((index + 1) / present.length);
    return { ...showRoute(after), before: totalsOf(before) };
  });
}
