// What a change to one route adds, and which limits it breaks.
import { isTask, type MovePrice, type Task } from '@vanward/shared';
import { idsOf } from '../driverDays';
import { worsenedLimits, type Assessment } from '../measuring/measureDay';

/** The place is that of the first of `moved`. */
export function priceOf(
  before: Assessment,
  after: Assessment,
  moved: Task[]
): MovePrice {
  const movedIds = new Set(idsOf(moved));
  const { waiting } = after.day;
  const following = waiting
    .slice(waiting.findIndex(stop => isTask(stop) && movedIds.has(stop.id)) + 1)
    .filter(stop => !isTask(stop) || !movedIds.has(stop.id));
  const brokenLimits = worsenedLimits(before, after);
  return {
    beforeTaskId: following.find(isTask)?.id ?? null,
    beforeReload: !!following[0] && !isTask(following[0]),
    addedS: after.figures.durationS - before.figures.durationS,
    addedM: after.figures.distanceM - before.figures.distanceM,
    lateTaskIds: brokenLimits.flatMap(limit =>
      limit.code === 'late' &&
      !before.forecast.arrivals.get(limit.taskId)?.lateS
        ? limit.taskId
        : []
    ),
    brokenLimits,
  };
}
