// System notices through the Notification API.
import { createListeners } from '../common/listeners';
import type { Notices } from '../types';

const presses = createListeners<string>();

// Safari on an iPhone has the API only once the app is on the home screen.
const supported = () => 'Notification' in window;

export const notices: Notices = {
  requestPermission: async () =>
    supported() && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, taskId }) {
    if (!supported() || Notification.permission !== 'granted') return;
    const options = { body, tag: id };
    try {
      new Notification(title, options).onclick = () => {
        window.focus();
        if (taskId) presses.emit(taskId);
      };
    } catch {
      // Phones' browsers allow notices only through the service worker.
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(title, options);
    }
  },

  onPress: presses.add,
};
