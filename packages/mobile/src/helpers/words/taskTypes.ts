// The name of each type of task.
import { t, type TaskType } from '@vanward/shared';

export const typeLabels = (): Record<TaskType, string> => ({
  delivery: t('Delivery'),
  pickup: t('Pickup'),
  service: t('Service'),
});
