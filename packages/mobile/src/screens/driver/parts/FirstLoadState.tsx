// What a driver sees before their route has ever reached this device.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState, LoadingState } from '../../../components/ui';
import { selectOffline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { reloadRequested } from '../../../store/live/polling';

export default function FirstLoadState() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectOffline))
    return <LoadingState label="Loading your route" />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="progress"
      title="Your route has not loaded yet"
      message="It needs a connection once. After that it works offline."
      action={{
        label: 'Try again',
        onPress: () => dispatch(reloadRequested()),
      }}
    />
  );
}
