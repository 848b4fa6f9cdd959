// Gives a task another driver, day or time in one change.
import { formatDate, formatWindow, type Task } from '@vanward/shared';
import { windowAt } from '../../helpers/taskWindow';
import { useOrganisation } from '../../hooks/useMembership';
import { versioned } from '../../store/board/changes';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';
import { driverName } from './driverOptions';
import { nameTasks } from './taskWords';
import { useBoardChanges } from './useBoardChanges';

export interface Placement extends Pick<Task, 'driverId' | 'date'> {
  /** For the window's anchor. Null keeps its wall-clock times. */
  minute: number | null;
}

export function useReschedule() {
  const { timezone } = useOrganisation();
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

  async function reschedule(task: Task, to: Placement) {
    const { driverId, date, minute } = to;
    const message = `Moved ${nameTasks([task])} to ${describe(task, to)}`;
    if (minute !== null) {
      const fields = { driverId, ...windowAt(task, date, minute, timezone) };
      return change({ task: versioned(task), fields }, message);
    }
    const stays = driverId === task.driverId && date === task.date;
    return stays || move([task], { driverId, date }, message);
  }

  return { describe, reschedule };
}
