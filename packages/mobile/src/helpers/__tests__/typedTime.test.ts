// Typed times become 24-hour times, and doubtful ones are never guessed.
import { expect, it } from 'vitest';
import { readTypedTime } from '../typedTime';

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['130', '01:30'],
  [' 9.30 ', '09:30'],
  ['1430', '14:30'],
  ['14h30', '14:30'],
  ['00:00', '00:00'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
])('reads "%s" as %s', (text, time) => {
  expect(readTypedTime(text)).toBe(time);
});

it.each(['', 'noon', '9:3', '25', '9:60', '14am', '9-11'])(
  'does not guess at "%s"',
  text => {
    expect(readTypedTime(text)).toBeUndefined();
  }
);
