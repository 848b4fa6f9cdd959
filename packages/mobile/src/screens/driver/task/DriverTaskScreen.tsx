// One stop: where it is, what to know, its documents and proof, and its next step.
import { formatDuration, isOpen, type Task } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { Button, StateBadge } from '../../../components/ui';
import { TYPE_LABELS } from '../../../helpers/words/taskTypes';
import { useWide } from '../../../hooks/useWide';
import type { DriverScreenProps } from '../../../navigation/driverRoutes';
import { selectMyTasks } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import MissingTaskScreen from '../parts/MissingTaskScreen';
import StepButtons from '../parts/StepButtons';
import { useMyTask } from '../parts/useMyTask';
import { useTakeStep } from '../parts/useTakeStep';
import DocumentsSection from './DocumentsSection';
import ProofSection from './ProofSection';
import SetbackRows from './SetbackRows';
import StopDetails from './StopDetails';
import TaskBanners from './TaskBanners';

const describeWork = ({ type, durationMin, reference }: Task) =>
  [
    TYPE_LABELS[type],
    durationMin > 0 && `about ${formatDuration(durationMin * 60)}`,
    reference,
  ]
    .filter(Boolean)
    .join(' · ');

export default function DriverTaskScreen({
  route,
  navigation,
}: DriverScreenProps<'DriverTask'>) {
  const task = useMyTask(route.params.taskId);
  const sameDay = useAppSelector(selectMyTasks).filter(
    ({ date }) => date === task?.date
  );
  const wide = useWide();
  const stepper = useTakeStep();
  const handleBack = () => navigation.popTo('Tabs', { screen: 'Today' });
  if (!task) return <MissingTaskScreen onBack={handleBack} />;

  const open = isOpen(task.state);
  const column = [styles.stack, wide && styles.half];
  return (
    <ScreenFrame
      title={`Stop ${sameDay.indexOf(task) + 1} of ${sameDay.length}`}
      subtitle={describeWork(task)}
      actions={<StateBadge state={task.state} />}
      maxWidth={wide ? 960 : undefined}
      onBack={handleBack}
      footer={
        open ? (
          <StepButtons task={task} stepper={stepper} />
        ) : (
          <Button
            large
            label="Back to your route"
            disabled={stepper.settling}
            onPress={handleBack}
          />
        )
      }
    >
      <TaskBanners task={task} />
      <View style={[styles.stack, wide && styles.beside]}>
        <View style={column}>
          <StopDetails task={task} />
        </View>
        <View style={column}>
          <DocumentsSection taskId={task.id} />
          <ProofSection task={task} />
          {open && <SetbackRows task={task} stepper={stepper} />}
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
