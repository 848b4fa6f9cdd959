// Sends a dispatcher's changes. Each rejects with an `ApiError` when it is refused.
import { nanoid } from '@reduxjs/toolkit';
import {
  actionApi,
  MAX_ACTIONS,
  optimiseApi,
  routeApi,
  taskApi,
  toIso,
  type Optimisation,
  type Route,
  type Task,
} from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import { selectClockOffset } from '../connectionSlice';
import { recordsReceived } from '../live/liveSlice';
import { reloadRequested } from '../live/polling';
import type { AppThunk } from '../types';
import {
  boardSlice,
  changeBegan,
  changeEnded,
  selectBoard,
  selectTimezone,
  undoOffered,
} from './boardSlice';
import { reorderTo, reverseOf, versioned, type BoardChange } from './changes';

const send =
  (change: BoardChange): AppThunk =>
  async (dispatch, _, { http }) => {
    if ('moves' in change) {
      dispatch(
        recordsReceived(await http.call(routeApi.move, { body: change }))
      );
      return;
    }
    const { id, version } = change.task;
    const task = await http.call(taskApi.update, {
      params: { id },
      body: { ...change.fields, version },
    });
    dispatch(recordsReceived({ tasks: [task] }));
    const { beforeTaskId } = change;
    if (!beforeTaskId) return;
    const move = {
      tasks: [versioned(task)],
      driverId: task.driverId,
      beforeTaskId,
    };
    await dispatch(send({ moves: [move] }));
  };

/** Changes go one at a time, since each names the versions that the one before it leaves. */
let lastSent: Promise<unknown> = Promise.resolve();

/** Shows the change at once. Unless it is `final`, it becomes the one that Undo takes back. */
export const changeBoard =
  (change: BoardChange, { final = false } = {}): AppThunk =>
  async (dispatch, getState, { slices }) => {
    slices.add(boardSlice);
    const id = nanoid();
    const reverse = final
      ? null
      : reverseOf(selectBoard(getState()), change, selectTimezone(getState()));
    dispatch(changeBegan({ id, change, reverse }));
    const sent = lastSent.then(() => dispatch(send(change)));
    lastSent = sent.then(
      () => dispatch(changeEnded({ id, refused: false })),
      () => {
        dispatch(changeEnded({ id, refused: true }));
        dispatch(reloadRequested());
      }
    );
    await sent;
  };

export const optimiseRoute =
  (body: Pick<Route, 'driverId' | 'date'>): AppThunk<Promise<Optimisation>> =>
  async (dispatch, getState, { http, slices }) => {
    await lastSent;
    const result = await http.call(optimiseApi.optimise, { body });
    const { route, previousTaskIds } = result;
    dispatch(recordsReceived({ routes: [route] }));
    if (!result.alreadyBest) {
      slices.add(boardSlice);
      dispatch(
        undoOffered({
          id: route.id,
          change: reorderTo(selectBoard(getState()), route, previousTaskIds),
        })
      );
    }
    return result;
  };

/** Gives the reason for each task that could not be cancelled. */
export const cancelTasks =
  (tasks: readonly Task[]): AppThunk<Promise<(string | undefined)[]>> =>
  async (dispatch, getState, { http }) => {
    await lastSent;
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
      const answer = await http.call(actionApi.send, {
        body: { actions: unsent.splice(0, MAX_ACTIONS) },
      });
      dispatch(recordsReceived(answer));
      refusals.push(
        ...answer.results.filter(({ status }) => status === 'refused')
      );
    }
    return refusals.map(({ message }) => message);
  };

export const retryTask =
  ({ id }: Task, place: Pick<Task, 'driverId' | 'date'>): AppThunk =>
  async (dispatch, _, { http }) => {
    const task = await http.call(taskApi.retry, {
      params: { id },
      body: { id: uuid(), ...place },
    });
    dispatch(recordsReceived({ tasks: [task] }));
  };
