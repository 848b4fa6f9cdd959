// Connects what happens on the board's rows to its view and to the server.
import { useNavigation } from '@react-navigation/native';
import {
  isOpen,
  OPTIMISE_MAX_TASKS,
  type Board,
  type Task,
} from '@vanward/shared';
import { useRef, useState } from 'react';
import { useDrag } from '../../../components/drag';
import type { PickMode } from '../../../components/tasks/dragging/pickMode';
import {
  destinationOf,
  type TaskDrag,
} from '../../../components/tasks/dragging/taskDrag';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { useBoardChanges } from '../../../components/tasks/useBoardChanges';
import { createWatched } from '../../../helpers/watched';
import { useStableHandler } from '../../../hooks/useStableHandler';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import type { BoardHandlers } from './boardContext';
import type { Day } from './day/buildDay';
import { NO_FILTERS } from './day/filters';
import { useBoardKeys } from './useBoardKeys';
import type { BoardView } from './view/useBoardView';

export function useHandlers(
  day: Day,
  view: BoardView,
  optimise: BoardHandlers['onOptimise']
): BoardHandlers {
  const navigation = useNavigation<DispatcherNavigation>();
  const { boardNow, move, explainInterruption } = useBoardChanges();
  const actions = useTaskActions();
  const { selection } = view;
  const [hovered] = useState(() => createWatched<string | null>(null));
  // A colleague's reorder that arrives in mid-drag has not been seen, though the list shows it.
  const boardAtPickUp = useRef<Board>(undefined);
  const drag: TaskDrag = useDrag(
    (tasks, target) =>
      move(tasks, destinationOf(target), { seen: boardAtPickUp.current }),
    tasks => explainInterruption(tasks, boardAtPickUp.current)
  );

  const onPickUp = useStableHandler((task: Task) => {
    boardAtPickUp.current = boardNow();
    return selection.tasks.includes(task)
      ? selection.tasks.filter(({ state }) => isOpen(state))
      : [task];
  });
  const onPick = useStableHandler((task: Task, mode: PickMode) => {
    if (drag.swallowsPress) return;
    const again =
      mode === 'only' &&
      selection.tasks.length === 1 &&
      selection.tasks.includes(task);
    if (again) actions.open(task.id);
    else selection.pick(task, mode, mode === 'only' ? 'list' : 'tick');
  });
  const onEnterGroup = useStableHandler((driverId: string | null) => {
    const own = view.tasks.filter(task => task.driverId === driverId);
    const first = own.find(task => isOpen(task.state)) ?? own[0];
    if (first) view.reveal(first, 'keys');
  });
  const onSelect = useStableHandler(selection.select);
  const onToggleGroup = useStableHandler(view.toggleGroup);
  const onToggleFold = useStableHandler(view.toggleFold);
  const onShowOnly = useStableHandler((driverId: string) =>
    view.filter({ ...NO_FILTERS, driverId })
  );
  const onOptimise = useStableHandler(async (driverId: string) => {
    const open = day.tasks.filter(
      task => task.driverId === driverId && isOpen(task.state)
    );
    if (open.length > OPTIMISE_MAX_TASKS)
      return navigation.navigate('PlanDay', {
        date: open[0]?.date,
        only: driverId,
      });
    selection.select([]);
    view.frame(driverId);
    return optimise(driverId);
  });
  const onRowKey = useBoardKeys(day, view, { drag, onPickUp, onOptimise });

  // Every handler is stable, so the object is built only once.
  const [handlers] = useState({
    drag,
    hovered,
    onPickUp,
    onPick,
    onRowKey,
    onEnterGroup,
    onSelect,
    onToggleGroup,
    onToggleFold,
    onShowOnly,
    onOptimise,
  });
  return handlers;
}
