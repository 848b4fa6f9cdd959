// Fleet plans, checked by an independent evaluator and against brute force.
import { describe, expect, it } from 'vitest';
import {
  planFleet,
  scheduleRoute,
  type Problem,
  type Progress,
} from '../index';
import { bruteForce, scoreOf, withJobAnywhere } from './bruteForce';
import {
  distanceOf,
  isValid,
  jobsOf,
  keepsPairs,
  mayServe,
  stopsOf,
} from './evaluator';
import {
  DAY,
  forMany,
  LIMITS,
  problems,
  PROMISES,
  straightRoad,
  WISHES,
} from './problems';

const BUDGET = { iterations: 500 };
const van = { start: 0, end: 0, hours: DAY };
const ascending = (a: number, b: number) => a - b;

const placesFor = (problem: Problem, routes, job: number[]) =>
  routes.flatMap((route, vehicle) =>
    withJobAnywhere(problem, vehicle, route, job).filter(other =>
      isValid(problem, vehicle, other)
    )
  );

describe('any plan', () => {
  it.each(['least-driving', 'even-work'] as const)(
    'for %s is valid and leaves out nothing that fits',
    goal => {
      forMany(40, problems(45, 5, [...LIMITS, ...WISHES]), problem => {
        const { routes, unplanned } = planFleet(
          { ...problem, goal },
          { iterations: 200 }
        );
        const absent = unplanned.map(({ stops }) => stops);
        expect(stopsOf([...routes, ...absent].flat()).sort(ascending)).toEqual([
          ...problem.stops.keys(),
        ]);
        expect(
          routes.filter((route, vehicle) => !isValid(problem, vehicle, route))
        ).toEqual([]);
        expect(absent.flatMap(job => placesFor(problem, routes, job))).toEqual(
          []
        );
      });
    }
  );

  it('is as good as brute force on a small problem', () => {
    forMany(80, problems(5, 2), problem => {
      const { routes } = planFleet(problem, { iterations: 3000 });
      const best = bruteForce(problem);
      expect(scoreOf(problem, routes)).toEqual({
        ...best,
        cost: expect.closeTo(best.cost),
      });
    });
  });

  it('leaves out no urgent job to make room for normal ones, however short the search', () => {
    forMany(60, problems(35, 3), problem => {
      const { routes, unplanned } = planFleet(problem, { iterations: 48 });
      const isUrgent = (job: number[]) =>
        job.some(stop => problem.stops[stop].priority);
      const normal = jobsOf(problem)
        .filter(job => !isUrgent(job))
        .flat();
      const cleared = routes.map(route =>
        route.filter(step => !normal.includes(step))
      );
      const urgent = unplanned.map(({ stops }) => stops).filter(isUrgent);
      expect(urgent.flatMap(job => placesFor(problem, cleared, job))).toEqual(
        []
      );
    });
  });

  it('keeps stops that are locked, aboard or promised, and lets no other stop break a limit', () => {
    forMany(100, problems(16, 3, [...LIMITS, ...PROMISES]), drawn => {
      const locked = jobsOf(drawn)
        .filter(([stop]) => drawn.stops[stop].aboard === undefined)
        .slice(0, 3)
        .reverse()
        .flat();
      const problem = {
        ...drawn,
        vehicles: drawn.vehicles.with(0, { ...drawn.vehicles[0], locked }),
      };
      const { routes } = planFleet(problem, { iterations: 200 });
      expect(routes[0].filter(stop => locked.includes(stop))).toEqual(locked);
      expect(new Set(stopsOf(routes.flat())).size).toBe(
        stopsOf(routes.flat()).length
      );
      if (
        locked.some(
          stop =>
            distanceOf(
              {
                ...problem,
                vehicles: [
                  {
                    start: 0,
                    hours: DAY,
                    profile: problem.vehicles[0].profile,
                  },
                ],
              },
              0,
              [stop]
            ) === Infinity
        )
      )
        return;

      const isKept = (stop: number) =>
        problem.stops[stop].required ||
        problem.stops[stop].aboard !== undefined;
      const kept = jobsOf(problem).filter(job => job.some(isKept));
      for (const job of kept.filter(
        ([stop]) => !routes.flat().includes(stop)
      )) {
        const able = routes.filter(
          (route, vehicle) =>
            job.every(stop => mayServe(problem, vehicle, stop)) &&
            distanceOf(problem, vehicle, [...route, ...job]) < Infinity
        );
        expect(able).toEqual([]);
      }
      routes.forEach((route, vehicle) => {
        const added = stopsOf(route).filter(
          stop => ![...locked, ...kept.flat()].includes(stop)
        );
        const after = scheduleRoute(problem, vehicle, route);
        const others = route.filter(step => !added.includes(step));
        const first = problem.vehicles[vehicle].underWay
          ? 0
          : others.indexOf(stopsOf(others)[0]);
        const before = scheduleRoute(
          problem,
          vehicle,
          first < 0 ? [] : others.slice(first)
        );
        expect(keepsPairs(problem, route)).toBe(true);
        expect(
          stopsOf(route).filter(
            stop => !locked.includes(stop) && !mayServe(problem, vehicle, stop)
          )
        ).toEqual([]);
        for (const faults of [
          ['lateness', 'overtime'],
          ['excessDuration'],
          ['overload', 'unloaded', 'unreleased', 'putOff'],
        ]) {
          const totalOf = schedule =>
            faults.reduce((sum, fault) => sum + schedule[fault], 0);
          expect(totalOf(after), faults[0]).toBeLessThan(
            totalOf(before) + 1e-3
          );
        }
      });
    });
  });

  it('keeps every promise that the routes as they stand keep, however short the search', () => {
    forMany(30, problems(30, 3), problem => {
      const { routes } = planFleet(problem, { iterations: 200 });
      const promised = {
        ...problem,
        stops: problem.stops.map((stop, index) => ({
          ...stop,
          required: routes.flat().includes(index),
        })),
        vehicles: problem.vehicles.map((vehicle, index) => ({
          ...vehicle,
          current: routes[index],
        })),
      };
      const again = planFleet(promised, { iterations: 1 }).routes;
      expect(again.flat()).toEqual(
        expect.arrayContaining(stopsOf(routes.flat()))
      );
      expect(
        again.filter((route, vehicle) => !isValid(problem, vehicle, route))
      ).toEqual([]);
    });
  });

  it('is the same for the same seed and iterations', () => {
    forMany(6, problems(45, 5), problem => {
      const budget = { ...BUDGET, seed: 7 };
      expect(planFleet(structuredClone(problem), budget)).toEqual(
        planFleet(problem, budget)
      );
    });
  });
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
    stops: stops.with(1, {
      ...stops[1],
      windows: [{ from: 9000, to: Infinity }],
    }),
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
    [{ stops: [{ place: 1, service: 0, drop: 0 }] }, 'only one pair'],
    [
      { stops: [{ place: 1, service: 0, aboard: 4 }] },
      'vehicle that does not exist',
    ],
  ])('are refused with %j', (changes, message) => {
    expect(() => sizesFor(changes)).toThrow(message);
  });
});
