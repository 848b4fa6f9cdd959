// Samples the driver's location during a shift, and hands the points to the outbox.
import { toIso } from '@vanward/shared';
import { v7 as uuid } from 'uuid';
import type { LocationFault, LocationFix } from '../../device/types';
import { selectClockOffset, selectForeground } from '../connectionSlice';
import { pointsDue, shiftTicked } from '../driver/driverEvents';
import { selectMyTasks, selectOnShift } from '../driver/driverSelectors';
import type { DriverSession } from '../driver/driverSession';
import { selectOutboxRestored } from '../outbox/outboxSelectors';
import { keepEntries } from '../outbox/outboxThunks';
import type { RootState } from '../types';
import {
  hasElapsed,
  idlenessOf,
  SAMPLE_MS,
  selectSampling,
  selectSharing,
  worthKeeping,
} from './sampling';
import {
  fixTaken,
  idlenessChanged,
  permissionChecked,
  positionLost,
  sharingAgreed,
} from './shiftSlice';

/** Keeps the dispatcher's map live without waking the radio for every point. */
const BATCH_MS = 15_000;

function pauseWhenIdle({
  dispatch,
  getState,
  onChange,
  onEvent,
}: DriverSession) {
  function review() {
    const state = getState();
    const idleness = idlenessOf(state);
    if (
      idleness.idleSince !== state.shift.idleSince ||
      idleness.paused !== state.shift.paused
    )
      dispatch(idlenessChanged(idleness));
  }
  onChange(selectMyTasks, review);
  onChange(selectSharing, review);
  onEvent(shiftTicked, review);
  review();
}

/** The driver's word covers one shift, wherever that is ended. */
function endSharingWithShift({ dispatch, getState, onChange }: DriverSession) {
  // An outbox that is still unread may hold the start of a shift.
  const selectOffShift = (state: RootState) =>
    selectOutboxRestored(state) && !selectOnShift(state);
  const review = () =>
    selectOffShift(getState()) && dispatch(sharingAgreed(false));
  onChange(selectOffShift, review);
  review();
}

export function trackLocation(session: DriverSession) {
  const {
    device: { location },
    dispatch,
    getState,
    noteFault,
    onChange,
    during,
  } = session;
  let lastKept: LocationFix | null = null;
  let faultSinceFix = false;
  let batchedAt = 0;
  let tickedAt = Date.now();

  const checkPermission = () =>
    void location
      .checkPermission()
      .then(
        permission => dispatch(permissionChecked(permission)),
        noteFault('check the location permission')
      );

  /** Safari forgets its permission at a reload, and iOS an "Allow once" at a restart. */
  async function restorePermission() {
    const permission = await location.checkPermission();
    dispatch(permissionChecked(permission));
    if (permission.status === 'not-asked' && selectSharing(getState()))
      dispatch(permissionChecked(await location.requestForeground()));
  }

  /** A fault that a fix soon follows, as under a bridge, is not worth telling. */
  function noteIfPositionLost() {
    const { lastFix } = getState().shift;
    if (faultSinceFix && (!lastFix || hasElapsed(SAMPLE_MS, lastFix.takenAt)))
      dispatch(positionLost());
  }

  function handleFault(fault: LocationFault) {
    if (fault === 'denied') return checkPermission();
    faultSinceFix = true;
    noteIfPositionLost();
  }

  function batchIfDue() {
    if (
      !hasElapsed(BATCH_MS, batchedAt) ||
      getState().outbox.points.length === 0
    )
      return;
    batchedAt = Date.now();
    dispatch(pointsDue());
  }

  function tick() {
    tickedAt = Date.now();
    dispatch(shiftTicked());
    batchIfDue();
    noteIfPositionLost();
    checkPermission();
  }

  function handleFix(fix: LocationFix) {
    faultSinceFix = false;
    // iOS pauses timers in the background, but not fixes.
    if (hasElapsed(SAMPLE_MS * 1.1, tickedAt)) tick();
    if (!selectSampling(getState())) return;
    dispatch(fixTaken(fix));
    if (!worthKeeping(fix, lastKept)) return;
    lastKept = fix;
    const { takenAt, ...place } = fix;
    const order = takenAt + selectClockOffset(getState());
    // A point that cannot be saved is reported as a fault, and sending the others makes room.
    dispatch(
      keepEntries([
        {
          kind: 'point',
          id: uuid(),
          order,
          point: { ...place, at: toIso(order) },
        },
      ])
    ).then(batchIfDue, batchIfDue);
  }

  endSharingWithShift(session);
  pauseWhenIdle(session);
  during(selectSharing, () => location.tick(SAMPLE_MS, tick));
  during(selectSampling, () => {
    lastKept = null;
    const stop = location.watch(handleFix, handleFault);
    return () => {
      stop();
      faultSinceFix = false;
      dispatch(fixTaken(null));
    };
  });
  onChange(selectForeground, foreground => foreground && checkPermission());
  restorePermission().catch(noteFault('check the location permission'));
}
