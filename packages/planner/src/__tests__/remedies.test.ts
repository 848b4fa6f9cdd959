// Why jobs are left out, and the changes that put them in.
import { describe, expect, it } from 'vitest';
import { insertJobs, planFleet, RELOAD, type Problem } from '../index';
import { withJobAnywhere } from './bruteForce';
import { changed, distanceOf, isValid, stopsOf } from './evaluator';
import { DAY, forMany, problems, straightRoad } from './problems';

const BUDGET = { iterations: 50 };

it('offers each job a remedy that fits it into the plan as it stands', () => {
  forMany(100, problems(20, 3), problem => {
    const { routes, unplanned } = planFleet(problem, BUDGET);
    for (const { stops, changes } of unplanned) {
      const hasRoad = routes.some(
        (route, vehicle) =>
          distanceOf(problem, vehicle, [...route, ...stops]) < Infinity
      );
      expect(changes !== null).toBe(hasRoad);
      if (!changes) continue;
      const eased = changed(problem, changes);
      const fits = routes.some((route, vehicle) =>
        withJobAnywhere(eased, vehicle, route, stops).some(other =>
          isValid(eased, vehicle, other)
        )
      );
      expect(fits).toBe(true);
    }
  });
});

it('puts a whole group in at once, and leaves the other stops with their vans and in their order', () => {
  forMany(60, problems(20, 3), problem => {
    const plan = planFleet(problem, BUDGET);
    const group = plan.unplanned.map(({ stops }) => stops);
    const { routes, changes, leftOut } = insertJobs(
      problem,
      plan.routes,
      group.flat()
    );
    const eased = changed(problem, changes);
    expect(
      changes.filter(
        change => 'stop' in change && !group.flat().includes(change.stop)
      )
    ).toEqual([]);
    expect([...stopsOf(routes.flat()), ...leftOut].sort()).toEqual(
      [...problem.stops.keys()].sort()
    );
    routes.forEach((route, vehicle) => {
      expect(isValid(eased, vehicle, route)).toBe(true);
      expect(
        stopsOf(route).filter(stop => !group.flat().includes(stop))
      ).toEqual(stopsOf(plan.routes[vehicle]));
      for (const job of group.filter(([stop]) => leftOut.includes(stop)))
        expect(distanceOf(eased, vehicle, [...route, ...job])).toBe(Infinity);
    });
  });
});

it('gives each job left out its own cause, and the least change', () => {
  const stop = { place: 1, service: 0 };
  const { routes, unplanned } = planFleet(
    {
      profiles: straightRoad(0, 100, Infinity),
      vehicles: [
        {
          start: 0,
          end: 0,
          hours: { from: 0, to: 1000 },
          maxDuration: 500,
          capacity: [10, 50],
        },
      ],
      stops: [
        { ...stop, windows: [{ from: 0, to: 60 }] },
        { ...stop, delivery: [1, 70] },
        { ...stop, place: 2 },
        { ...stop, service: 200, windows: [{ from: 800, to: 900 }] },
        { ...stop, windows: [{ from: 2000, to: 3000 }] },
        { ...stop, service: 400 },
        { ...stop, skills: ['gas'] },
        { ...stop, release: 850 },
        { ...stop, service: 9000 },
      ],
      horizon: 5000,
    },
    BUDGET
  );
  expect(routes).toEqual([[]]);
  expect(unplanned).toMatchObject([
    { cause: 'window', changes: [{ kind: 'window', stop: 0, to: 100 }] },
    { cause: 'load', changes: [{ kind: 'capacity', capacity: [10, 70] }] },
    { cause: 'no-road', changes: null },
    { cause: 'hours', changes: [{ kind: 'hours', to: 1100 }] },
    { cause: 'window', changes: [{ kind: 'hours', to: 2100 }] },
    {
      cause: 'longest-day',
      changes: [{ kind: 'longest-day', maxDuration: 600 }],
    },
    { cause: 'skills', changes: [{ kind: 'skills', skills: ['gas'] }] },
    { cause: 'release', changes: [{ kind: 'hours', to: 1050 }] },
    { cause: 'hours', changes: null },
  ]);
});

it('refuses to add jobs to routes that part a pair', () => {
  const problem = {
    profiles: straightRoad(0),
    stops: [
      { place: 0, service: 0, drop: 1 },
      ...Array(2).fill({ place: 0, service: 0 }),
    ],
    vehicles: Array(2).fill({ hours: DAY }),
  };
  expect(() => insertJobs(problem, [[0], [1]], [2])).toThrow(
    'Route 0 parts or reverses a pair.'
  );
});

describe('more crates than the vans hold', () => {
  const van = {
    start: 0,
    end: 0,
    hours: DAY,
    capacity: [4],
    possibleReload: { place: 0, duration: 600 },
  };
  const problem: Problem = {
    profiles: straightRoad(
      ...Array.from({ length: 15 }, (_, place) => 60 * place)
    ),
    stops: Array.from({ length: 14 }, (_, i) => ({
      place: i + 1,
      service: 60,
      delivery: [1],
    })),
    vehicles: [van, van],
  };
  const plan = planFleet(problem, { iterations: 500 });

  it('are each left out for their load, with reloads as the remedy', () => {
    expect(plan.unplanned).toMatchObject(
      Array(6).fill({ cause: 'load', changes: [{ kind: 'reloads' }] })
    );
  });

  it('all go in with reloads and nothing else, in as few trips as hold them', () => {
    const { routes, changes, leftOut } = insertJobs(
      problem,
      plan.routes,
      plan.unplanned.flatMap(({ stops }) => stops)
    );
    expect(leftOut).toEqual([]);
    expect(new Set(changes.map(({ kind }) => kind))).toEqual(
      new Set(['reloads'])
    );
    expect(routes.flat().filter(step => step === RELOAD)).toHaveLength(2);
  });
});
