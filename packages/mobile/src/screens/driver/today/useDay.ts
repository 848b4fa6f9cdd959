// One day of the driver's route, split into what is next, later and finished.
import { isOpen, type Task } from '@vanward/shared';
import { useMemo } from 'react';
import { nextTask, selectMyTasks } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectRoutes } from '../../../store/live/liveSelectors';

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
