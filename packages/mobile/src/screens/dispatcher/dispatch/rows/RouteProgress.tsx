// How much of a route is done, and its distance and time.
import {
  formatDistance,
  formatDuration,
  isOpen,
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
  if (!route?.measured) return ['measuring…'];
  if (route.distanceM === 0) return [];
  const duration = formatDuration(route.durationS);
  return [
    formatDistance(route.distanceM, unit),
    route.estimated ? `${duration} (estimated)` : `${duration} driving`,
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
    `${done} of ${stops.length} done`,
    ...(cramped ? [] : routeFigures(route, distanceUnit)),
  ];
  const emptyNote =
    cramped || off ? 'No stops yet.' : 'No stops yet. Drag a task here.';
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
          {`${late} late`}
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
