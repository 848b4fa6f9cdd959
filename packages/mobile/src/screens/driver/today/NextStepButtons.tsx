// The next stop's step, with the way there beside it.
import type { Task } from '@vanward/shared';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { newsRead, selectNews } from '../../../store/shift/shiftSlice';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import { useTakeStep } from '../parts/useTakeStep';

interface NextStepButtonsProps {
  task: Task;
}

export default function NextStepButtons({ task }: NextStepButtonsProps) {
  const dispatch = useAppDispatch();
  const news = useAppSelector(selectNews);
  const stepper = useTakeStep(type => {
    // The banner shows one change, so setting off counts as having read only that.
    if (type === 'start' && news.length === 1) dispatch(newsRead());
  });
  return (
    <StepButtons
      task={task}
      stepper={stepper}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
