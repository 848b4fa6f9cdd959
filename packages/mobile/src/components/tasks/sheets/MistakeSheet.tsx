// A dispatcher marks a completion as a mistake.
import { takeOfficeStep } from '../../../store/board/taskThunks';
import MistakeForm from '../../door/MistakeForm';
import type { TaskSheetProps } from '../taskActions';
import { useBoardChanges } from '../useBoardChanges';
import { useLatestTask } from '../useLatestTask';

export default function MistakeSheet({ tasks, onClose }: TaskSheetProps) {
  const { send } = useBoardChanges();
  const task = useLatestTask(tasks[0]);
  return (
    <MistakeForm
      task={task}
      onMark={reason => send(takeOfficeStep(task, { type: 'mistake', reason }))}
      onClose={onClose}
    />
  );
}
