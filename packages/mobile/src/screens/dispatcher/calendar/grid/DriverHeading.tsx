// A driver's name above their column. Pressing it lists their whole route.
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, PressArea } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { GUTTER, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { Column } from '../layout/grid';
import { useFollowed } from '../useFollowed';
import { describeStops } from './describeStops';
import type { StopBlockProps } from './StopBlock';

interface DriverHeadingProps extends Pick<StopBlockProps, 'onArrow'> {
  column: Column;
}

const TEXT_HEIGHT = 37;

export const headingHeight = (textScale: number) =>
  Math.round(TEXT_HEIGHT * Math.min(textScale, TIGHT_GROWTH)) + GUTTER;

export default function DriverHeading({
  column: { driver, cells, left, width },
  onArrow,
}: DriverHeadingProps) {
  const { colours } = useTheme();
  const { drag, onList } = useCalendar();
  const followed = useFollowed(driver.id);
  const aimedAt = useWatched(
    drag.state,
    ({ target }) => target?.driverId === driver.id
  );
  const stops = cells.flatMap(cell => cell.stops).length;
  const off = cells.every(cell => cell.off);
  const counts = describeStops(stops, off);

  return (
    <PressArea
      {...followed}
      // Tab stops at the first name, and the arrows go on from there.
      tabIndex={left === 0 ? 0 : -1}
      onKeyDown={event => onArrow(driver.id, event)}
      aria-label={`${driver.name}, ${counts}`}
      fill={aimedAt ? colours.selected : undefined}
      onPress={() => onList({ driverId: driver.id })}
      style={[styles.heading, { width, borderColor: colours.divider }]}
    >
      <Avatar member={driver} size={24} />
      <View style={styles.words}>
        <AppText
          variant="row"
          weight={600}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {driver.name}
        </AppText>
        <AppText
          variant="detail"
          tone={off && stops > 0 ? 'trouble' : 'neutral'}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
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
    gap: 6,
    paddingLeft: 6,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
