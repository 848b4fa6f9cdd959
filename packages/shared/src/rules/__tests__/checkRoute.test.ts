import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Member } from '../../api/people/team';
import type { Task } from '../../api/work/tasks';
import { checkRoute } from '../checkRoute';
import { forecastRoute } from '../forecast/forecast';
import { describeLimit } from '../limits';
import { isTask, RELOAD, stepOf, type RouteStop } from '../routeSteps';
import { at, DATE, sampleDriver, sampleTask } from './samples';

const task = (id: string, fields: Partial<Task> = {}) =>
  sampleTask(id, { driverId: 'ana', ...fields });

const situationOf = (stops: RouteStop[], driver: Partial<Member> = {}) => ({
  date: DATE,
  timezone: 'UTC',
  nowMs: Date.parse(at('07:00')),
  driver: sampleDriver('ana', { reloadMin: 10, ...driver }),
  tasks: stops.filter(isTask),
  route: {
    steps: stops.map(stepOf),
    legs: stops.filter(isTask).map(({ id }) => ({ taskId: id, durationS: 60 })),
    returnLegs: [],
    departedAt: null,
  } as any,
});

const broken = (stops: RouteStop[], driver?: Partial<Member>) =>
  checkRoute(situationOf(stops, driver)).map(limit =>
    describeLimit(limit, { loadUnit: 'crates', weightUnit: 'kg' })
  );

test('a van that holds 50 can drop 40 and then collect 40, but not the other way round', () => {
  const stops = [
    task('a', { load: 40 }),
    task('b', { type: 'pickup', load: 40 }),
  ];
  expect(broken(stops, { capacity: 50 })).toEqual([]);
  expect(broken(stops.reverse(), { capacity: 50 })).toEqual([
    '30 crates over capacity',
  ]);
});

test("a trip's deliveries count together, done ones too, until a reload", () => {
  const done = task('a', { load: 30, weight: 90.5, state: 'completed' });
  const next = task('b', { load: 10, weight: 10 });
  const van = { capacity: 30, maxWeight: 100 };
  expect(broken([done, next], van)).toEqual([
    '10 crates over capacity',
    '0.5 kg over the weight limit',
  ]);
  expect(broken([done, RELOAD, next], van)).toEqual([]);
});

test('what could not be delivered stays aboard', () => {
  const stops = [
    task('a', { load: 20, state: 'failed' }),
    task('b', { load: 20, type: 'pickup' }),
  ];
  expect(broken(stops, { capacity: 30 })).toEqual(['10 crates over capacity']);
});

test('every other limit is named', () => {
  const stops = [
    task('a', { state: 'completed' }),
    task('b', {
      skills: ['Gas', 'Ladder'],
      readyAt: at('09:00'),
      durationMin: 119,
    }),
    RELOAD,
    task('c', { windowEnd: at('08:00') }),
  ];
  const limits = checkRoute(
    situationOf(stops, {
      skills: ['gas'],
      reloadMin: null,
      maxDayMin: 120,
      workHours: { start: '06:00', end: '09:00' },
      weekdays: { 6: { off: true } },
    })
  );
  expect(limits).toMatchObject([
    { code: 'day_off' },
    { code: 'no_reloads' },
    { code: 'overtime' },
    { code: 'day_too_long' },
    { code: 'skills_missing', taskId: 'b', skills: ['Ladder'] },
    { code: 'not_ready', taskId: 'b' },
    { code: 'late', taskId: 'c' },
  ]);
});

test('the load after each step is the sum of what is between its loading and its unloading', () => {
  const anyRoute = fc
    .array(
      fc.tuple(
        fc.constantFrom('delivery', 'pickup', 'pair', 'reload'),
        fc.nat(9)
      ),
      {
        minLength: 1,
      }
    )
    .map(jobs =>
      jobs.flatMap(([kind, load], n): RouteStop[] => {
        if (kind === 'reload') return [RELOAD];
        if (kind !== 'pair') return [task(`${n}`, { type: kind, load })];
        return Array(2).fill(task(`${n}`, { type: 'pickup', load }));
      })
    )
    .chain(stops => fc.shuffledSubarray(stops, { minLength: stops.length }))
    .map(stops =>
      stops.map((stop, index) =>
        isTask(stop) && stops.indexOf(stop) < index
          ? task(`${stop.id} drop`, { pickupId: stop.id })
          : stop
      )
    );

  fc.assert(
    fc.property(anyRoute, stops => {
      const rides = stops.flatMap((stop, index) => {
        if (!isTask(stop) || stop.pickupId) return [];
        const { load } = stop;
        if (stop.type === 'delivery')
          return { load, from: stops.lastIndexOf(RELOAD, index), to: index };
        const drop = stops.findIndex(other => other['pickupId'] === stop.id);
        const to = drop < 0 ? [...stops, RELOAD].indexOf(RELOAD, index) : drop;
        return { load, from: index, to };
      });
      const aboardAfter = (index: number) =>
        rides
          .filter(({ from, to }) => from <= index && index < to)
          .reduce((sum, ride) => sum + ride.load, 0);
      const { steps, tripLoad } = forecastRoute(situationOf(stops));
      expect(
        [tripLoad, ...steps.map(step => step.aboard)].map(({ load }) => load)
      ).toEqual([-1, ...stops.keys()].map(aboardAfter));
    }),
    { seed: 1 }
  );
});
