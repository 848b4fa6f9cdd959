// Moving a window keeps its length and its open end, whatever the clocks do.
import { toMillis } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anchorOf, windowAt } from '../taskWindow';

const LONDON = 'Europe/London';
const task = {
  date: '2030-03-30',
  windowStart: '2030-03-30T09:00:00.000Z',
  windowEnd: '2030-03-30T10:30:00.000Z',
  durationMin: 5,
};

test('a window starts at the chosen wall-clock time and is as long as before', () => {
  const zones = fc.constantFrom(
    LONDON,
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe'
  );
  const clockChanges = fc.constantFrom(
    '2030-03-10',
    '2030-03-31',
    '2030-04-07',
    '2030-10-27'
  );
  fc.assert(
    fc.property(
      zones,
      clockChanges,
      fc.integer({ min: 3 * 60, max: 30 * 60 }),
      (zone, date, minute) => {
        const moved = windowAt(task, date, minute, zone);
        expect(anchorOf(moved, zone)).toBe(minute);
        expect(toMillis(moved.windowEnd!) - toMillis(moved.windowStart!)).toBe(
          90 * 60_000
        );
      }
    ),
    { seed: 1 }
  );
});

test('an open end stays open, and a task without a window gets room for its work', () => {
  const atNoon = (fields: object) =>
    windowAt({ ...task, ...fields }, '2030-03-31', 12 * 60, LONDON);
  const noon = '2030-03-31T11:00:00.000Z';
  expect(atNoon({ windowEnd: null })).toMatchObject({
    windowStart: noon,
    windowEnd: null,
  });
  expect(atNoon({ windowStart: null })).toMatchObject({
    windowStart: null,
    windowEnd: noon,
  });
  expect(
    atNoon({ windowStart: null, windowEnd: null, durationMin: 120 })
  ).toMatchObject({ windowStart: noon, windowEnd: '2030-03-31T13:00:00.000Z' });
});
