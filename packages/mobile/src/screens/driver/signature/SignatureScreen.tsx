// Signature capture, for a task that is still on the driver's route.
import type { DriverScreenProps } from '../../../navigation/driverRoutes';
import MissingTaskScreen from '../parts/MissingTaskScreen';
import { useMyTask } from '../parts/useMyTask';
import SignatureForm from './SignatureForm';

export default function SignatureScreen({
  route,
  navigation,
}: DriverScreenProps<'Signature'>) {
  const task = useMyTask(route.params.taskId);
  // The key keeps one task's strokes from ever being offered for another.
  return task ? (
    <SignatureForm key={task.id} task={task} />
  ) : (
    <MissingTaskScreen onBack={() => navigation.popToTop()} />
  );
}
