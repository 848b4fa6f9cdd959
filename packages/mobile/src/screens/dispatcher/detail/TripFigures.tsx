// A task's driving time, loading time and distance.
import {
  formatDistance,
  formatDuration,
  type TaskMetrics,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';

interface TripFiguresProps {
  metrics: TaskMetrics;
}

export default function TripFigures({ metrics }: TripFiguresProps) {
  const { distanceUnit } = useOrganisation();

  return (
    <View role="group" aria-label="Figures" style={styles.tiles}>
      <StatTile label="Driving" value={formatDuration(metrics.driveSeconds)} />
      <StatTile label="Loading" value={formatDuration(metrics.loadSeconds)} />
      <StatTile
        label="Distance"
        value={formatDistance(metrics.distanceM, distanceUnit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.s },
});
