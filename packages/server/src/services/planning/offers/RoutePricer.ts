// What a change to one route adds and which limits it breaks, by the board's own forecast and checks.
import {
  checkRoute,
  forecastRoute,
  forPlanning,
  isTask,
  isWaiting,
  stepOf,
  stepsWithBreak,
  type BrokenLimit,
  type Moment,
  type MovePrice,
  type RouteSituation,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import { situationWith, stopsOf, type DriverDay } from '../driverDays';
import { worseningSince, type Figures } from '../measuring/measureDay';
import type { Detours } from './Detours';

export type Place = Pick<MovePrice, 'beforeTaskId' | 'beforeReload'>;

/** That of the first of `moved`. */
export function placeIn(waiting: RouteStop[], moved: Task[]): Place {
  const isMoved = (stop: RouteStop) =>
    isTask(stop) && moved.some(task => task.id === stop.id);
  const following = waiting.slice(waiting.findIndex(isMoved) + 1);
  const next = following.find(stop => !isMoved(stop));
  const nextTask = following.find(
    (stop): stop is Task => isTask(stop) && !isMoved(stop)
  );
  return {
    beforeTaskId: nextTask?.id ?? null,
    beforeReload: next !== nextTask,
  };
}

export class RoutePricer {
  readonly day: DriverDay;
  /** The route as it stands. It lists no steps, so whatever reads it must be given the day's stops. */
  readonly situation: RouteSituation;
  private readonly figures: Figures;
  private readonly settled: Task[];
  private worsening?: ReturnType<typeof worseningSince>;

  constructor(
    readonly detours: Detours,
    moment: Moment
  ) {
    const { day } = detours;
    this.day = day;
    this.figures = detours.measure(day.waiting);
    this.settled = day.tasks.filter(task => !isWaiting(task));
    const tasks = this.settled.concat(day.waiting.filter(isTask));
    this.situation = forPlanning(
      situationWith(day, moment, { tasks, steps: [] }, this.figures)
    );
  }

  /** How much further than now it is broken. Most changes break none, and so spare the route's own forecast. */
  worseningOf(limit: BrokenLimit) {
    const { situation, day } = this;
    this.worsening ??= worseningSince({
      brokenLimits: checkRoute(situation, forecastRoute(situation, day), day),
    });
    return this.worsening(limit);
  }

  /** The day with these waiting stops: its own in their order, and any of the added ones. */
  try(waiting: RouteStop[]) {
    const { legs, returnLegs, durationS, distanceM } =
      this.detours.measure(waiting);
    const situation = {
      ...this.situation,
      tasks: this.settled.concat(waiting.filter(isTask)),
      route: { ...this.situation.route!, legs, returnLegs },
    };
    const progress = { begun: this.day.begun, waiting };
    const forecast = forecastRoute(situation, progress);
    const brokenLimits = checkRoute(situation, forecast, progress);
    const price: Omit<MovePrice, keyof Place> = {
      addedS: durationS - this.figures.durationS,
      addedM: distanceM - this.figures.distanceM,
      lateTaskIds: [],
      brokenLimits: [],
    };
    for (const limit of brokenLimits) {
      const worsening = this.worseningOf(limit);
      if (worsening > 0) price.brokenLimits.push(limit);
      if (limit.code === 'late' && worsening === limit.amount)
        price.lateTaskIds.push(limit.taskId);
    }
    return { waiting, forecast, brokenLimits, price };
  }

  /** The whole route as it would be stored. */
  stepsOf({ waiting, forecast }: Trial) {
    const stops = stopsOf({ ...this.day, waiting });
    return stepsWithBreak(stops.map(stepOf), forecast);
  }
}

export type Trial = ReturnType<RoutePricer['try']>;
