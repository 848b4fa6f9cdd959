// Gets what a locale needs before the app can speak it.
import {
  addCatalogue,
  languageOf,
  type Locale,
  type TranslatedLanguage,
} from '@vanward/shared';
import type { Device } from '../../device/types';

const loaded = new Set<TranslatedLanguage>();

async function load(locale: Locale, device: Device) {
  await device.loadFormats?.(locale);
  const language = languageOf(locale);
  if (language === 'en' || loaded.has(language)) return;
  for (const catalogue of await device.readCatalogues(language))
    addCatalogue(language, catalogue);
  loaded.add(language);
}

/** False if it cannot be had just now. */
export const loadLocale = (locale: Locale, device: Device) =>
  load(locale, device).then(
    () => true,
    () => false
  );
