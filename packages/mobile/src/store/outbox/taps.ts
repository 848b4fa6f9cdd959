// What a driver's taps do to the outbox. Each rejects with a `TapError` when it was left undone.
import {
  isActive,
  MINUTE_MS,
  refuseStep,
  t,
  toIso,
  type ActionType,
  type MadeReload,
  type OutcomeReport,
  type Task,
  type VanLoad,
} from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import type { PickedFile } from '../../device/types';
import { selectMyTasks, stepsAhead } from '../driver/driverSelectors';
import { taskHeld, taskReleased } from '../driver/inHandSlice';
import { extensionOf } from '../fileCache';
import { serverNow } from '../serverNow';
import type { AppThunk, RootState } from '../types';
import type { ProofEntry, StepEntry, WorkEntry } from './entries';
import {
  keepEntries,
  nextOrder,
  removeEntries,
  updateEntries,
} from './outboxThunks';
import { selectWork } from './outboxSelectors';
import { TapError } from './TapError';

export interface StepTap {
  taskId: string;
  type: ActionType;
  reason?: string;
  outcome?: OutcomeReport;
  signature?: { signerName: string; pngBase64: string };
}

/** An older fix says little about where a step was taken. */
const FRESH_FIX_MS = 2 * MINUTE_MS;

const envelope = (state: RootState) => ({
  id: uuid(),
  order: nextOrder(state),
  at: toIso(serverNow(state)),
});

const stamp = (state: RootState, task: Task) => ({
  ...envelope(state),
  taskId: task.id,
  taskTitle: task.title,
});

function proofEntry(
  state: RootState,
  task: Task,
  kind: ProofEntry['kind'],
  mime: string
): ProofEntry {
  const stamped = stamp(state, task);
  return {
    ...stamped,
    kind,
    file: { name: `proof/${stamped.id}.${extensionOf(mime)}`, mime },
  };
}

function whereabouts({ shift: { lastFix } }: RootState) {
  const fresh =
    lastFix && Math.abs(Date.now() - lastFix.takenAt) < FRESH_FIX_MS;
  return fresh ? { lat: lastFix.lat, lng: lastFix.lng } : {};
}

/** A step that builds on unconfirmed ones rests on what they knew: the task may since have been taken and given back. */
function knowledgeOf(state: RootState, task: Task) {
  const held = state.inHand[task.id];
  if (held) return held.knowledge;
  const [first] = stepsAhead(task, selectWork(state));
  const { version, cursor } = first?.action ?? {
    version: task.version,
    cursor: state.live.cursor ?? undefined,
  };
  return { version, cursor };
}

/** Keeps a task as the phone knows it now, for screens and steps alike, until the returned function is called. */
export const holdTask =
  (taskId: string): AppThunk<() => void> =>
  (dispatch, getState) => {
    const state = getState();
    const task = selectMyTasks(state).find(({ id }) => id === taskId);
    if (!task) return () => undefined;
    dispatch(
      taskHeld({
        task,
        knowledge: knowledgeOf(state, task),
        knownEntryIds: selectWork(state).map(({ id }) => id),
      })
    );
    return () => void dispatch(taskReleased(taskId));
  };

function taskThatAllows(
  state: RootState,
  { taskId, type, reason, signature }: StepTap
) {
  const tasks = selectMyTasks(state);
  const task = tasks.find(({ id }) => id === taskId);
  if (!task) throw new TapError(t('This task is no longer on your route'));
  const otherTaskActive = tasks.some(
    other => other !== task && isActive(other.state)
  );
  const refusal = refuseStep({
    type,
    task,
    by: 'driver',
    otherTaskActive,
    signed: !!signature,
    reason,
  });
  if (refusal) throw new TapError(refusal.words());
  return task;
}

/** Gives the step's id. */
export const takeStep =
  (tap: StepTap): AppThunk<Promise<string>> =>
  async (dispatch, getState, { device }) => {
    const { type, reason, outcome, signature } = tap;
    const state = getState();
    const task = taskThatAllows(state, tap);
    const action = {
      type,
      reason,
      outcome,
      ...knowledgeOf(state, task),
      ...whereabouts(state),
    };
    const step: StepEntry = { ...stamp(state, task), kind: 'step', action };
    if (signature) {
      const proof = {
        ...proofEntry(state, task, 'signature', 'image/png'),
        actionId: step.id,
      };
      step.action.signature = {
        proofId: proof.id,
        signerName: signature.signerName,
      };
      // The step is written last, so that a crash never leaves a completion without its signature.
      await dispatch(
        keepEntries([proof, step], () =>
          device.files.savePng(proof.file.name, signature.pngBase64)
        )
      );
    } else {
      await dispatch(keepEntries([step]));
    }
    return step.id;
  };

export const confirmReload =
  (reload: Omit<MadeReload, 'at'>): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      keepEntries([{ ...envelope(getState()), ...reload, kind: 'reload' }])
    );

export const reportVanLoad =
  (load: Omit<VanLoad, 'at'>): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      keepEntries([{ ...envelope(getState()), ...load, kind: 'van-load' }])
    );

/** Gives the photo's id. */
export const addPhoto =
  (task: Task, photo: PickedFile): AppThunk<Promise<string>> =>
  async (dispatch, getState, { device }) => {
    const proof = proofEntry(getState(), task, 'photo', photo.mime);
    await dispatch(
      keepEntries([proof], () =>
        device.files.savePicked(proof.file.name, photo)
      )
    );
    return proof.id;
  };

/** The server is told even of a photo that seems unsent, as only its answer may have been lost. */
export const removePhoto =
  (task: Task, photoId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      keepEntries([
        { ...stamp(getState(), task), kind: 'photo-removal', photoId },
      ])
    );

export const resendRefused =
  (entry: WorkEntry): AppThunk =>
  async (dispatch, getState) => {
    const { owner } = getState().outbox;
    if (owner)
      await dispatch(updateEntries(owner, [{ ...entry, refusal: undefined }]));
  };

export const discardRefused =
  (entry: WorkEntry): AppThunk =>
  async (dispatch, getState) => {
    const { owner } = getState().outbox;
    if (owner) await dispatch(removeEntries(owner, [entry]));
  };
