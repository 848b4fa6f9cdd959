// Restores the outbox and keeps it moving, in lanes, so that no photo or backlog of points delays a step.
import { toMillis } from '@vanward/shared';
import { pointsDue } from '../driver/driverEvents';
import type { Duty } from '../driver/duty';
import { changesReceived } from '../events';
import { selectTasksById } from '../live/liveSelectors';
import { liveSlice } from '../live/liveSlice';
import { isWaiting, type WorkEntry } from './entries';
import { readShelf, removeEntries } from './keeping';
import { selectWork } from './outboxSelectors';
import { entriesKept, outboxRestored } from './outboxSlice';
import { createSenders } from './sending';

/** By then no poll that was read before an entry arrived can still be on its way. */
const LINGER_MS = 30_000;

function clearSentWork({
  dispatch,
  getState,
  owner,
  slices,
  noteFault,
  onEvent,
  untilEnd,
}: Duty) {
  const sentWork = () =>
    selectWork(getState()).filter(({ sentAt }) => sentAt !== undefined);
  // A picture stays for as long as its task, which saves downloading it again.
  const inUse = (entry: WorkEntry) =>
    'file' in entry && entry.taskId in selectTasksById(getState());

  onEvent(changesReceived, async ({ payload }) => {
    const polledAt = toMillis(payload.serverTime);
    const sent = sentWork();
    // None may outlast a later one, or it would be taken for the latest.
    const last = sent.findLastIndex(
      ({ sentAt = polledAt }) => Math.abs(polledAt - sentAt) > LINGER_MS
    );
    const shown = sent.slice(0, last + 1).filter(entry => !inUse(entry));
    if (shown.length === 0) return;
    // Otherwise a restart could find neither the entry nor the poll that replaced it.
    await slices
      .saved(liveSlice)
      .then(
        () => dispatch(removeEntries(owner, shown)),
        noteFault('save the route')
      );
  });
  untilEnd(() => void dispatch(removeEntries(owner, sentWork())));
}

/** Resolves once the work on disk is in the store, or has failed to be read for now. */
export async function runOutbox(duty: Duty) {
  const { dispatch, owner, signal, noteFault, onEvent, startLane } = duty;
  const send = createSenders(duty);
  const trail = startLane(send.trail);
  const lanes = {
    step: startLane(send.steps),
    signature: startLane(() => send.proofs('signature')),
    photo: startLane(() => send.proofs('photo')),
    shift: trail,
  };

  onEvent(entriesKept, ({ payload }) => {
    for (const { kind } of payload.entries.filter(isWaiting))
      if (kind !== 'point') lanes[kind].wake();
  });
  onEvent(
    outboxRestored,
    (_, before) =>
      before.outbox.restored ||
      Object.values(lanes).forEach(lane => lane.wake())
  );
  onEvent(pointsDue, trail.nudge);
  clearSentWork(duty);

  async function readWork() {
    await dispatch(readShelf(owner, 'work'));
    if (!signal.aborted) dispatch(outboxRestored());
  }
  await readWork().catch(noteFault('read the outbox'));

  // Reading again also picks up what another tab has left.
  startLane(async () => {
    await readWork();
    await dispatch(readShelf(owner, 'points'));
    trail.nudge();
    return false;
  });
}
