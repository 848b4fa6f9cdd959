// The poorly rated tasks of other days, which the poll of the shown day does not bring.
import { taskApi } from '@vanward/shared';
import { useMemo } from 'react';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';

const REFRESH_MS = 30_000;

export function usePoorlyRated(shownDate: string) {
  const { data } = useApiQuery(
    taskApi.listPoorlyRated,
    {},
    { everyMs: REFRESH_MS }
  );
  return useMemo(
    () => data?.tasks.filter(task => task.date !== shownDate),
    [data, shownDate]
  );
}
