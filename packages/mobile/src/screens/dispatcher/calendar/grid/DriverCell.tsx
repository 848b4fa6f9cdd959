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
import type { Cell, Column } from '../layout/grid';
import { snappedMinuteAt } from '../moving/placements';
import WindowBlock, { type WindowBlockProps } from './WindowBlock';

interface DriverCellProps extends Pick<WindowBlockProps, 'onArrow'> {
  column: Column;
  cell: Cell;
}

export default function DriverCell({
  column: { driver, left, width },
  cell: { band, blocks },
  onArrow,
}: DriverCellProps) {
  const { colours } = useTheme();
  const { onNewTask } = useCalendar();
  const ground = useRef<View>(null);
  const { date, top, height } = band;

  const handlePress = ({ nativeEvent: { pageY } }: GestureResponderEvent) =>
    ground.current?.measureInWindow((_, groundY) =>
      onNewTask({
        date,
        driverId: driver.id,
        start: clockTimeAt(snappedMinuteAt(band, pageY - groundY)),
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
      {blocks.map(block => (
        <WindowBlock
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
