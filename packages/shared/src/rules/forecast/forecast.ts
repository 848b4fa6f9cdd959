// The rest of a driver's day, step by step, given how it has gone so far.
import type { RouteStep } from '../../api/work/routes';
import { isTask, stepOf, withoutBreak } from '../routeSteps';
import { loadsOf, type Load } from './cargo';
import { millisAt, secondsPastDue } from './itinerary';
import { isRouteOver, progressOf, type RouteSituation } from './situation';
import { openTimetable, type VehicleStart } from './vehicleStart';

export interface Arrival {
  /** Never before the window opens. */
  atMs: number;
  /** Past the last window's end; 0 when on time. */
  lateS: number;
}

/** After the step before it, the van drives, then waits, then works from `startMs` to `endMs`. */
export type ForecastStep = (RouteStep | { kind: 'end' }) & {
  driveMs: number;
  waitMs: number;
  startMs: number;
  endMs: number;
  lateS: number;
  /** In the van after this step. */
  aboard: Load;
};

export interface Forecast {
  /** The task under way, each waiting stop, the break, and the way to the end place if there is one. */
  steps: ForecastStep[];
  /** For each task not yet reached, by id. A drive from nowhere known has none. */
  arrivals: Map<string, Arrival>;
  /** How long ago the driver should have reached the task that they are on the way to. */
  overdueS: number;
  /** Past the end of the working hours, and past the longest day. */
  overtimeS: number;
  excessDayS: number;
  /** Aboard as the present trip leaves, and the most from then on. */
  tripLoad: Load;
  peakLoad: Load;
}

function stepsUnderWay(
  { current, freeMs }: VehicleStart,
  nowMs: number,
  aboard: Load
): ForecastStep[] {
  if (!current) return [];
  const { task, leftMs, dueMs, startMs } = current;
  const arrivalMs = Math.min(startMs, Math.max(nowMs, dueMs ?? leftMs));
  return [
    {
      ...stepOf(task),
      driveMs: arrivalMs - leftMs,
      waitMs: startMs - arrivalMs,
      startMs,
      endMs: freeMs,
      lateS: secondsPastDue(task, startMs),
      aboard,
    },
  ];
}

/** A route whose day is over has loads, but no steps. */
export function forecastRoute(
  situation: RouteSituation,
  progress = progressOf(situation)
): Forecast {
  const { date, nowMs, driver, tasks } = situation;
  const { begun, waiting } = progress;
  const { ahead, ...loads } = loadsOf(progress, tasks);
  const arrivals = new Map<string, Arrival>();
  const nothingAhead = {
    ...loads,
    steps: [],
    arrivals,
    overdueS: 0,
    overtimeS: 0,
    excessDayS: 0,
  };
  if (isRouteOver(situation)) return nothingAhead;
  const { start, time } = openTimetable(situation, begun);
  const { current } = start;
  if (!current && waiting.length === 0) return nothingAhead;

  const timing = time(waiting);
  const steps = stepsUnderWay(start, nowMs, ahead[0]!);
  const midnightMs = millisAt(date, 0);
  for (const step of timing.steps) {
    const { kind, index } = step;
    const stop = waiting[index];
    if (!stop && !driver.endPlace) break;
    const isStop = kind === 'stop' || kind === 'reload';
    const driveMs = Math.round(step.drive * 1000);
    const waitMs = Math.round(step.wait * 1000);
    const startMs = midnightMs + Math.round(step.start * 1000);
    const endMs = midnightMs + Math.round(step.end * 1000);
    const lateS = Math.ceil(Math.round(step.lateness * 1000) / 1000);
    const aboard = ahead[index + Number(isStop)]!;
    // A task's step is written out, because a spread is slow and Best driver makes thousands of these.
    steps.push(
      isStop && isTask(stop!)
        ? {
            kind: 'task',
            taskId: stop.id,
            driveMs,
            waitMs,
            startMs,
            endMs,
            lateS,
            aboard,
          }
        : {
            driveMs,
            waitMs,
            startMs,
            endMs,
            lateS,
            aboard,
            ...(isStop ? stepOf(stop!) : { kind }),
          }
    );
  }

  for (const step of steps) {
    if (step.kind === 'task')
      arrivals.set(step.taskId, { atMs: step.startMs, lateS: step.lateS });
  }
  const dueMs = current?.task.state === 'en_route' ? current.dueMs : null;
  if (current && dueMs === null) arrivals.delete(current.task.id);
  return {
    ...loads,
    steps,
    arrivals,
    overdueS: Math.max(0, Math.round((nowMs - (dueMs ?? nowMs)) / 1000)),
    overtimeS: Math.ceil(timing.overtime),
    excessDayS: Math.ceil(timing.excessDuration),
  };
}

/** The steps with the break where the forecast has it, if it has one. */
export function stepsWithBreak(steps: readonly RouteStep[], ahead: Forecast) {
  const placed: RouteStep[] = withoutBreak(steps);
  const breakAt = ahead.steps.findIndex(step => step.kind === 'break');
  if (breakAt < 0) return placed;

  const next = ahead.steps[breakAt + 1];
  let reloadsBefore = ahead.steps
    .slice(0, breakAt)
    .filter(step => step.kind === 'reload').length;
  const index = placed.findIndex(step =>
    step.kind === 'reload' && next?.kind === 'reload'
      ? !step.doneAt && reloadsBefore-- === 0
      : step.kind === 'task' &&
        next?.kind === 'task' &&
        step.taskId === next.taskId
  );
  placed.splice(index < 0 ? placed.length : index, 0, { kind: 'break' });
  return placed;
}
