// Permission, the watch and the on-shift service, against their libraries' result shapes.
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
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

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
  let stop;
  beforeEach(() => void (stop = location.watch(onFix, onFault)));
  afterEach(() => stop());

  it('passes on every valid fix, without an unknown speed', () => {
    const [send, , options] = Geolocation.watchPosition.mock.calls[0];
    const coords = {
      latitude: 1,
      longitude: 2,
      accuracy: 5,
      speed: -1,
      heading: -1,
    };
    send({ coords, timestamp: 1000.4 });
    send({ coords: { ...coords, accuracy: -1 }, timestamp: 2000 });
    expect(options.distanceFilter).toBe(0);
    expect(onFix.mock.calls).toEqual([
      [{ lat: 1, lng: 2, accuracyM: 5, speedMps: null, takenAt: 1000 }],
    ]);
  });

  it('starts again after a fault that no fix follows', () => {
    Geolocation.watchPosition.mock.calls[0][1]({
      code: 2,
      message: 'Location not available',
    });
    jest.advanceTimersByTime(30_000);
    expect(onFault).toHaveBeenCalledWith('unavailable');
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('goes on in the background, and starts afresh on return', async () => {
    await moveApp('background');
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    await moveApp('active');
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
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
});

it('ticks on the background timer until stopped', () => {
  const onTick = jest.fn();
  location.tick(30_000, onTick)();
  expect(BackgroundTimer.setInterval).toHaveBeenCalledWith(onTick, 30_000);
  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
});
