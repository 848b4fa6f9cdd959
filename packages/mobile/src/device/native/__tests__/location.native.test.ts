// Permission, the watch and the on-shift service, against stand-ins for their libraries.
import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { location } from '../location';
import { registerShiftService } from '../location/shiftService';
import { phone, SETTINGS_CHECK_MS } from './geolocationStandIn';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-background-timer', () => ({
  setInterval: jest.fn(() => 7),
  clearInterval: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () =>
  jest.requireActual('./geolocationStandIn')
);

const ios = Platform.OS === 'ios';
const { ANDROID, IOS } = PERMISSIONS;
const FOREGROUND = ios
  ? [IOS.LOCATION_WHEN_IN_USE]
  : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
const BACKGROUND = ios
  ? IOS.LOCATION_ALWAYS
  : ANDROID.ACCESS_BACKGROUND_LOCATION;

let statuses;
const grant = (...names) => names.forEach(name => (statuses[name] = 'granted'));
const appStateListeners = new Set();

async function moveApp(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  statuses = {};
  check.mockImplementation(async name => statuses[name] ?? 'denied');
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('permission', () => {
  it('tells not asked from refused', async () => {
    expect((await location.checkPermission()).status).toBe('not-asked');
    requestMultiple.mockImplementationOnce(
      async () => (statuses[IOS.LOCATION_WHEN_IN_USE] = 'blocked')
    );
    expect((await location.requestForeground()).status).toBe('denied');
  });

  it('asks for foreground and background apart', async () => {
    requestMultiple.mockImplementationOnce(async names => grant(...names));
    request.mockImplementationOnce(async name => grant(name));
    expect((await location.requestForeground()).status).toBe('foreground-only');
    expect((await location.requestBackground()).status).toBe('granted');

    expect(requestMultiple).toHaveBeenCalledWith(FOREGROUND);
    expect(request).toHaveBeenCalledWith(BACKGROUND);
  });

  it('notices approximate location, and a system with no background permission', async () => {
    grant(FOREGROUND.at(-1));
    statuses[BACKGROUND] = ios ? 'granted' : 'unavailable';
    checkLocationAccuracy.mockResolvedValueOnce('reduced');
    expect(await location.checkPermission()).toEqual({
      status: 'granted',
      approximate: true,
    });
  });
});

describe('the watch', () => {
  const onFix = jest.fn();
  const onFault = jest.fn();
  const coords = { latitude: 1, longitude: 2, accuracy: 5, speed: -1 };
  const position = { coords, timestamp: 1000.4 };
  const finishStarting = () => jest.advanceTimersByTime(SETTINGS_CHECK_MS);
  let stop;
  beforeEach(() => void (stop = location.watch(onFix, onFault)));
  afterEach(() => {
    stop();
    jest.runAllTimers();
    expect(phone.nativeListeners.size).toBe(0);
  });

  it('passes on every valid fix, without an unknown speed', () => {
    finishStarting();
    phone.emitFix(position);
    phone.emitFix({ coords: { ...coords, accuracy: -1 }, timestamp: 2000 });
    expect(Geolocation.watchPosition.mock.calls[0][2].distanceFilter).toBe(0);
    expect(onFix.mock.calls).toEqual([
      [{ lat: 1, lng: 2, accuracyM: 5, speedMps: null, takenAt: 1000 }],
    ]);
  });

  it('leaves no listener behind when it is stopped while still starting', async () => {
    await moveApp('active');
    stop();
    stop = location.watch(onFix, onFault);
    stop();
    finishStarting();
    phone.emitFix(position);
    expect(phone.nativeListeners.size).toBe(0);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports that location is switched off, and recovers once it is on', () => {
    phone.locationOn = false;
    finishStarting();
    expect(onFault).toHaveBeenCalledWith('unavailable');
    phone.locationOn = true;
    jest.advanceTimersByTime(30_000);
    finishStarting();
    phone.emitFix(position);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('goes on in the background, and starts afresh on return', async () => {
    finishStarting();
    await moveApp('background');
    phone.emitFix(position);
    await moveApp('active');
    finishStarting();
    phone.emitFix(position);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
    expect(onFix).toHaveBeenCalledTimes(2);
  });
});

describe('the on-shift service', () => {
  const notice = { title: 'On shift', body: 'Next: Sample parcel' };
  afterEach(() => location.stopRunning());

  it('never starts without permission', async () => {
    await location.keepRunning(notice);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('waits for the foreground to start, then changes its text anywhere', async () => {
    registerShiftService();
    grant(...FOREGROUND, BACKGROUND);
    await moveApp('background');
    await location.keepRunning(notice);
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    await moveApp('active');
    await moveApp('background');
    await location.keepRunning({ ...notice });
    await location.keepRunning({ ...notice, body: 'No more stops' });
    expect(notifee.displayNotification.mock.calls.flat()).toMatchObject([
      { body: notice.body, android: { asForegroundService: true } },
      { body: 'No more stops' },
    ]);

    await location.stopRunning();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('tries again after a refusal, and is stopped though its start answers late', async () => {
    grant(...FOREGROUND, BACKGROUND);
    notifee.displayNotification
      .mockRejectedValueOnce(new Error('Not allowed to start'))
      .mockImplementationOnce(() => new Promise(done => setTimeout(done, 500)));
    await expect(location.keepRunning(notice)).rejects.toThrow('Not allowed');

    void location.keepRunning(notice);
    await jest.advanceTimersByTimeAsync(100);
    void location.stopRunning();
    await jest.advanceTimersByTimeAsync(100);
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(300);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});

it('ticks on the background timer until stopped', () => {
  const onTick = jest.fn();
  location.tick(30_000, onTick)();
  expect(BackgroundTimer.setInterval).toHaveBeenCalledWith(onTick, 30_000);
  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
});
