// The dispatcher's changes that await the server, laid over the live data, and the way back from those made.
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { sessionEnded } from '../events';
import {
  selectMembersById,
  selectRoutes,
  selectTasksById,
} from '../live/liveSelectors';
import { selectOrganisation } from '../session/sessionSlice';
import type { RootState } from '../types';
import { boardOf, versionsIn, withChange, type BoardChange } from './changes';

interface PendingChange {
  id: string;
  change: BoardChange;
}

/** The way back from the change with that id. */
export interface UndoStep {
  id: string;
  /** What the change did, in words. */
  summary: string;
  reverse: BoardChange;
  /** The tasks and routes whose versions the change raised. */
  raisedIds: string[];
}

interface BoardState {
  pending: PendingChange[];
  /** The latest is last. */
  undoSteps: UndoStep[];
}

export type Outcome = 'made' | 'undone' | 'refused';

declare module '../types' {
  interface RootState {
    /** Added with the first change. */
    board?: BoardState;
  }
}

const initialState: BoardState = { pending: [], undoSteps: [] };
const MAX_UNDO_STEPS = 50;

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    changeBegan(state, { payload }: PayloadAction<PendingChange>) {
      state.pending.push(payload);
    },
    changeEnded(
      state,
      {
        payload: { id, outcome },
      }: PayloadAction<{ id: string; outcome: Outcome }>
    ) {
      state.pending = state.pending.filter(pending => pending.id !== id);
      const index = state.undoSteps.findIndex(step => step.id === id);
      if (outcome === 'made' || index < 0) return;
      const [step] = state.undoSteps.splice(index, 1);
      if (outcome === 'refused') return;
      // Doing and undoing leave a record as it was, two versions on. Anyone else's edit still makes a step stale.
      for (const { reverse } of state.undoSteps.slice(0, index)) {
        for (const named of versionsIn(reverse)) {
          if (step?.raisedIds.includes(named.id)) named.version += 2;
        }
      }
    },
    undoOffered(state, { payload }: PayloadAction<UndoStep>) {
      state.undoSteps = [...state.undoSteps, payload].slice(-MAX_UNDO_STEPS);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { changeBegan, changeEnded, undoOffered } = boardSlice.actions;

const selectPending = ({ board = initialState }: RootState) => board.pending;
export const selectUndoSteps = ({ board = initialState }: RootState) =>
  board.undoSteps;

const selectSavedBoard = createSelector(
  [selectTasksById, selectRoutes, selectMembersById],
  boardOf
);
export const selectTimezone = (state: RootState) =>
  selectOrganisation(state)?.timezone ?? 'UTC';

/** Tasks and their order as the dispatcher should see them. */
export const selectBoard = createSelector(
  [selectSavedBoard, selectPending, selectTimezone],
  (saved, pending, timezone) =>
    pending.reduce(
      (board, { change }) => withChange(board, change, timezone),
      saved
    )
);
