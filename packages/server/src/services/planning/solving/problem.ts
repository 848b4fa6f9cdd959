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
export const DOOR_COST_S = 900;

function addGoods(
  stops: PosedStop[],
  tasks: Task[],
  aboard: ReturnType<typeof goodsAboard>[],
  indexes: Map<string, number>
) {
  const stopOf = (task: Task) => stops[indexes.get(task.id)!]!;
  for (const job of jobsIn(tasks)) {
    const stop = stopOf(job[0]!);
    const amounts = amountsOf(loadOfJob(job));
    if (job[0]!.type === 'pickup') stop.pickup = amounts;
    else stop.delivery = amounts;
    if (stop.pickup && job[1]) stop.drop = indexes.get(job[1].id);
  }
  aboard.forEach((held, vehicle) => {
    for (const { task, load, thisTrip } of held)
      Object.assign(stopOf(task), {
        delivery: amountsOf(load),
        aboard: vehicle,
        thisTrip,
      });
  });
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

  // Copying stops to a thread is slow, so each has only the fields that it needs.
  const stops = tasks.map(task => {
    const { service, windows, release, promised } = termsOf(task);
    const place = travel.placeOf(task);
    const usual = drivers.get(question.usualDrivers?.get(task.clientId));
    const stop: PosedStop = {
      place,
      service,
      windows: poseWindows(windows, place, fleet),
    };
    if (release !== undefined) stop.release = release;
    if (task.skills.length > 0) stop.skills = skillKeys(task.skills);
    if (task.priority === 'urgent') stop.priority = 1;
    if (promised) stop.required = true;
    if (usual !== undefined) stop.preferredVehicle = usual;
    return stop;
  });
  addGoods(stops, tasks, aboard, indexes);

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
        .map(stop => (isTask(stop) ? indexes.get(stop.id) : RELOAD_STEP))
        .filter(step => step !== undefined),
    stopsOf: (route: Route) =>
      route.map((step): RouteStop =>
        step === RELOAD_STEP ? RELOAD : asAssigned(tasks[step]!)
      ),
  };
}
export type Posed = ReturnType<typeof poseProblem>;
