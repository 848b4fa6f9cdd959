// The dispatcher's changes that await the server, laid over the live data, and the way back from the last one.
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { sessionEnded } from '../events';
import { selectRoutes, selectTasksById } from '../live/liveSelectors';
import { selectOrganisation } from '../session/sessionSlice';
import type { RootState } from '../types';
import { boardOf, withChange, type BoardChange } from './changes';

interface PendingChange {
  id: string;
  change: BoardChange;
}

interface BoardState {
  pending: PendingChange[];
  /** Takes back the change with that id. */
  undo: PendingChange | null;
}

declare module '../types' {
  interface RootState {
    /** Added with the first change. */
    board?: BoardState;
  }
}

const initialState: BoardState = { pending: [], undo: null };

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    changeBegan(
      state,
      {
        payload: { id, change, reverse },
      }: PayloadAction<PendingChange & { reverse: BoardChange | null }>
    ) {
      state.pending.push({ id, change });
      state.undo = reverse && { id, change: reverse };
    },
    changeEnded(
      state,
      {
        payload: { id, refused },
      }: PayloadAction<{ id: string; refused: boolean }>
    ) {
      state.pending = state.pending.filter(pending => pending.id !== id);
      if (refused && state.undo?.id === id) state.undo = null;
    },
    undoOffered(state, { payload }: PayloadAction<PendingChange>) {
      state.undo = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { changeBegan, changeEnded, undoOffered } = boardSlice.actions;

const selectPending = ({ board = initialState }: RootState) => board.pending;
export const selectUndo = ({ board }: RootState) => board?.undo?.change;

const selectSavedBoard = createSelector(
  [selectTasksById, selectRoutes],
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
