// Joining and sorting names as the current locale does.
import { perLocale } from './currentLocale';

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
