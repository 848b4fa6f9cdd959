// The selected task in brief, or how many are selected, with what can be done next.
import { plural, isOpen, type Task } from '@vanward/shared';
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
      label="Selection"
      closeLabel="Close selection"
      title={
        only?.title ??
        plural(tasks.length, {
          one: '1 task selected',
          other: count => `${count} tasks selected`,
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
            label="Assign to…"
            disabled={offline}
            onPress={() => openSheet('assign', open)}
            style={styles.action}
          />
        )}
        {only && (
          <Button
            variant="secondary"
            label="Open"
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
