// What the board's rows and headers ask of it. Nothing here changes identity, so it redraws none of them.
import type { Task } from '@vanward/shared';
import { createContext, useContext, type KeyboardEvent } from 'react';
import type { DragController } from '../../../components/drag';
import type { Watched } from '../../../helpers/watched';
import type { DropTarget } from './list/listLayout';

export type TaskDrag = DragController<readonly Task[], DropTarget>;

/** `only` replaces the selection, `toggle` adds or removes one, and `range` reaches from the last one picked. */
export type PickMode = 'only' | 'toggle' | 'range';

export interface BoardHandlers {
  drag: TaskDrag;
  /** The task under the pointer, in the list or on the map. */
  hovered: Watched<string | null>;
  onPickUp: (task: Task) => readonly Task[];
  onPick: (task: Task, mode: PickMode) => void;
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
