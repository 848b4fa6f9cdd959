// The Task editor, for a saved task or for a new one that a link may have partly filled in.
import { clockTimeSchema, dateSchema, idSchema } from '@vanward/shared';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import NewTaskEditor from './NewTaskEditor';
import SavedTaskEditor from './SavedTaskEditor';
import { blankValues } from './form/taskForm';

export default function TaskEditorScreen({
  route,
}: DispatcherScreenProps<'NewTask'> | DispatcherScreenProps<'EditTask'>) {
  const today = useToday();
  if (route.name === 'EditTask')
    return (
      <SavedTaskEditor key={route.params.taskId} id={route.params.taskId} />
    );
  const { date, driverId, start } = route.params ?? {};
  const initial = blankValues(
    dateSchema.safeParse(date).data ?? today,
    idSchema.safeParse(driverId).data ?? null,
    clockTimeSchema.safeParse(start).data ?? null
  );
  return <NewTaskEditor initial={initial} />;
}
