// How the dispatcher is looking at a day: its filters, folds, selection and map frame.
import type { Task } from '@vanward/shared';
import { useDeferredValue, useMemo, useState } from 'react';
import type { Day } from '../day/buildDay';
import {
  applyFilters,
  NO_FILTERS,
  tasksIn,
  type Filters,
} from '../day/filters';
import { applyFolds } from '../day/folding';
import { useFolds } from './useFolds';
import { useSelection, type Cursor } from './useSelection';

/** The map fits one route, or all that is shown, each time `turn` rises. */
interface Framing {
  turn: number;
  driverId?: string;
}

export function useBoardView(day: Day) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [framing, setFraming] = useState<Framing>({ turn: 0 });
  const [asTimeline, showTimeline] = useState(false);
  const applied = useDeferredValue(filters);
  const { folds, uncover, ...folding } = useFolds(day, applied);
  const groups = useMemo(() => applyFilters(day, applied), [day, applied]);
  const listed = useMemo(
    () => groups.map(group => applyFolds(group, folds)),
    [groups, folds]
  );
  const tasks = useMemo(() => tasksIn(groups), [groups]);
  const selection = useSelection(tasks, tasksIn(listed));

  return {
    ...folding,
    filters,
    /** The driver filter that `groups` reflects, which may lag a moment behind `filters`. */
    onlyDriverId: applied.driverId,
    /** What passes the filters, all of which the map shows. */
    groups,
    tasks,
    /** What is left of it in the list, once folded. */
    listed,
    selection,
    framing,
    /** On a phone, the timeline has taken the list's place. */
    asTimeline,
    showTimeline,
    uncover,
    frame: (driverId?: string) =>
      setFraming(({ turn }) => ({ turn: turn + 1, driverId })),
    filter: (change: Partial<Filters>) => setFilters({ ...filters, ...change }),
    reveal: (task: Task, by: Cursor['by']) => {
      uncover(task);
      selection.pick(task, 'only', by);
    },
  };
}

export type BoardView = ReturnType<typeof useBoardView>;
