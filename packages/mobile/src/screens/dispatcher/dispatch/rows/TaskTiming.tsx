// A row's state or arrival time, above its window or how late it will be.
import {
  dateIn,
  formatDate,
  formatDue,
  formatDuration,
  formatTime,
  MINUTE_MS,
  t,
  type Task,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import TaskBadge from '../../../../components/door/TaskBadge';
import { AppText } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space, TIGHT_GROWTH } from '../../../../theme/tokens';

export interface TaskTimingProps {
  task: Task;
  /** In whole minutes since 1970, so that a forecast that shifts by seconds redraws nothing. */
  arrivalMinute?: number;
  lateMinutes: number;
}

function noteFor(task: Task, arrival: string | null, timezone: string) {
  if (task.state === 'unassigned' || task.state === 'assigned')
    return formatDue(task, timezone);
  const day = dateIn(task.stateAt, timezone);
  if (task.state === 'cancelled' && day !== task.date)
    return formatDate(day, 'short');
  return arrival
    ? t('Due {time}', { time: arrival, context: 'expected arrival' })
    : formatTime(task.stateAt, timezone);
}

export default function TaskTiming({
  task,
  arrivalMinute,
  lateMinutes,
  inLine,
}: TaskTimingProps & { inLine?: boolean }) {
  const { timezone } = useOrganisation();
  const arrival = arrivalMinute
    ? formatTime(arrivalMinute * MINUTE_MS, timezone)
    : null;
  const late = lateMinutes > 0;
  const note = late
    ? t('{duration} late', { duration: formatDuration(lateMinutes * 60) })
    : noteFor(task, arrival, timezone);
  return (
    <View style={inLine ? styles.line : styles.timing}>
      {task.state === 'assigned' && arrival ? (
        <AppText variant="row" tone={late ? 'trouble' : undefined} tabular>
          {arrival}
        </AppText>
      ) : (
        task.state !== 'unassigned' && <TaskBadge task={task} />
      )}
      {!!note && (
        <AppText
          variant="detail"
          tone={late ? 'trouble' : 'neutral'}
          tabular
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timing: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
