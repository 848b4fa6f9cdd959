// When a stop should be reached, and whether that misses its window.
import { clockTimeIn, type Arrival } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface ArrivalLabelProps {
  arrival: Arrival;
}

export default function ArrivalLabel({ arrival }: ArrivalLabelProps) {
  const { timezone } = useOrganisation();
  const late = arrival.lateS > 0;
  return (
    <View style={styles.label}>
      <AppText variant="row" tone={late ? 'trouble' : undefined} tabular>
        {clockTimeIn(arrival.atMs, timezone)}
      </AppText>
      {late && (
        <AppText variant="detail" tone="trouble">
          late
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'flex-end' } });
