// The board's keyboard: every drag has its keys.
import { isOpen, t, type Task } from '@vanward/shared';
import { useRef, type KeyboardEvent } from 'react';
import type { ScreenShortcuts } from '../../../components/tasks/keys/useDayKeys';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { useBoardChanges } from '../../../components/tasks/useBoardChanges';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { isBareKey } from '../../../helpers/keys/isBareKey';
import { useScreenKeys } from '../../../hooks/useScreenKeys';
import { useStableHandler } from '../../../hooks/useStableHandler';
import type { BoardHandlers } from './boardContext';
import type { Day } from './day/buildDay';
import { tasksIn } from './day/filters';
import type { BoardView } from './view/useBoardView';

export const boardKeys = (): ScreenShortcuts => ({
  anywhere: [
    ['/', t('Search this day')],
    ['L', t('Draw round pins')],
    [t('Escape', { context: 'key' }), t('Cancel a drag, or close a card')],
  ],
  onTask: [
    ['↑ ↓', t('Select the one above or below')],
    [t('Shift + ↑ ↓', { context: 'key' }), t('Select several')],
    [t('Enter', { context: 'key' }), t('Select it; again, open it')],
    [t('Alt + ↑ ↓', { context: 'key' }), t('Move it one stop')],
    ['O', t('Optimise its route')],
  ],
});

/** The stop in front of which the moving ones land one place up or down. Undefined at the top of the route. */
function beforeTaskAfterNudge(
  route: readonly Task[],
  moving: readonly Task[],
  step: number
) {
  const waiting = route.filter(stop => stop.state === 'assigned');
  const place = waiting.findIndex(stop => moving.includes(stop));
  if (place < 0 || place + step < 0) return undefined;
  return (
    waiting.filter(stop => !moving.includes(stop))[place + step]?.id ?? null
  );
}

/** Listens on the whole screen, and gives the handler for keys pressed on a row. */
export function useBoardKeys(
  day: Day,
  view: BoardView,
  {
    drag,
    onPickUp,
    onOptimise,
  }: Pick<BoardHandlers, 'drag' | 'onPickUp' | 'onOptimise'>
) {
  const { move } = useBoardChanges();
  const { openSheet } = useTaskActions();

  const lastPlace = useRef(0);

  /** From outside the list, the arrows go to the selection, or to where a row was before it left with the focus. */
  function focusList() {
    const listed = tasksIn(view.listed);
    const task =
      view.selection.tasks[0] ??
      listed[lastPlace.current] ??
      listed[0] ??
      view.tasks[0];
    if (task) view.reveal(task, 'keys');
  }

  useScreenKeys(event => {
    if (drag.swallowsPress) return;
    const hasRows = view.filters.state !== 'attention' && view.tasks.length > 0;
    if (hasRows && ARROW_STEPS[event.key] && !event.defaultPrevented) {
      event.preventDefault();
      focusList();
    }
    if (event.key === 'Escape') view.selection.select([]);
  });

  function nudge(task: Task, step: number) {
    const { driverId } = task;
    const route =
      day.groups.find(group => group.driverId === driverId)?.tasks ?? [];
    const moving = onPickUp(task).filter(other => other.driverId === driverId);
    const beforeTaskId = beforeTaskAfterNudge(route, moving, step);
    if (beforeTaskId !== undefined)
      void move(moving, { driverId, beforeTaskId });
  }

  function stepFrom(task: Task, step: number, extending: boolean) {
    const listed = tasksIn(view.listed);
    const next = listed[listed.indexOf(task) + step];
    if (next) view.selection.pick(next, extending ? 'range' : 'only', 'keys');
  }

  const changeTimes = (tasks: readonly Task[]) =>
    openSheet(tasks.length > 1 ? 'editTogether' : 'reschedule', tasks);

  return useStableHandler((task: Task, event: KeyboardEvent) => {
    lastPlace.current = tasksIn(view.listed).indexOf(onPickUp(task)[0] ?? task);
    const step = ARROW_STEPS[event.key];
    const open = isOpen(task.state);
    if (open && isBareKey(event, 'a')) openSheet('assign', onPickUp(task));
    else if (open && isBareKey(event, 'm')) changeTimes(onPickUp(task));
    else if (task.driverId && isBareKey(event, 'o'))
      void onOptimise(task.driverId);
    else if (!step) return;
    else if (event.altKey) nudge(task, step);
    else stepFrom(task, step, event.shiftKey);
    event.preventDefault();
  });
}
