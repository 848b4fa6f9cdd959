// Keeps the dispatcher's screens for offline use, but only in a dispatcher's browser.
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import {
  DISPATCHER_FOLDER,
  DROP_DISPATCHER_CODE,
  KEEP_DISPATCHER_CODE,
} from './names';

declare const self: ServiceWorkerGlobalScope;

const CACHE = 'dispatcher';

export const isDispatcherCode = (url: string) =>
  url.includes(DISPATCHER_FOLDER);

/** Looks in every cache, because 1.0.0 kept it with the rest of the app. */
async function holdsDispatcherCode() {
  for (const name of await caches.keys()) {
    const requests = await (await caches.open(name)).keys();
    if (requests.some(({ url }) => isDispatcherCode(url))) return true;
  }
  return false;
}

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
      holdsDispatcherCode().then(kept => (kept ? work() : undefined))
    );

  registerRoute(
    ({ url }) => isDispatcherCode(url.pathname),
    new CacheFirst({ cacheName: CACHE })
  );
  self.addEventListener('message', event => {
    if (event.data === KEEP_DISPATCHER_CODE) event.waitUntil(storeMissing());
    if (event.data === DROP_DISPATCHER_CODE)
      event.waitUntil(caches.delete(CACHE));
  });
  self.addEventListener('install', ifKept(storeMissing));
  self.addEventListener('activate', ifKept(dropOutdated));
}
