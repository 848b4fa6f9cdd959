// What a dispatcher can do to tasks from any screen under a `TaskActionsProvider`.
import type { Task } from '@vanward/shared';
import { createContext, useContext } from 'react';

export type TaskSheetName =
  | 'assign'
  | 'bestDriver'
  | 'copyRoutes'
  | 'editTogether'
  | 'handOver'
  | 'reload'
  | 'reorder'
  | 'repeat'
  | 'reschedule'
  | 'retry'
  | 'labels'
  | 'mistake'
  | 'payments'
  | 'recordOutcome';

export interface TaskSheetProps {
  tasks: readonly [Task, ...Task[]];
  onClose: () => void;
}

export interface TaskActions {
  today: string;
  /** The first working day on or after a date. */
  workDayFrom: (date: string) => string;
  offline: boolean;
  /** Shows a task's detail. */
  open: (taskId: string) => void;
  openSheet: (name: TaskSheetName, tasks: readonly Task[]) => void;
  /** To the next working day, each with its driver. */
  carry: (tasks: readonly Task[]) => unknown;
  toggleLock: (task: Task) => unknown;
  /** Asks first. */
  cancel: (tasks: readonly Task[]) => unknown;
}

export const TaskActionsContext = createContext<TaskActions | null>(null);

export function useTaskActions() {
  const actions = useContext(TaskActionsContext);
  if (!actions)
    throw new Error('Task actions need a TaskActionsProvider above them.');
  return actions;
}
