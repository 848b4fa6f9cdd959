import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clockTimeIn,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
} from '../../../time';
import { sampleDriver, sampleTask } from '../../__tests__/samples';
import { forecastRoute } from '../forecast';

const timezone = 'Europe/London';
const date = '2027-06-10';
const at = (time: string, day = date) => instantAt(day, time, timezone);
const now = (time: string, day = date) => toMillis(at(time, day));

const stop = (n: number, rest = {}) =>
  sampleTask(`s${n}`, {
    date,
    lat: 52 + n / 50,
    state: 'assigned',
    stateAt: at('06:00'),
    ...rest,
  });
const driver = {
  ...sampleDriver('ana'),
  onShift: true,
  workHours: { start: '09:00', end: '17:00' },
  workBreak: null,
  startPlace: { address: 'Depot', lat: 52, lng: -1 },
};

/** Three stops in a line, ten minutes apart. */
const day = ({
  stops = [stop(1), stop(2), stop(3)],
  legs = [1, 2, 3].map(n => ({ taskId: `s${n}`, durationS: 600 })),
  steps = [],
  returnLegs = [],
  ...rest
}: any = {}) => ({
  date,
  timezone,
  driver,
  nowMs: now('07:00'),
  tasks: stops,
  route: { steps, legs, returnLegs, departedAt: null },
  ...rest,
});
const forecastArrivals = situation => forecastRoute(situation).arrivals;
const times = (rest?: object) =>
  [...forecastArrivals(day(rest))]
    .map(([id, { atMs }]) => `${id} ${clockTimeIn(atMs, timezone)}`)
    .join(', ');

test('a day starts with the working hours and adds legs and durations', () => {
  expect(times()).toBe('s1 09:10, s2 09:25, s3 09:40');
});

test('a driver waits for a window, and a missed one is late by the difference', () => {
  const stops = [
    stop(1, { windowStart: at('10:00') }),
    stop(2, { windowEnd: at('10:05') }),
  ];
  expect(forecastArrivals(day({ stops })).get('s2')).toEqual({
    atMs: now('10:15'),
    lateS: 600,
  });
});

test('a fresh position shortens the leg under way, and an old one is ignored', () => {
  const underWay = {
    nowMs: now('11:00'),
    stops: [stop(1, { state: 'en_route', stateAt: at('10:58') }), stop(2)],
  };
  const halfway = { lat: 52.01, lng: -1 };
  expect(
    times({ ...underWay, position: { ...halfway, at: at('11:00') } })
  ).toBe('s1 11:05, s2 11:20');
  expect(
    times({ ...underWay, position: { ...halfway, at: at('10:00') } })
  ).toBe('s1 11:08, s2 11:23');
});

test('a drive is reckoned from the last known place however long the phone is silent, and from none has no time', () => {
  const underWay = {
    driver: { ...driver, startPlace: null },
    stops: [stop(9, { state: 'en_route', stateAt: at('08:00') })],
  };
  const position = { lat: 52, lng: -1, at: at('07:59') };
  for (const time of ['08:01', '08:06', '08:30'])
    expect(times({ ...underWay, position, nowMs: now(time) })).toBe('s9 08:48');
  expect(times({ ...underWay, nowMs: now('08:06') })).toBe('');
});

test('each step has its times and load, through a reload and home', () => {
  const situation = day({
    driver: { ...driver, endPlace: driver.startPlace, reloadMin: 15 },
    stops: [
      stop(1, { load: 30, windowStart: at('10:00') }),
      stop(2, { load: 20, weight: 1.5, readyAt: at('11:00') }),
    ],
    steps: [{ kind: 'task', taskId: 's1' }, { kind: 'reload' }],
    returnLegs: [
      { kind: 'reload', fromTaskId: 's1', durationS: 720 },
      { kind: 'end', fromTaskId: 's2', durationS: 1200 },
    ],
  });
  const lines = forecastRoute(situation).steps.map(step =>
    [
      step.kind,
      step.driveMs / MINUTE_MS,
      step.waitMs / MINUTE_MS,
      clockTimeIn(step.startMs, timezone),
      step.aboard.load,
      step.aboard.weight,
    ].join(' ')
  );
  expect(lines).toEqual([
    'task 10 0 10:00 0 0',
    'reload 12 28 10:45 20 1.5',
    'task 10 0 11:10 0 0',
    'end 20 0 11:35 0 0',
  ]);
});

test('a driver who misses the first window waits for the second', () => {
  const windows = {
    windowEnd: at('09:05'),
    secondWindowStart: at('14:00'),
    secondWindowEnd: at('15:00'),
  };
  expect(
    forecastArrivals(day({ stops: [stop(1, windows)] })).get('s1')
  ).toEqual({ atMs: now('14:00'), lateS: 0 });
});

test("a date's own hours come before the weekday's, and those before the usual ones", () => {
  const from = (start: string) => ({ workHours: { start, end: '18:00' } });
  const weekdays = { 4: from('10:00') };
  const days = { [date]: from('11:00') };
  const stops = [stop(1)];
  expect(times({ stops, driver: { ...driver, weekdays } })).toBe('s1 10:10');
  expect(times({ stops, driver: { ...driver, weekdays, days } })).toBe(
    's1 11:10'
  );
});

test('a stop taken out of turn comes first, and work that overruns delays the rest', () => {
  const stops = [stop(1), stop(2, { state: 'loading', stateAt: at('10:00') })];
  expect(times({ stops, nowMs: now('10:01') })).toBe('s1 10:15');
  expect(times({ stops, nowMs: now('10:30') })).toBe('s1 10:40');
});

