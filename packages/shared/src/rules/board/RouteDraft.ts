// One route while a change rearranges it.
import type { Member } from '../../api/people/team';
import type { Move, RouteStep } from '../../api/work/routes';
import type { Task } from '../../api/work/tasks';
import { t } from '../../i18n/translate';
import { findDropBeforePickup } from '../checkRoute';
import type { Moment } from '../forecast/situation';
import {
  isSameOrder,
  isTask,
  isWaiting,
  RELOAD,
  stepOf,
  stopsIn,
  taskIdsOf,
  withBegunFirst,
  withoutIdleReloads,
  type RouteStop,
} from '../routeSteps';
import { isOpen } from '../taskStates';
import { canReload, driverOn } from '../workingDay';
import type { Board, BoardRoute } from './board';
import { ChangeRefusal, staleRoute } from './ChangeRefusal';
import type { PlaceFinder } from './findPlace';

/** What bears on the place of a task for which none is named. */
interface Placing {
  otherHalf?: Task;
  /** It only follows its other half, and so stays beside it if it can. */
  follows?: boolean;
  /** Its goods are still at the depot. */
  needsLoading?: boolean;
  /** Its place among the waiting stops so far, which it keeps if it can. */
  formerIndex?: number;
}

const isReload = (stop?: RouteStop) => !!stop && !isTask(stop);
const isWaitingReload = (stop?: RouteStop) =>
  isReload(stop) && isWaiting(stop!);
const hasWindow = (task?: Task) => !!(task?.windowStart ?? task?.windowEnd);
const indexIn = (stops: readonly RouteStop[], id?: string) =>
  stops.findIndex(stop => isTask(stop) && stop.id === id);
const breakIndexIn = (steps: readonly RouteStep[]) =>
  steps.findIndex(step => step.kind === 'break');

export class RouteDraft {
  private stops: RouteStop[];
  private readonly driver?: Member;
  /** The break stays about where it was until the route is measured again. */
  private breakIndex: number;
  private mayHaveIdleReloads = false;

  constructor(
    private readonly route: BoardRoute,
    board: Board,
    private readonly moment: Moment,
    private readonly findPlace: PlaceFinder
  ) {
    const tasks = taskIdsOf(route.steps).flatMap(id => board.tasks[id] ?? []);
    this.stops = stopsIn(route.steps, tasks);
    this.driver = board.drivers[route.driverId];
    this.breakIndex = breakIndexIn(route.steps);
  }

  private get hasLeft() {
    return this.route.departedAt !== null;
  }

  /** The van has left on the trip that this task is part of. */
  hasLoaded(id: string) {
    const earlier = this.stops.slice(0, indexIn(this.stops, id) + 1);
    return this.hasLeft && !earlier.some(isWaitingReload);
  }

  get canReload() {
    const { driver, route } = this;
    return !!driver && canReload(driverOn(driver, route.date));
  }

  /** The open tasks, and the reloads that are still to be made. */
  get stopsAhead() {
    return this.stops.filter(stop =>
      isTask(stop) ? isOpen(stop.state) : isWaiting(stop)
    );
  }

  /** It stays only if a task follows it. */
  appendReload() {
    this.stops.push(RELOAD);
    this.mayHaveIdleReloads = true;
  }

  replace(task: Task) {
    const index = indexIn(this.stops, task.id);
    if (index >= 0) this.stops[index] = task;
  }

  /** Gives the place that it had among the waiting stops. */
  remove(id: string) {
    const index = indexIn(this.stops, id);
    if (index < 0) return undefined;
    this.stops.splice(index, 1);
    this.mayHaveIdleReloads = true;
    return this.stops.slice(0, index).filter(isWaiting).length;
  }

  insertAt(task: Task, place: Pick<Move, 'beforeTaskId' | 'beforeReload'>) {
    let index = place.beforeTaskId
      ? indexIn(this.stops, place.beforeTaskId)
      : this.stops.length;
    if (index < 0) throw staleRoute();
    if (place.beforeReload && isWaitingReload(this.stops[index - 1])) index--;
    this.stops.splice(index, 0, task);
  }

  has(id: string) {
    return indexIn(this.stops, id) >= 0;
  }

  /** A van that has left goes back for new goods, if its driver reloads. */
  private planReload() {
    if (this.canReload && !this.stops.some(isWaitingReload))
      this.stops.push(RELOAD);
  }

