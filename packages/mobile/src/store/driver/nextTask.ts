// Which stop the driver should work next.
import { isActive, isMissed, isOpen, type Task } from '@vanward/shared';

/** Also true offline, before the server has heard that the pickup failed. */
export const hasNoGoods = (drop: Task, pickup?: Task) =>
  pickup ? isMissed(pickup) : drop.flags.includes('pickup_missed');

/** The task under way, whatever its day, or else the day's first open one. A drop with nothing to deliver waits until last. */
export function nextTask(tasks: Task[], date: string) {
  const open = tasks.filter(task => task.date === date && isOpen(task.state));
  const pickupOf = ({ pickupId }: Task) =>
    tasks.find(({ id }) => id === pickupId);
  return (
    tasks.find(({ state }) => isActive(state)) ??
    open.find(task => !hasNoGoods(task, pickupOf(task))) ??
    open[0]
  );
}
