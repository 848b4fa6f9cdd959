// The planner: orders one route or plans a whole fleet, over travel matrices.
export type { Cause, Remedy, Unplanned } from './fleet/explain';
export { planFleet, type Plan } from './fleet/planFleet';
export { orderRoute, type Ordering, type Orderings } from './route/orderRoute';
export {
  bestInsertionFirst,
  rankInsertions,
  type Insertion,
} from './route/rankInsertions';
export { scheduleRoute, type Schedule, type Visit } from './route/schedule';
export type * from './types';
