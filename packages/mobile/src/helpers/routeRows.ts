// Puts a route's reloads and break among the stops of its list.
import type { ReloadOrBreak, Task } from '@vanward/shared';

export const isStop = <Stop extends { task: Task }>(
  row: Stop | ReloadOrBreak
): row is Stop => 'task' in row;

export const isMadeReload = (row: { task: Task } | ReloadOrBreak) =>
  'doneAt' in row && !!row.doneAt;

export const keyOfStep = (step: ReloadOrBreak) =>
  step.kind === 'reload' ? `reload-${step.number}` : step.kind;

/** One that comes before a stop which is not listed is left out too. */
export function routeRows<Stop extends { task: Task }>(
  stops: readonly Stop[],
  steps: readonly ReloadOrBreak[]
): (Stop | ReloadOrBreak)[] {
  const before = (taskId: string | null) =>
    steps.filter(step => step.beforeTaskId === taskId);
  return [
    ...stops.flatMap(stop => [...before(stop.task.id), stop]),
    ...before(null),
  ];
}
