// Hand-offs from the page to the maps app, the dialler and the clipboard.
import { directionsUrl } from '../common/linkUrls';
import type { Links } from '../types';

/** A page is never told whether an app took the link. */
function openApp(url: string) {
  window.open(url, '_self');
  return Promise.resolve(true);
}

async function copy(text: string) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}

export const links: Links = {
  navigate: destination =>
    openApp(
      // eslint-disable-next-line words/untranslated -- The browser's name for it.
      directionsUrl(destination, navigator.userAgent.includes('Mac OS X'))
    ),
  call: dialled => openApp(`tel:${dialled}`),
  copy,
};
