// How the driver's work stands with the server, in two words.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useAppSelector } from '../../../store/hooks';
import {
  selectOutboxRestored,
  selectRefusedWork,
  selectStrandedPointCount,
  selectUnsentWork,
} from '../../../store/outbox/outboxSelectors';

const SENT = { icon: CloudCheck, tone: 'success' } as const;
const WAITING = { icon: CloudUpload, tone: 'progress' } as const;
const STUCK = { icon: CloudAlert, tone: 'trouble' } as const;

export function useSendingStatus() {
  const restored = useAppSelector(selectOutboxRestored);
  const refused = useAppSelector(selectRefusedWork).length;
  // The trail counts as one, as it is one row of the list.
  const unsent = useAppSelector(
    state =>
      selectUnsentWork(state).length +
      Math.sign(selectStrandedPointCount(state))
  );
  if (!restored) return { ...STUCK, label: 'On hold' };
  if (unsent > 0) return { ...WAITING, label: `${unsent} unsent` };
  if (refused > 0) return { ...STUCK, label: `${refused} refused` };
  return { ...SENT, label: 'All sent' };
}
