// A driver's day as one of the planner's vehicles.
import type { UnderWay, Vehicle } from '@vanward/planner';
import {
  breakIn,
  isTask,
  loadsOf,
  secondsInto,
  workingDay,
  type Point,
  type Task,
} from '@vanward/shared';
import type { DayStart } from '../driverDays';
import { wholeSecondsInto } from './clock';
import { amountsOf } from './goods';
import type { Travel } from './Travel';

/** Letter case and order tell no two lists of skills apart. */
export const skillKeys = (skills: string[]) =>
  skills.map(skill => skill.toLowerCase()).sort();

/** New deliveries count as aboard since the trip began, so they must fit beside the most that it has held. */
function underWayOf(
  { day, departedMs, loadedMs }: DayStart,
  aboard: Task[]
): UnderWay | undefined {
  if (departedMs === null) return undefined;
  const { peakLoad, ahead } = loadsOf({ begun: day.begun, waiting: aboard }, [
    ...day.tasks,
    ...aboard,
  ]);
  return {
    since: Math.floor(secondsInto(day.date, departedMs)),
    loadedAt: secondsInto(day.date, loadedMs ?? departedMs),
    loaded: amountsOf(peakLoad),
    collected: amountsOf(ahead.at(-1)!),
  };
}

/** A reload that was put in by hand counts as leave to reload. As on the board, it takes no time. */
export function poseVehicle(
  start: DayStart,
  aboard: Task[],
  travel: Travel,
  timezone: string
): Vehicle {
  const { day, freeMs } = start;
  const { driver, date, waiting } = day;
  const { startPlace, reloadMin, maxDayMin } = driver;
  const working = workingDay(driver, date, timezone);
  const { endMs } = working;
  const placeOf = (point: Point | null) =>
    point ? travel.placeOf(point) : undefined;
  const reloads = startPlace && (reloadMin !== null || !waiting.every(isTask));
  return {
    profile: travel.profileOf(day),
    start: placeOf(start.place),
    end: placeOf(driver.endPlace),
    hours: {
      from: wholeSecondsInto(date, freeMs),
      to: endMs ? wholeSecondsInto(date, Math.max(freeMs, endMs)) : Infinity,
    },
    break: breakIn(working, date),
    maxDuration: maxDayMin ? maxDayMin * 60 : undefined,
    capacity: [driver.capacity ?? Infinity, driver.maxWeight ?? Infinity],
    skills: skillKeys(driver.skills),
    reload: reloads
      ? { place: travel.placeOf(startPlace), duration: (reloadMin ?? 0) * 60 }
      : undefined,
    underWay: underWayOf(start, aboard),
  };
}
