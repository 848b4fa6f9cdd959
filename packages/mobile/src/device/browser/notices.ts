// System notices through the Notification API.
import { createListeners } from '../common/listeners';
import type { Notice, Notices } from '../types';

/** Rides on a notice, and comes back from the service worker when that is pressed. */
export type NoticeData = Pick<Notice, 'taskId'>;

const presses = createListeners<string>();
const handlePress = ({ taskId }: NoticeData) => taskId && presses.emit(taskId);

// A page on plain HTTP has no service worker.
navigator.serviceWorker?.addEventListener('message', ({ data }) =>
  handlePress(data)
);

// Safari on an iPhone has the API only once the app is on the home screen.
// eslint-disable-next-line words/untranslated -- The browser's name for it.
const supported = () => 'Notification' in window;

export const notices: Notices = {
  requestPermission: async () =>
    supported() && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, taskId }) {
    if (!supported() || Notification.permission !== 'granted') return;
    const data: NoticeData = { taskId };
    // Without `renotify`, a notice that replaces another is silent.
    const options = { body, data, tag: id, renotify: true, icon: '/icon.png' };
    try {
      new Notification(title, options).onclick = () => {
        window.focus();
        handlePress(data);
      };
    } catch {
      // Phones' browsers allow notices only through the service worker.
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(title, options);
    }
  },

  onPress: presses.add,
};
