// How the dispatcher is looking at a day: its filters, folded groups and selection.
import type { Task } from '@vanward/shared';
import { useDeferredValue, useMemo, useState } from 'react';
import type { Day } from './day/buildDay';
import { applyFilters, NO_FILTERS, type Filters } from './day/filters';
import { useSelection, type Cursor } from './useSelection';

type GroupId = string | null;

export function useBoardView(day: Day) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [collapsedIds, setCollapsedIds] = useState<ReadonlySet<GroupId>>(
    new Set()
  );
  const applied = useDeferredValue(filters);
  const groups = useMemo(() => applyFilters(day, applied), [day, applied]);
  const tasks = useMemo(
    () => groups.flatMap(({ stops }) => stops.map(stop => stop.task)),
    [groups]
  );
  const selection = useSelection(tasks);

  const collapse = (ids: GroupId[]) => setCollapsedIds(new Set(ids));
  const expand = (id: GroupId) =>
    collapse([...collapsedIds].filter(other => other !== id));

  return {
    filters,
    /** The driver filter that `groups` reflects, which may lag a moment behind `filters`. */
    onlyDriverId: applied.driverId,
    groups,
    tasks,
    collapsedIds,
    selection,
    collapse,
    toggleGroup: (id: GroupId) =>
      collapsedIds.has(id) ? expand(id) : collapse([...collapsedIds, id]),
    filter: (change: Partial<Filters>) => {
      setFilters({ ...filters, ...change });
      if (change.query || change.state || change.driverId) collapse([]);
    },
    reveal: (task: Task, by: Cursor['by']) => {
      expand(task.driverId);
      selection.pick(task, 'only', by);
    },
  };
}

export type BoardView = ReturnType<typeof useBoardView>;
