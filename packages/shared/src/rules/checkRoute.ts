// The checks of a route: the order that none may have, and the limits that only a dispatcher may break.
import { isSameSkill } from '../api/fields';
import type { Member } from '../api/people/team';
import type { Task } from '../api/work/tasks';
import { toMillis } from '../time';
import { forecastRoute } from './forecast/forecast';
import { timesOf } from './forecast/itinerary';
import {
  progressOf,
  workedAt,
  type RouteProgress,
  type RouteSituation,
} from './forecast/situation';
import type { BrokenLimit } from './limits';
import { isTask, isWaiting, untilReload, type RouteStop } from './routeSteps';
import { isOpen } from './taskStates';
import { canReload, driverOn } from './workingDay';

/** A waiting drop that stands above its waiting pickup. No change may leave one. */
export function findDropBeforePickup(stops: readonly RouteStop[]) {
  const drops = new Map<string, Task>();
  for (const stop of stops.filter(isWaiting).filter(isTask)) {
    if (drops.has(stop.id)) return drops.get(stop.id);
    if (stop.pickupId) drops.set(stop.pickupId, stop);
  }
  return undefined;
}

export const missingSkills = (
  task: Pick<Task, 'skills'>,
  driver: Pick<Member, 'skills'>
) =>
  task.skills.filter(
    skill => !driver.skills.some(held => isSameSkill(held, skill))
  );

/** When the van left on the trip that it is on, and that trip's waiting tasks. Null until it leaves. */
export function presentTrip(
  { route }: RouteSituation,
  { begun, waiting }: RouteProgress
) {
  if (!begun[0]) return null;
  const reload = begun.findLast(stop => !isTask(stop));
  const leftMs = reload
    ? workedAt(reload)
    : toMillis(route?.departedAt ?? workedAt(begun[0]));
  return { leftMs, tasks: untilReload(waiting) };
}

export const isReadyBy = ({ type, readyAt }: Task, leftMs: number) =>
  type === 'pickup' || !readyAt || toMillis(readyAt) <= leftMs;

/** Tasks in the trip that the van is on, whose goods were not ready when it left. */
function leftBehind(situation: RouteSituation, progress: RouteProgress) {
  const trip = presentTrip(situation, progress);
  return trip?.tasks.filter(task => !isReadyBy(task, trip.leftMs)) ?? [];
}

/** Those of the whole route come first. A route with no open task breaks none. */
export function checkRoute(
  situation: RouteSituation,
  forecast = forecastRoute(situation),
  progress = progressOf(situation)
): BrokenLimit[] {
  const open = situation.tasks.filter(task => isOpen(task.state));
  if (open.length === 0) return [];
  const driver = driverOn(situation.driver, situation.date);
  const { peakLoad, overtimeS, excessDayS, arrivals } = forecast;
  const broken: BrokenLimit[] = [];

  if (driver.off) broken.push({ code: 'day_off' });
  if (!canReload(driver) && !progress.waiting.every(isTask))
    broken.push({ code: 'no_reloads' });
  const excesses = [
    ['over_capacity', peakLoad.load - (driver.capacity ?? Infinity)],
    ['over_weight', peakLoad.weight - (driver.maxWeight ?? Infinity)],
    ['overtime', overtimeS],
    ['day_too_long', excessDayS],
  ] as const;
  for (const [code, amount] of excesses)
    if (amount > 0) broken.push({ code, amount });

  for (const task of open) {
    const skills = missingSkills(task, driver);
    if (skills.length > 0)
      broken.push({ code: 'skills_missing', taskId: task.id, skills });
    if (timesOf(task).clientClosed)
      broken.push({ code: 'client_closed', taskId: task.id });
  }
  for (const task of leftBehind(situation, progress))
    broken.push({ code: 'not_ready', taskId: task.id });
  for (const [taskId, { lateS }] of arrivals)
    if (lateS > 0) broken.push({ code: 'late', taskId, amount: lateS });
  return broken;
}
