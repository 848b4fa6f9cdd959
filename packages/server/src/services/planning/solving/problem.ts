// Turns drivers and tasks into the planner's problem, and its routes back into stops.
import {
  RELOAD as RELOAD_STEP,
  type Interval,
  type Problem,
  type Route,
  type Stop,
  type Vehicle,
} from '@vanward/planner';
import {
  isTask,
  RELOAD,
  type Moment,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import type { DayStart } from '../driverDays';
import { driveSeconds, wholeSecondsInto } from './clock';
import { amountsOf, goodsAboard, jobsIn, loadOfJob } from './goods';
import { termsOf } from './terms';
import type { Travel } from './Travel';
import { poseVehicle, skillKeys } from './vehicles';

interface Question extends Moment {
  date: string;
  /** Vehicle `i` of the problem is start `i`. */
  starts: DayStart[];
  /** Stop `i` of the problem is task `i`. */
  tasks: Task[];
  /** By client, the driver who gets their stops where that adds little driving. */
  usualDrivers?: Map<unknown, string | null>;
}

type Fleet = Omit<Problem, 'stops'>;

interface PosedStop extends Stop {
  windows: Interval[];
}

/** The driving that is worth spending to serve one door in one visit. */
const DOOR_COST_S = 900;

/** By task id. */
function poseGoods(
  tasks: Task[],
  aboard: ReturnType<typeof goodsAboard>[],
  indexes: Map<string, number>
) {
  const goods = new Map<string, Partial<PosedStop>>();
  for (const job of jobsIn(tasks)) {
    const [{ id, type }, drop] = job as [Task, Task?];
    const amounts = amountsOf(loadOfJob(job));
    goods.set(
      id,
      type === 'pickup'
        ? { pickup: amounts, drop: drop && indexes.get(drop.id) }
        : { delivery: amounts }
    );
  }
  aboard.forEach((held, vehicle) => {
    for (const { task, load, thisTrip } of held)
      goods.set(task.id, {
        delivery: amountsOf(load),
        aboard: vehicle,
        thisTrip,
      });
  });
  return goods;
}

/** A window without a start opens when a van would usually reach it, so that it draws no one out early. */
function poseWindows(windows: Interval[], place: number, fleet: Fleet) {
  const usualArrivals = fleet.vehicles.map(
    van => van.hours.from + driveSeconds(fleet, van, van.start, place)
  );
  return windows.map(({ from, to }) =>
    Number.isFinite(from)
      ? { from, to: Math.max(from, to) }
      : { from: Math.min(to, ...usualArrivals), to }
  );
}

const isTimed = (task: Task) =>
  termsOf(task).windows.some(
    ({ from, to }) => from > -Infinity || to < Infinity
  );

/** The van's usual start, or sooner if it could not otherwise be at one of these stops as it opens. */
const departureFor = (stops: PosedStop[], van: Vehicle, fleet: Fleet) =>
  Math.min(
    van.hours.from,
    ...stops.map(
      stop =>
        stop.windows[0]!.from - driveSeconds(fleet, van, van.start, stop.place)
    )
  );

const asAssigned = (task: Task): Task =>
  task.state === 'assigned' ? task : { ...task, state: 'assigned' };

export function poseProblem(travel: Travel, question: Question) {
  const { date, timezone, starts, tasks } = question;
  const indexes = new Map(tasks.map((task, index) => [task.id, index]));
  const drivers = new Map<unknown, number>(
    starts.map(({ day }, vehicle) => [day.driver.id, vehicle])
  );
  const aboard = starts.map(start => goodsAboard(start, tasks));
  const vehicles = starts.map((start, vehicle) =>
    poseVehicle(
      start,
      aboard[vehicle]!.map(({ task }) => task),
      travel,
      timezone
    )
  );
  const fleet = { profiles: travel.profiles, vehicles };

  const goods = poseGoods(tasks, aboard, indexes);
  const stops = tasks.map((task): PosedStop => {
    const { service, windows, release, promised } = termsOf(task);
    const place = travel.placeOf(task);
    return {
      place,
      service,
      windows: poseWindows(windows, place, fleet),
      release,
      skills: skillKeys(task.skills),
      priority: task.priority === 'urgent' ? 1 : 0,
      required: promised,
      preferredVehicle: drivers.get(question.usualDrivers?.get(task.clientId)),
      ...goods.get(task.id),
    };
  });

  const timed = stops.filter((_, index) => isTimed(tasks[index]!));
  vehicles.forEach((van, index) => {
    const earliest = wholeSecondsInto(date, starts[index]!.earliestMs);
    van.hours.from = Math.max(earliest, departureFor(timed, van, fleet));
  });

  return {
    ...question,
    travel,
    problem: { ...fleet, stops, doorCost: DOOR_COST_S },
    /** It passes over other tasks, and reloads that the vehicle cannot make. */
    routeOf: (vehicle: number, waiting: RouteStop[]): Route =>
      waiting
        .filter(stop => isTask(stop) || vehicles[vehicle]!.reload)
        .flatMap(stop =>
          isTask(stop) ? (indexes.get(stop.id) ?? []) : RELOAD_STEP
        ),
    stopsOf: (route: Route) =>
      route.map((step): RouteStop =>
        step === RELOAD_STEP ? RELOAD : asAssigned(tasks[step]!)
      ),
  };
}
export type Posed = ReturnType<typeof poseProblem>;
