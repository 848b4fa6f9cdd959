// What a driver is told about changes to their route.
import { expect, test } from 'vitest';
import { changesRead, routeChanged, shiftSlice } from '../../shift/shiftSlice';
import { describeRouteChanges } from '../routeChanges';
import { VISIBLE_FIELDS } from '../visibleFields';

const today = '2027-01-07';
const task = (title, fields = {}) => ({
  ...Object.fromEntries(VISIBLE_FIELDS.map(field => [field, null])),
  id: title,
  title,
  date: today,
  flags: [],
  state: 'assigned',
  address: '1 Mill Lane',
  ...fields,
});
const view = (tasks, rest) => ({ tasks, documents: [], today, ...rest });
const changes = (before, after, now?) =>
  describeRouteChanges(view(before), view(after, now), 'Europe/Paris');
const lines = (...given) => changes(...given).map(({ text }) => text);

test.each([
  [{ state: 'cancelled' }, 'Cancelled: Flour'],
  [{ state: 'failed' }, 'Marked as failed: Flour'],
  [{ title: 'Rye' }, 'Flour is now called Rye'],
  [{ type: 'pickup' }, 'New type for Flour: Pickup'],
  [{ date: '2027-01-08' }, 'Moved to Fri 8 Jan: Flour'],
  [
    { address: '2 High St', lat: 1, lng: 2 },
    'New address for Flour: 2 High St',
  ],
  [{ lat: 1, lng: 2 }, 'Pin moved: Flour'],
  [{ windowEnd: '2027-01-07T11:00:00Z' }, 'New time for Flour: By 12:00'],
  [{ load: 1200 }, 'New load for Flour: 1,200'],
  [{ notes: 'Side door' }, 'Notes changed: Flour'],
  [{ reference: 'A-7' }, 'New reference for Flour: A-7'],
  [{ clientName: 'Ada Park' }, 'New client for Flour: Ada Park'],
  [{ clientPhone: '07700 900123' }, 'Phone number changed: Flour'],
  [{ signatureRequired: true }, 'Now needs a signature: Flour'],
])('an edit of %o is told', (fields, line) => {
  expect(lines([task('Flour')], [task('Flour', fields)])).toEqual([line]);
});

test.each(VISIBLE_FIELDS)('no change of %s goes untold', field => {
  const now = task('Flour', {
    type: 'delivery',
    load: 0,
    durationTyped: true,
    durationMin: 5,
  });
  const was = { ...now, [field]: '2027-01-06' };
  expect(lines([was], [now])).toHaveLength(1);
});

test('a duration that was learnt is no news', () => {
  const was = task('Flour', { durationMin: 5, durationTyped: false });
  expect(lines([was], [{ ...was, durationMin: 7 }])).toEqual([]);
});

test('what a driver cannot see, or an earlier release did not store, is no change', () => {
  const { notes: _, ...stored } = task('Flour', { locked: false });
  expect(
    lines([stored], [task('Flour', { locked: true, notes: '', version: 2 })])
  ).toEqual([]);
});

test('a document is told', () => {
  const documents = [{ id: '1', taskId: 'Flour', fileName: 'Gate.pdf' }];
  expect(lines([task('Flour')], [task('Flour')], { documents })).toEqual([
    'New document for Flour: Gate.pdf',
  ]);
});

test('stops with one title get a line each, and only the lines that were seen are dismissed', () => {
  const twins = notes => [
    task('Parcel', { id: 'a', notes }),
    task('Parcel', { id: 'b', notes, address: '2 High St' }),
  ];
  const hear = (state, heard) =>
    shiftSlice.reducer(state, routeChanged({ changes: heard, heardAt: 0 }));
  const shown = hear(undefined, changes(twins(''), twins('Ring')));
  expect(shown.unreadChanges.map(({ text }) => text)).toEqual([
    'Notes changed: Parcel (1 Mill Lane)',
    'Notes changed: Parcel (2 High St)',
  ]);

  const later = hear(shown, changes(twins('Ring'), twins('Knock')).slice(1));
  expect(
    shiftSlice.reducer(later, changesRead(shown.unreadChanges)).unreadChanges
  ).toMatchObject([{ taskId: 'b' }]);
});

test('adding and removing stops is not also told as a new order', () => {
  expect(
    lines(
      [task('Flour'), task('Salt'), task('Oil')],
      [task('Yeast'), task('Flour'), task('Oil')]
    )
  ).toEqual(['Added: Yeast', 'Taken off your route: Salt']);
});

test('a whole route is counted rather than named, day by day', () => {
  const route = ['Flour', 'Salt', 'Oil', 'Yeast'].map(title => task(title));
  expect(lines([], [...route, task('Eggs', { date: '2027-01-08' })])).toEqual([
    'Added: 4 stops',
    'Added for Fri 8 Jan: Eggs',
  ]);
});

test('a new order names the first place at which it differs', () => {
  expect(
    lines(
      [task('Flour'), task('Salt'), task('Oil')],
      [task('Flour'), task('Oil'), task('Salt')]
    )
  ).toEqual(['New order: Oil now comes before Salt']);
});

test('midnight is no change', () => {
  expect(
    lines(
      [task('Old', { date: '2027-01-06' })],
      [task('Planned', { date: '2027-01-09' })],
      { today: '2027-01-08' }
    )
  ).toEqual([]);
});
