// Keeps the dispatcher's screens and each language for offline use, but only in a browser that needs them.
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { DISPATCHER_FOLDER, type PartsMessage } from './names';

declare const self: ServiceWorkerGlobalScope;

const CATALOGUE = /assets\/([a-z]{2})-[\w-]+\.json$/;

/** A part's name is also that of its cache. Nothing for a file that everyone needs. */
export const partOf = (url: string) =>
  url.includes(DISPATCHER_FOLDER) ? 'dispatcher' : CATALOGUE.exec(url)?.[1];

/** Looks in every cache, because 1.0.0 kept the dispatcher's screens with the rest of the app. */
async function isKept(part: string) {
  for (const name of await caches.keys()) {
    const requests = await (await caches.open(name)).keys();
    if (requests.some(({ url }) => partOf(url) === part)) return true;
  }
  return false;
}

/** A page of release 1 names no language, and its successor may take over while there is no network. */
const isLikelyLanguage = (part: string) =>
  !!self.registration.active && self.navigator.language.startsWith(part);

function keepPart(part: string, files: string[]) {
  async function storeMissing() {
    const cache = await caches.open(part);
    await Promise.all(
      files.map(async file => (await cache.match(file)) ?? cache.add(file))
    );
  }

  async function dropOutdated() {
    const cache = await caches.open(part);
    for (const { url } of await cache.keys())
      if (!files.some(file => url.endsWith(file))) await cache.delete(url);
  }

  const ifKept = (work: () => Promise<void>) => (event: ExtendableEvent) =>
    event.waitUntil(isKept(part).then(kept => (kept ? work() : undefined)));

  registerRoute(
    ({ url }) => partOf(url.pathname) === part,
    new CacheFirst({ cacheName: part })
  );
  self.addEventListener('message', event => {
    const { neededParts } = event.data as Partial<PartsMessage>;
    if (neededParts)
      event.waitUntil(
        neededParts.includes(part) ? storeMissing() : caches.delete(part)
      );
  });
  self.addEventListener('install', event =>
    isLikelyLanguage(part)
      ? event.waitUntil(storeMissing())
      : ifKept(storeMissing)(event)
  );
  self.addEventListener('activate', ifKept(dropOutdated));
}

/** Takes this release's files. Those of a part are named after their content. */
export function keepOptionalParts(files: string[]) {
  for (const part of new Set(files.map(partOf)))
    if (part)
      keepPart(
        part,
        files.filter(file => partOf(file) === part)
      );
}
