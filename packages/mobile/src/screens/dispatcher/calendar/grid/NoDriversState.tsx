// What stands in for the grid until the firm has a driver.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '../../../../components/ui';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';

export default function NoDriversState() {
  const navigation = useNavigation<DispatcherNavigation>();

  return (
    <EmptyState
      icon={Users}
      title={t('No drivers yet')}
      message={t('Each driver that you invite gets a column here.')}
      action={{
        label: t('Open Team'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Team' }),
      }}
    />
  );
}
