// The dispatcher's changes to tasks that Undo does not cover. Each rejects when it is refused.
import {
  actionApi,
  MAX_ACTIONS,
  taskApi,
  toIso,
  type EndpointInput,
  type Task,
  type TaskAction,
} from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import { selectClockOffset } from '../connectionSlice';
import { recordsReceived } from '../live/liveSlice';
import { TapError } from '../outbox/TapError';
import { refreshQueries } from '../queryCache';
import type { AppThunk } from '../types';
import { inTurn, UNTIL_ANSWERED } from './sendQueue';

/** Gives the reason for each task that could not be cancelled. */
export const cancelTasks =
  (tasks: readonly Task[]): AppThunk<Promise<(string | undefined)[]>> =>
  async (dispatch, getState, { http }) => {
    const at = toIso(Date.now() + selectClockOffset(getState()));
    const unsent = tasks.map(({ id, version }) => ({
      id: uuid(),
      taskId: id,
      version,
      type: 'cancel' as const,
      at,
    }));
    const refusals = [];
    while (unsent.length > 0) {
      const body = { actions: unsent.splice(0, MAX_ACTIONS) };
      const answer = await inTurn(http, () =>
        http.call(actionApi.send, { body }, UNTIL_ANSWERED)
      );
      dispatch(recordsReceived(answer));
      refusals.push(
        ...answer.results.filter(({ status }) => status === 'refused')
      );
    }
    return refusals.map(({ message }) => message);
  };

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
    place: Omit<EndpointInput<typeof taskApi.retry>['body'], 'id'>
  ): AppThunk =>
  async (dispatch, _, { http }) => {
    const task = await http.call(taskApi.retry, {
      params: { id },
      body: { id: uuid(), ...place },
    });
    dispatch(recordsReceived({ tasks: [task] }));
  };

/** Records an outcome for a driver, or marks a mistake. */
export const takeOfficeStep =
  (
    { id: taskId, version }: Task,
    step: Pick<TaskAction, 'type' | 'reason' | 'outcome'>
  ): AppThunk =>
  async (dispatch, getState, { http }) => {
    const at = toIso(Date.now() + selectClockOffset(getState()));
    const body = { actions: [{ id: uuid(), taskId, version, at, ...step }] };
    const answer = await inTurn(http, () =>
      http.call(actionApi.send, { body }, UNTIL_ANSWERED)
    );
    dispatch(recordsReceived(answer));
    dispatch(refreshQueries([taskApi.get]));
    const refusal = answer.results.find(({ status }) => status === 'refused');
    if (refusal) throw new TapError(refusal.message);
  };
