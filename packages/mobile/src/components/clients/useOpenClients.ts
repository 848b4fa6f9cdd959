// The way to Clients for a firm that has none yet, and so no tab for them.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import type { DispatcherNavigation } from '../../navigation/dispatcherRoutes';

export function useOpenClients() {
  const navigation = useNavigation<DispatcherNavigation>();
  return {
    label: t('Clients and standing orders'),
    detail: t('For regulars, and work that repeats'),
    icon: BookUser,
    onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }),
  };
}
