// One task's record in a panel, with the ways to change it.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import TaskMenu from '../../../components/tasks/TaskMenu';
import { Button, IconButton } from '../../../components/ui';
import { typeLabels } from '../../../helpers/words/taskTypes';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import AbsentTask from './AbsentTask';
import SidePanel, {
  type SidePanelProps,
} from '../../../components/layout/SidePanel';
import TaskRecord from './TaskRecord';
import type { useTaskDetail } from './useTaskDetail';

type TaskPanelProps = ReturnType<typeof useTaskDetail> &
  Pick<SidePanelProps, 'docked' | 'keepsFocusAway' | 'onClose'>;

export default function TaskPanel({
  task,
  error,
  refetch,
  ...panel
}: TaskPanelProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const EditButton = useWide() ? Button : IconButton;
  const actions = task && (
    <>
      <EditButton
        variant="tinted"
        icon={Pencil}
        label={t('Edit')}
        onPress={() => navigation.navigate('EditTask', { taskId: task.id })}
      />
      <TaskMenu changesOnly tasks={[task]} />
    </>
  );
  return (
    <SidePanel
      {...panel}
      title={task ? typeLabels()[task.type] : t('Task')}
      label={t('Task detail')}
      actions={actions}
    >
      {task ? (
        <TaskRecord task={task} />
      ) : (
        <AbsentTask error={error} onRetry={refetch} />
      )}
    </SidePanel>
  );
}
