// Sends each kind of entry, and notes what the server made of it.
import {
  actionApi,
  fileApi,
  isUnset,
  locationApi,
  replacementIdOf,
  t,
  toIso,
  toMillis,
  vanLoadApi,
} from '@vanward/shared';
import { FileError } from '../../device/FileError';
import { ApiError } from '../../services/ApiError';
import type { DriverSession } from '../driver/driverSession';
import { describeOvertakenStep } from '../driver/overtakenSteps';
import { tryEach } from '../driver/retryLoop';
import type { RouteChange } from '../driver/routeChanges';
import { serverNow } from '../serverNow';
import { faultNoted, routeChanged, shiftSlice } from '../shift/shiftSlice';
import {
  marksMistake,
  type OutboxEntry,
  type PhotoRemovalEntry,
  type PointEntry,
  type ProofEntry,
  type ReloadEntry,
  type ShiftEntry,
  type StepEntry,
  type VanLoadEntry,
  type WorkEntry,
} from './entries';
import { removeEntries, updateEntries } from './outboxThunks';
import {
  selectOutboxRestored,
  selectUnsentWork,
  selectWork,
} from './outboxSelectors';
import { trailTried } from './outboxSlice';

const STEPS_A_CALL = 100;
const POINTS_A_CALL = 250;

/** These are about the session or the moment, and say nothing against the entry. */
const PASSING_STATUSES = [401, 403, 408];

const isForGood = (error: unknown): error is Error =>
  error instanceof ApiError
    ? !error.retryable && !PASSING_STATUSES.includes(error.status)
    : error instanceof FileError && error.code === 'missing';

