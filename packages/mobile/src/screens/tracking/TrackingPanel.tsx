// Who is coming, when, where to, and how far things have got.
import { formatWindow, MESSAGES, type Tracking } from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Banner, BrandMark, Card, ListRow } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import { GUTTER, space, TIGHT_GROWTH } from '../../theme/tokens';
import StageBar from './StageBar';
import { describeTracking, progressOf, WORK } from './trackingWords';

interface TrackingPanelProps {
  tracking: Tracking;
  /** The last attempt to read it again failed. */
  outdated: boolean;
}

export default function TrackingPanel({
  tracking,
  outdated,
}: TrackingPanelProps) {
  const { type, organisationName, timezone, estimated, arrivalAt } = tracking;
  const { headline, detail } = describeTracking(tracking, useNow());
  const window = formatWindow(tracking, timezone);
  const progress = progressOf(tracking);
  const paddingBottom = useBottomInset() + space.l;

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.panel, { paddingBottom }]}
    >
      {outdated && <Banner tone="progress" message={MESSAGES.offline} />}
      <View aria-live="polite" style={styles.headline}>
        <AppText
          variant="label"
          tone="neutral"
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          Your {WORK[type]} {organisationName}
        </AppText>
        <AppText variant="display" level={1}>
          {headline}
        </AppText>
        <AppText variant="lead" weight={400} tone="neutral">
          {detail}
        </AppText>
        {estimated && !!arrivalAt && (
          <AppText variant="detail" tone="neutral">
            A rough estimate, from straight-line distances.
          </AppText>
        )}
      </View>
      {progress && <StageBar {...progress} />}
      <Card rows>
        <ListRow icon={MapPin} title={tracking.address} />
        {window && (
          <ListRow icon={Clock} title={window} value="Your time slot" />
        )}
      </Card>
      <View style={styles.credit}>
        <BrandMark size={18} />
        <AppText aria-hidden variant="detail" tone="neutral">
          Vanward
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    gap: space.l,
    paddingTop: GUTTER,
    paddingHorizontal: GUTTER,
  },
  headline: { gap: space.xs },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    marginTop: 'auto',
  },
});
