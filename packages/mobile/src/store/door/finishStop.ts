// Completes or fails a stop with all that the driver has entered for it.
import {
  checklistOf,
  SKIPPABLE,
  storableText,
  storedFailReason,
  unmetRequirements,
  type OutcomeReport,
  type Task,
} from '@vanward/shared';
import { BLANK_DRAFT, reportOf } from '../../helpers/outcomeDraft';
import { takeStep, type StepTap } from '../outbox/taps';
import { selectOrganisation } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { ownPhotoIds, selectPictures } from './doorSelectors';
import { selectDraft, stopFinished } from './doorSlice';

/** A plain stop reports nothing. */
function completionReport(state: RootState, task: Task) {
  const { currency, checklists } = selectOrganisation(state)!;
  const draft = selectDraft(state, task);
  const asks = task.items.length > 0 || task.amountDue || task.photoRequired;
  if (draft === BLANK_DRAFT && !asks) return undefined;

  const report = {
    ...reportOf(task, draft, currency),
    photoIds: ownPhotoIds(selectPictures(state), task.id),
  };
  const checklist = checklistOf(task, checklists);
  const placeOf = (answer: { id: string }) =>
    checklist?.questions.findIndex(({ id }) => id === answer.id) ?? 0;
  report.answers?.sort((a, b) => placeOf(a) - placeOf(b));
  // A reason is dropped if the driver went on to meet the requirement after all.
  const unmet = unmetRequirements(task, checklist, report);
  for (const kind of SKIPPABLE)
    if (!unmet.includes(kind)) delete report.skipped?.[kind];
  return report;
}

export const completeStop =
  (task: Task, signature?: StepTap['signature']): AppThunk =>
  async (dispatch, getState) => {
    const outcome = completionReport(getState(), task);
    await dispatch(
      takeStep({ taskId: task.id, type: 'complete', signature, outcome })
    );
    dispatch(stopFinished(task));
  };

/** `noPhotoReason` is for a reason that needs a photo, where the driver took none. */
export const failStop =
  (task: Task, typed: string, noPhotoReason?: string): AppThunk =>
  async (dispatch, getState) => {
    const reason = storedFailReason(typed, selectOrganisation(getState())!);
    const note = storableText(selectDraft(getState(), task).note);
    const photo = storableText(noPhotoReason ?? '');
    const report: OutcomeReport = {
      note,
      skipped: photo ? { photo } : {},
    };
    const outcome = note || photo ? report : undefined;
    await dispatch(
      takeStep({ taskId: task.id, type: 'fail', reason, outcome })
    );
    dispatch(stopFinished(task));
  };
