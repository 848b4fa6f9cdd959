import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleRoute, timeRoute, type Itinerary } from '..';

const upTo = (max: number) => fc.noBias(fc.nat(max));
const maybe = <Value>(value: fc.Arbitrary<Value>, odds = 2) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: odds - 1 },
    { arbitrary: value, weight: 1 }
  );

const anyItinerary = fc
  .record({
    rows: fc.array(
      fc.record({
        drive: upTo(10),
        service: upTo(10),
        reload: maybe(fc.constant(true), 8),
        release: maybe(upTo(60), 8),
        gaps: maybe(fc.array(upTo(30), { minLength: 2, maxLength: 4 })),
      }),
      { minLength: 1, maxLength: 6 }
    ),
    home: upTo(10),
    rest: maybe(fc.tuple(upTo(80), upTo(30))),
    maxDuration: maybe(upTo(120)),
  })
  .map(({ rows, home, rest, maxDuration }): Itinerary => ({
    hours: { from: 0, to: 170 },
    maxDuration,
    drives: [...rows.map(row => row.drive), home],
    break: rest && {
      duration: 8,
      window: { from: rest[0], to: rest[0] + rest[1] },
    },
    stops: rows.map(({ service, reload, release, gaps }, index) => {
      let time = index * 12;
      const [a, b, c, d] = gaps?.map(gap => (time += gap + 1)) ?? [];
      const windows = [
        { from: a, to: b },
        { from: c, to: d },
      ].filter(window => window.to);
      return reload ? { service, reload } : { service, release, windows };
    }),
  }));

/** A plain reading of the rules, for one departure and one place of the break. */
function simulate(route: Itinerary, departure: number, breakBefore: number) {
  const { stops, drives } = route;
  const releaseFrom = (first: number): number =>
    stops[first] && !stops[first].reload
      ? Math.max(stops[first].release ?? 0, releaseFrom(first + 1))
      : 0;
  const { window, duration } = route.break ?? {};
  if (departure < releaseFrom(0)) return [];
  if (window && breakBefore < 0 && departure < window.from + duration)
    return [];
  let [time, delay] = [departure, 0];
  for (let index = 0; index <= stops.length; index++) {
    const { windows = [], service = 0, reload } = stops[index] ?? {};
    const left = time;
    time += drives[index];
    if (index === breakBefore && (stops[index] || time > window.from)) {
      if (left > window.to) return [];
      time = Math.max(time, window.from) + duration;
    }
    time = Math.max(time, windows.find(({ to }) => time <= to)?.from ?? 0);
    delay += Math.max(0, time - (windows.at(-1)?.to ?? Infinity));
    time = Math.max(time + service, reload ? releaseFrom(index + 1) : 0);
  }
  delay += Math.max(0, time - route.hours.to);
  return { delay, end: time, duration: time - departure, breakBefore };
}

const everyWay = (route: Itinerary) =>
  Array.from({ length: 170 }, (_, departure) =>
    (route.break ? [-1, ...route.stops.keys(), route.stops.length] : [-1]).map(
      breakBefore => simulate(route, departure, breakBefore)
    )
  ).flat(2);

test('each step follows on from the last, with no drive lost', () => {
  fc.assert(
    fc.property(anyItinerary, route => {
      const { steps, departure, driving, end } = timeRoute(route);
      let time = departure;
      for (const step of steps) {
        expect(step.start).toBe(time + step.drive + step.wait);
        time = step.end;
      }
      expect(time).toBe(end);
      expect(driving).toBe(Array.from(route.drives).reduce((a, b) => a + b));
      for (const { start } of steps.filter(step => step.kind === 'break')) {
        expect(start).toBeGreaterThanOrEqual(route.break.window.from);
        expect(start).toBeLessThanOrEqual(route.break.window.to);
      }
      if (steps[0].kind !== 'break') expect(steps[0].wait).toBe(0);
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('no other departure or place of the break is less late, or keeps a longest day that this breaks', () => {
  fc.assert(
    fc.property(anyItinerary, route => {
      const timing = timeRoute(route);
      const ways = everyWay(route);
      const least = Math.min(...ways.map(way => way.delay));
      const best = ways.filter(way => way.delay === least);
      expect(timing.lateness + timing.overtime).toBe(least);
      if (route.maxDuration === undefined)
        expect(timing.end).toBe(Math.min(...best.map(way => way.end)));

      const short = best.filter(way => way.duration <= route.maxDuration);
      // Nobody is held at the depot only so that their break falls outside their day.
      if (
        least === 0 &&
        short.some(way => !route.break || way.breakBefore >= 0)
      )
        expect(timing.excessDuration).toBe(0);
    }),
    { seed: 2, numRuns: 600 }
  );
});

test('deliveries are loaded for their trip, pickups ride to its end, and a pair rides through a reload', () => {
  const { startLoad, peakLoad, steps } = scheduleRoute({
    hours: { from: 0, to: Infinity },
    drives: [1, 1, 1, 1, 1, 1, 1],
    stops: [
      { service: 0, delivery: [40, 2] },
      { service: 0, pickup: [40, 9] },
      { service: 0, paired: [5, 0] },
      { service: 0, reload: true },
      { service: 0, delivery: [30, 0] },
      { service: 0, paired: [-5, 0] },
    ],
  });
  expect([startLoad, peakLoad]).toEqual([
    [40, 2],
    [45, 9],
  ]);
  expect(steps.map(step => step.load[0])).toEqual([0, 40, 45, 35, 5, 0, 0]);
});

test('a van under way drives on and waits, and its day counts from when it left', () => {
  expect(
    timeRoute({
      hours: { from: 100, to: 500 },
      departedAt: 10,
      maxDuration: 200,
      drives: [10, 20],
      stops: [{ service: 5, release: 400, windows: [{ from: 200, to: 300 }] }],
    })
  ).toMatchObject({
    departure: 100,
    waiting: 90,
    end: 225,
    excessDuration: 15,
  });
});
