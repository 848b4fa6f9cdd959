import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { formatMoney } from '../../money';
import { formatClockSpan } from '../../rules/windows';
import { addDays, daysBetween, weekdayOf } from '../../time';
import { currentLocale, inLocale } from '../currentLocale';
import { formatDate, startOfWeek, weekdaysInOrder } from '../dates';
import { explainIssue } from '../explainIssue';
import { formatList } from '../lists';
import { LOCALES, matchLocale } from '../locales';
import { formatCount, formatExact } from '../numbers';
import { addCatalogue, t, withError } from '../translate';

addCatalogue('de', {
  Ferry: 'Fähre',
  'Ferry | verb': 'Übersetzen',
  '{count, plural, one {# ferry} other {# ferries}}':
    '{count, plural, one {# Fähre} other {# Fähren}}',
});

test.each([
  [['de'], 'de-DE'],
  [['fr-BE'], 'fr-FR'],
  [['EN_us'], 'en-US'],
  [['es-Latn-MX'], 'es-MX'],
  [['ja', 'de-CH', 'en'], 'de-CH'],
  [['ja', '*', ''], null],
  [[], null],
])('the tags %j match %s', (tags, locale) => {
  expect(matchLocale(tags)).toBe(locale);
});

test('a message follows the language, its context and its count, and is English where it has no translation', () => {
  const words = () => [
    t('Ferry'),
    t('Ferry', { context: 'verb' }),
    t('{count, plural, one {# ferry} other {# ferries}}', { count: 1200 }),
    t('The ferry to {port}', { port: '<b>{x}</b>' }),
  ];
  expect(words()).toEqual([
    'Ferry',
    'Ferry',
    '1,200 ferries',
    'The ferry to <b>{x}</b>',
  ]);
  expect(inLocale('de-DE', words)).toEqual([
    'Fähre',
    'Übersetzen',
    '1.200 Fähren',
    'The ferry to <b>{x}</b>',
  ]);
});

test('a rule is worded when it is broken, and never in zod’s English for another language', () => {
  const faultsOf = () =>
    z
      .tuple([z.string(withError('Ferry')), z.boolean()])
      .safeParse([1, 1], { error: explainIssue })
      .error.issues.map(issue => issue.message);
  expect(faultsOf()).toEqual([
    'Ferry',
    expect.stringContaining('expected boolean'),
  ]);
  inLocale('de-AT', () =>
    expect(faultsOf()).toEqual(['Fähre', t('This is not valid')])
  );
});

test('the outer locale is back after a throw', () => {
  inLocale('fr-CA', () => {
    expect(() => inLocale('de-DE', () => formatDate('never'))).toThrow();
    expect(currentLocale()).toBe('fr-CA');
  });
  expect(currentLocale()).toBe('en-GB');
});

test.each([
  [
    'en-US',
    '1,234.5 | 1234.5678 | €12.50 | January 7, 2027 | 9:00 AM–2:05 PM | A, B, and C',
  ],
  [
    'de-DE',
    '1.234,5 | 1234,5678 | 12,50 € | 7. Januar 2027 | 09:00–14:05 | A, B und C',
  ],
  [
    'fr-CA',
    '1 234,5 | 1234,5678 | 12,50 € | 7 janvier 2027 | 09 h 00–14 h 05 | A, B et C',
  ],
] as const)('%s has its own formats', (locale, expected) => {
  const written = inLocale(locale, () => [
    formatCount(1234.5),
    formatExact(1234.5678),
    formatMoney(1250, 'EUR'),
    formatDate('2027-01-07', 'longWithYear'),
    formatClockSpan('09:00', '14:05'),
    formatList(['A', 'B', 'C']),
  ]);
  expect(written.join(' | ').replace(/\s/g, ' ')).toBe(expected);
});

test('every day lies in a week that starts on the locale’s first day', () => {
  expect(inLocale('en-US', weekdaysInOrder).join('')).toBe('7123456');
  expect(inLocale('de-DE', weekdaysInOrder).join('')).toBe('1234567');
  fc.assert(
    fc.property(fc.constantFrom(...LOCALES), fc.nat(36_500), (locale, days) =>
      inLocale(locale, () => {
        const date = addDays('2000-01-01', days);
        const start = startOfWeek(date);
        expect(weekdayOf(start)).toBe(weekdaysInOrder()[0]);
        expect(daysBetween(start, date)).toBeOneOf([0, 1, 2, 3, 4, 5, 6]);
      })
    ),
    { seed: 1 }
  );
});
