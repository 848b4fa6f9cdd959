// The name of each type of task.
import type { TaskType } from '@vanward/shared';

export const typeLabels = (): Record<TaskType, string> => ({
  delivery: 'Delivery',
  pickup: 'Pickup',
  service: 'Service',
});
