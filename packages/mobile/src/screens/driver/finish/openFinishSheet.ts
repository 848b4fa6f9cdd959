// Opens the completion sheet, if the stop has any use for it.
import type { Item, Task } from '@vanward/shared';
import {
  draftChanged,
  finishingChanged,
  selectDraft,
} from '../../../store/door/doorSlice';
import { selectMissingAtDoor } from '../../../store/driver/driverSelectors';
import { selectOrganisation } from '../../../store/session/sessionSlice';
import type { AppThunk } from '../../../store/types';
import { stagesOf } from './stages';

/** What was never loaded or picked up starts as short, so that one tap cannot deliver it. */
function countsAboard(task: Task, lacking: Item[]) {
  const missing = new Map(lacking.map(({ id, quantity }) => [id, quantity]));
  return Object.fromEntries(
    task.items
      .filter(({ id }) => missing.has(id))
      .map(({ id, quantity }) => [
        id,
        { quantity: quantity - missing.get(id)!, reason: 'short' as const },
      ])
  );
}

/** Answers whether it opened. */
export const openFinishSheet =
  (task: Task, inFull = false): AppThunk<boolean> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), task);
    const { checklists = [] } = selectOrganisation(getState()) ?? {};
    if (stagesOf(task, checklists, draft, inFull).length === 0) return false;
    const aboard = countsAboard(task, selectMissingAtDoor(getState(), task));
    dispatch(
      draftChanged({
        task,
        changes: { counts: { ...aboard, ...draft.counts } },
      })
    );
    dispatch(finishingChanged({ taskId: task.id, inFull }));
    return true;
  };
