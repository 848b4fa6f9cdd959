// The Task editor, for a saved task or for a new one that a link may have partly filled in.
import {
  clientApi,
  clockTimeSchema,
  dateSchema,
  idSchema,
  t,
} from '@vanward/shared';
import { useState } from 'react';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { LoadingState } from '../../../components/ui';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import NewTaskEditor from './NewTaskEditor';
import SavedTaskEditor from './SavedTaskEditor';
import { withClient } from './form/clientValues';
import { blankValues } from './form/taskForm';

export default function TaskEditorScreen({
  navigation,
  route,
}: DispatcherScreenProps<'NewTask'> | DispatcherScreenProps<'EditTask'>) {
  const today = useToday();
  const clientId = idSchema.safeParse(
    route.name === 'NewTask' && route.params?.clientId
  ).data;
  const { data, error } = useApiQuery(
    clientApi.get,
    clientId ? { params: { id: clientId } } : null
  );
  // The form opens once, when the client has been read or cannot be, so that no late answer replaces what is typed.
  const [openedFor, setOpenedFor] = useState<string>();
  if (openedFor !== clientId && (!clientId || data || error))
    setOpenedFor(clientId);

  if (route.name === 'EditTask')
    return (
      <SavedTaskEditor key={route.params.taskId} id={route.params.taskId} />
    );
  const copyOf = route.params?.copyOf;
  if (copyOf) return <SavedTaskEditor key={copyOf} id={copyOf} duplicating />;
  if (openedFor !== clientId)
    return (
      <ScreenFrame title={t('New task')} onBack={navigation.goBack}>
        <LoadingState />
      </ScreenFrame>
    );
  const { date, driverId, start } = route.params ?? {};
  const initial = blankValues(
    dateSchema.safeParse(date).data ?? today,
    idSchema.safeParse(driverId).data ?? null,
    clockTimeSchema.safeParse(start).data ?? null
  );
  return (
    <NewTaskEditor
      key={clientId}
      initial={data ? withClient(initial, data) : initial}
    />
  );
}
