// Task detail: everything that is known about one task, kept live.
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import TaskMenu from '../../../components/tasks/TaskMenu';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../../components/ui';
import { TYPE_LABELS } from '../../../helpers/words/taskTypes';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import SidePanel from './SidePanel';
import TaskRecord from './TaskRecord';
import { useTaskDetail } from './useTaskDetail';

export default function TaskDetailScreen({
  navigation,
  route,
}: DispatcherScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { task, missing, error, refetch } = useTaskDetail(taskId);
  const handleClose = () => navigation.goBack();

  function renderContent() {
    if (task) return <TaskRecord task={task} />;
    if (missing)
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="There is no such task"
          message="Check that the whole link was copied."
          action={{ label: 'Go back', onPress: handleClose }}
        />
      );
    if (error)
      return (
        <ErrorState
          title="The task could not be loaded"
          error={error}
          onRetry={refetch}
        />
      );
    return <LoadingState />;
  }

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
        onClose={handleClose}
      >
        {renderContent()}
      </SidePanel>
    </TaskActionsProvider>
  );
}
