// Who is coming, when, where to, and how far things have got.
import { formatWindow, isOpen, MESSAGES, type Tracking } from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, ListRow } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { space, TIGHT_GROWTH } from '../../theme/tokens';
import StageBar from './StageBar';
import TrackingColumn from './TrackingColumn';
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

  return (
    <TrackingColumn>
      {outdated && <Banner tone="progress" message={MESSAGES.offline} />}
      <View aria-live="polite" style={styles.headline}>
        <AppText
          variant="label"
          tone="neutral"
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {WORK[type](organisationName)}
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
      {tracking.secondTry && isOpen(tracking.state) && progress && (
        <Banner message="The last visit could not be completed, so a new one is booked" />
      )}
      {progress && <StageBar {...progress} />}
      <Card rows>
        <ListRow icon={MapPin} title={tracking.address} />
        {window && progress && (
          <ListRow icon={Clock} title={window} value="Your time slot" />
        )}
      </Card>
    </TrackingColumn>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs } });
