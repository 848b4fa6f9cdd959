// When location is sampled, and which fixes are kept.
import { haversineM, HOUR_MS } from '@vanward/shared';
import type { LocationFix } from '../../device/types';
import { selectForeground } from '../connectionSlice';
import {
  dueTasks,
  selectMyTasks,
  selectOnShift,
  serverToday,
} from '../driver/driverSelectors';
import { serverNow } from '../serverNow';
import type { RootState } from '../types';

export const SAMPLE_MS = 30_000;
export const SAMPLE_M = 50;
const PAUSE_AFTER_MS = 2 * HOUR_MS;

/** Also true when the device's clock was set back, which would otherwise silence the phone until it caught up. */
export const hasElapsed = (ms: number, since: number, now = Date.now()) =>
  Math.abs(now - since) >= ms;

export const worthKeeping = (fix: LocationFix, lastKept: LocationFix | null) =>
  !lastKept ||
  hasElapsed(SAMPLE_MS, lastKept.takenAt, fix.takenAt) ||
  haversineM(lastKept, fix) >= SAMPLE_M;

/** On shift, and by the driver's own word on this device. */
export const selectSharing = (state: RootState) =>
  state.shift.sharingAgreed && selectOnShift(state);

export function idlenessOf(state: RootState) {
  const idle =
    selectSharing(state) &&
    dueTasks(selectMyTasks(state), serverToday(state)).length === 0;
  const now = serverNow(state);
  const idleSince = idle ? Math.min(state.shift.idleSince ?? now, now) : null;
  return {
    idleSince,
    paused: idleSince !== null && now - idleSince >= PAUSE_AFTER_MS,
  };
}

export function selectSampling(state: RootState) {
  const { permission, paused } = state.shift;
  // Both phone systems would go on in the background without that permission, so the rule is kept here.
  const allowed =
    permission?.status === 'granted' ||
    (permission?.status === 'foreground-only' && selectForeground(state));
  return allowed && !paused && selectSharing(state);
}
