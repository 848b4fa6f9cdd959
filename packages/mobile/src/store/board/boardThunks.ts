// Sends the dispatcher's changes that can be undone. Each rejects with an `ApiError` when it is refused.
import { nanoid } from '@reduxjs/toolkit';
import {
  optimiseApi,
  planApi,
  routeApi,
  type Board,
  type BoardChange,
  type Optimisation,
  type Proposal,
  type Route,
} from '@vanward/shared';
import { ApiError } from '../../services/ApiError';
import type { Http } from '../../services/http';
import { recordsReceived } from '../live/liveSlice';
import { reloadRequested } from '../live/polling';
import { selectAccount } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import {
  boardActions,
  momentNow,
  selectBoard,
  selectNextUndoStep,
  selectSavedRecords,
  selectUndoStep,
  type UndoStep,
} from './boardSlice';
import { openBoard } from './openBoard';
import { groundsOf } from './predictions';
import { guardsFor, withGuards, type GuardedChange } from './routeGuards';
import { inTurn, UNTIL_ANSWERED } from './sendQueue';
import { undoOf, versionsOf, type SavedRecords, type Undo } from './undo';

/** The server's answer, with the id to give to `undoChange`. */
export type Undoable<Answer = SavedRecords> = Answer & { undoId: string };

interface UndoableWrite<Answer> {
  summary: string;
  /** The board on which it was decided. */
  seen: Board;
  /** What the board shows at once. Where only the server knows the outcome, it holds just the route versions. */
  change: GuardedChange;
  send: (http: Http, routes: GuardedChange['routes']) => Promise<Answer>;
  planId?: string;
}

/** Shows a write, sends it in its turn and keeps the way back. */
const writeUndoably =
  <Answer extends SavedRecords>({
    summary,
    seen,
    change,
    send,
    planId,
  }: UndoableWrite<Answer>): AppThunk<Promise<Undoable<Answer>>> =>
  (dispatch, getState, { http }) => {
    void dispatch(openBoard());
    const id = nanoid();
    const sessionId = selectAccount(getState())?.sessionId;
    const moment = momentNow(getState());
    dispatch(
      boardActions.changeBegan({ id, change, moment, summary, sessionId })
    );
    return inTurn(http, async () => {
      try {
        const before = groundsOf(change, seen, selectSavedRecords(getState()));
        const answer = await send(http, guardsFor(before, change.routes));
        const undo = undoOf(change, before, answer);
        dispatch(recordsReceived(answer));
        dispatch(
          boardActions.changeMade({ id, undo: undo && { ...undo, planId } })
        );
        return { ...answer, undoId: id };
      } catch (error) {
        dispatch(boardActions.changeFailed({ id }));
        dispatch(reloadRequested());
        throw error;
      }
    });
  };

/** `earlier` is the board on which the dispatcher decided, if that was a while ago, as at the start of a drag. */
export const changeBoard =
  (
    wanted: BoardChange,
    summary: string,
    earlier?: Board
  ): AppThunk<Promise<Undoable>> =>
  (dispatch, getState) => {
    const seen = earlier ?? selectBoard(getState());
    const change = withGuards(wanted, seen);
    return dispatch(
      writeUndoably({
        summary,
        seen,
        change,
        send: (http, routes) =>
          http.call(
            routeApi.move,
            { body: { ...change, routes } },
            UNTIL_ANSWERED
          ),
      })
    );
  };

export const optimiseRoute =
  (
    day: Pick<Route, 'driverId' | 'date'>,
    summary: string
  ): AppThunk<Promise<Undoable<Optimisation>>> =>
  (dispatch, getState) => {
    const seen = selectBoard(getState());
    const change = { routes: guardsFor(seen, [day]) };
    async function send(http: Http, routes: GuardedChange['routes']) {
      const body = { ...day, routes };
      const result = await http.call(
        optimiseApi.optimise,
        { body },
        UNTIL_ANSWERED
      );
      return { ...result, tasks: [], routes: [result.route] };
    }
    return dispatch(writeUndoably({ summary, seen, change, send }));
  };

export const applyPlan =
  (plan: Proposal, summary: string): AppThunk<Promise<Undoable>> =>
  (dispatch, getState) => {
    const { id, date } = plan;
    const days = plan.routes.map(({ driverId }) => ({ driverId, date }));
    const seen = selectBoard(getState());
    const change = { routes: guardsFor(seen, days) };
    const send = (http: Http, routes: GuardedChange['routes']) =>
      http.call(
        planApi.apply,
        { params: { id }, body: { routes } },
        UNTIL_ANSWERED
      );
    return dispatch(writeUndoably({ summary, seen, change, send, planId: id }));
  };

const sendUndo = (http: Http, { planId, reverse }: Undo) =>
  planId
    ? http.call(
        planApi.undo,
        { params: { id: planId }, body: { routes: reverse.routes } },
        UNTIL_ANSWERED
      )
    : http.call(routeApi.move, { body: reverse }, UNTIL_ANSWERED);

const undoNow =
  (id: string): AppThunk<Promise<UndoStep | undefined>> =>
  async (dispatch, getState, { http }) => {
    const step = selectUndoStep(getState(), id);
    if (!step?.undo) return undefined;
    dispatch(
      boardActions.undoBegan({
        id,
        change: step.undo.reverse,
        moment: momentNow(getState()),
      })
    );
    try {
      const answer = await sendUndo(http, step.undo);
      dispatch(recordsReceived(answer));
      dispatch(boardActions.undoMade({ id, restored: versionsOf(answer) }));
      return step;
    } catch (error) {
      const mayPass = error instanceof ApiError && error.retryable;
      dispatch(
        boardActions[mayPass ? 'undoPostponed' : 'changeFailed']({ id })
      );
      dispatch(reloadRequested());
      throw error;
    }
  };

/** Takes back that change, or the latest. Gives its step, if there was anything to undo. */
export const undoChange =
  (undoId?: string): AppThunk<Promise<UndoStep | undefined>> =>
  async (dispatch, getState, { http }) => {
    const step = undoId
      ? selectUndoStep(getState(), undoId)
      : selectNextUndoStep(getState());
    if (!step || step.requested) return undefined;
    dispatch(boardActions.undoRequested({ id: step.id }));
    // The step's versions are known only once everything ahead of it has been answered.
    return inTurn(http, () => dispatch(undoNow(step.id)));
  };
