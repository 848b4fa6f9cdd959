// Gives a task another driver, day or time in one change.
import {
  describeLimit,
  formatDate,
  formatWindow,
  onDate,
  oneWindow,
  t,
  type Task,
} from '@vanward/shared';
import { windowAt } from '../../helpers/taskWindow';
import { driverName } from '../../helpers/words/driverName';
import { useOrganisation } from '../../hooks/useMembership';
import { versioned } from '../../store/board/changes';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';
import { driverLimit } from './driverLimit';
import { shortTitle } from './taskWords';
import { useBoardChanges } from './useBoardChanges';

export interface Placement extends Pick<Task, 'driverId' | 'date'> {
  /** For the window's anchor. Null keeps its wall-clock times. */
  minute: number | null;
  /** Its place in the new route, for a task that keeps its times. Null is the end. */
  beforeTaskId?: string | null;
}

/** A second window stays for as long as the first still ends before it. */
function windowsAt(task: Task, date: string, minute: number, timezone: string) {
  const { windowStart, windowEnd } = windowAt(task, date, minute, timezone);
  const { secondWindowStart } = onDate(task, date, timezone);
  const overtakes =
    windowEnd && secondWindowStart && windowEnd > secondWindowStart;
  return overtakes
    ? oneWindow(windowStart, windowEnd)
    : { windowStart, windowEnd };
}

export function useReschedule() {
  const firm = useOrganisation();
  const { timezone } = firm;
  const members = useAppSelector(selectMembersById);
  const { change, move } = useBoardChanges();

  /** "Van 2, Fri 8 Jan, 09:00–11:00". */
  function describe(task: Task, { driverId, date, minute }: Placement) {
    const window =
      minute === null ? task : windowAt(task, date, minute, timezone);
    return [
      driverName(members[driverId ?? '']),
      formatDate(date),
      formatWindow(window, timezone),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function warningFor({ skills }: Task, { driverId, date }: Placement) {
    const driver = members[driverId ?? ''];
    const limit = driver && driverLimit(driver, date, skills);
    return limit && describeLimit(limit, firm);
  }

  async function reschedule(task: Task, to: Placement) {
    const { driverId, date, minute, beforeTaskId } = to;
    const [title, place] = [shortTitle(task), describe(task, to)];
    const moved = task.standingOrderId
      ? t('Moved “{task}” for this day only: {driverDayAndWindow}', {
          task: title,
          driverDayAndWindow: place,
        })
      : t('Moved “{task}”: {driverDayAndWindow}', {
          task: title,
          driverDayAndWindow: place,
        });
    const message = [moved, warningFor(task, to)].filter(Boolean).join(' · ');
    if (minute !== null) {
      const fields = {
        driverId,
        date,
        ...windowsAt(task, date, minute, timezone),
      };
      return change({ edits: [{ ...versioned(task), fields }] }, message);
    }
    const stays = driverId === task.driverId && date === task.date;
    return stays || move([task], { driverId, date, beforeTaskId }, { message });
  }

  return { describe, warningFor, reschedule };
}
