// Fetches one language's catalogues. They are not imported, as a page never tries a failed import again.
import type { Catalogue, TranslatedLanguage } from '@vanward/shared';
import sharedGerman from '@vanward/shared/locales/de.json?url';
import sharedSpanish from '@vanward/shared/locales/es.json?url';
import sharedFrench from '@vanward/shared/locales/fr.json?url';
import appGerman from '../../../locales/de.json?url';
import appSpanish from '../../../locales/es.json?url';
import appFrench from '../../../locales/fr.json?url';

const URLS = {
  de: [sharedGerman, appGerman],
  es: [sharedSpanish, appSpanish],
  fr: [sharedFrench, appFrench],
};

/** The app's first screen waits for them. */
const TIMEOUT_MS = 10_000;

async function fetchCatalogue(url: string) {
  const answer = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!answer.ok) throw new Error(`${url} answered ${answer.status}.`);
  return (await answer.json()) as Catalogue;
}

export const readCatalogues = (language: TranslatedLanguage) =>
  Promise.all(URLS[language].map(fetchCatalogue));
