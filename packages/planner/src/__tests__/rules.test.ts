// Days that firms have, each small enough to work out by hand.
import { describe, expect, it } from 'vitest';
import { planFleet, RELOAD, type Problem } from '../index';
import { DAY, straightRoad } from './problems';

const van = { start: 0, end: 0, hours: DAY };
const reload = { place: 0, duration: 60 };
const at = (place: number, rules = {}) => ({ place, service: 60, ...rules });
const between = (from: number, to: number) => [{ from, to }];

const routesFor = (problem: Omit<Problem, 'profiles'>) =>
  planFleet(
    { profiles: straightRoad(0, 100, 200, 300), ...problem },
    { iterations: 500 }
  ).routes;

it('has a van that holds 50 drop 40 and then collect 40', () => {
  const stops = [at(1, { pickup: [40] }), at(2, { delivery: [40] })];
  expect(routesFor({ stops, vehicles: [{ ...van, capacity: [50] }] })).toEqual([
    [1, 0],
  ]);
});

it('goes back for goods that are ready later', () => {
  const stops = [
    at(1, { release: 5000 }),
    at(2, { windows: between(0, 1000) }),
  ];
  expect(routesFor({ stops, vehicles: [{ ...van, reload }] })).toEqual([
    [1, RELOAD, 0],
  ]);
});

it('uses a second window to keep a day short', () => {
  const stops = [
    at(1, { windows: [...between(0, 500), ...between(9000, 9500)], drop: 1 }),
    at(2, { windows: between(8000, 10_000) }),
  ];
  expect(
    routesFor({ stops, vehicles: [{ ...van, maxDuration: 600 }] })
  ).toEqual([[0, 1]]);
});

it('serves one long urgent job instead of three normal ones', () => {
  const stops = [at(1), at(1), at(1), at(3, { service: 400, priority: 1 })];
  expect(
    routesFor({ stops, vehicles: [{ ...van, hours: { from: 0, to: 1000 } }] })
  ).toEqual([[3]]);
});

it('keeps a promised stop that will be late, and makes it no later', () => {
  const stops = [at(1), at(3, { windows: between(0, 100), required: true })];
  expect(routesFor({ stops, vehicles: [van] })).toEqual([[1, 0]]);
});

it('keeps a pair with the van that its pickup is locked to', () => {
  const vehicles = [
    { ...van, start: 3, end: 3 },
    { ...van, locked: [0] },
  ];
  expect(routesFor({ stops: [at(3, { drop: 1 }), at(2)], vehicles })).toEqual([
    [],
    [0, 1],
  ]);
});

it('keeps the stops at one door together, even where parting them would even the work', () => {
  const problem = {
    stops: Array(2).fill(at(1, { service: 600 })),
    vehicles: [van, van],
    goal: 'even-work',
  } as const;
  const sizes = (doorCost: number) =>
    routesFor({ ...problem, doorCost })
      .map(route => route.length)
      .sort();
  expect(sizes(0)).toEqual([1, 1]);
  expect(sizes(900)).toEqual([0, 2]);
});

it('does not wait at a door from one window to another', () => {
  const routes = routesFor({
    stops: [
      at(1, { windows: between(0, 150) }),
      at(1, { windows: between(2000, 3000) }),
      at(2),
    ],
    vehicles: [van],
    goal: 'even-work',
    doorCost: 900,
  });
  expect(routes).toEqual([[0, 2, 1]]);
});

it('gives a stop to its usual van for a little more driving, and not for a lot', () => {
  const stops = [at(3, { preferredVehicle: 1 })];
  const usualTakesIt = (usual: number) =>
    planFleet(
      {
        profiles: straightRoad(0, -10, -900, 300),
        stops,
        vehicles: [van, { ...van, start: usual }],
      },
      { iterations: 200 }
    ).routes[1].length > 0;
  expect([usualTakesIt(1), usualTakesIt(2)]).toEqual([true, false]);
});

describe('a van that left with 30 of its 36, and has 10 still to deliver,', () => {
  const left = {
    ...van,
    start: 2,
    capacity: [36],
    underWay: { since: 0, loaded: [30] },
  };
  const aboard = at(3, { delivery: [10], aboard: 0, windows: between(0, 100) });
  const stops = [aboard, at(2, { delivery: [6] }), at(3, { delivery: [7] })];

  it('takes new deliveries only while the whole trip would have fitted', () => {
    expect(routesFor({ stops, vehicles: [left] })).toEqual([[0, 1]]);
  });

  it('fetches them first if it may reload', () => {
    const [route] = routesFor({ stops, vehicles: [{ ...left, reload }] });
    expect(route.slice(0, 2)).toEqual([0, RELOAD]);
    expect(route).toHaveLength(4);
  });

  it('keeps its goods, though it will be late and another van would not', () => {
    const vehicles = [
      { ...left, start: 1 },
      { ...van, start: 3 },
    ];
    expect(routesFor({ stops: [aboard], vehicles })).toEqual([[0], []]);
  });
});
