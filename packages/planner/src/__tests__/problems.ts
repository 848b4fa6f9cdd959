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

const stop = fc.record({
  place: whole(0, PLACES - 1),
  service: whole(0, 120),
  window: maybe(interval(1500, 0, 600)),
  load: maybe(whole(0, 9)),
});

const vehicle = fc.record({
  profile: whole(0, 1),
  start: maybe(whole(0, PLACES - 2)),
  end: maybe(whole(0, PLACES - 2)),
  hours: interval(300, 600, 2500),
  break: maybe(
    fc.record({ duration: whole(30, 200), window: interval(1000, 0, 300) })
  ),
  capacity: maybe(whole(5, 40)),
  aboard: maybe(whole(0, 5)),
});

export function problems(
  mostStops: number,
  mostVehicles: number
): fc.Arbitrary<Problem> {
  return fc.record({
    profiles: list(profile, 2),
    stops: list(stop, 1, mostStops),
    vehicles: list(vehicle, 1, mostVehicles),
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
