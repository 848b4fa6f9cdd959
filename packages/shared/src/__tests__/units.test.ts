import { expect, test } from 'vitest';
import { formatDistance, formatDuration } from '../units';

test.each([
  [null, '—'],
  [0, '0 min'],
  [42, '42 s'],
  [600, '10 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('%s seconds read as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [null, 'km', '—'],
  [2733, 'km', '2.7 km'],
  [2733, 'mi', '1.7 mi'],
  [1_234_567, 'km', '1,235 km'],
] as const)('%s metres in %s read as %s', (metres, unit, expected) => {
  expect(formatDistance(metres, unit)).toBe(expected);
});
