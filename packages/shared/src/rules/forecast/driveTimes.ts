// Driving times along a route, also where the driver strays from the legs that were measured.
import type { Point } from '../../api/fields';
import type { Task } from '../../api/work/tasks';
import { haversineM } from '../../geo';
import { isTask, type RouteStop } from '../routeSteps';
import type { RouteSituation } from './situation';

/** 25 km/h as the crow flies: town driving. */
const USUAL_S_PER_M = 0.144;
/** Shorter legs say more about one-way streets than about speed. */
const MIN_SAMPLE_M = 1000;

/** A drive to a task is known by that task, and a drive back by the task that it leaves. */
type From = (Point & { id?: string }) | null;
const returnKey = (kind: string, fromTaskId?: string | null) =>
  `${kind} ${fromTaskId ?? ''}`;

interface MeasuredLeg {
  seconds: number;
  from: Point;
  to: Point;
}

function measuredLegs({ route, tasks, driver, origin }: RouteSituation) {
  const byId = new Map<string, Task>();
  for (const task of tasks) byId.set(task.id, task);
  const measured = new Map<string, MeasuredLeg>();
  const note = (key: string, seconds: number, from?: From, to?: From) =>
    from && to && measured.set(key, { seconds, from, to });

  const beforeReloads = new Set<string | null>();
  for (const { kind, fromTaskId, durationS } of route?.returnLegs ?? []) {
    const noted = note(
      returnKey(kind, fromTaskId),
      durationS,
      fromTaskId ? byId.get(fromTaskId) : driver.startPlace,
      kind === 'end' ? driver.endPlace : driver.startPlace
    );
    if (noted && kind === 'reload') beforeReloads.add(fromTaskId);
  }
  let previous: From | undefined = origin ?? driver.startPlace;
  for (const { taskId, durationS } of route?.legs ?? []) {
    const task = byId.get(taskId);
    note(taskId, durationS, previous, task);
    previous = beforeReloads.has(taskId) ? driver.startPlace : task;
  }
  return measured;
}

/** As the crow flies. */
function secondsPerMetre(legs: Iterable<MeasuredLeg>) {
  let [totalS, totalM] = [0, 0];
  for (const { seconds, from, to } of legs) {
    totalS += seconds;
    totalM += haversineM(from, to);
  }
  return totalM >= MIN_SAMPLE_M ? totalS / totalM : USUAL_S_PER_M;
}

/**
 * Gives the seconds from any point to a stop, or without one to the end place.
 * From nowhere known, it gives the stop's own leg.
 */
export function driveTimes(situation: RouteSituation) {
  const { driver } = situation;
  const measured = measuredLegs(situation);
  let sPerM: number | undefined;

  function drive(key: string, from: From, to: Point | null) {
    if (!to) return 0;
    const leg = measured.get(key);
    const seconds = leg?.seconds ?? 0;
    if (!from || (leg?.from === from && leg.to === to))
      return Math.round(seconds);
    const crowM = leg ? haversineM(leg.from, leg.to) : 0;
    const awayM = haversineM(from, to);
    if (awayM < crowM) return Math.round((seconds * awayM) / crowM);
    sPerM ??= secondsPerMetre(measured.values());
    return Math.round(seconds + (awayM - crowM) * sPerM);
  }

  return (from: From, to?: RouteStop) => {
    if (!to) return drive(returnKey('end', from?.id), from, driver.endPlace);
    return isTask(to)
      ? drive(to.id, from, to)
      : drive(returnKey('reload', from?.id), from, driver.startPlace);
  };
}

export type DriveTimes = ReturnType<typeof driveTimes>;
