// The on-shift notification, which on Android is the foreground service that keeps fixes coming.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import { t } from '@vanward/shared';
import type { ShiftNotice } from '../../types';
import { ANDROID_NOTICE, noticeText } from '../notices';
import { checkPermission } from './permission';

const NOTICE_ID = 'shift';

let wanted: ShiftNotice | null = null;
let shown: ShiftNotice | null = null;
let lastChange = Promise.resolve();

async function show(notice: ShiftNotice) {
  const channelId = await notifee.createChannel({
    id: NOTICE_ID,
    name: t('On shift'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTICE_ID,
    ...noticeText(notice),
    android: {
      ...ANDROID_NOTICE,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        banner: false,
        sound: false,
        list: true,
      },
    },
  });
  shown = notice;
}

async function hide() {
  if (shown) await notifee.stopForegroundService();
  await notifee.cancelNotification(NOTICE_ID);
  shown = null;
}

async function applyWanted() {
  const notice = wanted;
  // Android kills an app that starts the service without permission, or from the background.
  if (!notice || (await checkPermission()).status !== 'granted') return hide();
  if (!shown && AppState.currentState !== 'active') return;
  if (notice.title !== shown?.title || notice.body !== shown.body)
    await show(notice);
}

/** One change at a time, so that a slow start cannot overtake the stop after it. */
export function setShiftNotice(notice: ShiftNotice | null) {
  wanted = notice;
  lastChange = lastChange.then(applyWanted, applyWanted);
  return lastChange;
}

/** Call it once, outside any component. */
export function registerShiftService() {
  // The service runs for as long as this promise is pending, or until it is stopped.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  AppState.addEventListener('change', state => {
    if (state === 'active' && wanted) void setShiftNotice(wanted);
  });
}
