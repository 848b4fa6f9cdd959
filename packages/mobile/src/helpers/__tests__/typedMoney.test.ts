import { expect, test } from 'vitest';
import { readTypedMoney } from '../typedMoney';

test.for([
  ['240', 'EUR', 24_000],
  ['€ 240,5', 'EUR', 24_050],
  ['1,240.50', 'EUR', 124_050],
  ['1 240,50', 'EUR', 124_050],
  ['1,240', 'EUR', 124_000],
  ['.99', 'EUR', 99],
  ['2,400', 'JPY', 2400],
  ['1,250', 'KWD', 1250],
  [' ', 'EUR', null],
  ['1.240', 'EUR', NaN],
  ['1.5', 'JPY', NaN],
  ['-5', 'EUR', NaN],
  ['1e3', 'EUR', NaN],
  ['€', 'EUR', NaN],
])('%s in %s is %s', ([typed, currency, minor]) => {
  expect(readTypedMoney(typed, currency)).toBe(minor);
});
