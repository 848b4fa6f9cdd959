// Fleet plans, checked by an independent evaluator and against brute force.
import { describe, expect, it } from 'vitest';
import {
  planFleet,
  scheduleRoute,
  type Problem,
  type Progress,
} from '../index';
import {
  bruteForce,
  costOf,
  isBreakDue,
  isValid,
  withStopAnywhere,
} from './evaluator';
import { DAY, forMany, problems, straightRoad } from './problems';

const BUDGET = { iterations: 500 };
const van = { start: 0, end: 0, hours: DAY };
const ascending = (a: number, b: number) => a - b;

describe('any plan', () => {
  it.each(['least-driving', 'even-work'] as const)(
    'for %s is valid and leaves out nothing that fits',
    goal => {
      forMany(80, problems(70, 6), problem => {
        const { routes, unplanned } = planFleet({ ...problem, goal }, BUDGET);
        const absent = unplanned.map(({ stop }) => stop);
        expect([...routes.flat(), ...absent].sort(ascending)).toEqual([
          ...problem.stops.keys(),
        ]);
        routes.forEach((route, vehicle) => {
          expect(isValid(problem, vehicle, route)).toBe(true);
          expect(scheduleRoute(problem, vehicle, route)).toMatchObject({
            lateness: 0,
            overtime: 0,
            overload: 0,
            missingLegs: 0,
          });
          const fuller = absent.flatMap(stop => withStopAnywhere(route, stop));
          expect(
            fuller.filter(order => isValid(problem, vehicle, order))
          ).toEqual([]);
        });
      });
    }
  );

  it('is as good as brute force on a small problem', () => {
    forMany(100, problems(5, 2), problem => {
      const { routes } = planFleet(problem, { iterations: 3000 });
      const best = bruteForce(problem);
      expect(routes.flat()).toHaveLength(best.served);
      expect(costOf(problem, routes)).toBeCloseTo(best.cost);
    });
  });

  it('offers remedies that work, and that would not if any smaller', () => {
    forMany(100, problems(25, 3), problem => {
      const { routes, unplanned } = planFleet(problem, { iterations: 50 });
      for (const { stop, remedy } of unplanned.filter(({ remedy }) => remedy)) {
        const fits = ({
          extraWindow,
          extraHours,
          extraCapacity,
        }: typeof remedy) => {
          const eased = structuredClone(problem);
          const vehicle = eased.vehicles[remedy.vehicle];
          if (!isBreakDue(vehicle)) delete vehicle.break;
          vehicle.hours.to += extraHours;
          if (extraCapacity) vehicle.capacity += extraCapacity;
          if (extraWindow) eased.stops[stop].window.to += extraWindow;
          return isValid(
            eased,
            remedy.vehicle,
            routes[remedy.vehicle].toSpliced(remedy.position, 0, stop)
          );
        };
        expect(fits(remedy)).toBe(true);
        for (const extra of ['extraWindow', 'extraHours', 'extraCapacity']) {
          if (remedy[extra] > 0)
            expect(fits({ ...remedy, [extra]: remedy[extra] - 0.01 })).toBe(
              false
            );
        }
      }
    });
  });

  it('keeps locked stops in order, even late, overloaded or out of reach', () => {
    forMany(100, problems(25, 3), problem => {
      const locked = [...problem.stops.keys()].slice(0, 4).reverse();
      const vehicles = problem.vehicles.with(0, {
        ...problem.vehicles[0],
        locked,
      });
      const { routes } = planFleet(
        { ...problem, vehicles },
        { iterations: 200 }
      );
      expect(routes[0].filter(stop => locked.includes(stop))).toEqual(locked);
      expect(new Set(routes.flat()).size).toBe(routes.flat().length);
      const [before, after] = [locked, routes[0]].map(order =>
        scheduleRoute(problem, 0, order)
      );
      expect(after.lateness + after.overtime).toBeCloseTo(
        before.lateness + before.overtime
      );
      expect(after.overload).toBe(before.overload);
    });
  });

  it('is the same for the same seed and iterations', () => {
    forMany(10, problems(60, 5), problem => {
      const budget = { ...BUDGET, seed: 7 };
      expect(planFleet(structuredClone(problem), budget)).toEqual(
        planFleet(problem, budget)
      );
    });
  });
});

