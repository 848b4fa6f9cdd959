// One line of the tray: a driver's heading, or a task with its menu.
import { formatDate } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import DriverMark from '../../../../components/tasks/DriverMark';
import TaskMenu from '../../../../components/tasks/TaskMenu';
import { AppText } from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { driverColour } from '../../../../theme/driverColours';
import { space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import StopChip from '../StopChip';
import type { TrayLine } from './trayLines';

interface TrayRowProps {
  line: TrayLine;
  height: number;
  /** Headings name their day. */
  dated: boolean;
}

export default function TrayRow({
  line: { driverDay, stop },
  height,
  dated,
}: TrayRowProps) {
  const { colours } = useTheme();
  const { driver, date, stops } = driverDay;

  if (!stop) {
    return (
      <View
        style={[
          styles.row,
          styles.heading,
          { height, borderColor: colours.divider },
        ]}
      >
        <DriverMark driver={driver} size={24} />
        <AppText
          variant="label"
          weight={600}
          level={3}
          numberOfLines={1}
          style={styles.fill}
        >
          {driverName(driver)}
        </AppText>
        <AppText variant="detail" tone="neutral" tabular>
          {dated ? formatDate(date) : stops.length}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <StopChip
          task={stop.task}
          number={stop.number}
          colour={driverColour(driver?.colourIndex)}
          top={null}
          height={height}
        />
      </View>
      <TaskMenu tasks={[stop.task]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    gap: space.m,
    paddingLeft: space.m,
    paddingRight: space.l,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
