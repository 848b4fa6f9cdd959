// Where held tasks would land. Dropped on a driver's name, one with a window need not go last.
import type { Task } from '@vanward/shared';
import { useMemo } from 'react';
import { useOrganisation } from '../../../../hooks/useMembership';
import { selectBoard } from '../../../../store/board/boardSlice';
import { stopsOf, withChange } from '../../../../store/board/changes';
import { useAppSelector } from '../../../../store/hooks';
import { destinationOf, type DropTarget } from '../list/listLayout';

/** `number` is that of the first held task, or 0 if it would be in no route. */
export function useLanding(
  held: readonly Task[],
  target: DropTarget | null,
  date: string
) {
  const board = useAppSelector(selectBoard);
  const { timezone } = useOrganisation();
  return useMemo(() => {
    if (!target?.driverId) return { number: 0 };
    const moves = [{ tasks: [...held], ...destinationOf(target) }];
    const after = withChange(board, { moves }, timezone);
    const stops = stopsOf(after, { driverId: target.driverId, date });
    const heldIds = new Set(held.map(task => task.id));
    const number = stops.findIndex(stop => heldIds.has(stop.id)) + 1;
    const next = stops
      .slice(number)
      .find(stop => stop.state === 'assigned' && !heldIds.has(stop.id));
    return { number, beforeTaskId: next?.id ?? null };
  }, [board, date, held, target, timezone]);
}
