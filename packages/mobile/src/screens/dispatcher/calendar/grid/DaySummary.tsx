// One driver's listed day in brief: its stops, first and last times, goods and lateness.
import { formatClockSpan, formatLoad, t, totalLoad } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Cell } from '../layout/grid';
import { describeStops } from './describeStops';

interface DaySummaryProps {
  cell: Cell;
}

export default function DaySummary({ cell: { stops, off } }: DaySummaryProps) {
  const { colours } = useTheme();
  const units = useOrganisation();
  const times = stops.flatMap(stop => stop.time ?? []);
  const late = times.filter(time => time.late).length;
  const hours =
    times.length > 0 &&
    formatClockSpan(
      clockTimeAt(Math.min(...times.map(time => time.from))),
      clockTimeAt(Math.max(...times.map(time => time.to)))
    );
  // A pair's goods count once, at its pickup.
  const carried = stops.map(stop => stop.task).filter(task => !task.pickupId);
  return (
    <View style={[styles.day, off && { backgroundColor: colours.hover }]}>
      <AppText
        variant="label"
        tone={stops.length === 0 ? 'neutral' : undefined}
        numberOfLines={1}
      >
        {describeStops(stops.length, off)}
        {late > 0 && (
          <AppText variant="label" tone="trouble">
            {' · '}
            {t('{count, plural, one {# late} other {# late}}', {
              count: late,
              context: 'stops',
            })}
          </AppText>
        )}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={1}>
        {[hours, formatLoad(totalLoad(carried), units)]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    position: 'absolute',
    inset: 0,
    paddingTop: space.xs,
    paddingHorizontal: space.s,
    pointerEvents: 'none',
  },
});
