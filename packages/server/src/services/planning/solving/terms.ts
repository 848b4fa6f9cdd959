// What every kind of planning keeps to for one task.
import type { Interval } from '@vanward/planner';
import { timesOf, type Task } from '@vanward/shared';

/** Times are seconds from midnight UTC on the task's date. */
interface Terms {
  service: number;
  /** Work starts within one of these, which are in order. Either end may be infinite. */
  windows: Interval[];
  /** The trip that carries it leaves no sooner. */
  release?: number;
  /** It stays planned even when it will be late. */
  promised?: boolean;
}

export const termsOf = (task: Task): Terms => timesOf(task);
