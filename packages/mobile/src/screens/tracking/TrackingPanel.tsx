// When the driver comes, where to, and how far things have got.
import { formatWindow, MESSAGES, type Tracking } from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  BrandMark,
  Card,
  ListRow,
  Timeline,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { GUTTER, space } from '../../theme/tokens';
import { describeTracking, listStages } from './trackingWords';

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
  const stages = listStages(tracking);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
      {outdated && <Banner tone="progress" message={MESSAGES.offline} />}
      <View aria-live="polite" style={styles.headline}>
        <AppText variant="label" tone="neutral">
          Your {type} from {organisationName}
        </AppText>
        <AppText variant="display" level={1}>
          {headline}
        </AppText>
        <AppText variant="lead">{detail}</AppText>
        {estimated && !!arrivalAt && (
          <AppText variant="detail" tone="neutral">
            A rough estimate, from straight-line distances.
          </AppText>
        )}
      </View>
      <Card rows>
        <ListRow icon={MapPin} title={tracking.address} />
        {window && (
          <ListRow icon={Clock} title={window} detail="Your time slot" />
        )}
      </Card>
      {stages.length > 0 && (
        <Card>
          <Timeline items={stages} />
        </Card>
      )}
      <View style={styles.credit}>
        <BrandMark size={18} />
        <AppText variant="detail" tone="neutral">
          Vanward
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: space.l, padding: GUTTER, paddingTop: space.xl },
  headline: { gap: space.xs },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    marginTop: 'auto',
  },
});
