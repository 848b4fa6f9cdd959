// System notices through Notifee.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '@vanward/shared';
import type { Notice, Notices } from '../types';

export const ANDROID_NOTICE = {
  smallIcon: 'ic_notice',
  // Without it, a press does not open the app.
  pressAction: { id: 'default' },
};

const escapeHtml = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** On Android, Notifee reads titles and bodies as HTML. */
export const noticeText = ({ title, body }: Pick<Notice, 'title' | 'body'>) =>
  Platform.OS === 'android'
    ? { title: escapeHtml(title), body: escapeHtml(body) }
    : { title, body };

const pressListeners = new Set<(taskId: string) => void>();

// A press that launches the app arrives before any screen is listening.
let unheardTaskId: string | null = null;

function handleEvent({ type, detail }: Event) {
  const taskId = detail.notification?.data?.taskId;
  if (type !== EventType.PRESS || typeof taskId !== 'string') return;
  if (pressListeners.size === 0) unheardTaskId = taskId;
  pressListeners.forEach(listener => listener(taskId));
}

/** Call it once, outside any component. */
export function registerNoticeEvents() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
}

export const notices: Notices = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async show({ id, title, body, taskId }) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
    const channelId = await notifee.createChannel({
      id: 'route',
      name: t('Route changes'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      ...noticeText({ title, body }),
      data: taskId ? { taskId } : {},
      android: { ...ANDROID_NOTICE, channelId },
      ios: { sound: 'default' },
    });
  },

  onPress(listener) {
    pressListeners.add(listener);
    if (unheardTaskId) listener(unheardTaskId);
    unheardTaskId = null;
    return () => void pressListeners.delete(listener);
  },
};
