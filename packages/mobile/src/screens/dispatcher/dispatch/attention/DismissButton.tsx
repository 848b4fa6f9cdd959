// Takes a failure or a flagged completion out of Attention, for every dispatcher.
import { t, type Task } from '@vanward/shared';
import X from 'lucide-react-native/icons/x';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { shortTitle } from '../../../../components/tasks/taskWords';
import { IconButton, useToast } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import { reviewTask } from '../../../../store/board/taskThunks';
import { useAppDispatch } from '../../../../store/hooks';

interface DismissButtonProps {
  task: Task;
}

export default function DismissButton({ task }: DismissButtonProps) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const { offline } = useTaskActions();

  async function dismiss() {
    const dismissed = await dispatch(reviewTask(task, true));
    const restore = () => dispatch(reviewTask(dismissed, false));
    toast({
      message: t('Dismissed “{task}” from Attention', {
        task: shortTitle(task),
      }),
      action: { label: t('Undo'), onPress: () => attempt(restore) },
    });
  }
  return (
    <IconButton
      icon={X}
      label={t('Dismiss {task}', { task: task.title })}
      disabled={offline}
      onPress={() => attempt(dismiss)}
    />
  );
}
