// The other days that need attention, which today's board points to.
import { taskApi } from '@vanward/shared';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useToday } from '../../../../hooks/useNow';

const REFRESH_MS = 30_000;

export function useAttentionDays(shownDate: string) {
  const isToday = shownDate === useToday();
  const { data } = useApiQuery(taskApi.listAttentionDays, isToday ? {} : null, {
    everyMs: REFRESH_MS,
  });
  return data?.days;
}
