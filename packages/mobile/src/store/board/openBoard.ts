// Adds the board to the store, with what keeps Undo possible after a new task or a reload.
import { dateIn } from '@vanward/shared';
import { createTransform } from 'redux-persist';
import { changesReceived } from '../events';
import { selectAccount } from '../session/sessionSlice';
import type { AppThunk, RootState, StoreParts } from '../types';
import {
  boardActions,
  boardSlice,
  momentNow,
  selectNextUndoStep,
  type UndoStep,
} from './boardSlice';
import { raisedByNewTasks } from './undo';

/** Only the latest step is kept, so that Undo never passes over a later change in silence. Only a plan is, since the server has its way back. */
const latestPlan = (steps: UndoStep[]) =>
  steps.slice(-1).flatMap<UndoStep>(({ id, summary, sessionId, undo }) => {
    if (!undo?.planId) return [];
    const {
      planId,
      reverse: { routes },
    } = undo;
    return {
      id,
      summary,
      sessionId,
      undo: { planId, reverse: { routes }, replaced: {} },
    };
  });

function stillOffered(steps: UndoStep[], state: RootState) {
  const { nowMs, timezone } = momentNow(state);
  const today = dateIn(nowMs, timezone);
  return steps.filter(
    ({ sessionId, undo }) =>
      sessionId === selectAccount(state)?.sessionId &&
      undo?.reverse.routes.some(({ date }) => date >= today)
  );
}

const opened = new WeakMap<StoreParts, Promise<void>>();

/** Changes can be made at once. Resolves when what was stored is back. */
export const openBoard = (): AppThunk => (dispatch, getState, parts) => {
  const known = opened.get(parts);
  if (known) return known;

  parts.listen({
    actionCreator: changesReceived,
    effect({ payload }, { getOriginalState }) {
      if (!selectNextUndoStep(getState())) return;
      const routes = raisedByNewTasks(getOriginalState().live.routes, payload);
      if (routes.length > 0) dispatch(boardActions.newTasksJoined(routes));
    },
  });
  const restored = parts.slices.addPersisted(boardSlice, {
    version: 1,
    cache: true,
    whitelist: ['undoSteps'],
    transforms: [
      createTransform(latestPlan, stored => stillOffered(stored, getState()), {
        whitelist: ['undoSteps'],
      }),
    ],
    stateReconciler: (stored: { undoSteps: UndoStep[] }, _, state) => ({
      ...state,
      undoSteps: [...stored.undoSteps, ...state.undoSteps],
    }),
  });
  opened.set(parts, restored);
  return restored;
};
