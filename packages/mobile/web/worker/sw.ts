// The service worker, which keeps the app on the device so that it opens without a network.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { keepOptionalParts, partOf } from './optionalParts';
import { openPressedNotices } from './pressedNotices';

declare const self: ServiceWorkerGlobalScope;

const files = self.__WB_MANIFEST.map(file =>
  typeof file === 'string' ? { url: file } : file
);

precacheAndRoute(files.filter(({ url }) => !partOf(url)));
keepOptionalParts(files.map(({ url }) => url));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), {
    denylist: [/^\/api\//],
  })
);
openPressedNotices();

clientsClaim();
// The page sends this when its user accepts a new release.
self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
