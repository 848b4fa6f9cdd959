// What the planner is asked, on a thread of its own.
import type { MessagePort } from 'node:worker_threads';
import {
  bestInsertionFirst,
  orderRoute,
  planFleet,
  rankInsertions,
  scheduleRoute,
  type Budget,
  type Problem,
  type Schedule,
} from '@vanward/planner';
import { planFairShares } from './fairShares';

/** A problem with one vehicle, and that vehicle's stops as they stand. */
interface OneRoute {
  problem: Problem;
  current: number[];
}

const lateStopsOf = ({ visits }: Schedule) =>
  visits.filter(visit => visit.lateness > 0).map(visit => visit.stop);

function pricer({ problem, current }: OneRoute) {
  const before = scheduleRoute(problem, 0, current);
  const lateAlready = new Set(lateStopsOf(before));
  return (order: number[]) => {
    const after = scheduleRoute(problem, 0, order);
    return {
      addedS: Math.round(after.driving - before.driving),
      addedM: Math.round(after.distance - before.distance),
      lateStops: lateStopsOf(after).filter(stop => !lateAlready.has(stop)),
    };
  };
}

export const order = ({
  problem,
  current,
  budget,
}: OneRoute & { budget: Budget }) => orderRoute(problem, 0, current, budget);

/** The price of putting `moved` in front of each other stop, and then at the end. */
export function price({ moved, ...route }: OneRoute & { moved: number[] }) {
  const priceOf = pricer(route);
  const others = route.current.filter(stop => !moved.includes(stop));
  return [...others, undefined].map((beforeStop, position) => ({
    beforeStop,
    ...priceOf(others.toSpliced(position, 0, ...moved)),
  }));
}

/** The best place for the stop that follows the route's own, and its price. */
function offer(route: OneRoute, routeIndex: number) {
  const { problem, current } = route;
  const stop = current.length;
  const insertion = rankInsertions(problem, [current], stop)[0]!;
  return {
    routeIndex,
    insertion,
    beforeStop: current[insertion.position],
    ...pricer(route)(current.toSpliced(insertion.position, 0, stop)),
  };
}

export const offers = (routes: OneRoute[]) =>
  routes
    .map(offer)
    .sort((a, b) => bestInsertionFirst(a.insertion, b.insertion));

export interface FleetQuestion {
  problem: Problem;
  budget: Budget;
  fairShares: boolean;
}

/** How the server follows a search. */
interface Controls {
  progress?: MessagePort;
  /** Shared with the server, which sets it to end the search. */
  stop: Int32Array;
}

export const plan = ({
  problem,
  budget,
  fairShares,
  progress,
  stop,
}: FleetQuestion & Controls) =>
  (fairShares ? planFairShares : planFleet)(problem, budget, {
    onProgress: ({ share }) => progress?.postMessage(share),
    shouldStop: () => Atomics.load(stop, 0) !== 0,
  });

export { warmUp } from '@vanward/planner';
