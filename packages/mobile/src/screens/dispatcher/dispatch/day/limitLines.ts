// What a route's header says of its load and its limits, a line for each.
import type { BrokenLimit } from '@vanward/shared';
import type { Group } from './buildDay';

export const isOverload = ({ code }: BrokenLimit) =>
  code === 'over_capacity' || code === 'over_weight';

/** A task's own limits are marked on its row, and a day off beside the driver's name. */
export function limitLines({ peakLoad, brokenLimits }: Group) {
  const carries = peakLoad && peakLoad.load + peakLoad.weight > 0;
  return [
    ...(carries ? [peakLoad] : []),
    ...brokenLimits.filter(
      limit =>
        !('taskId' in limit) && !isOverload(limit) && limit.code !== 'day_off'
    ),
  ];
}
