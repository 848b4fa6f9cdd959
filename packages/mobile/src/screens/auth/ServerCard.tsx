// In the phone app, the server in use. In a phone's browser, the way to carry an invite into the app.
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Linking } from 'react-native';
import { Card, ListRow } from '../../components/ui';
import { useDevice } from '../../device/DeviceProvider';
import { useWide } from '../../hooks/useWide';

interface ServerCardProps {
  serverUrl: string;
  invitedEmail?: string;
  onChange: () => void;
}

export default function ServerCard({
  serverUrl,
  invitedEmail,
  onChange,
}: ServerCardProps) {
  const wide = useWide();
  if (useDevice().serverUrl === null) {
    return (
      <Card rows>
        <ListRow
          icon={Server}
          title="Change server"
          detail={serverUrl}
          onPress={onChange}
        />
      </Card>
    );
  }
  if (wide || !invitedEmail) return null;
  const query = new URLSearchParams({ server: serverUrl, email: invitedEmail });
  return (
    <Card rows>
      <ListRow
        icon={Smartphone}
        title="Open in the Vanward app"
        detail="If you have it on this phone"
        onPress={() => Linking.openURL(`vanward://join?${query.toString()}`)}
      />
    </Card>
  );
}
