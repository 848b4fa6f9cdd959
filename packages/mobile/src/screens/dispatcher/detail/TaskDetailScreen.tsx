// Task detail: everything that is known about one task, kept live.
import Pencil from 'lucide-react-native/icons/pencil';
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import TaskMenu from '../../../components/tasks/TaskMenu';
import { Button } from '../../../components/ui';
import { TYPE_LABELS } from '../../../helpers/words/taskTypes';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import AbsentTask from './AbsentTask';
import SidePanel from './SidePanel';
import TaskRecord from './TaskRecord';
import { useTaskDay } from './useTaskDay';
import { useTaskDetail } from './useTaskDetail';

export default function TaskDetailScreen({
  navigation,
  route,
}: DispatcherScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { task, error, refetch } = useTaskDetail(taskId);
  useTaskDay(task);

  const actions = task && (
    <>
      <Button
        variant="tinted"
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('EditTask', { taskId })}
      />
      <TaskMenu changesOnly tasks={[task]} />
    </>
  );

  return (
    <TaskActionsProvider>
      <SidePanel
        key={taskId}
        title={task ? TYPE_LABELS[task.type] : 'Task'}
        actions={actions}
        onClose={navigation.goBack}
      >
        {task ? (
          <TaskRecord task={task} />
        ) : (
          <AbsentTask error={error} onRetry={refetch} />
        )}
      </SidePanel>
    </TaskActionsProvider>
  );
}
