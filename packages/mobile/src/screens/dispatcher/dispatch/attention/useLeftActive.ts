// The tasks that are under way on a day other than today, which the poll of the shown day does not bring.
import { taskApi } from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { selectBoard } from '../../../../store/board/boardSlice';
import { useAppSelector } from '../../../../store/hooks';

const REFRESH_MS = 15_000;

export function useLeftActive() {
  const { data } = useApiQuery(
    taskApi.listLeftActive,
    {},
    { everyMs: REFRESH_MS }
  );
  // One that the board holds at a later version has been dealt with since this answer.
  return useAppSelector(state => {
    const { tasks } = selectBoard(state);
    return (data?.tasks ?? []).filter(
      ({ id, version }) => (tasks[id]?.version ?? 0) <= version
    );
  }, shallowEqual);
}
