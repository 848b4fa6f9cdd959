// Brings the app to the front when its notice is pressed, at the task that the notice names.
import type { NoticeData } from '../../src/device/browser/notices';

declare const self: ServiceWorkerGlobalScope;

async function openApp(data: NoticeData) {
  const pages = await self.clients.matchAll({ type: 'window' });
  const page = pages.find(({ url }) => !url.includes('/track/'));
  if (!page)
    return self.clients.openWindow(data.taskId ? `/stops/${data.taskId}` : '/');
  // Loading the address instead would cost a half-drawn signature.
  page.postMessage(data);
  return page.focus();
}

export function openPressedNotices() {
  self.addEventListener('notificationclick', event => {
    event.notification.close();
    event.waitUntil(openApp(event.notification.data));
  });
}
