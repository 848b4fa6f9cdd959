// Which of the shown tasks are selected.
import type { Task } from '@vanward/shared';
import { useMemo, useState } from 'react';
import type { PickMode } from '../../../../components/tasks/dragging/pickMode';

/** The task picked last, and how, which decides whether the map and the focus follow. */
export interface Cursor {
  task: Task;
  by: 'list' | 'map' | 'keys' | 'tick';
}

/** `listed` is what the folds leave of `shown`. A range takes in nothing that they hide. */
export function useSelection(shown: readonly Task[], listed: readonly Task[]) {
  const [picked, setPicked] = useState<readonly Task[]>([]);
  const [cursor, setCursor] = useState<Cursor | null>(null);

  // A task that is hidden, or has been handed to another driver, must not join the next move unseen.
  const tasks = useMemo(() => {
    const pickedWith = new Map(picked.map(task => [task.id, task.driverId]));
    return shown.filter(task => pickedWith.get(task.id) === task.driverId);
  }, [picked, shown]);

  function extendTo(task: Task) {
    const to = listed.findIndex(({ id }) => id === task.id);
    const from =
      tasks.length > 0
        ? listed.findIndex(({ id }) => id === cursor?.task.id)
        : -1;
    return [
      ...tasks,
      ...(from < 0
        ? [task]
        : listed.slice(Math.min(from, to), Math.max(from, to) + 1)),
    ];
  }

  function toggle(task: Task) {
    const others = tasks.filter(({ id }) => id !== task.id);
    return others.length < tasks.length ? others : [...tasks, task];
  }

  function pick(task: Task, mode: PickMode, by: Cursor['by']) {
    setPicked({ only: () => [task], toggle, range: extendTo }[mode](task));
    setCursor({ task, by });
  }

  function select(chosen: readonly Task[]) {
    setPicked(chosen);
    setCursor(null);
  }

  return { tasks, cursor, pick, select };
}

export type Selection = ReturnType<typeof useSelection>;
