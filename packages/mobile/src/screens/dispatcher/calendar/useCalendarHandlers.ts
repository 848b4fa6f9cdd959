// Joins the calendar's drags, keys and presses to what they do.
import { useNavigation } from '@react-navigation/native';
import { isOpen, t } from '@vanward/shared';
import { useMemo, useState, type KeyboardEvent } from 'react';
import type { ScreenShortcuts } from '../../../components/tasks/keys/useDayKeys';
import { useDrag } from '../../../components/drag';
import {
  useTaskActions,
  type TaskSheetName,
} from '../../../components/tasks/taskActions';
import { useBoardChanges } from '../../../components/tasks/useBoardChanges';
import {
  useReschedule,
  type Placement,
} from '../../../components/tasks/useReschedule';
import { createWatched } from '../../../helpers/watched';
import { useScreenKeys } from '../../../hooks/useScreenKeys';
import { useStableHandler } from '../../../hooks/useStableHandler';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectDrivers } from '../../../store/live/liveSelectors';
import type { CalendarHandlers } from './calendarContext';
import { placementByKey, type Held } from './moving/placements';

const SHEET_KEYS: Record<string, TaskSheetName> = {
  a: 'assign',
  m: 'reschedule',
};

export function calendarKeys(week: boolean): ScreenShortcuts {
  const onTask: ScreenShortcuts['onTask'] = [
    ['↑ ↓ ← →', t('Go to the next one that way')],
    [t('Enter', { context: 'key' }), t('Open it', { context: 'task' })],
    [t('Alt + ← →', { context: 'key' }), t('Move it one driver')],
    [
      t('Alt + ↑ ↓', { context: 'key' }),
      week ? t('Move it a day') : t('Move it 15 minutes'),
    ],
  ];
  if (!week)
    onTask.push([t('Alt + Page ↑ ↓', { context: 'key' }), t('Move it a day')]);
  return {
    anywhere: [
      [
        t('Escape', { context: 'key' }),
        t('Cancel a drag, or close a driver’s list'),
      ],
    ],
    onTask,
  };
}

export function useCalendarHandlers(
  week: boolean,
  onList: CalendarHandlers['onList']
) {
  const navigation =
    useNavigation<DispatcherTabProps<'Calendar'>['navigation']>();
  const drivers = useAppSelector(selectDrivers);
  const { reschedule } = useReschedule();
  const { explainInterruption } = useBoardChanges();
  const { openSheet } = useTaskActions();
  const [followedId] = useState(() => createWatched<string | null>(null));
  const drag = useDrag<Held, Placement>(
    ({ task }, to) => reschedule(task, to),
    ({ task }) => explainInterruption([task])
  );

  useScreenKeys(
    ({ key }) => key === 'Escape' && !drag.swallowsPress && onList(null)
  );

  const onKey = useStableHandler((held: Held, event: KeyboardEvent) => {
    const { task } = held;
    if (!isOpen(task.state) || event.ctrlKey || event.metaKey) return;
    const sheet = SHEET_KEYS[event.key];
    const to =
      event.altKey &&
      placementByKey(
        held,
        event.key,
        drivers.map(driver => driver.id),
        week
      );
    if (sheet || to) event.preventDefault();
    if (sheet) openSheet(sheet, [task]);
    if (to) {
      followedId.set(task.id);
      void reschedule(task, to);
    }
  });

  return useMemo<CalendarHandlers>(
    () => ({
      drag,
      followedId,
      onKey,
      onList,
      onOpen: taskId => {
        if (!drag.swallowsPress) navigation.navigate('TaskDetail', { taskId });
      },
      onNewTask: params => navigation.navigate('NewTask', params),
      onShowDay: date => navigation.setParams({ date, view: undefined }),
    }),
    [drag, followedId, navigation, onKey, onList]
  );
}
