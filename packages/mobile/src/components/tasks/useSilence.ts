// Whether a task may be further on than it looks, because its driver's phone cannot be reached.
import { dateIn, isOpen, presenceOf, type Task } from '@vanward/shared';
import { useOrganisation } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { selectOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import {
  selectMembersById,
  selectPositionsByMember,
} from '../../store/live/liveSelectors';
import { describePresence } from './presenceWords';

/** "No contact for 45 min", for open work that is due. */
export function useSilence({ driverId, date, state }: Task) {
  const { timezone } = useOrganisation();
  const nowMs = useNow();
  const id = driverId ?? '';
  const driver = useAppSelector(all => selectMembersById(all)[id]);
  const position = useAppSelector(all => selectPositionsByMember(all)[id]);
  // Then the silence is this device's own.
  const offline = useAppSelector(selectOffline);
  if (!driver || offline || !isOpen(state) || date > dateIn(nowMs, timezone))
    return undefined;
  const presence = presenceOf(driver, position, nowMs);
  return presence.kind === 'no_contact' && position && !presence.paused
    ? describePresence(presence, nowMs)
    : undefined;
}
