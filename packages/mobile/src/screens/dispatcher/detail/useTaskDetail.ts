// Reads a task again whenever the poll brings news of it, and now and then for its path and photos.
import { POLL_HOLD_MS, taskApi } from '@vanward/shared';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectTasksById } from '../../../store/live/liveSelectors';

export function useTaskDetail(id: string) {
  const {
    data: task,
    error,
    refetch,
  } = useApiQuery(
    taskApi.get,
    { params: { id } },
    {
      everyMs: POLL_HOLD_MS,
    }
  );
  const polled = useAppSelector(state => selectTasksById(state)[id]);

  useEffect(() => {
    if (polled) void refetch();
  }, [polled, refetch]);

  return { task, error, refetch };
}
