// The selected task in brief, or how many are selected, with what can be done next.
import { isOpen, t, type Task } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import TaskMenu from '../../../../components/tasks/TaskMenu';
import { Button } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { space } from '../../../../theme/tokens';
import BoardCard from './BoardCard';
import TaskSummary from './TaskSummary';

interface SelectionCardProps {
  tasks: readonly Task[];
  onClose: () => void;
}

export default function SelectionCard({ tasks, onClose }: SelectionCardProps) {
  const { offline, open: openTask, openSheet } = useTaskActions();
  const wide = useWide();
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const open = tasks.filter(task => isOpen(task.state));
  return (
    <BoardCard
      label={t('Selection')}
      closeLabel={t('Close selection')}
      title={
        only?.title ??
        t('{count, plural, one {# task selected} other {# tasks selected}}', {
          count: tasks.length,
        })
      }
      detail={only?.address}
      menu={<TaskMenu tasks={tasks} />}
      onClose={onClose}
    >
      {only && wide && <TaskSummary task={only} />}
      <View style={styles.actions}>
        {open.length > 0 && (
          <Button
            variant="tinted"
            label={t('Assign to…')}
            disabled={offline}
            onPress={() => openSheet('assign', open)}
            style={styles.action}
          />
        )}
        {only && (
          <Button
            variant="secondary"
            label={t('Open', { context: 'verb' })}
            onPress={() => openTask(only.id)}
            style={styles.action}
          />
        )}
      </View>
    </BoardCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
  },
  action: { flexGrow: 1 },
});
