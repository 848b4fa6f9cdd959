// What the planner is asked, on a thread of its own.
import type { MessagePort } from 'node:worker_threads';
import {
  insertJobs,
  orderRoute,
  planFleet,
  type Budget,
  type Problem,
  type Route,
} from '@vanward/planner';
import { planFairShares } from './fairShares';

/** A problem with one vehicle, and that vehicle's stops as they stand. */
interface OneRoute {
  problem: Problem;
  current: Route;
}

export const order = ({
  problem,
  current,
  budget,
}: OneRoute & { budget: Budget }) => orderRoute(problem, 0, current, budget);

export interface RemedyQuestion {
  problem: Problem;
  routes: Route[];
  stops: number[];
}

export const remedy = ({ problem, routes, stops }: RemedyQuestion) =>
  insertJobs(problem, routes, stops);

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

export { warmUp, warmUpOneRoute } from '@vanward/planner';