test('a cancelled stop is driven past', () => {
  expect(
    times({ stops: [stop(1), stop(2, { state: 'cancelled' }), stop(3)] })
  ).toBe('s1 09:10, s3 09:35');
});

test('the break is taken once, in a wait if one holds it, and not after its time has passed', () => {
  const resting = {
    driver: {
      ...driver,
      workBreak: { earliest: '09:00', latest: '09:20', minutes: 30 },
    },
  };
  expect(times(resting)).toBe('s1 09:10, s2 09:55, s3 10:10');
  expect(
    times({
      ...resting,
      stops: [stop(1, { windowStart: at('10:00') }), stop(2)],
    })
  ).toBe('s1 10:00, s2 10:15');
  expect(times({ ...resting, nowMs: now('12:00') })).toBe(
    's1 12:10, s2 12:25, s3 12:40'
  );
});

test('the break goes into a wait too short to hold it, where that keeps a later window', () => {
  const workBreak = { earliest: '09:00', latest: '09:40', minutes: 30 };
  const stops = [
    stop(1, { windowStart: at('09:30') }),
    stop(2),
    stop(3, { windowEnd: at('10:15') }),
  ];
  expect(times({ driver: { ...driver, workBreak }, stops })).toBe(
    's1 09:40, s2 09:55, s3 10:10'
  );
  const [first, second] = stops;
  expect(
    times({
      driver: { ...driver, workBreak },
      stops: [{ ...first, windowEnd: at('09:35') }, second],
    })
  ).toBe('s1 09:30, s2 10:15');
});

test('another day ignores where the van is now, and a day that is over has no arrivals', () => {
  const eve = at('20:00', '2027-06-09');
  expect(
    times({ nowMs: toMillis(eve), position: { lat: 55, lng: 0, at: eve } })
  ).toBe(times());
  expect(times({ nowMs: now('01:00', '2027-06-11') })).toBe('');
});

test('a night shift runs on past midnight', () => {
  const workHours = { start: '22:00', end: '06:00' };
  expect(
    times({
      driver: { ...driver, workHours },
      stops: [stop(1)],
      nowMs: now('01:00', '2027-06-11'),
    })
  ).toBe('s1 01:10');
});

test('hours keep their wall-clock time on the day that the clocks change', () => {
  expect(times({ date: '2027-03-28', nowMs: now('00:30', '2027-03-28') })).toBe(
    times()
  );
});

test('without hours a driver sets out at eight, or in time for an earlier window', () => {
  const free = {
    driver: { ...driver, workHours: null, onShift: false },
    nowMs: now('04:00'),
  };
  expect(times({ ...free, stops: [stop(1)] })).toBe('s1 08:10');
  expect(
    times({ ...free, stops: [stop(1, { windowStart: at('06:00') })] })
  ).toBe('s1 06:00');
});

const moment = fc
  .integer({ min: 0, max: 720 })
  .map(minutes => now('06:00') + minutes * MINUTE_MS);
const anyDay = fc
  .record({
    nowMs: moment,
    rows: fc.array(
      fc.record({
        state: fc.constantFrom(
          'assigned',
          'assigned',
          'completed',
          'failed',
          'cancelled'
        ),
        lat: fc.integer({ min: 0, max: 5 }).map(n => 52 + n / 100),
        durationMin: fc.nat(60),
        durationS: fc.nat(3600),
        windowStart: fc.option(moment.map(toIso)),
        windowEnd: fc.option(moment.map(toIso)),
      }),
      { maxLength: 12 }
    ),
  })
  .map(({ nowMs, rows }) =>
    day({
      nowMs,
      stops: rows.map((row, n) => stop(n, row)),
      legs: rows.map(({ durationS }, n) => ({ taskId: `s${n}`, durationS })),
    })
  );

test('each waiting stop is reached after now, its window and the work before it', () => {
  fc.assert(
    fc.property(anyDay, input => {
      const arrivals = forecastArrivals(input);
      const waiting = input.tasks.filter(({ state }) => state === 'assigned');
      expect([...arrivals.keys()]).toEqual(waiting.map(({ id }) => id));
      let freeMs = input.nowMs;
      for (const { id, windowStart, windowEnd, durationMin } of waiting) {
        const { atMs, lateS } = arrivals.get(id)!;
        expect(atMs).toBeGreaterThanOrEqual(
          Math.max(freeMs, toMillis(windowStart ?? 0))
        );
        expect(lateS > 0).toBe(
          windowEnd !== null && atMs > toMillis(windowEnd)
        );
        freeMs = atMs + durationMin * MINUTE_MS;
      }
    }),
    { seed: 1 }
  );
});

test('neither time passing nor a break brings an arrival forward', () => {
  const workBreak = { earliest: '12:00', latest: '13:00', minutes: 45 };
  fc.assert(
    fc.property(anyDay, fc.nat(120), (input, minutes) => {
      const later = forecastArrivals({
        ...input,
        nowMs: input.nowMs + minutes * MINUTE_MS,
      });
      const rested = forecastArrivals({
        ...input,
        driver: { ...driver, workBreak },
      });
      for (const [id, { atMs }] of forecastArrivals(input)) {
        expect(later.get(id)!.atMs).toBeGreaterThanOrEqual(atMs);
        expect(rested.get(id)!.atMs).toBeGreaterThanOrEqual(atMs);
      }
    }),
    { seed: 2 }
  );
});
