// The locales that Vanward speaks. The language gives the words, and the region the dates, clock and numbers.
/* eslint-disable words/untranslated -- People look for their language by its own name. */

/** Each is named in its own language. The first of a language stands in for its other regions. */
export const LOCALE_NAMES = {
  'en-GB': 'English (United Kingdom)',
  'en-US': 'English (United States)',
  'en-AU': 'English (Australia)',
  'en-CA': 'English (Canada)',
  'en-IN': 'English (India)',
  'de-DE': 'Deutsch (Deutschland)',
  'de-AT': 'Deutsch (Österreich)',
  'de-CH': 'Deutsch (Schweiz)',
  'es-ES': 'Español (España)',
  'es-AR': 'Español (Argentina)',
  'es-CO': 'Español (Colombia)',
  'es-MX': 'Español (México)',
  'es-US': 'Español (Estados Unidos)',
  'fr-FR': 'Français (France)',
  'fr-CA': 'Français (Canada)',
  'fr-CH': 'Français (Suisse)',
};

export type Locale = keyof typeof LOCALE_NAMES;
export const LOCALES = Object.keys(LOCALE_NAMES) as Locale[];
export const DEFAULT_LOCALE: Locale = 'en-GB';

/** The source is in English, which needs no catalogue. */
export const TRANSLATED_LANGUAGES = ['de', 'es', 'fr'] as const;
export type TranslatedLanguage = (typeof TRANSLATED_LANGUAGES)[number];
export type Language = 'en' | TranslatedLanguage;

export const languageOf = (locale: Locale) => locale.slice(0, 2) as Language;

function nearestLocale(tag: string) {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  const regions = LOCALES.filter(locale => languageOf(locale) === language);
  return (
    regions.find(locale => subtags.includes(locale.slice(3).toLowerCase())) ??
    regions[0]
  );
}

/** Takes language tags, most wanted first. Null if we speak none of them. */
export const matchLocale = (tags: readonly string[]): Locale | null =>
  tags.map(nearestLocale).find(Boolean) ?? null;
