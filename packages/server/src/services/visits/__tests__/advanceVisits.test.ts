// How a task's events are cut into visits.
import { expect, test } from 'vitest';
import { advanceVisits } from '../advanceVisits';

const minute = number => new Date(number * 60_000);
const booking = { date: '2027-03-01', windowEnd: minute(9) };

const step = (memberId, toState, at, rest = {}) => ({
  memberId,
  byDriver: memberId !== 'desk',
  toState,
  at: minute(at),
  recorded: false,
  booking,
  lostAt: null,
  ...rest,
});
const recorded = (memberId, toState, at, lostAt?) =>
  step(memberId, toState, at, {
    recorded: true,
    lostAt: lostAt ? minute(lostAt) : null,
  });
const edit = (toState, at) => ({ toState, at: minute(at), recorded: false });
const start = step('ana', 'en_route', 0);

const visitsAfter = events =>
  events.reduce(
    (visits, event) => advanceVisits(visits, event, { driverId: 'ana' }),
    []
  );

test.each([
  ['is unknown while it lasts', [start], ['ana en_route null']],
  ['ends on arrival', [start, step('ana', 'arrived', 10)], ['ana arrived 600']],
  ['ends on failing', [start, step('ana', 'failed', 3)], ['ana failed 180']],
  [
    'ends on a cancellation',
    [start, step('desk', 'cancelled', 4)],
    ['ana unfinished 240'],
  ],
  [
    'begins again after a put-back',
    [
      start,
      step('ana', 'assigned', 1),
      step('ana', 'en_route', 30),
      step('ana', 'arrived', 35),
    ],
    ['ana put_back 60', 'ana arrived 300'],
  ],
  [
    'runs on past a cancellation that the driver missed',
    [start, step('desk', 'cancelled', 4), recorded('ana', 'arrived', 10)],
    ['ana unfinished 600'],
  ],
  [
    'ends on a loss that arrived before the Start',
    [recorded('ana', 'en_route', 0, 4)],
    ['ana unfinished 240'],
  ],
  [
    'has no end if it began after the loss',
    [recorded('ana', 'en_route', 5, 4)],
    ['ana unfinished null'],
  ],
  [
    'is kept apart for each driver',
    [
      start,
      edit('assigned', 2),
      step('ben', 'en_route', 5),
      step('ben', 'arrived', 8),
    ],
    ['ana unfinished 120', 'ben arrived 180'],
  ],
  [
    'does not run on to a later assignment',
    [start, edit('unassigned', 2), step('ana', 'failed', 600)],
    ['ana unfinished 120', 'ana failed null'],
  ],
])('driving %s', (_name, events, expected) => {
  expect(
    visitsAfter(events).map(
      ({ driverId, state, driveSeconds }) =>
        `${driverId} ${state} ${driveSeconds}`
    )
  ).toEqual(expected);
});

test('an Arrived that is put back is neither on time nor late', () => {
  const arrived = [start, step('ana', 'arrived', 1)];
  expect(visitsAfter(arrived)).toMatchObject([{ onTime: true }]);
  expect(visitsAfter([...arrived, step('ana', 'assigned', 2)])).toMatchObject([
    { onTime: null },
  ]);
});

test("the driver's own Fail takes the place of the office's, and still counts", () => {
  expect(
    visitsAfter([
      start,
      step('desk', 'failed', 4),
      recorded('ana', 'failed', 6),
    ])
  ).toMatchObject([
    { state: 'failed', byOffice: false, recorded: false, driveSeconds: 360 },
  ]);
});
