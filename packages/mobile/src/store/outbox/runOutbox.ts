// Restores the outbox and keeps it moving. Each kind has a loop of its own, so that no photo or backlog of points delays a step.
import { pointsDue } from '../driver/driverEvents';
import type { DriverSession } from '../driver/driverSession';
import { clearSentWork } from './clearSentWork';
import { isUnsent, marksMistake } from './entries';
import { restoreEntries } from './outboxThunks';
import { entriesKept, outboxRestored } from './outboxSlice';
import { createSenders } from './sending';

/** Resolves once the work on disk is in the store, or has failed to be read for now. */
export async function runOutbox(session: DriverSession) {
  const { dispatch, owner, signal, noteFault, onEvent, startRetryLoop } =
    session;
  const send = createSenders(session);
  const trail = startRetryLoop(send.trail);
  const photos = startRetryLoop(send.photos);
  const steps = startRetryLoop(send.steps);
  const loops = {
    step: steps,
    reload: steps,
    signature: startRetryLoop(send.signatures),
    photo: photos,
    'photo-removal': photos,
    shift: trail,
    'van-load': startRetryLoop(send.vanLoads),
  };

  onEvent(entriesKept, ({ payload }) => {
    for (const { kind } of payload.entries.filter(isUnsent))
      if (kind !== 'point') loops[kind].runNow();
    if (payload.entries.some(marksMistake))
      for (const loop of [photos, loops.signature, loops['van-load']])
        loop.runNow();
  });
  onEvent(
    outboxRestored,
    (_, before) =>
      before.outbox.restored ||
      Object.values(loops).forEach(loop => loop.runNow())
  );
  onEvent(pointsDue, trail.runUnlessFailing);
  clearSentWork(session);

  async function readWork() {
    await dispatch(restoreEntries(owner, 'work'));
    if (!signal.aborted) dispatch(outboxRestored());
  }
  await readWork().catch(noteFault('read the outbox'));

  // Reading again also picks up what another tab has left.
  startRetryLoop(async () => {
    await readWork();
    await dispatch(restoreEntries(owner, 'points'));
    trail.runUnlessFailing();
    return false;
  });
}
