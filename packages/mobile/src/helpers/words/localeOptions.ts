// The languages from which a member or a firm chooses. Null makes no choice.
import { LOCALE_NAMES, LOCALES, t, type Locale } from '@vanward/shared';

export const nameLocale = (locale: Locale | null) =>
  locale ? LOCALE_NAMES[locale] : t('Automatic');

/** `automatic` says what happens without a choice. */
export const localeOptions = (automatic: string) => [
  { value: null, label: nameLocale(null), detail: automatic },
  ...LOCALES.map(value => ({ value, label: nameLocale(value) })),
];
