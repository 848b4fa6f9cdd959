// The jobs that a plan leaves out: each with its cause, and what would fit it alone.
import type { Cause, Unplanned } from '@vanward/planner';
import type { Adjustment, LeftOutCause, Member } from '@vanward/shared';
import type { PosedWorkload } from '../plans/poseWorkload';
import { isClosed } from '../plans/routeLimit';
import { isAbleTo } from '../plans/setAside';
import type { Job } from '../solving/goods';
import { adjustmentsFor } from './fromChanges';

export interface LeftOutJob {
  tasks: Job;
  cause: LeftOutCause;
  remedy?: { driver: Member; adjustments: Adjustment[] };
}

const CAUSES: Record<Cause, LeftOutCause> = {
  load: 'too_heavy',
  hours: 'no_hours',
  'longest-day': 'day_too_long',
  window: 'window',
  release: 'not_ready',
  skills: 'skills',
  'no-road': 'no_road',
};

function fromPlanner(
  posed: PosedWorkload,
  { stops, cause, changes, vehicle }: Unplanned
): LeftOutJob {
  const tasks = stops.map(stop => posed.tasks[stop]!);
  const days = posed.starts.map(start => start.day);
  const able = posed.problem.vehicles.filter((_, van) =>
    isAbleTo(tasks)(days[van]!)
  );
  if (able.length > 0 && able.every(van => isClosed(posed, van)))
    return { tasks, cause: 'route_full' };
  // The planner turns to a driver without the skills when those who have them are out of time.
  if (able.length > 0 && cause === 'skills')
    return { tasks, cause: 'no_hours' };
  const remedy = changes
    ? {
        driver: days[vehicle!]!.driver,
        adjustments: adjustmentsFor(posed, changes),
      }
    : undefined;
  return { tasks, cause: CAUSES[cause], remedy };
}

export const leftOutJobs = (
  posed: PosedWorkload,
  unplanned: Unplanned[]
): LeftOutJob[] => [
  ...unplanned.map(found => fromPlanner(posed, found)),
  ...posed.setAside,
];
