// Dragging stops about in a proposal.
import type { Task } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useDrag } from '../../../../components/drag';
import {
  destinationOf,
  type TaskDrag,
} from '../../../../components/tasks/dragging/taskDrag';
import { describeMove } from '../../../../components/tasks/useBoardChanges';
import { createWatched } from '../../../../helpers/watched';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useStableHandler } from '../../../../hooks/useStableHandler';
import { selectBoard } from '../../../../store/board/boardSlice';
import { useAppSelector } from '../../../../store/hooks';
import type { TimelineHandlers } from '../../timeline/timelineHandlers';
import type { Planning } from '../usePlanning';
import { plannedDay } from './plannedDay';
import type { Viewpoint } from './useViewpoint';

export function usePlanMoves({ step, move }: Planning, viewpoint: Viewpoint) {
  const { timezone } = useOrganisation();
  const live = useAppSelector(selectBoard);
  const proposal = step.kind === 'preview' ? step.proposal : undefined;
  const planned = useMemo(
    () => proposal && plannedDay(live, proposal, timezone),
    [live, proposal, timezone]
  );
  const drag: TaskDrag = useDrag(async (tasks, target) => {
    const { driverId } = target;
    if (!planned || !driverId) return false;
    const to = { ...destinationOf(target), driverId };
    await move(
      { ...to, taskIds: tasks.map(task => task.id) },
      describeMove(planned.board, tasks, to)
    );
    return true;
  });
  const onPick = useStableHandler(({ id }: Task) => {
    if (!drag.swallowsPress) viewpoint.showTask(id);
  });
  const onDriverPress = useStableHandler((id: string) =>
    viewpoint.showDriver(id === viewpoint.driverId ? undefined : id)
  );
  const [handlers] = useState<TimelineHandlers>(() => ({
    drag,
    hovered: createWatched<string | null>(null),
    onPickUp: task => [task],
    onPick,
    onDriverPress,
  }));
  return { planned, handlers };
}
