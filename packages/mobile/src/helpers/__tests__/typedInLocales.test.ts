// In every locale, a field reads back what it shows and what people there type, and guesses at nothing.
import {
  addDays,
  formatClockTime,
  formatCount,
  formatDate,
  inLocale,
  LOCALES,
} from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockTimeAt } from '../taskWindow';
import { readTypedDate } from '../typedDate';
import { readTypedMoney, writeTypedMoney } from '../typedMoney';
import {
  readTypedDecimal,
  readTypedNumber,
  writeTypedNumber,
} from '../typedNumber';
import { readTypedTime } from '../typedTime';
import { nameWeek } from '../words/nameWeek';

const THURSDAY = '2027-01-07';

const shownValues = fc.record({
  date: fc
    .integer({ min: -400, max: 800 })
    .map(days => addDays(THURSDAY, days)),
  time: fc.nat(24 * 60 - 1).map(clockTimeAt),
  number: fc
    .tuple(fc.oneof(fc.integer(), fc.nat(99_999)), fc.nat(3))
    .map(([digits, decimals]) => digits / 10 ** decimals),
  minor: fc.oneof(fc.nat(99_999_999), fc.nat(99_999)),
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
});

test.for(LOCALES)('%s reads back whatever it shows', locale => {
  const readsBack = fc.property(
    shownValues,
    ({ date, time, number, minor, currency }) => {
      for (const style of ['compact', 'shortWithYear', 'longWithYear'])
        expect(readTypedDate(formatDate(date, style), THURSDAY)).toBe(date);
      expect(readTypedDate(formatDate(date, 'short'), addDays(date, -90))).toBe(
        date
      );
      expect(
        readTypedDate(formatDate(date, 'weekday'), addDays(date, -3))
      ).toBe(date);
      expect(readTypedTime(formatClockTime(time))).toBe(time);
      for (const read of [readTypedNumber, readTypedDecimal]) {
        expect(read(writeTypedNumber(number))).toBe(number);
        expect(read(formatCount(number))).toBe(number);
      }
      expect(readTypedMoney(writeTypedMoney(minor, currency), currency)).toBe(
        minor
      );
      expect(readTypedMoney(formatCount(minor / 100), 'EUR')).toBe(minor);
    }
  );
  inLocale(locale, () => fc.assert(readsBack, { seed: 7, numRuns: 60 }));
});

test.for([
  ['en-GB', '1/7', '2027-07-01'],
  ['en-US', '1/7', '2027-01-07'],
  ['en-US', '3/4/27', '2027-03-04'],
  ['en-US', 'March 4th', '2027-03-04'],
  ['en-US', '4.3.', undefined],
  ['en-CA', '3/4', undefined],
  ['fr-CA', '14/3', '2027-03-14'],
  ['es-US', '3/4', undefined],
  ['de-DE', '7.1.', '2027-01-07'],
  ['de-DE', '4. März', '2027-03-04'],
  ['de-AT', '7. Januar 2028', '2028-01-07'],
  ['de-DE', 'Übermorgen', '2027-01-09'],
  ['es-ES', 'mañana', '2027-01-08'],
  ['es-MX', 'miercoles', '2027-01-13'],
  ['fr-FR', "aujourd'hui", THURSDAY],
  ['fr-FR', '1er fevrier', '2027-02-01'],
  ['fr-FR', '4 jui', undefined],
])('%s reads the day "%s" as %s', ([locale, text, date]) => {
  expect(inLocale(locale, () => readTypedDate(text, THURSDAY))).toBe(date);
});

test.for([
  ['en-US', '2:30 pm', '14:30'],
  ['en-US', '230p', '14:30'],
  ['en-US', '1430', '14:30'],
  ['en-US', '930', '09:30'],
  ['en-US', '2:30', undefined],
  ['en-US', '130', undefined],
  ['de-DE', '2:30', '02:30'],
  ['de-DE', '14.30 Uhr', '14:30'],
  ['fr-FR', '14 h 30', '14:30'],
  ['fr-FR', '9h', '09:00'],
  ['es-AR', '14:30 hs', '14:30'],
])('%s reads the time "%s" as %s', ([locale, text, time]) => {
  expect(inLocale(locale, () => readTypedTime(text))).toBe(time);
});

test.for([
  ['de-DE', '1.234,50 €', 123_450],
  ['de-DE', '1.240', 124_000],
  ['de-AT', '1.240', 124_000],
  ['de-DE', '12.50', 1250],
  ['de-DE', '1,240', NaN],
  ['de-CH', 'EUR 1’234.50', 123_450],
  ['de-CH', '1,240', NaN],
  ['fr-FR', '1.240', NaN],
  ['en-GB', '1.234,50', 123_450],
  ['en-GB', '12 50', NaN],
])('%s reads "%s" as %s cents', ([locale, text, minor]) => {
  expect(inLocale(locale, () => readTypedMoney(text, 'EUR'))).toBe(minor);
});

test.for([
  ['en-GB', '2027-01-04', '4 – 10 Jan'],
  ['en-US', '2027-01-03', 'Jan 3 – 9'],
  ['en-US', '2027-01-31', 'Jan 31 – Feb 6'],
  ['de-DE', '2027-01-04', '4. – 10. Jan.'],
])('%s names the week from %s "%s"', ([locale, firstDay, name]) => {
  expect(inLocale(locale, () => nameWeek(firstDay, THURSDAY))).toBe(name);
});
