// Set partitioning, against trying every choice of routes.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { partition } from '../recombine/partition';
import { forMany } from './problems';

const STOPS = [0, 1, 2, 3, 4, 5, 6];
const vans = [{ kind: 0 }, { kind: 0 }, { kind: 2 }];

const candidate = fc.record({
  route: fc.record({
    stops: fc.subarray(STOPS, { minLength: 1, maxLength: 4 }),
    kind: fc.constantFrom(0, 2),
  }),
  reducedCost: fc.integer({ min: -5, max: 60 }),
});

function leastReducedCost(candidates, [van, ...others], unserved) {
  if (!van) return unserved.length === 0 ? 0 : Infinity;
  const totals = candidates
    .filter(
      ({ route }) =>
        route.kind === van.kind &&
        route.stops.every(stop => unserved.includes(stop))
    )
    .map(
      ({ route, reducedCost }) =>
        reducedCost +
        leastReducedCost(
          candidates,
          others,
          unserved.filter(stop => !route.stops.includes(stop))
        )
    );
  return Math.min(leastReducedCost(candidates, others, unserved), ...totals);
}

it('chooses the cheapest routes that serve each stop once with the vans at hand', () => {
  const plan = [{ route: { stops: STOPS, kind: 0 }, reducedCost: 80 }];
  const pools = fc.array(candidate, {
    minLength: 20,
    maxLength: 120,
    size: 'max',
  });
  forMany(100, pools, candidates => {
    const chosen = partition(
      { stopCount: STOPS.length, vans },
      candidates,
      plan,
      () => true
    );
    expect(chosen.flatMap(({ route }) => route.stops).sort()).toEqual(STOPS);
    expect(
      chosen.reduce((total, { reducedCost }) => total + reducedCost, 0)
    ).toBe(leastReducedCost([...candidates, ...plan], vans, STOPS));
  });
});
