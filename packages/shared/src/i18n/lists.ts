// Joining and sorting names as the current locale does.
import { perLocale } from './currentLocale';
import { t } from './translate';

/** "Driver: Ada". French puts a space before the colon too. */
export const labelled = (label: string, value = '') =>
  t('{label}: {value}', { label, value });

const conjunction = perLocale(locale => new Intl.ListFormat(locale));

/** "gas, heating and drains". */
export const formatList = (names: readonly string[]) =>
  conjunction().format(names);

const collator = perLocale(
  locale => new Intl.Collator(locale, { numeric: true })
);

/** "Van 2" comes before "Van 10". */
export const compareNames = (one: string, other: string) =>
  collator().compare(one, other);
