// Gives the polyfills a locale's dates, lists and names. Loading every locale at the start would take seconds.
import { languageOf, type Language, type Locale } from '@vanward/shared';

// Metro needs each path written out. A language's own file is that of its main region.
const LOADERS: Record<Locale, () => Promise<unknown>[]> = {
  'en-GB': () => [
    import('@formatjs/intl-datetimeformat/locale-data/en-GB.js'),
    import('@formatjs/intl-listformat/locale-data/en-GB.js'),
  ],
  'en-US': () => [
    import('@formatjs/intl-datetimeformat/locale-data/en.js'),
    import('@formatjs/intl-listformat/locale-data/en.js'),
  ],
  'en-AU': () => [
    import('@formatjs/intl-datetimeformat/locale-data/en-AU.js'),
    import('@formatjs/intl-listformat/locale-data/en-AU.js'),
  ],
  'en-CA': () => [
    import('@formatjs/intl-datetimeformat/locale-data/en-CA.js'),
    import('@formatjs/intl-listformat/locale-data/en-CA.js'),
  ],
  'en-IN': () => [
    import('@formatjs/intl-datetimeformat/locale-data/en-IN.js'),
    import('@formatjs/intl-listformat/locale-data/en-IN.js'),
  ],
  'de-DE': () => [
    import('@formatjs/intl-datetimeformat/locale-data/de.js'),
    import('@formatjs/intl-listformat/locale-data/de.js'),
  ],
  'de-AT': () => [
    import('@formatjs/intl-datetimeformat/locale-data/de-AT.js'),
    import('@formatjs/intl-listformat/locale-data/de-AT.js'),
  ],
  'de-CH': () => [
    import('@formatjs/intl-datetimeformat/locale-data/de-CH.js'),
    import('@formatjs/intl-listformat/locale-data/de-CH.js'),
  ],
  'es-ES': () => [
    import('@formatjs/intl-datetimeformat/locale-data/es.js'),
    import('@formatjs/intl-listformat/locale-data/es.js'),
  ],
  'es-AR': () => [
    import('@formatjs/intl-datetimeformat/locale-data/es-AR.js'),
    import('@formatjs/intl-listformat/locale-data/es-AR.js'),
  ],
  'es-CO': () => [
    import('@formatjs/intl-datetimeformat/locale-data/es-CO.js'),
    import('@formatjs/intl-listformat/locale-data/es-CO.js'),
  ],
  'es-MX': () => [
    import('@formatjs/intl-datetimeformat/locale-data/es-MX.js'),
    import('@formatjs/intl-listformat/locale-data/es-MX.js'),
  ],
  'es-US': () => [
    import('@formatjs/intl-datetimeformat/locale-data/es-US.js'),
    import('@formatjs/intl-listformat/locale-data/es-US.js'),
  ],
  'fr-FR': () => [
    import('@formatjs/intl-datetimeformat/locale-data/fr.js'),
    import('@formatjs/intl-listformat/locale-data/fr.js'),
  ],
  'fr-CA': () => [
    import('@formatjs/intl-datetimeformat/locale-data/fr-CA.js'),
    import('@formatjs/intl-listformat/locale-data/fr-CA.js'),
  ],
  'fr-CH': () => [
    import('@formatjs/intl-datetimeformat/locale-data/fr-CH.js'),
    import('@formatjs/intl-listformat/locale-data/fr-CH.js'),
  ],
};

/** Of countries and currencies. */
const NAME_LOADERS: Record<Language, () => Promise<unknown>> = {
  en: () => import('@formatjs/intl-displaynames/locale-data/en.js'),
  de: () => import('@formatjs/intl-displaynames/locale-data/de.js'),
  es: () => import('@formatjs/intl-displaynames/locale-data/es.js'),
  fr: () => import('@formatjs/intl-displaynames/locale-data/fr.js'),
};

export async function loadFormats(locale: Locale) {
  await Promise.all([...LOADERS[locale](), NAME_LOADERS[languageOf(locale)]()]);
}
