// The next stop's step, with the way there beside it.
import type { Task } from '@vanward/shared';
import { useToast } from '../../../components/ui';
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
  const stepper = useTakeStep(({ id, title }) =>
    toast({
      message: 'Task completed',
      detail: title,
      action: { label: 'Add photo', onPress: () => onOpen(id) },
    })
  );
  return (
    <StepButtons
      task={task}
      stepper={stepper}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
