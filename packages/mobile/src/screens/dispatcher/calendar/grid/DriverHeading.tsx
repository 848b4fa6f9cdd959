// A driver's name above their column. Pressing it lists their whole route.
import { countOf } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, PressArea } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { Column } from '../layout/grid';

interface DriverHeadingProps {
  column: Column;
}

const MOST_SCALE = 1.5;
const TEXT_HEIGHT = 37;

export const headingHeight = (textScale: number) =>
  Math.round(TEXT_HEIGHT * Math.min(textScale, MOST_SCALE)) + GUTTER;

export default function DriverHeading({
  column: { driver, cells, width },
}: DriverHeadingProps) {
  const { colours } = useTheme();
  const { drag, onList } = useCalendar();
  const aimedAt = useWatched(
    drag.state,
    ({ target }) => target?.driverId === driver.id
  );
  const stops = cells.flatMap(cell => cell.stops);
  const untimed = stops.filter(stop => !stop.span).length;
  const counts = `${countOf(stops.length, 'stop')}${untimed > 0 ? `, ${untimed} any time` : ''}`;

  return (
    <PressArea
      aria-label={`${driver.name}, ${counts}`}
      fill={aimedAt ? colours.selected : undefined}
      onPress={() => onList({ driverId: driver.id })}
      style={[styles.heading, { width, borderColor: colours.divider }]}
    >
      <Avatar member={driver} size={28} />
      <View style={styles.words}>
        <AppText
          variant="row"
          weight={600}
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_SCALE}
        >
          {driver.name}
        </AppText>
        <AppText
          variant="detail"
          tone="neutral"
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_SCALE}
        >
          {counts}
        </AppText>
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
