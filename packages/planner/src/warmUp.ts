// Node compiles hot code as it runs. Made-up problems do that first, so that the first real one meets a fast engine.
//
// It discards that code on meeting a new kind of value, such as a fraction or `Infinity` where it has seen only
// whole numbers. So these problems hold every kind that real ones do, and all are seen before any runs hot.
import { planFleet } from './fleet/planFleet';
import { orderRoute } from './route/orderRoute';
import { below, seededRandom } from './search/random';
import type { Problem, Stop, Vehicle } from './types';

const GLANCE = { stops: 10, iterations: 1 };
const FLEET = { stops: 40, iterations: 600 };
const ROUTE = { stops: 25, iterations: 600 };

function plainProblem(stopCount: number, vans: number): Problem {
  const random = seededRandom(1);
  const marks = Array.from({ length: stopCount }, () => below(random, 100));
  const durations = Float32Array.from(
    marks.flatMap(from => marks.map(to => Math.abs(from - to)))
  );
  const stops = marks.map((_, index): Stop => {
    const from = below(random, 800);
    return {
      // Two share a door.
      place: index || 1,
      service: 5,
      windows: [{ from, to: index % 3 ? from + 200 : Infinity }],
      delivery: [1 + (index % 2), 0],
    };
  });
  const van: Vehicle = {
    start: 0,
    end: 0,
    hours: { from: 0, to: 1200 },
    capacity: [(2 * stopCount) / vans, Infinity],
  };
  const pause = { duration: 30, window: { from: 400, to: 600 } };
  return {
    profiles: [{ durations, distances: durations.slice() }],
    stops,
    vehicles: Array.from({ length: vans }, (_, index) =>
      index % 2 ? { ...van, break: pause } : van
    ),
    doorCost: 20,
  };
}

function withEveryRule(problem: Problem): Problem {
  const stopRules = (stop: Stop, index: number): Partial<Stop>[] => [
    { delivery: [], pickup: [1], drop: index + 1 },
    { delivery: [], windows: [] },
    { release: stop.windows![0]!.from / 2 },
    { skills: ['lifting'], preferredVehicle: 1 },
    {
      windows: [
        { from: 100, to: 300 },
        { from: 900, to: 1100 },
      ],
    },
  ];
  const vanRules: Partial<Vehicle>[] = [
    { capacity: [6], reload: { place: 0, duration: 5 } },
    { skills: ['lifting'] },
    { maxDuration: 600 },
    { underWay: { since: 0 } },
  ];
  return {
    ...problem,
    stops: problem.stops.map((stop, index) => ({
      ...stop,
      ...stopRules(stop, index)[index % 5],
    })),
    vehicles: problem.vehicles.map((van, index) => ({
      ...van,
      ...vanRules[index],
    })),
  };
}

/** For `planFleet`. */
export function warmUp() {
  for (const { stops, iterations } of [GLANCE, FLEET]) {
    const plain = plainProblem(stops, 4);
    const problems: Problem[] = [
      { ...withEveryRule(plain), goal: 'even-work' },
      { ...plain, goal: 'even-work' },
      plainProblem(stops, 1),
      { ...plain, doorCost: 0 },
    ];
    // As they would reach a thread.
    for (const problem of structuredClone(problems))
      planFleet(problem, { iterations });
  }
}

/** For `orderRoute`. */
export function warmUpOneRoute() {
  for (const { stops, iterations } of [GLANCE, ROUTE]) {
    const plain = plainProblem(stops, 2);
    const roaming = {
      start: 0,
      hours: { from: 0, to: Infinity },
      underWay: { since: 0 },
    };
    const problems: Problem[] = [
      withEveryRule(plain),
      { ...plain, vehicles: plain.vehicles.slice(1) },
      {
        profiles: plain.profiles,
        stops: plain.stops.map(stop => ({ ...stop, windows: [roaming.hours] })),
        vehicles: [roaming],
      },
    ];
    for (const problem of structuredClone(problems))
      orderRoute(problem, 0, [...problem.stops.keys()], { iterations });
  }
}
