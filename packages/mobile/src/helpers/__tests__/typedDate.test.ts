// Typed days become dates, and doubtful ones are never guessed.
import { addDays, formatDate } from '@vanward/shared';
import { expect, it } from 'vitest';
import { readTypedDate } from '../typedDate';

const THURSDAY = '2027-01-07';

it.each([
  ['2027-03-04', '2027-03-04'],
  [' Tomorrow ', '2027-01-08'],
  ['yesterday', '2027-01-06'],
  ['mon', '2027-01-11'],
  ['Thursday', '2027-01-14'],
  ['4 mar', '2027-03-04'],
  ['March 4, 2031', '2031-03-04'],
  ['4.3.', '2027-03-04'],
  ['28 Dec', '2026-12-28'],
  ['29 feb', '2028-02-29'],
])('reads "%s" as %s', (text, date) => {
  expect(readTypedDate(text, THURSDAY)).toBe(date);
});

it.each(['', 't', '4', '3/14', '31 Apr', '4 Mar 202', '4 marble', '1.0.2027'])(
  'does not guess at "%s"',
  text => {
    expect(readTypedDate(text, THURSDAY)).toBeUndefined();
  }
);

it('reads back every day as the field shows it', () => {
  for (let days = -400; days < 800; days++) {
    const date = addDays(THURSDAY, days);
    expect(readTypedDate(formatDate(date, 'shortWithYear'), THURSDAY)).toBe(
      date
    );
  }
});
