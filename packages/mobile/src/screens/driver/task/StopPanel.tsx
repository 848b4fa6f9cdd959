// A stop's particulars: where it is, what to know, its documents and proof, and its next step.
import { isOpen, t, type Task } from '@vanward/shared';
import OrderSection from '../../../components/door/OrderSection';
import TaskBadge from '../../../components/door/TaskBadge';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { Button } from '../../../components/ui';
import StepButtons from '../parts/StepButtons';
import { useArrivals, type Day } from '../parts/useMyDay';
import { useTakeStep } from '../parts/useTakeStep';
import DocumentsSection from './DocumentsSection';
import MistakeRow from './MistakeRow';
import ProofSection from './ProofSection';
import SetbackRows from './SetbackRows';
import StopDetails from './StopDetails';
import TaskBanners from './TaskBanners';

interface StopPanelProps {
  task: Task;
  day: Day;
  onBack: () => void;
}

export default function StopPanel({ task, day, onBack }: StopPanelProps) {
  const stepper = useTakeStep();
  const arrival = useArrivals(day).get(task.id);
  const number = day.stops.findIndex(stop => stop.task === task) + 1;
  const open = isOpen(task.state);
  return (
    <ScreenFrame
      title={t('Stop {number} of {total, number}', {
        number,
        total: day.stops.length,
      })}
      actions={<TaskBadge task={task} />}
      onBack={onBack}
      footer={
        open ? (
          <StepButtons captioned stop={{ task, number }} stepper={stepper} />
        ) : (
          <Button
            large
            label={t('Back to your route')}
            disabled={stepper.settling}
            onPress={onBack}
          />
        )
      }
    >
      <TaskBanners task={task} />
      <StopDetails task={task} arrival={arrival} />
      {(task.state !== 'completed' || !task.outcome) && (
        <OrderSection task={task} />
      )}
      <DocumentsSection taskId={task.id} />
      <ProofSection task={task} />
      {open && <SetbackRows task={task} stepper={stepper} />}
      <MistakeRow task={task} />
    </ScreenFrame>
  );
}
