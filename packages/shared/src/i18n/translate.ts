// Messages are ICU MessageFormat, and their English text is their key in the catalogues.
import { IntlMessageFormat } from 'intl-messageformat';
import { currentLocale } from './currentLocale';
import {
  languageOf,
  type Language,
  type Locale,
  type TranslatedLanguage,
} from './locales';

export type Catalogue = Record<string, string>;

/** `context` tells apart messages that are alike only in English, such as the verb and the noun "Load". */
type Values = Record<string, string | number> & { context?: string };

/** A message whose reader is not known yet. It is worded when it is called. */
export type Words = () => string;

const catalogues: Partial<Record<Language, Catalogue>> = {};
const formats: Partial<Record<Locale, Map<string, IntlMessageFormat>>> = {};

export function addCatalogue(language: TranslatedLanguage, added: Catalogue) {
  catalogues[language] = { ...catalogues[language], ...added };
}

export const catalogueKey = (message: string, context?: string) =>
  context ? `${message} | ${context}` : message;

function formatOf(text: string, locale: Locale) {
  const parsed = (formats[locale] ??= new Map<string, IntlMessageFormat>());
  if (!parsed.has(text))
    parsed.set(
      text,
      new IntlMessageFormat(text, locale, {}, { ignoreTag: true })
    );
  return parsed.get(text)!;
}

/** The message in the current locale. */
export function t(message: string, values?: Values) {
  const locale = currentLocale();
  const key = catalogueKey(message, values?.context);
  const text = catalogues[languageOf(locale)]?.[key] || message;
  return values ? (formatOf(text, locale).format(values) as string) : text;
}

/** A zod rule's message, worded when the rule is broken. */
export const withError = (message: string, values?: Values) => ({
  // eslint-disable-next-line words/well-formed -- It is collected from the caller.
  error: () => t(message, values),
});
