// The tasks that are under way on a day other than today, which the poll of the shown day does not bring.
import { t, taskApi, type Task } from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import {
  shortTitle,
  underWayQuestion,
} from '../../../../components/tasks/taskWords';
import { useConfirm, useToast } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useToday } from '../../../../hooks/useNow';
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

/** The board may not hold such a task, so this edits it directly. */
export function useMoveToToday() {
  const date = useToday();
  const confirm = useConfirm();
  const toast = useToast();
  const attempt = useAttempt();
  const [update] = useApiMutation(taskApi.update, taskApi.listLeftActive);
  return async (task: Task) => {
    if (!(await confirm(underWayQuestion([task])))) return;
    const { id, version } = task;
    await attempt(async () => {
      await update({ params: { id }, body: { version, date } });
      toast({
        message: t('Moved “{task}” to today', { task: shortTitle(task) }),
      });
    });
  };
}
