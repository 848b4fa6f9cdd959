import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWindow } from '../rules/windows';
import {
  addDays,
  clockTimeIn,
  dateIn,
  instantAt,
  isTimeZone,
  shiftDays,
} from '../time';
import { startOfWeek } from '../i18n/dates';

test("the day is the organisation's, not UTC's", () => {
  expect(dateIn('2027-01-07T23:30:00Z', 'Pacific/Auckland')).toBe('2027-01-08');
  expect(dateIn('2027-01-07T03:30:00Z', 'America/Los_Angeles')).toBe(
    '2027-01-06'
  );
});

test('a move across the spring change is 23 hours long', () => {
  expect(shiftDays('2027-03-27T09:00:00Z', 1, 'Europe/London')).toBe(
    '2027-03-28T08:00:00.000Z'
  );
});

test('shifting by days keeps the wall-clock time in any zone', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/New_York',
    'Australia/Lord_Howe',
    'Asia/Kathmandu'
  );
  const days = fc.integer({ min: -400, max: 400 });
  const hours = fc.integer({ min: 4, max: 23 });
  fc.assert(
    fc.property(zones, days, days, hours, (zone, start, shift, hour) => {
      const date = addDays('2027-01-01', start);
      const time = `${String(hour).padStart(2, '0')}:45`;
      const moved = shiftDays(instantAt(date, time, zone), shift, zone);
      expect([dateIn(moved, zone), clockTimeIn(moved, zone)]).toEqual([
        addDays(date, shift),
        time,
      ]);
    }),
    { seed: 1 }
  );
});

test('weeks begin on Monday', () => {
  expect(['2027-01-03', '2027-01-04', '2027-01-10'].map(startOfWeek)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-04',
  ]);
});

test('only named zones count', () => {
  expect(
    ['UTC', 'Europe/Vaduz', '+02:00', 'Nowhere', ''].map(isTimeZone)
  ).toEqual([true, true, false, false, false]);
});

test('a window may be open at either end', () => {
  const [nine, noon] = ['2027-01-07T08:00:00Z', '2027-01-07T11:00:00Z'];
  const windows = [
    [nine, noon],
    [nine, null],
    [null, noon],
    [null, null],
  ];
  expect(
    windows.map(([windowStart, windowEnd]) =>
      formatWindow({ windowStart, windowEnd }, 'Europe/Paris')
    )
  ).toEqual(['09:00–12:00', 'From 09:00', 'By 12:00', null]);
});

test.each([
  ['Europe/London', '2027-03-28T01:00:00Z'],
  ['America/Santiago', '2025-04-06T03:00:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30:00Z'],
  ['America/St_Johns', '2010-03-14T03:31:00Z'],
])(
  "times in %s agree with the engine's own around a change of the clocks",
  (timeZone, change) => {
    const engine = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (let minutes = -3000; minutes <= 3000; minutes += 10) {
      const at = Date.parse(change) + minutes * 60_000;
      expect(`${dateIn(at, timeZone)} ${clockTimeIn(at, timeZone)}`).toBe(
        engine.format(at)
      );
    }
  }
);
