import { expect, test } from 'vitest';
import de from '../../../locales/de.json';
import es from '../../../locales/es.json';
import fr from '../../../locales/fr.json';
import { inLocale } from '../../i18n/currentLocale';
import { addCatalogue } from '../../i18n/translate';
import {
  describeFailReason,
  failReasonsOf,
  storedFailReason,
} from '../door/failReasons';

addCatalogue('de', de);
addCatalogue('es', es);
addCatalogue('fr', fr);

const firm = { failReasons: [] };
const everyReason = () =>
  failReasonsOf(firm).flatMap(({ label }) => [label, `${label}: 2 × 10 min`]);

test.each(['de-DE', 'es-MX', 'fr-CA'] as const)(
  'a usual reason given in %s is stored as in English, and reads back as it was given',
  locale => {
    const english = everyReason();
    inLocale(locale, () => {
      const given = everyReason();
      expect(given.map(reason => storedFailReason(reason, firm))).toEqual(
        english
      );
      expect(english.map(describeFailReason)).toEqual(given);
    });
  }
);

test('a firm’s own reasons, and other words, stay as they were typed', () => {
  inLocale('de-DE', () => {
    const own = { failReasons: failReasonsOf(firm) };
    const [{ label }] = own.failReasons;
    expect(storedFailReason(label, own)).toBe(label);
    for (const typed of [
      'No accessories',
      'No access code',
      `${label} im Hof`,
    ]) {
      expect(storedFailReason(typed, firm)).toBe(typed);
      expect(describeFailReason(typed)).toBe(typed);
    }
  });
});
