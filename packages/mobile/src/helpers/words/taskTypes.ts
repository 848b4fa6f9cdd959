// The name of each type of task.
import { t, TASK_TYPES, type TaskType } from '@vanward/shared';

export const typeLabels = (): Record<TaskType, string> => ({
  delivery: t('Delivery'),
  pickup: t('Pickup'),
  service: t('Service'),
});

export const typeOptions = () =>
  TASK_TYPES.map(value => ({ value, label: typeLabels()[value] }));
