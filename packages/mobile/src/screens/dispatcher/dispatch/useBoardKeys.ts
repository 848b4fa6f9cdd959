// The board's keyboard: every drag has its keys.
import { isOpen, type Task } from '@vanward/shared';
import { useRef, type KeyboardEvent } from 'react';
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

/** The stop in front of which the moving ones land one place up or down. Undefined at the top of the route. */
function onePlaceOn(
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
  { drag, onPickUp }: Pick<BoardHandlers, 'drag' | 'onPickUp'>
) {
  const { move, undo } = useBoardChanges();
  const { openSheet } = useTaskActions();

  const lastPlace = useRef(0);

  /** A row that leaves for another driver takes the focus with it, so the arrows carry on from where it was. */
  function resume() {
    const listed = tasksIn(view.listed);
    const task = listed[lastPlace.current] ?? listed[0];
    if (task) view.selection.pick(task, 'only', 'keys');
  }

  useScreenKeys(event => {
    if (drag.swallowsPress) return;
    if (ARROW_STEPS[event.key] && event.target === document.body) resume();
    if (event.key === 'Escape') view.selection.select([]);
    if (event.key === 'z' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      void undo();
    }
  });

  function nudge(task: Task, step: number) {
    const { driverId } = task;
    const route =
      day.groups.find(group => group.driverId === driverId)?.tasks ?? [];
    const moving = onPickUp(task).filter(other => other.driverId === driverId);
    const beforeTaskId = onePlaceOn(route, moving, step);
    if (beforeTaskId !== undefined)
      void move(moving, { driverId, beforeTaskId });
  }

  function stepFrom(task: Task, step: number, extending: boolean) {
    const listed = tasksIn(view.listed);
    const next = listed[listed.indexOf(task) + step];
    if (next) view.selection.pick(next, extending ? 'range' : 'only', 'keys');
  }

  return useStableHandler((task: Task, event: KeyboardEvent) => {
    lastPlace.current = tasksIn(view.listed).indexOf(onPickUp(task)[0] ?? task);
    const step = ARROW_STEPS[event.key];
    const assigning = isBareKey(event, 'a') && isOpen(task.state);
    if (assigning) openSheet('assign', onPickUp(task));
    else if (!step) return;
    else if (event.altKey) nudge(task, step);
    else stepFrom(task, step, event.shiftKey);
    event.preventDefault();
  });
}
