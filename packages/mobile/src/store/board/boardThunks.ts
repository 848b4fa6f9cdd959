// Sends a dispatcher's changes. Each rejects with an `ApiError` when it is refused.
import { nanoid } from '@reduxjs/toolkit';
import {
  actionApi,
  MAX_ACTIONS,
  optimiseApi,
  routeApi,
  taskApi,
  toIso,
  type EndpointInput,
  type Optimisation,
  type Route,
  type Task,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { selectClockOffset } from '../connectionSlice';
import { selectMembersById, selectRoutes } from '../live/liveSelectors';
import { recordsReceived } from '../live/liveSlice';
import { reloadRequested } from '../live/polling';
import type { AppThunk } from '../types';
import {
  boardSlice,
  changeBegan,
  changeEnded,
  selectBoard,
  selectTimezone,
  selectUndoSteps,
  undoOffered,
  type Outcome,
  type UndoStep,
} from './boardSlice';
import {
  orderOf,
  reorderTo,
  reverseOf,
  versionsIn,
  withChange,
  type BoardChange,
} from './changes';

const send =
  (change: BoardChange): AppThunk =>
  async (dispatch, _, { http }) => {
    dispatch(recordsReceived(await http.call(routeApi.move, { body: change })));
  };

/** Changes go one at a time, since each names the versions that the one before it leaves. */
let lastSent: Promise<unknown> = Promise.resolve();

const showAndSend =
  (id: string, change: BoardChange, outcome: Outcome): AppThunk =>
  async dispatch => {
    dispatch(changeBegan({ id, change }));
    const sent = lastSent.then(() => dispatch(send(change)));
    lastSent = sent.then(
      () => dispatch(changeEnded({ id, outcome })),
      () => {
        dispatch(changeEnded({ id, outcome: 'refused' }));
        dispatch(reloadRequested());
      }
    );
    await sent;
  };

/** Shows the change at once, and gives the id by which it can be undone. */
export const changeBoard =
  (change: BoardChange, summary: string): AppThunk<Promise<string>> =>
  async (dispatch, getState, { slices }) => {
    slices.add(boardSlice);
    const id = nanoid();
    const board = selectBoard(getState());
    const timezone = selectTimezone(getState());
    const after = withChange(board, change, timezone);
    const raised = [
      ...versionsIn(change).filter(
        task => board.tasks[task.id] !== after.tasks[task.id]
      ),
      ...selectRoutes(getState()).filter(
        route => !shallowEqual(orderOf(board, route), orderOf(after, route))
      ),
    ];
    dispatch(
      undoOffered({
        id,
        summary,
        reverse: reverseOf(board, change, timezone),
        raisedIds: raised.map(record => record.id),
      })
    );
    await dispatch(showAndSend(id, change, 'made'));
    return id;
  };

/** Takes back that change, or the latest. Gives its step, if there was one. */
export const undoChange =
  (id?: string): AppThunk<Promise<UndoStep | undefined>> =>
  async (dispatch, getState) => {
    // A step's versions are right only once every undo ahead of it has ended.
    let awaited;
    while (awaited !== lastSent) await (awaited = lastSent);
    const steps = selectUndoSteps(getState());
    const step = id ? steps.find(found => found.id === id) : steps.at(-1);
    if (step) await dispatch(showAndSend(step.id, step.reverse, 'undone'));
    return step;
  };

export const optimiseRoute =
  (body: Pick<Route, 'driverId' | 'date'>): AppThunk<Promise<Optimisation>> =>
  async (dispatch, getState, { http, slices }) => {
    await lastSent;
    const result = await http.call(optimiseApi.optimise, { body });
    const { route, previousSteps } = result;
    dispatch(recordsReceived({ routes: [route] }));
    if (!result.alreadyBest) {
      slices.add(boardSlice);
      dispatch(
        undoOffered({
          id: nanoid(),
          summary: `Optimised ${selectMembersById(getState())[route.driverId]?.name}’s route`,
          reverse: reorderTo(route, previousSteps),
          raisedIds: [route.id],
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

export const reviewTask =
  ({ id, version }: Task, reviewed: boolean): AppThunk<Promise<Task>> =>
  async (dispatch, _, { http }) => {
    const task = await http.call(taskApi.review, {
      params: { id },
      body: { version, reviewed },
    });
    dispatch(recordsReceived({ tasks: [task] }));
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
