// Samples the driver's location during a shift, and hands the points to the outbox.
import { toIso } from '@vanward/shared';
import { v7 as uuid } from 'uuid';
import type { LocationFix } from '../../device/types';
import { selectClockOffset, selectForeground } from '../connectionSlice';
import { pointsDue, shiftTicked } from '../driver/driverEvents';
import { selectMyTasks, selectOnShift } from '../driver/driverSelectors';
import type { DriverSession } from '../driver/driverSession';
import { keepEntries } from '../outbox/outboxThunks';
import {
  hasElapsed,
  idlenessOf,
  SAMPLE_MS,
  selectSampling,
  worthKeeping,
} from './sampling';
import { fixTaken, idlenessChanged, permissionChecked } from './shiftSlice';

/** Keeps the dispatcher's map live without waking the radio for every point. */
const BATCH_MS = 15_000;

function restWhenIdle({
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
      idleness.resting !== state.shift.resting
    )
      dispatch(idlenessChanged(idleness));
  }
  onChange(selectMyTasks, review);
  onChange(selectOnShift, review);
  onEvent(shiftTicked, review);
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
  let batchedAt = 0;
  let tickedAt = Date.now();

  const checkPermission = () =>
    void location
      .checkPermission()
      .then(
        permission => dispatch(permissionChecked(permission)),
        noteFault('check the location permission')
      );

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
    checkPermission();
  }

  function handleFix(fix: LocationFix) {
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

  restWhenIdle(session);
  during(selectOnShift, () => location.tick(SAMPLE_MS, tick));
  during(selectSampling, () => {
    lastKept = null;
    const stop = location.watch(
      handleFix,
      fault => fault === 'denied' && checkPermission()
    );
    return () => {
      stop();
      dispatch(fixTaken(null));
    };
  });
  onChange(selectForeground, foreground => foreground && checkPermission());
  checkPermission();
}
