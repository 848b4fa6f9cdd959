// Location permission, checked and asked for in each system's own terms.
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationPermission } from '../../types';
import { storage } from '../storage';

const { ANDROID, IOS } = PERMISSIONS;

// Android answers "denied" both before the question and after a refusal.
const ASKED_KEY = 'device:location-asked';

async function checkIos(): Promise<LocationPermission> {
  const foreground = await check(IOS.LOCATION_WHEN_IN_USE);
  if (foreground !== 'granted') {
    return {
      status: foreground === 'denied' ? 'not-asked' : 'denied',
      approximate: false,
    };
  }
  const background = await check(IOS.LOCATION_ALWAYS);
  return {
    status: background === 'granted' ? 'granted' : 'foreground-only',
    approximate: (await checkLocationAccuracy()) === 'reduced',
  };
}

async function checkAndroid(): Promise<LocationPermission> {
  const fine = await check(ANDROID.ACCESS_FINE_LOCATION);
  const coarse = await check(ANDROID.ACCESS_COARSE_LOCATION);
  if (fine !== 'granted' && coarse !== 'granted') {
    const asked = await storage.getItem(ASKED_KEY);
    return { status: asked ? 'denied' : 'not-asked', approximate: false };
  }
  // Before Android 10 there is no separate background permission.
  const background = await check(ANDROID.ACCESS_BACKGROUND_LOCATION);
  const always = background === 'granted' || background === 'unavailable';
  return {
    status: always ? 'granted' : 'foreground-only',
    approximate: fine !== 'granted',
  };
}

const system =
  Platform.OS === 'ios'
    ? {
        check: checkIos,
        foreground: [IOS.LOCATION_WHEN_IN_USE],
        background: IOS.LOCATION_ALWAYS,
      }
    : {
        check: checkAndroid,
        foreground: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
        background: ANDROID.ACCESS_BACKGROUND_LOCATION,
      };

export const checkPermission = system.check;

export async function requestForeground() {
  await requestMultiple(system.foreground);
  // A full disk must not keep a driver from starting a shift.
  await storage.setItem(ASKED_KEY, 'asked').catch(() => undefined);
  return checkPermission();
}

export async function requestBackground() {
  await request(system.background);
  return checkPermission();
}
