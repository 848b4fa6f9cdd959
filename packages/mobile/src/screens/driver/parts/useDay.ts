// One day of the driver's route, split into what is next, later and finished.
import {
  forecastRoute,
  isOpen,
  toIso,
  type Arrival,
  type Task,
} from '@vanward/shared';
import { useMemo } from 'react';
import { useMember, useOrganisation } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { selectClockOffset } from '../../../store/connectionSlice';
import {
  nextTask,
  selectMyTasks,
  selectOnShift,
} from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectRoutes } from '../../../store/live/liveSelectors';
import { selectLastFix } from '../../../store/shift/shiftSlice';

export interface Stop {
  task: Task;
  /** Its place in its own day's route, as dispatch sees it too. */
  number: number;
}

export function useDay(date: string) {
  const tasks = useAppSelector(selectMyTasks);
  const route = useAppSelector(selectRoutes).find(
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
      later: stops.filter(
        ({ task }) => task !== upcoming && isOpen(task.state)
      ),
      finished: stops.filter(({ task }) => !isOpen(task.state)),
    };
  }, [tasks, route, date]);
}

export type Day = ReturnType<typeof useDay>;

/** The times that dispatch and the client see, worked out here so that they stay true offline. */
export function useArrivals({ date, stops, route }: Day): Map<string, Arrival> {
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
  }).arrivals;
}
