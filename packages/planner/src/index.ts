// The planner: orders one route or plans a whole fleet, over travel matrices.
export { planFleet, type Plan } from './fleet/planFleet';
export { RELOAD } from './model/problem';
export type { Change } from './remedies/changes';
export type { Cause, Unplanned } from './remedies/explain';
export { insertJobs } from './remedies/insertJobs';
export { orderRoute, type Ordering, type Orderings } from './route/orderRoute';
export { scheduleRoute, type Schedule, type Visit } from './route/schedule';
export type * from './types';
export { warmUp, warmUpOneRoute } from './warmUp';
