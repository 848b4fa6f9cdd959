import { expect, test } from 'vitest';
import { readTypedNumber } from '../typedNumber';

test.each([
  ['1200', 1200],
  ['1,200', 1200],
  [' 1 200 000 ', 1_200_000],
  ['1,200.5', 1200.5],
  ['', null],
  ['1,2', NaN],
  ['0,250', NaN],
  ['12,00', NaN],
  ['lots', NaN],
])('"%s" is %s', (typed, value) => {
  expect(readTypedNumber(typed)).toBe(value);
});
