import { MINUTE_MS, toIso, toMillis } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withClient } from '../clientValues';
import { mergeEdits } from '../mergeEdits';
import {
  blankValues,
  editedFields,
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

const overnight = {
  windowStart: '22:00',
  windowEnd: '02:00',
  windowDays: { toStart: 0, toEnd: 1, longEnd: null },
};

test('a window over the night when the clocks change keeps its wall-clock times', () => {
  const window = { ...overnight, windowEnd: '06:00' };
  const fields = toFields({ ...values, ...window }, zone);
  expect(fields).toMatchObject({
    windowStart: '2027-03-27T22:00:00.000Z',
    windowEnd: '2027-03-28T05:00:00.000Z',
  });
  expect(toValues(fields, zone)).toMatchObject(window);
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
        expect(editedFields(saved, typed, timezone)).toEqual({
          title: 'Crate',
        });
      }
    ),
    { seed: 1, numRuns: 50 }
  );
});

test('an end that is corrected to before midnight falls on the same day', () => {
  expect(
    toFields({ ...values, ...overnight, windowEnd: '23:00' }, zone).windowEnd
  ).toBe('2027-03-27T23:00:00.000Z');
});

test('a stored window of over a day keeps its end until that is typed anew', () => {
  const saved = {
    ...toFields(values, zone),
    windowStart: '2027-03-27T09:00:00.000Z',
    windowEnd: '2027-03-29T16:00:00.000Z',
  };
  const edit = typed =>
    editedFields(saved, { ...toValues(saved, zone), ...typed }, zone);
  expect(edit({ windowStart: '10:00' })).toEqual({
    windowStart: '2027-03-27T10:00:00.000Z',
  });
  expect(edit({ windowEnd: '12:00' })).toEqual({
    windowEnd: '2027-03-27T12:00:00.000Z',
  });
});

test('whichever fields two people change, saving sends only what this one typed', () => {
  const mine = { title: 'Mine', notes: 'A', load: 3, windowEnd: '13:00' };
  const others = {
    title: 'Theirs',
    load: 3,
    windowStart: '10:00',
    reference: 'R',
  };
  const someOf = changes =>
    fc.subarray(Object.entries(changes)).map(Object.fromEntries);
  const opened = { ...values, windowStart: '09:00', windowEnd: '12:00' };
  fc.assert(
    fc.property(someOf(mine), someOf(others), (typed, saved) => {
      const theirs = { ...opened, ...saved };
      const merged = mergeEdits(
        { opened, typed: { ...opened, ...typed }, theirs },
        false
      );
      expect(merged.values).toEqual({ ...theirs, ...typed });
      expect(merged.changed.toSorted()).toEqual(Object.keys(saved).sort());
      const sent = editedFields(toFields(theirs, zone), merged.values, zone);
      expect(Object.keys(sent).sort()).toEqual(
        Object.keys(typed)
          .filter(name => typed[name] !== saved[name])
          .sort()
      );
    }),
    { seed: 2 }
  );
});

test('a task that was closed meanwhile takes the typed notes, but no driver or date', () => {
  const typed = { ...values, driverId: 'b', date: '2027-03-28', notes: 'A' };
  expect(
    mergeEdits({ opened: values, typed, theirs: values }, true)
  ).toMatchObject({
    values: { ...values, notes: 'A' },
    dropped: ['date', 'driverId'],
  });
});

test('a second window may pass midnight, and a stored time keeps its day until it is typed anew', () => {
  const typed = {
    windowEnd: '18:00',
    secondWindowStart: '22:00',
    secondWindowEnd: '00:30',
  };
  const saved = {
    ...toFields({ ...values, ...typed }, zone),
    readyAt: '2027-03-26T16:00:00.000Z',
  };
  expect(saved.secondWindowEnd).toBe('2027-03-28T00:30:00.000Z');
  const edit = changes =>
    editedFields(saved, { ...toValues(saved, zone), ...changes }, zone);
  expect(edit({ date: '2027-03-20' }).readyAt).toBe('2027-03-19T16:00:00.000Z');
  expect(edit({ readyAt: '07:00' })).toEqual({
    readyAt: '2027-03-27T07:00:00.000Z',
  });
});

test('a new name for the same pin is sent with that pin', () => {
  const place = { ...values.place, text: 'Behind the mill' };
  expect(
    editedFields(toFields(values, zone), { ...values, place }, zone)
  ).toEqual({
    address: 'Behind the mill',
    lat: 52,
    lng: -1,
  });
});

test('choosing a second client leaves nothing of the first, but keeps what was typed', () => {
  const clientNamed = (name: string, durationMin: number | null): any => ({
    id: name,
    name,
    durationMin,
  });
  const [inn, deli] = [clientNamed('Inn', 25), clientNamed('Deli', null)];
  const first = withClient(blankValues('2027-03-27', null, null), inn);
  expect(first).toMatchObject({ title: 'Inn', durationMin: 25 });
  expect(withClient(first, deli, 'drop', inn)).toMatchObject({
    title: 'Deli',
    durationMin: null,
  });

  const typed = { title: 'Rolls', durationMin: 5 };
  expect(withClient({ ...first, ...typed }, deli, 'drop', inn)).toMatchObject(
    typed
  );
});
