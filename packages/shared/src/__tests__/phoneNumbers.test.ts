// What Call dials, for phone fields as people fill them in.
import { expect, test } from 'vitest';
import { phoneNumbersIn } from '../phoneNumbers';

const [MOBILE, OFFICE] = ['07700900123', '02079460000'];

test.each([
  ['020 7946 0000', [OFFICE]],
  ['+44 (0)20 7946-0000', ['+442079460000']],
  ['+1 (202) 555-0100', ['+12025550100']],
  ['(202) 555-0100 ext. 12', ['2025550100,12']],
  ['01.99.00.12.34', ['0199001234']],
  ['030 / 23125 100', ['03023125100']],
  ['0049 6221 / 1234567', ['004962211234567']],
  ['07700 900123 / 020 7946 0000', [MOBILE, OFFICE]],
  ['07700900123/02079460000', [MOBILE, OFFICE]],
  ['07700 900123 or 020 7946 0000', [MOBILE, OFFICE]],
  ['M: 07700 900123, T: 020 7946 0000 x4', [MOBILE, `${OFFICE},4`]],
  ['07700 900123 - 020 7946 0000', [MOBILE, OFFICE]],
  ['07700 900123 020 7946 0000', [MOBILE, OFFICE]],
  ['020 7946 0000 07700 900123', [OFFICE, MOBILE]],
  ['202-555-0100 202-555-0101', ['2025550100', '2025550101']],
  ['07700 900123 (after 2pm)', [MOBILE]],
  ['(after 2pm) 07700 900123', [MOBILE]],
  ['07700 900123 9-5pm', [MOBILE]],
  ['07700 900123 14:00-16:00', [MOBILE]],
  ['07700 900123 (9-17)', [MOBILE]],
  ['07700 900123, flat 112', [MOBILE]],
  ['2041', ['2041']],
  ['ask at gate 2', []],
])('%s', (text, dialled) =>
  expect(phoneNumbersIn(text).map(number => number.dialled)).toEqual(dialled)
);
