// Keeps time free for a day's tasks that have no driver yet, since they are promises too.
import {
  forecastRoute,
  missingSkills,
  secondsInto,
  timesOf,
  type Moment,
  type Task,
} from '@vanward/shared';
import type { Interval } from '@vanward/shared/schedule';
import { sumOf } from '../learning/estimate';
import { situationOf, type DriverDay } from '../planning/driverDays';
import { hoursOf } from './hours';

/** Until a task is planned, its drive is not known. */
const ASSUMED_DRIVE_S = 5 * 60;
/** Windows are widened to these steps, so that a day has few different ones. */
const STEP_S = 15 * 60;

const overlapOf = (a: Interval, b: Interval) =>
  Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

/** The tasks, summed by their skills and the period in which they must be begun. */
function needsOf(tasks: Task[]) {
  const needs = new Map<
    string,
    Interval & { skills: string[]; seconds: number; longestS: number }
  >();
  for (const task of tasks) {
    const { windows, service } = timesOf(task);
    const from = Math.floor(windows[0]!.from / STEP_S) * STEP_S;
    const to = Math.ceil(windows.at(-1)!.to / STEP_S) * STEP_S;
    const key = [from, to, ...task.skills].join();
    const { seconds = 0, longestS = 0 } = needs.get(key) ?? {};
    needs.set(key, {
      from,
      to,
      skills: task.skills,
      seconds: seconds + ASSUMED_DRIVE_S + service,
      longestS: Math.max(longestS, service),
    });
  }
  return [...needs.values()];
}

/** Gives the seconds of a period in which the driver is at work with nothing to do. */
function idleTimeOf(day: DriverDay, moment: Moment) {
  const at = (ms: number) => secondsInto(day.date, ms);
  const hours = hoursOf(day, moment.timezone);
  const now = at(moment.nowMs);
  const busy = forecastRoute(situationOf(day, moment)).steps.map(step => ({
    from: at(step.startMs - step.driveMs),
    to: at(step.endMs),
  }));
  return ({ from, to }: Interval) => {
    const period = {
      from: Math.max(from, hours.from, now),
      to: Math.min(to, hours.to),
    };
    return (
      overlapOf(period, period) - sumOf(busy, step => overlapOf(step, period))
    );
  };
}

/** Gives the test of whether a driver can be kept busy through a period, and those tasks still be done. */
export function roomForUnplanned(
  days: DriverDay[],
  tasks: Task[],
  moment: Moment
) {
  const needs = needsOf(tasks);
  const idleTimes =
    needs.length > 0 ? days.map(day => idleTimeOf(day, moment)) : [];
  const margins = needs.map(need => {
    const period = {
      from: need.from - ASSUMED_DRIVE_S,
      to: need.to + need.longestS,
    };
    const able = days.filter(
      day => missingSkills(need, day.driver).length === 0
    );
    const rivals = needs.filter(
      other =>
        other.from >= need.from &&
        other.to <= need.to &&
        missingSkills(need, other).length === 0
    );
    const spareS =
      sumOf(able, day => idleTimes[days.indexOf(day)]!(period)) -
      sumOf(rivals, rival => rival.seconds);
    return { period, able, spareS };
  });
  return (day: DriverDay, busy: Interval) =>
    margins.every(
      ({ period, able, spareS }) =>
        overlapOf(busy, period) <= Math.max(0, spareS) || !able.includes(day)
    );
}
