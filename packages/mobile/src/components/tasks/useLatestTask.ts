// A task as the poll last gave it, or as it was handed over if that is newer.
import type { Task } from '@vanward/shared';
import { useAppSelector } from '../../store/hooks';
import { selectTasksById } from '../../store/live/liveSelectors';

export function useLatestTask(given: Task) {
  const polled = useAppSelector(state => selectTasksById(state)[given.id]);
  return polled && polled.version >= given.version ? polled : given;
}
