// How long a visit's work took, if its taps can be believed.
import { millisAt, timesOf } from '@vanward/shared';
import { showTask, type TaskRow } from '../rows/taskRows';
import type { VisitRow } from '../rows/visitRows';

/** Taps that are closer together than this were made afterwards, in one go. */
export const IN_ONE_GO_S = 20;
/** A longer visit was left open. */
const LONGEST_S = 10 * 60 * 60;

export function secondsAtDoor(visit: VisitRow, task: TaskRow) {
  const { state, recorded, byOffice, arrivedAt, loadingAt, endedAt } = visit;
  if (state !== 'completed' || recorded || byOffice || !arrivedAt || !endedAt)
    return null;
  // A driver who came early waited, unless they began to unload.
  const [arrivedMs, begunByMs] = [+arrivedAt, +(loadingAt ?? endedAt)];
  const window = timesOf(showTask(task)).windows.find(
    ({ to }) => arrivedMs <= millisAt(task.date, to)
  );
  const opensMs = millisAt(task.date, window?.from ?? -Infinity);
  const fromMs = opensMs < begunByMs ? Math.max(arrivedMs, opensMs) : arrivedMs;
  const seconds = Math.round((+endedAt - fromMs) / 1000);
  return seconds >= IN_ONE_GO_S && seconds <= LONGEST_S ? seconds : null;
}