it('gives each stop left out its own cause', () => {
  const { routes, unplanned } = planFleet(
    {
      profiles: straightRoad(0, 100, Infinity),
      vehicles: [
        { ...van, hours: { from: 0, to: 1000 }, capacity: 10, aboard: 2 },
      ],
      stops: [
        { place: 1, service: 0, window: { from: 0, to: 60 } },
        { place: 1, service: 0, load: 11 },
        { place: 2, service: 0 },
        { place: 1, service: 900 },
        { place: 1, service: 0, window: { from: 2000, to: 3000 } },
      ],
    },
    BUDGET
  );
  expect(routes).toEqual([[]]);
  expect(unplanned).toMatchObject([
    { stop: 0, cause: 'window', remedy: { extraWindow: 40 } },
    { stop: 1, cause: 'too-heavy', remedy: { extraCapacity: 3 } },
    { stop: 2, cause: 'no-road', remedy: null },
    { stop: 3, cause: 'no-hours', remedy: { extraHours: 100 } },
    { stop: 4, cause: 'window', remedy: { extraHours: 1100 } },
  ]);
});

it('fills the day well when there is far more work than fits', () => {
  const marks = Array.from({ length: 300 }, (_, i) => (i * 77) % 300);
  const { routes } = planFleet(
    {
      profiles: straightRoad(...marks),
      stops: marks.map((_, place) => ({ place, service: 10 })),
      vehicles: [{ ...van, hours: { from: 0, to: 600 } }],
    },
    { iterations: 20_000 }
  );
  // The 50 nearest stops are the most that fit.
  expect(routes[0].length).toBeGreaterThan(45);
});

it('for even work, drives a little further to serve other stops before a long wait', () => {
  const stops = [1, 2, 3, 4].map(place => ({ place, service: 600 }));
  const problem: Problem = {
    profiles: straightRoad(0, 10, 20, 30, 40),
    stops: stops.with(1, { ...stops[1], window: { from: 9000, to: Infinity } }),
    vehicles: [{ start: 0, hours: DAY }],
  };
  expect(planFleet(problem, BUDGET).routes).toEqual([[0, 1, 2, 3]]);
  expect(
    planFleet({ ...problem, goal: 'even-work' }, BUDGET).routes[0].at(-1)
  ).toBe(1);
});

describe('a hundred stops at one address', () => {
  const problem: Problem = {
    profiles: straightRoad(0, 600),
    stops: Array(100).fill({ place: 1, service: 300 }),
    vehicles: Array(4).fill(van),
  };
  const sizesFor = (changes: Partial<Problem>) =>
    planFleet({ ...problem, ...changes }, BUDGET)
      .routes.map(route => route.length)
      .sort(ascending);

  it('go on one van for least driving', () => {
    expect(sizesFor({})).toEqual([0, 0, 0, 100]);
  });

  it('are shared for even work', () => {
    expect(sizesFor({ goal: 'even-work' })).toEqual([25, 25, 25, 25]);
  });

  it('are joined by a very long one, however uneven that is', () => {
    const stops = [...problem.stops, { place: 1, service: 98_800 }];
    expect(sizesFor({ goal: 'even-work', stops })).toEqual([1, 33, 33, 34]);
  });

  it('are all left out without a vehicle', () => {
    expect(
      planFleet({ ...problem, vehicles: [] }, BUDGET).unplanned
    ).toHaveLength(100);
  });

  it('are all planned when the search is stopped half way', () => {
    const reports: Progress[] = [];
    const { routes } = planFleet(problem, BUDGET, {
      onProgress: progress => reports.push(progress),
      shouldStop: () => reports.some(({ share }) => share > 0.5),
    });
    expect(reports.at(-1)).toEqual({
      share: expect.closeTo(0.5, 1),
      cost: 1200,
      unplanned: 0,
    });
    expect(routes.flat()).toHaveLength(100);
  });

  it.each([
    [{ stops: [{ place: 2, service: 0 }] }, 'Stop 0 lies outside'],
    [{ stops: [{ place: 1, service: NaN }] }, 'invalid service time'],
    [{ vehicles: [{ hours: { from: 9, to: 8 } }] }, 'invalid hours'],
    [{ vehicles: [{ ...van, locked: [1, 1] }] }, 'locked once'],
  ])('are refused with %j', (changes, message) => {
    expect(() => sizesFor(changes)).toThrow(message);
  });
});
