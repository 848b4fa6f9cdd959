// A route's reloads and break as its lists show them, and what confirming a reload does.
import type { MadeReload } from '../api/driving/actions';
import type { RouteStep } from '../api/work/routes';
import type { Task } from '../api/work/tasks';
import { loadedAtDepot } from './forecast/cargo';
import {
  stepsWithBreak,
  type Forecast,
  type ForecastStep,
} from './forecast/forecast';
import { isWaiting, stepOf, stopsIn, type Reload } from './routeSteps';

interface Placed {
  /** The task that follows it. Null at the route's end. */
  beforeTaskId: string | null;
  /** Missing for a reload that is made, or whose day is over. */
  expected?: ForecastStep;
}

export interface ListedReload extends Placed, Reload {
  /** Counted from 1 along the route. */
  number: number;
  /** The tasks whose goods it takes aboard. */
  toLoad: Task[];
}

export type ReloadOrBreak = ListedReload | (Placed & { kind: 'break' });

export const reloadsIn = (steps: readonly RouteStep[]) =>
  steps.filter(step => step.kind === 'reload');

/** In route order. Without a forecast there are no times, and no break. */
export function reloadsAndBreak(
  steps: readonly RouteStep[],
  tasks: readonly Task[],
  forecast?: Forecast
): ReloadOrBreak[] {
  const byId = new Map(tasks.map(task => [task.id, task]));
  const known = stopsIn(steps, tasks).map(stepOf);
  const ahead = (kind: ForecastStep['kind']) =>
    forecast?.steps.filter(step => step.kind === kind) ?? [];
  const reloadsAhead = ahead('reload');
  const listed: ReloadOrBreak[] = [];
  let number = reloadsIn(known).length;
  let beforeTaskId: string | null = null;
  let trip: Task[] = [];

  // From the end, so that each knows what follows it.
  for (const step of (forecast
    ? stepsWithBreak(known, forecast)
    : known
  ).reverse()) {
    if (step.kind === 'task') {
      beforeTaskId = step.taskId;
      trip.unshift(byId.get(step.taskId)!);
    } else if (step.kind === 'break') {
      listed.unshift({ ...step, beforeTaskId, expected: ahead('break')[0] });
    } else {
      listed.unshift({
        ...step,
        beforeTaskId,
        expected: step.doneAt ? undefined : reloadsAhead.pop(),
        number: number--,
        toLoad: loadedAtDepot(trip, tasks),
      });
      trip = [];
    }
  }
  return listed;
}

/**
 * The steps once the driver has confirmed that reload, or the same list if
 * they had. One that dispatch took out meanwhile comes back, since it was made.
 */
export function withReloadMade(
  steps: RouteStep[],
  tasks: readonly Task[],
  { number, at }: Pick<MadeReload, 'number' | 'at'>
): RouteStep[] {
  const made = reloadsIn(steps).filter(reload => reload.doneAt);
  if (made.length >= number || made.at(-1)?.doneAt === at) return steps;

  const planned = reloadsIn(steps).find(isWaiting);
  const reload: Reload = { kind: 'reload', doneAt: at };
  const next = [...steps];
  if (planned) {
    next[steps.indexOf(planned)] = reload;
    return next;
  }
  const waitingIds = new Set(tasks.filter(isWaiting).map(task => task.id));
  const lastBegun = steps.findLastIndex(step =>
    step.kind === 'task' ? !waitingIds.has(step.taskId) : step.kind === 'reload'
  );
  next.splice(lastBegun + 1, 0, reload);
  return next;
}
