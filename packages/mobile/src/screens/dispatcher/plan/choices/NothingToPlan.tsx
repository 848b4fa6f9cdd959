// Why there is nothing to choose yet, and what to do about it.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { EmptyState, LoadingState } from '../../../../components/ui';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import type { Choices } from './useChoices';

interface NothingToPlanProps {
  choices: Choices;
}

export default function NothingToPlan({
  choices: { live, drivers, request },
}: NothingToPlanProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  if (!live.loaded) {
    return live.offline ? (
      <EmptyState
        icon={CloudOff}
        tone="progress"
        title={t('Planning needs a connection')}
        action={{ label: t('Try again'), onPress: live.reload }}
      />
    ) : (
      <LoadingState />
    );
  }
  return drivers.length === 0 ? (
    <EmptyState
      icon={Users}
      title={t('No drivers yet')}
      message={t('Invite a driver, then plan their day here.')}
      action={{
        label: t('Go to Team'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Team' }),
      }}
    />
  ) : (
    <EmptyState
      icon={CalendarOff}
      title={t('No tasks are waiting on this date')}
      message={t('Add some, or choose another date.')}
      action={{
        label: t('New task'),
        icon: Plus,
        onPress: () => navigation.navigate('NewTask', { date: request.date }),
      }}
    />
  );
}
