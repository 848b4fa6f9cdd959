// Task detail: everything that is known about one task, kept live.
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import TaskPanel from './TaskPanel';
import { useTaskDay } from './useTaskDay';
import { useTaskDetail } from './useTaskDetail';

export default function TaskDetailScreen({
  navigation,
  route,
}: DispatcherScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const detail = useTaskDetail(taskId);
  useTaskDay(detail.task);
  return (
    <TaskActionsProvider onOpen={id => navigation.setParams({ taskId: id })}>
      <TaskPanel key={taskId} {...detail} onClose={navigation.goBack} />
    </TaskActionsProvider>
  );
}
