// Location on a phone, in the foreground and the background.
import { Linking, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import { openSettings } from 'react-native-permissions';
import type { LocationService } from '../../types';
import {
  checkPermission,
  requestBackground,
  requestForeground,
} from './permission';
import { setShiftNotice } from './shiftService';
import { watch } from './watch';

const android = Platform.OS === 'android';

export const location: LocationService = {
  worksInBackground: true,
  // Android's foreground service goes on, while iOS suspends an app that takes no fixes.
  runsWithoutWatch: android,
  checkPermission,
  requestForeground,
  requestBackground,
  openSettings: () => openSettings('application'),
  openLocationSwitch: android
    ? () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : undefined,
  watch,

  tick(intervalMs, onTick) {
    const id = BackgroundTimer.setInterval(onTick, intervalMs);
    return () => BackgroundTimer.clearInterval(id);
  },

  keepRunning: setShiftNotice,
  stopRunning: () => setShiftNotice(null),
};
