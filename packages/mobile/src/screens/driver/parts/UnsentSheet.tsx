// Everything that this device has yet to get to the server.
import { countOf } from '@vanward/shared';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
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
  const refused = useAppSelector(selectRefusedWork);
  const unsent = useAppSelector(selectUnsentWork);
  const pointCount = useAppSelector(selectUnsentPointCount);
  const waiting = unsent.length + pointCount > 0;
  const sendNow = {
    label: 'Send now',
    onPress: () => dispatch(sendingRequested()),
  };

  return (
    <FormSheet
      title="Unsent work"
      subtitle={
        waiting ? 'Saved on this device with its real times.' : undefined
      }
      action={waiting ? sendNow : undefined}
      onClose={onClose}
    >
      {refused.map(entry => (
        <RefusedWorkCard key={entry.id} entry={entry} />
      ))}
      {waiting && offline && (
        <Banner
          tone="progress"
          message="The server cannot be reached"
          detail="Carry on. All of this is sent by itself when the connection returns."
        />
      )}
      {waiting && (
        <Card rows>
          {unsent.map(entry => {
            const { time, ...words } = workWords(entry, today, timezone);
            return <ListRow key={entry.id} {...words} detail={time} />;
          })}
          {pointCount > 0 && (
            <ListRow
              icon={MapPin}
              title={countOf(pointCount, 'location point')}
            />
          )}
        </Card>
      )}
      {!waiting && refused.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title="Everything is sent"
          message="Dispatch has all of your work."
        />
      )}
    </FormSheet>
  );
}
