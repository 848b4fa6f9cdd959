// The next stop's step, with the way there beside it.
import type { Task } from '@vanward/shared';
import { useAppDispatch } from '../../../store/hooks';
import { newsRead } from '../../../store/shift/shiftSlice';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import { useTakeStep } from '../parts/useTakeStep';

interface NextStepButtonsProps {
  task: Task;
}

export default function NextStepButtons({ task }: NextStepButtonsProps) {
  const dispatch = useAppDispatch();
  const stepper = useTakeStep(type => {
    // They have set off with the news in view, and a banner left up would hide the next.
    if (type === 'start') dispatch(newsRead());
  });
  return (
    <StepButtons
      task={task}
      stepper={stepper}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
