// How the driver's work stands with the server, in two words.
import { t } from '@vanward/shared';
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
  if (!restored) return { ...STUCK, label: t('On hold') };
  if (unsent > 0)
    return {
      ...WAITING,
      label: t('{count, plural, one {# unsent} other {# unsent}}', {
        count: unsent,
      }),
    };
  if (refused > 0)
    return {
      ...STUCK,
      label: t('{count, plural, one {# refused} other {# refused}}', {
        count: refused,
        context: 'updates',
      }),
    };
  return { ...SENT, label: t('All sent') };
}
