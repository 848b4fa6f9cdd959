// Tells the server how this phone is doing, so that a dispatcher can tell why a van went quiet.
import {
  diagnosticsApi,
  MINUTE_MS,
  storableText,
  toIso,
  type DiagnosticsReport,
} from '@vanward/shared';
import type { DeviceInfo, LocationPermission } from '../../device/types';
import { selectClockOffset } from '../connectionSlice';
import { shiftTicked } from '../driver/driverEvents';
import type { DriverSession } from '../driver/driverSession';
import { changesReceived, screenFailed } from '../events';
import { selectUnsentWork } from '../outbox/outboxSelectors';
import type { RootState } from '../types';
import { hasElapsed, selectSharing } from './sampling';
import { faultNoted, faultsReported, shiftSlice } from './shiftSlice';

const ROUTINE_MS = 5 * MINUTE_MS;

const PERMISSIONS = {
  granted: 'granted',
  'foreground-only': 'foreground_only',
  denied: 'denied',
  'not-asked': 'not_asked',
} as const;

/** An error's text can hold anything, and the server takes only what it can store. */
const storable = (text: string, length: number) =>
  storableText(text.slice(0, length));

const selectStatus = ({ shift }: RootState) => shift.permission?.status;
const selectUnsentCount = (state: RootState) =>
  selectUnsentWork(state).filter(({ kind }) => kind !== 'shift').length;

function selectLocationState(
  state: RootState
): DiagnosticsReport['locationState'] {
  if (!selectSharing(state)) return 'off';
  if (state.shift.paused) return 'paused';
  return state.shift.noPosition ? 'no_position' : 'on';
}

const reportOf = (
  state: RootState,
  info: DeviceInfo,
  status: LocationPermission['status']
): DiagnosticsReport => ({
  appVersion: storable(info.appVersion, 40),
  device: storable(`${info.model}, ${info.os}`, 200),
  locationPermission: PERMISSIONS[status],
  locationState: selectLocationState(state),
  batteryLevel: info.batteryLevel,
  unsentCount: selectUnsentCount(state),
  errors: state.shift.faults.map(({ message, notedAt }) => ({
    at: toIso(notedAt + selectClockOffset(state)),
    message: storable(message, 500),
  })),
});

export function reportDiagnostics({
  device,
  dispatch,
  getState,
  http,
  slices,
  signal,
  untilEnd,
  onChange,
  onEvent,
  startRetryLoop,
}: DriverSession) {
  let last: { report: DiagnosticsReport; sentAt: number } | undefined;

  function isDue(state: RootState, status: LocationPermission['status']) {
    if (last?.report.locationPermission !== PERMISSIONS[status]) return true;
    if (last.report.locationState !== selectLocationState(state)) return true;
    const unsent = selectUnsentCount(state);
    if (last.report.unsentCount > 0 && unsent === 0) return true;
    const troubled =
      state.shift.faults.length > 0 || unsent !== last.report.unsentCount;
    return hasElapsed(troubled ? MINUTE_MS : ROUTINE_MS, last.sentAt);
  }

  const loop = startRetryLoop(async () => {
    const granted = selectStatus(getState());
    // All that a browser can grant is still location only while the page is in view.
    const status =
      granted === 'granted' && !device.location.worksInBackground
        ? 'foreground-only'
        : granted;
    if (!status || !isDue(getState(), status)) return false;
    const info = await device.readInfo();
    if (signal.aborted) return false;
    const state = getState();
    const report = reportOf(state, info, status);
    await http.call(diagnosticsApi.report, { body: report });
    last = { report, sentAt: Date.now() };
    dispatch(faultsReported(state.shift.faults));
    return true;
  });

  onEvent(screenFailed, ({ payload }) =>
    dispatch(faultNoted(`A screen failed: ${payload}`))
  );
  untilEnd(
    device.uncaughtErrors.subscribe(async error => {
      dispatch(faultNoted(`The app failed: ${String(error)}`));
      await Promise.allSettled([slices.saved(shiftSlice)]);
    })
  );
  onEvent(shiftTicked, loop.runUnlessFailing);
  onEvent(changesReceived, loop.runUnlessFailing);
  onChange(selectStatus, loop.runUnlessFailing);
  // iOS suspends the app moments after sampling pauses, so that is reported at once.
  onChange(selectLocationState, loop.runNow);
  onChange(selectUnsentCount, count => count === 0 && loop.runUnlessFailing());
}
