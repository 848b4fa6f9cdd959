// One stop of a planned route, with the time at which the driver would reach it.
import {
  isOpen,
  MINUTE_MS,
  toMillis,
  type PlannedRoute,
} from '@vanward/shared';
import { StyleSheet } from 'react-native';
import { AppText, ListRow } from '../../../../components/ui';
import { useAppSelector } from '../../../../store/hooks';
import { selectTasksById } from '../../../../store/live/liveSelectors';
import { GUTTER, space } from '../../../../theme/tokens';
import TaskTiming from '../../dispatch/rows/TaskTiming';

interface PlannedStopRowProps {
  route: PlannedRoute;
  taskId: string;
  selected: boolean;
  onPress: () => void;
}

export default function PlannedStopRow({
  route,
  taskId,
  selected,
  onPress,
}: PlannedStopRowProps) {
  const task = useAppSelector(state => selectTasksById(state)[taskId]);
  if (!task) return null;
  const arrival = route.arrivals.find(found => found.taskId === taskId);
  return (
    <ListRow
      title={task.title}
      detail={task.address}
      tone={isOpen(task.state) ? undefined : 'neutral'}
      selected={selected}
      onPress={onPress}
      style={styles.row}
      leading={
        <AppText
          variant="label"
          tone="neutral"
          tabular
          centred
          style={styles.number}
        >
          {route.taskIds.indexOf(taskId) + 1}
        </AppText>
      }
      trailing={null}
      aside={
        <TaskTiming
          task={
            task.state === 'unassigned' ? { ...task, state: 'assigned' } : task
          }
          arrivalMinute={
            arrival && Math.round(toMillis(arrival.at) / MINUTE_MS)
          }
          lateMinutes={Math.ceil((arrival?.lateS ?? 0) / 60)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingHorizontal: GUTTER },
  number: { minWidth: 32 },
});
