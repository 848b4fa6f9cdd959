// Dispatch: the day's tasks on a map and in a list, to assign, order and watch.
import { dateSchema } from '@vanward/shared';
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import DispatchBoard from './DispatchBoard';

export default function DispatchScreen({
  navigation,
  route,
}: DispatcherTabProps<'Dispatch'>) {
  const today = useToday();
  // Today has no date in its address, so a board left open overnight moves on with it.
  const handleDateChange = (date: string) =>
    navigation.setParams({ date: date === today ? undefined : date });
  return (
    <TaskActionsProvider>
      <DispatchBoard
        date={dateSchema.safeParse(route.params?.date).data ?? today}
        onDateChange={handleDateChange}
      />
    </TaskActionsProvider>
  );
}
