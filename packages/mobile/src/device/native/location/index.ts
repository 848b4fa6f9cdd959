// Location on a phone, in the foreground and the background.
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

export const location: LocationService = {
  worksInBackground: true,
  checkPermission,
  requestForeground,
  requestBackground,
  openSettings: () => openSettings('application'),
  watch,

  tick(intervalMs, onTick) {
    const id = BackgroundTimer.setInterval(onTick, intervalMs);
    return () => BackgroundTimer.clearInterval(id);
  },

  keepRunning: setShiftNotice,
  stopRunning: () => setShiftNotice(null),
};
