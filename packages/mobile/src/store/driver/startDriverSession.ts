// Starts all that runs for a signed-in driver. It outlives the screens, which Android may drop during a shift.
import { outboxOwner } from '../outbox/outboxDisk';
import { outboxOwnerChanged, outboxSlice } from '../outbox/outboxSlice';
import { runOutbox } from '../outbox/runOutbox';
import { selectMember, selectServerUrl } from '../session/sessionSlice';
import { reportDiagnostics } from '../shift/reportDiagnostics';
import { shiftSlice } from '../shift/shiftSlice';
import { showShiftNotice } from '../shift/showShiftNotice';
import { trackLocation } from '../shift/trackLocation';
import type { AppThunk, RootState, StoreParts } from '../types';
import { downloadAhead } from './downloadAhead';
import { createDriverSession, type DriverSession } from './driverSession';
import { followRoute } from './followRoute';

const started = new WeakMap<StoreParts, Promise<void>>();

function selectOwner(state: RootState) {
  const member = selectMember(state);
  const serverUrl = selectServerUrl(state);
  return member?.role === 'driver' && serverUrl
    ? outboxOwner(serverUrl, member.id)
    : null;
}

async function run(session: DriverSession) {
  await runOutbox(session);
  if (session.signal.aborted) return;
  for (const start of [
    trackLocation,
    followRoute,
    showShiftNotice,
    downloadAhead,
    reportDiagnostics,
  ])
    start(session);
}

/** Resolves once the screens can be shown. Calling it again changes nothing. */
export const startDriverSession =
  (): AppThunk => async (dispatch, getState, parts) => {
    parts.slices.add(outboxSlice);
    await parts.slices.addPersisted(shiftSlice, {
      version: 1,
      blacklist: ['permission', 'lastFix'],
    });
    const owner = selectOwner(getState());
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
      session.onChange(selectOwner, () => {
        started.delete(parts);
        lifetime.abort();
        dispatch(outboxOwnerChanged(null));
      });
      started.set(parts, run(session));
    }
    await started.get(parts);
  };
