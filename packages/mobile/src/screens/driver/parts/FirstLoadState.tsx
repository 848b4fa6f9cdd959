// What a driver sees before their route has ever reached this device.
import { t } from '@vanward/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState, LoadingState } from '../../../components/ui';
import { selectOffline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { reloadRequested } from '../../../store/live/polling';

export default function FirstLoadState() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectOffline))
    return <LoadingState label={t('Loading your route')} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="progress"
      title={t('Your route has not loaded yet')}
      message={t('It needs a connection once. After that it works offline.')}
      action={{
        label: t('Try again'),
        onPress: () => dispatch(reloadRequested()),
      }}
    />
  );
}
