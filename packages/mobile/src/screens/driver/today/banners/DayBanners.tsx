// What the driver should know before the next stop: a line each, on one card over the map.
import { MESSAGES, t } from '@vanward/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView, StyleSheet } from 'react-native';
import { selectOffline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectOutboxRestored,
  selectRefusedWork,
} from '../../../../store/outbox/outboxSelectors';
import { radius, shadows } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import BannerRow from './BannerRow';
import CompletedBanner from './CompletedBanner';
import LocationBanner from './LocationBanner';
import RouteChangesBanner from './RouteChangesBanner';

interface DayBannersProps {
  onOpen: (taskId: string) => void;
  onShowUnsent: () => void;
}

export default function DayBanners({ onOpen, onShowUnsent }: DayBannersProps) {
  const { colours } = useTheme();
  const offline = useAppSelector(selectOffline);
  const restored = useAppSelector(selectOutboxRestored);
  const refusedCount = useAppSelector(selectRefusedWork).length;
  const trouble = restored
    ? refusedCount > 0 &&
      t(
        '{count, plural, one {# update was refused} other {# updates were refused}}',
        { count: refusedCount }
      )
    : t('Saved work cannot be read');
  return (
    <ScrollView
      style={[styles.card, { backgroundColor: colours.card }]}
      contentContainerStyle={styles.rows}
    >
      <RouteChangesBanner />
      {trouble && (
        <BannerRow
          icon={CircleAlert}
          tone="trouble"
          message={trouble}
          onPress={onShowUnsent}
        />
      )}
      {offline && (
        <BannerRow
          icon={CloudOff}
          tone="progress"
          message={MESSAGES.offline()}
          onPress={onShowUnsent}
        />
      )}
      <LocationBanner />
      <CompletedBanner onOpen={onOpen} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, flexGrow: 0, borderRadius: radius.card },
  rows: { gap: 1 },
});
