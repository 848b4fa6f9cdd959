// The notice shown while the server cannot be reached.
import { MESSAGES } from '@vanward/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { selectOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';

interface OfflineBannerProps {
  detail?: string;
  pinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function OfflineBanner(props: OfflineBannerProps) {
  if (!useAppSelector(selectOffline)) return null;
  return (
    <Banner
      tone="progress"
      icon={CloudOff}
      message={MESSAGES.offline()}
      {...props}
    />
  );
}
