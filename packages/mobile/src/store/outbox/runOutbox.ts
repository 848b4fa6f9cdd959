// Restores the outbox and keeps it moving, in lanes, so that no photo or backlog of points delays a step.
import { pointsDue } from '../driver/driverEvents';
import type { Duty } from '../driver/duty';
import { clearSentWork } from './clearSentWork';
import { isWaiting } from './entries';
import { readShelf } from './keeping';
import { entriesKept, outboxRestored } from './outboxSlice';
import { createSenders } from './sending';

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
