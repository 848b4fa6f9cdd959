// How much of a route is done, and its distance and time.
import {
  formatDistance,
  formatDuration,
  isOpen,
  t,
  type DistanceUnit,
  type Route,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { driverColour } from '../../../../theme/driverColours';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Group } from '../day/buildDay';
import { useCramped } from '../list/useCramped';

interface RouteProgressProps {
  group: Group;
}

function routeFigures(route: Route | undefined, unit: DistanceUnit) {
  if (!route?.measured) return [t('measuring…')];
  if (route.distanceM === 0) return [];
  const duration = formatDuration(route.durationS);
  return [
    formatDistance(route.distanceM, unit),
    route.estimated
      ? t('{duration} (estimated)', { duration })
      : t('{duration} driving', { duration }),
  ];
}

export default function RouteProgress({
  group: { driver, tasks, route, arrivals, off },
}: RouteProgressProps) {
  const { colours } = useTheme();
  const { distanceUnit } = useOrganisation();
  const cramped = useCramped();
  const stops = tasks.filter(task => task.state !== 'cancelled');
  const done = stops.filter(task => !isOpen(task.state)).length;
  const late = [...arrivals.values()].filter(({ lateS }) => lateS > 0).length;
  const facts = [
    t('{done, number} of {total, number} done', { done, total: stops.length }),
    ...(cramped ? [] : routeFigures(route, distanceUnit)),
  ];
  const emptyNote =
    cramped || off ? t('No stops yet.') : t('No stops yet. Drag a task here.');
  return (
    <View style={styles.progress}>
      <View style={[styles.track, { backgroundColor: colours.divider }]}>
        <View
          style={{
            flex: done && done / stops.length,
            backgroundColor: driverColour(driver?.colourIndex),
          }}
        />
      </View>
      <AppText
        variant="detail"
        tone="neutral"
        numberOfLines={1}
        style={styles.facts}
      >
        {stops.length > 0 ? facts.join(' · ') : emptyNote}
      </AppText>
      {late > 0 && (
        <AppText variant="detail" weight={600} tone="trouble">
          {t('{count, plural, one {# late} other {# late}}', {
            count: late,
            context: 'stops',
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingBottom: space.s,
  },
  track: {
    flexDirection: 'row',
    width: 32,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  facts: { flex: 1 },
});
