// Plans with a ceiling on each van's stops, for a fleet that has no limits of its own.
import {
  planFleet,
  type Budget,
  type Problem,
  type Watcher,
} from '@vanward/planner';

const MOST_OF_EVEN_SHARE = 1.5;

/** Stops are counted as loads, so no van may have a capacity. */
export function planFairShares(
  problem: Problem,
  budget: Budget,
  watcher: Watcher
) {
  const { stops, vehicles } = problem;
  const even = stops.length / vehicles.length;
  const capacity = Math.max(
    Math.ceil(even),
    Math.floor(even * MOST_OF_EVEN_SHARE)
  );
  const capped = planFleet(
    {
      ...problem,
      stops: stops.map(stop => ({ ...stop, delivery: [1] })),
      vehicles: vehicles.map(van => ({ ...van, capacity: [capacity] })),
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
