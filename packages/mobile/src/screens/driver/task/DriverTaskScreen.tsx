// One stop, and on a wide screen its surroundings beside it.
import { StyleSheet, View } from 'react-native';
import { useListWidth } from '../../../components/layout/map/useListWidth';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DriverScreenProps } from '../../../navigation/driverRoutes';
import { useTheme } from '../../../theme/useTheme';
import FinishSheetOutlet from '../finish/FinishSheetOutlet';
import DayMap from '../parts/DayMap';
import MissingTaskScreen from '../parts/MissingTaskScreen';
import { useMyDay } from '../parts/useMyDay';
import { useMyTask } from '../parts/useMyTask';
import StopPanel from './StopPanel';

export default function DriverTaskScreen({
  route,
  navigation,
}: DriverScreenProps<'DriverTask'>) {
  const { colours } = useTheme();
  const wide = useWide();
  const width = useListWidth();
  const today = useToday();
  const task = useMyTask(route.params.taskId);
  const day = useMyDay(task?.date ?? today);
  const handleBack = () => navigation.popTo('Tabs', { screen: 'Today' });
  if (!task) return <MissingTaskScreen onBack={handleBack} />;

  return (
    <View style={styles.screen}>
      <View
        style={
          wide
            ? [styles.panel, { width, borderColor: colours.divider }]
            : styles.fill
        }
      >
        <StopPanel task={task} day={day} onBack={handleBack} />
      </View>
      <FinishSheetOutlet />
      {wide && (
        <View style={styles.fill}>
          <DayMap
            day={day}
            chosen={task}
            onOpen={taskId => navigation.replace('DriverTask', { taskId })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { borderRightWidth: StyleSheet.hairlineWidth },
});
