// Where held tasks would land, and what that would break. Dropped on a driver's name, one with a window need not go last.
import {
  ChangeRefusal,
  checkRoute,
  routeOn,
  type Board,
  type BrokenLimit,
  type Moment,
  type Task,
} from '@vanward/shared';
import { useMemo } from 'react';
import {
  destinationOf,
  type DropTarget,
} from '../../../../components/tasks/dragging/taskDrag';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useNow } from '../../../../hooks/useNow';
import { stopsOf, tryChange } from '../../../../store/board/changes';

interface Landing {
  /** That of the first held task, or 0 if it would be in no route. */
  number: number;
  /** The other halves of pairs that would come too. */
  followers: Task[];
  /** Those of the whole route, and of the tasks that join it. */
  brokenLimits: BrokenLimit[];
  refusal?: string;
}

const NOWHERE: Landing = { number: 0, followers: [], brokenLimits: [] };

function landingOf(
  board: Board,
  held: readonly Task[],
  target: DropTarget,
  { date, timezone, nowMs }: Moment & { date: string }
): Landing {
  const driver = board.drivers[target.driverId ?? ''];
  if (!driver) return NOWHERE;
  const moves = [{ tasks: [...held], ...destinationOf(target) }];
  const after = tryChange(board, { moves }, { timezone, nowMs });
  if (after instanceof ChangeRefusal)
    return { ...NOWHERE, refusal: after.message };

  const route = routeOn(after, { driverId: driver.id, date });
  const tasks = stopsOf(after, route);
  const heldIds = new Set(held.map(task => task.id));
  const joins = (id: string) => board.tasks[id]?.driverId !== driver.id;
  return {
    number: tasks.findIndex(({ id }) => heldIds.has(id)) + 1,
    followers: tasks.filter(({ id }) => joins(id) && !heldIds.has(id)),
    brokenLimits: checkRoute({
      date,
      timezone,
      nowMs,
      driver,
      tasks,
      route,
    }).filter(limit => !('taskId' in limit) || joins(limit.taskId)),
  };
}

export function useLanding(
  board: Board,
  held: readonly Task[],
  target: DropTarget | null,
  date: string
) {
  const { timezone } = useOrganisation();
  const nowMs = useNow();
  return useMemo(
    () =>
      target
        ? landingOf(board, held, target, { date, timezone, nowMs })
        : NOWHERE,
    [board, date, held, nowMs, target, timezone]
  );
}
