// The dispatcher's changes that await the server, laid over the live data, and the way back from those made.
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { routeKey, type Moment, type Route } from '@vanward/shared';
import { sessionEnded } from '../events';
import {
  selectMembersById,
  selectRoutes,
  selectTasksById,
} from '../live/liveSelectors';
import { serverNow } from '../serverNow';
import { selectOrganisation } from '../session/sessionSlice';
import type { RootState } from '../types';
import { boardOf } from './changes';
import { notePredictions } from './predictions';
import {
  withGuardedChange,
  type GuardedChange,
  type Records,
} from './routeGuards';
import { renumber, type Undo, type Versions } from './undo';

interface PendingChange {
  id: string;
  change: GuardedChange;
  moment: Moment;
}

export interface UndoStep {
  /** That of its change. */
  id: string;
  /** What the change did, in words. */
  summary: string;
  /** A stored step must not pass to whoever signs in next. */
  sessionId?: string | null;
  /** Missing until the server has answered the change. */
  undo?: Undo;
  /** Undo has been pressed for it. */
  requested?: boolean;
}

interface BoardState {
  /** In the order in which they are sent. */
  pending: PendingChange[];
  /** The latest is last. */
  undoSteps: UndoStep[];
}

declare module '../types' {
  interface RootState {
    /** Added by `openBoard`. */
    board?: BoardState;
  }
}

const initialState: BoardState = { pending: [], undoSteps: [] };
const MAX_UNDO_STEPS = 50;

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter(item => item.id !== id);
const stepWith = ({ undoSteps }: BoardState, id: string) =>
  undoSteps.find(step => step.id === id);

type About<More = unknown> = PayloadAction<{ id: string } & More>;

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    changeBegan(
      state,
      { payload: { change, moment, ...step } }: About<PendingChange & UndoStep>
    ) {
      state.pending.push({ id: step.id, change, moment });
      state.undoSteps.push(step);
    },
    changeMade(state, { payload: { id, undo } }: About<{ undo?: Undo }>) {
      state.pending = without(state.pending, id);
      const step = stepWith(state, id);
      if (step && undo) step.undo = undo;
      else state.undoSteps = without(state.undoSteps, id);
      state.undoSteps = state.undoSteps.slice(-MAX_UNDO_STEPS);
    },
    /** Also for an undo that can never succeed. */
    changeFailed(state, { payload: { id } }: About) {
      state.pending = without(state.pending, id);
      state.undoSteps = without(state.undoSteps, id);
    },
    undoRequested(state, { payload: { id } }: About) {
      stepWith(state, id)!.requested = true;
    },
    /** It begins when its turn has come, so it is ahead of all that wait. */
    undoBegan(state, { payload }: About<PendingChange>) {
      state.pending.unshift(payload);
    },
    undoMade(
      state,
      { payload: { id, restored } }: About<{ restored: Versions }>
    ) {
      const undone = stepWith(state, id)?.undo;
      state.pending = without(state.pending, id);
      state.undoSteps = without(state.undoSteps, id);
      for (const { undo } of state.undoSteps)
        if (undo && undone) renumber(undo, undone.replaced, restored);
    },
    newTasksJoined(state, { payload: routes }: PayloadAction<Route[]>) {
      const versionsAgo = (count: number) =>
        Object.fromEntries(
          routes.map(route => [routeKey(route), route.version - count])
        );
      const [from, to] = [versionsAgo(1), versionsAgo(0)];
      for (const { undo } of state.undoSteps)
        if (undo) renumber(undo, from, to);
    },
    /** The server hit a passing fault, so the step stays for another try. */
    undoPostponed(state, { payload: { id } }: About) {
      state.pending = without(state.pending, id);
      const step = stepWith(state, id);
      if (step) step.requested = false;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const boardActions = boardSlice.actions;

const selectPending = ({ board = initialState }: RootState) => board.pending;
export const selectUndoStep = (
  { board = initialState }: RootState,
  id: string
) => stepWith(board, id);
export const selectNextUndoStep = ({ board = initialState }: RootState) =>
  board.undoSteps.findLast(step => !step.requested);

/** Exactly as the server gave them. */
export const selectSavedRecords = createSelector(
  [selectTasksById, selectRoutes],
  (tasks, routes): Records => ({
    tasks,
    routes: Object.fromEntries(routes.map(route => [routeKey(route), route])),
  })
);
const selectSavedBoard = createSelector(
  [selectTasksById, selectRoutes, selectMembersById],
  boardOf
);

/** By the server's clock, so that the board places a task where the server will. */
export const momentNow = (state: RootState): Moment => ({
  timezone: selectOrganisation(state)?.timezone ?? 'UTC',
  nowMs: serverNow(state),
});

/** Tasks and their order as the dispatcher should see them. */
export const selectBoard = createSelector(
  [selectSavedRecords, selectSavedBoard, selectPending],
  (records, saved, pending) => {
    const shown = pending.reduce(
      (board, { change, moment }) => withGuardedChange(board, change, moment),
      saved
    );
    notePredictions(shown, records);
    return shown;
  }
);
