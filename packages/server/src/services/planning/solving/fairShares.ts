// Plans with a ceiling on each van's stops, for a fleet that has no limits of its own.
import {
  planFleet,
  type Budget,
  type Load,
  type Problem,
  type Watcher,
} from '@vanward/planner';

const MOST_OF_EVEN_SHARE = 1.5;

/** Stops are counted in a third unit, after load and weight. */
const withCount = ([load = 0, weight = 0]: Load = [], count: number) => [
  load,
  weight,
  count,
];

/** Pairs are not counted, since the planner lets them carry nothing from the depot. */
export function planFairShares(
  problem: Problem,
  budget: Budget,
  watcher: Watcher
) {
  const { stops, vehicles } = problem;
  const paired = new Set(
    stops.flatMap(({ drop }, pickup) =>
      drop === undefined ? [] : [pickup, drop]
    )
  );
  const even = (stops.length - paired.size) / vehicles.length;
  const share = Math.max(
    Math.ceil(even),
    Math.floor(even * MOST_OF_EVEN_SHARE)
  );
  const capped = planFleet(
    {
      ...problem,
      stops: stops.map((stop, index) =>
        paired.has(index)
          ? stop
          : { ...stop, delivery: withCount(stop.delivery, 1) }
      ),
      vehicles: vehicles.map(van => ({
        ...van,
        capacity: withCount(van.capacity, share),
      })),
    },
    budget,
    watcher
  );
  if (capped.unplanned.length === 0) return capped;
  // A fair share is no reason to leave a stop out.
  const loaded = vehicles.map((van, index) => ({
    ...van,
    locked: capped.routes[index],
  }));
  const plan = planFleet({ ...problem, vehicles: loaded }, { iterations: 1 });
  return { ...plan, price: capped.price };
}
