// A route at one moment: what has been done, and what lies ahead.
import type { Position } from '../../api/driving/locations';
import type { Point } from '../../api/fields';
import type { Member } from '../../api/people/team';
import type { Route } from '../../api/work/routes';
import type { Task } from '../../api/work/tasks';
import { dateIn, instantAt, toMillis } from '../../time';
import {
  isBegun,
  isTask,
  isWaiting,
  stopsIn,
  type RouteStop,
} from '../routeSteps';
import { isActive } from '../taskStates';
import { workingDay } from '../workingDay';

/** The present, and the organisation's zone. */
export interface Moment {
  nowMs: number;
  timezone: string;
}

export interface RouteSituation extends Moment {
  date: string;
  driver: Member;
  /** Every task of the route, closed ones too. */
  tasks: readonly Task[];
  /** Its legs may be those of an earlier order, while it is measured again. */
  route?: Pick<Route, 'steps' | 'legs' | 'returnLegs' | 'departedAt'>;
  position?: Pick<Position, 'lat' | 'lng' | 'at'> | null;
  /** Where the van is taken to be, when the legs are measured from there and not from the start place. */
  origin?: Point;
}

const isUnderWay = (stop: RouteStop) => isTask(stop) && isActive(stop.state);

/** When the driver last took a step at a stop that is begun. */
export const workedAt = (stop: RouteStop) =>
  toMillis(isTask(stop) ? stop.stateAt : stop.doneAt!);

/** `begun` is in the order in which it was worked, so a task under way comes last. */
export const splitStops = (stops: readonly RouteStop[]) => ({
  begun: stops
    .filter(isBegun)
    .sort(
      (a, b) =>
        Number(isUnderWay(a)) - Number(isUnderWay(b)) ||
        workedAt(a) - workedAt(b)
    ),
  waiting: stops.filter(isWaiting),
});

export type RouteProgress = ReturnType<typeof splitStops>;

/** A task that failed before anyone set off for it has no leg, and is left out. */
export function progressOf({ route, tasks }: RouteSituation) {
  const wasDrivenTo = (task: Task) =>
    task.state !== 'failed' || route?.legs.some(leg => leg.taskId === task.id);
  return splitStops(stopsIn(route?.steps ?? [], tasks.filter(wasDrivenTo)));
}

/** The date is past, and so is any night shift that began on it. */
export const isDayOver = (driver: Member, date: string, moment: Moment) =>
  date < dateIn(moment.nowMs, moment.timezone) &&
  moment.nowMs > (workingDay(driver, date, moment.timezone).endMs ?? 0);

export const isRouteOver = (situation: RouteSituation) =>
  isDayOver(situation.driver, situation.date, situation) &&
  !situation.tasks.some(isUnderWay);

/** A route that is over is planned as if its day were about to begin. */
export const forPlanning = (situation: RouteSituation): RouteSituation =>
  isRouteOver(situation)
    ? {
        ...situation,
        nowMs: toMillis(instantAt(situation.date, '00:00', situation.timezone)),
        driver: { ...situation.driver, onShift: false },
      }
    : situation;
