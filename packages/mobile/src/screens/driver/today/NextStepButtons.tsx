// The next stop's step, with the way there beside it.
import { useSettled } from '../../../hooks/useSettled';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import type { Stop } from '../parts/useDay';
import { useTakeStep } from '../parts/useTakeStep';

interface NextStepButtonsProps {
  stop: Stop;
  /** They lie inside the stop's card, which names it. */
  inCard: boolean;
}

/** A thumb already on its way must not start a stop that has only just become the next. */
const NEW_STOP_MS = 800;

export default function NextStepButtons({
  stop,
  inCard,
}: NextStepButtonsProps) {
  const { task } = stop;
  const { take, settling } = useTakeStep();
  const justChanged = useSettled(task.id, NEW_STOP_MS) !== task.id;
  return (
    <StepButtons
      stop={stop}
      captioned={!inCard}
      stepper={{ take, settling: settling || justChanged }}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
