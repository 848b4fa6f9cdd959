// Calendar: a day or a week, with a column for each driver and tasks at their windows or expected times.
import { dateSchema } from '@vanward/shared';
import TaskActionsProvider from '../../../components/tasks/TaskActionsProvider';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import CalendarBoard from './CalendarBoard';

export default function CalendarScreen({
  navigation,
  route: { params },
}: DispatcherTabProps<'Calendar'>) {
  const today = useToday();

  return (
    <TaskActionsProvider>
      <CalendarBoard
        date={dateSchema.safeParse(params?.date).data ?? today}
        week={params?.view === 'week'}
        onDateChange={date =>
          navigation.setParams({ date: date === today ? undefined : date })
        }
        onWeekChange={week =>
          navigation.setParams({ view: week ? 'week' : undefined })
        }
      />
    </TaskActionsProvider>
  );
}
