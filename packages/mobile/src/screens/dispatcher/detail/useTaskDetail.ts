// Reads a task again whenever the poll brings news of it, and now and then for its path and photos.
import { idSchema, POLL_HOLD_MS, taskApi } from '@vanward/shared';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectTasksById } from '../../../store/live/liveSelectors';

export function useTaskDetail(id: string) {
  const wellFormed = idSchema.safeParse(id).success;
  const {
    data: task,
    error,
    refetch,
  } = useApiQuery(taskApi.get, wellFormed ? { params: { id } } : null, {
    everyMs: POLL_HOLD_MS,
  });
  const polled = useAppSelector(state => selectTasksById(state)[id]);

  useEffect(() => {
    if (polled) void refetch();
  }, [polled, refetch]);

  return {
    task,
    missing: !wellFormed || error?.status === 404,
    error,
    refetch,
  };
}
