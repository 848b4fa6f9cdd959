// How much of the day is behind the driver, and when the rest should be.
import { formatTime, MINUTE_MS, t, type Arrival } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText, SplitLine } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Day } from '../../parts/useMyDay';

interface DayProgressProps {
  day: Day;
  arrivals: Map<string, Arrival>;
}

export default function DayProgress({
  day: { stops, finished },
  arrivals,
}: DayProgressProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const departures = stops.flatMap(({ task }) => {
    const arrival = arrivals.get(task.id);
    return arrival ? arrival.atMs + task.durationMin * MINUTE_MS : [];
  });
  return (
    <View style={styles.progress}>
      <SplitLine>
        <AppText variant="row">
          {finished.length > 0
            ? t('{finished, number} of {total, number} finished', {
                finished: finished.length,
                total: stops.length,
              })
            : t('{count, plural, one {# stop} other {# stops}}', {
                count: stops.length,
              })}
        </AppText>
        {departures.length > 0 && (
          <AppText tone="neutral">
            {t('Ends about {time}', {
              time: formatTime(Math.max(...departures), timezone),
            })}
          </AppText>
        )}
      </SplitLine>
      <View style={[styles.track, { backgroundColor: colours.divider }]}>
        <View
          style={[
            styles.track,
            {
              width: `${(100 * finished.length) / stops.length}%`,
              backgroundColor: colours.link,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.s },
  track: { height: 6, borderRadius: radius.round },
});
