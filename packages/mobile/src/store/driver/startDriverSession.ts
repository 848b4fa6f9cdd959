// Starts all that runs for a signed-in driver. It outlives the screens, which Android may drop during a shift.
import { DOOR_PERSISTENCE, doorSlice } from '../door/doorSlice';
import { selectOutboxOwner } from '../outbox/outboxDisk';
import { outboxOwnerChanged, outboxSlice } from '../outbox/outboxSlice';
import { runOutbox } from '../outbox/runOutbox';
import { selectMember } from '../session/sessionSlice';
import { reportDiagnostics } from '../shift/reportDiagnostics';
import { SHIFT_PERSISTENCE } from '../shift/shiftPersistence';
import { sharingAgreed, shiftSlice } from '../shift/shiftSlice';
import { showShiftNotice } from '../shift/showShiftNotice';
import { trackLocation } from '../shift/trackLocation';
import type { AppThunk, RootState, StoreParts } from '../types';
import { downloadAhead } from './downloadAhead';
import { createDriverSession, type DriverSession } from './driverSession';
import { followRoute } from './followRoute';

const started = new WeakMap<StoreParts, Promise<void>>();

const selectIsDriver = (state: RootState) =>
  selectMember(state)?.role === 'driver';

/** The outbox runs whatever the member's role becomes, and the rest only while they are a driver. */
async function run(session: DriverSession) {
  await runOutbox(session);
  if (session.signal.aborted) return;
  session.during(selectIsDriver, () => {
    const role = new AbortController();
    const driving = createDriverSession({ ...session, signal: role.signal });
    for (const start of [
      trackLocation,
      followRoute,
      showShiftNotice,
      downloadAhead,
      reportDiagnostics,
    ])
      start(driving);
    return () => {
      role.abort();
      session.dispatch(sharingAgreed(false));
    };
  });
}

/** Resolves once the screens can be shown. Calling it again changes nothing. */
export const startDriverSession =
  (): AppThunk => async (dispatch, getState, parts) => {
    parts.slices.add(outboxSlice);
    await parts.slices.addPersisted(shiftSlice, SHIFT_PERSISTENCE);
    await parts.slices.addPersisted(doorSlice, DOOR_PERSISTENCE);
    const owner = selectOutboxOwner(getState());
    if (owner && !started.has(parts)) {
      const lifetime = new AbortController();
      const session = createDriverSession({
        ...parts,
        dispatch,
        getState,
        owner,
        signal: lifetime.signal,
      });
      dispatch(outboxOwnerChanged(owner));
      session.onChange(selectOutboxOwner, () => {
        started.delete(parts);
        lifetime.abort();
        dispatch(outboxOwnerChanged(null));
      });
      started.set(parts, run(session));
    }
    await started.get(parts);
  };
