// What the driver should know before the next stop: a line each, on one card over the map.
import { countOf, MESSAGES } from '@vanward/shared';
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
import { UNREADABLE_WORK } from '../../unsent/workWords';
import BannerRow from './BannerRow';
import CompletedBanner from './CompletedBanner';
import LocationBanner from './LocationBanner';
import RouteNewsBanner from './RouteNewsBanner';

interface DayBannersProps {
  onOpen: (taskId: string) => void;
  onShowUnsent: () => void;
  onHeight: (height: number) => void;
}

export default function DayBanners({
  onOpen,
  onShowUnsent,
  onHeight,
}: DayBannersProps) {
  const { colours } = useTheme();
  const offline = useAppSelector(selectOffline);
  const restored = useAppSelector(selectOutboxRestored);
  const refusedCount = useAppSelector(selectRefusedWork).length;
  const trouble = restored
    ? refusedCount > 0 &&
      `${countOf(refusedCount, 'update was', 'updates were')} refused`
    : UNREADABLE_WORK;
  return (
    <ScrollView
      style={[styles.card, { backgroundColor: colours.card }]}
      contentContainerStyle={styles.rows}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {trouble && (
        <BannerRow
          icon={CircleAlert}
          tone="trouble"
          message={trouble}
          onPress={onShowUnsent}
        />
      )}
      <CompletedBanner onOpen={onOpen} />
      <RouteNewsBanner />
      {offline && (
        <BannerRow
          icon={CloudOff}
          tone="progress"
          message={MESSAGES.offline}
          onPress={onShowUnsent}
        />
      )}
      <LocationBanner />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, flexGrow: 0, borderRadius: radius.card },
  rows: { gap: 1 },
});
