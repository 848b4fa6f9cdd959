// Storage, secrets, connectivity, notices, links and diagnostics on a phone.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import Phone from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import { connectivity } from '../connectivity';
import { readInfo } from '../info';
import { languages } from '../languages';
import { links } from '../links';
import { notices, registerNoticeEvents } from '../notices';
import { secrets, storage } from '../storage';
import { uncaughtErrors } from '../uncaughtErrors';
import { createAsyncStorage, rows } from './asyncStorageStandIn';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./asyncStorageStandIn')
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock'
  )
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest')
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async (_name, _value, { service, storage }) => ({
    service,
    storage,
  })),
  getGenericPassword: jest.fn(async ({ service }) => ({
    service,
    username: 'session',
    password: 'token',
  })),
  resetGenericPassword: jest.fn(async () => true),
}));

const ios = Platform.OS === 'ios';
const [netInfoSettings] = NetInfo.configure.mock.calls[0];

it('rejects a write that did not reach the disk', async () => {
  await storage.setItem('outbox', 'kept');
  createAsyncStorage().setMany.mockRejectedValueOnce(
    new Error('database or disk is full')
  );
  await expect(storage.setItem('outbox', 'lost')).rejects.toMatchObject({
    code: 'disk-full',
  });
  expect(await storage.getItem('outbox')).toBe('kept');
  expect(await storage.keys('out')).toEqual(['outbox']);
});

it('keeps a value too long for one row, and leaves none of it behind', async () => {
  const week = `x${'🚐'.repeat(900_000)}`;
  const bytesStored = () => Buffer.concat([...rows.values()]).length;
  rows.set('live', Buffer.from(week));
  await expect(storage.getItem('live')).rejects.toThrow('too big');

  await storage.setItem('live', week);
  expect((await storage.getItem('live')) === week).toBe(true);
  await storage.setItem('live', 'empty');
  expect(await storage.getItem('live')).toBe('empty');
  expect(bytesStored()).toBeLessThan(100);

  await storage.setItem('live', week);
  await storage.removeItem('live');
  expect(bytesStored()).toBeLessThan(100);
});

it('keeps a secret readable on a locked phone, but not across a reinstall', async () => {
  expect(await secrets.getItem('session')).toBeNull();
  await secrets.setItem('session', 'token');
  expect(Keychain.setGenericPassword.mock.calls[0][2].accessible).toMatch(
    'AfterFirstUnlock'
  );
  expect(await secrets.getItem('session')).toBe('token');

  Keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await secrets.getItem('session')).toBeNull();
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secrets.setItem('session', 'token')).rejects.toThrow(
    'could not save'
  );
});

it('probes no other host, and takes an unknown network as online', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  for (const isConnected of [null, false, true]) {
    NetInfo.addEventListener.mock.calls[0][0]({
      isConnected,
      isInternetReachable: false,
    });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

it('shows a notice as plain text with a sound, and only with permission', async () => {
  const notice = { id: '1', title: 'New task', body: 'Nuts & <b>bolts' };
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await notices.show(notice);
  await notices.show(notice);
  expect(notifee.displayNotification.mock.calls.flat()).toMatchObject([
    {
      body: ios ? notice.body : 'Nuts &amp; &lt;b>bolts',
      ios: { sound: 'default' },
    },
  ]);
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ importance: AndroidImportance.HIGH })
  );
});

it('keeps the press that launched the app for the first listener', async () => {
  registerNoticeEvents();
  await notifee.onBackgroundEvent.mock.calls[0][0]({
    type: EventType.PRESS,
    detail: { notification: { data: { taskId: '7' } } },
  });
  const listener = jest.fn();
  notices.onPress(listener)();
  notices.onPress(listener)();
  expect(listener.mock.calls).toEqual([['7']]);
});

it('hands off to other apps, and says when none takes over', async () => {
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No Activity found'));

  expect(await links.navigate({ lat: 51.5, lng: -0.1 })).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(
    ios
      ? 'maps://?daddr=51.500000,-0.100000&dirflg=d'
      : 'geo:0,0?q=51.500000,-0.100000'
  );
  expect(await links.call('020 7946 0000')).toBe(false);
});

it.each([
  [{ batteryLevel: -1, batteryState: 'unknown' }, { batteryLevel: null }],
  [{ batteryLevel: 0.4, batteryState: 'unplugged' }, { batteryLevel: 0.4 }],
])('reads the power state %j', async (power, expected) => {
  Phone.getPowerState.mockResolvedValueOnce(power);
  expect(await readInfo()).toMatchObject(expected);
});

it('lets a fatal error be saved before it ends the app', async () => {
  const heard: string[] = [];
  const ended = new Promise(resolve =>
    ErrorUtils.setGlobalHandler((_, fatal) => resolve([...heard, fatal]))
  );
  const stop = uncaughtErrors.subscribe(async error => {
    await storage.setItem('fault', String(error));
    heard.push(String(error));
  });
  ErrorUtils.getGlobalHandler()(new Error('Broken'), true);

  expect(await ended).toEqual(['Error: Broken', true]);
  stop();
});

it('gives the languages of the phone, most wanted first', () => {
  getLocales.mockReturnValueOnce([
    { languageTag: 'pl-PL', languageCode: 'pl', countryCode: 'PL' },
    { languageTag: 'de-AT', languageCode: 'de', countryCode: 'AT' },
  ]);
  expect(languages()).toEqual(['pl-PL', 'de-AT']);
});
