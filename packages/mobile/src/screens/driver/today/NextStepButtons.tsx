// The next stop's step or the reload before it, beside the way there, or to Load the van while that comes first.
import { t } from '@vanward/shared';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { Button } from '../../../components/ui';
import { useSettled } from '../../../hooks/useSettled';
import { useLoading } from '../loading/useLoading';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import type { Day, Stop } from '../parts/useMyDay';
import { useTakeStep } from '../parts/useTakeStep';
import ReloadButtons from './reloads/ReloadButtons';

interface NextStepButtonsProps {
  day: Day;
  stop: Stop;
  /** They lie inside the stop's card, which names it. */
  inCard: boolean;
}

/** A thumb already on its way must not start a stop that has only just become the next. */
const NEW_STOP_MS = 800;

export default function NextStepButtons({
  day,
  stop,
  inCard,
}: NextStepButtonsProps) {
  const { task } = stop;
  const reloadNumber = day.reload?.number;
  const loading = useLoading(day);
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
      onTheWay={
        loading?.isNext ? (
          <Button
            large
            variant="tinted"
            icon={PackageCheck}
            label={t('Load up')}
            onPress={loading.open}
          />
        ) : (
          <NavigateButton to={task} />
        )
      }
    />
  );
}
