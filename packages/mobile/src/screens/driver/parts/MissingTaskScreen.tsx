// Stands in for a task that has not loaded yet, or has left the driver's route.
import { t } from '@vanward/shared';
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
    <ScreenFrame title={t('Task')} onBack={onBack}>
      {loaded ? (
        <EmptyState
          icon={RouteOff}
          tone="neutral"
          title={t('This task is no longer on your route')}
          message={t(
            'It has gone to another driver or another day. Whatever you recorded for it is still sent.'
          )}
          action={{ label: t('Back to your route'), onPress: onBack }}
        />
      ) : (
        <FirstLoadState />
      )}
    </ScreenFrame>
  );
}
