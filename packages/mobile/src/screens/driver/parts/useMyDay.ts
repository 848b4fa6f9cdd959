// One day of the driver's route, split into what is next, later and finished.
import {
  forecastRoute,
  isOpen,
  reloadsAndBreak,
  toIso,
  type ListedReload,
  type Route,
  type Task,
} from '@vanward/shared';
import { useMemo } from 'react';
import { useMember, useOrganisation } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { selectClockOffset } from '../../../store/connectionSlice';
import {
  selectMyRoutes,
  selectMyTasks,
  selectOnShift,
} from '../../../store/driver/driverSelectors';
import { nextTask } from '../../../store/driver/nextTask';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/shift/shiftSlice';

export interface Stop {
  task: Task;
  /** Its place in its own day's route, as dispatch sees it too. */
  number: number;
}

/** The first reload that the driver has yet to make, if it comes before that waiting task. */
export function reloadBefore(task: Task, tasks: Task[], route?: Route) {
  if (task.state !== 'assigned' || task.date !== route?.date) return undefined;
  const own = tasks.filter(({ date }) => date === route.date);
  const reload = reloadsAndBreak(route.steps, own).find(
    (step): step is ListedReload => step.kind === 'reload' && !step.doneAt
  );
  const earlier = own.slice(0, own.findIndex(({ id }) => id === task.id) + 1);
  return earlier.some(({ id }) => id === reload?.beforeTaskId)
    ? reload
    : undefined;
}

export function useMyDay(date: string) {
  const tasks = useAppSelector(selectMyTasks);
  const route = useAppSelector(selectMyRoutes).find(
    candidate => candidate.date === date
  );
  return useMemo(() => {
    const stopsOn = (day: string): Stop[] =>
      tasks
        .filter(task => task.date === day)
        .map((task, index) => ({ task, number: index + 1 }));
    const stops = stopsOn(date);
    const upcoming = nextTask(tasks, date);
    return {
      date,
      route,
      stops,
      next:
        upcoming &&
        stopsOn(upcoming.date).find(({ task }) => task === upcoming),
      /** To be made before the next stop. */
      reload: upcoming && reloadBefore(upcoming, tasks, route),
      later: stops.filter(
        ({ task }) => task !== upcoming && isOpen(task.state)
      ),
      finished: stops.filter(({ task }) => !isOpen(task.state)),
    };
  }, [tasks, route, date]);
}

export type Day = ReturnType<typeof useMyDay>;

/** The times that dispatch and the client see, worked out here so that they stay true offline. */
export function useForecast({ date, stops, route }: Day) {
  const fix = useAppSelector(selectLastFix);
  const clockOffset = useAppSelector(selectClockOffset);
  return forecastRoute({
    date,
    timezone: useOrganisation().timezone,
    nowMs: useNow(),
    tasks: stops.map(({ task }) => task),
    route,
    driver: { ...useMember(), onShift: useAppSelector(selectOnShift) },
    position: fix && { ...fix, at: toIso(fix.takenAt + clockOffset) },
  });
}

export const useArrivals = (day: Day) => useForecast(day).arrivals;
