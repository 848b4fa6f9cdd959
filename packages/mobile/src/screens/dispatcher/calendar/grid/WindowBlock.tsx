// A window's block, with as many of its stops as fit. The tray lists the rest.
import { countOf } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText, PressArea } from '../../../../components/ui';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { Block } from '../layout/blocks';
import StopChip from '../StopChip';
import { useRowHeight } from '../useRowHeight';

interface WindowBlockProps {
  block: Block;
  driverId: string;
  colour: string;
}

export default function WindowBlock({
  block,
  driverId,
  colour,
}: WindowBlockProps) {
  const { colours, dark } = useTheme();
  const { onList } = useCalendar();
  const rowHeight = useRowHeight();
  const { stops, top, bottom, lane, lanes } = block;
  const room = Math.floor((bottom - top) / rowHeight);
  const shown = stops.length > room ? stops.slice(0, room - 1) : stops;
  const others = stops.length - shown.length;

  return (
    <View
      style={[
        styles.place,
        {
          top,
          height: bottom - top,
          left: `${(100 * lane) / lanes}%`,
          width: `${100 / lanes}%`,
        },
      ]}
    >
      <View style={[styles.ground, { backgroundColor: colours.page }]}>
        <View
          style={[
            styles.tint,
            dark && styles.darkTint,
            { backgroundColor: colour },
          ]}
        />
      </View>
      {shown.map(({ task, number }, row) => (
        <StopChip
          key={task.id}
          task={task}
          number={number}
          colour={colour}
          top={top + row * rowHeight}
          height={stops.length === 1 ? bottom - top : rowHeight}
        />
      ))}
      {others > 0 && (
        <PressArea
          onPress={() =>
            onList({ driverId, taskIds: stops.map(({ task }) => task.id) })
          }
          style={[styles.more, { height: rowHeight }]}
        >
          <AppText variant="detail" weight={600} numberOfLines={1}>
            {shown.length > 0 ? `+${others} more` : countOf(others, 'stop')}
          </AppText>
        </PressArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', paddingHorizontal: 2 },
  ground: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 2,
    right: 2,
    overflow: 'hidden',
    borderRadius: radius.small,
  },
  tint: { flex: 1, opacity: 0.11 },
  darkTint: { opacity: 0.28 },
  more: {
    justifyContent: 'center',
    paddingLeft: space.s,
    borderRadius: radius.small,
  },
});
