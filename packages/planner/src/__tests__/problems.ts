// Made-up problems for the planner's tests.
import fc from 'fast-check';
import type { Problem } from '../types';

export const DAY = { from: 0, to: 100_000 };

/** Places along one road, at these many seconds from its start, driven at 10 m/s. */
export function straightRoad(...marks: number[]) {
  const durations = Float64Array.from(
    marks.flatMap(a => marks.map(b => (a === b ? 0 : Math.abs(a - b))))
  );
  return [{ durations, distances: durations.map(seconds => seconds * 10) }];
}

const PLACES = 12;
const whole = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const maybe = <T>(value: fc.Arbitrary<T>) =>
  fc.option(value, { nil: undefined, freq: 3 });
const list = <T>(
  item: fc.Arbitrary<T>,
  minLength: number,
  maxLength = minLength
) => fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const interval = (latest: number, shortest: number, longest: number) =>
  fc
    .tuple(whole(0, latest), whole(shortest, longest))
    .map(([from, length]) => ({ from, to: from + length }));

/** Fractional times on a street grid where going north is slower. The last place may be an island. */
const profile = fc
  .tuple(
    list(fc.tuple(whole(0, 200), whole(0, 200)), PLACES),
    fc.boolean(),
    fc.boolean()
  )
  .map(([points, hasIsland, costsDistance]) => {
    const matrix = (pace: number) =>
      Float64Array.from(
        points.flatMap(([x, y], from) =>
          points.map(([toX, toY], to) =>
            hasIsland && (from === PLACES - 1) !== (to === PLACES - 1)
              ? Infinity
              : pace * (Math.abs(toX - x) + Math.abs(toY - y)) +
                Math.max(0, toY - y)
          )
        )
      );
    return {
      durations: matrix(0.7),
      distances: matrix(9),
      costs: costsDistance ? matrix(9) : undefined,
    };
  });

const seldom = <T>(value: fc.Arbitrary<T>) =>
  fc
    .tuple(whole(0, 3), value)
    .map(([draw, drawn]) => (draw === 0 ? drawn : undefined));
const load = (least: number, most: number) => list(whole(least, most), 1, 2);
const reload = fc.record({
  place: whole(0, PLACES - 2),
  duration: whole(0, 60),
});

/** `aboard`, `preferredVehicle` and `drop` are given their meaning in `linked`. */
const stop = fc.record({
  place: whole(0, PLACES - 1),
  service: whole(0, 120),
  windows: maybe(list(interval(1500, 0, 600), 1, 3)),
  delivery: maybe(load(0, 9)),
  pickup: seldom(load(0, 12)),
  drop: seldom(load(0, 12)),
  release: seldom(whole(0, 1000)),
  skills: seldom(fc.subarray(['gas', 'lifting'])),
  priority: seldom(fc.constant(1)),
  required: seldom(fc.constant(true)),
  aboard: seldom(whole(0, 9)),
  preferredVehicle: maybe(whole(0, 9)),
});

const vehicle = fc.record({
  profile: whole(0, 1),
  start: maybe(whole(0, PLACES - 2)),
  end: maybe(whole(0, PLACES - 2)),
  hours: interval(300, 600, 2500),
  break: maybe(
    fc.record({ duration: whole(30, 200), window: interval(1000, 0, 300) })
  ),
  maxDuration: maybe(whole(300, 1500)),
  capacity: maybe(load(5, 25)),
  skills: fc.subarray(['gas', 'lifting']),
  reload: maybe(reload),
  possibleReload: maybe(reload),
  underWay: seldom(
    fc.record({
      since: whole(-200, 0),
      loadedAt: maybe(whole(0, 100)),
      loaded: load(0, 15),
      collected: load(0, 5),
    })
  ),
});

/** The rules that limit a plan, each by the field that brings it in. */
export const LIMITS = [
  'windows',
  'delivery',
  'pickup',
  'drop',
  'release',
  'skills',
  'priority',
  'break',
  'maxDuration',
  'reload',
  'underWay',
];
export const PROMISES = ['required', 'aboard'];
export const WISHES = ['preferredVehicle', 'doorCost'];

function linked(stops, vehicles) {
  stops.forEach((stop, index) => {
    for (const field of ['aboard', 'preferredVehicle'])
      stop[field] &&= stop[field] % vehicles.length;
    const next = stops[index + 1];
    if (!stop.drop || !next) return delete stop.drop;
    const unloaded = {
      delivery: undefined,
      pickup: undefined,
      drop: undefined,
      aboard: undefined,
    };
    Object.assign(stop, unloaded, { pickup: stop.drop, drop: index + 1 });
    Object.assign(next, unloaded);
  });
  return stops.map((stop, index) => ({
    ...stop,
    thisTrip: stop.aboard !== undefined && index % 2 === 1,
  }));
}

/** Each problem has some of the `rules`, so that every mixture comes up. */
export function problems(
  mostStops: number,
  mostVehicles: number,
  rules = LIMITS
): fc.Arbitrary<Problem> {
  return fc
    .record({
      profiles: list(profile, 2),
      stops: list(stop, 1, mostStops),
      vehicles: list(vehicle, 1, mostVehicles),
      draws: list(whole(0, 2), rules.length),
    })
    .map(({ profiles, stops, vehicles, draws }) => {
      const unused = [...LIMITS, ...PROMISES, ...WISHES].filter(
        rule => !draws[rules.indexOf(rule)]
      );
      const used = (part: object) =>
        Object.fromEntries(
          Object.entries(part).filter(([field]) => !unused.includes(field))
        );
      return used({
        profiles,
        stops: linked(stops.map(used), vehicles),
        vehicles: vehicles.map(used),
        doorCost: 100,
      });
    });
}

export function forMany<T>(
  numRuns: number,
  cases: fc.Arbitrary<T>,
  check: (value: T) => void
) {
  fc.assert(fc.property(cases, check), {
    numRuns,
    seed: 1,
    endOnFailure: true,
  });
}
