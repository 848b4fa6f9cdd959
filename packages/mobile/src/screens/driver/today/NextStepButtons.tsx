// The next stop's step or the reload before it, with the way there beside it.
import { useSettled } from '../../../hooks/useSettled';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import type { Stop } from '../parts/useMyDay';
import { useTakeStep } from '../parts/useTakeStep';
import ReloadButtons from './reloads/ReloadButtons';

interface NextStepButtonsProps {
  stop: Stop;
  /** That of a reload to be made first. */
  reloadNumber?: number;
  /** They lie inside the stop's card, which names it. */
  inCard: boolean;
}

/** A thumb already on its way must not start a stop that has only just become the next. */
const NEW_STOP_MS = 800;

export default function NextStepButtons({
  stop,
  reloadNumber,
  inCard,
}: NextStepButtonsProps) {
  const { task } = stop;
  const { take, settling } = useTakeStep();
  const subject = reloadNumber ?? task.id;
  const justChanged = useSettled(subject, NEW_STOP_MS) !== subject;
  if (reloadNumber)
    return (
      <ReloadButtons
        date={task.date}
        number={reloadNumber}
        settling={justChanged}
      />
    );
  return (
    <StepButtons
      stop={stop}
      captioned={!inCard}
      stepper={{ take, settling: settling || justChanged }}
      onTheWay={<NavigateButton to={task} />}
    />
  );
}
