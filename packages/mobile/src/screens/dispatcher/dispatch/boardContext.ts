// What the board's rows and headers ask of it. Nothing here changes identity, so it redraws none of them.
import type { Task } from '@vanward/shared';
import { createContext, useContext, type KeyboardEvent } from 'react';
import type { TaskHandlers } from '../../../components/tasks/dragging/taskDrag';

export interface BoardHandlers extends TaskHandlers {
  onRowKey: (task: Task, event: KeyboardEvent) => void;
  /** Takes the keyboard to the group's first open task. */
  onEnterGroup: (driverId: string | null) => void;
  onSelect: (tasks: readonly Task[]) => void;
  onToggleGroup: (driverId: string | null) => void;
  onToggleFold: (driverId: string | null) => void;
  onShowOnly: (driverId: string) => void;
  onOptimise: (driverId: string) => Promise<void>;
}

export const BoardContext = createContext<BoardHandlers | null>(null);

export function useBoardHandlers() {
  const handlers = useContext(BoardContext);
  if (!handlers) throw new Error('This belongs inside the Dispatch board.');
  return handlers;
}
