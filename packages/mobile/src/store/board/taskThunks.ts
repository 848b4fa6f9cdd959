// The dispatcher's changes to tasks that Undo does not cover. Each rejects when it is refused.
import {
  actionApi,
  MAX_ACTIONS,
  MESSAGES,
  taskApi,
  toIso,
  type EndpointInput,
  type Task,
  type TaskAction,
} from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import { recordsReceived } from '../live/liveSlice';
import { TapError } from '../outbox/TapError';
import { refreshQueries } from '../queryCache';
import { serverNow } from '../serverNow';
import type { AppThunk } from '../types';
import { selectSavedRecords } from './boardSlice';
import { isMispredicted } from './predictions';
import { inTurn, UNTIL_ANSWERED } from './sendQueue';

type OfficeStep = Pick<TaskAction, 'type' | 'reason' | 'outcome'>;

/** Gives the reason for each task for which the step was refused. */
const sendOfficeStep =
  (
    tasks: readonly Task[],
    step: OfficeStep
  ): AppThunk<Promise<(string | undefined)[]>> =>
  (dispatch, getState, { http }) => {
    const at = toIso(serverNow(getState()));
    return inTurn(http, async () => {
      const saved = selectSavedRecords(getState());
      const unsent: TaskAction[] = [];
      const refusals: (string | undefined)[] = [];
      for (const task of tasks) {
        const { id: taskId, version } = task;
        if (isMispredicted(task, saved)) refusals.push(MESSAGES.taskChanged());
        else unsent.push({ id: uuid(), taskId, version, at, ...step });
      }
      while (unsent.length > 0) {
        const body = { actions: unsent.splice(0, MAX_ACTIONS) };
        const answer = await http.call(
          actionApi.send,
          { body },
          UNTIL_ANSWERED
        );
        dispatch(recordsReceived(answer));
        for (const { status, message } of answer.results)
          if (status === 'refused') refusals.push(message);
      }
      return refusals;
    });
  };

export const cancelTasks = (tasks: readonly Task[]) =>
  sendOfficeStep(tasks, { type: 'cancel' });

export const reviewTask =
  ({ id, version }: Task, reviewed: boolean): AppThunk<Promise<Task>> =>
  async (dispatch, _, { http }) => {
    const task = await http.call(taskApi.review, {
      params: { id },
      body: { version, reviewed },
    });
    dispatch(recordsReceived({ tasks: [task] }));
    if (task.flags.includes('poor_rating'))
      dispatch(refreshQueries([taskApi.listPoorlyRated]));
    return task;
  };

export const retryTask =
  (
    { id }: Task,
    body: EndpointInput<typeof taskApi.retry>['body']
  ): AppThunk<Promise<Task>> =>
  async (dispatch, _, { http }) => {
    const task = await http.call(taskApi.retry, { params: { id }, body });
    dispatch(recordsReceived({ tasks: [task] }));
    return task;
  };

/** Records an outcome for a driver, or marks a mistake. */
export const takeOfficeStep =
  (task: Task, step: OfficeStep): AppThunk =>
  async dispatch => {
    const refusals = await dispatch(sendOfficeStep([task], step));
    dispatch(refreshQueries([taskApi.get]));
    if (refusals.length > 0) throw new TapError(refusals[0]);
  };
