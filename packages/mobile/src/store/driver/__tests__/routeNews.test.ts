// What a driver is told about changes to their route.
import { expect, test } from 'vitest';
import { describeRouteChange } from '../routeNews';

const today = '2027-01-07';
const task = (title, fields = {}) => ({
  id: title,
  title,
  date: today,
  state: 'assigned',
  address: '1 Mill Lane',
  lat: 52,
  lng: -1,
  notes: '',
  windowStart: null,
  windowEnd: null,
  signatureRequired: false,
  ...fields,
});
const news = (before, after, nowOn = today) =>
  describeRouteChange(
    { tasks: before, today },
    { tasks: after, today: nowOn },
    'Europe/Paris'
  );

test.each([
  [{ state: 'cancelled' }, 'Cancelled: Flour'],
  [{ state: 'failed' }, 'Marked as failed: Flour'],
  [{ date: '2027-01-08' }, 'Moved to Fri 8 Jan: Flour'],
  [{ address: '2 High Street' }, 'New address for Flour: 2 High Street'],
  [{ windowEnd: '2027-01-07T11:00:00Z' }, 'New time for Flour: By 12:00'],
  [{ notes: 'Side door' }, 'Notes changed: Flour'],
  [
    { notes: 'Call first', clientPhone: '07700 900123' },
    'Notes changed: Flour',
  ],
  [{ signatureRequired: true }, 'Now needs a signature: Flour'],
])('an edit of %o is told', (fields, line) => {
  expect(news([task('Flour')], [task('Flour', fields)])).toEqual([line]);
});

test('adding and removing stops is not also told as a new order', () => {
  expect(
    news(
      [task('Flour'), task('Salt'), task('Oil')],
      [task('Yeast'), task('Flour'), task('Oil')]
    )
  ).toEqual(['Added: Yeast', 'Taken off your route: Salt']);
});

test('a whole route is counted rather than named, day by day', () => {
  const route = ['Flour', 'Salt', 'Oil', 'Yeast'].map(title => task(title));
  expect(news([], [...route, task('Eggs', { date: '2027-01-08' })])).toEqual([
    'Added: 4 stops',
    'Added for Fri 8 Jan: Eggs',
  ]);
});

test('a new order names the first place at which it differs', () => {
  expect(
    news(
      [task('Flour'), task('Salt'), task('Oil')],
      [task('Flour'), task('Oil'), task('Salt')]
    )
  ).toEqual(['New order: Oil now comes before Salt']);
});

test('midnight is no news', () => {
  expect(
    news(
      [task('Old', { date: '2027-01-06' })],
      [task('Planned', { date: '2027-01-09' })],
      '2027-01-08'
    )
  ).toEqual([]);
});
