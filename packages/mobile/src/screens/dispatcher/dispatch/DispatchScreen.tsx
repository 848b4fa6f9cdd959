// Dispatch: the day's tasks on a map and in a list, to assign, order and watch.
import { dateSchema } from '@vanward/shared';
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import { useBoardChanges } from '../../../components/tasks/useBoardChanges';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import DispatchBoard from './DispatchBoard';

export default function DispatchScreen({
  navigation,
  route,
}: DispatcherTabProps<'Dispatch'>) {
  const today = useToday();
  const wide = useWide();
  const { boardNow } = useBoardChanges();
  const date = dateSchema.safeParse(route.params?.date).data ?? today;
  // Today has no date in its address, so a board left open overnight moves on with it.
  const handleDateChange = (chosen: string) =>
    navigation.setParams({
      date: chosen === today ? undefined : chosen,
      open: undefined,
    });
  const handleOpen = (taskId: string) =>
    wide && boardNow().tasks[taskId]?.date === date
      ? navigation.setParams({ open: taskId })
      : navigation.navigate('TaskDetail', { taskId });
  return (
    <TaskActionsProvider onOpen={handleOpen}>
      <DispatchBoard
        date={date}
        openId={route.params?.open}
        onDateChange={handleDateChange}
        onCloseDetail={() => navigation.setParams({ open: undefined })}
      />
    </TaskActionsProvider>
  );
}
