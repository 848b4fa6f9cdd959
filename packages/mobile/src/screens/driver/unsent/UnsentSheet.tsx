// Everything that this device has yet to get to the server.
import { t } from '@vanward/shared';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  Banner,
  Card,
  EmptyState,
  FormSheet,
  ListRow,
} from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { selectOffline } from '../../../store/connectionSlice';
import { sendingRequested } from '../../../store/driver/driverEvents';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectOutboxRestored,
  selectRefusedWork,
  selectUnsentPointCount,
  selectUnsentWork,
} from '../../../store/outbox/outboxSelectors';
import RefusedWorkCard from './RefusedWorkCard';
import { workWords } from './workWords';

interface UnsentSheetProps {
  onClose: () => void;
}

export default function UnsentSheet({ onClose }: UnsentSheetProps) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { timezone } = useOrganisation();
  const offline = useAppSelector(selectOffline);
  const restored = useAppSelector(selectOutboxRestored);
  const refused = useAppSelector(selectRefusedWork);
  const unsent = useAppSelector(selectUnsentWork);
  const pointCount = useAppSelector(selectUnsentPointCount);
  const waiting = unsent.length + pointCount > 0;
  const sendNow = {
    label: t('Send now'),
    onPress: () => dispatch(sendingRequested()),
  };

  return (
    <FormSheet
      title={t('Unsent work')}
      action={waiting ? sendNow : undefined}
      onClose={onClose}
    >
      {!restored && (
        <Banner
          tone="trouble"
          message={t('Saved work cannot be read')}
          detail={t(
            'It is still on this device. Sending waits until it can be read, so restart the app if this stays.'
          )}
        />
      )}
      {refused.map(entry => (
        <RefusedWorkCard key={entry.id} entry={entry} />
      ))}
      {offline && (
        <Banner
          tone="progress"
          icon={CloudOff}
          message={t('No connection')}
          detail={t(
            'Carry on. Your work is saved here with its real times, and is sent when the connection returns.'
          )}
        />
      )}
      {waiting && (
        <Card rows tabIndex={0}>
          {unsent.map(entry => {
            const { time, ...words } = workWords(entry, today, timezone);
            return <ListRow key={entry.id} {...words} detail={time} />;
          })}
          {pointCount > 0 && (
            <ListRow
              icon={MapPin}
              title={t(
                '{count, plural, one {# location point} other {# location points}}',
                { count: pointCount }
              )}
            />
          )}
        </Card>
      )}
      {restored && !waiting && refused.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t('Everything is sent')}
          message={t('Dispatch has all of your work.')}
        />
      )}
    </FormSheet>
  );
}
