// The planner and the board each work out a route's times, and must agree on whether it is punctual.
import { scheduleRoute } from '@vanward/planner';
import { forecastArrivals, toIso } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { millisAt } from '../solving/problem';

const date = '2031-03-04';
const HOUR = 3600;
const place = { lat: 52, lng: -1 };
const driver = {
  onShift: false,
  startPlace: { ...place, address: 'Depot' },
  workHours: { start: '08:00', end: '20:00' },
  workBreak: { earliest: '09:00', latest: '10:30', minutes: 30 },
};
const van = {
  start: 0,
  hours: { from: 8 * HOUR, to: 20 * HOUR },
  break: { duration: HOUR / 2, window: { from: 9 * HOUR, to: 10.5 * HOUR } },
};

const seconds = (max: number) => fc.noBias(fc.nat(max));
const anyRoute = fc.array(
  fc.record({
    drive: seconds(600),
    durationMin: seconds(20),
    opens: seconds(1500),
    open: seconds(HOUR),
  }),
  { minLength: 10, maxLength: 10 }
);

test('a route that the planner finds punctual, with its break, shows no late stop', () => {
  fc.assert(
    fc.property(anyRoute, route => {
      const windows = route.map(({ opens, open }, index) => {
        const from = van.hours.from + index * 1200 + opens;
        return { from, to: from + open };
      });
      const drivesTo = [0, ...route.map(({ drive }) => drive)];
      const durations = Float64Array.from(drivesTo.flatMap(() => drivesTo));
      const stops = route.map(({ durationMin }, index) => ({
        place: index + 1,
        service: durationMin * 60,
        window: windows[index],
      }));
      const problem = {
        profiles: [{ durations, distances: durations }],
        stops,
        vehicles: [van],
      };
      fc.pre(scheduleRoute(problem, 0, [...route.keys()]).lateness === 0);

      const arrivals = forecastArrivals({
        date,
        driver,
        timezone: 'UTC',
        nowMs: millisAt(date, 0),
        legs: route.map(({ drive }, index) => ({
          taskId: `${index}`,
          durationS: drive,
        })),
        stops: route.map(({ durationMin }, index) => ({
          ...place,
          id: `${index}`,
          state: 'assigned',
          stateAt: toIso(date),
          durationMin,
          windowStart: toIso(millisAt(date, windows[index].from)),
          windowEnd: toIso(millisAt(date, windows[index].to)),
        })),
      });
      expect([...arrivals.values()].map(({ lateS }) => lateS)).toEqual(
        route.map(() => 0)
      );
    }),
    { seed: 1, numRuns: 500 }
  );
});
