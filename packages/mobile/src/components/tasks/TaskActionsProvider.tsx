// Carries out task actions, and holds their sheets, which must outlive the row that opened them.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { isOpen, otherHalves, t, type Task } from '@vanward/shared';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useToday } from '../../hooks/useNow';
import { useWorkDayFrom } from '../../hooks/server/useWorkDayFrom';
import { useStableHandler } from '../../hooks/useStableHandler';
import type { DispatcherNavigation } from '../../navigation/dispatcherRoutes';
import { cancelTasks } from '../../store/board/taskThunks';
import { carryTo, versioned } from '../../store/board/changes';
import { selectOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { serverNow } from '../../store/serverNow';
import type { RootState } from '../../store/types';
import { useConfirm, useToast } from '../ui';
import { carryTarget } from './carryWords';
import CopyRoutesSheet from './copying/CopyRoutesSheet';
import AssignSheet from './sheets/AssignSheet';
import BestDriverSheet from './sheets/BestDriverSheet';
import EditTogetherSheet from './sheets/EditTogetherSheet';
import HandOverSheet from './sheets/HandOverSheet';
import ReloadSheet from './sheets/ReloadSheet';
import LabelsSheet from './sheets/LabelsSheet';
import MistakeSheet from './sheets/MistakeSheet';
import PaymentsSheet from './sheets/PaymentsSheet';
import RecordOutcomeSheet from './sheets/RecordOutcomeSheet';
import ReorderSheet from './sheets/ReorderSheet';
import RepeatSheet from './sheets/RepeatSheet';
import RescheduleSheet from './sheets/RescheduleSheet';
import RetrySheet from './sheets/RetrySheet';
import { TaskActionsContext, type TaskSheetName } from './taskActions';
import { firstTitle, shortTitle } from './taskWords';
import { useBoardChanges } from './useBoardChanges';
import { describeSilence } from './useSilence';

interface TaskActionsProviderProps {
  /** For a screen that shows a task's detail in a place of its own. */
  onOpen?: (taskId: string) => void;
  children: ReactNode;
}

const SHEETS = {
  assign: AssignSheet,
  bestDriver: BestDriverSheet,
  copyRoutes: CopyRoutesSheet,
  editTogether: EditTogetherSheet,
  handOver: HandOverSheet,
  reload: ReloadSheet,
  labels: LabelsSheet,
  mistake: MistakeSheet,
  payments: PaymentsSheet,
  recordOutcome: RecordOutcomeSheet,
  reorder: ReorderSheet,
  repeat: RepeatSheet,
  reschedule: RescheduleSheet,
  retry: RetrySheet,
};

export default function TaskActionsProvider({
  onOpen,
  children,
}: TaskActionsProviderProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const store = useStore<RootState>();
  const confirm = useConfirm();
  const toast = useToast();
  const { attempt, boardNow, change, withdrawUndo } = useBoardChanges();
  const today = useToday();
  const workDayFrom = useWorkDayFrom();
  const offline = useAppSelector(selectOffline);
  const [sheet, setSheet] = useState<ReactNode>(null);
  // On another screen, Undo would seem to be about that screen's work.
  useFocusEffect(useCallback(() => withdrawUndo, [withdrawUndo]));

  const open = useStableHandler(
    onOpen ??
      ((taskId: string) => navigation.navigate('TaskDetail', { taskId }))
  );

  const openSheet = useStableHandler(
    (name: TaskSheetName, [first, ...others]: readonly Task[]) => {
      const Sheet = SHEETS[name];
      if (first)
        setSheet(
          <Sheet tasks={[first, ...others]} onClose={() => setSheet(null)} />
        );
    }
  );

  const carry = useStableHandler((tasks: readonly Task[]) => {
    const { date, summarise } = carryTarget(tasks[0]?.date ?? today, {
      today,
      workDayFrom,
    });
    return change(carryTo(date, tasks), summarise(tasks));
  });

  const toggleLock = useStableHandler((task: Task) =>
    change(
      { edits: [{ ...versioned(task), fields: { locked: !task.locked } }] },
      task.locked
        ? t('Unlocked “{task}”', { task: shortTitle(task) })
        : t('Plan day will leave “{task}” with its driver', {
            task: shortTitle(task),
          })
    )
  );

  const cancel = useStableHandler(async (tasks: readonly Task[]) => {
    const halves = otherHalves(
      Object.values(boardNow().tasks).filter(task => isOpen(task.state))
    );
    const ids = new Set(tasks.map(task => task.id));
    const leavesHalf = tasks.some(
      task => !ids.has((halves.get(task.id) ?? task).id)
    );
    const told = tasks.filter(
      ({ state, toldSlot }) =>
        isOpen(state) &&
        toldSlot &&
        !toldSlot.undelivered &&
        toldSlot.date >= today
    );
    const state = store.getState();
    const warnings = [
      tasks.some(task =>
        describeSilence(state, task, today, serverNow(state))
      ) && t('The driver is out of contact, and may still go. Call them.'),
      told.length > 0 &&
        t(
          '{count, plural, one {# client was told a slot, and gets no message about this.} other {# clients were told a slot, and get no message about this.}}',
          { count: told.length }
        ),
    ];
    const agreed = await confirm({
      title: t(
        '{count, plural, =1 {Cancel “{task}”?} other {Cancel # tasks?}}',
        { count: tasks.length, task: firstTitle(tasks) }
      ),
      message: leavesHalf
        ? t(
            'A cancelled task cannot be reopened. Its linked pickup or drop stays open until you cancel that too.'
          )
        : t('A cancelled task stays in the history, but cannot be reopened.'),
      warning: warnings.filter(Boolean).join('\n'),
      confirmLabel: t(
        '{count, plural, one {Cancel task} other {Cancel tasks}}',
        { count: tasks.length }
      ),
      cancelLabel: t('Keep'),
      destructive: true,
    });
    if (!agreed) return;
    const refusals = await attempt(cancelTasks(tasks));
    if (!refusals) return;
    toast(
      refusals.length === 0
        ? {
            message: t(
              '{count, plural, =1 {Cancelled “{task}”} other {Cancelled # tasks}}',
              { count: tasks.length, task: firstTitle(tasks) }
            ),
          }
        : {
            message: t(
              '{count, plural, one {# task could not be cancelled} other {# tasks could not be cancelled}}',
              { count: refusals.length }
            ),
            detail: refusals[0],
            tone: 'trouble',
          }
    );
  });

  const actions = useMemo(
    () => ({
      today,
      workDayFrom,
      offline,
      open,
      openSheet,
      carry,
      toggleLock,
      cancel,
    }),
    [today, workDayFrom, offline, open, openSheet, carry, toggleLock, cancel]
  );
  return (
    <TaskActionsContext value={actions}>
      {children}
      {sheet}
    </TaskActionsContext>
  );
}
