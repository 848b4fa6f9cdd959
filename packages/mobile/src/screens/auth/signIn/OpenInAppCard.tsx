// In a phone's browser, the way to carry the firm's server and an e-mail address into the phone app.
import { t } from '@vanward/shared';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Linking } from 'react-native';
import { Card, ListRow } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useWide } from '../../../hooks/useWide';
import { APP_SCHEME } from '../../../navigation/rootRoutes';

interface OpenInAppCardProps {
  email: string;
}

export default function OpenInAppCard({ email }: OpenInAppCardProps) {
  const { serverUrl: server } = useDevice();
  if (useWide() || server === null) return null;
  const query = new URLSearchParams({ server, email }).toString();
  return (
    <Card rows>
      <ListRow
        icon={Smartphone}
        title={t('Open in the Vanward app')}
        detail={t('If you have it on this phone')}
        onPress={() => Linking.openURL(`${APP_SCHEME}join?${query}`)}
      />
    </Card>
  );
}
