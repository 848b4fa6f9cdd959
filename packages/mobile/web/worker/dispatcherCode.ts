// Keeps the dispatcher's screens for offline use, but only in a browser that a dispatcher has used.
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { DISPATCHER_FOLDER, KEEP_DISPATCHER_CODE } from './names';

declare const self: ServiceWorkerGlobalScope;

const CACHE = 'dispatcher';

export const isDispatcherCode = (url: string) =>
  url.includes(DISPATCHER_FOLDER);

/** Takes this release's files, each of which is named after its content. */
export function keepDispatcherCode(files: string[]) {
  async function storeMissing() {
    const cache = await caches.open(CACHE);
    await Promise.all(
      files.map(async file => (await cache.match(file)) ?? cache.add(file))
    );
  }

  async function dropOutdated() {
    const cache = await caches.open(CACHE);
    for (const { url } of await cache.keys())
      if (!files.some(file => url.endsWith(file))) await cache.delete(url);
  }

  const ifKept = (work: () => Promise<void>) => (event: ExtendableEvent) =>
    event.waitUntil(
      caches.has(CACHE).then(kept => (kept ? work() : undefined))
    );

  registerRoute(
    ({ url }) => isDispatcherCode(url.pathname),
    new CacheFirst({ cacheName: CACHE })
  );
  self.addEventListener('message', event => {
    if (event.data === KEEP_DISPATCHER_CODE) event.waitUntil(storeMissing());
  });
  self.addEventListener('install', ifKept(storeMissing));
  self.addEventListener('activate', ifKept(dropOutdated));
}
