import { MINUTE_MS, toIso, toMillis } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from '../mergeEdits';
import {
  blankValues,
  changedFields,
  taskFormSchema,
  toFields,
  toValues,
} from '../taskForm';

const zone = 'Europe/London';
const values = taskFormSchema.parse({
  ...blankValues('2027-03-27', null, null),
  title: 'Parcel',
  place: { text: '1 Test Street', pin: { lat: 52, lng: -1, source: 'house' } },
});

test('a window over the night when the clocks change keeps its wall-clock times', () => {
  const window = { start: '22:00', end: '06:00', startDay: 0, endDay: 1 };
  const fields = toFields({ ...values, window }, zone);
  expect(fields).toMatchObject({
    windowStart: '2027-03-27T22:00:00.000Z',
    windowEnd: '2027-03-28T05:00:00.000Z',
  });
  expect(toValues(fields, zone).window).toEqual(window);
});

test('editing the title sends nothing else, whatever the window', () => {
  const anyZone = fc.constantFrom(zone, 'Pacific/Auckland', 'Asia/Kathmandu');
  fc.assert(
    fc.property(
      anyZone,
      fc.nat(3000 * MINUTE_MS),
      fc.nat(3000 * MINUTE_MS),
      (timezone, after, length) => {
        const startMs = toMillis(values.date) + after;
        const saved = {
          ...toFields(values, timezone),
          windowStart: toIso(startMs),
          windowEnd: toIso(startMs + length),
        };
        const typed = taskFormSchema.parse({
          ...toValues(saved, timezone),
          title: 'Crate',
        });
        expect(changedFields(saved, typed, timezone)).toEqual({
          title: 'Crate',
        });
      }
    ),
    { seed: 1, numRuns: 50 }
  );
});

test('a reload takes their changes, keeps what was typed, and names a clash', () => {
  const typed = { ...values, title: 'Mine', load: 3 };
  const merged = mergeEdits(values, typed, {
    ...values,
    title: 'Theirs',
    notes: 'Ring twice',
  });
  expect(merged.values).toEqual({ ...typed, notes: 'Ring twice' });
  expect(merged.summary).toBe(
    'Reloaded: notes. Saving replaces their title, “Theirs”. What you typed is still here.'
  );
});
