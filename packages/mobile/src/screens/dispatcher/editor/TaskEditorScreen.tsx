// The Task editor, for a saved task or for a new one that a link may have partly filled in.
import { clockTimeSchema, dateSchema, idSchema } from '@vanward/shared';
import { useClient } from '../../../components/clients/useClient';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import NewTaskEditor from './NewTaskEditor';
import SavedTaskEditor from './SavedTaskEditor';
import { withClient } from './form/clientValues';
import { blankValues } from './form/taskForm';

export default function TaskEditorScreen({
  route,
}: DispatcherScreenProps<'NewTask'> | DispatcherScreenProps<'EditTask'>) {
  const today = useToday();
  const clientId =
    route.name === 'NewTask' ? route.params?.clientId : undefined;
  const client = useClient(idSchema.safeParse(clientId).data);
  if (route.name === 'EditTask')
    return (
      <SavedTaskEditor key={route.params.taskId} id={route.params.taskId} />
    );
  const copyOf = route.params?.copyOf;
  if (copyOf) return <SavedTaskEditor key={copyOf} id={copyOf} duplicating />;
  const { date, driverId, start } = route.params ?? {};
  const initial = blankValues(
    dateSchema.safeParse(date).data ?? today,
    idSchema.safeParse(driverId).data ?? null,
    clockTimeSchema.safeParse(start).data ?? null
  );
  return (
    <NewTaskEditor
      key={client?.id}
      initial={client ? withClient(initial, client) : initial}
    />
  );
}
