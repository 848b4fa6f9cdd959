// Node compiles hot code as it runs. Made-up problems do that first, so that the first real one meets a fast engine.
import { planFleet } from './fleet/planFleet';
import { below, seededRandom } from './search/random';
import type { Problem, Stop, Vehicle } from './types';

const STOPS = 40;
const ITERATIONS = 1200;

function plainProblem(vans: number): Problem {
  const random = seededRandom(1);
  const marks = Array.from({ length: STOPS + 1 }, () => below(random, 100));
  const durations = Float64Array.from(
    marks.flatMap(from => marks.map(to => Math.abs(from - to)))
  );
  const stops = marks.slice(1).map((_, index): Stop => {
    const from = below(random, 800);
    return {
      place: index + 1,
      service: 5,
      windows: [{ from, to: from + 200 }],
      delivery: [1],
    };
  });
  const van = {
    start: 0,
    end: 0,
    hours: { from: 0, to: 1200 },
    capacity: [STOPS / vans + 2],
  };
  return {
    profiles: [{ durations, distances: durations }],
    stops,
    vehicles: Array<Vehicle>(vans).fill(van),
  };
}

function withEveryRule({ profiles, stops, vehicles }: Problem): Problem {
  const stopRules = (stop: Stop, index: number): Partial<Stop>[] => [
    { delivery: [], pickup: [1], drop: index + 1 },
    { delivery: [], windows: [] },
    { release: stop.windows![0]!.from / 2 },
    { skills: ['lifting'], preferredVehicle: 1 },
    { windows: [...stop.windows!, { from: 1050, to: 1100 }] },
  ];
  const vanRules: Partial<Vehicle>[] = [
    { capacity: [4], reload: { place: 0, duration: 5 } },
    {
      skills: ['lifting'],
      break: { duration: 30, window: { from: 400, to: 600 } },
    },
    { maxDuration: 600 },
  ];
  return {
    profiles,
    stops: stops.map((stop, index) => ({
      ...stop,
      ...stopRules(stop, index)[index % 5],
    })),
    vehicles: vehicles.map((van, index) => ({ ...van, ...vanRules[index] })),
  };
}

export function warmUp() {
  const everyRule = withEveryRule(plainProblem(4));
  const problems: Problem[] = [
    { ...everyRule, goal: 'even-work' },
    plainProblem(1),
    everyRule,
    plainProblem(4),
  ];
  for (const problem of problems)
    planFleet(problem, { iterations: ITERATIONS });
}
