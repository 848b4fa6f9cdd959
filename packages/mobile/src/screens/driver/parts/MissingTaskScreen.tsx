// Stands in for a task that has not loaded yet, or has left the driver's route.
import RouteOff from 'lucide-react-native/icons/route-off';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { EmptyState } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncedAt } from '../../../store/live/liveSelectors';
import FirstLoadState from './FirstLoadState';

interface MissingTaskScreenProps {
  onBack: () => void;
}

export default function MissingTaskScreen({ onBack }: MissingTaskScreenProps) {
  const loaded = useAppSelector(state => selectSyncedAt(state) !== null);
  return (
    <ScreenFrame title="Task" onBack={onBack}>
      {loaded ? (
        <EmptyState
          icon={RouteOff}
          tone="neutral"
          title="This task is no longer on your route"
          message="It has gone to another driver or another day. Whatever you recorded for it is still sent."
          action={{ label: 'Back to your route', onPress: onBack }}
        />
      ) : (
        <FirstLoadState />
      )}
    </ScreenFrame>
  );
}
