// Whether a task may be further on than it looks, because its driver's phone cannot be reached.
import { isOpen, presenceOf, type Task } from '@vanward/shared';
import { useNow, useToday } from '../../hooks/useNow';
import { selectOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import {
  selectMembersById,
  selectPositionsByMember,
} from '../../store/live/liveSelectors';
import type { RootState } from '../../store/types';
import { describePresence } from './presenceWords';

/** "No contact for 45 min", for open work that is due. */
export function describeSilence(
  state: RootState,
  task: Task,
  today: string,
  nowMs: number
) {
  const driver = selectMembersById(state)[task.driverId ?? ''];
  const position = selectPositionsByMember(state)[task.driverId ?? ''];
  const isDue = isOpen(task.state) && task.date <= today;
  // Offline, the silence is this device's own.
  if (!driver || !position || !isDue || selectOffline(state)) return undefined;
  const presence = presenceOf(driver, position, nowMs);
  return presence.kind === 'no_contact' && !presence.paused
    ? describePresence(presence, nowMs)
    : undefined;
}

export function useSilence(task: Task) {
  const [today, nowMs] = [useToday(), useNow()];
  return useAppSelector(state => describeSilence(state, task, today, nowMs));
}
