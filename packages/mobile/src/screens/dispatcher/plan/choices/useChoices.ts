// What the dispatcher has chosen to plan, and how many tasks that comes to.
import type { PlanRequest } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useLiveRange } from '../../../../hooks/server/useLiveRange';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectDrivers,
  selectTasks,
} from '../../../../store/live/liveSelectors';

export function useChoices(date: string, withoutId?: string) {
  const live = useLiveRange(date);
  const drivers = useAppSelector(selectDrivers);
  const tasks = useAppSelector(selectTasks).filter(task => task.date === date);
  const [restingIds, setRestingIds] = useState(withoutId ? [withoutId] : []);
  const [chosenScope, setScope] = useState<PlanRequest['scope']>();
  const [goal, setGoal] = useState<PlanRequest['goal']>('even_work');

  const driverIds = useMemo(
    () => drivers.map(({ id }) => id).filter(id => !restingIds.includes(id)),
    [drivers, restingIds]
  );
  const unassigned = tasks.filter(task => task.state === 'unassigned').length;
  const assigned = tasks.filter(task => task.state === 'assigned');
  const movable = assigned.filter(
    task => !task.locked && driverIds.includes(task.driverId ?? '')
  );
  const counts = { unassigned, open: unassigned + movable.length };
  const scope = chosenScope ?? (unassigned > 0 ? 'unassigned' : 'open');

  return {
    live,
    drivers,
    request: { date, driverIds, scope, goal },
    counts,
    taskCount: counts[scope],
    hasWork: unassigned + assigned.length > 0,
    setScope,
    setGoal,
    setChosen: (ids: string[], chosen: boolean) =>
      setRestingIds(resting =>
        chosen ? resting.filter(id => !ids.includes(id)) : [...resting, ...ids]
      ),
  };
}
export type Choices = ReturnType<typeof useChoices>;
