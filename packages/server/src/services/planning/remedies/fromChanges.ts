// The planner's changes of limits as adjustments to real drivers and tasks, rounded so that they hold.
import type { Change } from '@vanward/planner';
import {
  millisAt,
  MINUTE_MS,
  openTimesOf,
  toIso,
  windowsEnd,
  type Adjustment,
} from '@vanward/shared';
import { MARGIN_S } from '../plans/limits';
import type { Posed } from '../solving/problem';

const STEP_MIN = 5;
/** Sums of weights may overshoot a whole number by this much. */
const TOLERANCE = 1e-6;

const roundedUp = (date: string, seconds: number) =>
  toIso(
    Math.ceil(millisAt(date, seconds) / (STEP_MIN * MINUTE_MS)) *
      STEP_MIN *
      MINUTE_MS
  );

/** The end of a window in which work starts at that time. */
export const windowEndFor = (date: string, seconds: number) =>
  roundedUp(date, seconds + MARGIN_S);

function forTask(
  { date, tasks }: Posed,
  change: Extract<Change, { stop: number }>
): Adjustment[] {
  const task = tasks[change.stop]!;
  const taskId = task.id;
  if (change.kind === 'release') {
    const at = toIso(millisAt(date, Math.floor(change.release / 60) * 60));
    return [{ kind: 'ready', taskId, at }];
  }
  // The planner's window may be only the end of the ordinary day.
  const [at, end] = [windowEndFor(date, change.to), windowsEnd(task)];
  const adjustments: Adjustment[] =
    end && at > end ? [{ kind: 'window', taskId, at }] : [];
  const start = toIso(millisAt(date, change.to));
  if (openTimesOf(task)?.every(open => start < open.start || at > open.end))
    adjustments.push({ kind: 'outside_hours', taskId });
  return adjustments;
}

function forDriver(
  { date, starts, tasks, problem }: Posed,
  change: Extract<Change, { vehicle: number }>
): Adjustment[] {
  const {
    id: driverId,
    capacity,
    maxWeight,
  } = starts[change.vehicle]!.day.driver;
  switch (change.kind) {
    case 'reloads':
      return [
        {
          kind: 'reloads',
          driverId,
          minutes:
            problem.vehicles[change.vehicle]!.possibleReload!.duration / 60,
        },
      ];
    case 'hours':
      return [{ kind: 'hours', driverId, at: roundedUp(date, change.to) }];
    case 'longest-day':
      return [
        {
          kind: 'longest_day',
          driverId,
          minutes: Math.ceil(change.maxDuration / 60 / STEP_MIN) * STEP_MIN,
        },
      ];
    case 'capacity':
      return (['capacity', 'weight'] as const).flatMap((kind, unit) => {
        const needed = change.capacity[unit]! - TOLERANCE;
        const limit = [capacity, maxWeight][unit] ?? Infinity;
        return needed > limit
          ? { kind, driverId, amount: Math.ceil(needed) }
          : [];
      });
    case 'skills': {
      const spelt = tasks.flatMap(task => task.skills);
      const skills = [...new Set(change.skills)].map(key =>
        spelt.find(skill => skill.toLowerCase() === key)!
      );
      return [{ kind: 'skills', driverId, skills }];
    }
  }
}

export const adjustmentsFor = (posed: Posed, changes: Change[]) =>
  changes.flatMap(change =>
    'stop' in change ? forTask(posed, change) : forDriver(posed, change)
  );
