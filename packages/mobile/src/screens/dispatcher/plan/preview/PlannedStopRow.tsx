// One stop of a planned route, with the time at which the driver would reach it.
import {
  isOpen,
  MINUTE_MS,
  t,
  toMillis,
  type PlannedRoute,
} from '@vanward/shared';
import { StyleSheet } from 'react-native';
import { describeBrokenLimits } from '../../../../components/tasks/priceWords';
import { AppText, ListRow } from '../../../../components/ui';
import { minutesLate } from '../../../../helpers/minutesLate';
import { useOrganisation } from '../../../../hooks/useMembership';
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
  const firm = useOrganisation();
  if (!task) return null;
  const [problem] = describeBrokenLimits(
    route.brokenLimits.filter(
      limit => 'taskId' in limit && limit.taskId === taskId
    ),
    firm
  );
  const pickupNumber = route.taskIds.indexOf(task.pickupId ?? '') + 1;
  const facts = [
    task.priority === 'urgent' && t('Urgent'),
    pickupNumber > 0 && t('From stop {number}', { number: pickupNumber }),
    task.address,
  ];
  const arrival = route.arrivals.find(found => found.taskId === taskId);
  return (
    <ListRow
      title={task.title}
      detail={problem ?? facts.filter(Boolean).join(' · ')}
      detailTone={problem ? 'trouble' : undefined}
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
            arrival && Math.floor(toMillis(arrival.at) / MINUTE_MS)
          }
          lateMinutes={minutesLate(arrival?.lateS)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingHorizontal: GUTTER },
  number: { minWidth: 32 },
});
