// One driver's day. Pressing an empty spot starts a task there.
import { formatDate } from '@vanward/shared';
import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { driverColour } from '../../../../theme/driverColours';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { FilledBlock } from '../layout/blocks';
import type { Cell, Column } from '../layout/grid';
import { snappedMinuteAt } from '../moving/placements';
import DaySummary from './DaySummary';
import OffHours from './OffHours';
import StopBlock, { type StopBlockProps } from './StopBlock';

interface DriverCellProps extends Pick<StopBlockProps, 'onArrow'> {
  column: Column;
  cell: Cell;
  /** Those of its blocks to draw. */
  blocks: readonly FilledBlock[];
}

export default function DriverCell({
  column: { driver, left, width },
  cell,
  blocks,
  onArrow,
}: DriverCellProps) {
  const { colours } = useTheme();
  const { onNewTask } = useCalendar();
  const ground = useRef<View>(null);
  const { band } = cell;
  const { date, top, height } = band;

  const handlePress = ({ nativeEvent: { pageY } }: GestureResponderEvent) =>
    ground.current?.measureInWindow((_, groundY) =>
      onNewTask({
        date,
        driverId: driver.id,
        ...(!band.listed && {
          start: clockTimeAt(snappedMinuteAt(band, pageY - groundY)),
        }),
      })
    );

  return (
    <View
      role="group"
      aria-label={`${driver.name}, ${formatDate(date)}`}
      style={[
        styles.cell,
        { left, width, top, height, borderColor: colours.divider },
      ]}
    >
      <Pressable
        ref={ground}
        aria-hidden
        tabIndex={-1}
        disabled={!driver.active}
        onPress={handlePress}
        style={styles.ground}
      />
      {band.listed ? <DaySummary cell={cell} /> : <OffHours cell={cell} />}
      {blocks.map(block => (
        <StopBlock
          key={block.key}
          block={block}
          onArrow={onArrow}
          driverId={driver.id}
          colour={driverColour(driver.colourIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderLeftWidth: 1 },
  ground: { flex: 1, cursor: 'auto' },
});
