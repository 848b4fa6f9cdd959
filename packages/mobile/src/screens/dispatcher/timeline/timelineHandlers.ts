// What the timeline asks of the screen around it. None of it may change identity.
import type { TaskHandlers } from '../../../components/tasks/dragging/taskDrag';

export interface TimelineHandlers extends TaskHandlers {
  onDriverPress: (driverId: string) => void;
}
