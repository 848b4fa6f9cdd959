// A dispatcher marks a completion as a mistake.
import { takeOfficeStep } from '../../../store/board/taskThunks';
import { useAppDispatch } from '../../../store/hooks';
import MistakeForm from '../../door/MistakeForm';
import type { TaskSheetProps } from '../taskActions';
import { useLatestTask } from '../useLatestTask';

export default function MistakeSheet({ tasks, onClose }: TaskSheetProps) {
  const dispatch = useAppDispatch();
  const task = useLatestTask(tasks[0]);
  return (
    <MistakeForm
      task={task}
      onMark={reason =>
        dispatch(takeOfficeStep(task, { type: 'mistake', reason }))
      }
      onClose={onClose}
    />
  );
}
