// Time zones and locales work through the polyfills alone, as they must on Hermes.
import {
  clockTimeIn,
  formatClockTime,
  formatDate,
  formatList,
  hasTwelveHourClock,
  inLocale,
  instantAt,
  isTimeZone,
  LOCALES,
  t,
  weekdaysInOrder,
} from '@vanward/shared';
import { loadFormats } from '../polyfills/loadFormats';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../polyfills/phoneZone', () => ({ phoneZone: 'Europe/Madrid' }));

beforeAll(async () => {
  delete Intl.Locale;
  delete Intl.PluralRules;
  delete Intl.ListFormat;
  delete Intl.DisplayNames;
  await import('../polyfills');
});

it('knows daylight saving, odd offsets and the zone of the phone', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
    'Europe/Madrid'
  );
  expect(instantAt('2027-03-28', '09:00', 'Europe/London')).toBe(
    '2027-03-28T08:00:00.000Z'
  );
  expect(clockTimeIn('2027-01-07T18:15:00Z', 'Asia/Kathmandu')).toBe('00:00');
  expect(isTimeZone('Europe/Nowhere')).toBe(false);
});

it.each([
  ['en-GB', 'Switzerland', 'Swiss Franc'],
  ['de-AT', 'Schweiz', 'Schweizer Franken'],
  ['es-MX', 'Suiza', 'franco suizo'],
  ['fr-CA', 'Suisse', 'franc suisse'],
])('names countries and currencies in %s', async (locale, country, money) => {
  await loadFormats(locale);
  const names = type => new Intl.DisplayNames(locale, { type });
  expect(names('region').of('CH')).toBe(country);
  expect(names('currency').of('CHF')).toBe(money);
});

const [MONDAY, SUNDAY] = ['1', '7'];
const WRITTEN = {
  'en-GB': ['Thu 7 Jan', '14:05', MONDAY, 'a, b and c'],
  'en-US': ['Thu, Jan 7', '2:05 PM', SUNDAY, 'a, b, and c'],
  'en-AU': ['Thu 7 Jan', '2:05 pm', MONDAY, 'a, b and c'],
  'en-CA': ['Thu, Jan 7', '2:05 p.m.', SUNDAY, 'a, b and c'],
  'en-IN': ['Thu, 7 Jan', '2:05 PM', SUNDAY, 'a, b and c'],
  'de-DE': ['Do., 7. Jan.', '14:05', MONDAY, 'a, b und c'],
  'de-AT': ['Do., 7. Jän.', '14:05', MONDAY, 'a, b und c'],
  'de-CH': ['Do., 7. Jan.', '14:05', MONDAY, 'a, b und c'],
  'es-ES': ['jue, 7 ene', '14:05', MONDAY, 'a, b y c'],
  'es-AR': ['jue, 7 ene', '14:05', MONDAY, 'a, b y c'],
  'es-CO': ['jue, 7 de ene', '2:05 p. m.', SUNDAY, 'a, b y c'],
  'es-MX': ['jue 7 de ene', '2:05 p.m.', SUNDAY, 'a, b y c'],
  'es-US': ['jue, 7 de ene', '2:05 p.m.', SUNDAY, 'a, b y c'],
  'fr-FR': ['jeu. 7 janv.', '14:05', MONDAY, 'a, b et c'],
  'fr-CA': ['jeu. 7 janv.', '14 h 05', SUNDAY, 'a, b et c'],
  'fr-CH': ['jeu. 7 janv.', '14:05', MONDAY, 'a, b et c'],
};

it.each(LOCALES)(
  'knows the dates, clock, week, lists and plurals of %s',
  async locale => {
    const [date, time, firstDay, list] = WRITTEN[locale];
    const formOf = count =>
      t('{count, plural, one {one} other {other}}', { count });
    await loadFormats(locale);

    inLocale(locale, () => {
      expect(formatDate('2027-01-07')).toBe(date);
      expect(formatClockTime('14:05').replace(/\s/g, ' ')).toBe(time);
      expect(hasTwelveHourClock()).toBe(time.startsWith('2:'));
      expect(weekdaysInOrder()[0]).toBe(firstDay);
      expect(formatList(['a', 'b', 'c'])).toBe(list);
      expect([0, 1, 2].map(formOf)).toEqual([
        locale.startsWith('fr') ? 'one' : 'other',
        'one',
        'other',
      ]);
    });
  }
);
