// The facts of a task that its row has no room for.
import {
  describeFailReason,
  formatDue,
  formatLoad,
  formatTime,
  otherHalves,
  t,
  type Task,
} from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { describeOtherHalf } from '../../../../components/tasks/taskWords';
import TaskBadge from '../../../../components/door/TaskBadge';
import UrgentBadge from '../../../../components/ui/content/UrgentBadge';
import { AppText, Avatar, Badge } from '../../../../components/ui';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectMembersById,
  selectTasks,
} from '../../../../store/live/liveSelectors';
import { space } from '../../../../theme/tokens';

interface TaskSummaryProps {
  task: Task;
}

export default function TaskSummary({ task }: TaskSummaryProps) {
  const { timezone, ...units } = useOrganisation();
  const window = formatDue(task, timezone);
  const goods = formatLoad(task, units);
  const otherHalf = otherHalves(useAppSelector(selectTasks)).get(task.id);
  const driver = useAppSelector(selectMembersById)[task.driverId ?? ''];
  const client = [task.clientName, task.clientPhone, task.reference]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.summary}>
      <View style={styles.badges}>
        <TaskBadge task={task} />
        <UrgentBadge task={task} />
        <Badge
          label={`${typeLabels()[task.type]}, ${t('{minutes, number} min', { minutes: task.durationMin })}`}
        />
        {!!window && <Badge icon={Clock} label={window} />}
        {!!task.readyAt && (
          <Badge
            icon={Hourglass}
            label={t('Ready from {time}', {
              time: formatTime(task.readyAt, timezone),
            })}
          />
        )}
        {!!goods && (
          <Badge
            icon={Package}
            label={t('Load {load}', { load: goods, context: 'noun' })}
          />
        )}
        {task.skills.map(skill => (
          <Badge key={skill} icon={Wrench} label={skill} />
        ))}
        {task.pinSource === 'street' && (
          <Badge tone="progress" label={t('Approximate pin')} />
        )}
      </View>
      {driver && (
        <View style={styles.driver}>
          <Avatar member={driver} size={24} />
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {driver.name}
          </AppText>
        </View>
      )}
      {!!task.failReason && (
        <AppText tone="trouble" numberOfLines={3}>
          {describeFailReason(task.failReason)}
        </AppText>
      )}
      {otherHalf && (
        <AppText numberOfLines={2}>{describeOtherHalf(otherHalf)}</AppText>
      )}
      {!!client && <AppText numberOfLines={2}>{client}</AppText>}
      {!!task.notes && (
        <AppText tone="neutral" numberOfLines={3}>
          {task.notes}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s },
  driver: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
