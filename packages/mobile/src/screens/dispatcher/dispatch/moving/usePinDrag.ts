// Joins a pin that is carried off the map to the board's drag.
import { isOpen, type Task } from '@vanward/shared';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import type { PinDrag } from '../../../../device/types';
import { useBoardHandlers } from '../boardContext';

export function usePinDrag(tasks: readonly Task[]): PinDrag {
  const { drag, onPickUp } = useBoardHandlers();
  const { offline } = useTaskActions();
  const movable = (id: string) =>
    tasks.find(task => task.id === id && isOpen(task.state));
  return {
    canLift: id => !offline && !!movable(id),
    onLift: (id, spot) => drag.pickUp(onPickUp(movable(id)!), spot, spot),
    onMove: spot => drag.moveTo(spot),
    onRelease: spot => drag.release(spot),
  };
}