export function createSenders({
  dispatch,
  getState,
  http,
  owner,
  signal,
  slices,
}: DriverSession) {
  const unsent = () =>
    selectOutboxRestored(getState()) ? selectUnsentWork(getState()) : [];
  const note = (...entries: WorkEntry[]) =>
    dispatch(updateEntries(owner, entries));

  function refuse(entry: OutboxEntry, refusal: string) {
    dispatch(faultNoted(`The server refused a ${entry.kind}: ${refusal}`));
    return entry.kind === 'point'
      ? dispatch(removeEntries(owner, [entry]))
      : note({ ...entry, refusal });
  }

  /** Halves a batch that is refused as a whole, until only the entry at fault is. */
  async function deliver<Entry extends OutboxEntry>(
    batch: Entry[],
    send: (batch: [Entry, ...Entry[]]) => Promise<void>
  ) {
    const [first, ...rest] = batch;
    if (!first || signal.aborted) return false;
    try {
      await send([first, ...rest]);
    } catch (error) {
      if (!isForGood(error)) throw error;
      if (rest.length === 0) await refuse(first, error.message);
      else await deliver(batch.slice(0, batch.length / 2), send);
    }
    return true;
  }

  /** Saved before the steps count as sent, so that a crash repeats the notice rather than losing it. */
  async function announce(changes: RouteChange[]) {
    if (changes.length === 0 || signal.aborted) return;
    dispatch(routeChanged({ changes, heardAt: serverNow(getState()) }));
    await Promise.allSettled([slices.saved(shiftSlice)]);
  }

  async function sendSteps(steps: StepEntry[]) {
    const actions = steps.map(({ id, taskId, at, action }) => ({
      id,
      taskId,
      at,
      ...action,
    }));
    const { results, tasks } = await http.call(
      actionApi.send,
      {
        body: { actions },
      },
      { retryForMs: 0 }
    );
    const answered = steps.map(step => {
      const result = results.find(({ id }) => id === step.id);
      if (!result) throw new ApiError(0);
      return { step, result, task: tasks.find(({ id }) => id === step.taskId) };
    });
    await announce(
      answered.flatMap(({ step, result, task }) =>
        describeOvertakenStep(step, result, task)
      )
    );
    await note(
      ...answered.map(({ step, result, task }) =>
        result.status === 'refused'
          ? { ...step, refusal: result.message ?? t('The server refused it') }
          : { ...step, sent: true, heldAtVersion: task?.version }
      )
    );
  }

  async function sendReload([reload]: [ReloadEntry, ...ReloadEntry[]]) {
    const { date, number, at } = reload;
    await http.call(actionApi.confirmReload, { body: { date, number, at } });
    await note({ ...reload, sent: true });
  }

  /** A reload goes in its turn among the steps, so that the server sees each trip as it was driven. */
  function sendProgress() {
    const work = unsent();
    const reload = work.find(entry => entry.kind === 'reload');
    const steps = work
      .slice(0, reload && work.indexOf(reload))
      .filter(entry => entry.kind === 'step');
    return reload && steps.length === 0
      ? deliver([reload], sendReload)
      : deliver(steps.slice(0, STEPS_A_CALL), sendSteps);
  }

  async function sendVanLoad([load]: [VanLoadEntry, ...VanLoadEntry[]]) {
    const { date, at, tasks } = load;
    await http.call(vanLoadApi.report, { body: { date, at, tasks } });
    await note({ ...load, sent: true });
  }

  async function sendProof([proof]: [ProofEntry, ...ProofEntry[]]) {
    const { id, kind, actionId, at: takenAt, taskId, file } = proof;
    await http.upload(
      fileApi.addProof,
      { params: { id: taskId }, body: { id, kind, actionId, takenAt } },
      { file }
    );
    await note({ ...proof, sent: true });
  }

  async function sendRemoval([removal]: [
    PhotoRemovalEntry,
    ...PhotoRemovalEntry[],
  ]) {
    const { taskId, photoId } = removal;
    const copies = selectWork(getState()).filter(({ id }) => id === photoId);
    await dispatch(removeEntries(owner, copies));
    await http.call(fileApi.removePhoto, { params: { id: taskId, photoId } });
    await note({ ...removal, sent: true });
  }

  /** A photo can be removed while those before it upload. */
  function isRemoved({ id }: ProofEntry) {
    const work = selectWork(getState());
    return (
      !work.some(entry => entry.id === id) ||
      work.some(entry => entry.kind === 'photo-removal' && entry.photoId === id)
    );
  }

  /** The server has no replacement task until it has heard of the mistake. */
  const hasTaskOnServer = ({ taskId }: { taskId: string }) =>
    !unsent().some(
      entry => marksMistake(entry) && replacementIdOf(entry.taskId) === taskId
    );

  async function sendPictures(entries: (ProofEntry | PhotoRemovalEntry)[]) {
    let sentAny = false;
    await tryEach(entries.filter(hasTaskOnServer), signal, async entry => {
      if (entry.kind === 'photo-removal')
        sentAny = await deliver([entry], sendRemoval);
      else if (!isRemoved(entry)) sentAny = await deliver([entry], sendProof);
    });
    return sentAny;
  }

  const unsentProofs = (kind: ProofEntry['kind']) =>
    unsent().filter((entry): entry is ProofEntry => entry.kind === kind);

  /** The server would date an end by an unset clock on receipt, after the changes that follow it. */
  function timeToSend({ onShift, at }: ShiftEntry) {
    if (onShift || !isUnset(at)) return at;
    const next = unsent().find(
      entry => entry.kind === 'shift' && !isUnset(entry.at)
    );
    return next ? toIso(toMillis(next.at) - 1) : at;
  }

  async function sendShiftChange([change]: [ShiftEntry, ...ShiftEntry[]]) {
    await http.call(locationApi.setShift, {
      body: { onShift: change.onShift, at: timeToSend(change) },
    });
    await note({ ...change, sent: true });
  }

  async function sendPoints(batch: PointEntry[]) {
    await http.call(locationApi.send, {
      body: { points: batch.map(({ id, point }) => ({ id, ...point })) },
    });
    await dispatch(removeEntries(owner, batch));
  }

  /** The server drops points outside the shifts that it knows of, so those go first. */
  function sendTrail() {
    const change = unsent().find(entry => entry.kind === 'shift');
    if (change) return deliver([change], sendShiftChange);
    const { restored, points } = getState().outbox;
    return deliver(restored ? points.slice(0, POINTS_A_CALL) : [], sendPoints);
  }

  return {
    steps: sendProgress,

    vanLoads: () =>
      deliver(
        unsent()
          .filter(entry => entry.kind === 'van-load')
          .slice(0, 1)
          .filter(({ tasks }) => tasks.every(hasTaskOnServer)),
        sendVanLoad
      ),

    signatures: () => sendPictures(unsentProofs('signature')),

    /** Removals go first, as they may make room under a task's limit. */
    photos: () =>
      sendPictures([
        ...unsent().filter(entry => entry.kind === 'photo-removal'),
        ...unsentProofs('photo'),
      ]),

    async trail() {
      let failed = true;
      try {
        const sentAny = await sendTrail();
        failed = false;
        return sentAny;
      } finally {
        if (!signal.aborted) dispatch(trailTried({ failed }));
      }
    },
  };
}
