// The tasks behind one figure of Analytics.
import { visitSelectionSchema } from '@vanward/shared';
import { useClient } from '../../../components/clients/useClient';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { formatRange, usualRange } from './filter/ranges';
import { presentationOf } from './table/selections';
import TaskTable from './table/TaskTable';

export default function FigureTasksScreen({
  navigation,
  route,
}: DispatcherScreenProps<'FigureTasks'>) {
  const usual = usualRange(useOrganisation(), useToday());
  const selection = visitSelectionSchema
    .catch(usual)
    .parse({ ...usual, ...route.params });
  const { driverId, clientId } = selection;
  const driver = useAppSelector(selectMembersById)[driverId ?? ''];
  const client = useClient(clientId);

  return (
    <ScreenFrame
      title={client?.name ?? presentationOf(selection).title}
      subtitle={[driver?.name, formatRange(selection)]
        .filter(Boolean)
        .join(' · ')}
      maxWidth={1440}
      onBack={navigation.goBack}
    >
      <TaskTable key={selection.only} selection={selection} />
    </ScreenFrame>
  );
}
