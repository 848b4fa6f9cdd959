// Puts a workload to the planner: who works, what stays put, and which jobs it need not try.
import type { Problem, Route, Vehicle } from '@vanward/planner';
import {
  isTask,
  type Member,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import type { Layout } from '../../../db/schema';
import { loadUsualDrivers } from '../../clients/usualDrivers';
import {
  idsOf,
  startOf,
  waitingTasksOf,
  type DayStart,
  type DriverDay,
} from '../driverDays';
import { goodsAboard, jobsIn } from '../solving/goods';
import { keepOrdinaryDays } from '../solving/ordinaryDays';
import { poseProblem } from '../solving/problem';
import { measureTravel, placesOf, type Travel } from '../solving/Travel';
import { enterStage, type PlanJob } from './job';
import { horizonOf, keepMargins, keepToRoads } from './limits';
import { stopsNamedBy } from './rearrange';
import { setAsideFrom } from './setAside';
import { tasksOf, type Workload } from './workload';

/** What a remedy allows for a reload where no chosen driver has a time set. */
const USUAL_RELOAD_MIN = 15;

/** A workload with its roads, and its clients' usual drivers. */
export interface Ground extends Workload {
  travel: Travel;
  usualDrivers: Awaited<ReturnType<typeof loadUsualDrivers>>;
}

export async function measureWorkload(
  job: PlanJob,
  workload: Workload
): Promise<Ground> {
  const { context, moment, signal } = job;
  const travel = await measureTravel(
    context.roads,
    {
      starts: workload.days.map(day => startOf(day, moment)),
      tasks: tasksOf(workload),
    },
    { signal, onProgress: enterStage(job, 'roads') }
  );
  const usualDrivers = await loadUsualDrivers(
    context.db,
    workload.firm.id,
    tasksOf(workload),
    job.request.date
  );
  return { ...workload, travel, usualDrivers };
}

/** The stops that keep their driver and order. A drop that was handed over after its pickup does, and so do goods with a driver who is off. */
function keptStops(
  { request }: PlanJob,
  { closedPickups }: Workload,
  start: DayStart
): RouteStop[] {
  const { day } = start;
  if (request.scope === 'unassigned') return day.waiting;
  const tasks = waitingTasksOf(day);
  const stranded = day.driver.off
    ? goodsAboard(start, tasks).map(({ task }) => task)
    : [];
  const wasHandedOver = ({ pickupId, driverId }: Task) =>
    closedPickups.has(pickupId) &&
    closedPickups.get(pickupId)!.driverId !== driverId;
  const stays = (task: Task) =>
    task.locked || wasHandedOver(task) || stranded.includes(task);
  const kept = new Set(
    jobsIn(tasks)
      .filter(job => job.some(stays))
      .flat()
  );
  return tasks.filter(task => kept.has(task));
}

/** A driver who does not reload makes only the reloads that were put in by hand, so their van takes no further load. */
function limitReloads(van: Vehicle, driver: Member, kept: RouteStop[]) {
  if (driver.reloadMin !== null) return;
  if (kept.every(isTask)) van.reload = undefined;
  else van.full = true;
}

/** A route that gains nothing keeps the reloads that were put in by hand, needed or not. */
const losesOnlyReloads = (before: RouteStop[], after: RouteStop[]) =>
  after.length < before.length &&
  idsOf(before.filter(isTask)).join() === idsOf(after.filter(isTask)).join();

/** With `standing`, the routes of an earlier plan are locked as they are. */
export function poseWorkload(job: PlanJob, ground: Ground, standing?: Layout) {
  const { request, moment } = job;
  const { days, travel } = ground;
  const everything = new Map(tasksOf(ground).map(task => [task.id, task]));
  const allStarts = days.map(day => startOf(day, moment));
  const kept = new Map(
    allStarts.map(start => [start.day, keptStops(job, ground, start)])
  );
  const lockedOf = (day: DriverDay) =>
    standing
      ? stopsNamedBy(standing[day.driver.id]!, everything)
      : kept.get(day)!;

  const starts = allStarts.filter(({ day }) => !day.driver.off);
  const working = starts.map(start => start.day);
  const aboard = starts.flatMap(start =>
    goodsAboard(start, waitingTasksOf(start.day)).map(({ task }) => task)
  );
  const isRoadless = keepToRoads(travel, working, [
    ...[...kept.values()].flat().filter(isTask),
    ...aboard,
    ...allStarts.flatMap(placesOf),
  ]);
  const bound = new Set([...days.flatMap(lockedOf), ...aboard]);
  const free = jobsIn([...everything.values()]).filter(
    tasks => !tasks.some(task => bound.has(task))
  );
  const setAside = setAsideFrom(free, ground, isRoadless);
  const aside = new Set([
    ...setAside.flatMap(({ tasks }) => tasks),
    // A driver who is off has no vehicle to lock their stops to.
    ...days.filter(day => day.driver.off).flatMap(lockedOf),
  ]);
  const tasks = [...everything.values()].filter(task => !aside.has(task));

  const posed = poseProblem(travel, {
    ...moment,
    date: request.date,
    starts,
    tasks,
    usualDrivers: ground.usualDrivers,
  });
  keepMargins(posed);
  keepOrdinaryDays(posed);
  const reloadMin =
    days.find(day => day.driver.reloadMin !== null)?.driver.reloadMin ??
    USUAL_RELOAD_MIN;
  posed.problem.vehicles.forEach((van, vehicle) => {
    const day = working[vehicle]!;
    const { startPlace } = day.driver;
    limitReloads(van, day.driver, lockedOf(day));
    van.locked = posed.routeOf(vehicle, lockedOf(day));
    if (!standing) van.current = posed.routeOf(vehicle, day.waiting);
    if (startPlace)
      van.possibleReload = {
        place: travel.placeOf(startPlace),
        duration: reloadMin * 60,
      };
  });
  const choices: Pick<Problem, 'goal' | 'horizon'> = {
    goal: request.goal === 'even_work' ? 'even-work' : 'least-driving',
    horizon: horizonOf(posed),
  };

  return {
    ...posed,
    problem: { ...posed.problem, ...choices },
    setAside,
    /** The day of each vehicle, with its route. */
    daysWith: (routes: Route[]) =>
      working.map((day, vehicle): DriverDay => {
        const [before, after] = [
          posed.stopsOf(posed.routeOf(vehicle, lockedOf(day))),
          posed.stopsOf(routes[vehicle]!),
        ];
        return {
          ...day,
          waiting: losesOnlyReloads(before, after) ? before : after,
        };
      }),
    /** Every chosen driver's day, given those of the vehicles. */
    allDays: (planned: DriverDay[]) =>
      days.map(
        day =>
          planned[working.indexOf(day)] ?? { ...day, waiting: lockedOf(day) }
      ),
  };
}
export type PosedWorkload = ReturnType<typeof poseWorkload>;
