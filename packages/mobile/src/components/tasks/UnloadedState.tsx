// What stands in for a day's or a week's tasks until they have been read.
import { t } from '@vanward/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { selectPollRefusal } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { EmptyState, LoadingState } from '../ui';

interface UnloadedStateProps {
  period: 'day' | 'week';
  offline: boolean;
  reload: () => unknown;
}

const titles = () => ({
  day: t('This day could not be loaded'),
  week: t('This week could not be loaded'),
});

export default function UnloadedState({
  period,
  offline,
  reload,
}: UnloadedStateProps) {
  const refusal = useAppSelector(selectPollRefusal);
  if (!offline) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="progress"
      title={titles()[period]}
      message={refusal ?? t('It will appear when the connection returns.')}
      action={{ label: t('Try again'), onPress: reload }}
    />
  );
}
