// The catalogues, which all come with the phone app.
import type { Catalogue, TranslatedLanguage } from '@vanward/shared';
import sharedGerman from '@vanward/shared/locales/de.json';
import sharedSpanish from '@vanward/shared/locales/es.json';
import sharedFrench from '@vanward/shared/locales/fr.json';
import appGerman from '../../../locales/de.json';
import appSpanish from '../../../locales/es.json';
import appFrench from '../../../locales/fr.json';

const CATALOGUES: Record<TranslatedLanguage, Catalogue[]> = {
  de: [sharedGerman, appGerman],
  es: [sharedSpanish, appSpanish],
  fr: [sharedFrench, appFrench],
};

export const readCatalogues = (language: TranslatedLanguage) =>
  Promise.resolve(CATALOGUES[language]);