  private rangeFor(task: Task, waiting: RouteStop[], placing: Placing) {
    const { otherHalf, follows, needsLoading, formerIndex } = placing;
    let [first, last] = [0, waiting.length];
    if (needsLoading && this.hasLeft) first = waiting.findIndex(isReload) + 1;
    if (formerIndex !== undefined && (task.load > 0 || task.weight > 0)) {
      first = waiting.slice(0, formerIndex).findLastIndex(isReload) + 1;
      const tripLength = waiting.slice(first).findIndex(isReload);
      if (tripLength >= 0) last = first + tripLength;
    }
    const half = indexIn(waiting, otherHalf?.id);
    const isDrop = task.pickupId !== null;
    if (half >= 0 && isDrop) first = Math.max(first, half + 1);
    if (half >= 0 && !isDrop) last = Math.min(last, half);
    const usual = formerIndex ?? (follows && isDrop ? first : last);
    return { first, last, usual: Math.max(first, Math.min(usual, last)) };
  }

  /** With a window, the task goes where it is on time, and without one at the end. */
  place(task: Task, placing: Placing = {}) {
    const { route, driver, moment, stops } = this;
    const { otherHalf } = placing;
    if (placing.needsLoading && this.hasLeft) this.planReload();
    const waiting = stops.filter(isWaiting);
    const range = this.rangeFor(task, waiting, placing);
    const drop =
      otherHalf?.pickupId && !this.has(otherHalf.id) ? otherHalf : undefined;

    let index = range.usual;
    if (driver && (hasWindow(task) || hasWindow(drop))) {
      const situationOf = () => ({
        ...moment,
        date: route.date,
        driver,
        tasks: stops.filter(isTask),
        route: { ...route, steps: stops.map(stepOf) },
      });
      index = this.findPlace(situationOf, waiting, { task, drop }, range);
    }
    const next = waiting[index];
    stops.splice(next ? stops.indexOf(next) : stops.length, 0, task);
  }

  /** Moves a task whose window or pair has changed, if its place no longer suits it. */
  review(task: Task, otherHalf?: Task) {
    this.replace(task);
    const { stops, mayHaveIdleReloads } = this;
    this.stops = [...stops];
    const formerIndex = this.remove(task.id);
    this.place(task, { otherHalf, formerIndex });
    if (indexIn(this.stops.filter(isWaiting), task.id) === formerIndex)
      Object.assign(this, { stops, mayHaveIdleReloads });
  }

  /** The reloads that were made are the first of `steps`, and stay if it has too few. Gives the waiting tasks that it leaves out. */
  reorder(steps: readonly RouteStep[]) {
    const named = new Set(taskIdsOf(steps));
    const isLeftOut = (task: Task) => isWaiting(task) && !named.has(task.id);
    const tasks = this.stops.filter(isTask);
    const reloads = this.stops.filter(isReload);
    const made = reloads.filter(reload => !isWaiting(reload));
    const ordered = stopsIn(
      steps,
      tasks.filter(task => !isLeftOut(task))
    ).map(stop => (isTask(stop) ? stop : (made.shift() ?? RELOAD)));
    const addsReload = ordered.filter(isReload).length > reloads.length;
    if (addsReload && !this.driver?.startPlace) {
      throw new ChangeRefusal(
        'no_start_place',
        () => t('Give this driver a start place before adding a reload'),
        'orders'
      );
    }
    this.stops = [...ordered, ...made];
    this.breakIndex = breakIndexIn(steps);
    this.mayHaveIdleReloads = false;
    return tasks.filter(isLeftOut);
  }

  /** The route as it now is: the same object if its order is. */
  finish(): BoardRoute {
    const { route } = this;
    const drop = findDropBeforePickup(this.stops);
    if (drop) {
      throw new ChangeRefusal(
        'drop_before_pickup',
        () => t('“{task}” cannot come before its pickup', { task: drop.title }),
        'beforeTaskId'
      );
    }
    if (isSameOrder(this.stops.map(stepOf), route.steps)) return route;
    const stops = withoutIdleReloads(withBegunFirst(this.stops), {
      hasLeft: this.hasLeft,
      awaitsTasks: !this.mayHaveIdleReloads,
    });
    const steps: RouteStep[] = stops.map(stepOf);
    if (isSameOrder(steps, route.steps)) return route;
    if (this.breakIndex >= 0 && stops.some(isWaiting))
      steps.splice(this.breakIndex, 0, { kind: 'break' });
    return { ...route, steps, version: route.version + 1 };
  }
}
