// Where the firm has a driver on record for a day, and when that is deleted.
import { formatDate, locationApi, t } from '@vanward/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  DateStepper,
  EmptyState,
  ErrorState,
  FormSheet,
  LoadingState,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import type { MapLine, MapPin } from '../../../device/types';
import { pathPoints } from '../../../helpers/pathPoints';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useMember } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { driverColour } from '../../../theme/driverColours';
import { radius } from '../../../theme/tokens';

interface TrailSheetProps {
  onClose: () => void;
}

function describeExpiry(pointCount: number, deletedOn: string) {
  const date = formatDate(deletedOn, 'longWithYear');
  return t(
    '{count, plural, one {# point, to be deleted on {date}} other {# points, to be deleted on {date}}}',
    { count: pointCount, date }
  );
}

export default function TrailSheet({ onClose }: TrailSheetProps) {
  const { MapView } = useDevice();
  const colour = driverColour(useMember().colourIndex);
  const today = useToday();
  const [date, setDate] = useState(today);
  const {
    data: trail,
    error,
    refetch,
  } = useApiQuery(locationApi.trail, { query: { date } });

  const lines = useMemo<MapLine[]>(
    () =>
      (trail?.paths ?? []).map((path, index) => ({
        id: String(index),
        kind: 'trail',
        colour,
        points: pathPoints(path),
      })),
    [trail, colour]
  );
  const fit = useMemo(
    () => ({ key: date, points: lines.flatMap(({ points }) => points) }),
    [date, lines]
  );

  // A van that stood still all day has no line to show.
  const pins = useMemo<MapPin[]>(
    () =>
      fit.points.slice(-1).map(point => ({
        ...point,
        id: 'last',
        colour,
        label: '',
        title: t('Last recorded position'),
      })),
    [fit, colour]
  );

  function renderTrail() {
    if (error)
      return (
        <ErrorState
          title={t('Your trail could not be loaded')}
          error={error}
          onRetry={refetch}
        />
      );
    if (!trail) return <LoadingState />;
    if (trail.pointCount === 0)
      return (
        <EmptyState
          icon={Footprints}
          tone="neutral"
          title={t('Nothing is stored for this day')}
          message={t('A trail is recorded only while you are on shift.')}
        />
      );
    return (
      <MapView
        accessibilityLabel={t('Map of your trail')}
        lines={lines}
        pins={pins}
        fit={fit}
      />
    );
  }

  return (
    <FormSheet title={t('Your trail')} width={640} onClose={onClose}>
      <DateStepper value={date} today={today} onChange={setDate} />
      <View style={styles.map}>{renderTrail()}</View>
      <AppText tone="neutral" centred style={styles.caption}>
        {!!trail?.pointCount &&
          describeExpiry(trail.pointCount, trail.deletedOn)}
      </AppText>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 340, overflow: 'hidden', borderRadius: radius.card },
  // Keeps the day's arrows under the thumb from one day to the next.
  caption: { minHeight: 20 },
});
