// The board's routes on the timeline, which shares the list's selection, filters and drag.
import type { Task } from '@vanward/shared';
import { useMemo, useState } from 'react';
import type { PickMode } from '../../../components/tasks/dragging/pickMode';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { useStableHandler } from '../../../hooks/useStableHandler';
import type { Lane } from '../timeline/lanes';
import TimelinePanel from '../timeline/TimelinePanel';
import { useBoardHandlers } from './boardContext';
import type { Day } from './day/buildDay';
import { NO_FILTERS } from './day/filters';
import { gapAt } from './list/listLayout';
import type { BoardView } from './view/useBoardView';

interface DispatchTimelineProps {
  lanes: readonly Lane[];
  day: Day;
  view: BoardView;
  date: string;
  nowMs: number;
}

const NONE: ReadonlySet<string> = new Set();
const idsOf = (tasks: readonly Task[]) =>
  tasks.length > 0 ? new Set(tasks.map(task => task.id)) : NONE;

export default function DispatchTimeline({
  day,
  view,
  ...timeline
}: DispatchTimelineProps) {
  const { selection, tasks, filters } = view;
  const { offline } = useTaskActions();
  const board = useBoardHandlers();
  const selectedIds = useMemo(() => idsOf(selection.tasks), [selection.tasks]);
  const filtered = tasks.length < day.tasks.length;
  const shownIds = useMemo(
    () => (filtered ? idsOf(tasks) : undefined),
    [filtered, tasks]
  );

  const onPick = useStableHandler((task: Task, mode: PickMode) => {
    if (board.drag.swallowsPress) return;
    if (shownIds?.has(task.id) === false) view.filter(NO_FILTERS);
    view.uncover(task);
    board.onPick(task, mode);
  });
  const onDriverPress = useStableHandler((id: string) =>
    id === filters.driverId ? view.filter(NO_FILTERS) : board.onShowOnly(id)
  );
  const [handlers] = useState({ ...board, onPick, onDriverPress });

  return (
    <TimelinePanel
      {...timeline}
      handlers={handlers}
      selectedIds={selectedIds}
      shownIds={shownIds}
      frozen={offline}
      focusId={selection.cursor?.task.id}
      onlyDriverId={filters.driverId}
      gapAt={(driverId, place) =>
        gapAt(
          view.listed.find(({ group }) => group.driverId === driverId)?.rows ??
            [],
          place
        )
      }
      onShowList={() => view.showTimeline(false)}
    />
  );
}
