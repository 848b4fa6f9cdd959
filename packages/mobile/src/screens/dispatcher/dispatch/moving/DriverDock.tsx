// Every driver at a glance, over the map while a task is dragged, so that none needs a long scroll.
import { t } from '@vanward/shared';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDropZone, useScroller } from '../../../../components/drag';
import { useListWidth } from '../../../../components/layout/map/useListWidth';
import { onDriver } from '../../../../components/tasks/dragging/taskDrag';
import { clamp } from '../../../../helpers/clamp';
import { useSideways } from '../../../../hooks/useWide';
import { useTextScale } from '../../../../theme/textScale';
import { radius, shadows, space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useBoardHandlers } from '../boardContext';
import type { Group } from '../day/buildDay';
import DockCell from './DockCell';

interface DriverDockProps {
  groups: Group[];
  /** The height of the timeline, which it must not cover. */
  clearBelow: number;
}

const DESK_CELL_WIDTH = 184;
const PHONE_CELL_WIDTH = 110;
const ROOM_FOR_RAIL = 100;
const ROOM_FOR_GHOST = 60;

function useGrid(count: number, clearBelow: number) {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const top = useSafeAreaInsets().top + space.m;
  const cellHeight = TARGET * textScale;
  const listWidth = useListWidth(useSideways());
  if (listWidth === width) {
    const room = width - 2 * space.m;
    const columns = clamp(
      Math.floor(room / (PHONE_CELL_WIDTH * textScale)),
      2,
      4
    );
    // It ends above the list of a raised sheet, and half a row shows that there are more.
    return {
      top: top + ROOM_FOR_GHOST,
      left: space.m,
      columns,
      cellWidth: Math.floor(room / columns),
      cellHeight,
      maxHeight: 3.5 * TARGET,
    };
  }
  const cellWidth = DESK_CELL_WIDTH * textScale;
  const maxHeight = height - 2 * top - clearBelow;
  const columns = Math.min(
    Math.ceil((count * cellHeight) / maxHeight),
    Math.max(1, Math.floor((width - listWidth - ROOM_FOR_RAIL) / cellWidth))
  );
  return {
    top,
    left: listWidth + space.m,
    columns,
    cellWidth,
    cellHeight,
    maxHeight,
  };
}

export default function DriverDock({ groups, clearBelow }: DriverDockProps) {
  const { colours } = useTheme();
  const { drag } = useBoardHandlers();
  const scroller = useScroller();
  const { columns, cellWidth, cellHeight, ...place } = useGrid(
    groups.length,
    clearBelow
  );
  const zone = useDropZone(drag, {
    scrollBy: scroller.scrollBy,
    targetAt: spot => {
      // It may appear right under a pin that has only been nudged.
      if (drag.travelled < TARGET / 2) return null;
      const { x, y } = scroller.inContent(spot);
      const group =
        groups[
          Math.floor(y / cellHeight) * columns + Math.floor(x / cellWidth)
        ];
      return group ? onDriver(group.driverId) : null;
    },
  });
  return (
    <View
      {...zone}
      role="region"
      aria-label={t('Drop on a driver')}
      style={[
        styles.dock,
        place,
        { width: columns * cellWidth, backgroundColor: colours.card },
      ]}
    >
      <ScrollView
        {...scroller.props}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.grid}
      >
        {groups.map(group => (
          <DockCell
            key={group.driverId}
            group={group}
            width={cellWidth}
            height={cellHeight}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...shadows.floating,
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
