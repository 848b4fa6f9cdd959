import { expect, test } from 'vitest';
import { inLocale } from '../currentLocale';
import { formatAxisTime } from '../dates';

test.each([
  ['en-GB', '08:00', '08:00'],
  ['de-DE', '14:15', '14:15'],
  ['en-US', '14:00', '2 PM'],
  ['en-US', '00:00', '12 AM'],
  ['en-US', '14:15', '2:15'],
  ['en-US', '00:30', '12:30'],
] as const)('an axis in %s names %s "%s"', (locale, clockTime, label) => {
  const written = inLocale(locale, () => formatAxisTime(clockTime));
  expect(written.replace(/\s/, ' ')).toBe(label);
});
