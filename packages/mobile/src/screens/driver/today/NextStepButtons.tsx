// The next stop's step, with the way there beside it.
import type { Task } from '@vanward/shared';
import { useToast } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { newsRead } from '../../../store/shift/shiftSlice';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import { useTakeStep } from '../parts/useTakeStep';

interface NextStepButtonsProps {
  task: Task;
  onOpen: (taskId: string) => void;
}

export default function NextStepButtons({
  task,
  onOpen,
}: NextStepButtonsProps) {
  const toast = useToast();
  const dispatch = useAppDispatch();
  const stepper = useTakeStep(type => {
    // They have set off with the news in view, and a banner left up would hide the next.
    if (type === 'start') dispatch(newsRead());
    if (type === 'complete')
      toast({
        message: 'Task completed',
        detail: task.title,
        action: { label: 'Add photo', onPress: () => onOpen(task.id) },
      });
  });
  return (
    <StepButtons
      task={task}
      stepper={stepper}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
