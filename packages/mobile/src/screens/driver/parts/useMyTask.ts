// One of the driver's tasks, or nothing once it has left their route.
import { selectMyTasks } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';

export const useMyTask = (taskId: string) =>
  useAppSelector(selectMyTasks).find(({ id }) => id === taskId);
