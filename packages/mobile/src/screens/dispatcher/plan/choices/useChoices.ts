// What the dispatcher has chosen to plan, and how many tasks that comes to.
import {
  driverOn,
  hasJoined,
  type Member,
  type PlanRequest,
} from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useLiveRange } from '../../../../hooks/server/useLiveRange';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectDrivers,
  selectTasks,
} from '../../../../store/live/liveSelectors';

/** A driver to leave out, or to plan alone. */
export interface InitialDrivers {
  without?: string;
  only?: string;
}

/** Stops planned for an invited driver reach no phone yet, so only a new firm gives them any unasked. */
const isUsuallyPlanned = (driver: Member, drivers: Member[]) =>
  hasJoined(driver) || !drivers.some(hasJoined);

export function useChoices(date: string, { without, only }: InitialDrivers) {
  const live = useLiveRange(date);
  const drivers = useAppSelector(selectDrivers);
  const allTasks = useAppSelector(selectTasks);
  const tasks = useMemo(
    () => allTasks.filter(task => task.date === date),
    [allTasks, date]
  );
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [chosenScope, setScope] = useState<PlanRequest['scope']>();
  const [goal, setGoal] = useState<PlanRequest['goal']>('even_work');

  const { absent, chosenIds, driverIds } = useMemo(() => {
    const holders = new Set(tasks.map(task => task.driverId));
    const tickedAtFirst = (driver: Member) =>
      only
        ? driver.id === only
        : driver.id !== without &&
          (isUsuallyPlanned(driver, drivers) || holders.has(driver.id));
    // They have no box to tick, and are in the plan only so that a remedy can call them in.
    const absent = drivers.filter(
      driver => driverOn(driver, date).off && !holders.has(driver.id)
    );
    const named = drivers.filter(
      driver => ticks[driver.id] ?? tickedAtFirst(driver)
    );
    const chosen = named.filter(driver => !absent.includes(driver));
    const hasNoneTicked = chosen.length === 0 && absent.length < drivers.length;
    return {
      absent,
      chosenIds: chosen.map(({ id }) => id),
      driverIds: hasNoneTicked ? [] : named.map(({ id }) => id),
    };
  }, [drivers, date, tasks, ticks, only, without]);
  const unassigned = tasks.filter(task => task.state === 'unassigned').length;
  const assigned = tasks.filter(task => task.state === 'assigned');
  const movable = assigned.filter(
    task => !task.locked && driverIds.includes(task.driverId ?? '')
  );
  const counts = { unassigned, open: unassigned + movable.length };
  const scope =
    chosenScope ?? (unassigned > 0 && !only ? 'unassigned' : 'open');

  return {
    live,
    drivers,
    absent,
    chosenIds,
    request: { date, driverIds, scope, goal },
    counts,
    taskCount: counts[scope],
    hasWork: unassigned + assigned.length > 0,
    hasAssigned: assigned.length > 0,
    setScope,
    setGoal,
    setChosen: (ids: string[], chosen: boolean) =>
      setTicks({
        ...ticks,
        ...Object.fromEntries(ids.map(id => [id, chosen])),
      }),
  };
}
export type Choices = ReturnType<typeof useChoices>;
