// What a row of the timeline draws, and what a point on it means.
import { forecastRoute, RELOAD, stepOf, toMillis } from '@vanward/shared';
import { expect, it } from 'vitest';
import {
  at,
  DATE,
  sampleDriver,
  sampleTask,
} from '../../../../../../shared/src/rules/__tests__/samples';
import { buildLane } from '../lanes';
import {
  hoursAround,
  placeAt,
  placeBlocks,
  taskAt,
  xOfPlace,
} from '../timeScale';

const timezone = 'Europe/London';
const span = (from, to) => ({
  fromMs: toMillis(at(from)),
  toMs: toMillis(at(to)),
});
const stop = (id, fields = {}) =>
  sampleTask(id, { driverId: 'ana', durationMin: 10, ...fields });
const visit = (taskId, ...times) => {
  const [startedAt = null, arrivedAt = null, endedAt = null] = times.map(at);
  return { taskId, number: 1, startedAt, arrivedAt, endedAt };
};

function laneOf(now, stops, visits = [], profile = {}) {
  const moment = { date: DATE, timezone, nowMs: toMillis(at(now)) };
  const driver = sampleDriver('ana', profile);
  const tasks = stops.filter(each => each.id);
  const steps = stops.map(stepOf);
  const route = { steps, legs: [], returnLegs: [], departedAt: null };
  const ahead = forecastRoute({ ...moment, driver, tasks, route }).steps;
  return buildLane(moment, { driver, tasks, steps, ahead }, visits);
}

it('draws what happened at its own times, in the order in which it happened', () => {
  const lane = laneOf(
    '10:00',
    [
      stop('loading', { state: 'loading', stateAt: at('09:58') }),
      stop('done', { state: 'completed', stateAt: at('08:45') }),
      stop('cancelled', { state: 'cancelled' }),
      stop('later', { windowStart: at('12:00') }),
    ],
    [
      visit('done', '08:00', '08:20', '08:45'),
      { ...visit('handed over', '08:50'), endedAt: at('09:00') },
      visit('loading', '09:30', '09:50'),
    ]
  );
  expect(lane.blocks).toMatchObject([
    { number: 2, past: true, ...span('08:20', '08:45') },
    { number: 1, past: false, ...span('09:50', '10:08') },
    { number: 4, past: false, ...span('12:00', '12:10') },
  ]);
  expect(lane.drives).toMatchObject([
    span('08:00', '08:20'),
    span('08:50', '09:00'),
    span('09:30', '09:50'),
  ]);
  expect(lane.waits).toEqual([span('10:08', '12:00')]);
});

const twoTrips = () =>
  laneOf(
    '06:00',
    [
      stop('a', { load: 2 }),
      stop('b', { load: 3, lat: 52.05 }),
      RELOAD,
      stop('c', { load: 12 }),
    ],
    [],
    { capacity: 10, reloadMin: 20, workHours: { start: '07:30', end: '15:10' } }
  );

it('shows the load against the van’s limit, and covers the working hours', () => {
  const lane = twoTrips();
  expect(lane.loads.map(({ share }) => share)).toEqual([0.5, 0.3, 1.2]);
  expect(hoursAround([lane], DATE, timezone)).toEqual(span('07:00', '16:00'));
});

it('finds each stop and each place along a row, and draws the line where it was aimed', () => {
  const lane = twoTrips();
  const placed = placeBlocks(
    lane,
    { ...span('07:00', '10:00'), width: 600 },
    16
  );
  const along = read =>
    [...new Set(Array.from({ length: 600 }, (_, x) => JSON.stringify(read(x))))]
      .filter(Boolean)
      .map(text => JSON.parse(text));

  expect(along(x => taskAt(placed, x)?.id)).toEqual(['a', 'b', 'c']);
  const places = along(x => placeAt(placed, x, []));
  expect(places).toEqual([
    { beforeTaskId: 'a' },
    { beforeTaskId: 'b' },
    { beforeTaskId: 'c', beforeReload: true },
    { beforeTaskId: 'c' },
    { beforeTaskId: null },
  ]);
  for (const place of places)
    expect(placeAt(placed, xOfPlace(placed, place), [])).toEqual(place);
  expect(placeAt(placed, 0, [lane.tasks[0]])).toEqual({ beforeTaskId: 'b' });
});
