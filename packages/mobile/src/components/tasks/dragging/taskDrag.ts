// What the list and the timeline share when tasks are picked and dragged: where they would land, and who is told.
import type { Task } from '@vanward/shared';
import type { Watched } from '../../../helpers/watched';
import type { DragController } from '../../drag';
import type { PickMode } from './pickMode';

export interface RoutePlace {
  beforeTaskId: string | null;
  /** The drop line is above the reload that comes before that task. */
  beforeReload?: true;
}

export interface DropTarget extends RoutePlace {
  driverId: string | null;
  /** How many of the group's shown rows lie above the drop line. Null on the driver as a whole. */
  gap: number | null;
}

export type TaskDrag = DragController<readonly Task[], DropTarget>;

export interface TaskHandlers {
  drag: TaskDrag;
  /** The task under the pointer, in the list or on the map. */
  hovered: Watched<string | null>;
  onPickUp: (task: Task) => readonly Task[];
  onPick: (task: Task, mode: PickMode) => void;
}

export const onDriver = (driverId: string | null): DropTarget => ({
  driverId,
  beforeTaskId: null,
  gap: null,
});

/** A drop on the driver as a whole names no place. */
export const destinationOf = ({ gap, ...place }: DropTarget) =>
  gap === null ? { driverId: place.driverId } : place;
